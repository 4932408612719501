import { lerp } from "../../../geometry/scalar";
import { distanceOutside, grow, shrink } from "../../../image/distance";
import { areaOf, type Mask, maskFrom } from "../../../image/mask";
import type { Raster } from "../../../image/raster";
import { keepRegions } from "../../../image/regions";
import { type Layout, TOUCHING } from "./layout";

/** In units from the knuckles: where a held thing has to start, and where the reading may suspect it. */
const [FINGERS, GRASP] = [0.15, 0.4];
/** In units: how far past that suspicion it can reach. */
const REACH = 0.35;
/** In cells: fewer suspected ones are a blurred edge. */
const LEAST_SUSPECTED = 6;
/** At least this share of a held thing is suspected. */
const SUSPECTED_SHARE = 0.1;
/** Its outline is this many times sharper than any edge within it, and by this many levels. */
const OUTLINE = { times: 1.6, levels: 4 };
const LEVELS = 256;
/** At each step along a way, the eye gets this much more used to the colour there. */
const ADAPTING = 0.2;

/**
 * For each cell, the sharpest change of colour, in levels, on the easiest way to it from `start`. It is low along a
 * kerb, and across what is blurred. No way leads through what is blocked.
 */
const barrierFrom = (start: Mask, blocked: Mask, { width, data }: Raster): Float32Array => {
  const barrier = start.data.map((isStart) => (isStart ? 0 : LEVELS - 1));
  const usedTo = data.slice();
  const waiting: number[][] = Array.from({ length: LEVELS }, () => []);
  start.data.forEach((isStart, index) => isStart && waiting[0].push(index));
  const ways = [-1, 1, -width, width];
  waiting.forEach((cells, height) => {
    for (const index of cells) {
      for (const way of ways) {
        const next = index + way;
        if (next < 0 || next >= barrier.length || barrier[next] <= height || blocked.data[next]) continue;
        let change = height;
        for (let at = next * 4; at < next * 4 + 3; at++)
          change = Math.max(change, Math.abs(data[at] - usedTo[at - 4 * way]));
        if (change >= barrier[next]) continue;
        barrier[next] = change;
        waiting[change].push(next);
        for (let at = next * 4; at < next * 4 + 3; at++) usedTo[at] = lerp(usedTo[at - 4 * way], data[at], ADAPTING);
      }
    }
  });
  return barrier;
};

/**
 * A paper, a cup or a bottle in a hand. The reading suspects some of it, and the rest is what is more easily
 * reached from there than from the open background.
 */
export const heldThings = ({ cells, figure, suspected, toFigure, toHand, unit }: Layout): Mask => {
  const byHand = maskFrom(cells, (index) => suspected.data[index] * Number(toHand[index] < GRASP * unit));
  const hints = keepRegions(byHand, ({ area }) => area >= LEAST_SUSPECTED);
  if (areaOf(hints) === 0) return hints;
  const toHint = distanceOutside(hints).data;
  const open = maskFrom(cells, (index, x) =>
    Number(toFigure[index] > TOUCHING && (toHint[index] > REACH * unit || x === 0 || x === cells.width - 1)),
  );
  const [fromOpen, fromHints] = [open, hints].map((start) => barrierFrom(start, figure, cells));
  const shutOff = maskFrom(cells, (index) =>
    Number(toHint[index] < REACH * unit && fromOpen[index] > OUTLINE.times * fromHints[index] + OUTLINE.levels),
  );
  const things = keepRegions(
    grow(shrink(shutOff, 1), 2),
    ({ area }, hinted) => hinted > SUSPECTED_SHARE * area,
    byHand,
  );
  const fingers = maskFrom(cells, (index) => Number(toHand[index] < FINGERS * unit));
  return keepRegions(things, (_, touched) => touched > 0, fingers);
};
