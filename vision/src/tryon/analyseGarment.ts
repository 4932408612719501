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
  if (isClothing(facts.category)) return pack(await press(raster, await findAnatomy(models, raster, facts), facts));
  const { view, likeness } = await describeSticker(models, raster);
  const shoes = facts.category === "shoes" ? await readShoes(models, raster, likeness) : undefined;
  return pack({ view, shoes } satisfies ExtraAnalysis);
};

export const unpackGarment = (bytes: Uint8Array): GarmentAnalysis => unpack(bytes) as GarmentAnalysis;
