import { bell, clamp, lerp, median } from "./scalar";

/** Values at rising positions, joined by straight lines. */
export type Profile = readonly (readonly [position: number, value: number])[];

export const profileAt = (profile: Profile, position: number): number => {
  let next = 0;
  while (next < profile.length && !(profile[next][0] >= position)) next++;
  if (next === 0 || next === profile.length) return profile[next && next - 1][1];
  const from = profile[next - 1];
  const to = profile[next];
  return lerp(from[1], to[1], (position - from[0]) / (to[0] - from[0]));
};

/** Of the two evenly spaced items around a `position` counted in items, the first. Past either end, that of the end pair. */
export const indexBefore = (position: number, { length }: readonly unknown[]): number =>
  clamp(position, 0, length - 2) | 0;

/** The two evenly spaced items around `t`, and how far `t` is from the first to the second. */
export const neighbours = <T>(items: readonly T[], t: number): { before: T; after: T; share: number } => {
  const position = t * (items.length - 1);
  const index = indexBefore(position, items);
  return { before: items[index], after: items[index + 1], share: position - index };
};

export const seriesAt = (values: readonly number[], t: number): number => {
  const position = clamp(t) * (values.length - 1);
  const index = indexBefore(position, values);
  return lerp(values[index], values[index + 1], position - index);
};

/** A Gaussian over `spread` items. The window narrows toward the ends, so they and any straight slope stay put. */
export const smoothSeries = (values: readonly number[], spread: number): number[] =>
  values.map((_, index) => {
    const reach = Math.min(Math.ceil(2 * spread), index, values.length - 1 - index);
    let [sum, total] = [0, 0];
    for (let offset = -reach; offset <= reach; offset++) {
      const weight = bell(offset, 0, spread);
      sum += values[index + offset] * weight;
      total += weight;
    }
    return sum / total;
  });

export const dropSpikes = (values: readonly number[], reach: number): number[] =>
  values.map((_, index) => median(values.slice(Math.max(0, index - reach), index + reach + 1)));

/** The least values that are nowhere below these and nowhere dip. */
export const tautOver = (values: number[]): number[] => {
  const pegs: [number, number][] = [];
  values.forEach((value, at) => {
    const slopeFrom = ([position, height]: [number, number]): number => (value - height) / (at - position);
    while (pegs.length > 1 && slopeFrom(pegs[pegs.length - 1]) >= slopeFrom(pegs[pegs.length - 2])) pegs.pop();
    pegs.push([at, value]);
  });
  return values.map((_, at) => profileAt(pegs, at));
};

export type Reading = { value: number; weight: number };

/** A smooth series through uneven readings. Where none is near, it eases toward `fallback`. */
export const fitReadings = (readings: readonly (Reading | null)[], spread: number, fallback: number): number[] =>
  readings.map((_, index) => {
    let total = 0.02;
    let sum = fallback * total;
    readings.forEach((reading, at) => {
      if (!reading) return;
      const weight = reading.weight * (bell(at, index, spread) + 0.02 * bell(at, index, 4 * spread));
      sum += reading.value * weight;
      total += weight;
    });
    return sum / total;
  });
