import { bestOf, evenly, mean, quantile } from "../../geometry/scalar";
import type { Patch } from "../../geometry/strip";
import { colourGap, medianOf } from "../../image/colour";
import { colourAt, isOpaqueAt, luminance, type Raster, type Rgb } from "../../image/raster";
import { FLARE } from "./ground";

/** In logarithms of brightness and two tints: how far below and above a cloth's own range a colour still belongs to it. */
// prettier-ignore
const LEEWAY = {
  onBody: [[0.12, 0.25], [0.06, 0.06], [0.06, 0.06]],
  inSleeveShadow: [[0.75, 0.2], [0.1, 0.1], [0.12, 0.1]],
};
/** Light that bounces in a fold deepens the cloth's tint, by up to this much for each step of darkness. */
const FOLD_TINT = 0.7;
/** In grey levels: how near a colour is to pass for another. */
const SAME_COLOUR = 36;
/** A part has a colour of its own if the share of it that has that colour is this much larger than of the rest. */
const CONTRAST = 0.46;

/** For brightness and each tint, its values all over a patch. */
export type Palette = number[][];

/** Column by column. */
export const coloursOf = (raster: Raster, patch: Patch): Rgb[] => {
  // A patch is quickest to work out row by row.
  const rows = evenly(37, (v) => evenly(19, (u) => patch(u, v)));
  return rows[0]
    .flatMap((_, column) => rows.map((row) => row[column]))
    .filter(({ x, y }) => isOpaqueAt(raster, x, y))
    .map((point) => colourAt(raster, point));
};

export const paletteOf = (seen: Rgb[]): Palette => {
  const colours = seen.map((colour) => colour.map((level) => Math.log(level + FLARE)));
  return [
    colours.map(([red, green, blue]) => luminance(red, green, blue)),
    colours.map(([red, green]) => red - green),
    colours.map(([, green, blue]) => blue - green),
  ];
};

const shareOutside = (palette: Palette, other: Palette, leeway: number[][], foldTint = 0): number => {
  const ranges = other.map((tone, at) => [quantile(tone, 0.02) - leeway[at][0], quantile(tone, 0.98) + leeway[at][1]]);
  const darkest = quantile(other[0], 0.02);
  const isOutside = (index: number): boolean =>
    ranges.some(([low, high], at) => {
      const slack = at && foldTint * Math.max(0, darkest - palette[0][index]);
      return !(palette[at][index] >= low - slack && palette[at][index] <= high + slack);
    });
  return mean(palette[0].map((_, index) => Number(isOutside(index))));
};

/** The share of a patch of the body whose colours the `other` cloth lacks. */
export const foreignShare = (patch: Palette, other: Palette): number => shareOutside(patch, other, LEEWAY.onBody);

/** The same for a sleeve or a collar, which may lie in deep shadow. */
export const lostShare = (part: Palette, other: Palette): number =>
  shareOutside(part, other, LEEWAY.inSleeveShadow, FOLD_TINT);

export const shareOfColour = (seen: Rgb[], colour: Rgb): number =>
  mean(seen.map((each) => Number(colourGap(each, colour) < SAME_COLOUR)));

/** A median would make pink of red cloth with grey fur and a white lining. */
export const commonestOf = (seen: Rgb[]): Rgb => {
  const best = bestOf(seen, (colour) => shareOfColour(seen, colour));
  return medianOf(seen.filter((colour) => colourGap(colour, best) < SAME_COLOUR));
};

export const hasOwnColour = (part: Rgb[], rest: Rgb[]): boolean => {
  const colour = medianOf(part);
  return shareOfColour(part, colour) - shareOfColour(rest, colour) > CONTRAST;
};
