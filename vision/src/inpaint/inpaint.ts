import { seededRandom } from "../geometry/random";
import { lerp } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { type Mask, maskFrom } from "../image/mask";
import { copyRaster, type Raster } from "../image/raster";
import { bridgeGaps } from "./bridge";
import { PatchField } from "./patchField";
import { coarser, finestLevel, type Level } from "./pyramid";
import { hideSeam } from "./seam";

/** Pixels this close to the person are tinted by them, and are not copied. */
const HALO = 1;
/** The coarsest level has at most this many pixels. */
const COARSEST_AREA = 14_000;
/** From the finest level up: pixels between patches, rounds of searching and painting, and the search's reach. */
const EFFORT = [
  { spacing: 6, rounds: 0, farthest: 0 },
  { spacing: 4, rounds: 2, farthest: 8 },
  { spacing: 3, rounds: 4, farthest: 32 },
  { spacing: 2, rounds: 3, farthest: 64 },
];

type FirstGuess = (coarsest: Level) => void;

/** Fills the level from ever coarser copies of itself. */
const synthesise = (level: Level, depth: number, random: () => number, guess: FirstGuess): PatchField => {
  const { spacing, rounds, farthest } = EFFORT[Math.min(depth, EFFORT.length - 1)];
  const field = new PatchField(level, spacing, random);
  if (level.width * level.height > COARSEST_AREA && Math.min(level.width, level.height) > 1) {
    const coarse = synthesise(coarser(level), depth + 1, random, guess);
    if (depth === 0) hideSeam(coarse.level, coarse.paint());
    field.inherit(coarse);
  } else {
    guess(level);
    for (const way of [1, -1, 1]) field.search(way, level.width);
  }
  for (let round = 0; round < rounds; round++) {
    field.paint();
    field.search(round % 2 ? 1 : -1, farthest);
  }
  return field;
};

/**
 * Paints background into the hole, copying nothing from the hole or from `avoid`. Both masks have the photo's size.
 * A soft hole is blended in, and every pixel outside it stays as it was.
 */
export const inpaint = (photo: Raster, hole: Mask, avoid: Mask, guess: FirstGuess = bridgeGaps): Raster => {
  const touched = boxBlur(
    maskFrom(photo, (index) => Number(hole.data[index] > 0.02 || avoid.data[index] > 0.2)),
    HALO,
  );
  const unknown = maskFrom(photo, (index) => Number(touched.data[index] > 0));
  const level = finestLevel(photo, unknown);
  synthesise(level, 0, seededRandom(1), guess).paintDetail();

  const result = copyRaster(photo);
  for (let index = 0; index < hole.data.length; index++) {
    if (!unknown.data[index]) continue;
    for (let at = index * 4; at < index * 4 + 3; at++) {
      result.data[at] = lerp(photo.data[at], level.data[at], hole.data[index]);
    }
  }
  return result;
};
