import type { UpperAnatomy } from "../../anatomy/anatomy";
import { noise } from "../../geometry/noise";
import { outward, SIDES } from "../../geometry/point";
import { evenly, lerp, mean, smoothStep } from "../../geometry/scalar";
import type { Panel } from "../draw/panel";
import { type Clothing, coveredBy } from "./clothing";

/** The share of the flat width by which each front of an open outer falls back. */
const OPENING = 0.125;

/** Parts the two fronts of an outer, less whatever they already stand apart in its photo; or draws them together. */
export const partFronts = (
  closed: Panel,
  piece: Clothing<UpperAnatomy>,
  chestShare: number,
  isOpen: boolean,
): Panel[] => {
  const isLining = coveredBy(piece.anatomy.insideMask, piece.size);
  const probes = evenly(5, (v) => evenly(41, (u) => closed.source(u, lerp(chestShare, 0.9, v)))).flat();
  const alreadyOpen = mean(probes.map(({ x, y }) => Number(isLining(x, y)))) / 2;
  const opening = isOpen ? Math.max(0, OPENING - alreadyOpen) : -1.5 * alreadyOpen;
  if (Math.abs(opening) < 0.01) return [closed];
  return SIDES.map((side) => {
    const flatU = (u: number): number => (side === "left" ? u : u + 1) / 2;
    const wornU = (u: number, v: number): number => {
      const toFront = 1 - Math.abs(2 * flatU(u) - 1);
      const belowCollar = smoothStep(0.25 * chestShare, 0.75 * chestShare, v);
      const waver = 0.2 * noise(3.1 * v, 3.7 + 2 * outward(side) + piece.size.width);
      const parted = opening * (isOpen ? 1 : belowCollar) * (lerp(0.75, 1.2, v) + waver);
      // A collar parts too, but its sides stay against the neck.
      return flatU(u) + outward(side) * parted * toFront ** lerp(3, 1.5, belowCollar);
    };
    const follow =
      <T>(field: (u: number, v: number) => T) =>
      (u: number, v: number): T =>
        field(wornU(u, v), v);
    return {
      source: (u, v) => closed.source(flatU(u), v),
      target: follow(closed.target),
      turn: closed.turn && follow(closed.turn),
      relief: closed.relief && follow(closed.relief),
      opacity: closed.opacity && follow(closed.opacity),
    };
  });
};
