import type { Kind } from "@penderie/core";
import { march, pathAt } from "../../../geometry/path";
import { across, dot, type Point, scale, step } from "../../../geometry/point";
import { evenly, lerp, mean, smoothStep } from "../../../geometry/scalar";
import { dropSpikes, type Profile, profileAt, seriesAt, smoothSeries } from "../../../geometry/series";
import type { Patch } from "../../../geometry/strip";
import { isInside, type Mask } from "../../../image/mask";
import { offCentre } from "../prop";
import { extentOf, indexOfLargest, pointsOf } from "../silhouette";
import type { Shoe } from "./findShoe";

/** In radians: the most that a sole slants in its photo. */
const MOST_SLANT = 0.6;
/** As shares of the picture's width: what is this near the floor touches it, and up to this height is the nearer shoe. */
const TOUCHING = 0.025;
const NEARER_SHOE = 0.14;
/** As a share of the picture's width: a shorter sole points at the camera, or is none. */
const SHORTEST_SOLE = 0.5;
/** From heel to toe, the most of a shoe's length that its side is tall. Above that may be the other shoe. */
// prettier-ignore
const TALLEST: Profile = [[0, 0.3], [0.4, 0.36], [0.7, 0.25], [0.9, 0.18], [1, 0.12]];
/** As a share of a shoe's length. */
const SOLE = 0.07;
/** As a share of the picture's width: looking down on boots adds about this to their height. */
const SEEN_FROM_ABOVE = 0.3;
const COLUMNS = 24;

/** The floor's height, and how far along it the points within `reach` of it go. */
const footprint = (points: Point[], along: Point, reach: number): { floor: number; from: number; to: number } => {
  const heights = points.map((point) => dot(point, across(along)));
  const [floor] = extentOf(heights);
  const [from, to] = extentOf(points.filter((_, at) => heights[at] < floor + reach).map((point) => dot(point, along)));
  return { floor, from, to };
};

/** The direction of the floor: that of the longest line that the outline rests on. */
const findFloor = (points: Point[], reach: number): Point => {
  const headings = evenly(25, (t) => ({
    x: Math.cos(MOST_SLANT * offCentre(t)),
    y: Math.sin(MOST_SLANT * offCentre(t)),
  }));
  const footings = headings.map((along) => footprint(points, along, reach));
  return headings[indexOfLargest(footings.map(({ from, to }) => to - from))];
};

/** Picks the nearer shoe out of a photo taken from the side, and mirrors its flank into a view from above. */
export const findFlank = (mask: Mask, kind: Kind): Shoe | null => {
  const points = pointsOf(mask).filter((_, at) => at % 3 === 0);
  const along = findFloor(points, TOUCHING * mask.width);
  const { floor, from, to } = footprint(points, along, NEARER_SHOE * mask.width);
  const [up, length, holds] = [across(along), to - from, isInside(mask)];
  if (length < SHORTEST_SOLE * mask.width) return null;

  const columns = evenly(COLUMNS, (t) => {
    const onFloor = step(scale(along, lerp(from, to, lerp(0.02, 0.98, t))), up, floor);
    const base = step(onFloor, up, march(onFloor, up, length / 2, (x, y) => !holds(x, y)) + 2);
    return { onFloor, rise: dot(base, up) - floor, height: march(base, up, 2 * length, holds) };
  });
  const topOf = (some: typeof columns): number => mean(some.map(({ rise, height }) => rise + height));
  if (topOf(columns.slice(0, COLUMNS / 3)) < topOf(columns.slice(-COLUMNS / 3))) columns.reverse();
  const [rises, heights] = (["rise", "height"] as const).map((name) =>
    smoothSeries(
      dropSpikes(
        columns.map((column) => column[name]),
        1,
      ),
      1,
    ),
  );
  const above = (v: number, height: number): Point =>
    step(
      pathAt(
        columns.map(({ onFloor }) => onFloor),
        v,
      ),
      up,
      seriesAt(rises, v) + height,
    );
  const mirrored: Patch = (u, v) => {
    const top = Math.min(0.92 * seriesAt(heights, v), profileAt(TALLEST, v) * length);
    return above(v, lerp(top, Math.min(SOLE * length, top / 2), Math.abs(offCentre(u))));
  };
  // Down the side of the shaft, and then along a narrow line to the toe, which a wide one would shear.
  const downShaft: Patch = (u, v) => {
    const toToe = lerp(0.3, 0.85, smoothStep(0.6, 1, v)) + lerp(0.13, 0.015, smoothStep(0.5, 0.7, v)) * offCentre(u);
    return above(toToe, lerp(seriesAt(heights, 0.3), SOLE * length, v));
  };
  return {
    photo: kind === "boots" ? downShaft : mirrored,
    sole: (u, v) => above(lerp(0.6, 0.9, u), v * 0.6 * SOLE * length),
    shaft: mask.height / mask.width - SEEN_FROM_ABOVE,
  };
};
