import type { Size } from "../../geometry/box";
import { clamp, evenly, lerp, smoothStep, toAndFro } from "../../geometry/scalar";
import type { Patch } from "../../geometry/strip";
import { createRaster, type Raster } from "../../image/raster";
import { withCuff } from "./cuffs";
import { ironed } from "./iron";
import type { Pattern, Spare } from "./spareCloth";
import { unwarp } from "./unwarp";

/** The share of a length of spare cloth over which it fades into the next. */
const JOIN = 0.12;
/** The share of its width that shows at the top of an arm, and how much less for each width further down. */
const TAPER = { top: 0.86, perWidth: 0.08 };

/** Spare cloth of a sleeve's width. A pattern keeps its scale, and plain cloth is drawn out to the sleeve's length. */
export const cutSpare = (
  picture: Raster,
  { patch, breadth, length }: Spare,
  pattern: Pattern,
  { width, height }: Size,
): Raster => {
  const longest = (pattern === "plain" ? 1.25 : 1.1) * length;
  // What the cloth lacks in breadth is mirrored at its sides, where a sleeve turns away.
  const widened: Patch = (u, v) => patch(toAndFro(0.5 + ((u - 0.5) * width) / breadth), v);
  const cloth = unwarp(picture, widened, { width, height: 1 + Math.ceil(clamp(height, length, longest)) });
  return pattern === "plain" ? ironed(cloth) : cloth;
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

/** Spare cloth, used again as often as it takes to be so long. */
const repeated = (spare: Raster, height: number): Raster => {
  const cloth = createRaster({ width: spare.width, height });
  const [stride, join] = [4 * spare.width, Math.floor(JOIN * spare.height)];
  const period = periodOf(spare, join);
  for (let row = 0; row < height; row++) {
    const from = row % period;
    const earlier = row >= period && from < join ? from + period : from;
    const fresh = smoothStep(-1, join, from);
    for (let at = 0; at < stride; at++)
      cloth.data[row * stride + at] = lerp(spare.data[earlier * stride + at], spare.data[from * stride + at], fresh);
  }
  return cloth;
};

/** A sleeve of spare cloth, down to the last `cuff` rows of its own. Where an arm is thinner it takes less, so that a print keeps its shape. */
export const cutAnew = (own: Raster, spare: Raster, cuff: number): Raster => {
  const { width, height } = own;
  const sleeve = unwarp(
    repeated(spare, height),
    (u, v) => ({ x: width * lerp(0.5, u, TAPER.top - (TAPER.perWidth * v * height) / width), y: v * height }),
    own,
  );
  return withCuff(sleeve, own, cuff);
};
