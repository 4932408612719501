import { noise } from "../../../geometry/noise";
import { pathAt } from "../../../geometry/path";
import { add, otherSide, outward, scale, type Side } from "../../../geometry/point";
import { bell, clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt, seriesAt } from "../../../geometry/series";
import { luminance, type Rgb } from "../../../image/raster";
import { type Figure, nearerLeg } from "../figure";
import type { Lighting } from "../light/lighting";
import { type Flesh, learnedSwatch, slopeOf, type Swell } from "./flesh";

const SWELLS = Object.values<Swell>({
  thigh: [0.1, 0.26, 0.55, 0.13, 0.13],
  thighFurrow: [-0.5, 0.29, 0.25, 0.08, -0.04],
  innerThigh: [-0.45, 0.41, 0.4, 0.045, 0.09],
  kneecap: [-0.05, 0.492, 0.42, 0.028, 0.13],
  innerDimple: [-0.42, 0.522, 0.2, 0.022, -0.07],
  outerDimple: [0.45, 0.5, 0.2, 0.04, -0.06],
  tendon: [0, 0.55, 0.25, 0.03, 0.04],
  innerAnkle: [-0.8, 0.985, 0.3, 0.018, 0.1],
  outerAnkle: [0.8, 1, 0.3, 0.018, 0.1],
  shinBone: [-0.05, 0.74, 0.3, 0.15, 0.07],
  calf: [-0.7, 0.67, 0.35, 0.07, 0.13],
  overInstep: [0, 0.995, 0.9, 0.03, -0.1],
});
/** What stands out further on a brawny leg. */
const MUSCLES = Object.values<Swell>({
  overKnee: [-0.4, 0.4, 0.4, 0.05, 0.1],
  outerThigh: [0.5, 0.32, 0.4, 0.09, 0.08],
  hollow: [0.15, 0.445, 0.4, 0.022, -0.05],
  calf: [-0.65, 0.67, 0.35, 0.06, 0.1],
  underCalf: [-0.55, 0.78, 0.3, 0.04, -0.06],
  besideShin: [0.4, 0.68, 0.28, 0.1, 0.06],
});
/** How far the front of a leg faces down: the shin stands back from the knee. */
const PITCH: Profile = [
  [0.35, -0.04],
  [0.5, 0],
  [0.58, 0.07],
  [0.8, 0.03],
];
/** The shares of its light that a leg loses at its edges, at the inner one where the other is close, below the knee for standing back, and behind its twin. */
const SHADE = { edge: 0.08, byTwin: 0.06, further: 0.07, behind: 0.09 };
/** How far across and along the leg the creases of a knee stray. An average knee is far more regular than any real one. */
const KNEE_WANDER = { x: 0.14, t: 0.011 };
/** The share of those swells that is left in the sun, whose sharp shade would make bruises of them. */
const IN_SUN = 0.7;
/** The share of its radius by which the front of a leg follows a foot that is turned aside. */
const TURN = 0.3;

/** `x` runs from the leg's inner edge (-1) to its outer edge (1), and `t` down its length. */
export const legFlesh = (
  figure: Figure,
  side: Side,
  { hardness, sun }: Lighting,
): ((x: number, t: number) => Flesh) => {
  const { legs, pose, unit, brawn } = figure;
  const [leg, twin, swatch] = [legs[side], legs[otherSide(side)], learnedSwatch("leg")];
  const [seed, ankle] = [pose.knee[side].x, pathAt(leg.axis, 1)];
  const turn = leg.instep ? outward(side) * clamp((pose.toe[side].x - ankle.x) / unit, -TURN, TURN) : 0;
  const gaps = leg.axis.map(({ x }, at) => (Math.abs(x - twin.axis[at].x) - leg.radii[at] - twin.radii[at]) / unit);
  const further = Number(side !== nearerLeg(figure));
  return (x, t) => {
    const [inFront, onKnee] = [1 - x * x, bell(t, 0.5, 0.075)];
    const across = x + inFront * (onKnee * KNEE_WANDER.x * noise(1.7 * x + seed, 26 * t) - turn);
    const down = t + onKnee * KNEE_WANDER.t * noise(1.9 * x - seed, 21 * t);
    const average = swatch((across + 1) / 2, down) as Rgb;
    const level = luminance(...average);
    const muscles = scale(slopeOf(MUSCLES, across, down), lerp(0.3, 1.1, brawn));
    const slope = scale(add(slopeOf(SWELLS, across, down), muscles), lerp(1, IN_SUN, sun));
    const uneven =
      lerp(0.035, 0.06, hardness) * noise(0.7 * x + seed, 5 * t) +
      0.02 * noise(4.5 * x + seed, 45 * t) +
      0.035 * onKnee * noise(2.4 * x, 75 * t + 3 * x * x + seed);
    const gap = seriesAt(gaps, t);
    const shade =
      SHADE.byTwin * smoothStep(0.14, 0, gap) * smoothStep(0, -1.1, x) +
      further *
        (SHADE.further * smoothStep(0.47, 0.62, t) + SHADE.behind * smoothStep(0, -0.1, gap) * smoothStep(0.1, 0.4, t));
    return {
      faceX: outward(side) * clamp(0.88 * (x * lerp(0.68, 0.96, x * x) + slope.x), -0.86, 0.86),
      faceY: profileAt(PITCH, t) + slope.y,
      exposure: (1 + uneven - shade - SHADE.edge * x ** 4) * level ** (level < 1 ? 1.1 : 0.8),
      tint: average.map((share) => lerp(1, share / level, 0.3)) as Rgb,
    };
  };
};
