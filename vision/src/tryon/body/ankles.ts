import { bothSides, distance, type Point, type Sides, SIDES } from "../../geometry/point";
import { evenly } from "../../geometry/scalar";
import { unionOf, where } from "../../image/area";
import { isInside } from "../../image/mask";
import { findRegions } from "../../image/regions";
import type { Framed } from "./frame";
import { crossSection } from "./limb";

/** In units: how wide the opening of a shoe is, and how far the pose may have put an ankle from it. */
const OPENING = [0.05, 0.2];
const ASTRAY = 0.2;

/** The middle of each place where a trouser leg or tights go into a shoe, widest first. */
const shoeOpenings = ({ parts, unit }: Framed): Point[] => {
  const isLegwear = isInside(parts.bottom);
  const { regions } = findRegions(where(parts.shoes, (x, y) => Number(isLegwear(x, y - 5))));
  return regions
    .filter(({ box }) => box.width > OPENING[0] * unit && box.width < OPENING[1] * unit)
    .map(({ box }) => ({ x: box.left + box.width / 2, y: box.top + box.height / 2 }));
};

/** Under long trousers the pose puts the ankle too high. A leg has to go on until it meets its foot or shoe. */
const lowerOntoFoot = ({ parts, unit }: Framed, ankle: Point): Point => {
  const foot = unionOf(parts.shoes, parts.skin);
  for (const down of evenly(22, (t) => 0.42 * unit * t)) {
    const centre = { x: ankle.x, y: ankle.y + down };
    const section = crossSection(foot, centre, { x: 1, y: 0 }, 0.085 * unit);
    if (section) return { x: centre.x + section.shift, y: Math.max(ankle.y, centre.y - 0.03 * unit) };
    if (isInside(foot)(centre.x, centre.y - 0.03 * unit))
      return { x: centre.x, y: Math.max(ankle.y, centre.y - 0.06 * unit) };
  }
  return ankle;
};

/** Where feet overlap, the pose can put both ankles in one shoe. Each leg is given a shoe of its own. */
export const settleAnkles = (person: Framed): Sides<Point> => {
  const { pose, unit } = person;
  const lowered = bothSides((side) => lowerOntoFoot(person, pose.ankle[side]));
  const [one, other] = shoeOpenings(person);
  if (!other) return lowered;
  const gapTo = (shoes: Sides<Point>): number =>
    Math.hypot(...SIDES.map((side) => distance(shoes[side], pose.ankle[side])));
  const [shoes] = [
    { left: one, right: other },
    { left: other, right: one },
  ].sort((a, b) => gapTo(a) - gapTo(b));
  return bothSides((side) =>
    distance(shoes[side], lowered[side]) < ASTRAY * unit
      ? {
          x: shoes[side].x,
          y: Math.max(shoes[side].y - 0.02 * unit, Math.min(lowered[side].y, shoes[side].y + 0.08 * unit)),
        }
      : lowered[side],
  );
};
