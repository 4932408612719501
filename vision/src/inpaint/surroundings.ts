import { smoothStep } from "../geometry/scalar";
import { createMask, luminanceOf } from "../image/mask";
import { meanAround } from "../image/meanAround";
import type { Level } from "./pyramid";

/** In pixels: over how wide an area edges are compared. */
const AREA = 5;
/** In levels: a weaker edge is none. */
const FAINT = 6;
/** Shares of an area that has no edges, and of its edges that are parallel or square to one another. */
const PLAIN = { hardly: 0.3, surely: 0.45 };
const RULED = { hardly: 0.42, surely: 0.6 };

/** For each pixel, how far the known ones around it are a `plain` wall with marks on it, or `ruled` like a door or a fence. */
export type Surroundings = Record<"plain" | "ruled", Float32Array>;

export const readSurroundings = (level: Level): Surroundings => {
  const [{ width, unknown }, light] = [level, luminanceOf(level).data];
  const [seen, strengths, turns] = [createMask(level), createMask(level), createMask(level).data];
  for (let at = width; at < light.length - width; at++) {
    if (unknown[at - 1] | unknown[at + 1] | unknown[at - width] | unknown[at + width]) continue;
    const across = 255 * (light[at + 1] - light[at - 1]);
    const down = 255 * (light[at + width] - light[at - width]);
    seen.data[at] = 1;
    strengths.data[at] = across * across + down * down;
    turns[at] = 4 * Math.atan2(down, across);
  }
  const [cosines, sines] = [Math.cos, Math.sin].map((part) => meanAround(strengths, (at) => part(turns[at]), AREA));
  const edgeless = meanAround(seen, (at) => Number(strengths.data[at] < FAINT ** 2), 2 * AREA);
  return {
    plain: edgeless.map((share) => smoothStep(PLAIN.hardly, PLAIN.surely, share)),
    ruled: cosines.map((cosine, at) => smoothStep(RULED.hardly, RULED.surely, Math.sqrt(cosine ** 2 + sines[at] ** 2))),
  };
};
