import { seededRandom } from "../geometry/random";
import { lerp } from "../geometry/scalar";
import { unionOf, within } from "../image/area";
import { boxBlur } from "../image/blur";
import { above, createMask, type Mask, maskFrom } from "../image/mask";
import { copyRaster, type Raster } from "../image/raster";
import { carryLines } from "./carryLines";
import { copyRepeats } from "./copyRepeats";
import { keeperOfLines } from "./keepLines";
import { PatchField } from "./patchField";
import { coarser, finestLevel, type Level, type Roughness } from "./pyramid";
import { hideSeam } from "./seam";

/** Pixels this close to the person are tinted by them, and are not copied. */
const HALO = 1;
/** From the finest level up: pixels between patches, rounds of searching and painting, and the search's reach. */
const EFFORT = [
  { spacing: 6, rounds: 0, farthest: 0 },
  { spacing: 4, rounds: 2, farthest: 8 },
  { spacing: 3, rounds: 3, farthest: 32 },
  { spacing: 2, rounds: 3, farthest: 64 },
];

type FirstGuess = (coarsest: Level) => void;

/** The guess is made on a level of at most `guessedArea` pixels. A trusted one is not left to the copies' mercy. */
type Method = { guess: FirstGuess; guessedArea: number; isTrusted: boolean; roughness: Roughness };

/** Cloth repeats itself, so copies know best. A scene has lines of which there is no second one to copy. */
const CLOTH = { guessedArea: 14_000, isTrusted: false, roughness: { gain: 3, steepest: 1 } };
const SCENE = { guessedArea: 56_000, isTrusted: true, roughness: { gain: 8, steepest: 0.06 } };

/** Fills the level from ever coarser copies of itself. The finest is only given its sources. */
const synthesise = (level: Level, depth: number, random: () => number, method: Method): PatchField => {
  const { spacing, rounds, farthest } = EFFORT[Math.min(depth, EFFORT.length - 1)];
  const field = new PatchField(level, spacing, random);
  if (level.width * level.height > method.guessedArea && Math.min(level.width, level.height) > 1) {
    field.inherit(synthesise(coarser(level), depth + 1, random, method));
  } else {
    method.guess(level);
    for (const way of [1, -1, 1]) field.search(way, level.width);
  }
  if (depth === 0) return field;

  const keepLines = method.isTrusted ? keeperOfLines(level) : null;
  for (let round = 0; round < rounds; round++) {
    field.paint();
    keepLines?.();
    field.search(round % 2 ? 1 : -1, farthest);
  }
  const painted = field.paint();
  if (depth === 1) hideSeam(level, painted);
  keepLines?.();
  return field;
};

const fill = (photo: Raster, hole: Mask, avoid: Mask, method: Method): Raster => {
  const touched = boxBlur(
    maskFrom(photo, (index) => Number(hole.data[index] > 0.02 || avoid.data[index] > 0.2)),
    HALO,
  );
  const unknown = above(touched, 0);
  const level = finestLevel(photo, unknown, method.roughness);
  synthesise(level, 0, seededRandom(1), method).paintDetail();

  const result = copyRaster(photo);
  for (let index = 0; index < hole.data.length; index++) {
    if (!unknown.data[index]) continue;
    for (let at = index * 4; at < index * 4 + 3; at++) {
      result.data[at] = lerp(photo.data[at], level.data[at], hole.data[index]);
    }
  }
  return result;
};

/**
 * Paints cloth into the hole, copying nothing from the hole or from `avoid`. Both masks have the photo's size.
 * A soft hole is blended in, and every pixel outside it stays as it was.
 */
export const inpaint = (photo: Raster, hole: Mask, avoid: Mask, guess: FirstGuess = carryLines): Raster =>
  fill(photo, hole, avoid, { ...CLOTH, guess });

/** The same for the room or street behind a person. The `doubt` is smaller than the picture, and in levels. */
export const paintBehind = (photo: Raster, person: Mask, avoid = createMask(photo)): Raster & { doubt: Mask } => {
  const [completed, rest] = [copyRaster(photo), above(person, 0.02)];
  copyRepeats(completed, rest);
  let doubt = createMask({ width: 0, height: 0 });
  const guess = (level: Level): Mask => (doubt = carryLines(level));
  return { ...fill(completed, within(person, rest), unionOf(rest, avoid), { ...SCENE, guess }), doubt };
};
