import { type Mask, maskFrom } from "../image/mask";
import { createRaster, type Raster, type Rgb } from "../image/raster";

const SIZE = { width: 240, height: 300 };

export const block = (left: number, top: number, right: number, bottom: number): Mask =>
  maskFrom(SIZE, (_, x, y) => Number(x >= left && x < right && y >= top && y < bottom));

/** Flat colours on white, each over the ones before. */
export const pictureOf = (...patches: [Mask, Rgb][]): Raster => {
  const picture = createRaster(SIZE);
  picture.data.fill(255);
  for (const [{ data }, colour] of patches) {
    data.forEach((share, index) => share > 0.5 && picture.data.set(colour, index * 4));
  }
  return picture;
};
