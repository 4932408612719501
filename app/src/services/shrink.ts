import { LIMITS } from "@penderie/core";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { Photo } from "../ports";

const QUALITY = 0.92;
/** JPEG is much the quickest to write, but would turn a transparent background black. */
const MAY_BE_TRANSPARENT = /png|webp|avif/;

/** The photo's own URI if it is small enough, since encoding it again would only cost detail. */
export const shrink = async ({ uri, width, height, mimeType = "" }: Photo): Promise<string> => {
  if (width * height <= LIMITS.storedPixels) return uri;

  const context = ImageManipulator.manipulate(uri);
  // Some sources give the size before the photo is turned upright.
  const upright = await context.renderAsync();
  const scale = Math.sqrt(LIMITS.storedPixels / (upright.width * upright.height));
  const small = await context
    .resize({ width: Math.floor(upright.width * scale), height: Math.floor(upright.height * scale) })
    .renderAsync();
  const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const saved = await small.saveAsync({ format, compress: QUALITY });
  // A batch of decoded photos would fill the memory long before the garbage collector came round.
  for (const native of [context, upright, small]) native.release();
  return saved.uri;
};
