import { type Box, type Size, wholeOf } from "../geometry/box";
import { clamp } from "../geometry/scalar";
import { luminance, type Raster } from "./raster";

/** One number a pixel, row by row: as a rule a coverage from 0 to 1. */
export type Mask = Size & { data: Float32Array };

export const createMask = ({ width, height }: Size): Mask => ({
  width,
  height,
  data: new Float32Array(width * height),
});

export const maskFrom = (size: Size, valueAt: (index: number, x: number, y: number) => number): Mask => {
  const mask = createMask(size);
  for (let y = 0, index = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++, index++) mask.data[index] = valueAt(index, x, y);
  }
  return mask;
};

export const alphaOf = (raster: Raster): Mask => {
  const mask = createMask(raster);
  for (let index = 0; index < mask.data.length; index++) mask.data[index] = raster.data[index * 4 + 3] / 255;
  return mask;
};

export const luminanceOf = ({ width, height, data }: Raster): Mask =>
  maskFrom({ width, height }, (index) => luminance(data[index * 4], data[index * 4 + 1], data[index * 4 + 2]) / 255);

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

/** Stretches a box of the mask to `size`. It does not average, so blur first when shrinking detail by over half. */
export const resizeMask = (mask: Mask, size: Size, box: Box = wholeOf(mask)): Mask => {
  const resized = createMask(size);
  const stepX = box.width / size.width;
  for (let y = 0, index = 0; y < size.height; y++) {
    const sourceY = box.top + ((y + 0.5) * box.height) / size.height;
    for (let x = 0; x < size.width; x++)
      resized.data[index++] = sampleMask(mask, box.left + (x + 0.5) * stepX, sourceY);
  }
  return resized;
};

/** The box must lie inside the mask, on whole pixels. */
export const cropMask = (mask: Mask, box: Box): Mask => {
  const cropped = createMask(box);
  for (let y = 0; y < box.height; y++) {
    const start = (box.top + y) * mask.width + box.left;
    cropped.data.set(mask.data.subarray(start, start + box.width), y * box.width);
  }
  return cropped;
};

export const boundsOf = ({ width, height, data }: Mask, threshold = 0.5): Box | null => {
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      if (data[index] <= threshold) continue;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      bottom = y;
    }
  }
  return right < 0 ? null : { left, top, width: right - left + 1, height: bottom - top + 1 };
};

export const isInside =
  (mask: Mask) =>
  (x: number, y: number): boolean =>
    x >= 0 && y >= 0 && x < mask.width && y < mask.height && sampleMask(mask, x, y) > 0.5;
