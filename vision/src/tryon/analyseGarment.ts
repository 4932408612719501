import { type GarmentFacts, isClothing } from "@penderie/core";
import sharp from "sharp";
import { findAnatomy } from "../anatomy/findAnatomy";
import { describeSticker } from "../garment/describe";
import { toRaster } from "../image/raster";
import type { Models } from "../models/runtime";
import type { View } from "../types";
import { pack, unpack } from "./packing";
import { press, type Pressed } from "./press/press";

type GarmentAnalysis = Pressed | { view: View };

export const analyseGarment = async (
  models: Models,
  { sticker, facts }: { sticker: Uint8Array; facts: GarmentFacts },
): Promise<Uint8Array> => {
  const raster = await toRaster(sharp(sticker));
  const analysis: GarmentAnalysis = isClothing(facts.category)
    ? await press(raster, await findAnatomy(models, raster, facts), facts)
    : { view: (await describeSticker(models, raster)).view };
  return pack(analysis);
};

export const unpackGarment = (bytes: Uint8Array): GarmentAnalysis => unpack(bytes) as GarmentAnalysis;
