import type { Category } from "@penderie/core";
import { type Box, boxAround, clipBox, padBox } from "../geometry/box";
import { boxInPhoto } from "../geometry/frames";
import { smoothStep } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { cropMask, type Mask, maskFrom } from "../image/mask";
import { findRegions } from "../image/regions";
import type { Part, Parts } from "./person";

/** The box is in the photo's pixels, and the soft mask is stretched over it. */
export type WornPiece = {
  category: Category;
  part: Part;
  box: Box;
  mask: Mask;
};

/** A scrap this much smaller than the piece's main body is a mistake, not a second shoe or a far sleeve. */
const SCRAP_SHARE = 0.06;
/** The soft edge of what is kept, in pixels. */
const FRINGE = 2;

/** One part without its scraps, or null if that leaves fewer pixels than `leastArea`. The parts cover the frame. */
export const cutPiece = (
  parts: Parts,
  frame: Box,
  { part, category }: Pick<WornPiece, "part" | "category">,
  leastArea: number,
): WornPiece | null => {
  const whole = parts[part];
  const { regions, labels } = findRegions(whole);
  const kept = regions.filter(({ area }) => area > SCRAP_SHARE * regions[0].area);
  if (kept.reduce((sum, { area }) => sum + area, 0) <= leastArea) return null;

  const bounds = clipBox(padBox(kept.map(({ box }) => box).reduce(boxAround), FRINGE), whole);
  const isKept = new Uint8Array(regions.length + 1);
  for (const { label } of kept) isKept[label] = 1;
  const body = maskFrom(bounds, (_, x, y) => isKept[labels[(bounds.top + y) * whole.width + bounds.left + x]]);
  const [near, { data }] = [boxBlur(body, FRINGE), cropMask(whole, bounds)];
  return {
    category,
    part,
    box: boxInPhoto(bounds, whole, frame),
    mask: maskFrom(bounds, (index) => (near.data[index] > 0 ? smoothStep(0.25, 0.75, data[index]) : 0)),
  };
};
