import type { Box, Size } from "../geometry/box";
import { distance, type Point } from "../geometry/point";
import { bell, clamp, lerp } from "../geometry/scalar";
import type { Mask } from "../image/mask";
import type { Raster } from "../image/raster";
import { changeBetween } from "./crossings";

/** In cells: how far around a spot the donor has to match, how far apart it is compared, and how far up or down it lies. */
const [SPOT, STRIDE, CLIMB] = [11, 2, 16];
/** How many donors are offered, and how many cells apart they are at least. */
const [COUNT, APART] = [5, 4];
/** In levels: a flaw beyond which a cell's colour says little, and the cost of a cell outside the picture. */
const [MADE_UP, MISSING] = [8, 25];
/** From a real cell to one that is made up: how much it counts that the donor is `alike` there, and `sound` itself. */
const WEIGHT = { alike: [1, 0.1], sound: [0.5, 5] } as const;
/** A cell with less say than this is not worth comparing. */
const LEAST_SAY = 0.2;

/**
 * A picture in `cells`. Each has, in levels, a `contrast`, a `flaw`, a `worth` that is lost under a copy, and how
 * `striking` a second one of it would be. Flaws and seams count by the share to which the cell will be `seen`.
 */
export type Board = { cells: Raster } & Record<"contrast" | "flaw" | "worth" | "striking" | "seen", Mask>;

/** For each pixel of the box, the index of the one that lies `donor` away, or -1 outside the picture. */
export const sourcesOf = (box: Box, { width, height }: Size, donor: Point = { x: 0, y: 0 }): Int32Array => {
  const sources = new Int32Array(box.width * box.height);
  for (let y = box.top + donor.y, index = 0; index < sources.length; y++)
    for (let x = box.left + donor.x, end = x + box.width; x < end; x++)
      sources[index++] = x < 0 || y < 0 || x >= width || y >= height ? -1 : y * width + x;
  return sources;
};

/** A donor should be like the sound cells around the spot, and sound itself where they are flawed. Stops at a `limit`. */
const judgeFor = (spot: Point, box: Box, board: Board): ((aside: number, down: number, limit: number) => number) => {
  const { cells, flaw, striking, seen } = board;
  const { width, height } = cells;
  const samples: (Point & Record<"alike" | "sound", number>)[] = [];
  for (let y = box.top; y < box.top + box.height; y += STRIDE) {
    for (let x = box.left; x < box.left + box.width; x += STRIDE) {
      const say = seen.data[y * width + x] * bell(distance({ x, y }, spot), 0, SPOT);
      const madeUp = clamp(flaw.data[y * width + x] / MADE_UP);
      if (say <= LEAST_SAY) continue;
      samples.push({
        x,
        y,
        alike: (say * lerp(...WEIGHT.alike, madeUp)) / 3,
        sound: say * lerp(...WEIGHT.sound, madeUp),
      });
    }
  }
  samples.sort((a, b) => b.sound - a.sound);
  const [xs, ys] = [Int32Array.from(samples, ({ x }) => x), Int32Array.from(samples, ({ y }) => y)];
  return (aside, down, limit) => {
    let cost = 0;
    for (let at = 0; at < xs.length && cost < limit; at++) {
      const x = xs[at] + aside;
      const y = ys[at] + down;
      const from = y * width + x;
      const { alike, sound } = samples[at];
      if (x < 0 || y < 0 || x >= width || y >= height) cost += MISSING * (alike + sound);
      else
        cost +=
          alike * changeBetween(cells, ys[at] * width + xs[at], from) + sound * (flaw.data[from] + striking.data[from]);
    }
    return cost;
  };
};

/** The few places from which the box around a spot might best be copied, each as the way there. */
export const findDonors = (spot: Point, box: Box, board: Board): Point[] => {
  const [costOf, column] = [judgeFor(spot, box, board), Math.floor(spot.x)];
  let best: (Point & { cost: number })[] = [];
  for (let y = -CLIMB; y <= CLIMB; y++) {
    for (let x = (y & 1) - column; x < board.cells.width - column; x += STRIDE) {
      if (Math.hypot(x, y) < APART) continue;
      const limit = best.length < COUNT ? Infinity : best[COUNT - 1].cost;
      const cost = costOf(x, y, limit);
      if (cost >= limit) continue;
      const rivals = best.filter((other) => distance(other, { x, y }) < APART);
      if (rivals.some((rival) => rival.cost < cost)) continue;
      best = [{ x, y, cost }, ...best.filter((other) => !rivals.includes(other))]
        .sort((a, b) => a.cost - b.cost)
        .slice(0, COUNT);
    }
  }
  return best;
};
