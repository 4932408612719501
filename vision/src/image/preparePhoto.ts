import { LIMITS } from "@penderie/core";
import sharp, { type Sharp } from "sharp";
import type { Size } from "../geometry/box";
import { Refusal } from "../refusal";
import type { Encoded } from "../types";
import { openHeic } from "./heic";
import { encode } from "./raster";

// No two jobs share a picture, so the cache would only hold people's photos in memory.
sharp.cache(false);

/** How JPEG, PNG, WebP, and HEIC or AVIF begin. sharp would also open SVG, GIF and TIFF, which we never hand it. */
const SIGNATURES = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftyp(hei[cx]|hev[cx]|m[is]f1|avi[fs]))/s;

/** In pixels: the most that a WebP holds, and about the most that a phone draws. */
const LONGEST_SIDE = 16_383;

const storedSize = ({ width, height }: Size): Size => {
  const factor = Math.min(1, Math.sqrt(LIMITS.storedPixels / (width * height)), LONGEST_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.floor(width * factor)), height: Math.max(1, Math.floor(height * factor)) };
};

/** Screenshots carry an alpha channel that hides nothing. */
const isSeeThrough = async (image: Sharp): Promise<boolean> =>
  (await image.clone().toColourspace("srgb").extractChannel("alpha").raw().toBuffer()).includes(0);

const convert = async (upload: Uint8Array): Promise<Encoded> => {
  const header = await sharp(upload, { limitInputPixels: false }).metadata();
  if (header.width * header.height > LIMITS.uploadPixels) throw new Refusal("imageTooLarge");
  const image =
    header.compression === "hevc"
      ? await openHeic(upload, header.icc)
      : // Some phones write JPEGs with harmless warnings, which sharp refuses by default.
        sharp(upload, { autoOrient: true, failOn: "error" });
  // sharp would leave a 16-bit picture, such as an iPhone's screenshot, in Display P3.
  if (header.space === "rgb16") image.pipelineColourspace("srgb");
  const keepsAlpha = header.hasAlpha && (await isSeeThrough(image));
  image.resize({ ...storedSize(header.autoOrient), fit: "fill", kernel: "cubic" });
  return encode(
    keepsAlpha
      ? image.png({ compressionLevel: 2 })
      : image.flatten({ background: "white" }).jpeg({ quality: 92, optimiseCoding: false }),
  );
};

export const preparePhoto = async (upload: Uint8Array): Promise<Encoded> => {
  if (upload.length === 0) throw new Refusal("emptyFile");
  if (upload.length > LIMITS.uploadBytes) throw new Refusal("imageTooLarge");
  if (!SIGNATURES.test(String.fromCharCode(...upload.subarray(0, 12)))) throw new Refusal("unsupportedFormat");
  try {
    return await convert(upload);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("damagedImage");
  }
};
