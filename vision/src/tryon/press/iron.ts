import { wholeOf } from "../../geometry/box";
import { clamp, evenly, indexOfLargest, lerp, mean, quantile, smoothStep } from "../../geometry/scalar";
import { boxPatch } from "../../geometry/strip";
import { blur } from "../../image/blur";
import { blendColours, colourGap, lightened, medianOf } from "../../image/colour";
import { shrink } from "../../image/distance";
import { areaOf, luminanceOf, type Mask, maskFrom } from "../../image/mask";
import { colourAt, copyRaster, luminance, type Raster, type Rgb } from "../../image/raster";
import { spreadOpaque } from "../../image/spread";
import { FLARE } from "./evenLight";
import { coloursOf } from "./palette";

/** As a share of a sleeve's width: shading that is wider than this comes from how it lay. */
const BLOTCH = 0.1;
/** In logarithms: what would need more lightening or darkening than this is a trim of another colour. */
const SHADING = { deepest: 0.55, brightest: -0.12 };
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
/** In logarithms: a sleeve that differs more from the body is of another colour, not in another light. */
const MOST_RETONED = 0.22;
/** In grey levels from its usual colour: from a shade of the cloth to a trim, which keeps its own. */
const TRIM_GAP = [50, 110] as const;
/** The share of a sleeve's width, from its outer edge, on which it may have a badge. Past it lies the armpit's crease. */
const OUTSIDE = 0.5;
/** In heights of a cuff: where it has faded into its sleeve. */
const ABOVE_CUFF = 1.7;
/** The least shares of a sleeve that a badge and a panel of another colour take. */
const ODD = { badge: 0.015, panel: 0.13 };
/** Against its usual brightness: the darkest and the lightest that folds make cloth. */
const SHADES = [0.67, 1.5] as const;
/** In grey levels: from a mottle in cloth to a scrap of something else. */
const SCRAP_GAP = [30, 65] as const;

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

const usualLevels = (cloth: Raster): number[] =>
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

/** A sleeve with the last `cuff` rows of another. */
export const withCuff = (sleeve: Raster, other: Raster, cuff: number): Raster => {
  const { width, height, data } = sleeve;
  const shareAt = (at: number): number => smoothStep(cuff, ABOVE_CUFF * cuff, height - at / (4 * width));
  return { width, height, data: data.map((level, at) => lerp(other.data[at], level, shareAt(at))) };
};

/** The share of a sleeve, so far across it and above its cuff, that is not a shade of its usual colour. */
const oddShare = (sleeve: Raster, across: number, cuff: number): number => {
  const part = { width: across * sleeve.width, height: sleeve.height - ABOVE_CUFF * cuff };
  const colours = coloursOf(sleeve, boxPatch(wholeOf(part)));
  const usual = medianOf(colours);
  const nearestShade = (colour: Rgb): Rgb =>
    lightened(usual, clamp(luminance(...colour) / (luminance(...usual) || 1), ...SHADES));
  return mean(colours.map((colour) => smoothStep(...SCRAP_GAP, colourGap(colour, nearestShade(colour)))));
};

/** A trim runs straight round a cuff, however it lay. */
const evenCuff = (sleeve: Raster, cuff: number): Raster => {
  const even = copyRaster(sleeve);
  for (let y = Math.max(0, Math.floor(sleeve.height - ABOVE_CUFF * cuff)); y < sleeve.height; y++) {
    const row = evenly(sleeve.width, (_, x) => colourAt(sleeve, { x, y }));
    const usual = medianOf(row);
    row.forEach((colour, x) =>
      even.data.set(
        blendColours(colour, usual, smoothStep(...SCRAP_GAP, colourGap(colour, usual))),
        4 * (y * sleeve.width + x),
      ),
    );
  }
  return even;
};

export const hasBadge = (sleeve: Raster, cuff: number): boolean => oddShare(sleeve, OUTSIDE, cuff) > ODD.badge;

/** Gives both plain sleeves the cuff whose trim shows best. */
export const matchCuffs = (sleeves: Raster[], cuff: number): Raster[] => {
  if (sleeves.some((sleeve) => oddShare(sleeve, 1, cuff) > ODD.panel)) return sleeves;
  const cuffs = sleeves.map((sleeve) => evenCuff(sleeve, cuff));
  const best = cuffs[indexOfLargest(cuffs.map((sleeve) => oddShare(sleeve, 1, 0)))];
  return sleeves.map((sleeve, at) =>
    withCuff(sleeve, colourGap(usualLevels(sleeve), usualLevels(best)) < TRIM_GAP[0] ? best : cuffs[at], cuff),
  );
};
