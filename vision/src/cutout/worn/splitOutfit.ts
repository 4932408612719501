import { type Category, isClothing } from "@penderie/core";
import { type Box, boxAround, clipBox, lengthOf, padBox } from "../../geometry/box";
import { boxInPhoto } from "../../geometry/frames";
import { unionOf, without } from "../../image/area";
import { areaOf, boundsOf, createMask, cropMask, reframeMask } from "../../image/mask";
import type { Models } from "../../models/runtime";
import { frameAround } from "../frame";
import type { Photo } from "../photo";
import type { Cut } from "../segment";
import { finishPiece } from "./finishPiece";
import { layersOf } from "./layers";
import { type Piece, piecesIn } from "./pieces";
import { closerSight, dressedIn, type Sight, sightOf } from "./sight";

/** The masks are rough, and `finish` makes them fit for a sticker. */
type WornCut = Cut & { category: Category; finish(): Promise<Cut & { category: Category }> };

/** As shares of the clothes' length: room around them for the head and arms, and more below for bare legs and shoes. */
const MARGIN = { around: 0.3, below: 0.35 };
const FIRST_SIGHT_PATCHES = 600;
/** As a share of a piece's length: how much of its surroundings the close-up shows. */
const SURROUNDINGS = 0.12;
/** The clothes are not this person's if the pieces leave out this share of them. */
const MOST_UNEXPLAINED = 0.45;
/** Where one garment fills this share of the frame and this much of it is not found, the person's head is too close. */
const TOO_CLOSE = { filled: 0.35, missed: 0.08 };

const frameOfWearer = (photo: Photo, clothes: Cut, extent: Box): Promise<Box> => {
  const around = padBox(extent, MARGIN.around * lengthOf(extent));
  return frameAround(photo, clothes, { ...around, height: around.height + MARGIN.below * lengthOf(extent) });
};

/** The cutout head may have found only a part of the clothes. If they run out of the frame, it is drawn again. */
const sightWearer = async (models: Models, photo: Photo, outfit: Cut): Promise<[Sight, Piece[]]> => {
  const first = await sightOf(models, photo, await frameOfWearer(photo, outfit, outfit.box), FIRST_SIGHT_PATCHES);
  const pieces = await piecesIn(first);
  const { box, view } = first;
  const garment = unionOf(createMask(view), ...pieces.map(({ mask }) => mask));
  const extent = boundsOf(garment);
  if (!extent || (extent.left > 0 && extent.top > 0 && extent.left + extent.width < view.width)) return [first, pieces];
  const wider = boxAround(box, await frameOfWearer(photo, { ...outfit, box, garment }, boxInPhoto(extent, view, box)));
  if (wider.width * wider.height < 1.03 * box.width * box.height) return [first, pieces];
  const second = await sightOf(models, photo, wider, FIRST_SIGHT_PATCHES);
  return [second, await piecesIn(second)];
};

const cutsOf = (photo: Photo, sight: Sight, pieces: Piece[], lookCloser: (box: Box) => Promise<Sight>): WornCut[] =>
  pieces.map((piece) => {
    const { category } = piece;
    const inPhoto = (box: Box): Box => clipBox(boxInPhoto(clipBox(box, sight.view), sight.view, sight.box), photo);
    const garment = cropMask(piece.mask, piece.box);
    const finish = async () => {
      const close = await lookCloser(inPhoto(padBox(piece.box, SURROUNDINGS * lengthOf(piece.box))));
      return { box: close.box, category, ...finishPiece(category, layersOf(close, piece, pieces)) };
    };
    return { box: inPhoto(piece.box), garment, cover: createMask(garment), category, finish };
  });

/** The separate pieces of an outfit that someone wears, the likeliest product first; none if it cannot be split. */
export const splitOutfit = async (models: Models, photo: Photo, outfit: Cut): Promise<WornCut[]> => {
  const [sight, pieces] = await sightWearer(models, photo, outfit);
  const clothes = reframeMask(outfit.garment, outfit.box, sight.box, sight.view);
  const missedBy = (some: Piece[]): number =>
    areaOf(some.reduce((rest, { mask }) => without(rest, mask), clothes)) / areaOf(clothes);
  if (missedBy(pieces) > MOST_UNEXPLAINED) return [];

  const garments = pieces.filter(({ category }) => isClothing(category));
  const fillsFrame = areaOf(clothes) > TOO_CLOSE.filled * clothes.data.length;
  if (garments.length === 1 && fillsFrame && missedBy(garments) > TOO_CLOSE.missed) {
    const whole = dressedIn(sight, garments[0].parts[0], clothes);
    return cutsOf(photo, whole, await piecesIn(whole), async () => whole);
  }
  return cutsOf(photo, sight, pieces, (box) => closerSight(models, photo, sight, box));
};
