import type { Box } from "../../geometry/box";
import { march } from "../../geometry/path";
import { across, dot, type Point, step, subtract } from "../../geometry/point";
import { evenly, lerp } from "../../geometry/scalar";
import { dropSpikes, seriesAt, smoothSeries } from "../../geometry/series";
import type { Span } from "../../geometry/strip";
import { isInside, type Mask } from "../../image/mask";

export const pointsOf = ({ data, width }: Mask): Point[] => {
  const points: Point[] = [];
  data.forEach((cover, index) => {
    if (cover > 0.5) points.push({ x: (index % width) + 0.5, y: Math.floor(index / width) + 0.5 });
  });
  return points;
};

const rowOf = ({ data, width }: Mask, y: number): Float32Array => data.subarray(y * width, (y + 1) * width);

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

/** Where the mask ends below each `u` of the way from one column to another. */
export const lowerEdge = (mask: Mask, from: number, to: number): ((u: number) => number) => {
  const holds = isInside(mask);
  const gaps = evenly(21, (u) =>
    march({ x: lerp(from, to, u), y: mask.height }, { x: 0, y: -1 }, mask.height, (x, y) => !holds(x, y)),
  );
  const steady = smoothSeries(dropSpikes(gaps, 1), 1.5);
  return (u) => mask.height - seriesAt(steady, u) - 1.5;
};

export const indexOfLargest = (values: number[]): number => values.indexOf(Math.max(...values));

/** The share of the mask's `points` that land on it again when mirrored in a line. */
export const symmetryAbout = (mask: Mask, points: Point[], through: Point, along: Point): number => {
  const [holds, normal] = [isInside(mask), across(along)];
  const matched = points.filter((point) => {
    const { x, y } = step(point, normal, -2 * dot(subtract(point, through), normal));
    return holds(x, y);
  });
  return matched.length / Math.max(1, points.length);
};

/** The largest upright rectangle that is all material. */
export const findSwatch = ({ data, width, height }: Mask): Box => {
  const runs = new Int32Array(width);
  let best = { left: width >> 1, top: height >> 1, width: 1, height: 1 };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      runs[x] = data[y * width + x] > 0.5 ? runs[x] + 1 : 0;
      for (let left = x, run = runs[x]; left >= 0 && runs[left] > 0; left--) {
        run = Math.min(run, runs[left]);
        if (run * (x - left + 1) > best.width * best.height)
          best = { left, top: y - run + 1, width: x - left + 1, height: run };
      }
    }
  }
  return best;
};
