import { pathLength } from "../../../geometry/path";
import { bothSides, otherSide, outward, type Point, type Side, type Sides, SIDES } from "../../../geometry/point";
import { bell, clamp, evenly, lerp, mean, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt, seriesAt } from "../../../geometry/series";
import { middleOf } from "../../../geometry/strip";
import { isInside } from "../../../image/mask";
import { keepRegions } from "../../../image/regions";
import { type Arm, type Limb, limbSpanAt, type PosedArm } from "../figure";
import type { Framed } from "../frame";
import { fitLimb, radiiOf, SAMPLES } from "../limb";
import {
  akimboJoints,
  ARM_LENGTH,
  armLine,
  type Carriage,
  carriageOf,
  crossedJoints,
  elbowInSleeve,
  hangingJoints,
  sticksOut,
  type Trunk,
} from "./armPose";
import { isFolded } from "./armShape";
import {
  areCrossed,
  areTouching,
  chooseHands,
  hasBagUnderElbow,
  isElbowBare,
  isForearmBare,
  isInPocket,
  liesOnHip,
  settleWrist,
  showsHand,
} from "./ownHands";

/** Radii in units along the limb: about the medians of bare arms in street photos. */
const ARM_RADII: Profile = [
  [0, 0.086],
  [0.12, 0.085],
  [0.22, 0.078],
  [0.34, 0.074],
  [0.46, 0.068],
  [0.59, 0.075],
  [0.75, 0.063],
  [0.92, 0.047],
  [1, 0.047],
];
/** How much of a full build each place takes. Muscle and fat lie between the joints. */
const FILLS_OUT: Profile = [
  [0, 1],
  [0.34, 1.2],
  [0.48, 0.85],
  [0.6, 1],
  [0.85, 0.5],
];
/** A real arm ends well short of a painted hand, and of a watch. One that is moved or in a sleeve is painted whole. */
const REAL_UNTIL = { ownHand: Infinity, bareArm: 0.8, painted: 0 };
/** Real skin that starts further down the arm than this would be a mere patch between painted stretches. */
const WORTH_TWO_JOINS = 0.36;
/** Shares of the arm: a strap can run along it down to the first, and past the second a watch can cross it. */
const [SHOULDER, ABOVE_WATCH] = [0.25, 0.8];
/** An arm that looks slimmer than this share of its build is partly hidden. */
const SLIMMEST = 0.9;
/** Against the usual length. */
const LONGEST = 1.08;
/** In units: an arm that sticks out further would, with a hand at ease on it, look like a puppet's. */
const PUPPET = 0.24;
/** The share of its length that an arm at ease shows, and of the swing of a sleeve that the arm from it keeps. */
const [SLACK, SLEEVE_TRUST] = [0.93, 0.4];
/** In square units: a smaller bag is a bangle, or a misread patch of the background. */
const LEAST_BAG = 0.016;

/** Without some skin on it, the pose may have followed an empty sleeve or a cape. */
const isSeen = (person: Framed, side: Side): boolean => isElbowBare(person, side) || showsHand(person, side);

const isInJacket = ({ pose: { elbow }, parts }: Framed, side: Side): boolean =>
  isInside(parts.outer)(elbow[side].x, elbow[side].y);

/** An arm as the photo has it. It `stays` so if it looks natural without the old clothes, pockets and bag. */
type Traced = { arm: PosedArm; carriage: Carriage; hangs: boolean; stays: boolean };

/** A folded arm is squeezed wider about its elbow. */
const flexed = (radii: number[]): number[] =>
  evenly(radii.length, (t, at) => radii[at] * (1 + 0.17 * bell(t, 0.5, 0.22)));

/** How far along an arm the last sleeve or strap leaves it. The skin above a strap would be a mere patch. */
const clearFrom = (limb: Limb, { parts }: Framed): number => {
  const isCovered = ({ x, y }: Point): boolean => isInside(parts.whole)(x, y) && !isInside(parts.arms)(x, y);
  const lastCovered = evenly(SAMPLES, (t) => t * ABOVE_WATCH).findLast((t) => {
    const span = limbSpanAt(limb, t, seriesAt(limb.radii, t) / 2);
    return [span.left, middleOf(span), span.right].filter(isCovered).length > Number(t > SHOULDER);
  });
  return Math.max(limb.realFrom, lastCovered ?? 0);
};

const fitArm = (person: Framed, bones: Point[], radii: number[]): Limb => {
  const fitted = fitLimb(bones, radii, { skin: person.parts.arms, whole: person.parts.whole });
  // Each half of a folded arm would be traced along the other, and a sleeved one by the heel of its hand.
  const limb =
    isFolded(bones) || fitted.realFrom > ABOVE_WATCH
      ? { axis: bones, radii, realFrom: fitted.realFrom }
      : { ...fitted, radii: fitted.radii.map((radius, at) => Math.max(radius, SLIMMEST * radii[at])) };
  return { ...limb, realFrom: clearFrom(limb, person) };
};

