import type { Category } from "@penderie/core";
import { clipBox, padBox } from "../geometry/box";
import { createMask } from "../image/mask";
import type { Models } from "../models/runtime";
import { boxInPhoto } from "../person/frames";
import { findWornPieces } from "../person/wornPieces";
import { type Item, lengthOf } from "./findItems";
import { fitWithin, type Photo, viewOf } from "./photo";
import type { Cut } from "./segment";

export type WornCut = Cut & { category: Category };

/** Room around the clothes for the wearer's head and hands, as a share of their length. */
const MARGIN = 0.15;
/** In pixels: a little more than the person's head looks at. */
const VIEW_LENGTH = 900;

/** The separate pieces of an outfit that someone wears. */
export const splitOutfit = async (models: Models, photo: Photo, outfit: Item): Promise<WornCut[]> => {
  const frame = clipBox(padBox(outfit.box, MARGIN * lengthOf(outfit.box)), photo);
  const view = await viewOf(photo, frame, fitWithin(frame, VIEW_LENGTH));
  return (await findWornPieces(models, view)).map(({ category, box, mask }) => ({
    category,
    box: clipBox(boxInPhoto(box, view, frame), photo),
    garment: mask,
    cover: createMask(mask),
  }));
};
