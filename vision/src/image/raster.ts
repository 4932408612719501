import sharp, { type Sharp } from "sharp";
import type { Box, Size } from "../geometry/box";
import type { Point } from "../geometry/point";
import { clamp } from "../geometry/scalar";
import type { Encoded } from "../types";

/** sRGB pixels row by row, four bytes each. Alpha is not premultiplied. */
export type Raster = Size & { data: Uint8ClampedArray };

export type Rgb = [red: number, green: number, blue: number];

export const luminance = (red: number, green: number, blue: number): number =>
  0.299 * red + 0.587 * green + 0.114 * blue;

export const createRaster = ({ width, height }: Size): Raster => ({
  width: width | 0,
  height: height | 0,
  data: new Uint8ClampedArray(width * height * 4),
});

/** The colour of the pixel at a point. The border continues outward. */
export const colourAt = ({ width, height, data }: Raster, { x, y }: Point): Rgb => {
  const at = (clamp(Math.floor(y), 0, height - 1) * width + clamp(Math.floor(x), 0, width - 1)) * 4;
  return [data[at], data[at + 1], data[at + 2]];
};

/** Several times faster than `data.set` with a spread. `light` multiplies the colour. */
export const paintPixel = ({ data }: Raster, index: number, colour: Rgb, opacity: number, light = 1): void => {
  for (let channel = 0; channel < 3; channel++) data[4 * index + channel] = colour[channel] * light;
  data[4 * index + 3] = 255 * opacity;
};

export const luminanceAt = (raster: Raster, point: Point): number => luminance(...colourAt(raster, point));

export const isOpaqueAt = ({ width, height, data }: Raster, x: number, y: number): boolean =>
  x >= 0 && y >= 0 && x < width && y < height && data[(Math.floor(y) * width + Math.floor(x)) * 4 + 3] > 127;

export const copyRaster = ({ width, height, data }: Raster): Raster => ({ width, height, data: data.slice() });

export const toSharp = ({ width, height, data }: Raster): Sharp => sharp(data, { raw: { width, height, channels: 4 } });

export const toRaster = async (image: Sharp): Promise<Raster> => {
  const { data, info } = await image.toColourspace("srgb").ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return {
    width: info.width,
    height: info.height,
    data: new Uint8ClampedArray(data.buffer, data.byteOffset, data.length),
  };
};

export const resizeRaster = (raster: Raster, { width, height }: Size): Promise<Raster> =>
  toRaster(toSharp(raster).resize(width, height, { fit: "fill" }));

/** The box must lie inside the raster, on whole pixels. */
export const cropRaster = (raster: Raster, box: Box): Raster => {
  const cropped = createRaster(box);
  for (let y = 0; y < box.height; y++) {
    const start = ((box.top + y) * raster.width + box.left) * 4;
    cropped.data.set(raster.data.subarray(start, start + box.width * 4), y * box.width * 4);
  }
  return cropped;
};

/** Runs a pipeline whose output format is already chosen. */
export const encode = async (image: Sharp): Promise<Encoded> => {
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return { bytes: data, format: info.format as Encoded["format"], width: info.width, height: info.height };
};
