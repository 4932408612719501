import { clamp, lerp } from "../../../../geometry/scalar";

/**
 * A form, as the distance to its surface. Places are in centimetres from the floor under the ankle: `x` runs toward the
 * other foot, `y` up and `z` to the toe.
 */
export type Form = (x: number, y: number, z: number) => number;

type Ball = readonly [x: number, y: number, z: number, radius: number];

/** A rod with round ends. */
export const rod = ([x0, y0, z0, r0]: Ball, [x1, y1, z1, r1]: Ball): Form => {
  const [dx, dy, dz] = [x1 - x0, y1 - y0, z1 - z0];
  const squared = dx * dx + dy * dy + dz * dz;
  return (x, y, z) => {
    const t = clamp(((x - x0) * dx + (y - y0) * dy + (z - z0) * dz) / squared);
    return Math.sqrt((x - x0 - t * dx) ** 2 + (y - y0 - t * dy) ** 2 + (z - z0 - t * dz) ** 2) - lerp(r0, r1, t);
  };
};

/** The nearer of two forms, with a fillet of this size where they meet. */
export const joined = (a: number, b: number, fillet: number): number =>
  Math.min(a, b) - Math.max(0, fillet - Math.abs(a - b)) ** 2 / (4 * fillet);
