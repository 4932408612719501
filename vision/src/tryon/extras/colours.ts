import type { Point } from "../../geometry/point";
import { bell, clamp, evenly, lerp, mean } from "../../geometry/scalar";
import type { Patch } from "../../geometry/strip";
import type { Raster, Rgb } from "../../image/raster";
import { indexOfLargest } from "./silhouette";

export const meanColour = ({ data, width, height }: Raster, points: Point[]): Rgb => {
  const starts = points.map(
    ({ x, y }) => (clamp(Math.floor(y), 0, height - 1) * width + clamp(Math.floor(x), 0, width - 1)) * 4,
  );
  const channel = (offset: number): number => mean(starts.map((at) => data[at + offset]));
  return [channel(0), channel(1), channel(2)];
};

export const colourGap = (a: ArrayLike<number>, b: ArrayLike<number>): number =>
  Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);

/** In grey levels: where no edge is stronger than this, the expected place wins. */
const FAINT_EDGE = 6;

/** The `v`, within about `doubt` of `expected`, at which a patch of the picture changes colour from side to side. */
export const findEdge = (picture: Raster, patch: Patch, expected: number, doubt: number): number => {
  const beside = (u: number, v: number, reach: number): Rgb =>
    meanColour(
      picture,
      evenly(6, (t) => patch(u, v + t * reach)),
    );
  const candidates = evenly(31, (t) => expected + lerp(-1.5, 1.5, t) * doubt);
  const scores = candidates.map((v) => {
    const gaps = evenly(15, (u) => Math.sqrt(colourGap(beside(u, v, -0.06), beside(u, v, 0.06))));
    return (mean(gaps) ** 2 + FAINT_EDGE) * bell(v, expected, 1.5 * doubt);
  });
  return candidates[indexOfLargest(scores)];
};
