import { type Point, SIDES } from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import { type Area, where } from "../../image/area";
import { blendColours, colourBetween } from "../../image/colour";
import { shrink } from "../../image/distance";
import { areaOf } from "../../image/mask";
import { luminance, type Raster, type Rgb } from "../../image/raster";
import { indicesIn } from "../../image/shapes";
import { gapToPose } from "./armPose";
import { type Figure, wasSleeved } from "./figure";
import type { Framed } from "./frame";
import { belowJawOf } from "./jaw";

/** For a face wholly covered and gloved hands. */
const UNSEEN_TONE: Rgb = [190, 145, 120];
/** In colour levels. A blown-out face would leave no room for shading. */
const [BRIGHTEST_RED, PALE] = [228, 172];
/** Of bare limbs in the training photos: the usual range of their warmth and sallowness. */
const LIMB = { warmth: [0.28, 0.52], sallowness: [-0.05, -0.025] } as const;
/** In colour levels: keeps the noise of dark pixels from looking like colour. */
const NOISE_FLOOR = 8;

/** Two log ratios that hardly change with the strength of the light: red over blue, and green over both. */
const chromaOf = (colour: Rgb): { warmth: number; sallowness: number } => {
  const [red, green, blue] = colour.map((level) => Math.log(level + NOISE_FLOOR));
  return { warmth: red - blue, sallowness: green - (red + blue) / 2 };
};

/** In grey levels. */
const DARK = 100;

/** Dark skin mirrors the sky over much of a face, and the colour of that is not its own. */
const withoutGlare = (view: Raster, indices: number[]): number[] => {
  const matt = colourBetween(view, indices, 0.2, 0.45);
  if (luminance(...matt) > DARK || matt[0] <= matt[2]) return indices;
  return indices.filter((at) => view.data[at * 4] - view.data[at * 4 + 2] > 0.45 * (matt[0] - matt[2]));
};

/** The middle tone of all the skin in sight, which tells skin from other things. */
export const seenTone = (view: Raster, { parts }: Framed): Rgb => {
  const onSkin = indicesIn(shrink(parts.skin, 2));
  return onSkin.length ? colourBetween(view, withoutGlare(view, onSkin), 0.38, 0.8) : UNSEEN_TONE;
};

/** Just as light or dark as the skin that is seen, without the flush, make-up or stubble of a face. */
export const bodyTone = (seen: Rgb): Rgb => {
  const chroma = chromaOf(seen);
  const light = Math.min(luminance(...seen), lerp(luminance(...seen), PALE, 0.38));
  // Less light on the same skin is warmer.
  chroma.warmth += Math.log(luminance(...seen) / light || 1);
  // Only pale skin can be nearly grey without looking ashen.
  const depth = 0.15 * smoothStep(1.6 * DARK, 0.8 * DARK, luminance(...seen));
  const warmth = lerp(chroma.warmth, clamp(chroma.warmth, LIMB.warmth[0] + depth, LIMB.warmth[1] + 1.5 * depth), 0.6);
  const sallowness = lerp(chroma.sallowness, clamp(chroma.sallowness, ...LIMB.sallowness), 0.55);
  const hue = [warmth / 2, sallowness, -warmth / 2].map(Math.exp) as Rgb;
  const level = Math.min((light + NOISE_FLOOR) / luminance(...hue), (BRIGHTEST_RED + NOISE_FLOOR) / hue[0]);
  return hue.map((share) => share * level - NOISE_FLOOR) as Rgb;
};

/**
 * Where the tone is read. In street photos, the pixels of these `ranks` in brightness match the middle tone of the same
 * person's arm. A part has its full `say` once this `area` of it is bare, in square units.
 */
const WITNESSES = {
  face: { ranks: [0.55, 0.97], area: 0.004, say: 1 },
  jaw: { ranks: [0.55, 0.95], area: 0.004, say: 0 },
  chest: { ranks: [0.25, 0.75], area: 0.04, say: 0.6 },
  arms: { ranks: [0.35, 0.88], area: 0.14, say: 1.7 },
  legs: { ranks: [0.55, 0.95], area: 0.25, say: 1.2 },
} as const;
type Witness = keyof typeof WITNESSES;

