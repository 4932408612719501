import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { colourBetween } from "../../image/colour";
import { shrink } from "../../image/distance";
import { luminance, type Raster, type Rgb } from "../../image/raster";
import { indicesIn } from "../../image/shapes";
import type { Framed } from "./frame";

/** For a face wholly covered and gloved hands. */
const UNSEEN_TONE: Rgb = [190, 145, 120];
/** In colour levels. A blown-out face would leave no room for shading. */
const [BRIGHTEST_RED, PALE] = [228, 172];
/** Of bare limbs in the training photos: the usual range of their warmth and sallowness. */
const LIMB = { warmth: [0.28, 0.52], sallowness: [-0.05, -0.025] } as const;
/** A face that is cooler still stands in blue light, and so does the body. */
const MOST_WARMING = 0.11;
/** In colour levels: keeps the noise of dark pixels from looking like colour. */
const NOISE_FLOOR = 8;

/** Two log ratios that hardly change with the strength of the light: red over blue, and green over both. */
const chromaOf = (colour: Rgb): { warmth: number; sallowness: number } => {
  const [red, green, blue] = colour.map((level) => Math.log(level + NOISE_FLOOR));
  return { warmth: red - blue, sallowness: green - (red + blue) / 2 };
};

/** In grey levels. */
export const DARK = 100;

/** Dark skin mirrors the sky over much of a face, and the colour of that is not its own. */
export const withoutGlare = (view: Raster, indices: number[]): number[] => {
  const matt = colourBetween(view, indices, 0.2, 0.45);
  if (luminance(...matt) > DARK || matt[0] <= matt[2]) return indices;
  return indices.filter((at) => view.data[at * 4] - view.data[at * 4 + 2] > 0.45 * (matt[0] - matt[2]));
};

/** The middle tone of all the skin in sight, which tells skin from other things. */
export const seenTone = (view: Raster, { parts }: Framed): Rgb => {
  const onSkin = indicesIn(shrink(parts.skin, 2));
  return onSkin.length ? colourBetween(view, withoutGlare(view, onSkin), 0.38, 0.8) : UNSEEN_TONE;
};

/** As light or dark as the skin that is seen unless that is blown out, and without the flush, make-up or stubble of a face. */
export const bodyTone = (seen: Rgb): Rgb => {
  const chroma = chromaOf(seen);
  const light = Math.min(luminance(...seen), lerp(luminance(...seen), PALE, 0.38));
  // Less light on the same skin is warmer.
  const own = chroma.warmth + Math.log(luminance(...seen) / light || 1);
  // Only pale skin can be nearly grey without looking ashen.
  const depth = 0.15 * smoothStep(1.6 * DARK, 0.8 * DARK, luminance(...seen));
  const usual = clamp(own, LIMB.warmth[0] + depth, LIMB.warmth[1] + 1.5 * depth);
  const warmth = Math.min(lerp(own, usual, 0.6), chroma.warmth + MOST_WARMING);
  const sallowness = lerp(chroma.sallowness, clamp(chroma.sallowness, ...LIMB.sallowness), 0.55);
  const hue = [warmth / 2, sallowness, -warmth / 2].map(Math.exp) as Rgb;
  const level = Math.min((light + NOISE_FLOOR) / luminance(...hue), (BRIGHTEST_RED + NOISE_FLOOR) / hue[0]);
  return hue.map((share) => share * level - NOISE_FLOOR) as Rgb;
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
