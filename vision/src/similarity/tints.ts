import type { Traits } from "./likeness";

const mainOf = ({ tints }: Traits): Float32Array => tints.subarray(0, 3);
const averageOf = ({ tints }: Traits): Float32Array => tints.subarray(3, 6);
const deviationOf = ({ tints }: Traits): Float32Array => tints.subarray(6, 9);

export const lightnessOf = (traits: Traits): number => averageOf(traits)[0];

/** In lightness, chroma and hue, in CIELAB units. Light changes lightness most and hue least, so they are scaled. */
const colourGaps = ([lightnessA, redA, yellowA]: Float32Array, [lightnessB, redB, yellowB]: Float32Array): number[] => {
  const [chromaA, chromaB] = [Math.hypot(redA, yellowA), Math.hypot(redB, yellowB)];
  const hueGap = Math.sqrt(Math.max(0, (redA - redB) ** 2 + (yellowA - yellowB) ** 2 - (chromaA - chromaB) ** 2));
  const strength = (chromaA + chromaB) / 2;
  return [
    Math.abs(lightnessA - lightnessB) / 3,
    Math.abs(chromaA - chromaB) / (1 + 0.03 * strength),
    hueGap / (1 + 0.01 * strength),
  ];
};

/** Between two average colours. */
export const colourDistance = (a: Traits, b: Traits): number => Math.hypot(...colourGaps(averageOf(a), averageOf(b)));

/** Other light hardly turns a hue, least of all that of a pattern, so a turn counts this many times more as a sign of dye. */
const HUE_WEIGHT = { average: 1.6, pattern: 2 };

/** Between two dyeings of one garment. A print's colours can average to grey, so it also compares how they stray from that. */
export const dyeDistance = (a: Traits, b: Traits): number => {
  const [lightness, chroma, hue] = colourGaps(averageOf(a), averageOf(b));
  const [, , patternHue] = colourGaps(deviationOf(a), deviationOf(b));
  return Math.hypot(lightness, chroma, HUE_WEIGHT.average * hue, HUE_WEIGHT.pattern * patternHue);
};

/** How much more varied the colours of `a` are than those of `b`, in CIELAB units. */
export const excessVariety = (a: Traits, b: Traits): number =>
  Math.hypot(...deviationOf(a).map((deviation, axis) => Math.max(0, deviation - deviationOf(b)[axis])));

/** Between the main colours and then the average ones, as in training/facts/matcher.py. */
export const shadeGaps = (a: Traits, b: Traits): number[] =>
  [mainOf, averageOf].flatMap((colourOf) => colourGaps(colourOf(a), colourOf(b)));
