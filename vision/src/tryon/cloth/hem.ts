import {
  type Category,
  type GarmentFacts,
  HEM_LENGTHS,
  HEM_LENGTHS_BY_CATEGORY,
  type HemLength,
  type Kind,
} from "@penderie/core";
import type { UpperAnatomy } from "../../anatomy/anatomy";
import { pathLength } from "../../geometry/path";
import { SIDES } from "../../geometry/point";
import { clamp, lerp } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import type { Figure } from "../body/figure";
import type { Fit } from "./fit";

/** In units: the lowest that a piece of hip length ends. They differ, so that two hems do not make one line. */
const BELOW_HIP = { shortJacket: -0.03, top: 0.05, outer: 0.17 };
/** In units: the highest. */
const ABOVE_HIP = { top: 0.09, outer: 0.13 };
/** Shares of the way from crotch to knee. */
const LOWEST_ON_THIGH: Partial<Record<Kind, number>> = { skirt: 0.55, shorts: 0.76 };
const SHORT_JACKETS: Kind[] = ["denimJacket", "leatherJacket"];
/** From the neck over the shoulder to the cuff, against the way from the neck to the hips. */
const SLEEVE_SPAN = 1.19;
/** The share of the say that a sleeve has, and the most that it can lengthen a piece: one that was traced short must not make a coat. */
const BY_SLEEVE = { say: 0.75, most: 1.1 };

export const coversHips = (category: Category): boolean => category === "bottom" || category === "dress";

/** The highest and the lowest that a hem of each length may fall. */
export const hemRange = ({ levels, unit }: Figure, { category, kind, hemLength }: GarmentFacts): [number, number] => {
  const { waist, hip, crotch, knee, ankle } = levels;
  const belowHip = BELOW_HIP[category !== "outer" ? "top" : SHORT_JACKETS.includes(kind) ? "shortJacket" : "outer"];
  const ranges: Record<HemLength, [number, number]> = {
    waist: [waist - 0.02 * unit, lerp(waist, hip, 0.6)],
    hip: [hip - ABOVE_HIP[category === "outer" ? "outer" : "top"] * unit, hip + belowHip * unit],
    thigh: [
      coversHips(category) ? crotch + 0.16 * unit : hip + (belowHip + 0.03) * unit,
      lerp(crotch, knee, category === "top" ? 0.25 : (LOWEST_ON_THIGH[kind] ?? 0.68)),
    ],
    knee: [lerp(crotch, knee, category === "outer" ? 0.5 : 0.76), lerp(knee, ankle, kind === "shorts" ? -0.05 : 0.15)],
    calf: [lerp(knee, ankle, 0.25), lerp(knee, ankle, 0.65)],
    ankle: [ankle + 0.07 * unit, ankle + 0.1 * unit],
  };
  const filed = HEM_LENGTHS.indexOf(hemLength ?? (coversHips(category) ? "knee" : "hip"));
  // A dress that is moved to the tops is the longest of them, and a top that is moved to the dresses the shortest.
  const lengths = HEM_LENGTHS_BY_CATEGORY[category];
  return ranges[lengths.findLast((length) => HEM_LENGTHS.indexOf(length) <= filed) ?? lengths[0]];
};

/**
 * The figure's pixels to each of the sticker's, down the length of a piece. On a hanger it collapses to far less than
 * its width, so `byWidth` makes a coat of a jacket. Long sleeves keep their length however they hang.
 */
export const lengthScale = (
  { levels, neck }: Figure,
  { anatomy, facts }: { anatomy: UpperAnatomy; facts: GarmentFacts },
  byWidth: number,
): number => {
  const span = Math.max(
    ...SIDES.map((side) =>
      pathLength([anatomy.neck[side], ...(anatomy.sleeves[side] ?? []).map(({ outer }) => outer)]),
    ),
  );
  if (!span || anatomy.hidesSleeves || facts.sleeveLength !== "long") return byWidth;
  const bySleeve = (SLEEVE_SPAN * (levels.hip - middleOf(neck.base).y)) / span;
  return lerp(byWidth, Math.min(bySleeve, BY_SLEEVE.most * byWidth), BY_SLEEVE.say);
};

/** The photo's proportions place the hem, within the length that the garment is filed under. */
export const hemLevel = (figure: Figure, facts: GarmentFacts, fit: Fit, proportionate: number): number => {
  const { levels, unit } = figure;
  const highest = coversHips(facts.category) ? levels.crotch + 0.06 * unit : levels.waist - 0.08 * unit;
  const filed = clamp(proportionate, ...hemRange(figure, facts));
  return clamp(filed + fit.lengthen * unit, highest, levels.ankle + 0.12 * unit);
};
