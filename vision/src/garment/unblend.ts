import { COLOURS } from "@penderie/core";
import { clamp, lerp, smoothStep } from "../geometry/scalar";
import type { Raster } from "../image/raster";
import { oddsOf } from "../similarity/odds";
import { deviationOf } from "../similarity/tints";
import { colourShares } from "./colourShares";
import type { Reading } from "./readSquare";

/** The deviation of a piece's pixels, in CIELAB units, up to which it has one colour and from which it has several. */
const VARIETY = { one: 6, several: 16 };
/** A name keeps its odds on this much of a piece. Light can hide a colour, so none counts as less than the least. */
const SHARE = { fair: 0.5, least: 0.005 };
/** What is left of the odds of multicolour on plain cloth, whose other colours are a sole, a trim or a picture. */
const PLAIN_YET_MULTICOLOUR = 0.3;

/** Folds and shadows vary the lightness of any cloth, so it counts half. */
const varietyOf = (reading: Reading): number => {
  const [lightness, redness, yellowness] = deviationOf(reading);
  return Math.hypot(lightness / 2, redness, yellowness);
};

/**
 * The head sees averages, in which navy and pink make purple. On a piece of several colours, each name's odds are
 * weighed by how much of the piece really has that colour.
 */
export const unblend = (reading: Reading, sticker: Raster): Reading => {
  const strength = smoothStep(VARIETY.one, VARIETY.several, varietyOf(reading));
  if (strength === 0) return reading;
  const weights = colourShares(sticker).map((share) => clamp(share, SHARE.least, SHARE.fair) / SHARE.fair);
  const plainCloth = oddsOf({ pattern: ["plain", "graphic"] }, reading);
  weights[COLOURS.indexOf("multicolour")] = lerp(1, PLAIN_YET_MULTICOLOUR, plainCloth);
  const weighed = reading.colour.map((odds, place) => odds * weights[place] ** strength);
  const total = weighed.reduce((sum, odds) => sum + odds);
  return { ...reading, colour: weighed.map((odds) => odds / total) };
};
