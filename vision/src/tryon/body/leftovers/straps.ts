import { grow } from "../../../image/distance";
import { luminanceOf, type Mask, maskFrom } from "../../../image/mask";
import { meanAround } from "../../../image/meanAround";
import { keepRegions, type Region } from "../../../image/regions";
import { type Layout, RIM, TOUCHING } from "./layout";

/** In units: how near the knuckles a strap starts, how long it can be, and how much background it is compared with. */
const [GRASP, SURROUNDINGS] = [0.2, 0.25];
const LENGTH = { least: 0.08, most: 0.7 };
/** A strap hangs, so it is at least this many times as tall as it is wide. */
const UPRIGHT = 1.5;
/** A strap stands out by this share of white, and by this many times what the lines around it do. */
const STANDS_OUT = { light: 0.015, times: 3.5 };
/** A line that stands out this much goes too, if it is joined to one that stands out fully. */
const JOINED = 0.5;
/** In cells: half the width of the widest strap, and how much of a row both sides of a loop take up with their rims. */
const [THIN, LOOP] = [2, 9];

/** How much lighter or darker each cell is than those on both its sides. An edge leaves nothing, and nor does blur. */
const hangingLinesIn = ({ width, data }: Mask): Float32Array =>
  data.map((light, at) => {
    if ((at + THIN) % width < 2 * THIN) return 0;
    const [left, right] = [data[at - THIN], data[at + THIN]];
    return Math.max(0, light - Math.max(left, right), Math.min(left, right) - light);
  });

/** A strap, a tassel or a cigarette: a thin line on a bag or a hand that is crisper than any in the background. */
export const straps = ({ cells, toBag, toFigure, toHand, unit }: Layout): Mask => {
  const lines = hangingLinesIn(luminanceOf(cells));
  const clear = maskFrom(cells, (index) => Number(toFigure[index] > TOUCHING));
  // Squared, so that a few sharp lines around show that the background is in focus too.
  const usual = meanAround(clear, (index) => lines[index] ** 2, SURROUNDINGS * unit);
  const crispness = lines.map((line, index) =>
    toFigure[index] > RIM + 1 ? line / (STANDS_OUT.light + STANDS_OUT.times * Math.sqrt(Math.abs(usual[index]))) : 0,
  );
  const joined = maskFrom(cells, (index) => Number(crispness[index] > JOINED));
  const roots = maskFrom(cells, (index) => {
    const isCarried = toHand[index] < GRASP * unit || toBag[index] < 2 * TOUCHING;
    return Number(isCarried && crispness[index] > 1 && toFigure[index] <= TOUCHING + 1);
  });
  const isStrap = ({ area, box: { width, height } }: Region, rooted: number): boolean =>
    rooted > 0 &&
    height > Math.max(LENGTH.least * unit, UPRIGHT * width) &&
    height < LENGTH.most * unit &&
    area < LOOP * height;
  return keepRegions(grow(joined, 1), isStrap, roots);
};
