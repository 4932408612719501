import {
  across,
  between,
  direction,
  distance,
  otherSide,
  outward,
  type Point,
  type Side,
  SIDES,
  step,
} from "../../geometry/point";
import { evenly, lerp } from "../../geometry/scalar";
import type { Profile } from "../../geometry/series";
import { middleOf, type Span } from "../../geometry/strip";
import { grow } from "../../image/distance";
import { isInside } from "../../image/mask";
import type { Arm, Limb } from "./figure";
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
/** In units. */
const [UPPER_ARM, FOREARM] = [0.53, 0.46];

/** Fewer than these are fingertips, or something mistaken for skin. */
const PROBES = { onAHand: 11, onHandAndPhone: 20 };
/**
 * How whole a hand must look to be kept. A bare forearm flatters it and a cuff does the opposite. A lifted hand is doing
 * something that a painted one cannot.
 */
const WHOLE_ENOUGH = { gripping: 0.97, bare: 0.65, cuffed: 0.2, lifted: 0.03 };

/** What an arm hangs from. `build` is the trunk's width against a middling one. */
export type Trunk = { build: number; spanAt: (y: number) => Span };

/** The points of a grid around the palm that fall on a part, as a rule the hand itself. */
const handProbes = ({ pose, parts, unit }: Framed, side: Side, part = parts.arms): Point[] => {
  const palm = between(pose.wrist[side], pose.knuckle[side]);
  const offsets = evenly(15, (t) => (t - 0.5) * 0.4 * unit);
  const grid = offsets.flatMap((down) => offsets.map((right) => ({ x: palm.x + right, y: palm.y + down })));
  return grid.filter(({ x, y }) => isInside(part)(x, y));
};

/** The pose only guesses at a wrist under a cuff. This is where the hand really starts. */
const settleWrist = (person: Framed, side: Side, radius: number): Point => {
  const { pose, parts } = person;
  const along = direction(pose.elbow[side], pose.knuckle[side]);
  const isBare = [0, -radius]
    .map((back) => step(pose.wrist[side], along, back))
    .every(({ x, y }) => isInside(parts.arms)(x, y));
  for (const ahead of isBare ? [0] : evenly(8, (t) => 2.5 * radius * t)) {
    const centre = step(pose.wrist[side], along, ahead);
    const section = crossSection(parts.arms, centre, across(along), 1.15 * radius);
    if (section) return step(centre, across(along), section.shift);
  }
  if (isBare) return pose.wrist[side];
  return handProbes(person, side).sort((a, b) => distance(a, pose.wrist[side]) - distance(b, pose.wrist[side]))[0];
};

/** The elbow and wrist of an arm that hangs at ease, just clear of the body. */
const hangingJoints = ({ pose, unit }: Framed, side: Side, { spanAt }: Trunk): Point[] => {
  const [shoulder, way] = [pose.shoulder[side], outward(side)];
  const jointAt = (drop: number, clearance: number): Point => {
    const y = shoulder.y + drop * unit;
    return { x: way * Math.max(way * shoulder.x + 0.07 * unit, way * spanAt(y)[side].x + clearance * unit), y };
  };
  return [jointAt(UPPER_ARM, 0.08), jointAt(UPPER_ARM + FOREARM, 0.075)];
};

/** `wholeness` is how likely its hand is to be all in sight. */
export const measureArm = (person: Framed, side: Side, trunk: Trunk, wholeness: number): Arm => {
  const { pose, parts, unit } = person;
  const [shoulder, elbow, wrist] = [pose.shoulder[side], pose.elbow[side], pose.wrist[side]];
  const radii = radiiOf(ARM_RADII, (t) => unit * lerp(trunk.build, 1, 0.6 * t));
  const traced = (end: Point): Limb => {
    const axis = boneLine([shoulder, elbow, end]);
    // A forearm that points at the camera has no sides to trace.
    return distance(elbow, end) < 0.6 * FOREARM * unit
      ? { axis, radii }
      : fitLimb(axis, radii, parts.arms, parts.whole);
  };

  const drop = (wrist.y - elbow.y) / (FOREARM * unit);
  const isLowered = drop > 0.55;
  const cuff = between(elbow, wrist, 0.8);
  const whenHanging = isInside(parts.arms)(cuff.x, cuff.y) ? "bare" : "cuffed";
  const bearing = isLowered && direction(elbow, pose.knuckle[side]).y > 0.85 ? whenHanging : "lifted";
  const probes = handProbes(person, side).length;
  const isSeen = probes >= PROBES.onAHand;
  const mayHoldPhone = drop < -0.3 && probes >= PROBES.onHandAndPhone;
  const isGripping = bearing === whenHanging && handProbes(person, side, grow(parts.bag, 0.08 * unit)).length >= 6;
  if (mayHoldPhone || (isSeen && wholeness > WHOLE_ENOUGH[isGripping ? "gripping" : bearing]))
    return { ...traced(settleWrist(person, side, radii[SAMPLES - 1])), isBehind: false, isHandPainted: false };
  const isCrossed = SIDES.every((each) => distance(pose.wrist[each], pose.elbow[otherSide(each)]) < 0.45 * unit);
  if (isCrossed) return { ...traced(wrist), isBehind: false, isHandPainted: false };
  if (isLowered && (isSeen || wrist.visibility > 0.5)) {
    // Out of a jacket's pocket, a hand drops beside the hip rather than hovering over the belly.
    const x =
      outward(side) * Math.max(outward(side) * wrist.x, outward(side) * trunk.spanAt(wrist.y)[side].x - 0.02 * unit);
    const end =
      whenHanging === "bare"
        ? wrist
        : step(elbow, direction(elbow, { x, y: wrist.y }), Math.max(distance(elbow, wrist), 0.92 * FOREARM * unit));
    return { ...traced(end), isBehind: false, isHandPainted: true };
  }

  // A bare elbow shows that the forearm really goes behind the back. Under a cape or a bag it could be anywhere.
  const isBehind = isInside(parts.arms)(elbow.x, elbow.y) && wrist.visibility <= 0.5;
  const joints = isBehind
    ? [elbow, between(middleOf(pose.hip), pose.hip[side], 0.9)]
    : hangingJoints(person, side, trunk);
  return { axis: boneLine([shoulder, ...joints]), radii, isBehind, isHandPainted: !isBehind };
};
