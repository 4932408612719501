import { noise } from "../../../geometry/noise";
import { pathAt } from "../../../geometry/path";
import { outward, type Side } from "../../../geometry/point";
import { bell, clamp, lerp, smoothStep } from "../../../geometry/scalar";
import type { Figure } from "../../body/figure";
import type { Field } from "../../draw/panel";
import type { Relief } from "../creases";

/** In units, from a narrow hem to a wide one: how far it drops round the foot, and how far it arches over it. */
const DROP = [0.035, 0.13] as const;
const ARCH = [0.04, 0.06] as const;
/** In units: the least of the foot that a hem leaves in sight. */
const CLEARANCE = 0.125;
/** In units, from ankle to sole. */
const UNSEEN_FOOT = 0.27;
/** In units: how far a hem laps over a shoe that stops it. */
const OVERLAP = 0.025;
/** The folds of a leg that rests on its foot: their height in units, and the shares of the leg that each takes and that all do. */
const STACK = { height: [0.011, 0.003], each: 0.058, all: 0.2 } as const;

/** `end` is the share of the way down the leg at which it lies, and `width` runs from 0, close, to 1. */
type Hem = { end: number; width: number; isCuffed: boolean };

/** How many pixels lower cloth falls at each place, and its folds in units by the share of the way down the leg. */
export type Break = { drop: Field; stack: Relief };

/** A hem rests on the instep, and the wider it is, the further it drops beside and behind the foot. */
const dropOf = ({ legs, pose, unit }: Figure, side: Side, { end, width, isCuffed }: Hem): Field => {
  const { axis, instep, lowestHem } = legs[side];
  const [ankle, hem] = [pathAt(axis, 1), pathAt(axis, end).y];
  const turn = instep ? clamp((pose.toe[side].x - ankle.x) / (0.3 * unit), -1, 1) : 0.5 * outward(side);
  const { stopsHem, sole } = { stopsHem: Infinity, sole: ankle.y + UNSEEN_FOOT * unit, ...instep };
  const ifNarrow = Math.min(isCuffed ? 0 : DROP[0] * unit, Math.max(stopsHem, ankle.y) + OVERLAP * unit - hem);
  const drop = Math.min(
    lerp(ifNarrow, DROP[1] * unit, isCuffed ? 0 : width),
    (lowestHem ?? sole - CLEARANCE * unit) - hem,
  );
  const rest = isCuffed ? 0 : clamp(drop, OVERLAP * unit, lerp(...ARCH, width) * unit);
  return (u, v) => drop * clamp(2 * v - 1) ** 1.5 - rest * bell(u, 0.5 + 0.4 * turn, 0.36) * v ** 12;
};

/** Spare length stacks up above a narrow hem in slanting folds. */
const stackOf =
  ({ end, width }: Hem, seed: number): Relief =>
  (x, t) => {
    const above = end - t;
    if (above > STACK.all) return 0;
    const phase = above / STACK.each + 0.75 * noise(0.75 * x + seed, (0.55 * above) / STACK.each + 0.37 * seed);
    const depth = smoothStep(STACK.all, 0.3 * STACK.all, above) * smoothStep(0, 0.03, above);
    return lerp(...STACK.height, width) * depth * (Math.abs(Math.sin(Math.PI * phase)) - 0.5);
  };

/** How a trouser leg that reaches its foot lies on it. */
export const breakOverFoot = (figure: Figure, side: Side, hem: Hem): Break => ({
  drop: hem.end > 1 ? dropOf(figure, side, hem) : () => 0,
  stack: hem.end > 1 || hem.isCuffed ? stackOf(hem, figure.pose.ankle[side].x) : () => 0,
});
