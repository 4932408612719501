import { march } from "../geometry/path";
import { DOWN } from "../geometry/point";
import { evenly, lerp, smoothStep } from "../geometry/scalar";
import { seriesAt, smoothSeries, tautOver } from "../geometry/series";
import type { Span } from "../geometry/strip";
import { type Mask, maskFrom } from "../image/mask";
import { type Cloth, openingOf } from "./cloth";

const COLUMNS = 33;
/** As a share of the chest's width: cloth that stands further than this into the opening is a collar or a slit's edge. */
const DEEPEST_NOTCH = 0.07;

/** A neckline without a collar is one curve from shoulder to shoulder, so notches that a print led the head into are cut away. */
export const roundOff = (cloth: Cloth, inside: Mask, { left, right }: Span, chest: number): Mask => {
  const isOpen = openingOf(cloth, inside);
  const depths = evenly(COLUMNS, (t) => march({ x: lerp(left.x, right.x, t), y: 0 }, DOWN, inside.height, isOpen));
  const taut = tautOver(depths);
  if (taut.some((depth, at) => depth - depths[at] > DEEPEST_NOTCH * chest)) return inside;
  const curve = smoothSeries(taut, 1);
  return maskFrom(inside, (index, x, y) => {
    const t = (x + 0.5 - left.x) / (right.x - left.x);
    return t < 0 || t > 1
      ? inside.data[index]
      : Math.max(inside.data[index], smoothStep(1, -1, y + 0.5 - seriesAt(curve, t)));
  });
};
