import { type GarmentFacts, isClothing } from "@penderie/core";
import sharp from "sharp";
import { findAnatomy } from "../anatomy/findAnatomy";
import { describeSticker } from "../garment/describe";
import { toRaster } from "../image/raster";
import type { Models } from "../models/runtime";
import type { ExtraAnalysis } from "./extras/extras";
import { readShoes } from "./extras/shoes/readShoes";
import { pack, unpack } from "./packing";
import { press, type Pressed } from "./press/press";

type GarmentAnalysis = Pressed | ExtraAnalysis;

export const analyseGarment = async (
  models: Models,
  { sticker, facts }: { sticker: Uint8Array; facts: GarmentFacts },
): Promise<Uint8Array> => {
  const raster = await toRaster(sharp(sticker));
  const analysis: GarmentAnalysis = isClothing(facts.category)
    ? await press(raster, await findAnatomy(models, raster, facts), facts)
    : {
        view: (await describeSticker(models, raster)).view,
        shoes: facts.category === "shoes" ? await readShoes(models, raster) : undefined,
      };
  return pack(analysis);
};

export const unpackGarment = (bytes: Uint8Array): GarmentAnalysis => unpack(bytes) as GarmentAnalysis;
