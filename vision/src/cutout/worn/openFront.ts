import { arch } from "../../geometry/scalar";
import { boundsOrWhole, createMask, type Mask, maskFrom, rowOf } from "../../image/mask";
import { centreOfMass } from "../../image/shapes";

/** The columns between a jacket's two halves in one row. */
type Gap = { start: number; end: number };

/** As shares of the jacket's width: how far off its middle the opening may lie, and how fast it may widen. */
const OPENING = { offCentre: 0.12, widening: 0.04 };
/** As a share of the jacket's height: the opening starts this near to its top. */
const NECK = 0.25;
/** As a share of the opening's width there: how far the back of the collar dips. */
const DIP = 0.1;

const gapNear = (x: number, cloth: Float32Array, reach: number): Gap | undefined => {
  const gaps: Gap[] = [];
  for (let at = 0, last = -1; at < cloth.length; at++) {
    if (cloth[at] <= 0.5) continue;
    if (last >= 0 && at > last + 1) gaps.push({ start: last + 1, end: at });
    last = at;
  }
  return gaps
    .filter(({ start, end }) => start < x + reach && end > x - reach)
    .sort((a, b) => b.end - b.start - (a.end - a.start))[0];
};

/** Where a jacket would show its lining: between its halves, from the collar to where they meet or one of them ends. */
export const openFrontOf = (jacket: Mask): Mask => {
  const { top, width, height } = boundsOrWhole(jacket);
  const middle = centreOfMass(jacket).x;
  const openings: { top: number; rows: Gap[] }[] = [];
  let above: Gap | undefined;
  for (let y = top; y < top + height; y++) {
    const gap = above
      ? gapNear((above.start + above.end) / 2, rowOf(jacket, y), (above.end - above.start) / 2)
      : gapNear(middle, rowOf(jacket, y), OPENING.offCentre * width);
    const widening = gap && above ? Math.max(above.start - gap.start, gap.end - above.end) : Infinity;
    if (y > top + NECK * height && widening > (y > top + height / 2 ? OPENING.widening : 1) * width) break;
    if (gap && !above) openings.push({ top: y, rows: [] });
    if (gap) openings[openings.length - 1].rows.push(gap);
    above = gap;
  }
  if (openings.length === 0) return createMask(jacket);
  const [front] = openings.sort((a, b) => b.rows.length - a.rows.length);
  return maskFrom(jacket, (_, x, y) => {
    const { start, end } = front.rows[y - front.top] ?? { start: 0, end: 0 };
    return Number(x >= start && x < end && y - front.top >= DIP * (end - start) * arch((x - start) / (end - start)));
  });
};
