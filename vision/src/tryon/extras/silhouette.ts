import { marchTo } from "../../geometry/path";
import {
  across,
  bothSides,
  centreOf,
  dot,
  DOWN,
  outward,
  type Point,
  scale,
  SIDES,
  step,
  subtract,
  UP,
} from "../../geometry/point";
import { evenly, extentOf, lerp, mean } from "../../geometry/scalar";
import { dropSpikes, seriesAt, smoothSeries, tautOver } from "../../geometry/series";
import { smoothStrip, type Span, type Strip } from "../../geometry/strip";
import { inverseOf, isInside, type Mask, rowOf } from "../../image/mask";
import { keepRegions } from "../../image/regions";
import { pointsIn } from "../../image/shapes";

const STRIP_ROWS = 32;

/** The direction in which some points spread most. */
export const lengthwise = (points: Point[]): Point => {
  const centre = centreOf(points);
  const offsets = points.map((point) => subtract(point, centre));
  const angle =
    Math.atan2(mean(offsets.map(({ x, y }) => 2 * x * y)), mean(offsets.map(({ x, y }) => x * x - y * y))) / 2;
  return { x: Math.cos(angle), y: Math.sin(angle) };
};

/** Each row from its first pixel to its last. An empty row is a point in the middle. */
export const rowSpans = (mask: Mask): Span[] =>
  Array.from({ length: mask.height }, (_, y) => {
    const first = rowOf(mask, y).findIndex((cover) => cover > 0.3);
    const last = rowOf(mask, y).findLastIndex((cover) => cover > 0.3);
    const [left, right] = first < 0 ? [mask.width / 2, mask.width / 2] : [first, last + 1];
    return { left: { x: left, y: y + 0.5 }, right: { x: right, y: y + 0.5 } };
  });

/** How many pixels of each row are covered. */
export const rowAreas = (mask: Mask): number[] =>
  Array.from({ length: mask.height }, (_, y) => rowOf(mask, y).reduce((sum, cover) => sum + cover, 0));

/** What a shape encloses but does not cover. */
export const holesIn = (mask: Mask): Mask =>
  keepRegions(
    inverseOf(mask),
    ({ box }) => Math.min(box.left, box.top, mask.width - box.left - box.width, mask.height - box.top - box.height) > 0,
  );

/** Where the mask starts and ends in one column. */
export const columnOf = (mask: Mask, x: number): { top: number; bottom: number } => ({
  top: marchTo({ x, y: 0 }, DOWN, mask.height, isInside(mask)),
  bottom: mask.height - marchTo({ x, y: mask.height }, UP, mask.height, isInside(mask)),
});

/** Where the mask ends below each `u` of the way from one column to another. */
export const lowerEdge = (mask: Mask, from: number, to: number): ((u: number) => number) => {
  const bottoms = evenly(21, (u) => columnOf(mask, lerp(from, to, u)).bottom);
  const steady = smoothSeries(dropSpikes(bottoms, 1), 1.5);
  return (u) => seriesAt(steady, u) - 1.5;
};

/** The share of the mask's `points` that land on it again when mirrored in a line. */
export const symmetryAbout = (mask: Mask, points: Point[], through: Point, along: Point): number => {
  const [holds, normal] = [isInside(mask), across(along)];
  const matched = points.filter((point) => {
    const { x, y } = step(point, normal, -2 * dot(subtract(point, through), normal));
    return holds(x, y);
  });
  return matched.length / Math.max(1, points.length);
};

/** The same for the upright line through its middle. */
export const symmetryOf = (mask: Mask): number => symmetryAbout(mask, pointsIn(mask), { x: mask.width / 2, y: 0 }, UP);

/** The outline of some points, as spans across a direction. */
export const stripAlong = (points: Point[], along: Point): Strip => {
  const [start, end] = extentOf(points.map((point) => dot(point, along)));
  const rows = evenly(STRIP_ROWS, (): number[] => []);
  for (const point of points)
    rows[Math.round(((dot(point, along) - start) / (end - start || 1)) * (STRIP_ROWS - 1))].push(
      dot(point, across(along)),
    );
  const spans = rows.flatMap((row, at) => {
    const [left, right] = extentOf(row);
    const onAxis = scale(along, lerp(start, end, at / (STRIP_ROWS - 1)));
    return row.length ? [bothSides((side) => step(onAxis, across(along), { left, right }[side]))] : [];
  });
  // A strip needs two ends, even where the points have no length.
  return smoothStrip(spans.length > 1 ? spans : [...spans, ...spans], 1.5);
};

/** The share that a strip fills of a band stretched round it. `along` is the direction that it runs in. */
export const convexityOf = (strip: Strip, along: Point): number => {
  const reaches = SIDES.map((side) => strip.map((span) => outward(side) * dot(span[side], across(along))));
  return mean(reaches.flat()) / mean(reaches.flatMap(tautOver));
};
