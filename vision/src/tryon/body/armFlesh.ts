import { noise } from "../../geometry/noise";
import { headingAt } from "../../geometry/path";
import { across, between, dot, outward, scale, type Side } from "../../geometry/point";
import { bell, clamp, lerp, smoothStep } from "../../geometry/scalar";
import { type Profile, profileAt } from "../../geometry/series";
import { luminance, type Rgb } from "../../image/raster";
import type { Figure } from "./figure";
import { type Flesh, learnedSwatch, slopeOf, type Swell } from "./flesh";
import type { Lighting } from "./lighting";

const SWELLS = Object.values<Swell>({
  deltoid: [0.3, 0.1, 0.8, 0.13, 0.3],
  underDeltoid: [0.45, 0.27, 0.45, 0.05, -0.07],
  biceps: [-0.15, 0.36, 0.55, 0.11, 0.11],
  elbowPit: [-0.15, 0.5, 0.3, 0.035, -0.06],
  innerElbow: [-0.75, 0.53, 0.3, 0.04, 0.06],
  forearm: [0.35, 0.61, 0.5, 0.12, 0.17],
  furrow: [-0.05, 0.76, 0.22, 0.13, -0.035],
  wristBone: [0.6, 0.95, 0.3, 0.022, 0.05],
});
/** How far the front of an arm faces down. The shoulder faces the sky, the elbow hangs back, and the forearm comes forward. */
const PITCH: Profile = [
  [0, -0.5],
  [0.14, 0],
  [0.38, 0.02],
  [0.7, -0.08],
  [1, -0.1],
];
/** The share of its light that an arm loses to the trunk, at its inner edge. */
const BY_TRUNK = { armpit: 0.22, wrist: 0.06 };
/** The shares of its light that it loses at both edges, and gains where it swells. */
const [EDGE_SHADE, CRESTS] = [0.07, 0.13];

/** `x` runs from the arm's inner edge (-1) to its outer edge (1), and `t` down its length. */
export const armFlesh = (
  { arms, brawn }: Figure,
  side: Side,
  lighting: Lighting,
  seed: number,
): ((x: number, t: number) => Flesh) => {
  const swatch = learnedSwatch("arm");
  // The trunk shades the arm that is further from the light, and hard light falls unevenly on both.
  const shade = clamp(0.1 * outward(side) * lighting.side, -0.06, 0.03);
  const unevenness = lerp(0.025, 0.045, lighting.sun);
  const [upper, fore] = [0.25, 0.75].map((t) => headingAt(arms[side].axis, t));
  const turning = lerp(0.01, 0.12, clamp(dot(upper, fore)));
  return (x, t) => {
    const average = swatch((x + 1) / 2, t) as Rgb;
    const level = luminance(...average);
    const slope = scale(slopeOf(SWELLS, x, t), 1 + 0.6 * brawn);
    const sideways = outward(side) * clamp(0.9 * (x * lerp(0.68, 0.98, x * x) + slope.x), -0.88, 0.88);
    const [along, down] = [
      between(upper, fore, smoothStep(0.5 - turning, 0.5 + turning, t)),
      profileAt(PITCH, t) + slope.y,
    ];
    const byTrunk = lerp(BY_TRUNK.armpit, BY_TRUNK.wrist, smoothStep(0.2, 0.7, t)) * smoothStep(0.1, -1.1, x);
    // The crests of the muscles catch the sky on the open side.
    const crests =
      CRESTS * bell(x, 0.45, 0.45) * (bell(t, 0.14, 0.1) + 0.5 * bell(t, 0.36, 0.08) + bell(t, 0.66, 0.14));
    const light =
      1.09 +
      crests +
      shade -
      byTrunk -
      EDGE_SHADE * x ** 4 +
      unevenness * noise(0.5 * x + 7 * outward(side), 3.3 * t + seed);
    return {
      faceX: sideways * across(along).x + down * along.x,
      faceY: sideways * across(along).y + down * along.y,
      exposure: light * level ** (level < 1 ? 1 : 0.3),
      tint: average.map((share) => lerp(1, share / level, 0.6)) as Rgb,
    };
  };
};
