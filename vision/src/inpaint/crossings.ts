import type { Level } from "./pyramid";

/** In pixels: how far back from a gap the photo is followed, and how many lines to each side are heard with each. */
const RUN_UP = [1, 2, 4, 6, 10];
const [FLANK, NEAR_FLANK] = [6, 2];
/** In levels, summed over the channels: the grain of any photo, and the change that is assumed where none can be seen. */
const [GRAIN, UNSEEN] = [6, 60];
/** A bank's own change counts by this share, where that is more than its flanks'. */
const OWN_SAY = 0.6;

/** Where a straight line meets a gap: its last known pixel, and how much the colour changes there, in levels. */
export type Bank = { pixel: number; along: number; across: number };

/** A straight line through a gap. A bank is missing at the picture's border. `mismatch` is between the two. */
export type Crossing = { pixels: Int32Array; banks: (Bank | null)[]; mismatch: number };

type Sample = { line: number; x: number; y: number; along?: number; mismatch?: number; bank: Bank; of: Crossing };

const changeBetween = ({ data }: Level, one: number, other: number): number =>
  Math.abs(data[one * 4] - data[other * 4]) +
  Math.abs(data[one * 4 + 1] - data[other * 4 + 1]) +
  Math.abs(data[one * 4 + 2] - data[other * 4 + 2]);

/** Visits parallel lines of pixels that cover the level, at an angle in radians from level. */
const eachLine = ({ width, height }: Level, angle: number, visit: (pixels: Int32Array, line: number) => void): void => {
  const [length, count, along, across, slope] =
    Math.abs(Math.tan(angle)) <= 1
      ? [width, height, 1, width, Math.tan(angle)]
      : [height, width, width, 1, 1 / Math.tan(angle)];
  const drifts = new Int32Array(length).map((_, place) => Math.round(place * slope));
  const pixels = new Int32Array(length);
  for (let line = Math.min(0, -drifts[length - 1]); line < count + Math.max(0, -drifts[length - 1]); line++) {
    let filled = 0;
    for (let place = 0; place < length; place++) {
      const aside = line + drifts[place];
      if (aside >= 0 && aside < count) pixels[filled++] = place * along + aside * across;
    }
    visit(pixels.subarray(0, filled), line);
  }
};

/** One line says little, so each bank is judged together with those beside it. Samples are in the order of their lines. */
const hearFlanks = (level: Level, samples: Sample[]): void => {
  let first = 0;
  for (const { line, x, y, along: ownChange, bank, of } of samples) {
    while (samples[first].line < line - FLANK) first++;
    let [along, followed, across, heard, mismatch, crossed] = [UNSEEN / 2, 0.5, 0, 0, UNSEEN / 2, 0.5];
    for (let at = first; at < samples.length && samples[at].line <= line + FLANK; at++) {
      const other = samples[at];
      if (Math.abs(other.x - x) + Math.abs(other.y - y) > 5 * FLANK) continue;
      across += changeBetween(level, bank.pixel, other.bank.pixel);
      heard++;
      if (other.along !== undefined) {
        along += other.along;
        followed++;
      }
      if (other.mismatch === undefined || Math.abs(other.line - line) > NEAR_FLANK) continue;
      mismatch += other.mismatch;
      crossed++;
    }
    // A speck on the bank differs from its flanks as a thin line does, but does not run on behind itself.
    bank.along += Math.max(along / followed, OWN_SAY * (ownChange ?? UNSEEN));
    bank.across += across / heard;
    of.mismatch += mismatch / crossed / (of.banks.includes(null) ? 1 : 2);
  }
};

/** All the ways through the level's gaps at one angle. */
export const crossingsOf = (level: Level, angle: number): Crossing[] => {
  const { width, unknown } = level;
  const crossings: Crossing[] = [];
  const sides: Sample[][] = [[], []];
  eachLine(level, angle, (pixels, line) => {
    for (let start = 0, end = 0; start < pixels.length; start = ++end) {
      while (end < pixels.length && unknown[pixels[end]]) end++;
      if (end === start) continue;
      const of: Crossing = { pixels: pixels.slice(start, end), banks: [], mismatch: GRAIN };
      const isSeen = (place: number): boolean => place >= 0 && place < pixels.length && !unknown[pixels[place]];
      const places = [start - 1, end];
      const mismatch = places.every(isSeen) ? changeBetween(level, pixels[start - 1], pixels[end]) : undefined;
      of.banks = places.map((place, side) => {
        if (!isSeen(place)) return null;
        const bank = { pixel: pixels[place], along: GRAIN, across: GRAIN };
        let [sum, count] = [0, 0];
        for (const back of RUN_UP) {
          const behind = side ? place + back : place - back;
          if (!isSeen(behind)) continue;
          sum += Math.sqrt(changeBetween(level, bank.pixel, pixels[behind]));
          count++;
        }
        const [x, y] = [bank.pixel % width, Math.floor(bank.pixel / width)];
        sides[side].push({ line, x, y, along: count ? (sum / count) ** 2 : undefined, mismatch, bank, of });
        return bank;
      });
      crossings.push(of);
    }
  });
  for (const samples of sides) hearFlanks(level, samples);
  return crossings;
};
