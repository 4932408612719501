import { nearestOnSegment } from "../geometry/path";
import { between, type Covers, direction, distance, type Point, step } from "../geometry/point";
import type { Rung } from "./anatomy";
import { fitRung } from "./rungs";

/** In widths of the first rung: how far the middle of a straight leg strays from its line. */
const STRAYING = 0.4;
/** In the same: how far the end of a rung lies off the line between its neighbours. */
const KINK = 0.2;
/** In the same: one step down a leg, and the most that its edge moves sideways in that step. */
const STRIDE = 0.12;
const SWERVE = 0.1;
/** In steps: the longest leg, and the cloth above a bend that it pulls awry. */
const MOST_STEPS = 50;
const CRUMPLED = 1;
const ENDS = ["outer", "inner"] as const;

const middleOfRung = ({ outer, inner }: Rung): Point => between(outer, inner);

/** The last rung before an edge jumps aside, as it does where a leg is folded over itself. */
export const beforeKink = (rungs: Rung[]): Rung | undefined => {
  const most = KINK * distance(rungs[0].outer, rungs[0].inner);
  return rungs
    .slice(1, -3)
    .find((rung, at) =>
      ENDS.some((end) => nearestOnSegment(rungs[at + 2][end], rung[end], rungs[at + 3][end]).gap > most),
    );
};

/** Whether a leg was laid with a bend in it, so that rungs between its thigh and its hem do not follow it. */
export const isBent = (rungs: Rung[], isCloth: Covers): boolean => {
  if (beforeKink(rungs)) return true;
  const middles = rungs.map(middleOfRung);
  const leeway = STRAYING * distance(rungs[0].outer, rungs[0].inner);
  return middles
    .slice(1, -2)
    .some(
      (middle) =>
        !isCloth(middle.x, middle.y) || nearestOnSegment(middle, middles[0], middles[middles.length - 1]).gap > leeway,
    );
};

/** Walks down a leg from `first`, and gives a rung just before it bends, forks or ends. */
export const endOfStraight = (first: Rung, heading: Point, isLeg: Covers): Rung => {
  const width = distance(first.outer, first.inner);
  const walked = [fitRung(first, isLeg)];
  const origin = step(middleOfRung(walked[0]), heading, -width);
  while (walked.length < MOST_STEPS) {
    const [last] = walked;
    const along = direction(origin, middleOfRung(last));
    const guess = { outer: step(last.outer, along, STRIDE * width), inner: step(last.inner, along, STRIDE * width) };
    const next = fitRung(guess, isLeg);
    // An end that is left as it was guessed has found no edge.
    const isLost = (end: keyof Rung): boolean =>
      next[end] === guess[end] || distance(next[end], guess[end]) > SWERVE * width;
    if (isLost("outer") || isLost("inner")) break;
    walked.unshift(next);
  }
  return walked[Math.min(CRUMPLED, walked.length - 1)];
};
