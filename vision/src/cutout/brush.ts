import type { Stroke } from "@penderie/core";
import { clipBox, padBox } from "../geometry/box";
import { clamp, lerp } from "../geometry/scalar";
import { type Levels, PAINTED } from "./storedMask";

/** Each row of pixels is sampled along this many lines, for a soft edge. */
const LINES = 2;

/** Paints one stroke of a round brush. */
export const applyStroke = (levels: Levels, { brush, radius: share, points }: Stroke): void => {
  const radius = share * levels.width;
  const xs = points.map(({ x }) => x * levels.width);
  const ys = points.map(({ y }) => y * levels.height);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const box = clipBox(
    padBox({ left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top }, radius),
    levels,
  );
  const wanted = brush === "restore" ? 255 : 0;
  // Where the brush's sides lie, from its middle, as it travels to each point.
  const sides = xs.map((x, at) => {
    const [runX, runY] = [x - (xs[at - 1] ?? x), ys[at] - (ys[at - 1] ?? ys[at])];
    const stretch = radius / (Math.hypot(runX, runY) || 1);
    return { runX, runY, x: runY * stretch, y: -runX * stretch };
  });

  // Marking only where each span starts and ends keeps a wide brush as quick as a thin one.
  const changes = new Float64Array(levels.width + 2);
  const mark = (x: number, change: number): void => {
    const at = clamp(x, box.left, box.left + box.width);
    changes[Math.floor(at)] += change * (1 - (at % 1));
    changes[Math.floor(at) + 1] += change * (at % 1);
  };
  const markSpans = (y: number): void => {
    for (let at = 0; at < xs.length; at++) {
      const side = sides[at];
      const below = y - ys[at];
      if (Math.abs(below + side.runY / 2) > radius + Math.abs(side.runY) / 2) continue;
      let [from, to] = [Infinity, -Infinity];
      for (let end = 0; end < 2; end++) {
        const half = Math.sqrt(radius ** 2 - (below + end * side.runY) ** 2);
        if (half > 0) {
          from = Math.min(from, -end * side.runX - half);
          to = Math.max(to, -end * side.runX + half);
        }
        const sign = 2 * end - 1;
        const back = (sign * side.y - below) / side.runY;
        if (back >= 0 && back <= 1) {
          from = Math.min(from, sign * side.x - back * side.runX);
          to = Math.max(to, sign * side.x - back * side.runX);
        }
      }
      if (from >= to) continue;
      mark(xs[at] + from, 1);
      mark(xs[at] + to, -1);
    }
  };

  const coverage = new Float32Array(levels.width);
  for (let y = box.top; y < box.top + box.height; y++) {
    coverage.fill(0);
    for (let line = 0.5; line < LINES; line++) {
      changes.fill(0);
      markSpans(y + line / LINES);
      for (let x = box.left, depth = 0; x < box.left + box.width; x++)
        coverage[x] += clamp((depth += changes[x])) / LINES;
    }
    for (let x = box.left, at = y * levels.width + x; x < box.left + box.width; x++, at++) {
      if (coverage[x] < 0.01) continue;
      const level = Math.round(lerp(levels.data[at], wanted, coverage[x]));
      levels.data[at] = level === PAINTED ? 255 : level;
    }
  }
};
