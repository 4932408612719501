import type { Size } from "../geometry/box";
import type { Mask } from "./mask";
import { copyRaster, type Raster } from "./raster";

/** Red, green and blue, each times the weight that follows them. */
type Level = Size & { data: Float32Array };

const halve = (fine: Level): Level => {
  const width = Math.ceil(fine.width / 2);
  const height = Math.ceil(fine.height / 2);
  const data = new Float32Array(width * height * 4);
  for (let y = 0, from = 0; y < fine.height; y++) {
    for (let x = 0; x < fine.width; x++, from += 4) {
      const to = ((y >> 1) * width + (x >> 1)) * 4;
      for (let channel = 0; channel < 4; channel++) data[to + channel] += fine.data[from + channel];
    }
  }
  for (let at = 0; at < data.length; at += 4) {
    const weight = data[at + 3];
    if (weight > 1) for (let channel = 0; channel < 4; channel++) data[at + channel] /= weight;
  }
  return { width, height, data };
};

const fillGaps = (fine: Level): void => {
  if (fine.width * fine.height === 1) return;
  const coarse = halve(fine);
  fillGaps(coarse);
  const { data } = coarse;
  for (let y = 0, at = 0; y < fine.height; y++) {
    const nearRow = (y >> 1) * coarse.width;
    const farRow = Math.min(Math.max((y >> 1) + (y & 1 ? 1 : -1), 0), coarse.height - 1) * coarse.width;
    for (let x = 0; x < fine.width; x++, at += 4) {
      const missing = 1 - fine.data[at + 3];
      if (missing <= 0) continue;
      const near = x >> 1;
      const far = Math.min(Math.max(near + (x & 1 ? 1 : -1), 0), coarse.width - 1);
      for (let channel = 0; channel < 4; channel++) {
        const blended =
          9 * data[(nearRow + near) * 4 + channel] +
          3 * (data[(nearRow + far) * 4 + channel] + data[(farRow + near) * 4 + channel]) +
          data[(farRow + far) * 4 + channel];
        fine.data[at + channel] += (missing * blended) / 16;
      }
    }
  }
};

/** Spreads the colours under `known` smoothly over the rest (a push-pull pyramid). Alpha is kept. */
export const spreadColour = (raster: Raster, known: Mask): Raster => {
  const data = new Float32Array(raster.data.length);
  for (let index = 0, at = 0; at < data.length; index++, at += 4) {
    const weight = known.data[index];
    for (let channel = 0; channel < 3; channel++) data[at + channel] = raster.data[at + channel] * weight;
    data[at + 3] = weight;
  }
  fillGaps({ width: raster.width, height: raster.height, data });
  const spread = copyRaster(raster);
  for (let at = 0; at < data.length; at += 4) {
    for (let channel = 0; channel < 3; channel++) spread.data[at + channel] = data[at + channel] / data[at + 3];
  }
  return spread;
};
