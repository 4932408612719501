import type { Size } from "../../geometry/box";
import { clamp, evenly, lerp, quantile, smoothStep, toAndFro } from "../../geometry/scalar";
import type { Patch } from "../../geometry/strip";
import { blur } from "../../image/blur";
import { grow } from "../../image/distance";
import { areaOf, createMask, inverseOf, luminanceOf, type Mask, maskFrom } from "../../image/mask";
import { copyRaster, type Raster } from "../../image/raster";
import { findRegions } from "../../image/regions";
import { spreadOpaque } from "../../image/spread";
import { FLARE } from "./evenLight";
import type { Spare } from "./spareCloth";
import { unwarp } from "./unwarp";

/** The share of a length of spare cloth over which it fades into the next. */
const JOIN = 0.12;
/** As a share of a sleeve's width: shading that is wider than this comes from how it lay. */
const BLOTCH = 0.1;
/** In logarithms: what would need more lightening or darkening than this is a trim of another colour. */
const SHADING = { deepest: 0.55, brightest: -0.3 };
/** In logarithms: what lies this far outside the usual range of a cloth's colour is a button, a zip or a seam. */
const MARK = { plain: 0.09, varied: 0.16, stark: 0.35 };
/** As a share of a sleeve's width: how much goes with a mark. */
const MARK_MARGIN = 0.03;
/** Marks on more than this share of the cloth, or more of one size than this, are a scattered print. */
const MOST_MARKS = { share: 0.035, count: 4 };

const usualRange = (levels: Float32Array): [number, number] => {
  const some = evenly(501, (t) => levels[Math.round(t * (levels.length - 1))]);
  return [quantile(some, 0.07), quantile(some, 0.93)];
};

/** Brings broad shadows and glare within the range that the same cloth has on the body, in place. */
export const matchTone = (sleeve: Raster, spare: Raster): void => {
  const [levels, usual] = [sleeve, spare].map((raster) => blur(luminanceOf(raster), BLOTCH * raster.width).data);
  const [darkest, lightest] = usualRange(usual);
  levels.forEach((level, index) => {
    if (level >= darkest && level <= lightest) return;
    const change = Math.log((clamp(level, darkest, lightest) + FLARE) / (level + FLARE));
    const gain = Math.exp(change * smoothStep(1.6, 1, change / SHADING[change > 0 ? "deepest" : "brightest"]));
    for (let at = index * 4; at < index * 4 + 3; at++) sleeve.data[at] = (sleeve.data[at] + FLARE) * gain - FLARE;
  });
};

/** Null where there are so many that they are the cloth's own print or gloss. */
const findMarks = (cloth: Raster, leeway: number): Mask | null => {
  const marks = createMask(cloth);
  for (const channel of [0, 1, 2]) {
    const levels = maskFrom(cloth, (index) => cloth.data[index * 4 + channel] + FLARE).data;
    const [darkest, lightest] = usualRange(levels).map((level, end) => level * Math.exp(end ? leeway : -leeway));
    levels.forEach((level, index) => (marks.data[index] ||= Number(level <= darkest || level >= lightest)));
  }
  if (areaOf(marks) > MOST_MARKS.share * marks.data.length) return null;
  const around = grow(marks, MARK_MARGIN * cloth.width);
  const { regions } = findRegions(around);
  return regions.filter(({ area }) => area > regions[0].area / 3).length > MOST_MARKS.count ? null : around;
};

const withoutMarks = (cloth: Raster, leeway: number): Raster => {
  const marks = findMarks(cloth, leeway) ?? findMarks(cloth, MARK.stark);
  return marks ? spreadOpaque(cloth, inverseOf(marks)) : cloth;
};

/** Spare cloth of a sleeve's width. A pattern keeps its scale, and plain cloth is drawn out to the sleeve's length. */
export const cutSpare = (
  picture: Raster,
  { patch, breadth, length, pattern }: Spare,
  { width, height }: Size,
): Raster => {
  const longest = (pattern === "plain" ? 2 : 1.1) * length;
  // What the cloth lacks in breadth is mirrored at its sides, where a sleeve turns away.
  const widened: Patch = (u, v) =>
    patch(toAndFro(0.5 + ((u - 0.5) * width) / (pattern === "plain" ? width : breadth)), v);
  const cloth = unwarp(picture, widened, { width, height: 1 + Math.ceil(clamp(height, length, longest)) });
  return pattern === "busy" ? cloth : withoutMarks(cloth, MARK[pattern]);
};

/** The row near the end of some cloth from which `join` rows are most like its first ones, so that stripes go on in step. */
const periodOf = ({ data, width, height }: Raster, join: number): number => {
  const periods = evenly(2 * join + 1, (_, back) => height - join - back);
  const misfits = periods.map((period) => {
    let sum = 0;
    for (let at = 0; at < 4 * width * join; at += 13) sum += Math.abs(data[at] - data[at + 4 * width * period]);
    return sum;
  });
  return periods[misfits.indexOf(Math.min(...misfits))];
};

/** Spare cloth, used again as often as it takes, down to the last `cuff` rows of the sleeve's own. */
export const cutAnew = (own: Raster, spare: Raster, cuff: number): Raster => {
  const sleeve = copyRaster(own);
  const [stride, join] = [4 * own.width, Math.floor(JOIN * spare.height)];
  const period = periodOf(spare, join);
  for (let row = 0; row < own.height - cuff; row++) {
    const from = row % period;
    const earlier = row >= period && from < join ? from + period : from;
    const [fresh, share] = [smoothStep(-1, join, from), smoothStep(cuff, 1.7 * cuff, own.height - row)];
    for (let at = 0; at < stride; at++) {
      const level = lerp(spare.data[earlier * stride + at], spare.data[from * stride + at], fresh);
      sleeve.data[row * stride + at] = lerp(own.data[row * stride + at], level, share);
    }
  }
  return sleeve;
};
