import { type Category, isClothing } from "@penderie/core";
import { type Box, boxAround, clipBox, padBox } from "../geometry/box";
import { boxInPhoto } from "../geometry/frames";
import { smoothStep } from "../geometry/scalar";
import { unionOf } from "../image/area";
import { boxBlur } from "../image/blur";
import { cropMask, type Mask, maskFrom } from "../image/mask";
import { findRegions } from "../image/regions";
import type { Part, Parts } from "./person";

/** The box is in the photo's pixels, and the soft masks are stretched over it. */
export type WornPiece = {
  category: Category;
  part: Part;
  box: Box;
  mask: Mask;
  /** What may lie in front of the piece: hair, and skin or accessories. */
  occluders: { hair: Mask; other: Mask };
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
  const crop = (name: Part): Mask => cropMask(parts[name], bounds);
  const isKept = new Uint8Array(regions.length + 1);
  for (const { label } of kept) isKept[label] = 1;
  const body = maskFrom(bounds, (_, x, y) => isKept[labels[(bounds.top + y) * whole.width + bounds.left + x]]);
  const [near, { data }] = [boxBlur(body, FRINGE), crop(part)];
  const inFront: Part[] = isClothing(category) ? ["skin", "bag", "belt", "neckwear"] : ["skin", "bag"];
  const other = unionOf(...inFront.filter((name) => name !== part).map(crop));
  return {
    category,
    part,
    box: boxInPhoto(bounds, whole, frame),
    mask: maskFrom(bounds, (index) => (near.data[index] > 0 ? smoothStep(0.25, 0.75, data[index]) : 0)),
    occluders: { hair: crop("hair"), other },
  };
};
