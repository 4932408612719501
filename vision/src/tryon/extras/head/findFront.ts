import { wholeOf } from "../../../geometry/box";
import { across, centreOf, direction, dot, type Point, scale, step, subtract } from "../../../geometry/point";
import { extentOf, largestOf, lerp, offCentre } from "../../../geometry/scalar";
import { boxPatch, type Patch } from "../../../geometry/strip";
import { depthInside } from "../../../image/distance";
import { type Mask, maskFrom } from "../../../image/mask";
import { findRegions } from "../../../image/regions";
import { pointsIn } from "../../../image/shapes";
import { holesIn, symmetryOf } from "../silhouette";

/** The front of a pair of glasses in its photo. `aspect` is its height over its width. */
export type Front = { photo: Patch; aspect: number };

/** As shares of a lens's depth: the thickest arm, rim or bridge, and the thinnest lens that is turned away. */
const THIN = { frame: 0.55, farLens: 0.4 };
/** The core of the further lens has at least this share of the nearer one's, and lies at most these radians off level. */
const [LEAST_LIKENESS, MOST_TILT] = [0.03, 0.7];
/** From bridge to hinge, in heights of the lens. More is a broad arm. */
const WIDEST = 1.7;

/** A single lens, as in goggles, is seen from the front if it mirrors itself this well and is no taller for its width. */
const SHIELD = { symmetry: 0.93, aspect: 0.6 };

const withoutHoles = (mask: Mask): Mask => {
  const holes = holesIn(mask);
  const isAtEdge = (x: number, y: number): boolean => Math.min(x, y, mask.width - 1 - x, mask.height - 1 - y) === 0;
  return maskFrom(mask, (index, x, y) => (isAtEdge(x, y) ? 0 : mask.data[index] + holes.data[index]));
};

/** The nearer lens and its mirror image, levelled and without the arms. Null unless two lenses show. */
const findLenses = (mask: Mask, thin: number): Front | null => {
  const depths = depthInside(withoutHoles(mask)).data;
  const peeled = thin * largestOf(depths);
  const { regions, labels } = findRegions(maskFrom(mask, (index) => Number(depths[index] > peeled)));
  if (regions.length < 2 || regions[1].area < LEAST_LIKENESS * regions[0].area) return null;

  const [near, far] = regions
    .slice(0, 2)
    .map(({ label }) => pointsIn(maskFrom(mask, (at) => Number(labels[at] === label))));
  const middle = centreOf(near);
  const outward = direction(centreOf(far), middle);
  if (Math.abs(outward.y) > Math.sin(MOST_TILT)) return null;
  const down = scale(across(outward), -Math.sign(outward.x));
  const extentAlong = (points: Point[], heading: Point): [number, number] =>
    extentOf(points.map((point) => dot(subtract(point, middle), heading)));
  const [[inner, outer], [top, bottom]] = [extentAlong(near, outward), extentAlong(near, down)];
  const [brow, cheek] = [top - 1.12 * peeled, bottom + 1.12 * peeled];
  const bridge = Math.max((inner + extentAlong(far, outward)[1]) / 2, inner - 1.7 * peeled);
  const hinge = Math.min(outer + 1.35 * peeled, bridge + WIDEST * (cheek - brow));
  return {
    photo: (u, v) =>
      step(step(middle, outward, lerp(bridge, hinge, Math.abs(offCentre(u)))), down, lerp(brow, cheek, v)),
    aspect: (cheek - brow) / (2 * (hinge - bridge)),
  };
};

export const findFront = (mask: Mask): Front | null => {
  const aspect = mask.height / mask.width;
  const isShield = aspect < SHIELD.aspect && symmetryOf(mask) > SHIELD.symmetry;
  return (
    findLenses(mask, THIN.frame) ??
    findLenses(mask, THIN.farLens) ??
    (isShield ? { photo: boxPatch(wholeOf(mask)), aspect } : null)
  );
};
