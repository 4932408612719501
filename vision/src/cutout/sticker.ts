import { isClothing } from "@penderie/core";
import type { Description } from "../garment/describe";
import { boundsOf } from "../image/mask";
import { cropRaster, encode, type Raster, resizeRaster, toRaster, toSharp } from "../image/raster";
import type { Encoded, Sticker } from "../types";
import { fitWithin } from "./photo";
import { slantOf } from "./slant";
import { encodeLevels, type Levels } from "./storedMask";

type Describer = (small: Raster) => Promise<Description>;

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
  const bounds = boundsOf(lifted, 0.05 * 255);
  return bounds && cropRaster(lifted, bounds);
};

const rotated = async (piece: Raster, degrees: number): Promise<Raster> => {
  const loose = await toRaster(toSharp(piece).rotate(degrees, { background: "transparent" }));
  const tight = trim(loose) ?? loose;
  return resizeRaster(tight, fitWithin(tight));
};

/** A shoe from the side, a cap or a bag has no axis to stand on. */
const isSymmetrical = ({ facts: { category }, view }: Description): boolean =>
  isClothing(category) || (category === "shoes" && view === "above");

const draftOf = async (piece: Raster, describe: Describer) => {
  const shrinking = resizeRaster(piece, fitWithin(piece, THUMBNAIL_LENGTH));
  const encodeTurned = (quarterTurns: number) =>
    Promise.all([toWebp(piece, quarterTurns), shrinking.then((small) => toWebp(small, quarterTurns))]);
  // Most pieces are upright, so the pictures are encoded while that is still being decided.
  const [small, description, unturned] = await Promise.all([shrinking, shrinking.then(describe), encodeTurned(0)]);
  return { small, description, unturned, encodeTurned };
};

/** Files and encodes a trimmed piece, straightened and turned as its description says. */
export const finishSticker = async (trimmed: Raster, levels: Levels, describe: Describer): Promise<Sticker> => {
  const [asItLies, mask] = await Promise.all([draftOf(trimmed, describe), encodeLevels(levels)]);
  const slant = isSymmetrical(asItLies.description) ? slantOf(asItLies.small) : 0;
  const { description, unturned, encodeTurned } =
    slant === 0 ? asItLies : await draftOf(await rotated(trimmed, -slant), describe);
  const { facts, likeness, quarterTurns } = description;
  const [picture, thumbnail] = quarterTurns === 0 ? unturned : await encodeTurned(quarterTurns);
  return { picture, thumbnail, mask, quarterTurns, facts, likeness };
};
