import { lerp } from "./scalar";

/** A repeatable number from -1 to 1 for a pair of integers. */
export const speckle = (x: number, y: number): number => {
  let hash = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y + 0x3c6ef372, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) / 2 ** 31;
};

const ease = (t: number): number => t * t * t * (t * (6 * t - 15) + 10);

const slopeFrom = (column: number, row: number, x: number, y: number): number =>
  speckle(column, row) * (x - column) + speckle(column + 7919, row) * (y - row);

/** Smooth gradient noise, mostly within ±1, with about one hill to each whole step. */
export const noise = (x: number, y: number): number => {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const t = ease(x - column);
  const upper = lerp(slopeFrom(column, row, x, y), slopeFrom(column + 1, row, x, y), t);
  const lower = lerp(slopeFrom(column, row + 1, x, y), slopeFrom(column + 1, row + 1, x, y), t);
  return 2.2 * lerp(upper, lower, ease(y - row));
};
