import { wholeOf } from "../geometry/box";
import type { Point } from "../geometry/point";
import { bell, evenly, offCentre } from "../geometry/scalar";
import { where } from "../image/area";
import { depthInside, distanceOutside } from "../image/distance";
import { boundsOrWhole, cropMask, type Mask, sampleMask } from "../image/mask";
import { centreOfMass, pointsIn, sizeOf } from "../image/shapes";

/** Takes a point of a garment to the same place on its other side. */
export type Mirror = (x: number, y: number) => Point;

/** How a pose bends the symmetry, each from about -1 to 1: the axis moves and leans, and one side drops and narrows. */
type Pose = [shift: number, lean: number, drop: number, turn: number];

/** `shift` and `drop` are shares of the piece's size, as are the lengths below. */
const EXTREME = { shift: 0.25, lean: 0.25, drop: 0.05, turn: 0.25 };
/** How far from the place the outline counts, and how far two outlines lie apart when they do not match at all. */
const [SURROUNDINGS, MISMATCH] = [0.14, 0.08];
const LEAST_WEIGHT = 0.04;
/** What an extreme pose costs, and a point whose twin is hidden, where a point that does not match costs 1. */
const COST = { pose: 0.03, hiddenTwin: 0.3 };
/** A mirror that costs more is not believed. */
const MOST_COST = 0.33;

/** The middle of the cloth in the rows of a place, which an elbow further down does not shift. */
export const middleBeside = (place: Mask, cloth: Mask): number => {
  const { top, height } = boundsOrWhole(place);
  return centreOfMass(cropMask(cloth, { ...wholeOf(cloth), top, height })).x;
};

/** Tries a grid of axes, then ever smaller steps from the best. */
const cheapest = (costOf: (pose: Pose) => number): { pose: Pose; cost: number } => {
  let best = { pose: [0, 0, 0, 0] as Pose, cost: Infinity };
  const consider = (pose: Pose): void => {
    const cost = costOf(pose);
    if (cost < best.cost) best = { pose, cost };
  };
  for (const shift of evenly(17, offCentre)) for (const lean of evenly(9, offCentre)) consider([shift, lean, 0, 0]);
  for (let stride = 0.4; stride > 0.01; stride *= 0.9) {
    for (const at of [0, 1, 2, 3]) {
      for (const way of [-1, 1]) consider(best.pose.with(at, best.pose[at] + way * stride) as Pose);
    }
  }
  return best;
};

/** The mirror that best matches the outline around one place, since no pose is symmetrical as a whole; null if none does. */
export const mirrorAround = (place: Mask, cloth: Mask, unknown?: Mask): Mirror | null => {
  const size = sizeOf(cloth);
  const [inside, outside, away] = [depthInside(cloth), distanceOutside(cloth), distanceOutside(place)];
  const isHidden = ({ x, y }: Point): boolean => unknown !== undefined && sampleMask(unknown, x, y) > 0.5;
  const outline = pointsIn(where(inside, (_x, _y, index) => Number(inside.data[index] === 1)))
    .map((point) => ({ ...point, weight: bell(sampleMask(away, point.x, point.y), 0, SURROUNDINGS * size) }))
    .filter((point) => point.weight > LEAST_WEIGHT && !isHidden(point));

  const upright = { x: middleBeside(place, cloth), y: centreOfMass(place).y };
  const mirrorFor = ([shift, lean, drop, turn]: Pose): Mirror => {
    const [cos, sin] = [Math.cos(lean * EXTREME.lean), Math.sin(lean * EXTREME.lean)];
    const axis = upright.x + shift * EXTREME.shift * size;
    return (x, y) => {
      const across = (2 + turn * EXTREME.turn) * ((x - axis) * cos + (y - upright.y) * sin);
      return { x: x - across * cos, y: y - across * sin + drop * EXTREME.drop * size };
    };
  };
  const { pose, cost } = cheapest((tried) => {
    const mirror = mirrorFor(tried);
    let [sum, total] = [0, 0];
    for (const { x, y, weight } of outline) {
      const twin = mirror(x, y);
      const gap = Math.abs(sampleMask(inside, twin.x, twin.y) - sampleMask(outside, twin.x, twin.y) - 1);
      sum += weight * (isHidden(twin) ? COST.hiddenTwin : Math.min(1, gap / (MISMATCH * size)));
      total += weight;
    }
    return sum / total + COST.pose * Math.hypot(...tried) ** 2;
  });
  return cost < MOST_COST ? mirrorFor(pose) : null;
};
