import { noise } from "../../../geometry/noise";
import { between } from "../../../geometry/point";
import { arch, bell, lerp } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { type Patch, spanAt } from "../../../geometry/strip";
import { paintSolids, type Place, type Solid } from "../../draw/solid";
import { lowerEdge, rowSpans } from "../silhouette";
import type { ShapeHat } from "./hat";

/** How far down the hat its brim is sewn on. */
const SEAM = 0.66;
/** By the way down the hat, in centimetres: how much wider than the head it is, and how far above the eyes. */
// prettier-ignore
const FLARE: Profile = [[0, -7], [0.06, -2], [0.14, -0.4], [SEAM, 1.3], [1, 5.3]];
// prettier-ignore
const HEIGHT: Profile = [[0, 14.4], [0.06, 13.8], [0.14, 12.2], [SEAM, 3.4], [1, -1.6]];
/** In radians: it is pushed back, clear of the eyes. */
const TILT = -0.25;
/** In centimetres: how far a soft brim waves. */
const WAVE = 0.6;

/** A soft hat is photographed lying flat. On a head it rounds out, and its brim slopes down all round. */
export const bucketHat: ShapeHat = ({ mask, filled }, skull, scene) => {
  const top = spanAt(rowSpans(mask), 0.16);
  const [left, right] = [0.07 * mask.width, 0.93 * mask.width];
  const hem = lowerEdge(mask, left, right);
  const photo: Patch = (u, v) =>
    between(
      { x: lerp(top.left.x, top.right.x, lerp(0.06, 0.94, u)), y: top.left.y * (1 - 0.8 * arch(u)) },
      { x: lerp(left, right, u), y: hem(u) },
      v,
    );
  const project = skull.tiltedBy(TILT);
  const placeAt = (bearing: number, v: number): Place => {
    const radius = skull.radius + profileAt(FLARE, v) + 0.6 * WAVE * noise(2 * bearing + 3, 3 * v);
    const up = profileAt(HEIGHT, v) + WAVE * v ** 4 * noise(2.2 * bearing, 0.5);
    return project({ aside: radius * Math.sin(bearing), up, forward: 1.1 * radius * Math.cos(bearing) });
  };
  const front: Solid = {
    texture: filled,
    source: (u, v) => photo(0.5 + 0.5 * Math.sin(skull.bearingAt(u)), v),
    surface: (u, v) => placeAt(skull.bearingAt(u), v),
    modelling: () => 0.6,
    exposure: (u, v) => 1.02 + 0.09 * noise(7 * u + v, 4 * v) - 0.22 * bell(v, SEAM, 0.04) - 0.3 * v ** 40,
  };
  const back: Solid = {
    ...front,
    surface: (u, v) => placeAt(skull.bearingAt(u) + Math.PI, lerp(SEAM, 1, v)),
    exposure: () => 0.55,
  };
  return { layer: paintSolids([front], scene), behind: paintSolids([back], scene), band: 2.4, overhang: 0.06 };
};
