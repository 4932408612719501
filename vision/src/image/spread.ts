import { clamp, lerp } from "../geometry/scalar";
import { createMask, type Mask } from "./mask";
import { copyRaster, createRaster, type Raster } from "./raster";

/** A level of the pyramid. Each pixel is one word, so that its channels can be summed two at a time. */
type Level = Raster & { words: Int32Array; known: Float32Array };

const [RED_AND_BLUE, GREEN, ALPHA] = [0xff00ff, 0xff00, 0xff << 24];

const toLevel = ({ width, height, data }: Raster, known: Float32Array): Level => ({
  width,
  height,
  data,
  words: new Int32Array(data.buffer),
  known,
});

const halve = ({ width, height, data, known }: Level): Level => {
  const size = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const coarse = toLevel(createRaster(size), createMask(size).data);
  const { data: means, known: weights } = coarse;
  for (let y = 0, index = 0; y < height; y += 2) {
    const below = y + 1 < height ? width | 0 : 0;
    for (let x = 0, a = (y * width) | 0; x < width; x += 2, a += 2, index++) {
      const b = x + 1 < width ? a + 1 : a;
      const c = a + below;
      const d = b + below;
      const weight = known[a] + known[b] + known[c] + known[d];
      if (weight <= 0) continue;
      weights[index] = weight < 1 ? weight : 1;
      for (let channel = 0; channel < 3; channel++) {
        const upper = known[a] * data[a * 4 + channel] + known[b] * data[b * 4 + channel];
        const lower = known[c] * data[c * 4 + channel] + known[d] * data[d * 4 + channel];
        means[index * 4 + channel] = (upper + lower) / weight;
      }
    }
  }
  return coarse;
};

/** The chosen channels of four pixels, weighed 9:3:3:1. A half rounds to even, or each level would add to the light. */
const blend = (channels: number, near: number, beside: number, across: number, far: number): number => {
  const ones = channels & 0x10101;
  const sum = 9 * (near & channels) + 3 * ((beside & channels) + (across & channels)) + (far & channels);
  return ((sum + 7 * ones + ((sum >> 4) & ones)) >> 4) & channels;
};

const fillGaps = (fine: Level): void => {
  const { width, height, data, words, known } = fine;
  if (width * height === 1) return;
  const coarse = halve(fine);
  fillGaps(coarse);
  const [from, lastColumn] = [coarse.words, (coarse.width - 1) | 0];
  for (let y = 0, index = 0; y < height; y++) {
    const nearRow = ((y >> 1) * coarse.width) | 0;
    const farRow = (clamp((y >> 1) + (y & 1 ? 1 : -1), 0, coarse.height - 1) * coarse.width) | 0;
    for (let x = 0; x < width; x++, index++) {
      const share = known[index];
      if (share >= 1) continue;
      const near = x >> 1;
      const far = x & 1 ? Math.min(near + 1, lastColumn) : Math.max(near - 1, 0);
      const a = from[nearRow + near];
      const b = from[nearRow + far];
      const c = from[farRow + near];
      const d = from[farRow + far];
      const colour = blend(RED_AND_BLUE, a, b, c, d) | blend(GREEN, a, b, c, d);
      if (share === 0) words[index] = (words[index] & ALPHA) | colour;
      else {
        for (let shift = 0, at = index * 4; shift < 24; shift += 8, at++)
          data[at] = lerp((colour >> shift) & 0xff, data[at], share);
      }
    }
  }
};

/** Spreads the colours under `known` smoothly over the rest (a push-pull pyramid). Alpha is kept. */
export const spreadColour = (raster: Raster, known: Mask): Raster => {
  const spread = copyRaster(raster);
  fillGaps(toLevel(spread, known.data));
  return spread;
};

/** An opaque picture in which the colours under `known` go on past its edge. */
export const spreadOpaque = (raster: Raster, known: Mask): Raster => {
  const spread = spreadColour(raster, known);
  for (let at = 3; at < spread.data.length; at += 4) spread.data[at] = 255;
  return spread;
};
