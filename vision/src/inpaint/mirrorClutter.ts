import { lerp, smoothStep } from "../geometry/scalar";
import { blur } from "../image/blur";
import { depthInside, distanceOutside } from "../image/distance";
import { maskFrom } from "../image/mask";
import type { Level } from "./pyramid";
import type { Surroundings } from "./surroundings";

/** In pixels: the bends of a gap's rim that the mirror ignores, and the depths between which its image fades out. */
const BENDS = 5;
const DEPTH = { full: 8, none: 14 };
/** Most things are alike to the left and right but not above and below, so the mirror tilts only this much with the rim. */
const TILT = 0.5;

/**
 * Completes a passer-by or a wheel that a gap cuts through with its own mirror image, as far as it is `clutter`. Lettering
 * would come out as blots, and a door frame bent like the gap.
 */
export const mirrorClutter = (
  level: Level,
  { plain, ruled }: Surroundings,
  clutter: (index: number, depth: number) => number,
): void => {
  const { width, height, data, unknown } = level;
  const gaps = { width, height, data: new Float32Array(unknown) };
  const [depths, distances] = [depthInside(gaps).data, distanceOutside(gaps).data];
  const relief = blur(
    maskFrom(gaps, (index) => depths[index] - distances[index]),
    BENDS,
  ).data;
  for (let index = width; index < unknown.length - width; index++) {
    if (!unknown[index]) continue;
    const [across, down] = [relief[index + 1] - relief[index - 1], relief[index + width] - relief[index - width]];
    const steps = (2 * depths[index] - 0.5) / (Math.hypot(across, down) || 1);
    const x = Math.round((index % width) - steps * across);
    const y = Math.round(Math.floor(index / width) - TILT * steps * down);
    const source = y * width + x;
    if (x < 0 || y < 0 || x >= width || y >= height || unknown[source]) continue;
    const share =
      clutter(index, depths[index]) *
      (1 - plain[source]) *
      (1 - ruled[source]) *
      smoothStep(DEPTH.none, DEPTH.full, depths[index]);
    for (let channel = 0; channel < 4; channel++)
      data[index * 4 + channel] = lerp(data[index * 4 + channel], data[source * 4 + channel], share);
  }
};
