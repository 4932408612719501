import { noise } from "../../../geometry/noise";
import { bell, clamp, lerp, smoothStep } from "../../../geometry/scalar";

// An ankle boot as distances to its surface, in centimetres from the floor under the ankle: `x` runs aside, `y` up and `z` to the toe.

export const BOOT = { height: 14.5, sole: 0.85, heel: 2.6, toe: 19, back: -5.8 };

/** A rod with round ends. Each end is its height, its place along the foot and its radius. */
type Rod = readonly [from: readonly [number, number, number], to: readonly [number, number, number]];

// prettier-ignore
const RODS = {
  shaft: [[5.2, -1.4, 3.2], [BOOT.height + 2, 0.2, 3.85]],
  instep: [[7.6, 0.8, 3], [2.4, 8.5, 2.9]],
  footbed: [[4.2, -1.5, 3], [1.1, 9.5, 4]],
  toe: [[1.1, 9.5, 4], [1.6, 15.4, 2.6]],
} as const satisfies Record<string, Rod>;

const toRod = ([from, to]: Rod, x: number, y: number, z: number): number => {
  const rise = to[0] - from[0];
  const run = to[1] - from[1];
  const t = clamp(((y - from[0]) * rise + (z - from[1]) * run) / (rise * rise + run * run));
  return Math.sqrt(x * x + (y - from[0] - t * rise) ** 2 + (z - from[1] - t * run) ** 2) - lerp(from[2], to[2], t);
};

/** The nearer of two shapes, with a fillet of this size where they meet. */
const joined = (a: number, b: number, fillet: number): number =>
  Math.min(a, b) - Math.max(0, fillet - Math.abs(a - b)) ** 2 / (4 * fillet);

/** The height at which leather meets sole. */
const weltAt = (z: number): number => lerp(BOOT.heel, BOOT.sole, smoothStep(0, 10, z)) + 0.5 * smoothStep(13, 21, z);

export const toBoot = (x: number, y: number, z: number): number => {
  const welt = weltAt(z);
  // The sole is the leather's lowest outline, a little wider.
  const level = Math.max(y, welt);
  const foot = Math.min(toRod(RODS.footbed, x, level, z), toRod(RODS.toe, x, level, z));
  const last = joined(joined(toRod(RODS.shaft, x, level, z), toRod(RODS.instep, x, level, z), 1.6), foot, 0.8);
  const leather = Math.max(last, y - BOOT.height + 0.12 * z, welt - y);
  const tread = z < 1.5 ? 0 : welt - BOOT.sole;
  return Math.min(leather, Math.max(last - 0.25, y - welt, tread - y));
};

export const overWelt = (_x: number, y: number, z: number): number => y - weltAt(z);

/** Leather creases over the ankle and the ball of the foot. */
export const toCreasedBoot = (x: number, y: number, z: number): number =>
  toBoot(x, y, z) +
  (0.05 + 0.24 * bell(y, 9.5, 2.6) + 0.1 * bell(z, 10, 2)) *
    (noise(0.2 * x + 3.4, 0.5 * y - 0.32 * z) + 0.4 * noise(0.45 * x + 0.3 * y, 1.1 * y - 0.8 * z));
