import type { Box } from "./box";
import { type Path, pathAt, resamplePath, smoothPath } from "./path";
import { across, between, direction, distance, dot, type Point, type Side, type Sides, subtract } from "./point";
import { evenly } from "./scalar";
import { neighbours } from "./series";

/** A line across a shape. */
export type Span = Sides<Point>;

/** A long shape, as spans from its top to its bottom. */
export type Strip = readonly Span[];

/** A surface: `u` runs from 0 on its left to 1 on its right, `v` from 0 at its top to 1 at its bottom. */
export type Patch = (u: number, v: number) => Point;

export const middleOf = ({ left, right }: Span): Point => between(left, right);
export const widthOf = ({ left, right }: Span): number => distance(left, right);

/** From middle to middle. */
export const spanDistance = (a: Span, b: Span): number => distance(middleOf(a), middleOf(b));

export const spanOf = (side: Side, outer: Point, inner: Point): Span =>
  side === "left" ? { left: outer, right: inner } : { left: inner, right: outer };

/** Turns a share of the way from left to right into one from the inner edge to the outer on that side, or back. */
export const outwardShare = (side: Side, u: number): number => (side === "left" ? 1 - u : u);

export const spanAt = (strip: Strip, v: number): Span => {
  const { before, after, share } = neighbours(strip, v);
  return { left: between(before.left, after.left, share), right: between(before.right, after.right, share) };
};

export const patchOf =
  (strip: Strip): Patch =>
  (u, v) => {
    const { left, right } = spanAt(strip, v);
    return between(left, right, u);
  };

export const boxPatch =
  ({ left, top, width, height }: Box): Patch =>
  (u, v) => ({ x: left + u * width, y: top + v * height });

/** A quick stand-in for a smooth patch that is slow to work out. */
export const tabulate = (patch: Patch, steps: number): Patch => {
  const rows = evenly(steps, (v) => evenly(steps, (u) => patch(u, v)));
  return (u, v) => {
    const { before, after, share } = neighbours(rows, v);
    return between(pathAt(before, u), pathAt(after, u), share);
  };
};

const edgeOf = (strip: Strip, side: Side): Point[] => strip.map((span) => span[side]);

export const joinEdges = (left: Path, right: Path): Span[] =>
  left.map((point, index) => ({ left: point, right: right[index] }));

/** The strip between the two edges of a limb, sleeve or trouser leg on that side of the figure. */
export const stripBetween = (side: Side, outer: Path, inner: Path, count: number): Span[] => {
  const [left, right] = side === "left" ? [outer, inner] : [inner, outer];
  return joinEdges(resamplePath(left, count), resamplePath(right, count));
};

export const smoothStrip = (strip: Strip, spread: number): Span[] =>
  joinEdges(smoothPath(edgeOf(strip, "left"), spread), smoothPath(edgeOf(strip, "right"), spread));

/** Square to a span, toward the top of the picture. */
export const upFrom = ({ left, right }: Span): Point => across(direction(left, right));

export const heightAbove = (span: Span, point: Point): number => dot(subtract(point, span.left), upFrom(span));
