import { CATEGORIES } from "@penderie/core";
import { liftOut } from "../cutout/edge";
import { findItems } from "../cutout/findItems";
import { fitWithin, openPhoto, type Photo, viewOf } from "../cutout/photo";
import { segment } from "../cutout/segment";
import { trim } from "../cutout/sticker";
import { describeSticker } from "../garment/describe";
import { clipBox, padBox, wholeOf } from "../geometry/box";
import { boxInPhoto } from "../geometry/frames";
import { boundsOrWhole, cropMask } from "../image/mask";
import { cropRaster, type Raster } from "../image/raster";
import type { Models } from "../models/runtime";
import { findWornPieces } from "../person/wornPieces";
import { Refusal } from "../refusal";
import type { SeenPiece } from "../types";
import { splitFlatLay } from "./flatLay";
import { fileOutfit } from "./wornOutfit";

/** A glance tells whether the clothes are worn. Only a flat lay needs their outlines. */
const GLANCE = { patches: 160, generosity: 1 };
const CLOSE_LOOK = { patches: 500, generosity: 1 };
/** In pixels: enough for the shoes in a full-length photo to fill the square that they are read in. */
const VIEW_LENGTH = 1200;
/** Room for a piece's soft edge, in the mask's pixels. */
const FRINGE = 3;
const LEAST_GARMENT = 0.5;

const piecesLaidOut = async (models: Models, photo: Photo, view: Raster): Promise<SeenPiece[]> => {
  const seen = await segment(models, photo, wholeOf(photo), CLOSE_LOOK);
  if (findItems(seen).length === 0) return [];
  const pieces: SeenPiece[] = [];
  for (const mask of await splitFlatLay(models, view, seen.garment)) {
    const bounds = clipBox(padBox(boundsOrWhole(mask), FRINGE), mask);
    const picture = cropRaster(view, clipBox(boxInPhoto(bounds, mask, wholeOf(view)), view));
    const sticker = trim(liftOut(picture, cropMask(mask, bounds)));
    if (!sticker) continue;
    const { facts, likeness, isGarment } = await describeSticker(models, sticker);
    if (isGarment >= LEAST_GARMENT) pieces.push({ facts, likeness });
  }
  return pieces;
};

/** Each piece in a photo of a person or a flat lay, from head to foot. */
export const findOutfitPieces = async (models: Models, bytes: Uint8Array): Promise<SeenPiece[]> => {
  const photo = await openPhoto(bytes);
  const [view, glimpse] = await Promise.all([
    viewOf(photo, wholeOf(photo), fitWithin(photo, VIEW_LENGTH)),
    segment(models, photo, wholeOf(photo), GLANCE),
  ]);
  const found = findItems(glimpse)[0]?.isWorn === false ? [] : await findWornPieces(models, view);
  const worn = await fileOutfit(models, view, found);
  const pieces = worn.length > 0 ? worn : await piecesLaidOut(models, photo, view);
  if (pieces.length === 0) throw new Refusal("noGarment");
  return pieces.sort((a, b) => CATEGORIES.indexOf(a.facts.category) - CATEGORIES.indexOf(b.facts.category));
};
