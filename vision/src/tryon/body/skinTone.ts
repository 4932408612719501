import { type Point, SIDES } from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import { type Area, where } from "../../image/area";
import { blendColours, colourBetween } from "../../image/colour";
import { shrink } from "../../image/distance";
import { areaOf, type Mask } from "../../image/mask";
import { luminance, type Raster, type Rgb } from "../../image/raster";
import { indicesIn } from "../../image/shapes";
import { gapToPose } from "./armPose";
import type { Figure } from "./figure";
import type { Framed } from "./frame";

/** For a face wholly covered and gloved hands. */
const UNSEEN_TONE: Rgb = [190, 145, 120];
/** A blown-out face would leave no room for shading. */
const BRIGHTEST_RED = 232;
/** Of bare limbs in the training photos: the range of their warmth, and their mean sallowness. */
const LIMB = { warmth: [0.2, 0.55], sallowness: -0.03 } as const;
/** In colour levels: keeps the noise of dark pixels from looking like colour. */
const NOISE_FLOOR = 8;

/** Two log ratios that hardly change with the strength of the light: red over blue, and green over both. */
const chromaOf = (colour: Rgb): { warmth: number; sallowness: number } => {
  const [red, green, blue] = colour.map((level) => Math.log(level + NOISE_FLOOR));
  return { warmth: red - blue, sallowness: green - (red + blue) / 2 };
};

/** In square units: with this much skin in sight, most of it is not the face. */
const BARE_LIMBS = 0.35;
/** A hat this many square units large has a brim, and limbs are up to this much lighter than the face under it. */
const BRIM = { area: [0.06, 0.13], gain: 1.2 } as const;

/** In grey levels. */
const DARK = 100;

/** Dark skin mirrors the sky over much of a face, and the colour of that is not its own. */
const withoutGlare = (view: Raster, indices: number[]): number[] => {
  const matt = colourBetween(view, indices, 0.2, 0.45);
  if (luminance(...matt) > DARK || matt[0] <= matt[2]) return indices;
  return indices.filter((at) => view.data[at * 4] - view.data[at * 4 + 2] > 0.45 * (matt[0] - matt[2]));
};

export const seenTone = (view: Raster, { parts, unit }: Framed): Rgb => {
  const onSkin = indicesIn(shrink(parts.skin, 2));
  if (!onSkin.length) return UNSEEN_TONE;
  const indices = withoutGlare(view, onSkin);
  const isMostlyFace = smoothStep(BARE_LIMBS, 0.4 * BARE_LIMBS, indices.length / unit ** 2);
  // The darker half of a face is eyes, lips and the shade of hair. The lighter part of a limb is only its shine.
  const darkest = lerp(0.28, 0.46, isMostlyFace);
  const [usual, lightest] = [darkest, 0.93].map((low) => colourBetween(view, indices, low, Math.min(low + 0.42, 0.99)));
  const inShade = isMostlyFace * smoothStep(...BRIM.area, areaOf(parts.head) / unit ** 2);
  // Sun that only grazes a face still falls full on the body.
  const isGrazed = isMostlyFace * smoothStep(180, 220, luminance(...lightest));
  const gain = clamp(
    (luminance(...lightest) / (luminance(...usual) + 1)) ** Math.max(inShade, 0.25 * isGrazed),
    1,
    BRIM.gain,
  );
  return usual.map((level) => level * gain) as Rgb;
};

/** Just as light or dark as the skin that is seen, without the flush, make-up or stubble of a face. */
export const bodyTone = (seen: Rgb): Rgb => {
  const chroma = chromaOf(seen);
  // Only pale skin can be nearly grey without looking ashen.
  const coolest = lerp(...LIMB.warmth, 0.6 * smoothStep(1.6 * DARK, 0.8 * DARK, luminance(...seen)));
  const warmth = lerp(chroma.warmth, clamp(chroma.warmth, coolest, LIMB.warmth[1]), 0.5);
  const sallowness = lerp(chroma.sallowness, LIMB.sallowness, 0.35);
  const hue = [warmth / 2, sallowness, -warmth / 2].map(Math.exp) as Rgb;
  const level = Math.min(
    (luminance(...seen) + NOISE_FLOOR) / luminance(...hue),
    (BRIGHTEST_RED + NOISE_FLOOR) / hue[0],
  );
  return hue.map((share) => share * level - NOISE_FLOOR) as Rgb;
};

