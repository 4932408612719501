import { clamp } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { createMask, inverseOf, type Mask, maskFrom } from "../image/mask";
import type { Raster } from "../image/raster";
import { colourOdds } from "./palette";

/** The head doubts a pixel unless either answer is less likely than this. */
const SURE = 0.05;
/** In the mask's pixels: a doubt that reaches this far each way is more than a soft edge. */
const BROAD = 3;
/** In the mask's pixels: with fewer in doubt, as at a label or a shadow, the head is right more often than colour. */
const LEAST_DOUBTED = 500;
/** Colour leaves a pixel at least these odds, so that a lining in the floor's colour is not punched out for good. */
const LEAST_ODDS = 0.12;

const isDoubted = (likely: number): boolean => likely > SURE && likely < 1 - SURE;

const broadlyDoubted = ({ width, data }: Mask, cover: Mask): number[] => {
  const corners = [-width - 1, -width + 1, width - 1, width + 1].map((offset) => BROAD * offset);
  const doubted = [];
  for (let index = 0; index < data.length; index++) if (isDoubted(data[index])) doubted.push(index);
  return doubted.filter(
    (index) => cover.data[index] < SURE && corners.every((offset) => isDoubted(data[index + offset] ?? 0)),
  );
};

/**
 * Where the head is at a loss over whole patches, such as ruffles or a rug like the cloth, the colours of the rest decide.
 * The answer multiplies the odds that each pixel is garment; it is null for most photos, which leave no such doubt.
 */
export const oddsInDoubt = (view: Raster, garment: Mask, cover: Mask): Mask | null => {
  const doubted = broadlyDoubted(garment, cover);
  if (doubted.length < LEAST_DOUBTED) return null;
  const doubts = createMask(garment);
  for (const index of doubted) doubts.data[index] = 1;
  const [near, oddsAt] = [boxBlur(doubts, 2 * BROAD).data, colourOdds(view, garment, inverseOf(garment))];
  const evidence = maskFrom(garment, (index) => near[index] && clamp(10 * near[index]) * Math.log(oddsAt(index)));
  const { data } = boxBlur(evidence, 1);
  return maskFrom(garment, (index) =>
    near[index] ? Math.max(Math.exp(data[index]), Math.min(1, LEAST_ODDS * (1 / garment.data[index] - 1))) : 1,
  );
};
