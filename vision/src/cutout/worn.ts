import type { Category } from "@penderie/core";
import { clipBox, padBox } from "../geometry/box";
import { boxBlur } from "../image/blur";
import { grow } from "../image/distance";
import { unionOf } from "../image/area";
import { areaOf, createMask, type Mask, maskFrom, resizeMask } from "../image/mask";
import { cropRaster, type Raster, resizeRaster } from "../image/raster";
import type { Models } from "../models/runtime";
import { boxInMask, boxInPhoto } from "../geometry/frames";
import { findWornPieces, type WornPiece } from "../person/wornPieces";
import { type Item, lengthOf, reframe } from "./findItems";
import { hiddenByWearer } from "./mend";
import { fitWithin, type Photo, viewOf } from "./photo";
import { oddsFromBackdrop } from "./plainBackdrop";
import type { Cut } from "./segment";
import { withoutCrumbs } from "./tidy";

export type WornCut = Cut & { category: Category };

/** As shares of the clothes' length: room around them for the head and hands, and below for bare legs and shoes. */
const MARGIN = { around: 0.15, below: 0.55 };
/** In pixels: a little more than the person's head looks at. */
const VIEW_LENGTH = 900;
/** Size aside, how likely each is to be the product: a shop crops the top off trousers, and hides nothing under a coat. */
const APPEAL: Partial<Record<Category, number>> = { bottom: 0.65, outer: 2 };

const appealOf = ({ category, mask }: WornPiece): number => areaOf(mask) * (APPEAL[category] ?? 1);

const othersBeside = (piece: WornPiece, pieces: WornPiece[]): Mask =>
  unionOf(
    createMask(piece.mask),
    ...pieces
      .filter((other) => other !== piece)
      .map(({ mask, box }) => resizeMask(mask, piece.mask, boxInMask(piece.box, mask, box))),
  );

/** The person's head tends to fill the sliver of backdrop between an arm and the body. */
const withoutBackdrop = async (view: Raster, { box, mask }: WornPiece): Promise<Mask> => {
  const inland = boxBlur(mask, 5);
  const odds = oddsFromBackdrop(await resizeRaster(cropRaster(view, clipBox(box, view)), mask), inland);
  return odds
    ? maskFrom(mask, (index) => (odds.data[index] < 1 && inland.data[index] < 0.98 ? 0 : mask.data[index]))
    : mask;
};

/** The separate pieces of an outfit that someone wears, the likeliest product first. */
export const splitOutfit = async (models: Models, photo: Photo, outfit: Item): Promise<WornCut[]> => {
  const around = padBox(outfit.box, MARGIN.around * lengthOf(outfit.box));
  const frame = clipBox({ ...around, height: around.height + MARGIN.below * lengthOf(outfit.box) }, photo);
  const view = await viewOf(photo, frame, fitWithin(frame, VIEW_LENGTH));
  const pieces = (await findWornPieces(models, view)).sort((a, b) => appealOf(b) - appealOf(a));
  const cuts: WornCut[] = [];
  for (const piece of pieces) {
    const cloth = withoutCrumbs(await withoutBackdrop(view, piece));
    const cover = hiddenByWearer(piece.category, cloth, { ...piece.occluders, under: othersBeside(piece, pieces) });
    const cut = { box: boxInPhoto(piece.box, view, frame), garment: unionOf(cloth, boxBlur(grow(cover, 1), 1)), cover };
    cuts.push({ ...reframe(cut, clipBox(cut.box, photo)), category: piece.category });
  }
  return cuts;
};
