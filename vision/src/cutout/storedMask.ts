import sharp from "sharp";
import { type Box, scaleSize, type Size } from "../geometry/box";
import { clamp } from "../geometry/scalar";
import { boundsOf, type Mask, rowOf } from "../image/mask";
import { encode, type Raster } from "../image/raster";
import type { Encoded } from "../types";
import type { Unseen } from "./paintOver";

/** The sticker's opacity over the whole photo, a byte a pixel. */
export type Levels = Size & { data: Uint8Array };

/** The levels just short of white mark painted cloth and a painted lining, so that Touch up can paint them again. */
export const [PAINTED, LINING] = [254, 253];

/** The level that stores an opacity. */
export const unmarked = (opacity: number): number => (opacity < LINING ? opacity : 255);

export const encodeLevels = ({ width, height, data }: Levels): Promise<Encoded> =>
  encode(
    sharp(data, { raw: { width, height, channels: 1 } })
      .toColourspace("b-w")
      .png({ compressionLevel: 3 }),
  );

const copyOpacity = (pixels: Raster["data"], row: Uint8Array): void => {
  for (let x = 0, at = 3; x < row.length; x++, at += 4) row[x] = unmarked(pixels[at]);
};

/** Gives the level to what is opaque under a mask, which is stretched over the rows. */
const mark = (rows: Uint8Array[], mask: Mask, level: number): void => {
  const { top, height } = boundsOf(mask) ?? { top: 0, height: 0 };
  rows.forEach((row, y) => {
    const maskY = Math.floor(((y + 0.5) * mask.height) / rows.length);
    if (maskY < top || maskY >= top + height) return;
    const [marks, stepX] = [rowOf(mask, maskY), mask.width / row.length];
    for (let x = 0; x < row.length; x++) {
      if (row[x] > level && marks[Math.floor((x + 0.5) * stepX)] > 0.5) row[x] = level;
    }
  });
};

/** Places a piece lifted from `box` in the photo's frame, at the piece's own scale. */
export const levelsOf = (lifted: Raster, { hidden, lining }: Unseen, box: Box, photo: Size): Levels => {
  const scale = Math.max(lifted.width / box.width, lifted.height / box.height);
  const { width, height } = scaleSize(photo, scale);
  const left = clamp(Math.round(box.left * scale), 0, width - lifted.width);
  const top = clamp(Math.round(box.top * scale), 0, height - lifted.height);
  const data = new Uint8Array(width * height);
  const rows = Array.from({ length: lifted.height }, (_, y) =>
    data.subarray((top + y) * width + left).subarray(0, lifted.width),
  );
  rows.forEach((row, y) => copyOpacity(lifted.data.subarray(y * lifted.width * 4), row));
  mark(rows, hidden, PAINTED);
  if (lining) mark(rows, lining, LINING);
  return { width, height, data };
};
