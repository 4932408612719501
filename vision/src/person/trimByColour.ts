import { smoothStep } from "../geometry/scalar";
import { where } from "../image/area";
import { depthInside, shrink } from "../image/distance";
import { type Mask, maskFrom } from "../image/mask";
import type { Raster } from "../image/raster";
import { spreadColour } from "../image/spread";

/** In pixels: deeper in, a match of colour is a watch or the shade between two fingers. */
const DEPTH = 4;
/** In colour levels: a hand and a cloth closer than this cannot be told apart. */
const DISTINCT = 70;
/** So little weight on each pixel that the hand's colour is an average over several fingers. */
const AVERAGING = 0.02;

const apart = (a: Raster, b: Raster, at: number): number =>
  Math.hypot(a.data[at] - b.data[at], a.data[at + 1] - b.data[at + 1], a.data[at + 2] - b.data[at + 2]);

/** The hand without the pixels along its edge that have the colour of what lies behind it. */
export const trimByColour = (hand: Mask, view: Raster): Mask => {
  const outside = maskFrom(hand, (index) => Number(hand.data[index] < 0.1));
  const inside = where(shrink(hand, 2), () => AVERAGING);
  const [behind, own] = [outside, inside].map((known) => spreadColour(view, known));
  const depth = depthInside(hand).data;
  return where(hand, (_x, _y, index) => {
    const contrast = apart(own, behind, index * 4) + 1;
    const trust = smoothStep(0.6 * DISTINCT, DISTINCT, contrast) * smoothStep(DEPTH + 1, DEPTH - 1, depth[index]);
    return 1 - trust * smoothStep(0.45, 0.15, apart(view, behind, index * 4) / contrast);
  });
};
