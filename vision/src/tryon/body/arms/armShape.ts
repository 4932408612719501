import { headingAt, type Path, pathAt, smoothPath } from "../../../geometry/path";
import {
  add,
  between,
  direction,
  distance,
  dot,
  otherSide,
  outward,
  type Point,
  scale,
  type Side,
  step,
  subtract,
} from "../../../geometry/point";
import { evenly, lerp, smoothStep } from "../../../geometry/scalar";
import { profileAt } from "../../../geometry/series";
import { spanAt, spanOf, type Strip, stripBetween } from "../../../geometry/strip";
import { type Limb, limbSpanAt } from "../figure";

const ROWS = 40;
/** How far down the arm its inner edge parts from the body. */
const ARMPIT_SHARE = 0.19;
/** Rows fan out from the armhole, and from this far down the arm lie square across it. */
const SQUARE_FROM = 0.36;
/** The cosine of the bend past which one strip cannot go round the elbow. */
const FOLDED = 0.2;
/** In radians below level. */
const SHOULDER_SLOPE = 0.5;

/** An arm starts at `top`, on the shoulder line, and rounds off from the shoulder's `tip`. */
export type Armhole = { top: Point; tip: Point; armpit: Point };

/** A stretch of an arm or sleeve, between two shares of the arm's length. */
export type ArmPart = { shape: Strip; from: number; to: number };

type Edge = (Point & { t: number })[];
type Girth = (t: number) => number;

/** The curve over the shoulder joint: it leaves the tip along the shoulder's slope, and joins the outside of the arm. */
const shoulderCap = (from: Point, [to, next]: Point[], side: Side): Point[] => {
  const handle = 0.42 * distance(from, to);
  const slope = { x: outward(side) * Math.cos(SHOULDER_SLOPE), y: Math.sin(SHOULDER_SLOPE) };
  const [leaving, joining] = [
    step(from, slope, Math.min(handle, 0.8 * Math.abs(to.x - from.x))),
    step(to, direction(next, to), handle),
  ];
  return evenly(10, (t) => {
    const middle = between(leaving, joining, t);
    return between(between(between(from, leaving, t), middle, t), between(middle, between(joining, to, t), t), t);
  }).slice(0, -1);
};

/** An edge of the arm, less the loop that it would make inside a bent elbow. */
const edgeOf = (arm: Limb, edge: Side, [from, to]: [number, number], radiusAt: Girth): Edge =>
  evenly(ROWS, (share) => lerp(from, to, share))
    .map((t) => ({ ...limbSpanAt(arm, t, radiusAt(t))[edge], t }))
    .filter(
      (point, at) =>
        at % (ROWS - 1) === 0 || arm.axis.every((bone) => distance(bone, point) > 0.97 * radiusAt(point.t)),
    );

const pointAt = (edge: Edge, t: number): Point =>
  pathAt(
    edge,
    profileAt(
      edge.map((point, at) => [point.t, at / (edge.length - 1)]),
      t,
    ),
  );

/** From 0 to 1: how far the upper arm is brought in front of the chest, where it hides its own armpit. */
export const acrossChest = ({ axis }: Limb, side: Side): number =>
  smoothStep(0.02, -0.22, outward(side) * headingAt(axis, 0.25).x);

/** How far down the arm the rows of a part that ends at `reach` fan out. A short one is all fan. */
export const fannedUntil = (reach: number): number => (reach < SQUARE_FROM + 0.15 ? reach : SQUARE_FROM);

const fromArmhole = (arm: Limb, side: Side, armhole: Armhole, reach: number, radiusAt: Girth): Strip => {
  const outer = edgeOf(arm, side, [0.11, reach], radiusAt);
  const innerStart = Math.min(ARMPIT_SHARE, reach - 0.03);
  const free = edgeOf(arm, otherSide(side), [innerStart, reach], radiusAt);
  const toArmpit = scale(subtract(armhole.armpit, free[0]), 1 - acrossChest(arm, side));
  const inner = free.map(({ t, ...point }) => ({
    ...add(point, scale(toArmpit, smoothStep(innerStart + 0.25, innerStart, t))),
    t,
  }));
  const overShoulder = [armhole.top, ...shoulderCap(armhole.tip, outer, side)];
  if (fannedUntil(reach) === reach)
    return stripBetween(side, smoothPath([...overShoulder, ...outer], 1.5), smoothPath(inner, 1.5), ROWS);

  const [outerRoot, innerRoot] = [outer, inner].map((edge) => [
    ...edge.filter(({ t }) => t < SQUARE_FROM),
    pointAt(edge, SQUARE_FROM),
  ]);
  const root = stripBetween(side, smoothPath([...overShoulder, ...outerRoot], 1.5), innerRoot, ROWS);
  return evenly(2 * ROWS, (v) => {
    const t = v * reach;
    return t < SQUARE_FROM ? spanAt(root, t / SQUARE_FROM) : spanOf(side, pointAt(outer, t), pointAt(inner, t));
  });
};

export const isFolded = (axis: Path): boolean => {
  const [shoulder, elbow, wrist] = [0, 0.5, 1].map((t) => pathAt(axis, t));
  return dot(direction(shoulder, elbow), direction(elbow, wrist)) <= FOLDED;
};

/** An arm or a sleeve from the armhole to `reach`. A sharply bent one is an upper arm and, in front of it, a forearm. */
export const armParts = (arm: Limb, side: Side, armhole: Armhole, reach: number, radiusAt: Girth): ArmPart[] => {
  if (!isFolded(arm.axis)) return [{ shape: fromArmhole(arm, side, armhole, reach, radiusAt), from: 0, to: reach }];

  const [shoulder, elbow, wrist] = [0, 0.5, 1].map((t) => pathAt(arm.axis, t));
  // Each bone is drawn straight on through the elbow, and rounded off there.
  const straightened = (end: Point, way: number) => {
    const axis = evenly(arm.axis.length, (t) => between(elbow, end, way * (1 - 2 * t)));
    const overhang = (0.45 * radiusAt(0.5)) / distance(elbow, end);
    const rounded: Girth = (t) => {
      const past = (way * (t - 0.5)) / overhang;
      return past > 0 ? radiusAt(0.5) * Math.sqrt(Math.max(0.1, 1 - past * past)) : radiusAt(t);
    };
    return { bone: { ...arm, axis }, tip: 0.5 + way * overhang, rounded };
  };
  const [upper, fore] = [straightened(shoulder, 1), straightened(wrist, -1)];
  const to = reach > 0.5 ? upper.tip : reach;
  const upperArm = { shape: fromArmhole(upper.bone, side, armhole, to, upper.rounded), from: 0, to };
  if (reach <= 0.5) return [upperArm];
  const shape = evenly(ROWS, (v) => lerp(fore.tip, reach, v)).map((t) => limbSpanAt(fore.bone, t, fore.rounded(t)));
  return [upperArm, { shape, from: fore.tip, to: reach }];
};
