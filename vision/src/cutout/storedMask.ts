import sharp from "sharp";
import { type Box, scaleSize, type Size } from "../geometry/box";
import { clamp } from "../geometry/scalar";
import { boundsOf, type Mask, rowOf } from "../image/mask";
import { encode, type Raster } from "../image/raster";
import type { Encoded } from "../types";

/** The sticker's opacity over the whole photo, a byte a pixel. */
export type Levels = Size & { data: Uint8Array };

/** The level just short of white marks cloth that was painted over a hanger, so that Touch up can paint it again. */
export const PAINTED = 254;

export const encodeLevels = ({ width, height, data }: Levels): Promise<Encoded> =>
  encode(
    sharp(data, { raw: { width, height, channels: 1 } })
      .toColourspace("b-w")
      .png({ compressionLevel: 3 }),
  );

const copyOpacity = (pixels: Raster["data"], row: Uint8Array): void => {
  for (let x = 0, at = 3; x < row.length; x++, at += 4) row[x] = pixels[at] < PAINTED ? pixels[at] : 255;
};

/** Places a piece lifted from `box` in the photo's frame, at the piece's own scale. */
export const levelsOf = (lifted: Raster, hidden: Mask, box: Box, photo: Size): Levels => {
  const scale = Math.max(lifted.width / box.width, lifted.height / box.height);
  const { width, height } = scaleSize(photo, scale);
  const left = clamp(Math.round(box.left * scale), 0, width - lifted.width);
  const top = clamp(Math.round(box.top * scale), 0, height - lifted.height);
  const data = new Uint8Array(width * height);
  const stepX = hidden.width / lifted.width;
  const painted = boundsOf(hidden);
  for (let y = 0; y < lifted.height; y++) {
    const row = data.subarray((top + y) * width + left).subarray(0, lifted.width);
    copyOpacity(lifted.data.subarray(y * lifted.width * 4), row);
    const hiddenY = Math.floor(((y + 0.5) * hidden.height) / lifted.height);
    if (!painted || hiddenY < painted.top || hiddenY >= painted.top + painted.height) continue;
    const marks = rowOf(hidden, hiddenY);
    for (let x = 0; x < row.length; x++) {
      if (row[x] > PAINTED && marks[Math.floor((x + 0.5) * stepX)] > 0.5) row[x] = PAINTED;
    }
  }
  return { width, height, data };
};
