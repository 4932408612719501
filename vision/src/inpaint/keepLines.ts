import { lerp, smoothStep } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { createMask } from "../image/mask";
import type { Level } from "./pyramid";

/** In pixels each way: over how wide an area contrast is compared. */
const AREA = 5;
/** In squared levels: contrast that nobody would miss. */
const FAINT = 14;
/** The guess comes back as its contrast goes from the first of these multiples of the copies' to the second. */
const LOST = { from: 0.7, to: 1.4 };

/** In squared levels: the steps between neighbours around each pixel, as `measure` counts them. */
const contrastOf = (level: Level, measure: (across: number, down: number) => number): Float32Array => {
  const { width, data, unknown } = level;
  const steps = createMask(level);
  for (let index = width + 1, green = 4 * index + 1; index < unknown.length; index++, green += 4)
    if (unknown[index])
      steps.data[index] = measure(data[green] - data[green - 4], data[green] - data[green - 4 * width]);
  return boxBlur(steps, AREA).data;
};

/** The contrast that runs one way. A blot has none. */
const linesIn = (level: Level): Float32Array => {
  const slanted = contrastOf(level, (across, down) => 2 * across * down);
  return contrastOf(level, (across, down) => across * across - down * down).map((square, index) =>
    Math.sqrt(square ** 2 + slanted[index] ** 2),
  );
};

/**
 * Remembers the level's guess, and returns what puts it back wherever copies have flattened it. That happens to a line
 * of which too little shows to copy from.
 */
export const keeperOfLines = (level: Level): (() => void) => {
  const { data, unknown } = level;
  const [guess, guessed] = [data.slice(), linesIn(level)];
  const lines: number[] = [];
  for (let index = 0; index < unknown.length; index++)
    if (unknown[index] && guessed[index] > LOST.from * FAINT) lines.push(index);
  return () => {
    const copied = contrastOf(level, (across, down) => across * across + down * down);
    for (const index of lines) {
      const share = smoothStep(LOST.from, LOST.to, guessed[index] / (copied[index] + FAINT));
      for (let at = index * 4; at < index * 4 + 4; at++) data[at] = lerp(data[at], guess[at], share);
    }
  };
};
