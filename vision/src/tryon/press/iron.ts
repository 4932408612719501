import { wholeOf } from "../../geometry/box";
import { clamp, evenly, indexOfLargest, lerp, mean, quantile, smoothStep } from "../../geometry/scalar";
import { boxPatch } from "../../geometry/strip";
import { blur } from "../../image/blur";
import { blendColours, colourGap, medianOf } from "../../image/colour";
import { shrink } from "../../image/distance";
import { areaOf, luminanceOf, type Mask, maskFrom } from "../../image/mask";
import { colourAt, copyRaster, luminance, type Raster } from "../../image/raster";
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
/** In logarithms: the most that folds and gloss, which would be seen to repeat, lighten or darken plain cloth. */
const MOST_SHADED = 0.14;
/** The share that is kept of the tints that the room leaves in those folds. */
const TINT_KEPT = 0.3;
/** The knit or the quilting: its width as a share of a sleeve's, and its depth in logarithms. */
const GRAIN = { width: 0.025, deepest: 0.3 };
/** In logarithms: a sleeve that differs more from the body is of another colour, not in another light. */
const MOST_RETONED = 0.22;
/** In grey levels from its usual colour: from a shade of the cloth to a trim, which keeps its own. */
const TRIM_GAP = [50, 110] as const;
/** Shares of a sleeve's width from its outer edge, above and below the elbow: past them it has creases, but no badge. */
const UNDERSIDE = [0.4, 0.7] as const;
/** The least shares of a sleeve that a badge and a panel of another colour take. */
const ODD = { badge: 0.015, panel: 0.13 };
/** In grey levels from the rest of its row: from a crease in a cuff to a scrap of something else. */
const CUFF_GAP = [25, 60] as const;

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

export const withoutMarks = (cloth: Raster): Raster => {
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

/** The cloth in its usual colour and its own grain, with no more than a little of its light and shade. */
export const calmed = (cloth: Raster): Raster => {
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

/** One cloth fading into another of its size, by a share for each place across and down it. */
export const fadeInto = (under: Raster, over: Raster, shareAt: (x: number, y: number) => number): Raster => {
  const faded = copyRaster(under);
  maskFrom(under, (_, x, y) => shareAt(x, y)).data.forEach((share, index) => {
    for (let at = index * 4; at < index * 4 + 3; at++) faded.data[at] = lerp(under.data[at], over.data[at], share);
  });
  return faded;
};

/** The share of some cloth, as far across and down as these, that is not a shade of its usual colour. */
const oddShare = (cloth: Raster, width: number, height: number): number => {
  const colours = coloursOf(cloth, boxPatch({ left: 0, top: 0, width, height }));
  const usual = medianOf(colours);
  return mean(colours.map((colour) => smoothStep(...TRIM_GAP, colourGap(colour, usual))));
};

/** From 0 in the last `cuff` rows of a sleeve to 1 well above them. */
export const aboveCuff = ({ height }: Raster, cuff: number, y: number): number =>
  smoothStep(cuff, 1.7 * cuff, height - y);

/** A trim runs straight round a cuff, however it lay. */
const evenCuff = (sleeve: Raster, cuff: number): Raster => {
  const even = copyRaster(sleeve);
  for (let y = sleeve.height - 1; y >= 0 && aboveCuff(sleeve, cuff, y) < 1; y--) {
    const row = evenly(sleeve.width, (_, x) => colourAt(sleeve, { x, y }));
    const usual = medianOf(row);
    row.forEach((colour, x) =>
      even.data.set(
        blendColours(colour, usual, smoothStep(...CUFF_GAP, colourGap(colour, usual))),
        4 * (y * sleeve.width + x),
      ),
    );
  }
  return even;
};

const ironed = (sleeve: Raster, cuff: number, isSmear: boolean): Raster => {
  const { width, height } = sleeve;
  const isUnderside = (x: number, y: number): number =>
    smoothStep(-0.12, 0.12, x / width - lerp(...UNDERSIDE, smoothStep(0.35, 0.6, y / height)));
  const hasBadge = !isSmear && oddShare(sleeve, UNDERSIDE[0] * width, height - 1.7 * cuff) > ODD.badge;
  const smooth = calmed(fadeInto(sleeve, withoutMarks(sleeve), isUnderside));
  return fadeInto(evenCuff(sleeve, cuff), hasBadge ? fadeInto(sleeve, smooth, isUnderside) : smooth, (_, y) =>
    aboveCuff(sleeve, cuff, y),
  );
};

/** Takes from plain sleeves the deep folds that widening turns into streaks, and gives both the cuff whose trim shows best. */
export const ironSleeves = (sleeves: Raster[], cuff: number, isSmear: boolean): Raster[] => {
  if (!isSmear && sleeves.some((sleeve) => oddShare(sleeve, sleeve.width, sleeve.height - 1.7 * cuff) > ODD.panel))
    return sleeves;
  const smooth = sleeves.map((sleeve) => ironed(sleeve, cuff, isSmear));
  const best = smooth[indexOfLargest(smooth.map((sleeve) => oddShare(sleeve, sleeve.width, sleeve.height)))];
  return smooth.map((sleeve) =>
    colourGap(usualLevels(sleeve), usualLevels(best)) < TRIM_GAP[0]
      ? fadeInto(best, sleeve, (_, y) => aboveCuff(sleeve, cuff, y))
      : sleeve,
  );
};
