import { lerp } from "../geometry/scalar";
import type { Level } from "./pyramid";

/** Two ends of a gap that differ by less than this many levels are the same surface. */
const SAME_SURFACE = 12;
/** A gap that runs off the photo is trusted like one whose ends differ by this many levels. */
const OPEN_ENDED = 60;

/**
 * A first guess: carries colour straight across each gap, along rows and along columns. A short gap between like colours
 * wins, which is what continues a kerb or a door frame behind the person.
 */
export const bridgeGaps = ({ width, height, data, unknown }: Level): void => {
  const sums = new Float32Array(data.length);
  const weights = new Float32Array(unknown.length);

  const bridgeLine = (first: number, step: number, length: number): void => {
    for (let start = 0, end = 0; start < length; start = ++end) {
      while (end < length && unknown[first + end * step]) end++;
      const span = end - start;
      if (span === 0 || span === length) continue;
      const before = 4 * (first + (start > 0 ? start - 1 : end) * step);
      const after = 4 * (first + (end < length ? end : start - 1) * step);
      const apart =
        before === after ? OPEN_ENDED : Math.hypot(...[0, 1, 2].map((at) => data[before + at] - data[after + at]));
      const weight = 1 / (span * span * (SAME_SURFACE ** 2 + apart ** 2));
      for (let along = 0; along < span; along++) {
        const index = first + (start + along) * step;
        weights[index] += weight;
        for (let channel = 0; channel < 4; channel++) {
          sums[index * 4 + channel] +=
            weight * lerp(data[before + channel], data[after + channel], (along + 0.5) / span);
        }
      }
    }
  };

  for (let y = 0; y < height; y++) bridgeLine(y * width, 1, width);
  for (let x = 0; x < width; x++) bridgeLine(x, width, height);
  for (let at = 0; at < data.length; at++) if (weights[at >> 2]) data[at] = sums[at] / weights[at >> 2];
};
