import { clamp } from "../geometry/scalar";
import { areaOf, createMask } from "../image/mask";
import { createRaster } from "../image/raster";
import { spreadColour } from "../image/spread";
import type { Level } from "./pyramid";

/** The correction is smooth, so one value serves a square of this many pixels. */
const CELL = 2;
/** A larger mismatch, in levels, is a stray detail and not a change of light. */
const MOST_SHIFT = 20;
/** About this many pixels of the rim are averaged, which cancels their grain. */
const RIM_SAMPLES = 4;
const NO_SHIFT = 128;

/** Relights the copies, which come from brighter or darker places, so that they meet the real pixels without a step. */
export const hideSeam = ({ width, height, data, unknown }: Level, painted: Uint8ClampedArray): void => {
  const shifts = createRaster({ width: Math.ceil(width / CELL), height: Math.ceil(height / CELL) });
  const sums = new Float32Array(shifts.data.length);
  const rim = createMask(shifts);
  const cellAt = (x: number, y: number): number => ((y / CELL) | 0) * shifts.width + ((x / CELL) | 0);

  for (let y = 1; y < height - 1; y++) {
    for (let x = 1, index = y * width + 1; x < width - 1; x++, index++) {
      if (unknown[index]) continue;
      if (!(unknown[index - 1] | unknown[index + 1] | unknown[index - width] | unknown[index + width])) continue;
      const cell = cellAt(x, y);
      rim.data[cell] += 1 / RIM_SAMPLES;
      for (let channel = 0, at = cell * 4; channel < 3; channel++, at++) {
        sums[at] += clamp(data[index * 4 + channel] - painted[index * 4 + channel], -MOST_SHIFT, MOST_SHIFT);
        shifts.data[at] = NO_SHIFT + sums[at] / (rim.data[cell] * RIM_SAMPLES);
      }
    }
  }

  if (areaOf(rim) === 0) return;
  const spread = spreadColour(shifts, rim).data;
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      if (!unknown[index]) continue;
      const at = cellAt(x, y) * 4;
      for (let channel = 0; channel < 3; channel++) data[index * 4 + channel] += spread[at + channel] - NO_SHIFT;
    }
  }
};
