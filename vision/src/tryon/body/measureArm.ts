import {
  across,
  between,
  direction,
  distance,
  otherSide,
  outward,
  type Point,
  type Side,
  step,
} from "../../geometry/point";
import { evenly, lerp } from "../../geometry/scalar";
import { type Profile } from "../../geometry/series";
import { middleOf } from "../../geometry/strip";
import { isInside } from "../../image/mask";
import type { Arm } from "./figure";
import type { Framed } from "./frame";
import { boneLine, crossSection, fitLimb, radiiOf, SAMPLES } from "./limb";

/** Radii in units along the limb of an adult of middling build. */
const ARM_RADII: Profile = [
  [0, 0.092],
  [0.13, 0.1],
  [0.3, 0.086],
  [0.48, 0.071],
  [0.6, 0.078],
  [0.75, 0.063],
  [0.92, 0.047],
  [1, 0.046],
];

/** Fewer than this are a fingertip, or something mistaken for skin. */
const PROBES_ON_A_HAND = 11;

/** The points of a grid around the palm that fall on bare arm or hand. */
const handProbes = ({ pose, parts }: Framed, side: Side, unit: number): Point[] => {
  const palm = between(pose.wrist[side], pose.knuckle[side]);
  const offsets = evenly(15, (t) => (t - 0.5) * 0.4 * unit);
  const grid = offsets.flatMap((down) => offsets.map((right) => ({ x: palm.x + right, y: palm.y + down })));
  return grid.filter(({ x, y }) => isInside(parts.arms)(x, y));
};

/** The pose only guesses at a wrist under a cuff. This is where the hand really starts. */
const settleWrist = (person: Framed, side: Side, unit: number, radius: number): Point => {
  const { pose, parts } = person;
  const along = direction(pose.elbow[side], pose.knuckle[side]);
  for (const ahead of evenly(8, (t) => 2.5 * radius * t)) {
    const centre = step(pose.wrist[side], along, ahead);
    const section = crossSection(parts.arms, centre, across(along), 1.15 * radius);
    if (section) return step(centre, across(along), section.shift);
  }
  const [nearest] = handProbes(person, side, unit).sort(
    (a, b) => distance(a, pose.wrist[side]) - distance(b, pose.wrist[side]),
  );
  return nearest ?? pose.wrist[side];
};

/** `build` is the trunk's width against a middling one. */
export const measureArm = (person: Framed, side: Side, unit: number, build: number): Arm => {
  const { pose, parts } = person;
  const radii = radiiOf(ARM_RADII, (t) => unit * lerp(build, 1, 0.6 * t));
  const [shoulder, elbow, wrist] = [
    pose.shoulder[side],
    pose.elbow[side],
    settleWrist(person, side, unit, radii[SAMPLES - 1]),
  ];
  const isCrossed = distance(wrist, pose.elbow[otherSide(side)]) < 0.35 * unit;
  if (isCrossed || handProbes(person, side, unit).length >= PROBES_ON_A_HAND) {
    return { ...fitLimb(boneLine([shoulder, elbow, wrist]), radii, parts.arms, parts.whole), isBehind: false };
  }
  // With no hand to show, the forearm goes behind the hip rather than ending in a stump.
  const hanging = { x: shoulder.x + outward(side) * 0.1 * unit, y: shoulder.y + 0.55 * unit };
  const behindHip = between(middleOf(pose.hip), pose.hip[side], 0.9);
  return {
    axis: boneLine([shoulder, elbow.y > hanging.y - 0.15 * unit ? elbow : hanging, behindHip]),
    radii,
    isBehind: true,
  };
};
