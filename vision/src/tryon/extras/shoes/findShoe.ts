import type { Kind } from "@penderie/core";
import { across, bothSides, dot, type Point, scale, step, subtract } from "../../../geometry/point";
import { evenly, lerp, mean } from "../../../geometry/scalar";
import { smoothStrip, spanAt, type Strip, widthOf } from "../../../geometry/strip";
import { isInside, type Mask } from "../../../image/mask";
import { indexOfLargest, pointsOf, symmetryAbout } from "../silhouette";

/** One shoe in its photo, from heel to toe. `slimness` is its length over its width. */
export type Shoe = { strip: Strip; slimness: number };

const ROWS = 32;
/** Less symmetric than this, one shoe hides part of the other, or they are seen from the side. */
const LEAST_SYMMETRY = 0.8;
/** No pair standing side by side is this slim. */
const LONE_SHOE_SLIMNESS = 2.1;
/** Most people point the toes at the camera, so the top must be this much wider to be taken for the toe. */
const TOE_UP_WIDENING = 0.14;

const extentOf = (values: number[]): [number, number] =>
  values.reduce<[number, number]>(
    ([low, high], value) => [Math.min(low, value), Math.max(high, value)],
    [Infinity, -Infinity],
  );

const outline = (points: Point[], along: Point): Shoe => {
  const [start, end] = extentOf(points.map((point) => dot(point, along)));
  const rows = evenly(ROWS, (): number[] => []);
  for (const point of points)
    rows[Math.round(((dot(point, along) - start) / (end - start || 1)) * (ROWS - 1))].push(dot(point, across(along)));
  const spans = rows.flatMap((row, at) => {
    const [left, right] = extentOf(row);
    const onAxis = scale(along, lerp(start, end, at / (ROWS - 1)));
    return row.length ? [bothSides((side) => step(onAxis, across(along), { left, right }[side]))] : [];
  });
  return { strip: smoothStrip(spans, 1.5), slimness: (end - start) / Math.max(...spans.map(widthOf)) };
};

type Axis = { along: Point; symmetry: number; isLone: boolean };

/** A lone shoe's length, or the line that mirrors one of a pair onto the other and runs through the notches between them. */
const findAxis = (mask: Mask, points: Point[], centre: Point): Axis => {
  const some = points.filter((_, at) => at % 11 === 0);
  const offsetsAlong = (heading: Point): number[] =>
    some.map((point) => Math.abs(dot(subtract(point, centre), heading)));
  const lines = evenly(61, (t) => {
    const along = { x: Math.cos(t * Math.PI), y: Math.sin(t * Math.PI) };
    const offsets = offsetsAlong(across(along));
    const reach = Math.max(...offsets);
    const density = (from: number, to: number): number =>
      offsets.filter((offset) => offset >= from * reach && offset < to * reach).length / (to - from);
    const notch = 1 - density(0, 0.1) / (density(0.3, 0.7) || 1);
    const symmetry = symmetryAbout(mask, some, centre, along);
    const isLone = Math.max(...offsetsAlong(along)) > LONE_SHOE_SLIMNESS * reach && isInside(mask)(centre.x, centre.y);
    return { along, symmetry, isLone, score: symmetry + (isLone ? 1 : 0.6 * notch + 0.08 * along.y) };
  });
  return lines[indexOfLargest(lines.map(({ score }) => score))];
};

/** Picks one shoe out of a pair seen from the front or above, whichever way the pair points. */
export const findShoe = (mask: Mask, kind: Kind): Shoe | null => {
  const points = pointsOf(mask);
  if (points.length < ROWS ** 2) return null;
  const centre = { x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) };
  const { along, symmetry, isLone } = findAxis(mask, points, centre);
  if (symmetry < LEAST_SYMMETRY) return null;

  const shoe = outline(
    isLone ? points : points.filter((point) => dot(subtract(point, centre), across(along)) > 0),
    along,
  );
  const widthAround = (v: number): number =>
    mean(evenly(5, (t) => widthOf(spanAt(shoe.strip, v + lerp(-0.08, 0.08, t)))));
  // A boot's shaft is as wide as its toe.
  const isToeUp = kind !== "boots" && widthAround(0.3) > widthAround(0.7) * (1 + TOE_UP_WIDENING * along.y);
  return isToeUp
    ? { ...shoe, strip: shoe.strip.toReversed().map(({ left, right }) => ({ left: right, right: left })) }
    : shoe;
};
