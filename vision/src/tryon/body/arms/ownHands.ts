import {
  across,
  between,
  bothSides,
  direction,
  distance,
  otherSide,
  outward,
  type Point,
  type Side,
  type Sides,
  SIDES,
  step,
} from "../../../geometry/point";
import { evenly, mean, offCentre } from "../../../geometry/scalar";
import { middleOf, widthOf } from "../../../geometry/strip";
import { grow } from "../../../image/distance";
import { isInside, type Mask, sampleMask } from "../../../image/mask";
import type { Framed } from "../frame";
import { crossSection } from "../limb";
import { type Carriage, gapToPose, sticksOut } from "./armPose";

/** How many probes it takes. Fewer are a fingertip, or a mistake. */
const PROBES = {
  onAHandle: 6,
  onAHand: 11,
  onTheHip: 17,
  overAFace: 18,
  onHandAndPhone: 24,
  onAClutch: 30,
  onFingers: 50,
};
/** The sine of the angle from straight down at which a hand lies across the hip rather than goes into a pocket. */
const ACROSS_HIP = 0.84;
/** In units: hands nearer than this touch. */
const TOGETHER = 0.42;
/** In units. */
const FACE_WIDTH = 0.22;
/** In units from the middle of the hips: a wrist this far out is beside the waist, too high for a trouser pocket and too low for a lapel. */
const ON_WAIST = { aside: 0.27, above: 0.24, below: 0.42 };
/** In the same measure: no pocket is further out, and a hand this far across is tucked under the other arm. */
const [POCKET_REACH, CROSSED] = [0.52, -0.18];
/** In units: how far below an elbow a bag hangs on its strap. */
const BAG_DROP = { short: 0.35, long: 0.6 };
/** In units above the joint. No strap or lapel is held higher. */
const SHOULDER_TOP = 0.07;
/** In units: where a palm is measured, how far to either side, and its least width. */
const PALM = { below: 0.11, reach: 0.16, least: 0.105 };
/** In units: how far past the wrist the fingers are, and the width of the room round them. */
const FINGERS = { past: 0.17, room: 0.27 };
/** A hand in the open counts as this much more likely to be whole. */
const IN_THE_OPEN = 0.35;
/** A hand that lies on the hip and is less likely to be whole than these is a glove, or is broken up by shade. */
const ON_THE_HIP = { bare: 0.02, unbroken: 0.12 };
/** In units: an arm that reaches further from its shoulder held something, or leant on it. */
const REACHING = { out: 0.32, down: 0.15 };
/** How whole a hand must look to be kept. A bare arm has no cuff to hide a part of it in, nor the join of a painted one. */
const WHOLE_ENOUGH: Record<Carriage, { sleeved: number; bare: number }> = {
  hanging: { sleeved: 0.8, bare: 0.65 },
  lowered: { sleeved: 0.9, bare: 0.85 },
  onHip: { sleeved: 0.75, bare: 0.62 },
  lifted: { sleeved: 0.75, bare: 0.5 },
  raised: { sleeved: 0.6, bare: 0.35 },
  awkward: { sleeved: Infinity, bare: Infinity },
};

/** The points of a square grid, `width` pixels wide, that fall on a part. */
const probesOn = (part: Mask, centre: Point, width: number): Point[] => {
  const offsets = evenly(15, (t) => (t - 0.5) * width);
  const grid = offsets.flatMap((down) => offsets.map((right) => ({ x: centre.x + right, y: centre.y + down })));
  return grid.filter(({ x, y }) => isInside(part)(x, y));
};

const handProbes = ({ pose, parts, unit }: Framed, side: Side, part = parts.arms): Point[] =>
  probesOn(part, between(pose.wrist[side], pose.knuckle[side]), 0.4 * unit);

