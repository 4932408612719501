import { between, type Covers, direction, distance, dot, type Point, subtract } from "./point";
import { clamp, evenly } from "./scalar";
import { neighbours, profileAt, smoothSeries } from "./series";

export type Path = readonly Point[];

export const pathAt = (path: Path, t: number): Point => between(...neighbours(path, t));

export const pathLength = (path: Path): number =>
  path.reduce((length, point, index) => (index ? length + distance(path[index - 1], point) : 0), 0);

export const headingAt = (path: Path, t: number): Point => {
  const reach = 1 / (path.length - 1);
  return direction(pathAt(path, t - reach), pathAt(path, t + reach));
};

/** The same line through `count` points at equal distances. */
export const resamplePath = (path: Path, count: number): Point[] => {
  let length = 0;
  const travelled = path.map((point, index) => {
    length += distance(path[Math.max(0, index - 1)], point);
    return [length, index / (path.length - 1)] as const;
  });
  return evenly(count, (t) => pathAt(path, profileAt(travelled, t * length)));
};

export const smoothPath = (path: Path, spread: number): Point[] => {
  const [xs, ys] = (["x", "y"] as const).map((axis) =>
    smoothSeries(
      path.map((point) => point[axis]),
      spread,
    ),
  );
  return xs.map((x, index) => ({ x, y: ys[index] }));
};

/** How far along the segment its nearest point to `point` lies, from 0 to 1, and how far away that is. */
export const nearestOnSegment = (point: Point, from: Point, to: Point): { t: number; gap: number } => {
  const run = subtract(to, from);
  const t = clamp(dot(subtract(point, from), run) / (dot(run, run) || 1));
  return { t, gap: distance(point, between(from, to, t)) };
};

/** How far one can walk from a point while `holds` stays true, up to `limit`. */
export const march = (from: Point, along: Point, limit: number, holds: Covers): number => {
  let walked = 0;
  while (walked < limit && holds(from.x + along.x * (walked + 0.5), from.y + along.y * (walked + 0.5))) walked++;
  return Math.min(walked, limit);
};
