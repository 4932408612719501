export const clamp = (value: number, low = 0, high = 1): number => (value < low ? low : value > high ? high : value);

export const lerp = (from: number, to: number, t: number): number => from + (to - from) * t;

/** Eases from 0 at `from` to 1 at `to`; either may be the larger. */
export const smoothStep = (from: number, to: number, value: number): number => {
  const t = clamp((value - from) / (to - from));
  return t * t * (3 - 2 * t);
};

export const mean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

export const quantile = (values: ArrayLike<number>, share: number): number =>
  Float32Array.from(values).sort()[Math.round(share * (values.length - 1))];

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);
