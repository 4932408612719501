import type { Size } from "../../geometry/box";
import { type Profile, profileAt } from "../../geometry/series";
import { type Mask, maskFrom, sampleMask } from "../../image/mask";
import { copyRaster, type Raster } from "../../image/raster";

/**
 * For a row of a picture, the x that each new x takes its cloth from; null leaves the row alone. Cloth that moves only
 * sideways keeps its stripes level and its landmarks at their heights.
 */
export type Slide = (y: number) => Profile | null;

export const slideRaster = (raster: Raster, slide: Slide): Raster => {
  const { width, height, data } = raster;
  const slid = copyRaster(raster);
  for (let y = 0; y < height; y++) {
    const sources = slide(y + 0.5);
    for (let x = 0; sources && x < width; x++) {
      const source = profileAt(sources, x + 0.5) - 0.5;
      const column = Math.floor(source);
      const [from, to] = [(y * width + column) * 4, (y * width + x) * 4];
      const left = column >= 0 && column < width ? (1 - source + column) * data[from + 3] : 0;
      const right = column >= -1 && column < width - 1 ? (source - column) * data[from + 7] : 0;
      for (let channel = 0; channel < 3; channel++) {
        const sum = (left && left * data[from + channel]) + (right && right * data[from + 4 + channel]);
        slid.data[to + channel] = sum / (left + right);
      }
      slid.data[to + 3] = left + right;
    }
  }
  return slid;
};

/** The same for a mask that stretches over the picture. */
export const slideMask = (mask: Mask, slide: Slide, picture: Size): Mask => {
  const zoom = picture.width / mask.width;
  const rows = Array.from({ length: mask.height }, (_, y) => slide(((y + 0.5) * picture.height) / mask.height));
  return maskFrom(mask, (index, x, y) => {
    const sources = rows[y];
    return sources ? sampleMask(mask, profileAt(sources, (x + 0.5) * zoom) / zoom, y + 0.5) : mask.data[index];
  });
};
