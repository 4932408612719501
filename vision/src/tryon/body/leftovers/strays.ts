import { unionOf, where, within } from "../../../image/area";
import { boxBlur } from "../../../image/blur";
import { grow } from "../../../image/distance";
import { createMask, luminanceOf, type Mask, maskFrom } from "../../../image/mask";
import { keepRegions } from "../../../image/regions";
import { FLOOR, type Layout } from "./layout";

/** In units: how far a stray can reach from the figure, and the background that it is compared with. */
const [REACH, SURROUNDINGS] = [0.17, 0.55];
/** In units: anything taller is a post, and the gap between the legs starts this far above the ankles. */
const [TALLEST, LEGS] = [0.7, 1.3];
/** In square units, the least that shows of a passer-by's foot, and in units, how far from that the rest can be. */
const FOOT = { area: 0.006, reach: 0.3 };
/** In cells: the background is summed up in flat blocks, since it changes more with height, and over this many each way. */
const [BLOCK, BLOCKS] = [{ width: 20, height: 4 }, 2];
/** In cells: with less background than this in those blocks, nothing is known of it. */
const LEAST_SEEN = 150;
/** In cells: the figure's tinted rim, and half the width of the widest strand. */
const THIN = 2;

/** A stray is `least` off the background, in shares of white, and `times` its spread. In a `busy` one, nothing is. */
type Limit = { least: number; times: number; busy: number };
const LIMITS = {
  strand: { least: 0.01, times: 5, busy: 0.012 },
  light: { least: 0.11, times: 2.3, busy: 0.14 },
  hue: { least: 0.04, times: 4, busy: 0.035 },
} satisfies Record<string, Limit>;
/** The share of those limits for what is only glimpsed between the legs, and would be a scrap once they are redrawn. */
const GLIMPSED = 0.6;

/** How much lighter or darker each cell is than those on both its sides. An edge leaves nothing, and nor does blur. */
const strandsIn = ({ width, data }: Mask): Float32Array => {
  const strands = new Float32Array(data.length);
  for (const step of [THIN, THIN * width]) {
    for (let at = step; at < data.length - step; at++) {
      const before = data[at] - data[at - step];
      const after = data[at] - data[at + step];
      if (before * after > 0) strands[at] = Math.max(strands[at], Math.min(Math.abs(before), Math.abs(after)));
    }
  }
  return strands;
};

/** How far each cell near the figure is off the background, in steps of the limit: above 1 or below -1, it stands out. */
const oddnessOf = (values: Float32Array, { least, times, busy }: Limit, layout: Layout): Float32Array => {
  const { cells, flanked, toFigure, unit } = layout;
  const size = { width: Math.ceil(cells.width / BLOCK.width), height: Math.ceil(cells.height / BLOCK.height) };
  const blockOf = (index: number): number =>
    ((index / cells.width / BLOCK.height) | 0) * size.width + (((index % cells.width) / BLOCK.width) | 0);
  const [counts, sums, squares] = [createMask(size), createMask(size), createMask(size)];
  for (let index = 0; index < values.length; index++) {
    if (flanked.data[index] || toFigure[index] < REACH * unit || toFigure[index] > SURROUNDINGS * unit) continue;
    const block = blockOf(index);
    counts.data[block]++;
    sums.data[block] += values[index];
    squares.data[block] += values[index] ** 2;
  }
  const [count, sum, square] = [counts, sums, squares].map((totals) => boxBlur(totals, BLOCKS).data);
  const means = sum.map((total, block) => total / count[block] || 0);
  const limits = means.map((mean, block) => {
    const spread = Math.sqrt(Math.abs(square[block] / count[block] - mean ** 2));
    return count[block] * (2 * BLOCKS + 1) ** 2 > LEAST_SEEN && spread < busy ? least + times * spread : Infinity;
  });
  const oddness = new Float32Array(values.length);
  for (let index = 0; index < values.length; index++) {
    if (toFigure[index] > THIN && toFigure[index] < 2 * REACH * unit)
      oddness[index] =
        (values[index] - means[blockOf(index)]) / limits[blockOf(index)] / (flanked.data[index] ? GLIMPSED : 1);
  }
  return oddness;
};

/**
 * What has no like in an even background and ends close to the figure: a feather, the tip of an umbrella, a passer-by's
 * foot between the legs. Such a background is easy to paint, so a mistake costs little. The feet keep their shadow.
 */
export const strays = (layout: Layout): Mask => {
  const { cells, flanked, toFigure, ankles, unit } = layout;
  const light = luminanceOf(cells);
  const [red, blue] = [0, 2].map((channel) => {
    const hue = maskFrom(cells, (index) => (cells.data[index * 4 + channel] - cells.data[index * 4 + 1]) / 255);
    return oddnessOf(hue.data, LIMITS.hue, layout);
  });
  const [pale, crisp] = [
    oddnessOf(light.data, LIMITS.light, layout),
    oddnessOf(strandsIn(light), LIMITS.strand, layout),
  ];
  const odd = maskFrom(cells, (index, _, y) =>
    pale[index] < -1
      ? Number(y < ankles - FLOOR * unit)
      : Number(Math.max(pale[index], crisp[index], Math.abs(red[index]), Math.abs(blue[index])) > 1),
  );
  const beyond = maskFrom(cells, (index) => Number(toFigure[index] > REACH * unit && !flanked.data[index]));
  const found = keepRegions(
    grow(odd, 1.5),
    ({ box }, runningOn) => runningOn === 0 && box.height < TALLEST * unit,
    beyond,
  );
  // Half a foot is worse than a whole one.
  const betweenLegs = where(flanked, (_x, y) => Number(y > ankles - LEGS * unit && y < ankles - FLOOR * unit));
  const feet = keepRegions(within(found, betweenLegs), ({ area }) => area > FOOT.area * unit ** 2);
  return unionOf(found, within(grow(feet, FOOT.reach * unit), betweenLegs));
};
