import { type Box, type Size, wholeOf } from "../geometry/box";
import { boxInMask } from "../geometry/frames";
import type { Point } from "../geometry/point";
import { clamp, lerp } from "../geometry/scalar";
import { luminance, type Raster } from "./raster";

/** One number a pixel, row by row: as a rule a coverage from 0 to 1. */
export type Mask = Size & { data: Float32Array };

/** One size held as a float would make V8 store those of all masks so, and work out every index in floats. */
export const createMask = ({ width, height }: Size): Mask => ({
  width: width | 0,
  height: height | 0,
  data: new Float32Array(width * height),
});

/** A view of one row, not a copy. */
export const rowOf = ({ width, data }: Mask, y: number): Float32Array => data.subarray(y * width, (y + 1) * width);

export const pixelCentre = ({ width }: Size, index: number): Point => ({
  x: (index % width) + 0.5,
  y: Math.floor(index / width) + 0.5,
});

export const maskFrom = (size: Size, valueAt: (index: number, x: number, y: number) => number): Mask => {
  const mask = createMask(size);
  const { width, height, data } = mask;
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) data[index] = valueAt(index, x, y);
  }
  return mask;
};

export const above = (mask: Mask, least: number): Mask => maskFrom(mask, (index) => Number(mask.data[index] > least));

export const inverseOf = (mask: Mask): Mask => maskFrom(mask, (index) => 1 - mask.data[index]);

export const mirrorMask = (mask: Mask): Mask => maskFrom(mask, (_, x, y) => mask.data[(y + 1) * mask.width - 1 - x]);

export const alphaOf = (raster: Raster): Mask => {
  const mask = createMask(raster);
  const [from, to] = [raster.data, mask.data];
  for (let index = 0; index < to.length; index++) to[index] = from[index * 4 + 3] / 255;
  return mask;
};

export const luminanceOf = (raster: Raster): Mask => {
  const mask = createMask(raster);
  const [from, to] = [raster.data, mask.data];
  for (let index = 0, at = 0; index < to.length; index++, at += 4)
    to[index] = luminance(from[at], from[at + 1], from[at + 2]) / 255;
  return mask;
};

export const areaOf = ({ data }: Mask): number => {
  let area = 0;
  for (let index = 0; index < data.length; index++) area += data[index];
  return area;
};

/** The value at a point, blended between pixel centres. The border continues outward. */
export const sampleMask = ({ width, height, data }: Mask, x: number, y: number): number => {
  const column = clamp(x - 0.5, 0, width - 1);
  const row = clamp(y - 0.5, 0, height - 1);
  const left = column | 0;
  const top = row | 0;
  const index = top * width + left;
  const right = left + 1 < width ? 1 : 0;
  const below = top + 1 < height ? index + width : index;
  const upper = data[index] + (data[index + right] - data[index]) * (column - left);
  const lower = data[below] + (data[below + right] - data[below]) * (column - left);
  return upper + (lower - upper) * (row - top);
};

const blendRows = (
  upper: Float32Array,
  lower: Float32Array,
  down: number,
  columns: Float64Array,
  row: Float32Array,
): void => {
  for (let x = 0; x < row.length; x++) {
    const left = columns[x] | 0;
    const across = columns[x] - left;
    const right = across > 0 ? left + 1 : left;
    row[x] = lerp(lerp(upper[left], upper[right], across), lerp(lower[left], lower[right], across), down);
  }
};

/** Stretches a box of the mask to `size`. It does not average, so blur first when shrinking detail by over half. */
export const resizeMask = (mask: Mask, size: Size, box: Box = wholeOf(mask)): Mask => {
  const resized = createMask(size);
  const centres = (count: number, start: number, length: number, limit: number): Float64Array =>
    new Float64Array(count).map((_, at) => clamp(start + ((at + 0.5) * length) / count - 0.5, 0, limit - 1));
  const columns = centres(size.width, box.left, box.width, mask.width);
  centres(size.height, box.top, box.height, mask.height).forEach((row, y) =>
    blendRows(rowOf(mask, Math.floor(row)), rowOf(mask, Math.ceil(row)), row % 1, columns, rowOf(resized, y)),
  );
  return resized;
};

/** A mask that is stretched over one box of a picture, redrawn over another. */
export const reframeMask = (mask: Mask, from: Box, to: Box, size: Size = to): Mask =>
  resizeMask(mask, size, boxInMask(to, mask, from));

/** The box must lie inside the mask, on whole pixels. */
export const cropMask = (mask: Mask, box: Box): Mask => {
  const cropped = createMask(box);
  for (let y = 0; y < box.height; y++) {
    const start = (box.top + y) * mask.width + box.left;
    cropped.data.set(mask.data.subarray(start, start + box.width), y * box.width);
  }
  return cropped;
};

/** Undoes `cropMask`: an empty mask of that size, with `part` in the box. */
export const placeMask = (part: Mask, box: Box, size: Size): Mask => {
  const whole = createMask(size);
  for (let y = 0; y < box.height; y++) whole.data.set(rowOf(part, y), (box.top + y) * size.width + box.left);
  return whole;
};

const anyAbove = (
  threshold: number,
  values: ArrayLike<number>,
  start: number,
  step: number,
  count: number,
): boolean => {
  const [stride, end] = [step | 0, (start + step * count) | 0];
  for (let at = start | 0; at < end; at += stride) if (values[at] > threshold) return true;
  return false;
};

/** The box around the pixels whose last channel is above the threshold. */
export const boundsOf = ({ width, height, data }: Mask | Raster, threshold = 0.5): Box | null => {
  const channels = data.length / (width * height);
  const isEmpty = (pixel: number, step: number, count: number): boolean =>
    !anyAbove(threshold, data, (pixel + 1) * channels - 1, step * channels, count);
  let [left, top, right, bottom] = [0, 0, width, height];
  while (top < bottom && isEmpty(top * width, 1, width)) top++;
  if (top === bottom) return null;
  while (isEmpty((bottom - 1) * width, 1, width)) bottom--;
  while (isEmpty(top * width + left, width, bottom - top)) left++;
  while (isEmpty(top * width + right - 1, width, bottom - top)) right--;
  return { left, top, width: right - left, height: bottom - top };
};

export const boundsOrWhole = (mask: Mask, threshold?: number): Box => boundsOf(mask, threshold) ?? wholeOf(mask);

export const isInside =
  (mask: Mask) =>
  (x: number, y: number): boolean =>
    x >= 0 && y >= 0 && x < mask.width && y < mask.height && sampleMask(mask, x, y) > 0.5;
