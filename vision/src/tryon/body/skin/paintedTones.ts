import { type Covers, distance, type Point, SIDES } from "../../../geometry/point";
import { clamp, smoothStep } from "../../../geometry/scalar";
import { middleOf } from "../../../geometry/strip";
import { type Area, where } from "../../../image/area";
import { blendColours, colourBetween, lightened } from "../../../image/colour";
import { areaOf } from "../../../image/mask";
import { luminance, type Raster, type Rgb } from "../../../image/raster";
import { indicesIn } from "../../../image/shapes";
import { gapToPose } from "../arms/armPose";
import { chinOf, type Figure, wasSleeved } from "../figure";
import { belowJawOf } from "../head/jaw";
import { bodyTone, DARK, passesFor, unburnt, withoutGlare } from "./skinTone";

/**
 * Where the tone is read. In street photos, the pixels of about these `ranks` in brightness match the middle tone of the
 * same person's arm. A part has its full `say` against the face once this `area` of it is bare, in square units.
 */
const WITNESSES = {
  chest: { ranks: [0.25, 0.75], area: 0.04, say: 0.6 },
  arms: { ranks: [0.35, 0.88], area: 0.14, say: 1.7 },
  legs: { ranks: [0.55, 0.95], area: 0.25, say: 1.2 },
} as const;
/** The ranks of a face's lit part. Limbs more than `most` times as light as the whole face look like someone else's. */
const FACE = { lit: [0.55, 0.97], whole: [0.3, 0.9], most: 1.12 } as const;
/** The lightest pixels of dark skin are only its gleam. Its ranks are this much lower, at the cost of at most this much light. */
const GLEAM = { ranks: 0.17, light: 0.07 };
/** A hat this many square units large has a brim, and the face under it has lost up to this much light. */
const BRIM = { area: [0.06, 0.13], loss: 0.1 } as const;
/** In square units: more than this is no pair of gloves, nor socks. */
const SURELY_SKIN = 0.09;
/** How far painted limbs follow a bare arm that stays in the picture, however pale or tanned that is. */
const LIKE_BARE = 0.85;
/** In units: between these distances the tone of the throat gives way to that of the body. */
const FROM_CHIN = [0, 0.4] as const;

type Skin = Record<"arms" | "rest" | "hat", Area>;
type Witness = { colour: Rgb; say: number };
type Tones = { trunk: (at: Point) => Rgb; limbs: Rgb };

const toneAt = (view: Raster, indices: number[], [low, high]: readonly [number, number], seen: Rgb): Rgb => {
  if (!indices.length) return seen;
  const [matt, gleam] = [withoutGlare(view, indices), GLEAM.ranks * smoothStep(1.42 * DARK, DARK, luminance(...seen))];
  const lit = colourBetween(view, matt, low, high);
  const deep = gleam ? colourBetween(view, matt, low - gleam, high - gleam) : lit;
  return lightened(deep, Math.max(1, ((1 - GLEAM.light) * luminance(...lit)) / (luminance(...deep) || 1)));
};

/** The tone of the cheeks, and the same in the hue of the jaw, which is less red and is what a neck has to meet. */
const readFace = (view: Raster, figure: Figure, skin: Skin, seen: Rgb): Record<"face" | "throat", Rgb> => {
  const [mouth, belowJaw] = [middleOf(figure.pose.mouth).y, belowJawOf(figure)];
  const [cheeks, jaw] = [false, true].map((isLower) => {
    const indices = indicesIn(where(skin.rest, (x, y) => Number(y > mouth === isLower && belowJaw({ x, y }) < 0)));
    const [lit, whole] = [FACE.lit, FACE.whole].map((ranks) => toneAt(view, indices, ranks, seen));
    return lightened(lit, Math.min(1, (FACE.most * luminance(...whole)) / (luminance(...lit) || 1)));
  });
  const face = lightened(cheeks, 1 / (1 - BRIM.loss * smoothStep(...BRIM.area, areaOf(skin.hat) / figure.unit ** 2)));
  // A jaw that is much darker has a beard.
  const jawLight = luminance(...jaw) / luminance(...face) || 1;
  const throat = blendColours(face, lightened(jaw, 1 / jawLight), 0.7 * smoothStep(0.6, 0.85, jawLight));
  return { face, throat: unburnt(throat) };
};

const hearWitnesses = (
  view: Raster,
  { unit, levels, pose }: Figure,
  skin: Skin,
  seen: Rgb,
): Record<keyof typeof WITNESSES, Witness> => {
  const hear = (name: keyof typeof WITNESSES, part: Area, isOnPart: Covers): Witness => {
    const { ranks, area, say } = WITNESSES[name];
    const indices = indicesIn(where(part, (x, y) => Number(isOnPart(x, y))));
    const colour = toneAt(view, indices, ranks, seen);
    const bare = indices.length / unit ** 2;
    return { colour, say: passesFor(seen)(colour) || bare > SURELY_SKIN ? say * clamp(bare / area) : 0 };
  };
  return {
    chest: hear("chest", skin.rest, (_x, y) => y > levels.shoulder - 0.06 * unit && y < levels.waist),
    // A bystander's arm can be read as theirs.
    arms: hear("arms", skin.arms, (x, y) => SIDES.some((side) => gapToPose({ x, y }, side, pose) < 0.15 * unit)),
    legs: hear("legs", skin.rest, (_x, y) => y > levels.crotch),
  };
};

/** One tone for the whole body, from all the lit skin in sight. The neck leads into it from the face's. */
export const paintedTones = (view: Raster, figure: Figure, skin: Skin, seen: Rgb, white: Rgb): Tones => {
  const { face, throat } = readFace(view, figure, skin, seen);
  const witnesses = hearWitnesses(view, figure, skin, seen);
  let [tone, heard] = [face, 1];
  for (const { colour, say } of Object.values(witnesses)) {
    // Skin that is much darker than the face lay in the shade of the old clothes.
    const weight = say * smoothStep(0.7, 1.05, luminance(...colour) / (luminance(...face) || 1));
    heard += weight;
    tone = blendColours(tone, colour, weight / heard);
  }
  const [body, chin] = [bodyTone(tone, white), chinOf(figure.pose)];
  const hasBareArm = Object.values(figure.arms).some((arm) => arm.realUntil > 0 && !wasSleeved(arm));
  const limbs = hasBareArm ? blendColours(body, witnesses.arms.colour, LIKE_BARE) : body;
  return {
    trunk: (at) => blendColours(throat, body, smoothStep(...FROM_CHIN, distance(at, chin) / figure.unit)),
    limbs,
  };
};
