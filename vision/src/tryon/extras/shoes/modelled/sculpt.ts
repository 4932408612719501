/**
 * A form, as the distance to its surface. Places are in centimetres from the floor under the ankle: `x` runs toward the
 * other foot, `y` up and `z` to the toe.
 */
export type Form = (x: number, y: number, z: number) => number;

type Ball = readonly [x: number, y: number, z: number, radius: number];

/** A rod with round ends. Every line of sight asks it many times, so it calls no helper. */
export const rod = ([x0, y0, z0, r0]: Ball, [x1, y1, z1, r1]: Ball): Form => {
  const [dx, dy, dz, swell] = [x1 - x0, y1 - y0, z1 - z0, r1 - r0];
  const perSquare = 1 / (dx * dx + dy * dy + dz * dz);
  return (x, y, z) => {
    const along = ((x - x0) * dx + (y - y0) * dy + (z - z0) * dz) * perSquare;
    const t = along < 0 ? 0 : along > 1 ? 1 : along;
    const aside = x - x0 - t * dx;
    const above = y - y0 - t * dy;
    const ahead = z - z0 - t * dz;
    return Math.sqrt(aside * aside + above * above + ahead * ahead) - r0 - t * swell;
  };
};

/** The nearer of two forms, with a fillet of this size where they meet. */
export const joined = (a: number, b: number, fillet: number): number => {
  const overlap = fillet - Math.abs(a - b);
  return (a < b ? a : b) - (overlap > 0 ? (overlap * overlap) / (4 * fillet) : 0);
};
