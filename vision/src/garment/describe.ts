import type { Category, GarmentFacts } from "@penderie/core";
import { type Raster, toRaster, toSharp } from "../image/raster";
import type { Models } from "../models/runtime";
import { packLikeness } from "../similarity/likeness";
import type { Likeness, View } from "../types";
import { chooseFacts, likeliest } from "./chooseFacts";
import { type Reading, readSquare, toSquare } from "./readSticker";

export type Description = {
  facts: GarmentFacts;
  /** The clockwise turns that make the sticker upright. */
  quarterTurns: number;
  view: View;
  likeness: Likeness;
  /** The probability that this is something to wear. */
  isGarment: number;
};

const VIEWS: View[] = ["front", "above", "side"];
const QUARTER_TURNS = [0, 1, 2, 3];

/** A piece at least this likely to be upright is read only once. */
const SURELY_UPRIGHT = 0.8;
/** Turning an upright piece is far worse than leaving a sideways one, so a turn must add this much to those odds. */
const LEAST_GAIN = 0.5;

const hasAWayUp = (reading: Reading): boolean => {
  const { category } = chooseFacts(reading);
  return category !== "accessory" && (category !== "shoes" || likeliest(VIEWS, reading.view) !== "above");
};

const readUpright = async (models: Models, square: Raster): Promise<{ reading: Reading; quarterTurns: number }> => {
  const reading = await readSquare(models, square);
  const asItLies = { reading, quarterTurns: 0 };
  if (reading.turns[0] >= SURELY_UPRIGHT) return asItLies;
  const quarterTurns = likeliest(QUARTER_TURNS, reading.turns, QUARTER_TURNS.slice(1));
  const turned = await readSquare(models, await toRaster(toSharp(square).rotate(90 * quarterTurns)));
  const isBetter = turned.turns[0] - reading.turns[0] > LEAST_GAIN && hasAWayUp(turned);
  return isBetter ? { reading: turned, quarterTurns } : asItLies;
};

const describe = (reading: Reading, quarterTurns: number, wornAs?: Category): Description => ({
  facts: chooseFacts(reading, wornAs),
  quarterTurns,
  view: likeliest(VIEWS, reading.view),
  likeness: packLikeness(reading),
  isGarment: reading.wearable[1],
});

/** Files a trimmed sticker, whichever way it lies. */
export const describeSticker = async (models: Models, sticker: Raster): Promise<Description> => {
  const { reading, quarterTurns } = await readUpright(models, await toSquare(sticker));
  return describe(reading, quarterTurns);
};

/** Files a trimmed piece cut off a person, who keeps it upright and hints at its category. */
export const describeWornPiece = async (models: Models, sticker: Raster, wornAs: Category): Promise<Description> =>
  describe(await readSquare(models, await toSquare(sticker)), 0, wornAs);
