import { seededRandom } from "../geometry/random";
import { lerp } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { type Mask, maskFrom } from "../image/mask";
import { copyRaster, createRaster, type Raster } from "../image/raster";
import { spreadColour } from "../image/spread";
import { bridgeGaps } from "./bridge";
import { PatchField } from "./patchField";
import { coarser, finestLevel, type Level } from "./pyramid";

/** Pixels this close to the person are tinted by them, and are not copied. */
const HALO = 2;
/** The coarsest level is at least this many pixels long. */
const COARSEST_LENGTH = 100;
/** From the finest level up: pixels between patches, rounds of searching and painting, and the search's reach. */
const EFFORT = [
  { spacing: 5, rounds: 1, farthest: 2 },
  { spacing: 3, rounds: 3, farthest: 16 },
  { spacing: 2, rounds: 5, farthest: 64 },
  { spacing: 1, rounds: 5, farthest: 64 },
];
const MIDDLE_GREY = 128;

/** Fills the level from ever coarser copies of itself. With no whole patch to copy, the gaps are only bridged. */
const synthesise = (level: Level, depth: number, random: () => number): PatchField | null => {
  const { spacing, rounds, farthest } = EFFORT[Math.min(depth, EFFORT.length - 1)];
  const field = new PatchField(level, spacing, random);
  const isCoarsest = !field.hasSources || Math.max(level.width, level.height) < 2 * COARSEST_LENGTH;
  const coarse = isCoarsest ? null : synthesise(coarser(level), depth + 1, random);
  if (coarse) field.inherit(coarse);
  else {
    bridgeGaps(level);
    if (!field.hasSources) return null;
    for (const way of [1, -1, 1]) field.search(way, level.width);
  }
  for (let round = 0; round < rounds; round++) {
    field.paint();
    field.search(round % 2 ? 1 : -1, farthest);
  }
  return field;
};

/** How far the copies miss the real background around the hole, spread smoothly over it, about middle grey. */
const seamOffsets = (level: Level, painted: Uint8ClampedArray, unknown: Mask): Raster => {
  const offsets = createRaster(level);
  for (let at = 0; at < painted.length; at++) offsets.data[at] = MIDDLE_GREY + level.data[at] - painted[at];
  const near = boxBlur(unknown, 2);
  return spreadColour(
    offsets,
    maskFrom(level, (index) => (near.data[index] > 0 && !unknown.data[index] ? 0.1 : 0)),
  );
};

/**
 * Paints background into the hole, copying nothing from the hole or from `avoid`. Both masks have the photo's size.
 * A soft hole is blended in, and every pixel outside it stays as it was.
 */
export const inpaint = (photo: Raster, hole: Mask, avoid: Mask): Raster => {
  const touched = boxBlur(
    maskFrom(photo, (index) => Number(hole.data[index] > 0.02 || avoid.data[index] > 0.2)),
    HALO,
  );
  const unknown = maskFrom(photo, (index) => Number(touched.data[index] > 0));
  const level = finestLevel(photo, unknown);
  const painted = synthesise(level, 0, seededRandom(1))?.paint() ?? level.data;
  const offsets = seamOffsets(level, painted, unknown);

  const result = copyRaster(photo);
  for (let index = 0; index < hole.data.length; index++) {
    if (!unknown.data[index]) continue;
    for (let at = index * 4; at < index * 4 + 3; at++) {
      result.data[at] = lerp(photo.data[at], painted[at] + offsets.data[at] - MIDDLE_GREY, hole.data[index]);
    }
  }
  return result;
};
