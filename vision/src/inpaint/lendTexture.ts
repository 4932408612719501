import { bell, clamp, smoothStep } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { createMask, maskFrom } from "../image/mask";
import { type Level, softened } from "./pyramid";
import type { Surroundings } from "./surroundings";

/** In pixels to either side: where texture is sought. Its scale changes with height, so the row stays the same. */
const SHIFTS = [14, 24, 38, 54, 72, 92].flatMap((shift) => [-shift, shift]);
/** In pixels each way: how much of the picture chooses one shift together. */
const TOGETHER = 5;
/** In levels: how unlike a pixel counts that is not known, and a surface that is still the same one. */
const [UNSEEN, SAME_SURFACE] = [50, 24];
/** In levels: bolder detail is a kerb or a railing, and no texture. */
const BOLDEST = 18;
/** In levels for each pixel of a shift. */
const DRIFT_COST = 0.04;

/**
 * Gives a smooth guess the texture of a like surface beside it, in broad pieces. Patches alone would match it with the
 * smoothest spot in the cobbles, and repeat that.
 */
export const lendTexture = (level: Level, { plain }: Surroundings): void => {
  const { width, data, unknown } = level;
  const soft = softened(level);
  const details = maskFrom(level, (index) => Math.abs(data[index * 4 + 1] - soft[index * 4 + 1]));
  const texture = boxBlur(details, 2).data;
  const [lowest, best] = [new Float32Array(unknown.length).fill(Infinity), new Int16Array(unknown.length)];
  const unlike = createMask(level);
  for (const shift of SHIFTS) {
    for (let index = 0; index < unknown.length; index++) {
      const x = (index % width) + shift;
      unlike.data[index] = UNSEEN;
      if (x < 0 || x >= width || unknown[index + shift]) continue;
      let sum = Math.abs(data[index * 4 + 3] - data[(index + shift) * 4 + 3]);
      for (let at = index * 4; at < index * 4 + 3; at++) sum += Math.abs(soft[at] - soft[at + 4 * shift]);
      unlike.data[index] = sum / 4 + 2 * Math.max(0, texture[index + shift] - BOLDEST);
    }
    const costs = boxBlur(unlike, TOGETHER).data;
    for (let index = 0; index < unknown.length; index++) {
      if (!unknown[index]) continue;
      const cost = costs[index] + DRIFT_COST * Math.abs(shift);
      if (cost >= lowest[index] || unlike.data[index] >= UNSEEN) continue;
      lowest[index] = cost;
      best[index] = shift;
    }
  }
  best.forEach((shift, index) => {
    if (!unknown[index]) return;
    const lacking = clamp(1 - (texture[index] / (1 + texture[index + shift])) ** 2);
    const share =
      lacking *
      smoothStep(2 * BOLDEST, BOLDEST, texture[index + shift]) *
      (1 - plain[index + shift]) *
      clamp(1.5 * bell(lowest[index], 0, SAME_SURFACE));
    for (let at = index * 4; at < index * 4 + 3; at++)
      data[at] += share * (data[at + 4 * shift] - soft[at + 4 * shift] - (data[at] - soft[at]));
  });
};
