import { type Box, clipBox, lengthOf, padBox } from "../geometry/box";
import { alphaOf, type Mask, mirrorMask, reframeMask } from "../image/mask";
import { cropRaster, type Raster, toRaster, toSharp } from "../image/raster";

/** What the head reads: a picture, which is stretched to the mask's size, and where in it the piece is. */
export type Square = { picture: Raster; piece: Mask };

/** A piece in a photo. The mask is stretched over the box. */
export type Outline = { box: Box; mask: Mask };

// These three are the same as in training/facts. The first two are in pixels.
const SIDE = 224;
const MARGIN = 7;
/** Room around a worn piece, as a share of its length. */
const SURROUNDINGS = 0.2;

export const SQUARE = { width: SIDE, height: SIDE };

export const onWhite = async (sticker: Raster, quarterTurns = 0): Promise<Square> => {
  const picture = await toRaster(
    toSharp(sticker)
      .rotate(90 * quarterTurns)
      .resize(SIDE - 2 * MARGIN, SIDE - 2 * MARGIN, { fit: "contain", background: "transparent" })
      .extend({ top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN, background: "transparent" }),
  );
  return { picture, piece: alphaOf(picture) };
};

/** A piece where it is worn: legs, arms and the other clothes say much about what it is. */
export const inPlace = (photo: Raster, { box, mask }: Outline): Square => {
  const frame = clipBox(padBox(box, SURROUNDINGS * lengthOf(box)), photo);
  return {
    picture: cropRaster(photo, frame),
    piece: reframeMask(mask, box, frame, SQUARE),
  };
};

export const mirrored = async ({ picture, piece }: Square): Promise<Square> => ({
  picture: await toRaster(toSharp(picture).flop()),
  piece: mirrorMask(piece),
});
