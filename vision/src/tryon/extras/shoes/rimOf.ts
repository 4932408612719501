import type { Point } from "../../../geometry/point";
import { type Mask, pixelCentre } from "../../../image/mask";

/** The outermost pixels of an outline, which tell its shape as well as all of them do. */
export const rimOf = (outline: Mask): Point[] => {
  const { width, data } = outline;
  const rim: Point[] = [];
  for (let at = 0; at < data.length; at++) {
    if (data[at] <= 0.5) continue;
    const isWithin = data[at - 1] > 0.5 && data[at + 1] > 0.5 && data[at - width] > 0.5 && data[at + width] > 0.5;
    if (!isWithin) rim.push(pixelCentre(outline, at));
  }
  return rim;
};
