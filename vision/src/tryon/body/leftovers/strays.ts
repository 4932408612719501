import { unionOf, within } from "../../../image/area";
import { grow } from "../../../image/distance";
import { luminanceOf, type Mask, maskFrom } from "../../../image/mask";
import { keepRegions } from "../../../image/regions";
import { FLOOR, type Layout } from "./layout";
import { strandsIn, THIN } from "./straps";
import { blockAt, SURROUNDINGS, surveyorOf } from "./survey";

/** In units: anything taller is a post, and a pair of glasses reaches this far from the knuckles. */
const [TALLEST, IN_HAND] = [0.7, 0.42];
/** In square units, the least that shows of a passer-by's foot, and in units, how far from that the rest can be. */
const FOOT = { area: 0.006, reach: 0.3 };
/** A background is even if its light spreads by less than this share of white. */
const EVEN = 0.09;
/** A stray is off the background by `least`, a share of white, plus `times` its spread. */
const LIMITS = {
  light: { least: 0.11, times: 2.3 },
  hue: { least: 0.04, times: 4 },
  strand: { least: 0.01, times: 7 },
};
/** The share of those limits for what is only glimpsed between the legs, and would be a scrap once they are redrawn. */
const GLIMPSED = 0.6;

const oddCells = (layout: Layout): Mask => {
  const { cells, betweenLegs, toFigure, unit } = layout;
  const light = luminanceOf(cells);
  const hueOf = (channel: number): Float32Array =>
    maskFrom(cells, (index) => (cells.data[index * 4 + channel] - cells.data[index * 4 + 1]) / 255).data;
  const survey = surveyorOf(layout);
  const measures = [
    { values: light.data, limit: LIMITS.light },
    { values: hueOf(0), limit: LIMITS.hue },
    { values: hueOf(2), limit: LIMITS.hue },
    { values: strandsIn(light), limit: LIMITS.strand },
  ].map((measure) => ({ ...measure, ...survey(measure.values) }));
  const [usualLight] = measures;
  return maskFrom(cells, (index, x, y) => {
    if (toFigure[index] <= THIN || toFigure[index] > IN_HAND * unit) return 0;
    const block = blockAt(layout, x, y);
    const strictness = betweenLegs.data[index] ? GLIMPSED : 1;
    if (strictness * usualLight.spreads[block] > EVEN) return 0;
    for (const { values, limit, means, spreads } of measures)
      if (Math.abs(values[index] - means[block]) > strictness * (limit.least + limit.times * spreads[block])) return 1;
    return 0;
  });
};

/**
 * What has no like in an even background and ends close to the figure: a feather, the end of a ribbon, a passer-by's
 * foot between the legs. Such a background is easy to paint, so a mistake costs little. The feet keep their shadow.
 */
export const strays = (layout: Layout): Mask => {
  const { cells, betweenLegs, toFigure, toHand, ankles, unit } = layout;
  const beyond = maskFrom(cells, (index, _, y) => {
    const isClose = toFigure[index] < SURROUNDINGS.from * unit || toHand[index] < IN_HAND * unit;
    return Number(y > ankles - FLOOR * unit || !(isClose || betweenLegs.data[index]));
  });
  const found = keepRegions(
    grow(oddCells(layout), 1.5),
    ({ box }, runningOn) => runningOn === 0 && box.height < TALLEST * unit,
    beyond,
  );
  // Half a foot is worse than a whole one.
  const feet = keepRegions(within(found, betweenLegs), ({ area }) => area > FOOT.area * unit ** 2);
  return unionOf(found, within(grow(feet, FOOT.reach * unit), betweenLegs));
};
