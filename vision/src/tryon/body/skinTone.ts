import { clamp, lerp } from "../../geometry/scalar";
import type { Mask } from "../../image/mask";
import { luminance, type Raster, type Rgb } from "../../image/raster";
import { colourBetween } from "./lighting";

/** For a face wholly covered and gloved hands. */
const UNSEEN_TONE: Rgb = [190, 145, 120];
/** A blown-out face would leave no room for shading. */
const BRIGHTEST_RED = 230;
/** Of bare limbs in the training photos: the range of their warmth, and their mean sallowness. */
const LIMB = { warmth: [0.26, 0.75], sallowness: -0.04 } as const;
/** In colour levels: keeps the noise of dark pixels from looking like colour. */
const NOISE_FLOOR = 8;

/** Two log ratios that hardly change with the strength of the light: red over blue, and green over both. */
const chromaOf = (colour: Rgb): { warmth: number; sallowness: number } => {
  const [red, green, blue] = colour.map((level) => Math.log(level + NOISE_FLOOR));
  return { warmth: red - blue, sallowness: green - (red + blue) / 2 };
};

export const seenTone = (view: Raster, skin: Mask): Rgb => {
  const indices: number[] = [];
  skin.data.forEach((value, index) => value > 0.5 && indices.push(index));
  return indices.length ? colourBetween(view, indices, 0.46, 0.9) : UNSEEN_TONE;
};

/** Just as light or dark as the skin that is seen, without the flush, make-up or stubble of a face. */
export const bodyTone = (seen: Rgb): Rgb => {
  const chroma = chromaOf(seen);
  const warmth = lerp(chroma.warmth, clamp(chroma.warmth, ...LIMB.warmth), 0.6);
  const sallowness = lerp(chroma.sallowness, LIMB.sallowness, 0.25);
  const hue = [warmth / 2, sallowness, -warmth / 2].map(Math.exp) as Rgb;
  const level = Math.min(
    (luminance(...seen) + NOISE_FLOOR) / luminance(...hue),
    (BRIGHTEST_RED + NOISE_FLOOR) / hue[0],
  );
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
