import type { Point } from "../../geometry/point";
import { bell, evenly, indexOfLargest, lerp, mean } from "../../geometry/scalar";
import type { Patch } from "../../geometry/strip";
import { colourAt, type Raster, type Rgb } from "../../image/raster";
import { colourBetween } from "../body/lighting";

export const mixOf = (colours: Rgb[]): Rgb => {
  const channel = (at: number): number => mean(colours.map((colour) => colour[at]));
  return [channel(0), channel(1), channel(2)];
};

export const meanColour = (picture: Raster, points: Point[]): Rgb =>
  mixOf(points.map((point) => colourAt(picture, point)));

/** The mean colour of some points, between two shares of the way from the darkest to the lightest. */
export const toneOf = (picture: Raster, points: Point[], from: number, to: number): Rgb =>
  colourBetween(
    picture,
    points.map(({ x, y }) => Math.floor(y) * picture.width + Math.floor(x)),
    from,
    to,
  );

export const colourGap = (a: ArrayLike<number>, b: ArrayLike<number>): number =>
  Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);

/** In grey levels: where no edge is stronger than this, the expected place wins. */
const FAINT_EDGE = 6;

/** `at` is a `v` of a patch, and `strength` is in grey levels. */
type Edge = { at: number; strength: number };

/** Where, within about `doubt` of `expected`, a patch of the picture changes colour from side to side. */
export const findEdge = (picture: Raster, patch: Patch, expected: number, doubt: number): Edge => {
  const beside = (u: number, v: number, reach: number): Rgb =>
    meanColour(
      picture,
      evenly(6, (t) => patch(u, v + t * reach)),
    );
  const candidates = evenly(31, (t) => expected + lerp(-1.5, 1.5, t) * doubt);
  const strengths = candidates.map(
    (v) => mean(evenly(15, (u) => Math.sqrt(colourGap(beside(u, v, -0.06), beside(u, v, 0.06))))) ** 2,
  );
  const best = indexOfLargest(candidates.map((v, at) => (strengths[at] + FAINT_EDGE) * bell(v, expected, 1.5 * doubt)));
  return { at: candidates[best], strength: strengths[best] };
};