/** The pose only guesses at a wrist under a cuff. This is where the hand really starts. */
export const settleWrist = (person: Framed, side: Side, radius: number): Point => {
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

export const showsHand = (person: Framed, side: Side): boolean => handProbes(person, side).length >= PROBES.onAHand;

export const isElbowBare = ({ pose: { elbow }, parts }: Pick<Framed, "pose" | "parts">, side: Side): boolean =>
  isInside(parts.arms)(elbow[side].x, elbow[side].y);

export const isForearmBare = ({ pose, parts }: Pick<Framed, "pose" | "parts">, side: Side): boolean => {
  const { x, y } = between(pose.elbow[side], pose.wrist[side]);
  return isInside(parts.arms)(x, y);
};

export const hasBagUnderElbow = (
  { pose: { elbow }, parts, unit }: Framed,
  side: Side,
  below = BAG_DROP.short,
): boolean =>
  evenly(9, (t) => elbow[side].x + (t - 0.5) * 0.5 * unit).some((x) =>
    isInside(parts.bag)(x, elbow[side].y + below * unit),
  );

const isAllSkin = ({ parts }: Framed, from: Point, to: Point): boolean =>
  mean(evenly(20, (t) => between(from, to, t)).map(({ x, y }) => sampleMask(parts.arms, x, y))) > 0.7;

const gapBetweenHands = ({ pose, unit }: Framed): number => Math.min(widthOf(pose.knuckle), widthOf(pose.wrist)) / unit;

/** Whether one hand lies on the other, or on its arm. */
export const areTouching = (person: Framed): boolean => {
  const { pose, unit } = person;
  const isOnArm = SIDES.some(
    (side) => gapToPose(pose.knuckle[side], otherSide(side), pose) < 0.1 * unit && isElbowBare(person, otherSide(side)),
  );
  // Raised hands may have a phone between them.
  const isBridged = pose.knuckle.left.y < pose.elbow.left.y || isAllSkin(person, pose.knuckle.left, pose.knuckle.right);
  const areJoined = isBridged && gapBetweenHands(person) < TOGETHER;
  return (isOnArm || areJoined) && SIDES.every((side) => showsHand(person, side));
};

/** A raised hand may instead hold the strap of a bag that hangs below it, and two that are apart hold lapels. */
const holdsPhone = (person: Framed, side: Side): boolean => {
  const { pose, unit } = person;
  const [shoulder, elbow, knuckle] = [pose.shoulder[side], pose.elbow[side], pose.knuckle[side]];
  const isOneOfTwo =
    gapBetweenHands(person) > TOGETHER && SIDES.every((each) => pose.wrist[each].y < pose.elbow[each].y);
  const pastWrist = handProbes(person, side).filter(
    (probe) => distance(probe, elbow) > distance(pose.wrist[side], elbow),
  );
  const isBesideArm = knuckle.y > shoulder.y && outward(side) * (knuckle.x - shoulder.x) > 0.05 * unit;
  const isOnChest = knuckle.y > shoulder.y + 0.1 * unit;
  const hasBag = hasBagUnderElbow(person, side) || (isOnChest && hasBagUnderElbow(person, side, BAG_DROP.long));
  const isSlung = probesOn(person.parts.bag, shoulder, BAG_DROP.long * unit).length >= PROBES.onAClutch;
  const holdsOther = knuckle.y > shoulder.y - SHOULDER_TOP * unit && (hasBag || isSlung || isBesideArm || isOneOfTwo);
  return !holdsOther && pastWrist.length >= PROBES.onHandAndPhone;
};

/** Nothing could be put in place of a hand or a phone that covers part of the face. */
const coversFace = ({ pose, parts, unit }: Framed, side: Side): boolean =>
  distance(pose.knuckle[side], pose.nose) < 2.2 * FACE_WIDTH * unit &&
  probesOn(parts.arms, pose.nose, FACE_WIDTH * unit).length >= PROBES.overAFace;

const besideHips = ({ pose, unit }: Framed, side: Side, joint: "wrist" | "knuckle"): number =>
  (outward(side) * (pose[joint][side].x - middleOf(pose.hip).x)) / unit;

const heightOverHip = ({ pose, unit }: Framed, side: Side): number => (pose.hip[side].y - pose.wrist[side].y) / unit;

/** Whether both forearms lie across the chest, with no bag in them. */
export const areCrossed = (person: Framed): boolean =>
  SIDES.some((side) => besideHips(person, side, "knuckle") < CROSSED) &&
  SIDES.every(
    (side) =>
      besideHips(person, side, "knuckle") < 0.05 &&
      Math.abs(person.pose.wrist[side].y - person.pose.elbow[side].y) < 0.25 * person.unit &&
      handProbes(person, side, person.parts.bag).length < PROBES.onAClutch,
  );

/** Whether the fingers lie on the front of the hip. Spread there, with the thumb behind, they seldom pass for a whole hand. */
export const liesOnHip = (person: Framed, side: Side): boolean => {
  const { pose, parts, unit } = person;
  const along = direction(pose.wrist[side], pose.knuckle[side]);
  const fingers = probesOn(parts.arms, step(pose.wrist[side], along, 0.28 * unit), 0.4 * unit);
  return (
    -outward(side) * along.x > ACROSS_HIP &&
    besideHips(person, side, "wrist") > ON_WAIST.aside &&
    heightOverHip(person, side) < ON_WAIST.below &&
    fingers.length >= PROBES.onTheHip
  );
};

/** Half behind a hip or a coat, a hand can pass for whole. */
const isSliver = ({ pose, parts, unit }: Framed, side: Side): boolean => {
  const y = pose.wrist[side].y + PALM.below * unit;
  return (
    mean(evenly(60, (t) => sampleMask(parts.arms, pose.knuckle[side].x + offCentre(t) * PALM.reach * unit, y))) <
    PALM.least / (2 * PALM.reach)
  );
};

/** Whether there is only background round a hand, so that nothing can hide a part of it. */
const isInTheOpen = ({ pose, parts, unit }: Framed, side: Side): boolean => {
  const fingers = step(pose.wrist[side], direction(pose.elbow[side], pose.knuckle[side]), FINGERS.past * unit);
  const [onSkin, onPerson] = [parts.arms, parts.whole].map((part) => probesOn(part, fingers, FINGERS.room * unit));
  return onSkin.length >= PROBES.onFingers && onSkin.length > 0.92 * onPerson.length;
};

const canKeepHand = (person: Framed, side: Side, carriage: Carriage, wholeness: number): boolean => {
  const { pose, parts, unit } = person;
  if (!showsHand(person, side)) return false;
  if (coversFace(person, side)) return true;
  // One at the chin or in the hair would leave a gap there.
  if ([pose.nose, pose.ear[side]].some((spot) => distance(pose.knuckle[side], spot) < 1.15 * FACE_WIDTH * unit))
    return true;
  if (carriage === "raised" && holdsPhone(person, side)) return true;
  const belowShoulder = (pose.knuckle[side].y - pose.shoulder[side].y) / unit;
  if (sticksOut(person, side) > REACHING.out && belowShoulder > REACHING.down) return false;
  // By itself, a hand before the belly held a coat shut, or a hand that the pose lost in an empty sleeve.
  const isBeforeBelly = !["raised", "onHip"].includes(carriage) && Math.abs(besideHips(person, side, "knuckle")) < 0.2;
  if (isBeforeBelly && !areTouching(person)) return false;
  // Fingers that go round the waist are not missed.
  const isOnWaist =
    carriage === "onHip" &&
    besideHips(person, side, "wrist") > ON_WAIST.aside &&
    heightOverHip(person, side) > ON_WAIST.above;
  const isOnHip = carriage === "onHip" && liesOnHip(person, side);
  if (isOnWaist && !isOnHip && isElbowBare(person, side)) return true;
  const holdsBag =
    (carriage !== "hanging" && hasBagUnderElbow(person, side)) ||
    handProbes(person, side, grow(parts.bag, 0.08 * unit)).length >= PROBES.onAHandle;
  if (carriage === "hanging" && isSliver(person, side) && !isForearmBare(person, side)) return false;
  const odds = wholeness + IN_THE_OPEN * Number(isInTheOpen(person, side));
  // Without its bag, a hand would grip the air.
  if (holdsBag) return false;
  return (
    odds > (isOnHip ? ON_THE_HIP.unbroken : WHOLE_ENOUGH[carriage][isForearmBare(person, side) ? "bare" : "sleeved"])
  );
};

/** Whether a hand that is not kept was in a pocket, or else out of sight. */
export const isInPocket = (person: Framed, side: Side, carriage: Carriage, wholeness: number): boolean => {
  if (besideHips(person, side, "wrist") > POCKET_REACH || (wholeness > ON_THE_HIP.bare && liesOnHip(person, side)))
    return false;
  if (!showsHand(person, side)) return carriage !== "raised";
  const isAtHip = carriage === "hanging" ? wholeness < 0.15 && heightOverHip(person, side) > 0 : wholeness < 0.6;
  return isAtHip && ["hanging", "lowered", "onHip"].includes(carriage) && !areTouching(person);
};

/** Which hands are taken from the photo. `wholeness` is how likely each is to be all in sight. */
export const chooseHands = (person: Framed, carriages: Sides<Carriage>, wholeness: Sides<number>): Sides<boolean> => {
  const isKept = bothSides((side) => canKeepHand(person, side, carriages[side], wholeness[side]));
  const isOnBag = (side: Side): boolean =>
    carriages[side] !== "raised" && handProbes(person, side, person.parts.bag).length >= PROBES.onAClutch;
  const isPosable =
    SIDES.every(
      (side) => carriages[side] !== "awkward" && besideHips(person, side, "knuckle") > CROSSED && !isOnBag(side),
    ) || SIDES.some((side) => coversFace(person, side));
  // Hands that touch are lifted from the photo as one, so painting either of them would make three.
  return areTouching(person) || areCrossed(person)
    ? bothSides(() => isPosable && (isKept.left || isKept.right))
    : isKept;
};
