import { lerp, smoothStep } from "../geometry/scalar";
import { blur } from "../image/blur";
import { maskFrom } from "../image/mask";
import type { Level } from "./pyramid";

/** In pixels: over how wide an area contrast is compared. */
const AREA = 2.5;
/** In squared levels: contrast that nobody would miss. */
const FAINT = 12;
/** The guess comes back as its contrast goes from the first of these multiples of the copies' to the second. */
const LOST = { from: 0.7, to: 1.5 };

const contrastOf = (level: Level): Float32Array => {
  const { width, data, unknown } = level;
  const steps = maskFrom(level, (index, x, y) => {
    const green = index * 4 + 1;
    return unknown[index] && x && y
      ? (data[green] - data[green - 4]) ** 2 + (data[green] - data[green - 4 * width]) ** 2
      : 0;
  });
  return blur(steps, AREA).data;
};

/**
 * Remembers the level's guess, and returns what puts it back wherever copies have flattened it. That happens to a line
 * of which too little shows to copy from.
 */
export const keeperOfLines = (level: Level): (() => void) => {
  const { data, unknown } = level;
  const [guess, guessed] = [data.slice(), contrastOf(level)];
  return () =>
    contrastOf(level).forEach((copied, index) => {
      const share = unknown[index] && smoothStep(LOST.from, LOST.to, guessed[index] / (copied + FAINT));
      if (share) for (let at = index * 4; at < index * 4 + 4; at++) data[at] = lerp(data[at], guess[at], share);
    });
};
