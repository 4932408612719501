import type { Raster, Rgb } from "../../../image/raster";

/** Several times faster than `data.set` with a spread. `light` multiplies the colour. */
export const paintPixel = ({ data }: Raster, index: number, colour: Rgb, opacity: number, light = 1): void => {
  for (let channel = 0; channel < 3; channel++) data[4 * index + channel] = colour[channel] * light;
  data[4 * index + 3] = 255 * opacity;
};
