import { noise } from "../../../geometry/noise";
import { lerp, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { paintSolids, type Solid } from "../../draw/solid";
import type { ShapeHat } from "./hat";

/** By the way from its middle to its band, in centimetres: how much wider than the head it is, and how far above the eyes. */
// prettier-ignore
const FLARE: Profile = [[0, -7.5], [0.25, -3.5], [0.5, 1], [0.65, 2.6], [0.76, 2.9], [0.87, 2.2], [0.95, 0.8], [1, 0.5]];
// prettier-ignore
const HEIGHT: Profile = [[0, 14], [0.25, 13], [0.5, 9.4], [0.65, 6], [0.76, 3.4], [0.87, 1.4], [0.95, 0.2], [1, -1]];
/** In radians: it is pushed back, and pulled down on one side. */
const [TILT, RAKE] = [-0.52, 0.22];

/** A disc in its photo, which puffs out round its band on a head. */
export const beret: ShapeHat = ({ mask, toPhoto, filled }, skull, scene) => {
  const project = skull.tiltedBy(TILT);
  const felt: Solid = {
    texture: filled,
    source: (u, v) =>
      toPhoto({
        x: mask.width * (0.5 + 0.44 * v * Math.sin(skull.bearingAt(u))),
        y: mask.height * (0.5 + 0.44 * v * Math.cos(skull.bearingAt(u))),
      }),
    surface: (u, v) => {
      const [bearing, radius] = [skull.bearingAt(u), skull.radius + profileAt(FLARE, v)];
      const [aside, slack] = [radius * Math.sin(bearing), smoothStep(1, 0.75, v)];
      return project({
        aside: aside + 1.2 * slack,
        up: profileAt(HEIGHT, v) - RAKE * aside * lerp(0.5, 1, slack) + 0.4 * slack * noise(2.5 * bearing, 2 * v),
        forward: radius * Math.cos(bearing),
      });
    },
    modelling: () => 0.6,
    exposure: (u, v) => 1.08 + 0.06 * noise(17 * u, 14 * v),
  };
  return { layer: paintSolids([felt], scene), band: 0, overhang: 0.025 };
};