/** In square units. More than twice this is no pair of gloves. */
const TWO_HANDS = 0.04;

/** The `seen` tone, bent toward what is `bare` of one part. */
const localTone = (view: Raster, bare: Mask, seen: Rgb, unit: number): Rgb => {
  const indices = indicesIn(bare);
  const [own, amount] = [
    indices.length ? colourBetween(view, withoutGlare(view, indices), 0.38, 0.82) : seen,
    indices.length / unit ** 2 / TWO_HANDS,
  ];
  const trust = Math.max(
    passesFor(seen)(own) ? 0.7 * smoothStep(0, 0.6, amount) : 0,
    0.85 * smoothStep(1.5, 2.5, amount),
  );
  // Much darker skin lay in the shade of the old clothes, and much lighter skin in a patch of sun.
  const light = luminance(...own) / (luminance(...seen) + 1);
  const say = Math.min(trust * smoothStep(0.72, 1, light), 0.32 / Math.abs(light - 1));
  return bodyTone(blendColours(seen, own, say));
};

/** Legs get less of the sky than a face does: in the street photos, 0.84 of its light, and warmer. Dark skin would turn muddy. */
const atLegs = (seen: Rgb): Rgb =>
  seen.map(
    (level, channel) => level * [1.025, 1, 0.96][channel] * lerp(1, 0.93, smoothStep(70, 190, luminance(...seen))),
  ) as Rgb;

/** Neck, arms and legs each have a light and a tan of their own. The shoulders lead from one to the other. */
export const tonesOf = (
  view: Raster,
  { unit, levels, pose, neck, arms }: Figure,
  skin: Record<"arms" | "rest", Area>,
  seen: Rgb,
): Record<"trunk" | "arm" | "leg", (at: Point) => Rgb> => {
  const bareNeck = where(skin.rest, (_x, y) => Number(y < levels.waist));
  const bareLegs = where(skin.rest, (_x, y) => Number(y > levels.crotch));
  // A bystander's arm can be read as theirs, and one that is painted over may be sunlit, cold or in a glove.
  const shown = SIDES.filter((side) => arms[side].realUntil > 0);
  const bareArms = where(skin.arms, (x, y) =>
    Number(shown.some((side) => gapToPose({ x, y }, side, pose) < 0.15 * unit)),
  );
  const bareChest = where(bareNeck, (_x, y) => Number(y > middleOf(neck.base).y + 0.08 * unit));
  const face = localTone(view, bareNeck, seen, unit);
  const throat = blendColours(face, localTone(view, bareChest, face, unit), 0.6);
  const unseenLeg = blendColours(atLegs(face), face, smoothStep(0, TWO_HANDS / 2, areaOf(bareLegs) / unit ** 2));
  const [arm, leg] = [localTone(view, bareArms, throat, unit), localTone(view, bareLegs, unseenLeg, unit)];
  return {
    trunk: ({ x }) => blendColours(throat, arm, smoothStep(0.05, 0.25, Math.abs(x - middleOf(neck.base).x) / unit)),
    arm: () => arm,
    leg: () => leg,
  };
};

/** Whether light and shade could make a colour out of this tone. */
export const passesFor = (tone: Rgb): ((colour: Rgb) => boolean) => {
  const own = chromaOf(tone);
  return (colour) => {
    const { warmth, sallowness } = chromaOf(colour);
    const shade = Math.log(luminance(...tone) / (luminance(...colour) + 1));
    return (
      Math.abs(sallowness - own.sallowness) < 0.09 && Math.abs(warmth - own.warmth - 0.35 * shade) < 0.3 && shade < 0.95
    );
  };
};
