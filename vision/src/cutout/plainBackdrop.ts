import { median, smoothStep } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { areaOf, type Mask, maskFrom } from "../image/mask";
import type { Raster } from "../image/raster";

/** In levels: a JPEG's ripples stay within `same` of a flat colour, and a soft shadow rarely gets past `other`. */
export const DIFFERENCE = { same: 6, other: 40 };
/** A backdrop is plain when this share of the garment's surroundings has one colour. No wall or sheet comes close. */
const PLAIN_SHARE = 0.7;
/** Colour says nothing about a garment when more than this share of it matches the backdrop. */
const CAMOUFLAGED_SHARE = 0.04;
/** How many times likelier a thin line is to be part of the product, and the backdrop's own colour not to be. */
const ODDS = { line: 40, backdrop: 60 };

/**
 * On a shop's plain backdrop, colour settles what is too fine for the head: chains, laces and the gaps between straps.
 * The answer multiplies the odds that each pixel is garment; it is null for any other picture.
 */
export const oddsFromBackdrop = ({ data }: Raster, garment: Mask): Mask | null => {
  const nearby = boxBlur(garment, 8).data;
  const surroundings: number[] = [];
  for (let index = 0; index < nearby.length; index += 3) {
    if (nearby[index] > 0.03 && garment.data[index] < 0.02) surroundings.push(index);
  }
  const [red, green, blue] = [0, 1, 2].map((channel) => median(surroundings.map((index) => data[index * 4 + channel])));
  const difference = (index: number): number =>
    Math.max(
      Math.abs(data[index * 4] - red),
      Math.abs(data[index * 4 + 1] - green),
      Math.abs(data[index * 4 + 2] - blue),
    );
  const isSame = (index: number): boolean => difference(index) <= DIFFERENCE.same;
  if (surroundings.filter(isSame).length <= PLAIN_SHARE * surroundings.length) return null;

  const sure = maskFrom(garment, (index) => Number(garment.data[index] > 0.99));
  const camouflaged = maskFrom(sure, (index) => sure.data[index] && Number(isSame(index)));
  const sameOdds = areaOf(camouflaged) > CAMOUFLAGED_SHARE * areaOf(sure) ? 1 : 1 / ODDS.backdrop;
  const ink = maskFrom(garment, (index) => smoothStep(DIFFERENCE.same, DIFFERENCE.other, difference(index)));
  const inkAround = boxBlur(ink, 4);
  return maskFrom(garment, (index) =>
    isSame(index) ? sameOdds : ODDS.line ** smoothStep(0.3, 0.6, ink.data[index] - inkAround.data[index]),
  );
};
