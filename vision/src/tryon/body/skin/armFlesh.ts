import { noise } from "../../../geometry/noise";
import { headingAt } from "../../../geometry/path";
import { across, between, dot, outward, scale, type Side } from "../../../geometry/point";
import { bell, clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { luminance, type Rgb } from "../../../image/raster";
import type { Figure } from "../figure";
import type { Lighting } from "../light/lighting";
import { type Flesh, learnedSwatch, slopeOf, type Swell } from "./flesh";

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
/**
 * An arm is no cylinder: its front turns rather sharply into a plane that faces the trunk. This is where across it that
 * happens. The line hooks round the biceps into the pit of the elbow, and then runs down to the thumb.
 */
const INNER_PLANE: Profile = [
  [0.15, -0.4],
  [0.3, -0.6],
  [0.42, -0.5],
  [0.48, -0.25],
  [0.515, 0.02],
  [0.57, -0.05],
  [0.68, -0.28],
  [0.82, -0.32],
  [1, -0.55],
];
/** The share of its light that this plane loses, with no brawn and with all of it. */
const INNER_SHADE = [0.13, 0.2] as const;

/** The share that both edges lose. */
const EDGE_SHADE = 0.1;
/** The shares that a folded arm loses under its elbow, and behind its forearm. */
const FOLD_SHADE = { elbow: 0.24, upperArm: 0.17 };

/** A streak: its middle, its reach across and along the arm, how far outward it runs in that length, and its gain in light. */
type Streak = [x: number, t: number, width: number, length: number, slant: number, gain: number];

/** Crests gleam and hollows are dim in any light. They are all the form that an arm has under a flash or a grey sky. */
const STREAKS = Object.values<Streak>({
  deltoid: [0.3, 0.11, 0.4, 0.07, 0.1, 0.12],
  underDeltoid: [0.1, 0.235, 0.3, 0.05, 0.6, -0.08],
  biceps: [-0.05, 0.36, 0.28, 0.08, 0.05, 0.11],
  besideBiceps: [0.5, 0.41, 0.16, 0.09, -0.2, -0.08],
  crease: [-0.15, 0.505, 0.35, 0.008, 0.2, -0.06],
  innerElbow: [-0.6, 0.56, 0.22, 0.035, 0.1, 0.09],
  forearm: [0.35, 0.6, 0.25, 0.09, -0.2, 0.15],
  furrow: [0.55, 0.76, 0.15, 0.11, -0.15, -0.07],
  radius: [0, 0.91, 0.22, 0.07, -0.05, 0.09],
});
/** How plain the streaks are, with no brawn and with all of it. */
const DEFINITION = [0.7, 1] as const;

const streaksAt = (x: number, t: number): number => {
  let light = 0;
  for (const [atX, atT, width, length, slant, gain] of STREAKS) {
    const along = (t - atT) / length;
    if (Math.abs(along) < 2.5) light += gain * bell(x, atX + slant * along, width) * bell(along, 0, 1);
  }
  return light;
};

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
  const folded = smoothStep(0.3, -0.5, dot(upper, fore));
  return (x, t) => {
    const average = swatch((x + 1) / 2, t) as Rgb;
    const level = luminance(...average);
    const slope = scale(slopeOf(SWELLS, x, t), 0.9 + 0.35 * brawn);
    const sideways = outward(side) * clamp(0.9 * (x * lerp(0.55, 0.95, x ** 4) + slope.x), -0.88, 0.88);
    const [along, down] = [
      between(upper, fore, smoothStep(0.5 - turning, 0.5 + turning, t)),
      profileAt(PITCH, t) + slope.y,
    ];
    const softness = 0.2 + 0.5 * Math.abs(t - 0.55);
    const inward = smoothStep(softness, -softness, x - profileAt(INNER_PLANE, t));
    const light =
      1.03 +
      lerp(...DEFINITION, brawn) * streaksAt(x, t) +
      shade -
      lerp(...INNER_SHADE, brawn) * inward -
      EDGE_SHADE * x ** 6 -
      folded * (FOLD_SHADE.elbow * bell(t, 0.52, 0.09) + FOLD_SHADE.upperArm * bell(t, 0.36, 0.14)) +
      unevenness * noise(0.5 * x + 7 * outward(side), 3.3 * t + seed);
    return {
      faceX: sideways * across(along).x + down * along.x,
      faceY: sideways * across(along).y + down * along.y,
      exposure: light * level ** (level < 1 ? 0.8 : 0.3),
      tint: average.map((share) => lerp(1, share / level, 0.6)) as Rgb,
    };
  };
};
