import { clamp, lerp, smoothStep } from "../geometry/scalar";
import { blur, boxBlur } from "../image/blur";
import { createMask, type Mask, resizeMask, sampleMask } from "../image/mask";
import type { Raster } from "../image/raster";

/** How far the true edge may lie from the mask's, in the mask's pixels. */
const EDGE_DOUBT = 2;
/** The colours on each side of the edge are averaged in squares of this many of the mask's pixels. */
const CELL = 4;
/** Squared levels of noise in any photo. */
const NOISE = 60;
/** The mask's own variance right on its edge. */
const MASK_VARIANCE = 0.3;

/** Local sums over one side of the edge: of weight, of red, green and blue, and of their squares. */
type Tally = [weight: Mask, red: Mask, green: Mask, blue: Mask, squares: Mask];

const tallySides = (photo: Raster, softened: Mask, cell: number): Tally[] => {
  const size = { width: Math.ceil(photo.width / cell), height: Math.ceil(photo.height / cell) };
  const sides = [0, 1].map(() => Array.from({ length: 5 }, () => createMask(size)));
  for (let y = 0, index = 0; y < photo.height; y++) {
    const row = Math.floor(y / cell) * size.width;
    for (let x = 0; x < photo.width; x++, index++) {
      const lean = 2 * softened.data[index] - 1;
      const weight = lean * lean * lean * lean;
      const sums = sides[lean > 0 ? 1 : 0];
      const at = row + Math.floor(x / cell);
      sums[0].data[at] += weight;
      for (let channel = 0; channel < 3; channel++) {
        const level = photo.data[index * 4 + channel];
        sums[channel + 1].data[at] += weight * level;
        sums[4].data[at] += weight * level * level;
      }
    }
  }
  return sides.map((sums) => sums.map((sum) => boxBlur(sum, 1)) as Tally);
};

/** Writes the side's mean colour at a point and returns the variance about it. */
const readColour = (tally: Tally, x: number, y: number, colour: Float32Array): number => {
  const weight = sampleMask(tally[0], x, y) + 1e-6;
  let variance = sampleMask(tally[4], x, y) / weight;
  for (let channel = 0; channel < 3; channel++) {
    colour[channel] = sampleMask(tally[channel + 1], x, y) / weight;
    variance -= colour[channel] ** 2;
  }
  // A side that is hardly seen here could be any colour.
  return Math.max(variance, 0) + 1000 / weight;
};

/**
 * Turns a soft mask of the same view as the photo into an alpha matte of the photo's size. Near the edge, each pixel is
 * read as a mix of the colours on either side; that reading outweighs the mask as far as the two colours are distinct.
 */
export const refineMatte = (mask: Mask, photo: Raster): Mask => {
  const cell = Math.max(2, Math.round((CELL * photo.height) / mask.height));
  const [stepX, stepY] = [mask.width / photo.width, mask.height / photo.height];
  const matte = resizeMask(blur(mask, EDGE_DOUBT), photo);
  const [outside, inside] = tallySides(photo, matte, cell);
  const [back, front] = [new Float32Array(3), new Float32Array(3)];

  for (let y = 0.5, index = 0; y < photo.height; y++) {
    for (let x = 0.5; x < photo.width; x++, index++) {
      const doubt = 4 * matte.data[index] * (1 - matte.data[index]);
      if (doubt < 0.06) {
        matte.data[index] = Math.round(matte.data[index]);
        continue;
      }
      const expected = smoothStep(0.1, 0.9, sampleMask(mask, x * stepX, y * stepY));
      const spread = lerp(
        readColour(outside, x / cell, y / cell, back),
        readColour(inside, x / cell, y / cell, front),
        expected,
      );
      let [contrast, along, away] = [1, 0, 0];
      for (let channel = 0; channel < 3; channel++) {
        const offset = photo.data[index * 4 + channel] - back[channel];
        contrast += (front[channel] - back[channel]) ** 2;
        along += offset * (front[channel] - back[channel]);
        away += offset * offset;
      }
      const unexplained = Math.max(0, away - (along * along) / contrast);
      const colourVariance = (NOISE + spread + 4 * unexplained) / contrast;
      const maskVariance = MASK_VARIANCE * doubt * doubt;
      const mix = clamp(0.5 + 1.2 * (along / contrast - 0.5));
      matte.data[index] = lerp(expected, mix, maskVariance / (maskVariance + colourVariance));
    }
  }
  return matte;
};
