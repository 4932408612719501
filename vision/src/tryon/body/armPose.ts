import { nearestOnSegment } from "../../geometry/path";
import { across, between, direction, distance, outward, type Point, type Side, step } from "../../geometry/point";
import { clamp } from "../../geometry/scalar";
import { middleOf, type Span } from "../../geometry/strip";
import { isInside } from "../../image/mask";
import type { Pose } from "../../person/person";
import type { Framed } from "./frame";

/** In units: the median of 184 bare arms that hang straight. */
const [UPPER_ARM, FOREARM] = [0.575, 0.495];
export const ARM_LENGTH = UPPER_ARM + FOREARM;
/** The share of an elbow's flare that stays when its arm is let hang. */
const FLARE_KEPT = 0.3;

/** What an arm hangs from. `build` is the arm's girth against a middling one. */
export type Trunk = { build: number; spanAt: (y: number) => Span };

/**
 * How an arm is held. One that is `lowered` is bent, as into a pocket. One that is `awkward` points a bone at the
 * camera, which no flat sleeve can show, or is held out by a bag that will be gone.
 */
export type Carriage = "hanging" | "lowered" | "onHip" | "lifted" | "raised" | "awkward";

export const carriageOf = ({ pose, parts, unit }: Framed, side: Side, { spanAt }: Trunk): Carriage => {
  const [shoulder, elbow, wrist] = [pose.shoulder[side], pose.elbow[side], pose.wrist[side]];
  const [upper, fore] = [distance(shoulder, elbow) / (UPPER_ARM * unit), distance(elbow, wrist) / (FOREARM * unit)];
  if (upper < 0.62 || fore < 0.45) return "awkward";
  if (wrist.y < elbow.y && distance(pose.knuckle[side], middleOf(pose.shoulder)) < 0.6 * unit) return "raised";

  const outside = (joint: Point): number => (outward(side) * (joint.x - spanAt(joint.y)[side].x)) / unit;
  const aboveHip = (pose.hip[side].y - wrist.y) / unit;
  const isAkimbo = outside(elbow) > 0.16 && outward(side) * (elbow.x - wrist.x) > 0.11 * unit;
  if (isAkimbo && Math.abs(outside(wrist)) < 0.16 && aboveHip > 0.17 && wrist.y > elbow.y) return "onHip";
  if (fore < 0.62) return "awkward";
  const forearm = between(elbow, wrist, 0.7);
  const underArm = between(forearm, spanAt(forearm.y)[side], 0.6);
  if (outside(forearm) > 0.17 && isInside(parts.bag)(underArm.x, underArm.y)) return "awkward";
  if (wrist.y - elbow.y < 0.55 * FOREARM * unit) return "lifted";
  const isStraight = nearestOnSegment(elbow, shoulder, wrist).gap < 0.085 * unit;
  return isStraight && distance(shoulder, wrist) > 0.88 * ARM_LENGTH * unit ? "hanging" : "lowered";
};

/** How far a point is from an arm as the photo has it, wherever the look may hang it. */
export const gapToPose = (point: Point, side: Side, { shoulder, elbow, knuckle }: Pose): number =>
  Math.min(
    nearestOnSegment(point, shoulder[side], elbow[side]).gap,
    nearestOnSegment(point, elbow[side], knuckle[side]).gap,
  );

/** The elbow and wrist of an arm whose painted hand rests on the crest of the hip. */
export const akimboJoints = ({ pose, unit }: Framed, side: Side, { spanAt }: Trunk): Point[] => {
  const y = pose.hip[side].y - 0.3 * unit;
  const [shoulder, wrist] = [pose.shoulder[side], { x: spanAt(y)[side].x + outward(side) * 0.05 * unit, y }];
  const bend = across(direction(shoulder, wrist));
  return [step(between(shoulder, wrist, 0.56), bend, outward(side) * 0.28 * unit), wrist];
};

/** The elbow and wrist of an arm `length` pixels long that hangs at ease: beside the body, or before a hip that juts. */
export const hangingJoints = (
  { pose, unit }: Framed,
  side: Side,
  { build, spanAt }: Trunk,
  length: number,
): Point[] => {
  const [shoulder, way] = [pose.shoulder[side], outward(side)];
  const outOf = ({ x }: Point): number => (way * (x - shoulder.x)) / unit;
  const [upper, fore] = [UPPER_ARM, FOREARM].map((bone) => (length * bone) / ARM_LENGTH);
  const toward = (from: Point, out: number, bone: number): Point =>
    step(from, direction(from, { x: shoulder.x + way * out * unit, y: from.y + bone }), bone);

  const besideWaist = clamp(outOf(spanAt(shoulder.y + upper)[side]) + 0.09, 0.06, 0.17 * build);
  const flare = FLARE_KEPT * clamp(outOf(pose.elbow[side]) - besideWaist, 0, 0.12);
  const elbow = toward(shoulder, besideWaist + flare, upper);
  const besideHip = outOf(spanAt(shoulder.y + length)[side]) + 0.06;
  return [elbow, toward(elbow, clamp(besideHip, besideWaist - 0.06, besideWaist + 0.1), fore)];
};
