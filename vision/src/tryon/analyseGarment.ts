import { type GarmentFacts, isClothing } from "@penderie/core";
import sharp from "sharp";
import type { Anatomy } from "../anatomy/anatomy";
import { findAnatomy } from "../anatomy/findAnatomy";
import { describeSticker } from "../garment/describe";
import { toRaster } from "../image/raster";
import type { Models } from "../models/runtime";
import type { View } from "../types";
import { pack, unpack } from "./packing";

type GarmentAnalysis = { anatomy: Anatomy } | { view: View };

export const analyseGarment = async (
  models: Models,
  { sticker, facts }: { sticker: Uint8Array; facts: GarmentFacts },
): Promise<Uint8Array> => {
  const raster = await toRaster(sharp(sticker));
  const analysis: GarmentAnalysis = isClothing(facts.category)
    ? { anatomy: await findAnatomy(models, raster, facts) }
    : { view: (await describeSticker(models, raster)).view };
  return pack(analysis);
};

export const unpackGarment = (bytes: Uint8Array): GarmentAnalysis => unpack(bytes) as GarmentAnalysis;
