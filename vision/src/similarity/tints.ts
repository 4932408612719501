import type { Traits } from "./likeness";

const averageOf = ({ tints }: Traits): Float32Array => tints.subarray(3, 6);
export const deviationOf = ({ tints }: Traits): Float32Array => tints.subarray(6, 9);

export const lightnessOf = (traits: Traits): number => averageOf(traits)[0];

/** Between two average colours, in CIELAB units. Light changes lightness most and hue least, so they are scaled. */
export const colourGaps = (a: Traits, b: Traits): { lightness: number; chroma: number; hue: number } => {
  const [[lightnessA, redA, yellowA], [lightnessB, redB, yellowB]] = [averageOf(a), averageOf(b)];
  const [chromaA, chromaB] = [Math.hypot(redA, yellowA), Math.hypot(redB, yellowB)];
  const hueGap = Math.sqrt(Math.max(0, (redA - redB) ** 2 + (yellowA - yellowB) ** 2 - (chromaA - chromaB) ** 2));
  const strength = (chromaA + chromaB) / 2;
  return {
    lightness: Math.abs(lightnessA - lightnessB) / 3,
    chroma: Math.abs(chromaA - chromaB) / (1 + 0.03 * strength),
    hue: hueGap / (1 + 0.01 * strength),
  };
};

export const colourDistance = (a: Traits, b: Traits): number => Math.hypot(...Object.values(colourGaps(a, b)));

/** How much more varied the colours of `a` are than those of `b`, in CIELAB units. */
export const excessVariety = (a: Traits, b: Traits): number =>
  Math.hypot(...deviationOf(a).map((deviation, axis) => Math.max(0, deviation - deviationOf(b)[axis])));
