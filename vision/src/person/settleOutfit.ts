import { areaOf } from "../image/mask";
import type { Raster } from "../image/raster";
import { anyOf } from "./parseParts";
import type { Parts } from "./person";
import { shareByColour } from "./shareByColour";

export const GARMENTS = ["top", "outer", "bottom", "dress"] as const;
type Garment = (typeof GARMENTS)[number];

/** What people wear together, with a cost for each further piece: the cloth must show that it is there. */
const OUTFITS: [worn: Garment[], cost: number][] = [
  [["top"], 0],
  [["outer"], 0],
  [["bottom"], 0],
  [["dress"], 0.9],
  [["top", "bottom"], 1],
  // An outer nearly always has a top under it, so a narrow strip of one is enough.
  [["outer", "bottom"], 1.25],
  [["outer", "top"], 1],
  [["dress", "top"], 2],
  [["dress", "bottom"], 3],
  [["outer", "dress"], 2],
  [["outer", "top", "bottom"], 1.3],
  [["outer", "dress", "bottom"], 4],
];
/** Per pixel of cloth, in the units of `regret`. */
const PIECE_COST = 0.025;
/** A preference up to this strong, as a log ratio, is the head wavering within one garment, and counts for little. */
const WAVERING = 1.6;
const WAVERING_WEIGHT = 0.06;
const SAMPLE_EVERY = 37;
/** A tie or belt smaller than this share of the cloth is a stripe or a waistband, and would leave a hole in it. */
const LEAST_TRIM_SHARE = 0.01;
const TRIMS = ["neckwear", "belt"] as const;

/** How strongly the cloth's pixels, on average, would rather be a garment that the outfit lacks. */
const regret = (parts: Parts, worn: Garment[]): number => {
  let [total, count] = [0, 0];
  for (let index = 0; index < parts.top.data.length; index += SAMPLE_EVERY) {
    let [cloth, best, bestWorn] = [0, 0, 1e-3];
    for (const garment of GARMENTS) {
      const likelihood = parts[garment].data[index];
      cloth += likelihood;
      best = Math.max(best, likelihood);
      if (worn.includes(garment)) bestWorn = Math.max(bestWorn, likelihood);
    }
    if (cloth < 0.5) continue;
    const preference = Math.log(best / bestWorn);
    total += WAVERING_WEIGHT * preference + Math.max(0, preference - WAVERING);
    count++;
  }
  return count && total / count;
};

/** Decides what is worn as a whole, then gives each pixel of cloth to one of those garments. */
export const settleOutfit = (parts: Parts, view: Raster): void => {
  const costs = OUTFITS.map(([worn, cost]) => regret(parts, worn) + PIECE_COST * cost);
  const [worn] = OUTFITS[costs.indexOf(Math.min(...costs))];
  const leastArea = LEAST_TRIM_SHARE * areaOf(anyOf(parts, GARMENTS));
  const misread = TRIMS.filter((trim) => areaOf(parts[trim]) < leastArea);
  const cloth = anyOf(parts, [...GARMENTS, ...misread]);
  for (const part of [...GARMENTS.filter((garment) => !worn.includes(garment)), ...misread]) parts[part].data.fill(0);
  shareByColour(
    cloth,
    worn.map((garment) => parts[garment]),
    view,
  );
};
