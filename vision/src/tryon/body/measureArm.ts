import {
  across,
  between,
  bothSides,
  direction,
  distance,
  outward,
  type Point,
  type Side,
  type Sides,
  SIDES,
  step,
} from "../../geometry/point";
import { evenly, lerp } from "../../geometry/scalar";
import type { Profile } from "../../geometry/series";
import { middleOf, type Span, widthOf } from "../../geometry/strip";
import { grow } from "../../image/distance";
import { isInside } from "../../image/mask";
import type { Arm } from "./figure";
import type { Framed } from "./frame";
import { boneLine, crossSection, fitLimb, radiiOf, SAMPLES } from "./limb";

/** Radii in units along the limb of an adult of middling build. */
const ARM_RADII: Profile = [
  [0, 0.092],
  [0.13, 0.1],
  [0.3, 0.086],
  [0.47, 0.07],
  [0.59, 0.081],
  [0.75, 0.065],
  [0.92, 0.047],
  [1, 0.046],
];
/** In units. */
const [UPPER_ARM, FOREARM] = [0.53, 0.46];

/** How many probes it takes. Fewer are a fingertip, or a mistake. */
const PROBES = { onAHandle: 6, onAHand: 11, onHandAndPhone: 28 };
/** How whole a hand must look to be kept. */
const WHOLE_ENOUGH = { holdingBag: 0.8, towardCamera: 0.7, lowered: 0.43, lifted: 0.35 };
/** A real arm ends well short of a painted hand, and of a watch. One that is moved keeps only its shoulder. */
const REAL_UNTIL = { ownHand: Infinity, paintedHand: 0.8, behind: 0.5, moved: 0.15 };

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

/** How far the wrist is below the elbow, in forearms. */
const dropOf = ({ pose, unit }: Framed, side: Side): number =>
  (pose.wrist[side].y - pose.elbow[side].y) / (FOREARM * unit);
const isLowered = (person: Framed, side: Side): boolean => dropOf(person, side) > 0.55;

const isForeshortened = ({ pose, unit }: Framed, side: Side): boolean =>
  distance(pose.elbow[side], pose.wrist[side]) < 0.6 * FOREARM * unit;
const mayHoldPhone = ({ pose, unit }: Framed, side: Side): boolean =>
  pose.wrist[side].y < pose.elbow[side].y && distance(pose.knuckle[side], middleOf(pose.shoulder)) < 0.45 * unit;

const canKeepHand = (person: Framed, side: Side, wholeness: number): boolean => {
  const probes = handProbes(person, side).length;
  if (probes < PROBES.onAHand) return false;
  // Nothing could be put in place of a hand that covers part of the face.
  if (distance(person.pose.knuckle[side], person.pose.nose) < 0.25 * person.unit) return true;
  if (mayHoldPhone(person, side) && probes >= PROBES.onHandAndPhone) return true;
  if (isForeshortened(person, side)) return wholeness > WHOLE_ENOUGH.towardCamera;
  if (!isLowered(person, side)) return wholeness > WHOLE_ENOUGH.lifted;
  const holdsBag = handProbes(person, side, grow(person.parts.bag, 0.08 * person.unit)).length >= PROBES.onAHandle;
  return wholeness > WHOLE_ENOUGH[holdsBag ? "holdingBag" : "lowered"];
};

/** `wholeness` is how likely each hand is to be all in sight. */
export const chooseHands = (person: Framed, wholeness: Sides<number>): Sides<boolean> => {
  const isKept = bothSides((side) => canKeepHand(person, side, wholeness[side]));
  // Hands that touch are lifted from the photo as one, so painting either of them would make three.
  const areTogether =
    widthOf(person.pose.knuckle) < 0.4 * person.unit &&
    SIDES.every((side) => handProbes(person, side).length >= PROBES.onAHand);
  return areTogether ? bothSides(() => isKept.left || isKept.right) : isKept;
};

/** Out of a jacket's pocket, a hand drops beside the hip rather than hovering over the belly. */
const freedWrist = ({ pose, parts, unit }: Framed, side: Side, { spanAt }: Trunk): Point => {
  const [elbow, wrist, way] = [pose.elbow[side], pose.wrist[side], outward(side)];
  const cuff = between(elbow, wrist, 0.8);
  if (isInside(parts.arms)(cuff.x, cuff.y)) return wrist;
  const x = way * Math.max(way * wrist.x, way * spanAt(wrist.y)[side].x - 0.02 * unit);
  return step(elbow, direction(elbow, { x, y: wrist.y }), Math.max(distance(elbow, wrist), 0.92 * FOREARM * unit));
};

export const measureArm = (person: Framed, side: Side, trunk: Trunk, isHandKept: boolean): Arm => {
  const { pose, parts, unit } = person;
  const [shoulder, elbow, wrist] = [pose.shoulder[side], pose.elbow[side], pose.wrist[side]];
  const radii = radiiOf(ARM_RADII, (t) => unit * lerp(trunk.build, 1, 0.6 * t));
  const tracedTo = (end: Point, isHandPainted = false): Arm => {
    const axis = boneLine([shoulder, elbow, end]);
    // A forearm that points at the camera has no sides to trace.
    const limb = isForeshortened(person, side) ? { axis, radii } : fitLimb(axis, radii, parts.arms, parts.whole);
    return {
      ...limb,
      isBehind: false,
      isHandPainted,
      realUntil: REAL_UNTIL[isHandPainted ? "paintedHand" : "ownHand"],
    };
  };

  if (isHandKept) return tracedTo(settleWrist(person, side, radii[SAMPLES - 1]));
  const isPlaced = wrist.visibility > 0.5 || handProbes(person, side).length >= PROBES.onAHand;
  if (isPlaced && isLowered(person, side)) return tracedTo(freedWrist(person, side, trunk), true);

  // A bare elbow shows that the forearm really goes behind the back. Under a cape or a bag it could be anywhere.
  const isBehind = isInside(parts.arms)(elbow.x, elbow.y) && wrist.visibility <= 0.5 && dropOf(person, side) > 0.2;
  const joints = isBehind
    ? [elbow, between(middleOf(pose.hip), pose.hip[side], 0.9)]
    : hangingJoints(person, side, trunk);
  return {
    axis: boneLine([shoulder, ...joints]),
    radii,
    isBehind,
    isHandPainted: !isBehind,
    realUntil: REAL_UNTIL[isBehind ? "behind" : "moved"],
  };
};