const traceArm = (person: Framed, side: Side, radii: number[], isHandKept: boolean): PosedArm => {
  const { pose } = person;
  const wrist = isHandKept ? settleWrist(person, side, seriesAt(radii, 1)) : pose.wrist[side];
  const elbow = isForearmBare(person, side) ? pose.elbow[side] : elbowInSleeve(person, side, wrist);
  const limb = fitArm(person, armLine(person, side, [elbow, wrist]), radii);
  const isBare = isElbowBare(person, side) && !areTouching(person) && limb.realFrom < WORTH_TWO_JOINS;
  // What was measured at the wrist may be the heel of a hand that is painted over.
  const slimmest = Math.min(...limb.radii.slice(limb.radii.length >> 1));
  const tapered = limb.radii.map((radius, at) => (at > limb.radii.lastIndexOf(slimmest) ? slimmest : radius));
  return {
    ...limb,
    radii: isHandKept ? limb.radii : tapered,
    isHandPainted: !isHandKept,
    realUntil: REAL_UNTIL[isHandKept ? "ownHand" : isBare ? "bareArm" : "painted"],
  };
};

const newJoints = (person: Framed, side: Side, trunk: Trunk, traced: Sides<Traced>): Point[] => {
  const { pose, unit } = person;
  if (areCrossed(person) && !traced[otherSide(side)].stays) return crossedJoints(person, side);
  // Out of a jacket's sleeve, a hand at the hip is more often in its pocket.
  const isAkimbo = traced[side].carriage === "onHip" && (isInJacket(person, side) ? liesOnHip : isSeen)(person, side);
  if (isAkimbo && !hasBagUnderElbow(person, side)) return akimboJoints(person, side, trunk);
  // From the lower shoulder an arm of full length would look the longer.
  const dropped = Math.max(0, pose.shoulder[side].y - pose.shoulder[otherSide(side)].y) / 2;
  const [twin, usual] = [traced[otherSide(side)], SLACK * ARM_LENGTH * unit - dropped];
  const length = twin.stays && twin.carriage === "hanging" ? pathLength(twin.arm.axis) : usual;
  const atEase = hangingJoints(person, side, trunk, clamp(length, 0.92 * usual, 1.17 * usual));
  if (!traced[side].hangs) return atEase;
  // A sleeve says which way the arm in it hung, but bows it. Arms held well away, and not by a coat, keep their line.
  const away = isInJacket(person, side)
    ? 0
    : smoothStep(0.08, 0.2, (outward(side) * (pose.wrist[side].x - atEase[1].x)) / unit);
  return [pose.elbow[side], pose.wrist[side]].map(({ x, y }, at) => ({
    x: lerp(atEase[at].x, x, lerp(SLEEVE_TRUST, 1, away)),
    y: lerp(atEase[at].y, y, away),
  }));
};

/** Each arm as the photo has it, or else posed anew. `wholeness` is how likely each hand is to be all in sight. */
export const measureArms = (framed: Framed, trunk: Trunk, wholeness: Sides<number>): Sides<Arm> => {
  const bag = keepRegions(framed.parts.bag, ({ area }) => area > LEAST_BAG * framed.unit ** 2);
  const person = { ...framed, parts: { ...framed.parts, bag } };
  const radii = radiiOf(ARM_RADII, (t) => person.unit * lerp(1, trunk.build, profileAt(FILLS_OUT, t)));
  const carriages = bothSides((side) => carriageOf(person, side, trunk));
  const isHandKept = chooseHands(person, carriages, wholeness);
  const wasInPocket = bothSides(
    (side) => !isHandKept[side] && isInPocket(person, side, carriages[side], wholeness[side]),
  );
  const alone = bothSides((side): Traced => {
    const carriage = carriages[side];
    const arm = traceArm(person, side, carriage === "raised" ? flexed(radii) : radii, isHandKept[side]);
    const hangs = carriage === "hanging" && isSeen(person, side) && sticksOut(person, side) < PUPPET;
    // The pose can put a hidden wrist where the fingers are.
    const takesHand = hangs && arm.realUntil > 0 && pathLength(arm.axis) < LONGEST * ARM_LENGTH * person.unit;
    return { arm, carriage, hangs, stays: isHandKept[side] || (takesHand && !wasInPocket[side]) };
  });
  // An arm that was held out balanced its twin, and does not stay in the air once that is let down.
  const traced = bothSides((side) => {
    const twin = alone[otherSide(side)];
    const isLopsided = !twin.stays && (!twin.hangs || isInJacket(person, otherSide(side)));
    const { x, y } = person.pose.wrist[side];
    const isInTheAir =
      y > person.pose.elbow[side].y && outward(side) * (x - trunk.spanAt(y)[side].x) > PUPPET * person.unit;
    return isLopsided && isInTheAir ? { ...alone[side], stays: false, hangs: false } : alone[side];
  });
  const girth = clamp(mean(SIDES.map((side) => mean(traced[side].arm.radii))) / mean(radii), 0.95, 1.12);
  const poseAnew = (side: Side): PosedArm => ({
    axis: armLine(person, side, newJoints(person, side, trunk, traced)),
    radii: radii.map((radius) => girth * radius),
    realFrom: 1,
    realUntil: REAL_UNTIL.painted,
    isHandPainted: true,
  });
  return bothSides((side) => ({
    ...(traced[side].stays ? traced[side].arm : poseAnew(side)),
    seeksPocket: wasInPocket[side] && !areCrossed(person),
  }));
};
