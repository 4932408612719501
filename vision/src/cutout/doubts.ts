import { clamp } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { areaOf, createMask, inverseOf, type Mask, maskFrom } from "../image/mask";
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

const broadDoubts = (garment: Mask, cover: Mask): Mask => {
  const doubts = createMask(garment);
  const { width, data } = garment;
  const isDoubted = (index: number): boolean => data[index] > SURE && data[index] < 1 - SURE;
  const corners = [-width - 1, -width + 1, width - 1, width + 1].map((offset) => BROAD * offset);
  for (let index = corners[3]; index < data.length - corners[3]; index++) {
    if (!isDoubted(index) || cover.data[index] > SURE) continue;
    if (corners.every((offset) => isDoubted(index + offset))) doubts.data[index] = 1;
  }
  return doubts;
};

/**
 * Where the head is at a loss over whole patches, such as ruffles or a rug like the cloth, the colours of the rest decide.
 * The answer multiplies the odds that each pixel is garment; it is null for most photos, which leave no such doubt.
 */
export const oddsInDoubt = (view: Raster, garment: Mask, cover: Mask): Mask | null => {
  const doubts = broadDoubts(garment, cover);
  if (areaOf(doubts) < LEAST_DOUBTED) return null;
  const [near, oddsAt] = [boxBlur(doubts, 2 * BROAD).data, colourOdds(view, garment, inverseOf(garment))];
  const evidence = maskFrom(garment, (index) => near[index] && clamp(10 * near[index]) * Math.log(oddsAt(index)));
  const { data } = boxBlur(evidence, 1);
  return maskFrom(garment, (index) =>
    near[index] ? Math.max(Math.exp(data[index]), Math.min(1, LEAST_ODDS * (1 / garment.data[index] - 1))) : 1,
  );
};
