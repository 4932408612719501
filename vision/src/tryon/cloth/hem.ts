import { type Category, type GarmentFacts, HEM_LENGTHS_BY_CATEGORY, type HemLength, type Kind } from "@penderie/core";
import { clamp, lerp } from "../../geometry/scalar";
import type { Figure } from "../body/figure";
import type { Fit } from "./fit";

/** In units: the lowest that a piece of hip length ends. They differ, so that two hems do not make one line. */
const BELOW_HIP = { shortJacket: -0.03, top: 0.05, outer: 0.11 };
const SHORT_JACKETS: Kind[] = ["denimJacket", "leatherJacket"];
/** In units. Coats come in every length between the filed ones, so one whose proportions are out by more than usual is given leeway. */
const USUAL_MISFIT = [-0.1, 0.33] as const;
const MOST_LEEWAY = 0.25;

const coversHips = (category: Category): boolean => category === "bottom" || category === "dress";

/** The highest and the lowest that a hem of each length may fall. */
export const hemRange = ({ levels, unit }: Figure, { category, kind, hemLength }: GarmentFacts): [number, number] => {
  const { waist, hip, crotch, knee, ankle } = levels;
  const belowHip = BELOW_HIP[category !== "outer" ? "top" : SHORT_JACKETS.includes(kind) ? "shortJacket" : "outer"];
  const ranges: Record<HemLength, [number, number]> = {
    waist: [waist - 0.02 * unit, lerp(waist, hip, 0.6)],
    hip: [hip + (belowHip - 0.18) * unit, hip + belowHip * unit],
    thigh: [
      coversHips(category) ? crotch + 0.16 * unit : hip + 0.08 * unit,
      lerp(crotch, knee, kind === "skirt" ? 0.55 : 0.72),
    ],
    knee: [lerp(crotch, knee, 0.7), lerp(knee, ankle, 0.15)],
    calf: [lerp(knee, ankle, 0.25), lerp(knee, ankle, 0.65)],
    ankle: [ankle + 0.07 * unit, ankle + 0.1 * unit],
  };
  const fitting = HEM_LENGTHS_BY_CATEGORY[category].find((length) => length === hemLength);
  return ranges[fitting ?? (coversHips(category) ? "knee" : "hip")];
};

/** The photo's proportions place the hem, within the length that the garment is filed under. */
export const hemLevel = (figure: Figure, facts: GarmentFacts, fit: Fit, proportionate: number): number => {
  const { levels, unit } = figure;
  const highest = coversHips(facts.category) ? levels.crotch + 0.08 * unit : levels.waist - 0.08 * unit;
  const filed = clamp(proportionate, ...hemRange(figure, facts));
  const misfit = facts.category === "outer" ? (proportionate - filed) / unit : 0;
  const leeway = clamp(
    misfit - clamp(misfit, ...USUAL_MISFIT),
    filed > levels.crotch ? -MOST_LEEWAY / 2 : 0,
    MOST_LEEWAY,
  );
  return clamp(filed + (leeway + fit.lengthen) * unit, highest, levels.ankle + 0.12 * unit);
};
