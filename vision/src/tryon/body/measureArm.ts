import {
  across,
  between,
  direction,
  distance,
  otherSide,
  outward,
  type Point,
  scale,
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

const isHandSeen = ({ pose, parts }: Framed, side: Side, unit: number): boolean => {
  const palm = between(pose.wrist[side], pose.knuckle[side]);
  const offsets = evenly(15, (t) => (t - 0.5) * 0.4 * unit);
  const hits = offsets.flatMap((dy) => offsets.filter((dx) => isInside(parts.arms)(palm.x + dx, palm.y + dy)));
  return hits.length >= 11;
};

/** The pose only guesses at a wrist under a cuff. This is where the hand really starts. */
const settleWrist = ({ pose, parts }: Framed, side: Side, radius: number): Point => {
  const along = direction(pose.elbow[side], pose.knuckle[side]);
  for (const ahead of evenly(8, (t) => 2.5 * radius * t)) {
    const centre = step(pose.wrist[side], along, ahead);
    const section = crossSection(parts.arms, centre, across(along), 1.15 * radius);
    if (section) return step(centre, across(along), section.shift);
  }
  return pose.wrist[side];
};

/** `build` is the trunk's width against a middling one. */
export const measureArm = (person: Framed, side: Side, unit: number, build: number): Arm => {
  const { pose, parts } = person;
  const radii = radiiOf(ARM_RADII, (t) => unit * lerp(build, 1, 0.6 * t));
  const [shoulder, elbow, wrist] = [
    pose.shoulder[side],
    pose.elbow[side],
    settleWrist(person, side, radii[SAMPLES - 1]),
  ];
  const isCrossed = distance(wrist, pose.elbow[otherSide(side)]) < 0.35 * unit;
  if (isCrossed || isHandSeen(person, side, unit)) {
    return { ...fitLimb(boneLine([shoulder, elbow, wrist]), radii, parts.arms, parts.whole), isBehind: false };
  }
  // With no hand to show, the forearm goes behind the hip rather than ending in a stump.
  const behindHip = between(middleOf(pose.hip), pose.hip[side], 0.9);
  return { axis: boneLine([shoulder, elbow, behindHip]), radii, isBehind: true };
};
