import { byRow } from "../../geometry/byRow";
import { across, direction, distance, type Point } from "../../geometry/point";
import { bell } from "../../geometry/scalar";

/** A ridge of cloth with a furrow beside it, which starts full and runs out toward `to`. All is in units. */
export type Crease = { from: Point; to: Point; width: number; height: number; sag: number };

/** The height of cloth at a place on it. */
export type Relief = (x: number, y: number) => number;

/** In a crease's widths: where it no longer shows. */
const REACH = 2.8;

export const reliefOf = (creases: Crease[]): Relief => {
  const laid = creases.map(({ from, to, width, height, sag }) => {
    const along = direction(from, to);
    // The furrow lies under the ridge, where the light from above does not reach.
    const below = along.x < 0 ? across(along) : across(direction(to, from));
    const reach = Math.abs(to.y - from.y) / 2 + sag + 1.3 * REACH * width;
    return { from, along, below, level: (from.y + to.y) / 2, reach, length: distance(from, to), width, height, sag };
  });
  return byRow((y) => {
    const near = laid.filter(({ level, reach }) => Math.abs(y - level) < reach);
    return (x) => {
      let sum = 0;
      for (const { from, along, below, length, width, height, sag } of near) {
        const t = ((x - from.x) * along.x + (y - from.y) * along.y) / length;
        if (t <= 0 || t >= 1) continue;
        const aside =
          ((x - from.x) * below.x + (y - from.y) * below.y - 4 * sag * t * (1 - t)) / (width * (0.7 + 0.6 * t));
        if (aside < -REACH || aside > REACH) continue;
        sum += 6.75 * t * (1 - t) ** 2 * height * (bell(aside, -0.5, 1.1) - 0.8 * bell(aside, 0.8, 0.65));
      }
      return sum;
    };
  });
};
