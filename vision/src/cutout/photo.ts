import sharp from "sharp";
import { type Box, clipBox, lengthOf, scaleSize, type Size, wholeOf } from "../geometry/box";
import { type Raster, toRaster } from "../image/raster";

/** A stored photo. It stays encoded, because decoding only the part and size in need is several times quicker. */
export type Photo = Size & { bytes: Uint8Array; hasAlpha: boolean };

/** In pixels: as much as a refined try-on can show of one piece. */
const STICKER_LENGTH = 1600;

export const openPhoto = async (bytes: Uint8Array): Promise<Photo> => {
  const { width, height, hasAlpha } = await sharp(bytes).metadata();
  return { bytes, width, height, hasAlpha };
};

/** The size, shrunk if either side is longer than `length`. */
export const fitWithin = (size: Size, length = STICKER_LENGTH): Size =>
  scaleSize(size, Math.min(1, length / lengthOf(size)));

/** A box of the photo stretched to `size`, which by default is that of a sticker. */
export const viewOf = (photo: Photo, box: Box = wholeOf(photo), size: Size = fitWithin(box)): Promise<Raster> => {
  const image = sharp(photo.bytes);
  // Any extraction stops a JPEG from being shrunk while it is decoded.
  if (box.width < photo.width || box.height < photo.height) image.extract(clipBox(box, photo));
  return toRaster(image.resize(size.width, size.height, { fit: "fill", kernel: "cubic" }));
};
