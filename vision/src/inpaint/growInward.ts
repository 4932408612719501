import { boxBlur } from "../image/blur";
import { depthInside } from "../image/distance";
import { bridgeGaps } from "./bridge";
import type { Level } from "./pyramid";

/** In pixels each way: what is compared, what is then copied, and how far a source may lie. */
const [COMPARED, COPIED, FARTHEST] = [2, 1, 16];
/** A guessed pixel has this much of a settled one's say. */
const GUESS_WEIGHT = 0.2;
/** A post beside the person is in no whole patch. So this share of a source may be missing, at so many levels a pixel. */
const [MOST_MISSING, UNSEEN_MISMATCH] = [0.55, 10];
/** In levels: with no source nearer than this, the smooth guess stays. */
const MOST_MISMATCH = 30;
/** A source's cost grows by this share for each pixel to the side, and up or down. */
const [DRIFT_COST, CLIMB_COST] = [0.02, 0.06];

const stepsWithin = (reach: number): { x: number; y: number }[] =>
  Array.from({ length: (2 * reach + 1) ** 2 }, (_, at) => ({
    x: (at % (2 * reach + 1)) - reach,
    y: Math.floor(at / (2 * reach + 1)) - reach,
  })).sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));
const [COMPARED_STEPS, COPIED_STEPS, SOURCE_STEPS] = [COMPARED, COPIED, FARTHEST].map(stepsWithin);

/**
 * A first guess for a scene: the smooth one, replaced from the rim inward with copies of what lies nearby. That carries
 * slanted edges on, and leaves no fog between a dark wall and a pale floor.
 */
export const growInward = (level: Level): void => {
  bridgeGaps(level);
  const { width, height, data, unknown } = level;
  const isGuess = unknown.slice();
  const missing = { width, height, data: new Float32Array(unknown) };
  const [depth, missingShare] = [depthInside(missing).data, boxBlur(missing, COMPARED).data];
  const isWithin = (x: number, y: number, margin: number): boolean =>
    x >= margin && y >= margin && x < width - margin && y < height - margin;
  const gaps = [...unknown.keys()].filter((index) => unknown[index]).sort((a, b) => depth[a] - depth[b]);
  for (const gap of gaps) {
    if (!isGuess[gap]) continue;
    const [column, row] = [gap % width, Math.floor(gap / width)];
    const [compared, copied] = [COMPARED_STEPS, COPIED_STEPS].map((steps) =>
      steps.filter(({ x, y }) => isWithin(column + x, row + y, 0)).map(({ x, y }) => gap + y * width + x),
    );
    compared.sort((a, b) => isGuess[a] - isGuess[b]);
    const say = compared.reduce((sum, index) => sum + (isGuess[index] ? GUESS_WEIGHT : 1), 0);
    let [best, lowest] = [0, 4 * say * MOST_MISMATCH ** 2];
    for (const { x, y } of SOURCE_STEPS) {
      const shift = y * width + x;
      if (!isWithin(column + x, row + y, COMPARED)) continue;
      if (unknown[gap + shift] || missingShare[gap + shift] > MOST_MISSING) continue;
      const factor = 1 + DRIFT_COST * Math.abs(x) + CLIMB_COST * Math.abs(y);
      let cost = 0;
      for (let step = 0; step < compared.length && cost < lowest; step++) {
        const index = compared[step];
        const weight = factor * (isGuess[index] ? GUESS_WEIGHT : 1);
        for (let at = index * 4, end = at + 4; at < end; at++) {
          const change = unknown[index + shift] ? UNSEEN_MISMATCH : data[at] - data[at + 4 * shift];
          cost += weight * change * change;
        }
      }
      if (cost < lowest) [best, lowest] = [shift, cost];
    }
    for (const index of copied) {
      if (!isGuess[index] || (best && unknown[index + best])) continue;
      data.copyWithin(index * 4, (index + best) * 4, (index + best + 1) * 4);
      isGuess[index] = 0;
    }
  }
};
