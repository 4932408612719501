import { CATEGORIES, type Category, type GarmentFacts, type Kind } from "@penderie/core";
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

/** The mask is stretched over a box of the view. A piece has a category and a part when it was found on a person. */
type Outline = { box: Box; mask: Mask; category?: Category; part?: Part };

const SCRUTINY = { patches: 500, generosity: 1 };
/** In pixels: enough for the shoes in a full-length photo to fill the square that they are read in. */
const VIEW_LENGTH = 1200;
/** Room for a piece's soft edge, in the mask's pixels. */
const FRINGE = 3;
const LEAST_GARMENT = 0.5;

/** Accessories are too small to be read well, so where one is worn limits its kind. The first is the usual one. */
const KINDS_OF_PART: Partial<Record<Part, Kind[]>> = {
  bag: ["bag", "backpack"],
  neckwear: ["scarf", "tie"],
  belt: ["belt"],
  glasses: ["glasses"],
};

const fitToPart = (facts: GarmentFacts, part?: Part): GarmentFacts => {
  const kinds = part && facts.category === "accessory" ? KINDS_OF_PART[part] : undefined;
  return kinds && !kinds.includes(facts.kind) ? { ...facts, kind: kinds[0] } : facts;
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
    if (category || isGarment >= LEAST_GARMENT) pieces.push({ facts: fitToPart(facts, part), likeness });
  }
  if (pieces.length === 0) throw new Refusal("noGarment");
  return pieces.sort((a, b) => CATEGORIES.indexOf(a.facts.category) - CATEGORIES.indexOf(b.facts.category));
};
