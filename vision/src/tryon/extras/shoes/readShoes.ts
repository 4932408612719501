import { KINDS } from "@penderie/core";
import { readSquare } from "../../../garment/readSquare";
import { readShoeMaps } from "../../../garment/shoeMaps";
import { onWhite } from "../../../garment/squares";
import type { Raster } from "../../../image/raster";
import type { Models } from "../../../models/runtime";
import { type Shoe, traceShoes } from "./traceShoes";

/** Flat sandals get under a third of these odds of being filed as heels. */
const HEELED = 0.05;

export const readShoes = async (models: Models, sticker: Raster): Promise<Shoe[]> => {
  const { kind } = await readSquare(models, await onWhite(sticker));
  const isHeeled = kind[KINDS.indexOf("heels")] > HEELED;
  return traceShoes(await readShoeMaps(models, sticker)).map((shoe) => ({ ...shoe, isHeeled }));
};
