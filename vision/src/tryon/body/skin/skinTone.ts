import { clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { colourBetween, lightened } from "../../../image/colour";
import { shrink } from "../../../image/distance";
import { colourOfHue, hueOf } from "../../../image/hue";
import { luminance, type Raster, type Rgb } from "../../../image/raster";
import { indicesIn } from "../../../image/shapes";
import type { Framed } from "../frame";

/** For a face wholly covered and gloved hands. */
const UNSEEN_TONE: Rgb = [190, 145, 120];
/** In colour levels. A blown-out face would leave no room for shading. */
const BRIGHTEST_RED = 248;
/** The usual sallowness of a limb, and the most that a face differs from its own. More is the colour of the light. */
const [SALLOWNESS, FLUSH] = [-0.045, 0.03];
/** In white light, skin that is less warm than this looks ashen. It is warmed by no more than `gain`. */
const ASHEN = { pale: 0.21, dark: 0.4, gain: 0.06 };
/** Paint that is this much warmer than ashen starts to look like a false tan. */
const ORANGE = 0.38;
/** In grey levels: about the light of dark skin. */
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
export const bodyTone = (seen: Rgb, white: Rgb): Rgb => {
  const [own, cast, light] = [hueOf(seen), hueOf(white), luminance(...seen)];
  const ashen = cast.warmth + lerp(ASHEN.pale, ASHEN.dark, smoothStep(1.6 * DARK, 0.8 * DARK, light));
  const warmth =
    own.warmth + clamp(0.6 * (ashen - own.warmth), 0, ASHEN.gain) - 0.55 * Math.max(0, own.warmth - ashen - ORANGE);
  const sallowness = own.sallowness + clamp(0.5 * (SALLOWNESS + cast.sallowness - own.sallowness), -FLUSH, FLUSH);
  return unburnt(colourOfHue({ warmth, sallowness }, light));
};

/** Whether light and shade could make a colour out of this tone. */
export const passesFor = (tone: Rgb): ((colour: Rgb) => boolean) => {
  const [own, light] = [hueOf(tone), luminance(...tone)];
  return (colour) => {
    const { warmth, sallowness } = hueOf(colour);
    const shade = Math.log(light / (luminance(colour[0], colour[1], colour[2]) + 1));
    return (
      Math.abs(sallowness - own.sallowness) < 0.09 && Math.abs(warmth - own.warmth - 0.35 * shade) < 0.3 && shade < 0.95
    );
  };
};
