import { type Size, wholeOf } from "../../geometry/box";
import { clamp, evenly, lerp, quantile, smoothStep, toAndFro } from "../../geometry/scalar";
import { boxPatch, type Patch } from "../../geometry/strip";
import { blur } from "../../image/blur";
import { colourGap, medianOf } from "../../image/colour";
import { shrink } from "../../image/distance";
import { areaOf, luminanceOf, type Mask, maskFrom } from "../../image/mask";
import { copyRaster, createRaster, type Raster } from "../../image/raster";
import { spreadOpaque } from "../../image/spread";
import { FLARE } from "./evenLight";
import { coloursOf } from "./palette";
import type { Pattern, Spare } from "./spareCloth";
import { unwarp } from "./unwarp";

/** The share of a length of spare cloth over which it fades into the next. */
const JOIN = 0.12;
/** The share of its width that shows at the top of an arm, and how much less for each width further down. */
const TAPER = { top: 0.86, perWidth: 0.08 };
/** As a share of a sleeve's width: shading that is wider than this comes from how it lay. */
const BLOTCH = 0.1;
/** In logarithms: what would need more lightening or darkening than this is a trim of another colour. */
const SHADING = { deepest: 0.55, brightest: -0.12 };
/** In logarithms: what lies this far outside the usual range of a cloth's colour is a button, a zip or a seam. */
const MARK = 0.12;
/** As a share of a sleeve's width: how much goes with a mark. */
const MARK_MARGIN = 0.02;
/** In logarithms: the most that folds and gloss, which would be seen to repeat, lighten or darken plain cloth. */
const MOST_SHADED = 0.2;
/** The knit or the quilting: its width as a share of a sleeve's, and its depth in logarithms. */
const GRAIN = { width: 0.025, deepest: 0.3 };
/** In logarithms: a sleeve that differs more from the body is of another colour, not in another light. */
const MOST_RETONED = 0.22;
/** In grey levels from its usual colour: from a shade of the cloth to a trim, which keeps its own. */
const TRIM_GAP = [50, 110] as const;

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

const retone = (sleeve: Raster, spare: Raster): void => {
  const [own, wanted] = [sleeve, spare].map(usualLevels);
  const needed = own.map((level, channel) => wanted[channel] / level);
  const isSameCloth = needed.every((gain) => Math.abs(Math.log(gain)) < MOST_RETONED);
  const usual = own.map((level) => level - FLARE);
  for (let at = 0; isSameCloth && at < sleeve.data.length; at += 4) {
    const pixel = sleeve.data.subarray(at, at + 3);
    const share = smoothStep(...TRIM_GAP, colourGap(pixel, usual));
    needed.forEach((gain, channel) => (pixel[channel] = (pixel[channel] + FLARE) * lerp(gain, 1, share) - FLARE));
  }
};

/** Gives a sleeve the usual colour of the same cloth on the body, and brings broad shadows and glare within its range, in place. */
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

/** The cloth in its usual colour and its own grain, with no more than a little of its light and shade. */
const calmed = (cloth: Raster): Raster => {
  const calm = copyRaster(cloth);
  usualLevels(cloth).forEach((usual, channel) => {
    const fine = levelsOf(cloth, channel);
    blur({ ...cloth, data: fine }, GRAIN.width * cloth.width).data.forEach((broad, index) => {
      calm.data[index * 4 + channel] =
        usual * tamed(broad / usual, MOST_SHADED) * tamed(fine[index] / broad, GRAIN.deepest) - FLARE;
    });
  });
  return calm;
};

/** Spare cloth of a sleeve's width. A pattern keeps its scale, and plain cloth is drawn out to the sleeve's length. */
export const cutSpare = (
  picture: Raster,
  { patch, breadth, length }: Spare,
  pattern: Pattern,
  { width, height }: Size,
): Raster => {
  const longest = (pattern === "plain" ? 1.25 : 1.1) * length;
  // What the cloth lacks in breadth is mirrored at its sides, where a sleeve turns away.
  const widened: Patch = (u, v) => patch(toAndFro(0.5 + ((u - 0.5) * width) / breadth), v);
  const cloth = unwarp(picture, widened, { width, height: 1 + Math.ceil(clamp(height, length, longest)) });
  return pattern === "plain" ? calmed(withoutMarks(cloth)) : cloth;
};

/** The row near the end of some cloth from which `join` rows are most like its first ones, so that stripes go on in step. */
const periodOf = ({ data, width, height }: Raster, join: number): number => {
  const periods = evenly(2 * join + 1, (_, back) => height - join - back);
  const misfits = periods.map((period) => {
    let sum = 0;
    for (let at = 0; at < 4 * width * join; at += 13) sum += Math.abs(data[at] - data[at + 4 * width * period]);
    return sum;
  });
  return periods[misfits.indexOf(Math.min(...misfits))];
};

/** Spare cloth, used again as often as it takes to be so long. */
const repeated = (spare: Raster, height: number): Raster => {
  const cloth = createRaster({ width: spare.width, height });
  const [stride, join] = [4 * spare.width, Math.floor(JOIN * spare.height)];
  const period = periodOf(spare, join);
  for (let row = 0; row < height; row++) {
    const from = row % period;
    const earlier = row >= period && from < join ? from + period : from;
    const fresh = smoothStep(-1, join, from);
    for (let at = 0; at < stride; at++)
      cloth.data[row * stride + at] = lerp(spare.data[earlier * stride + at], spare.data[from * stride + at], fresh);
  }
  return cloth;
};

/** A sleeve of spare cloth, down to the last `cuff` rows of its own. Where an arm is thinner it takes less, so that a print keeps its shape. */
export const cutAnew = (own: Raster, spare: Raster, cuff: number): Raster => {
  const { width, height } = own;
  const sleeve = unwarp(
    repeated(spare, height),
    (u, v) => ({ x: width * lerp(0.5, u, TAPER.top - (TAPER.perWidth * v * height) / width), y: v * height }),
    own,
  );
  return {
    ...sleeve,
    data: sleeve.data.map((level, at) =>
      lerp(own.data[at], level, smoothStep(cuff, 1.7 * cuff, height - at / (4 * width))),
    ),
  };
};
