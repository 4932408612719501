import type { Mask } from "../image/mask";
import type { Raster } from "../image/raster";

/** Each of red, green and blue is told apart in this many steps. */
const STEPS = 13;
/** A colour that a garment hardly shows still counts as this share of it. */
const RARE = 5e-4;
/** The power of a colour's share in a claim. The head's likelihood has a power of 4. */
const COLOUR_SAY = 2.5;

/**
 * Shares the cloth out among rival garments, by their likelihoods and by how common each pixel's colour is in them: the
 * head knows which garments there are, but blurs where one ends. The view has the masks' size.
 */
export const shareByColour = (cloth: Mask, rivals: Mask[], { data: pixels }: Raster): void => {
  const step = (at: number): number => (pixels[at] * STEPS) >> 8;
  const colours = new Uint16Array(cloth.data.length).map(
    (_, index) => (step(index * 4) * STEPS + step(index * 4 + 1)) * STEPS + step(index * 4 + 2),
  );
  const claims = new Float32Array(colours.length);
  for (const { data } of rivals) {
    const counts = new Float32Array(STEPS ** 3);
    for (let index = 0; index < data.length; index++) {
      data[index] = data[index] * data[index] + 1e-10;
      counts[colours[index]] += data[index];
    }
    const total = counts.reduce((sum, count) => sum + count);
    const weights = counts.map((count) => (count / total + RARE) ** COLOUR_SAY);
    for (let index = 0; index < data.length; index++) {
      data[index] *= data[index] * weights[colours[index]];
      claims[index] += data[index];
    }
  }
  for (const { data } of rivals) {
    for (let index = 0; index < data.length; index++) data[index] *= cloth.data[index] / claims[index];
  }
};
