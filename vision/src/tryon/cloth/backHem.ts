import type { Point } from "../../geometry/point";
import { arch, evenly, lerp, mean, median, quantile } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import { luminanceAt } from "../../image/raster";
import type { Texture } from "../draw/panel";

/** In widths of the leg: the least and the most of the back that is looked for, and how far apart an edge is measured. */
const DEPTH = [0.07, 0.52] as const;
const EDGE = 0.018;
/** A hem stands out this many times more than the creases around it, and by at least this many grey levels. */
const PLAINEST = { ratio: 2.6, step: 5 };
/** In widths of the leg: what is shallower is the binding of the hem. */
const BINDING = 0.085;
const [COLUMNS, ROWS] = [12, 64];

/**
 * The back of short shorts is longer than their front, so its inside shows below the hem as a wedge that widens toward
 * the crotch. Gives its depth at each share of the way inward along the cloth's `bottom` edge; 0 where there is none.
 */
export const backHemDepth = (
  bottom: (inward: number) => Point,
  width: number,
  { raster, density }: Texture,
): ((inward: number) => number) => {
  const lightAt = ({ x, y }: Point, above: number): number =>
    luminanceAt(raster, { x: x * density, y: (y - above * width) * density });
  const places = evenly(COLUMNS, (share) => lerp(0.25, 0.8, share));
  const steps = places
    .map(bottom)
    .map((point) =>
      evenly(ROWS, (t) => Math.abs(lightAt(point, t * DEPTH[1] + EDGE) - lightAt(point, t * DEPTH[1] - EDGE))),
    );
  const wedges = evenly(36, (a) => lerp(...DEPTH, a))
    .flatMap((depth) =>
      evenly(7, (bulge) => (inward: number) => depth * lerp(inward, Math.sqrt(arch(inward)), 0.7 * bulge)),
    )
    .map((depthAt) => {
      const along = places.map((inward, at) => seriesAt(steps[at], depthAt(inward) / DEPTH[1]));
      return { depthAt, edge: mean([quantile(along, 0.25), median(along)]) };
    });
  const best = wedges.reduce((one, other) => (other.edge > one.edge ? other : one));
  const isHem =
    best.depthAt(0.6) > BINDING && best.edge > Math.max(PLAINEST.step, PLAINEST.ratio * median(steps.flat()));
  return (inward) => (isHem ? width * best.depthAt(inward) : 0);
};
