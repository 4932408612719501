import { wholeOf } from "../../geometry/box";
import { clamp, evenly, lerp, quantile, smoothStep } from "../../geometry/scalar";
import { boxPatch } from "../../geometry/strip";
import { blur } from "../../image/blur";
import { colourGap, medianOf } from "../../image/colour";
import { luminanceOf, type Mask, maskFrom } from "../../image/mask";
import type { Raster } from "../../image/raster";
import { FLARE } from "./ground";
import { coloursOf } from "./palette";

/** As a share of a sleeve's width: shading that is wider than this comes from how it lay. */
const BLOTCH = 0.1;
/** In logarithms: what would need more lightening or darkening than this is a trim of another colour. */
const SHADING = { deepest: 0.55, brightest: -0.12 };
/** In logarithms: a sleeve that differs more from the body is of another colour, not in another light. */
const MOST_RETONED = 0.22;
/** In grey levels from its usual colour: from a shade of the cloth to a trim, which keeps its own. */
export const TRIM_GAP = [50, 110] as const;

export const usualRange = (levels: Float32Array): [number, number] => {
  const some = evenly(501, (t) => levels[Math.round(t * (levels.length - 1))]);
  return [quantile(some, 0.07), quantile(some, 0.93)];
};

export const brightnessOf = (cloth: Raster): Mask => {
  const { data } = luminanceOf(cloth);
  return maskFrom(cloth, (index) => 255 * data[index] + FLARE);
};

export const usualLevels = (cloth: Raster): number[] =>
  medianOf(coloursOf(cloth, boxPatch(wholeOf(cloth)))).map((level) => level + FLARE);

/** Gives a sleeve the usual colour of some cloth, if that is the same in another light, in place. */
export const retone = (sleeve: Raster, cloth: Raster): void => {
  const [own, wanted] = [sleeve, cloth].map(usualLevels);
  const needed = own.map((level, channel) => wanted[channel] / level);
  const isSameCloth = needed.every((gain) => Math.abs(Math.log(gain)) < MOST_RETONED);
  const usual = own.map((level) => level - FLARE);
  for (let at = 0; isSameCloth && at < sleeve.data.length; at += 4) {
    const pixel = sleeve.data.subarray(at, at + 3);
    const share = smoothStep(...TRIM_GAP, colourGap(pixel, usual));
    needed.forEach((gain, channel) => (pixel[channel] = (pixel[channel] + FLARE) * lerp(gain, 1, share) - FLARE));
  }
};

/** The same, and brings broad shadows and glare within the range of that cloth. */
export const matchTone = (sleeve: Raster, spare: Raster): void => {
  retone(sleeve, spare);
  const [levels, usual] = [sleeve, spare].map((raster) => blur(brightnessOf(raster), BLOTCH * raster.width).data);
  const [darkest, lightest] = usualRange(usual);
  levels.forEach((level, index) => {
    if (level >= darkest && level <= lightest) return;
    const change = Math.log(clamp(level, darkest, lightest) / level);
    const gain = Math.exp(change * smoothStep(1.6, 1, change / SHADING[change > 0 ? "deepest" : "brightest"]));
    for (let at = index * 4; at < index * 4 + 3; at++) sleeve.data[at] = (sleeve.data[at] + FLARE) * gain - FLARE;
  });
};