/** A hat this many square units large has a brim, and the face under it has lost up to this much light. */
const BRIM = { area: [0.06, 0.13], loss: 0.1 } as const;
/** In square units: more than this is no pair of gloves, nor socks. */
const SURELY_SKIN = 0.09;

/** One tone for the whole body, from all the lit skin in sight. The neck leads into it from the face's. */
export const tonesOf = (
  view: Raster,
  figure: Figure,
  skin: Record<"arms" | "rest" | "hat", Area>,
  seen: Rgb,
): { trunk: (at: Point) => Rgb; arm: Rgb; leg: Rgb } => {
  const { unit, levels, pose, arms } = figure;
  const belowJaw = belowJawOf(figure);
  const bare: Record<Witness, Area> = {
    face: where(skin.rest, (_x, y) => Number(y < middleOf(pose.mouth).y)),
    jaw: where(skin.rest, (x, y) =>
      Number(y > middleOf(pose.mouth).y && y < levels.shoulder && belowJaw({ x, y }) < 0),
    ),
    chest: where(skin.rest, (_x, y) => Number(y > levels.shoulder - 0.06 * unit && y < levels.waist)),
    // A bystander's arm can be read as theirs.
    arms: where(skin.arms, (x, y) => Number(SIDES.some((side) => gapToPose({ x, y }, side, pose) < 0.15 * unit))),
    legs: where(skin.rest, (_x, y) => Number(y > levels.crotch)),
  };
  // The lightest of a dark face is its gleam, and would make the body paler than it is.
  const gleam = 0.17 * smoothStep(1.25 * DARK, 0.8 * DARK, luminance(...seen));
  const read = (name: Witness, lower = 0): { colour: Rgb; say: number } => {
    const [{ ranks, area, say }, indices] = [WITNESSES[name], indicesIn(bare[name])];
    const colour = indices.length
      ? colourBetween(view, withoutGlare(view, indices), ranks[0] - lower, ranks[1] - lower)
      : seen;
    const isSkin = passesFor(seen)(colour) || name === "face" || indices.length > SURELY_SKIN * unit ** 2;
    return { colour, say: isSkin ? say * clamp(indices.length / unit ** 2 / area, 0.01) : 0 };
  };
  const underBrim = BRIM.loss * smoothStep(...BRIM.area, areaOf(skin.hat) / unit ** 2);
  const face = read("face", gleam);
  const faceTone = face.colour.map((level) => level / (1 - underBrim)) as Rgb;
  let [tone, heard] = [faceTone, face.say];
  for (const { colour, say } of (["chest", "arms", "legs"] as const).map((name) => read(name))) {
    // Skin that is much darker than the face lay in the shade of the old clothes.
    const weight = say * smoothStep(0.7, 1.05, luminance(...colour) / luminance(...faceTone));
    heard += weight;
    tone = blendColours(tone, colour, weight / heard);
  }
  // Cheeks are redder than a jaw, whose hue the neck has to meet.
  const jaw = read("jaw").colour;
  const jawLight = luminance(...jaw) / luminance(...faceTone) || 1;
  const likeJaw = jaw.map((level) => level / jawLight) as Rgb;
  const [throat, body] = [blendColours(faceTone, likeJaw, 0.7 * smoothStep(0.6, 0.85, jawLight)), bodyTone(tone)];
  const showsBareArm = SIDES.some((side) => arms[side].realUntil > 0 && !wasSleeved(arms[side]));
  return {
    trunk: (at) => blendColours(throat, body, smoothStep(-0.08, 0.2, belowJaw(at))),
    // Beside a bare arm that stays, its twin has to match it, however pale it is.
    arm: blendColours(body, read("arms").colour, showsBareArm ? 0.7 : 0),
    leg: body,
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
