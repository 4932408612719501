import type { Category, GarmentFacts } from "@penderie/core";
import type { Raster } from "../image/raster";
import type { Models } from "../models/runtime";
import { packLikeness } from "../similarity/likeness";
import type { Likeness, View } from "../types";
import { chooseFacts, likeliest, oddsOfCategory } from "./chooseFacts";
import { readBothWays, type Reading, readSquare } from "./readSquare";
import { settleSleeves } from "./settleSleeves";
import { inPlace, onWhite, type Outline } from "./squares";

export type Description = {
  facts: GarmentFacts;
  /** The clockwise turns that make the sticker upright. */
  quarterTurns: number;
  view: View;
  likeness: Likeness;
  /** The probability that this is something to wear. */
  isGarment: number;
  /** The probability that the outline of a worn piece does not hold two. */
  isOnePiece: number;
};

const VIEWS: View[] = ["front", "above", "side"];
const QUARTER_TURNS = [1, 2, 3];

/** Each turn that is tried costs a reading, so none follows one that is this likely to be upright. */
const SURELY_UPRIGHT = 0.9;
/** Turning an upright piece is far worse than leaving a sideways one: a turn must gain this much, and reach these odds. */
const WORTH_TURNING = { gain: 1.5, odds: 0.45 };

/** A piece on its side that passes for upright is still hard to put in a category. */
const clarityOf = (reading: Reading): number =>
  reading.turns[0] * oddsOfCategory(chooseFacts(reading).category, reading);

const looksUpright = (reading: Reading): boolean => {
  const { category } = chooseFacts(reading);
  const hasAWayUp = category !== "accessory" && (category !== "shoes" || likeliest(VIEWS, reading.view) !== "above");
  return hasAWayUp && reading.turns[0] > WORTH_TURNING.odds;
};

const readUpright = async (models: Models, sticker: Raster): Promise<{ reading: Reading; quarterTurns: number }> => {
  const readTurned = async (quarterTurns: number) => ({
    reading: await readSquare(models, await onWhite(sticker, quarterTurns)),
    quarterTurns,
  });
  const asItLies = await readTurned(0);
  const odds = asItLies.reading.turns;
  const toBeat = WORTH_TURNING.gain * clarityOf(asItLies.reading);
  let best = asItLies;
  for (const quarterTurns of QUARTER_TURNS.toSorted((a, b) => odds[b] - odds[a])) {
    if (best.reading.turns[0] >= SURELY_UPRIGHT || toBeat >= 1) break;
    const turned = await readTurned(quarterTurns);
    if (looksUpright(turned.reading) && clarityOf(turned.reading) > Math.max(toBeat, clarityOf(best.reading)))
      best = turned;
  }
  return best;
};

const describe = (reading: Reading, quarterTurns: number, wornAs?: Category): Description => ({
  facts: chooseFacts(reading, wornAs),
  quarterTurns,
  view: likeliest(VIEWS, reading.view),
  likeness: packLikeness(reading),
  isGarment: reading.wearable[1],
  isOnePiece: reading.pieces[0],
});

/** Files a trimmed sticker, whichever way it lies. */
export const describeSticker = async (models: Models, sticker: Raster): Promise<Description> => {
  const upright = await readUpright(models, sticker);
  return describe(await settleSleeves(models, sticker, upright), upright.quarterTurns);
};

/** Files a trimmed piece cut off a person, who keeps it upright and hints at its category. */
export const describeWornPiece = async (models: Models, sticker: Raster, wornAs: Category): Promise<Description> =>
  describe(await readSquare(models, await onWhite(sticker)), 0, wornAs);

/** Files a piece of an outfit without cutting it off its wearer. */
export const describeInPlace = async (
  models: Models,
  photo: Raster,
  piece: Outline,
  wornAs?: Category,
): Promise<Description> => describe(await readBothWays(models, inPlace(photo, piece)), 0, wornAs);
