import { across, distance, otherSide, type Side, step } from "../../../geometry/point";
import { clamp, lerp, median } from "../../../geometry/scalar";
import { middleOf, outwardShare, patchOf, widthOf } from "../../../geometry/strip";
import type { Mask } from "../../../image/mask";
import { pointsIn } from "../../../image/shapes";
import type { Prop } from "../prop";
import { columnOf, lengthwise, stripAlong } from "../silhouette";
import { nearSideOfRing } from "./ring";
import { BELT, type Strap } from "./strap";

/** A belt that is laid out straight, or folded once, is at least this slim. */
const STRAIGHT = 7;
/** As shares of the way in from a loose end: its tip, its buckle, bare strap, and how far it runs straight. */
const LOOSE_END = { tip: 0.05, buckle: 0.1, strap: 0.48, length: 0.72 };
/** Such an end lies this share of the photo's height lower than its coil, and keeps this share of its size up to its tip. */
const [LOWER, SQUARE] = [0.14, 0.8];
/** A strap's width against its buckle's. */
const STRAP_TO_BUCKLE = 0.77;

const laidStraight = (mask: Mask): Strap => {
  const points = pointsIn(mask);
  const along = lengthwise(points);
  const strip = stripAlong(points, along);
  const outline = patchOf(strip);
  const width = median(strip.map(widthOf)) + 1;
  const slimness = distance(middleOf(strip[0]), outline(0.5, 1)) / width;
  return {
    // Following the outline would squeeze a wide buckle square, and pinch the stripes beside it.
    photo: (u, v) => step(outline(0.5, u), across(along), (0.5 - v) * width),
    slimness,
    centimetres: clamp(BELT.length / slimness, BELT.narrow, BELT.usual),
  };
};

/** A coil whose end sticks out toward the camera, with the buckle at its tip. Null where that side is round. */
const looseEnd = (mask: Mask, side: Side): Strap | null => {
  const { width, height } = mask;
  const xAt = (inward: number): number => width * outwardShare(otherSide(side), inward);
  const { tip, buckle, strap, length } = LOOSE_END;
  const [first, middle, last, past] = [tip, buckle, 2 * buckle - tip, strap].map((inward) =>
    columnOf(mask, xAt(inward)),
  );
  const isSquare = first.bottom - first.top > SQUARE * (last.bottom - last.top);
  if (!isSquare || middle.top - (height - middle.bottom) < LOWER * height) return null;
  const breadth = STRAP_TO_BUCKLE * (middle.bottom - middle.top);
  const [start, end] = [(middle.top + middle.bottom) / 2, past.bottom - breadth / 2];
  return {
    photo: (u, v) => ({
      x: xAt(length * u),
      y: lerp(start, end, (length * u - buckle) / (strap - buckle)) + (v - 0.5) * breadth,
    }),
    slimness: (length * width) / breadth,
    centimetres: BELT.usual,
    buckleNear: 0.2,
  };
};

/** Null for a coil that is seen from straight above, or a belt that lies in a tangle. */
export const findStrap = (prop: Prop): Strap | null => {
  const { mask } = prop;
  const straight = laidStraight(mask);
  return straight.slimness > STRAIGHT
    ? straight
    : (looseEnd(mask, "left") ?? looseEnd(mask, "right") ?? nearSideOfRing(prop));
};
