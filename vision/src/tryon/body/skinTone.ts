import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { colourBetween, lightened } from "../../image/colour";
import { shrink } from "../../image/distance";
import { luminance, type Raster, type Rgb } from "../../image/raster";
import { indicesIn } from "../../image/shapes";
import type { Framed } from "./frame";

/** For a face wholly covered and gloved hands. */
const UNSEEN_TONE: Rgb = [190, 145, 120];
/** In colour levels. A blown-out face would leave no room for shading. */
const BRIGHTEST_RED = 248;
/** The usual sallowness of a limb, and the most that a face differs from its own. More is the colour of the light. */
const [SALLOWNESS, FLUSH] = [-0.035, 0.035];
/** Skin that is less warm than this looks ashen. It is warmed by no more than `gain`, as it may stand in blue light. */
const ASHEN = { pale: 0.21, dark: 0.4, gain: 0.09 };
/** Paint that is this much warmer than ashen starts to look like a false tan. */
const ORANGE = 0.38;
/** In colour levels: keeps the noise of dark pixels from looking like colour. */
const NOISE_FLOOR = 8;

/** Two log ratios that hardly change with the strength of the light: red over blue, and green over both. */
const chromaOf = (colour: Rgb): { warmth: number; sallowness: number } => {
  const red = Math.log(colour[0] + NOISE_FLOOR);
  const green = Math.log(colour[1] + NOISE_FLOOR);
  const blue = Math.log(colour[2] + NOISE_FLOOR);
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

export const unburnt = (tone: Rgb): Rgb => lightened(tone, Math.min(1, BRIGHTEST_RED / tone[0]));

/** In street photos arms are as light and as warm as the face, however pale that is. They only lack its flush. */
export const bodyTone = (seen: Rgb): Rgb => {
  const [chroma, light] = [chromaOf(seen), luminance(...seen)];
  const ashen = lerp(ASHEN.pale, ASHEN.dark, smoothStep(1.6 * DARK, 0.8 * DARK, light));
  const warmth =
    chroma.warmth +
    clamp(0.6 * (ashen - chroma.warmth), 0, ASHEN.gain) -
    0.55 * Math.max(0, chroma.warmth - ashen - ORANGE);
  const sallowness = chroma.sallowness + clamp(0.55 * (SALLOWNESS - chroma.sallowness), -FLUSH, FLUSH);
  const hue = [warmth / 2, sallowness, -warmth / 2].map(Math.exp) as Rgb;
  const level = (light + NOISE_FLOOR) / luminance(...hue);
  return unburnt(hue.map((share) => Math.max(0, share * level - NOISE_FLOOR)) as Rgb);
};

/** Whether light and shade could make a colour out of this tone. */
export const passesFor = (tone: Rgb): ((colour: Rgb) => boolean) => {
  const [own, light] = [chromaOf(tone), luminance(...tone)];
  return (colour) => {
    const { warmth, sallowness } = chromaOf(colour);
    const shade = Math.log(light / (luminance(colour[0], colour[1], colour[2]) + 1));
    return (
      Math.abs(sallowness - own.sallowness) < 0.09 && Math.abs(warmth - own.warmth - 0.35 * shade) < 0.3 && shade < 0.95
    );
  };
};
