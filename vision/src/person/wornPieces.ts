import { type Category, isClothing } from "@penderie/core";
import { type Box, clipBox, padBox, wholeOf } from "../geometry/box";
import { smoothStep } from "../geometry/scalar";
import { grow } from "../image/distance";
import { areaOf, boundsOf, cropMask, type Mask, maskFrom } from "../image/mask";
import { cropRaster, type Raster, resizeRaster } from "../image/raster";
import { findRegions } from "../image/regions";
import type { Models } from "../models/runtime";
import { boxInPhoto } from "../geometry/frames";
import { anyOf, FIGURE, parseParts, reassign } from "./parseParts";
import type { Part, Parts } from "./person";
import { settleOutfit } from "./settleOutfit";

/** The box is in the photo's pixels, and the soft masks are stretched over it. */
export type WornPiece = {
  category: Category;
  part: Part;
  box: Box;
  mask: Mask;
  /** What may lie in front of the piece. `other` is all but the hair: skin and accessories. */
  occluders: { hair: Mask; skin: Mask; other: Mask };
};

/** `leastShare` is of the whole figure's area. */
const PIECES: { part: Part; category: Category; leastShare: number }[] = [
  { part: "head", category: "head", leastShare: 0.006 },
  { part: "top", category: "top", leastShare: 0.012 },
  { part: "outer", category: "outer", leastShare: 0.04 },
  { part: "bottom", category: "bottom", leastShare: 0.02 },
  { part: "dress", category: "dress", leastShare: 0.04 },
  { part: "shoes", category: "shoes", leastShare: 0.006 },
  { part: "bag", category: "accessory", leastShare: 0.015 },
  { part: "neckwear", category: "accessory", leastShare: 0.008 },
  { part: "belt", category: "accessory", leastShare: 0.005 },
  { part: "glasses", category: "accessory", leastShare: 0.002 },
];

const GLANCE_PATCHES = 320;
const CLOSE_LOOK = { margin: 0.05, patches: 800 };
/** Someone covered to the wrists and cut off at the chin still shows this much skin. */
const LEAST_SKIN_SHARE = 0.008;
/** A scrap this much smaller than the piece's main body is a mistake, not a second shoe or a far sleeve. */
const SCRAP_SHARE = 0.06;
/** The soft edge of what is kept, in pixels. */
const FRINGE = 2;

/** The largest figure that shows skin. */
const findWearer = (parts: Parts): { bounds: Box; others: Mask } | null => {
  const { regions, labels } = findRegions(anyOf(parts, FIGURE));
  const skin = new Uint32Array(regions.length + 1);
  for (let index = 0; index < labels.length; index++) if (parts.skin.data[index] > 0.7) skin[labels[index]]++;
  const wearer = regions.find(({ label, area }) => skin[label] > LEAST_SKIN_SHARE * area);
  if (!wearer || wearer.area < regions[0].area / 4 || wearer.area < 0.005 * labels.length) return null;
  const others = maskFrom(parts.skin, (index) => Number(labels[index] > 0 && labels[index] !== wearer.label));
  return { bounds: wearer.box, others };
};

const withoutScraps = (mask: Mask): Mask => {
  const { regions, labels } = findRegions(mask);
  const isKept = new Uint8Array(regions.length + 1);
  for (const { label, area } of regions) isKept[label] = Number(area > SCRAP_SHARE * regions[0].area);
  const kept = grow(
    maskFrom(mask, (index) => isKept[labels[index]]),
    FRINGE,
  );
  return maskFrom(mask, (index) => kept.data[index] * smoothStep(0.25, 0.75, mask.data[index]));
};

const cutPiece = (parts: Parts, frame: Box, part: Part, category: Category): WornPiece | null => {
  const whole = withoutScraps(parts[part]);
  const tight = boundsOf(whole);
  if (!tight) return null;
  const bounds = clipBox(padBox(tight, FRINGE), whole);
  const crop = (mask: Mask): Mask => cropMask(mask, bounds);
  const inFront: Part[] = isClothing(category) ? ["skin", "bag", "belt", "neckwear"] : ["skin", "bag"];
  const other = anyOf(
    parts,
    inFront.filter((name) => name !== part),
  );
  const occluders = { hair: crop(parts.hair), skin: crop(parts.skin), other: crop(other) };
  return { category, part, box: boxInPhoto(bounds, whole, frame), mask: crop(whole), occluders };
};

/** What the main person in a frame of the photo wears, largest first. Any part of a body will do. */
export const wornPiecesIn = async (
  models: Models,
  photo: Raster,
  frame: Box,
  patchCount: number,
): Promise<WornPiece[]> => {
  const { parts } = await parseParts(models, photo, frame, patchCount);
  const wearer = findWearer(parts);
  if (!wearer) return [];
  // A bag may hang by a strap too thin to be seen.
  reassign(
    parts,
    FIGURE.filter((part) => part !== "bag"),
    "background",
    wearer.others,
  );
  settleOutfit(parts, await resizeRaster(cropRaster(photo, frame), parts.top));

  const figureArea = parts.background.data.length - areaOf(parts.background);
  return PIECES.flatMap(({ part, category, leastShare }) => {
    const isLargeEnough = (mask: Mask): boolean => areaOf(mask) > leastShare * figureArea;
    const piece = isLargeEnough(parts[part]) && cutPiece(parts, frame, part, category);
    return piece && isLargeEnough(piece.mask) ? [piece] : [];
  }).sort((a, b) => areaOf(b.mask) - areaOf(a.mask));
};

/** Finds the wearer first. The masks say which pieces there are, but are too coarse for stickers. */
export const findWornPieces = async (models: Models, photo: Raster): Promise<WornPiece[]> => {
  const { parts } = await parseParts(models, photo, wholeOf(photo), GLANCE_PATCHES);
  const glimpsed = findWearer(parts);
  if (!glimpsed) return [];
  const tight = boxInPhoto(glimpsed.bounds, parts.skin, wholeOf(photo));
  const frame = clipBox(padBox(tight, CLOSE_LOOK.margin * tight.height), photo);
  return wornPiecesIn(models, photo, frame, CLOSE_LOOK.patches);
};
