import { CATEGORIES, type Category, type Kind, KINDS, KINDS_BY_CATEGORY } from "@penderie/core";
import { liftOut } from "../cutout/edge";
import { findItems } from "../cutout/findItems";
import { fitWithin, openPhoto, viewOf } from "../cutout/photo";
import { segment, type Segmentation } from "../cutout/segment";
import { trim } from "../cutout/sticker";
import { describeSticker, describeWornPiece } from "../garment/describe";
import { type Box, clipBox, padBox, wholeOf } from "../geometry/box";
import { boundsOf, type Mask, resizeMask } from "../image/mask";
import { cropRaster, type Raster } from "../image/raster";
import type { Models } from "../models/runtime";
import { boxInPhoto } from "../geometry/frames";
import type { Part } from "../person/person";
import { findWornPieces } from "../person/wornPieces";
import { Refusal } from "../refusal";
import type { SeenPiece } from "../types";
import { splitFlatLay } from "./flatLay";
import { unpackLikeness } from "./likeness";

/** The mask is stretched over a box of the view. A piece has a category and a part when it was found on a person. */
type Outline = { box: Box; mask: Mask; category?: Category; part?: Part };

const SCRUTINY = { patches: 500, generosity: 1 };
/** In pixels: enough for the shoes in a full-length photo to fill the square that they are read in. */
const VIEW_LENGTH = 1200;
/** Room for a piece's soft edge, in the mask's pixels. */
const FRINGE = 3;
const LEAST_GARMENT = 0.5;
const LEAST_ACCESSORY = 0.4;

const KINDS_OF_PART: Partial<Record<Part, readonly Kind[]>> = {
  head: KINDS_BY_CATEGORY.head,
  bag: ["bag", "backpack"],
  neckwear: ["scarf", "tie"],
  belt: ["belt"],
  glasses: ["glasses"],
};

/** Hair, a collar or a fold can pass for an accessory, so one counts only if it also looks like what is worn there. */
const fitsItsPart = ({ facts: { kind }, likeness }: SeenPiece, part: Part): boolean => {
  const kinds = KINDS_OF_PART[part];
  return !kinds || (kinds.includes(kind) && unpackLikeness(likeness).kind[KINDS.indexOf(kind)] >= LEAST_ACCESSORY);
};

const findOutlines = async (models: Models, view: Raster, seen: Segmentation): Promise<Outline[]> => {
  const items = findItems(seen);
  const worn = items[0]?.isWorn ? await findWornPieces(models, view) : [];
  if (worn.length > 0 || items.length === 0) return worn;
  return (await splitFlatLay(models, view, seen.garment)).map((mask) => {
    const bounds = clipBox(padBox(boundsOf(mask) ?? wholeOf(mask), FRINGE), mask);
    return { box: boxInPhoto(bounds, mask, wholeOf(view)), mask: resizeMask(mask, bounds, bounds) };
  });
};

/** Each piece in a photo of a person or a flat lay, from head to foot. */
export const findOutfitPieces = async (models: Models, bytes: Uint8Array): Promise<SeenPiece[]> => {
  const photo = await openPhoto(bytes);
  const [view, seen] = await Promise.all([
    viewOf(photo, wholeOf(photo), fitWithin(photo, VIEW_LENGTH)),
    segment(models, photo, wholeOf(photo), SCRUTINY),
  ]);
  const pieces: SeenPiece[] = [];
  for (const { box, mask, category, part } of await findOutlines(models, view, seen)) {
    const sticker = trim(liftOut(cropRaster(view, clipBox(box, view)), mask));
    if (!sticker) continue;
    const { facts, likeness, isGarment } = category
      ? await describeWornPiece(models, sticker, category)
      : await describeSticker(models, sticker);
    const piece = { facts, likeness };
    if (part ? fitsItsPart(piece, part) : isGarment >= LEAST_GARMENT) pieces.push(piece);
  }
  if (pieces.length === 0) throw new Refusal("noGarment");
  return pieces.sort((a, b) => CATEGORIES.indexOf(a.facts.category) - CATEGORIES.indexOf(b.facts.category));
};
