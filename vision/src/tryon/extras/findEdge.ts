import { bell, evenly, indexOfLargest, lerp, mean } from "../../geometry/scalar";
import type { Patch } from "../../geometry/strip";
import { colourGap, meanColour } from "../../image/colour";
import type { Raster, Rgb } from "../../image/raster";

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
