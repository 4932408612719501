import type { Raster } from "../image/raster";
import type { Level } from "./pyramid";

/** In pixels: how far back from a gap the photo is followed. */
const RUN_UP = [1, 2, 4, 6, 10];
/** How many lines to each side are heard with a bank, how many of them on its mismatch, and from how many pixels away. */
const FLANK = { lines: 6, nearLines: 2, pixels: 30 };
/** In levels, summed over the channels: the grain of any photo, and the change that is assumed where none can be seen. */
const [GRAIN, UNSEEN] = [6, 60];
/** That assumption has this share of one line's say. */
const DOUBT = 0.5;
/** A bank's own change counts by this share, where that is more than its flanks'. */
const OWN_SAY = 0.6;

/** Where a line meets a gap: its last known pixel, and the change of colour along it, across it and to the far bank. */
export type Bank = { pixel: number } & Record<"along" | "across" | "mismatch", number>;

/** A straight line through a gap, with a bank at each end but for the picture's border. */
type Crossing<End> = { pixels: Int32Array; banks: (End | null)[] };

/** A bank as its own line shows it. `rank` is its place among those on the same side of their gaps. */
type Sighting = Record<"rank" | "line" | "pixel" | "x" | "y", number> & Record<"along" | "mismatch", number | null>;

/** In levels, summed over the channels. */
export const changeBetween = ({ data }: Raster, one: number, other: number): number =>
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

/** How the colour changes from a place on a line onward. The roots are averaged, so one edge counts for little. */
const changeAlong = (level: Level, pixels: Int32Array, place: number, way: number): number | null => {
  let [sum, count] = [0, 0];
  for (const steps of RUN_UP) {
    const behind = place + way * steps;
    if (behind < 0 || behind >= pixels.length || level.unknown[pixels[behind]]) continue;
    sum += Math.sqrt(changeBetween(level, pixels[place], pixels[behind]));
    count++;
  }
  return count ? (sum / count) ** 2 : null;
};

/** One line says little, so a bank is judged together with those beside it. */
const judge = (level: Level, own: Sighting, sameSide: Sighting[]): Bank => {
  let [along, followed, mismatch, crossed, across, heard] = [DOUBT * UNSEEN, DOUBT, DOUBT * UNSEEN, DOUBT, 0, 0];
  let rank = own.rank;
  while (rank > 0 && sameSide[rank - 1].line >= own.line - FLANK.lines) rank--;
  for (; rank < sameSide.length && sameSide[rank].line <= own.line + FLANK.lines; rank++) {
    const other = sameSide[rank];
    if (Math.abs(other.x - own.x) + Math.abs(other.y - own.y) > FLANK.pixels) continue;
    across += changeBetween(level, own.pixel, other.pixel);
    heard++;
    if (other.along !== null) {
      along += other.along;
      followed++;
    }
    if (other.mismatch !== null && Math.abs(other.line - own.line) <= FLANK.nearLines) {
      mismatch += other.mismatch;
      crossed++;
    }
  }
  return {
    pixel: own.pixel,
    // A speck on the bank differs from its flanks as a thin line does, but does not run on behind itself.
    along: GRAIN + Math.max(along / followed, OWN_SAY * (own.along ?? UNSEEN)),
    across: GRAIN + across / heard,
    mismatch: GRAIN + mismatch / crossed,
  };
};

/** All the ways through the level's gaps at one angle. */
export const crossingsOf = (level: Level, angle: number): Crossing<Bank>[] => {
  const { width, unknown } = level;
  const crossings: Crossing<Sighting>[] = [];
  const sides: Sighting[][] = [[], []];
  eachLine(level, angle, (pixels, line) => {
    for (let start = 0, end = 0; start < pixels.length; start = ++end) {
      while (end < pixels.length && unknown[pixels[end]]) end++;
      if (end === start) continue;
      const mismatch = start > 0 && end < pixels.length ? changeBetween(level, pixels[start - 1], pixels[end]) : null;
      const banks = [start - 1, end].map((place, side) => {
        if (place < 0 || place === pixels.length) return null;
        const [pixel, along] = [pixels[place], changeAlong(level, pixels, place, side ? 1 : -1)];
        const [rank, x, y] = [sides[side].length, pixel % width, Math.floor(pixel / width)];
        sides[side].push({ rank, line, pixel, x, y, along, mismatch });
        return sides[side][rank];
      });
      crossings.push({ pixels: pixels.slice(start, end), banks });
    }
  });
  return crossings.map(({ pixels, banks }) => ({
    pixels,
    banks: banks.map((sighting, side) => sighting && judge(level, sighting, sides[side])),
  }));
};
