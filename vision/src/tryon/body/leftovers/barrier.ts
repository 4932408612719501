import { lerp } from "../../../geometry/scalar";
import type { Mask } from "../../../image/mask";
import type { Raster } from "../../../image/raster";

/** The barrier of a cell to which there is no way. */
export const WALLED_IN = 255;
/** At each step along a way, the eye gets this much more used to the colour there. */
const ADAPTING = 0.2;

/**
 * For each cell, the sharpest change of colour, in levels, on the easiest way to it from `start`. It is low along a
 * kerb, and across what is blurred. No way leads through what is blocked.
 */
export const barrierFrom = (start: Mask, blocked: Mask, { width, data }: Raster): Float32Array => {
  const barrier = start.data.map((isStart) => (isStart ? 0 : WALLED_IN));
  const usedTo = data.slice();
  const waiting: number[][] = Array.from({ length: WALLED_IN + 1 }, () => []);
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
