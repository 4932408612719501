import type { Description } from "../garment/describe";
import { alphaOf, boundsOf } from "../image/mask";
import { cropRaster, encode, type Raster, resizeRaster, toSharp } from "../image/raster";
import type { Encoded, Sticker } from "../types";
import { fitWithin } from "./photo";
import { encodeLevels, type Levels } from "./storedMask";

/** In pixels: a third of a phone's width. */
const THUMBNAIL_LENGTH = 360;

/** More effort would take three times as long to save a tenth of the bytes. */
const toWebp = (raster: Raster, quarterTurns: number): Promise<Encoded> =>
  encode(
    toSharp(raster)
      .rotate(90 * quarterTurns)
      .webp({ quality: 90, effort: 0 }),
  );

/** Null when nothing is left. */
export const trim = (lifted: Raster): Raster | null => {
  const bounds = boundsOf(alphaOf(lifted), 0.05);
  return bounds && cropRaster(lifted, bounds);
};

/** Files and encodes a trimmed piece, turned as its description says. */
export const finishSticker = async (
  piece: Raster,
  levels: Levels,
  describe: (small: Raster) => Promise<Description>,
): Promise<Sticker> => {
  const shrinking = resizeRaster(piece, fitWithin(piece, THUMBNAIL_LENGTH));
  // Most pieces are upright, so the picture is encoded while that is still being decided.
  const [small, { facts, likeness, quarterTurns }, unturned, mask] = await Promise.all([
    shrinking,
    shrinking.then(describe),
    toWebp(piece, 0),
    encodeLevels(levels),
  ]);
  const picture = quarterTurns === 0 ? unturned : await toWebp(piece, quarterTurns);
  return { picture, thumbnail: await toWebp(small, quarterTurns), mask, quarterTurns, facts, likeness };
};
