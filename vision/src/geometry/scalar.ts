export const clamp = (value: number, low = 0, high = 1): number => (value < low ? low : value > high ? high : value);

export const lerp = (from: number, to: number, t: number): number => from + (to - from) * t;

/** Eases from 0 at `from` to 1 at `to`; either may be the larger. */
export const smoothStep = (from: number, to: number, value: number): number => {
  const t = clamp((value - from) / (to - from));
  return t * t * (3 - 2 * t);
};

export const mean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

export const quantiles = (values: ArrayLike<number>, shares: number[]): number[] => {
  const ranked = new Float32Array(values).sort();
  return shares.map((share) => ranked[Math.round(share * (values.length - 1))]);
};

export const quantile = (values: ArrayLike<number>, share: number): number => quantiles(values, [share])[0];

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);

export const largestOf = (values: Float32Array): number => values.reduce((most, value) => Math.max(most, value));

export const indexOfLargest = (values: number[]): number => values.indexOf(Math.max(...values));

export const bestOf = <T>(items: readonly T[], meritOf: (item: T) => number): T =>
  items[indexOfLargest(items.map((item) => meritOf(item)))];

export const extentOf = (values: number[]): [number, number] =>
  values.reduce<[number, number]>(
    ([low, high], value) => [Math.min(low, value), Math.max(high, value)],
    [Infinity, -Infinity],
  );

/** Turns a share of the way across into -1 at the left and 1 at the right. */
export const offCentre = (u: number): number => 2 * u - 1;

/** Turns a share of the way across into 0 at both ends and 1 in the middle. */
export const arch = (u: number): number => 1 - offCentre(u) ** 2;

/** Runs from 0 to 1 and back, again and again. */
export const toAndFro = (t: number): number => Math.abs(t - 2 * Math.round(t / 2));

/** A bump of height 1 at `centre`. */
export const bell = (value: number, centre: number, spread: number): number =>
  Math.exp(-(((value - centre) / spread) ** 2));

/** Calls `make` at `count` even steps from 0 to 1. */
export const evenly = <T>(count: number, make: (t: number, index: number) => T): T[] => {
  const made: T[] = [];
  for (let index = 0; index < count; index++) made.push(make(index / (count - 1), index));
  return made;
};
