import { noise } from "../../geometry/noise";
import { bell, lerp, smoothStep } from "../../geometry/scalar";

// Heights and places along the cloth are in units. `x` runs across it, from -1 to 1.

const softAbs = (value: number, rounding: number): number => Math.sqrt(value * value + rounding * rounding);

/** Long crests with broad troughs that come and go, as creases in cloth do. They run along `along`. */
const creases = (across: number, along: number): number => {
  const crest = 0.5 - softAbs(noise(across + 0.25 * noise(0.7 * across + 9, 1.7 * along), along), 0.16);
  return 1.7 * crest * smoothStep(-0.55, 0.45, noise(0.55 * across + 31, 1.1 * along + 17));
};

/** Two sets of creases that cross at a slant, the diamonds of a tube pushed together. */
const crumples = (x: number, y: number, seed: number): number =>
  Math.max(creases(9 * y + 0.75 * x + seed, 0.6 * x + seed), creases(9 * y - 0.75 * x + seed + 50, 0.6 * x - seed)) -
  0.2;

const dragFromSide = (x: number, y: number, seed: number): number =>
  smoothStep(-0.35, 0.7, x) * creases(2.3 * x + 3.1 * y + seed, 1.1 * y - 0.3 * x + seed);

/** Below the armpits: the chest holds the cloth out, and it drags from there toward the middle of the hem. */
export const bodiceFolds = (x: number, y: number, seed: number): number => {
  const pinches =
    0.006 *
    smoothStep(-0.1, 0.3, y) *
    smoothStep(0.3, 0.95, Math.abs(x)) *
    creases(8 * y + 2.6 * Math.abs(x) + seed, 1.3 * x);
  const chest = 0.05 * bell(y, 0, 0.24) * (1 - x ** 4);
  return (
    chest + 0.018 * smoothStep(-0.35, 0.25, y) * (dragFromSide(-x, y, seed) + dragFromSide(x, y, seed + 26)) + pinches
  );
};

/** Where a top is gathered into a waistband; `toBand` is the way left to it. */
export const tuckFolds = (x: number, toBand: number, seed: number): number =>
  0.018 * bell(toBand, 0.07, 0.06) + 0.014 * smoothStep(0.32, 0, toBand) * creases(4.5 * x + seed, 1.5 * toBand);

/** Upright flutes that deepen toward the hem; `v` is the share of the way there. */
export const skirtFolds = (x: number, v: number, fullness: number, seed: number): number => {
  const flutes =
    0.5 - softAbs(noise(lerp(1.5, 2.6, fullness) * x + seed + 0.2 * noise(x, 2 * v), 0.45 * v + seed), 0.22);
  return -lerp(0.022, 0.062, fullness) * smoothStep(-0.1, 0.9, v) * flutes * (1 - x ** 6);
};

/** `t` is the share of the way from shoulder to wrist; `bend` runs from 0, a straight arm, to 1. */
export const sleeveFolds = (x: number, t: number, bend: number, seed: number): number => {
  const bunching = lerp(0.015, 0.024, bend) * bell(t, 0.52, 0.14) + 0.012 * bell(t, 0.86, 0.09);
  return (
    bunching * crumples(x, 1.1 * t, seed) +
    0.012 * smoothStep(0, 0.15, t) * creases(1.3 * x - 4 * t + seed, 1.6 * t + 0.3 * x)
  );
};

/** `x` grows outward from the inner seam, `t` is the share of the way from hip to ankle, `slack` runs from 0 to 1. */
export const trouserFolds = (x: number, t: number, slack: number, seed: number): number => {
  const whiskers = 0.008 * bell(t, 0.1, 0.09) * smoothStep(0.9, -0.6, x) * creases(19 * t + 1.2 * x + seed, 0.5 * x);
  const bunching = lerp(0.009, 0.005, slack) * bell(t, 0.55, 0.09) + lerp(0.012, 0.008, slack) * bell(t, 0.92, 0.09);
  const falling =
    lerp(0.003, 0.02, slack) * smoothStep(0.05, 0.35, t) * creases(1.2 * x + 1.6 * t + seed, 1.5 * t + seed);
  const knee = 0.016 * (1 - 0.6 * slack) * bell(t, 0.48, 0.07) * (1 - x * x);
  return whiskers + bunching * crumples(x, 1.4 * t, seed) + falling + knee;
};
