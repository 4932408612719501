import { type Path, pathAt } from "../geometry/path";
import { between, type Covers, distance } from "../geometry/point";
import { evenly } from "../geometry/scalar";
import type { Rung } from "./anatomy";

/** Odd, so that one lies across the elbow. */
const RUNGS = 9;
/** In widths of the guessed rung: how far past each end the true edge may be, and the least that counts as the limb. */
const REACH = 0.7;
const NARROWEST = 0.45;

/** Slides a rung's ends along its own line to the limb's edges. An end with no edge in reach stays. */
export const fitRung = (guess: Rung, isLimb: Covers): Rung => {
  const at = (share: number) => between(guess.inner, guess.outer, share);
  const stride = 1 / Math.max(1, distance(guess.inner, guess.outer));
  const runs: { from: number; to: number }[] = [];
  for (let share = -REACH, wasLimb = false; share <= 1 + REACH; share += stride) {
    const { x, y } = at(share);
    const isOnLimb = isLimb(x, y);
    if (isOnLimb && wasLimb) runs[0].to = share;
    else if (isOnLimb) runs.unshift({ from: share, to: share });
    wasLimb = isOnLimb;
  }
  const [longest] = runs.sort((a, b) => b.to - b.from - (a.to - a.from));
  if (!longest || longest.to - longest.from < NARROWEST) return guess;
  return {
    inner: longest.from > -REACH ? at(longest.from) : guess.inner,
    outer: longest.to + stride <= 1 + REACH ? at(longest.to) : guess.outer,
  };
};

/** Rungs across a sleeve or leg, from rough lines along its two edges. The first and the last are taken as given. */
export const traceRungs = (outer: Path, inner: Path, isLimb: Covers): Rung[] =>
  evenly(RUNGS, (t) => {
    const guess = { outer: pathAt(outer, t), inner: pathAt(inner, t) };
    return t === 0 || t === 1 ? guess : fitRung(guess, isLimb);
  });
