import { byRow } from "../../geometry/byRow";
import { subtract } from "../../geometry/point";
import { arch, lerp, offCentre, smoothStep } from "../../geometry/scalar";
import { type Patch, spanAt, type Strip } from "../../geometry/strip";
import type { Figure } from "../body/figure";

/** How far the cloth's middle is spread and its sides squeezed by going round the body, from 0 (flat) to 1 (a tube). */
const ROUNDNESS = 0.55;

/** Where a place across the flat cloth is seen once it goes round the body. */
const seenAt = (u: number): number => lerp(u, u * u * (3 - 2 * u), ROUNDNESS);

/**
 * The place across the flat cloth to show at `u`, where there is `surplus` times as much cloth as outline. The middle
 * keeps its scale, and with it a print its shape, while the sides take up the rest.
 */
export const roundTrunk = (u: number, surplus: number): number => {
  const [seen, cubed] = [offCentre(seenAt(u)), surplus ** 3];
  return 0.5 + seen / (2 * Math.cbrt(cubed - (cubed - 1) * Math.abs(seen) ** 3));
};

export const limbTurn = (u: number): number => 0.95 * offCentre(seenAt(u));

/** A trunk is flatter in front than a limb. */
export const trunkTurn = (u: number): number => limbTurn(u) * lerp(0.85, 1, limbTurn(u) ** 2);

/** Shoulders face the sky or the ceiling, and are lighter than what hangs this many units below them. */
export const skyLight = (belowShoulders: number): number => lerp(1.09, 0.96, smoothStep(-0.2, 0.35, belowShoulders));

/** The shares of its light that a trunk loses beside the arms and under the chest, from and to so many units below the armpits. */
const TRUNK_SHADE = { sides: 0.2, underChest: 0.08, from: [-0.25, 0.25], to: [1.5, 0.6] } as const;

/** The light at a place across a trunk, from -1 to 1. Plain cloth without it looks cut out of paper. */
export const trunkLight = (x: number, belowArmpits: number): number => {
  const { sides, underChest, from, to } = TRUNK_SHADE;
  return 1 - smoothStep(...from, belowArmpits) * smoothStep(...to, belowArmpits) * (underChest + sides * x * x);
};

/** The camera is at about shoulder height, so the lower a hem is, the more it is seen from above and the rounder it looks. */
export const sagAt = ({ levels }: Figure, y: number): number =>
  lerp(0.055, 0.16, ((y - levels.shoulder) / (levels.ankle - levels.shoulder)) ** 3);

/** Fills an outline with cloth. A line round it sags in the middle, by these shares of its width at the top and the hem. */
export const wrap = (outline: Strip, [topSag, hemSag]: [number, number]): Patch =>
  byRow((v) => {
    const { left, right } = spanAt(outline, v);
    const run = subtract(right, left);
    const sag = lerp(topSag, hemSag, v * v);
    // No hem hangs quite level.
    const waver = 0.13 * v ** 3;
    return (u) => {
      const seen = seenAt(u);
      const arc = 1.4 * Math.sqrt(Math.max(0, arch(seen)) + 0.12) - 1.2;
      const dip = sag * (arc + waver * Math.sin(8 * u + outline[0].left.x));
      return { x: left.x + seen * run.x - dip * run.y, y: left.y + seen * run.y + dip * run.x };
    };
  });
