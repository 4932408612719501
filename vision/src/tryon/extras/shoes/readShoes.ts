import { readShoeMaps } from "../../../garment/shoeMaps";
import type { Raster } from "../../../image/raster";
import type { Models } from "../../../models/runtime";
import { type Shoe, traceShoes } from "./traceShoes";

export const readShoes = async (models: Models, sticker: Raster): Promise<Shoe[]> =>
  traceShoes(await readShoeMaps(models, sticker));
