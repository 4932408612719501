import { between, type Covers, direction, distance, type Point } from "./point";
import { clamp, evenly } from "./scalar";
import { indexBefore, profileAt, smoothSeries } from "./series";

export type Path = readonly Point[];

export const pathAt = (path: Path, t: number): Point => {
  const position = t * (path.length - 1);
  const index = indexBefore(position, path);
  return between(path[index], path[index + 1], position - index);
};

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
  const runX = to.x - from.x;
  const runY = to.y - from.y;
  const t = clamp(((point.x - from.x) * runX + (point.y - from.y) * runY) / (runX * runX + runY * runY || 1));
  return { t, gap: Math.sqrt((from.x + t * runX - point.x) ** 2 + (from.y + t * runY - point.y) ** 2) };
};

/** How far one can walk from a point while `holds` stays true, up to `limit`. */
export const march = (from: Point, along: Point, limit: number, holds: Covers): number => {
  let walked = 0;
  while (walked < limit && holds(from.x + along.x * (walked + 0.5), from.y + along.y * (walked + 0.5))) walked++;
  return Math.min(walked, limit);
};

/** How far one walks from a point to meet a shape; `limit` if it is not met by then. */
export const marchTo = (from: Point, along: Point, limit: number, shape: Covers): number =>
  march(from, along, limit, (x, y) => !shape(x, y));

/** How deep a point lies inside a closed outline. It is negative outside. */
export const depthWithin = (outline: Path, { x, y }: Point): number => {
  let [nearest, isWithin, from] = [Infinity, false, outline[outline.length - 1]];
  for (const to of outline) {
    const runX = to.x - from.x;
    const runY = to.y - from.y;
    const t = clamp(((x - from.x) * runX + (y - from.y) * runY) / (runX * runX + runY * runY || 1));
    nearest = Math.min(nearest, (from.x + t * runX - x) ** 2 + (from.y + t * runY - y) ** 2);
    if (from.y > y !== to.y > y && x < from.x + (runX * (y - from.y)) / runY) isWithin = !isWithin;
    from = to;
  }
  return (isWithin ? 1 : -1) * Math.sqrt(nearest);
};
