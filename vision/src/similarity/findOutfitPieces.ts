import { CATEGORIES } from "@penderie/core";
import { liftOut } from "../cutout/edge";
import { findItems, reframe } from "../cutout/findItems";
import { fitWithin, openPhoto, type Photo, viewOf } from "../cutout/photo";
import { type Cut, segment, type Segmentation } from "../cutout/segment";
import { trim } from "../cutout/sticker";
import { splitOutfit, type WornCut } from "../cutout/worn";
import { describeSticker, describeWornPiece } from "../garment/describe";
import { clipBox, padBox, wholeOf } from "../geometry/box";
import { boundsOf } from "../image/mask";
import { cropRaster } from "../image/raster";
import type { Models } from "../models/runtime";
import { boxInMask, boxInPhoto } from "../person/frames";
import { Refusal } from "../refusal";
import type { SeenPiece } from "../types";
import { splitFlatLay } from "./flatLay";

const SCRUTINY = { patches: 600, generosity: 1 };
/** In pixels: enough for the shoes in a full-length photo to fill the square that they are read in. */
const VIEW_LENGTH = 1200;
/** Room for a piece's soft edge, in the mask's pixels. */
const FRINGE = 3;
const LEAST_GARMENT = 0.5;

const findCuts = async (models: Models, photo: Photo, seen: Segmentation): Promise<(Cut | WornCut)[]> => {
  const [main] = findItems(seen);
  if (!main) return [];
  const outfit = main.isWorn ? await splitOutfit(models, photo, main) : [];
  if (outfit.length > 0) return outfit;
  return (await splitFlatLay(models, photo, seen.garment)).map((garment) => {
    const bounds = clipBox(padBox(boundsOf(garment) ?? wholeOf(garment), FRINGE), garment);
    return reframe({ ...seen, garment }, boxInPhoto(bounds, garment, seen.box));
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
  for (const cut of await findCuts(models, photo, seen)) {
    const picture = cropRaster(view, clipBox(boxInMask(cut.box, view, wholeOf(photo)), view));
    const sticker = trim(liftOut(picture, cut.garment));
    if (!sticker) continue;
    const isWorn = "category" in cut;
    const { facts, likeness, isGarment } = isWorn
      ? await describeWornPiece(models, sticker, cut.category)
      : await describeSticker(models, sticker);
    if (isWorn || isGarment >= LEAST_GARMENT) pieces.push({ facts, likeness });
  }
  if (pieces.length === 0) throw new Refusal("noGarment");
  return pieces.sort((a, b) => CATEGORIES.indexOf(a.facts.category) - CATEGORIES.indexOf(b.facts.category));
};
