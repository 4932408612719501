import type { Mask } from "./mask";
import { copyRaster, type Raster } from "./raster";

const halve = (fine: Raster, known: Float32Array): { coarse: Raster; known: Float32Array } => {
  const width = Math.ceil(fine.width / 2);
  const height = Math.ceil(fine.height / 2);
  const data = new Uint8ClampedArray(width * height * 4);
  const weights = new Float32Array(width * height);
  for (let y = 0, index = 0; y < fine.height; y += 2) {
    for (let x = 0; x < fine.width; x += 2, index++) {
      const a = y * fine.width + x;
      const b = x + 1 < fine.width ? a + 1 : a;
      const c = y + 1 < fine.height ? a + fine.width : a;
      const d = c + b - a;
      const weight = known[a] + known[b] + known[c] + known[d];
      if (weight <= 0) continue;
      weights[index] = Math.min(1, weight);
      for (let channel = 0; channel < 3; channel++) {
        const upper = known[a] * fine.data[a * 4 + channel] + known[b] * fine.data[b * 4 + channel];
        const lower = known[c] * fine.data[c * 4 + channel] + known[d] * fine.data[d * 4 + channel];
        data[index * 4 + channel] = (upper + lower) / weight;
      }
    }
  }
  return { coarse: { width, height, data }, known: weights };
};

const fillGaps = (fine: Raster, known: Float32Array): void => {
  if (fine.width * fine.height === 1) return;
  const halved = halve(fine, known);
  fillGaps(halved.coarse, halved.known);
  const { data, width, height } = halved.coarse;
  for (let y = 0, index = 0; y < fine.height; y++) {
    const nearRow = (y >> 1) * width;
    const farRow = Math.min(Math.max((y >> 1) + (y & 1 ? 1 : -1), 0), height - 1) * width;
    for (let x = 0; x < fine.width; x++, index++) {
      const missing = 1 - known[index];
      if (missing <= 0) continue;
      const near = x >> 1;
      const far = Math.min(Math.max(near + (x & 1 ? 1 : -1), 0), width - 1);
      for (let channel = 0, at = index * 4; channel < 3; channel++, at++) {
        const blended =
          9 * data[(nearRow + near) * 4 + channel] +
          3 * (data[(nearRow + far) * 4 + channel] + data[(farRow + near) * 4 + channel]) +
          data[(farRow + far) * 4 + channel];
        fine.data[at] += missing * (blended / 16 - fine.data[at]);
      }
    }
  }
};

/** Spreads the colours under `known` smoothly over the rest (a push-pull pyramid). Alpha is kept. */
export const spreadColour = (raster: Raster, known: Mask): Raster => {
  const spread = copyRaster(raster);
  fillGaps(spread, known.data);
  return spread;
};

/** An opaque picture in which the colours under `known` go on past its edge. */
export const spreadOpaque = (raster: Raster, known: Mask): Raster => {
  const spread = spreadColour(raster, known);
  for (let at = 3; at < spread.data.length; at += 4) spread.data[at] = 255;
  return spread;
};
