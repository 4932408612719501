import { evenly, lerp, quantile } from "../../geometry/scalar";
import { blur } from "../../image/blur";
import { shrink } from "../../image/distance";
import { areaOf, luminanceOf, type Mask, maskFrom } from "../../image/mask";
import { copyRaster, luminance, type Raster } from "../../image/raster";
import { spreadOpaque } from "../../image/spread";
import { FLARE } from "./ground";
import { usualLevels } from "./tone";

/** In logarithms: what lies this far outside the usual range of a cloth's colour is a button, a zip or a seam. */
const MARK = 0.12;
/** As a share of a sleeve's width: how much goes with a mark. */
const MARK_MARGIN = 0.02;
/** In logarithms: the most that folds and gloss, which would streak or repeat, lighten or darken plain cloth. */
const MOST_SHADED = 0.14;
/** The share that is kept of the tints that the room leaves in those folds. */
const TINT_KEPT = 0.3;
/** The knit or the quilting: its width as a share of a sleeve's, and its depth in logarithms. */
const GRAIN = { width: 0.025, deepest: 0.3 };

const usualRange = (levels: Float32Array): [number, number] => {
  const some = evenly(501, (t) => levels[Math.round(t * (levels.length - 1))]);
  return [quantile(some, 0.07), quantile(some, 0.93)];
};

const brightnessOf = (cloth: Raster): Mask => {
  const { data } = luminanceOf(cloth);
  return maskFrom(cloth, (index) => 255 * data[index] + FLARE);
};

const levelsOf = (cloth: Raster, channel: number): Float32Array =>
  maskFrom(cloth, (index) => cloth.data[index * 4 + channel] + FLARE).data;

const withoutMarks = (cloth: Raster): Raster => {
  const clean = maskFrom(cloth, () => 1);
  for (const channel of [0, 1, 2]) {
    const levels = levelsOf(cloth, channel);
    const [darkest, lightest] = usualRange(levels).map((level, end) => level * Math.exp(end ? MARK : -MARK));
    levels.forEach((level, index) => (clean.data[index] *= Number(level > darkest && level < lightest)));
  }
  const sound = shrink(clean, MARK_MARGIN * cloth.width);
  // Marks all over are the cloth's own fleck or quilting.
  return areaOf(sound) < sound.data.length / 2 ? cloth : spreadOpaque(cloth, sound);
};

/** A ratio, eased so that its logarithm stays within `most`. */
const tamed = (ratio: number, most: number): number => Math.exp(most * Math.tanh(Math.log(ratio) / most));

/** Plain cloth in its usual colour and its own grain, with no marks and no more than a little of its light and shade. */
export const ironed = (creased: Raster): Raster => {
  const cloth = withoutMarks(creased);
  const [calm, usual, fine] = [copyRaster(cloth), usualLevels(cloth), brightnessOf(cloth)];
  const tone = luminance(usual[0], usual[1], usual[2]);
  blur(fine, GRAIN.width * cloth.width).data.forEach((broad, index) => {
    const level = fine.data[index];
    const light = tamed(broad / tone, MOST_SHADED) * tamed(level / broad, GRAIN.deepest);
    for (let channel = 0, at = index * 4; channel < 3; channel++, at++) {
      const tint = ((cloth.data[at] + FLARE) * tone) / (usual[channel] * level);
      calm.data[at] = usual[channel] * light * lerp(1, tint, TINT_KEPT) - FLARE;
    }
  });
  return calm;
};
