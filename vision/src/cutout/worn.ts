import { type Category, isClothing } from "@penderie/core";
import { type Box, clipBox, lengthOf, padBox, wholeOf } from "../geometry/box";
import { boxInPhoto } from "../geometry/frames";
import { firm, unionOf, without } from "../image/area";
import { boxBlur } from "../image/blur";
import { grow } from "../image/distance";
import { areaOf, createMask, cropMask, type Mask, maskFrom, reframeMask, resizeMask } from "../image/mask";
import { cropRaster, type Raster } from "../image/raster";
import type { Models } from "../models/runtime";
import type { WornPiece } from "../person/cutPiece";
import { wornPiecesIn } from "../person/wornPieces";
import type { Item } from "./findItems";
import { frameAround } from "./frame";
import { smoothBehind } from "./hanger";
import { hiddenByWearer } from "./mend";
import { areaInView, isMisread, withLayersJoined } from "./misread";
import { keptToPalette } from "./palette";
import { fitWithin, type Photo, viewOf } from "./photo";
import type { Cut } from "./segment";
import { withoutCrumbs } from "./tidy";

/** The masks are rough, and `finish` makes them fit for a sticker. */
export type WornCut = Cut & { category: Category; finish(): Cut & { category: Category } };

/** As shares of the clothes' length: room around them for the head and hands, and below for bare legs and shoes. */
const MARGIN = { around: 0.1, below: 0.55 };
/** As a share of a piece's length: how much of its surroundings is looked at. */
const SURROUNDINGS = 0.05;
/** How closely the person's head looks, and in pixels about the size of what it draws. */
const VIEW = { patches: 700, length: 720 };
/** In pixels: hidden cloth is a guess, so it is looked for at this small size. */
const MENDING_LENGTH = 280;
/** Size aside, how likely each is to be the product: a shop crops the top off trousers, and hides nothing under a coat. */
const APPEAL: Partial<Record<Category, number>> = { bottom: 0.65, outer: 2 };

const appealOf = (piece: WornPiece): number => areaInView(piece) * (APPEAL[piece.category] ?? 1);

/** `clothes` is all that the cutout head would keep of the view. The answer's box is in the view's pixels. */
const finishPiece = (view: Raster, piece: WornPiece, pieces: WornPiece[], clothes: Mask): Cut => {
  const box = clipBox(padBox(piece.box, SURROUNDINGS * lengthOf(piece.box)), view);
  const placed = (mask: Mask, from: Box = piece.box): Mask => reframeMask(mask, from, box);
  if (!isClothing(piece.category)) return { box, garment: withoutCrumbs(placed(piece.mask)), cover: createMask(box) };

  const others = pieces.filter((other) => other !== piece).map((other) => placed(other.mask, other.box));
  const rough = placed(piece.mask);
  const seen = cropMask(clothes, box);
  // Past a bare midriff, the piece may be no part of what the cutout head was asked about.
  const anyCloth = areaOf(without(rough, seen)) < areaOf(rough) / 2 ? seen : rough;
  const kept = keptToPalette(cropRaster(view, box), rough, anyCloth);
  // Only the backdrop makes a certain hole.
  const cloth = firm(withoutCrumbs(maskFrom(box, (index) => Math.max(kept.data[index], anyCloth.data[index] / 4))));
  const coarse = (mask: Mask): Mask => resizeMask(mask, fitWithin(box, MENDING_LENGTH));
  const hidden = hiddenByWearer(piece.category, coarse(cloth), {
    hair: coarse(placed(piece.occluders.hair)),
    other: unionOf(coarse(placed(piece.occluders.other)), without(coarse(rough), grow(coarse(cloth), 1))),
    under: coarse(unionOf(without(rough, cloth), ...others)),
  });
  const cover = boxBlur(resizeMask(hidden, box), 1);
  return { box, garment: smoothBehind(unionOf(cloth, boxBlur(grow(cover, 1), 1)), cover), cover };
};

/** The separate pieces of an outfit that someone wears, the likeliest product first; none if it cannot be split. */
export const splitOutfit = async (models: Models, photo: Photo, outfit: Item): Promise<WornCut[]> => {
  const around = padBox(outfit.box, MARGIN.around * lengthOf(outfit.box));
  const frame = await frameAround(photo, outfit, {
    ...around,
    height: around.height + MARGIN.below * lengthOf(outfit.box),
  });
  const view = await viewOf(photo, frame, fitWithin(frame, VIEW.length));
  const pieces = withLayersJoined(view, await wornPiecesIn(models, view, wholeOf(view), VIEW.patches));
  const clothes = reframeMask(outfit.garment, outfit.box, frame, view);
  if (isMisread(pieces, clothes)) return [];
  return pieces
    .toSorted((a, b) => appealOf(b) - appealOf(a))
    .map((piece) => {
      const inPhoto = (cut: Cut) => ({ ...cut, box: boxInPhoto(cut.box, view, frame), category: piece.category });
      const rough = inPhoto({ box: piece.box, garment: piece.mask, cover: createMask(piece.mask) });
      return { ...rough, finish: () => inPhoto(finishPiece(view, piece, pieces, clothes)) };
    });
};
