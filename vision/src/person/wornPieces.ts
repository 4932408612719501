import type { Category } from "@penderie/core";
import { type Box, clipBox, padBox, wholeOf } from "../geometry/box";
import { boxInPhoto } from "../geometry/frames";
import { areaOf, type Mask } from "../image/mask";
import { cropRaster, type Raster, resizeRaster } from "../image/raster";
import { findRegions, type Region } from "../image/regions";
import type { Models } from "../models/runtime";
import { cutPiece, type WornPiece } from "./cutPiece";
import { FIGURE, figureOf, parseParts } from "./parseParts";
import type { Part, Parts } from "./person";
import { revisitLayers } from "./revisitLayers";
import { settleOutfit } from "./settleOutfit";

/** `leastShare` is of the whole figure's area. */
const PIECES: { part: Part; category: Category; leastShare: number }[] = [
  { part: "head", category: "head", leastShare: 0.006 },
  { part: "top", category: "top", leastShare: 0.012 },
  { part: "outer", category: "outer", leastShare: 0.04 },
  { part: "bottom", category: "bottom", leastShare: 0.012 },
  { part: "dress", category: "dress", leastShare: 0.04 },
  { part: "shoes", category: "shoes", leastShare: 0.006 },
  { part: "bag", category: "accessory", leastShare: 0.015 },
  { part: "neckwear", category: "accessory", leastShare: 0.008 },
  { part: "belt", category: "accessory", leastShare: 0.005 },
  { part: "glasses", category: "accessory", leastShare: 0.002 },
];

const GLANCE_PATCHES = 200;
const CLOSE_LOOK = { margin: 0.05, patches: 520 };
/** Least shares of a figure that show a wearer. Someone who is wrapped up, or seen from behind, has no skin in view. */
const SIGNS_OF_WEARER: Partial<Record<Part, number>>[] = [
  { skin: 0.008 },
  { hair: 0.04, top: 0.2 },
  { hair: 0.02, shoes: 0.02 },
  { outer: 0.5, shoes: 0.02 },
  { bottom: 0.5, shoes: 0.02 },
];
/** Shares of the view. Where nobody is in it, the head draws no background at all. */
const WEARER_SHARE = { least: 0.005, most: 0.95 };

/** One of the figures in a view, and each pixel's figure. */
type Wearer = Region & { labels: Int32Array };

/** The largest figure that is someone, and not just clothes. */
const findWearer = (parts: Parts): Wearer | null => {
  const { regions, labels } = findRegions(figureOf(parts));
  const shareOf = ({ data }: Mask, { label, area }: Region): number => {
    let count = 0;
    for (let index = 0; index < labels.length; index++) if (labels[index] === label && data[index] > 0.7) count++;
    return count / area;
  };
  const isSomeone = (figure: Region): boolean =>
    SIGNS_OF_WEARER.some((sign) => FIGURE.every((part) => !sign[part] || shareOf(parts[part], figure) > sign[part]));
  const wearer = regions.filter(({ area }) => area >= regions[0].area / 4).find(isSomeone);
  if (!wearer) return null;
  const share = wearer.area / labels.length;
  return share > WEARER_SHARE.least && share < WEARER_SHARE.most ? { ...wearer, labels } : null;
};

/** Erases the other figures. Bags stay, since one may hang by a strap too thin to be seen. */
const singleOutWearer = (parts: Parts): Wearer | null => {
  const wearer = findWearer(parts);
  if (!wearer) return null;
  const { label, labels } = wearer;
  const erased = FIGURE.filter((part) => part !== "bag").map((part) => parts[part].data);
  for (let index = 0; index < labels.length; index++) {
    if (labels[index] > 0 && labels[index] !== label) for (const data of erased) data[index] = 0;
  }
  return wearer;
};

const piecesOf = async (wearer: Wearer, parts: Parts, photo: Raster, frame: Box): Promise<WornPiece[]> => {
  settleOutfit(parts, await resizeRaster(cropRaster(photo, frame), parts.top));
  return PIECES.flatMap((piece) => cutPiece(parts, frame, piece, piece.leastShare * wearer.area) ?? []).sort(
    (a, b) => areaOf(b.mask) - areaOf(a.mask),
  );
};

/** What the main person wears, largest first. The parts cover a frame of the photo, and are settled in place. */
export const piecesAmong = async (parts: Parts, photo: Raster, frame: Box): Promise<WornPiece[]> => {
  const wearer = singleOutWearer(parts);
  return wearer ? piecesOf(wearer, parts, photo, frame) : [];
};

/** Finds the wearer first. The masks say which pieces there are, but are too coarse for stickers. */
export const findWornPieces = async (models: Models, photo: Raster): Promise<WornPiece[]> => {
  const { parts: glance } = await parseParts(models, photo, wholeOf(photo), GLANCE_PATCHES);
  const glimpsed = findWearer(glance);
  if (!glimpsed) return [];
  const tight = boxInPhoto(glimpsed.box, glance.skin, wholeOf(photo));
  const frame = clipBox(padBox(tight, CLOSE_LOOK.margin * tight.height), photo);
  const { parts } = await parseParts(models, photo, frame, CLOSE_LOOK.patches);
  const wearer = singleOutWearer(parts);
  if (!wearer) return [];
  await revisitLayers(models, photo, frame, parts);
  return piecesOf(wearer, parts, photo, frame);
};
