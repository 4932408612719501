import { wholeOf } from "../../geometry/box";
import { lerp, smoothStep } from "../../geometry/scalar";
import { boxPatch } from "../../geometry/strip";
import { colourGap, medianOf } from "../../image/colour";
import type { Raster } from "../../image/raster";
import { FLARE } from "./ground";
import { coloursOf } from "./palette";

/** In logarithms: a sleeve that differs more from the body is of another colour, not in another light. */
const MOST_RETONED = 0.22;
/** In grey levels from its usual colour: from a shade of the cloth to a trim, which keeps its own. */
export const TRIM_GAP = [50, 110] as const;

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
