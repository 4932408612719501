import { clamp } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { createMask, inverseOf, type Mask, maskFrom } from "../image/mask";
import type { Raster } from "../image/raster";
import { colourOdds } from "./palette";

/** The head doubts a pixel unless either answer is less likely than this. */
const SURE = 0.05;
/** In the mask's pixels: a doubt that reaches this far each way is more than a soft edge. */
const BROAD = 3;
/** In the mask's pixels: such doubts are looked for this far apart, since every photo pays for the search. */
const STRIDE = 2;
/** In the mask's pixels: with fewer in doubt, as at a label or a shadow, the head is right more often than colour. */
const LEAST_DOUBTED = 500;
/** Colour has its full say where this share of the surroundings is in doubt. */
const FULL_SAY = 0.1;
/** Colour leaves a pixel at least these odds, so that a lining in the floor's colour is not punched out for good. */
const LEAST_ODDS = 0.12;

const isDoubted = (likely: number): boolean => likely > SURE && likely < 1 - SURE;

const broadlyDoubted = ({ width, height, data }: Mask, cover: Mask): number[] => {
  const corners = [-width - 1, -width + 1, width - 1, width + 1].map((offset) => BROAD * offset);
  const doubted = [];
  for (let y = BROAD; y < height - BROAD; y += STRIDE) {
    for (let x = BROAD; x < width - BROAD; x += STRIDE) if (isDoubted(data[y * width + x])) doubted.push(y * width + x);
  }
  return doubted.filter((at) => cover.data[at] < SURE && corners.every((offset) => isDoubted(data[at + offset])));
};

/**
 * Where the head is at a loss over whole patches, such as ruffles or a rug like the cloth, the colours of the rest decide.
 * The answer multiplies the odds that each pixel is garment; it is null for most photos, which leave no such doubt.
 */
export const oddsInDoubt = (view: Raster, garment: Mask, cover: Mask): Mask | null => {
  const doubted = broadlyDoubted(garment, cover);
  if (doubted.length * STRIDE ** 2 < LEAST_DOUBTED) return null;
  const doubts = createMask(garment);
  for (const index of doubted) doubts.data[index] = STRIDE ** 2;
  const [near, oddsAt] = [boxBlur(doubts, 2 * BROAD).data, colourOdds(view, garment, inverseOf(garment))];
  const evidence = maskFrom(garment, (index) => near[index] && clamp(near[index] / FULL_SAY) * Math.log(oddsAt(index)));
  const { data } = boxBlur(evidence, 1);
  return maskFrom(garment, (index) =>
    near[index] ? Math.max(Math.exp(data[index]), Math.min(1, LEAST_ODDS * (1 / garment.data[index] - 1))) : 1,
  );
};
