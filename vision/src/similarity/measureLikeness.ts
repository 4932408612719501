import sharp from "sharp";
import { describeSticker } from "../garment/describe";
import { toRaster } from "../image/raster";
import type { Models } from "../models/runtime";
import type { Likeness } from "../types";

export const measureLikeness = async (models: Models, sticker: Uint8Array): Promise<Likeness> =>
  (await describeSticker(models, await toRaster(sharp(sticker)))).likeness;
