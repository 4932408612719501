import { headingAt, nearestOnSegment, pathLength } from "../../../geometry/path";
import {
  across,
  between,
  bothSides,
  direction,
  distance,
  dot,
  otherSide,
  outward,
  type Point,
  scale,
  type Side,
  type Sides,
  step,
  subtract,
} from "../../../geometry/point";
import { clamp, evenly, lerp, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { middleOf, type Span, widthOf } from "../../../geometry/strip";
import { isInside } from "../../../image/mask";
import type { Pose } from "../../../person/person";
import type { Framed } from "../frame";
import { boneLine } from "../limb";

/** In units: the median of 184 bare arms that hang straight. */
const [UPPER_ARM, FOREARM] = [0.575, 0.495];
export const ARM_LENGTH = UPPER_ARM + FOREARM;
/** The least and the most of its bend that each arm at ease takes. Two that hang alike look like a soldier's. */
const SLOUCH: Sides<[number, number]> = { left: [0.55, 1], right: [0, 0.4] };
/** The share of its bend that an arm may lose with its sleeve. */
const MOST_DRAWN_IN = 0.4;
/** Shares of a bone's length: with less in sight it points at the camera. A hand that rests or is raised allows less. */
const IN_SIGHT = { usual: 0.62, least: 0.45 };

// In units.
/** How far from the breastbone a raised hand can be, and an elbow off the line of a straight arm. */
const [RAISED_REACH, STRAIGHT] = [0.65, 0.085];
/** A joint further than this from the trunk stands clear of it. */
const CLEAR = 0.16;
/** A hand on the hip: its wrist's height over the joint and gap from the trunk, and how far its elbow bends out. */
const AKIMBO = { height: 0.3, gap: 0.07, bend: 0.25 };
/** The same for a painted one, which follows the photo within these limits. */
const ON_HIP = { height: [0.2, 0.3], gap: 0.105, bend: [0.22, 0.29] } as const;
/** An arm at ease: its joints' gaps from the trunk, and how far each lies outside the joint above it. */
const AT_EASE = {
  elbow: { gap: 0.09, least: 0.06, most: 0.17, flare: 0.03 },
  wrist: { gap: 0.06, least: -0.06, most: 0.1, forward: 0.08 },
};
/** How far outside its bones the middle of an arm lies. The deltoid swells outward, and the elbow inward. */
const ARM_SWAY: Profile = [
  [0, 0],
  [0.17, 0.014],
  [0.3, 0.007],
  [0.48, -0.005],
  [0.66, 0.006],
  [1, 0],
];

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
  if (upper < IN_SIGHT.usual || fore < IN_SIGHT.least) return "awkward";
  if (wrist.y < elbow.y && distance(pose.knuckle[side], middleOf(pose.shoulder)) < RAISED_REACH * unit) return "raised";

  const outside = (joint: Point): number => (outward(side) * (joint.x - spanAt(joint.y)[side].x)) / unit;
  const aboveHip = (pose.hip[side].y - wrist.y) / unit;
  const slant = (outward(side) * (elbow.x - wrist.x)) / (AKIMBO.bend * unit);
  // A low hand is in its pocket, unless its elbow stands far out.
  const isAkimbo = outside(elbow) > CLEAR && slant > 0.45 && aboveHip > (slant > 0.8 ? 0.1 : 0.55) * AKIMBO.height;
  if (isAkimbo && Math.abs(outside(wrist) - AKIMBO.gap) < CLEAR && wrist.y > elbow.y) return "onHip";
  if (fore < IN_SIGHT.usual) return "awkward";
  const forearm = between(elbow, wrist, 0.7);
  const underArm = between(forearm, spanAt(forearm.y)[side], 0.6);
  if (outside(forearm) > CLEAR && isInside(parts.bag)(underArm.x, underArm.y)) return "awkward";
  if (wrist.y - elbow.y < 0.55 * FOREARM * unit) return "lifted";
  const isStraight = nearestOnSegment(elbow, shoulder, wrist).gap < STRAIGHT * unit;
  return isStraight && distance(shoulder, wrist) > 0.88 * ARM_LENGTH * unit ? "hanging" : "lowered";
};

/** How many units a wrist lies outside its shoulder, or 0 if the other arm balances it. */
export const sticksOut = ({ pose, unit }: Framed, side: Side): number => {
  const out = bothSides((each) => (outward(each) * (pose.wrist[each].x - pose.shoulder[each].x)) / unit);
  return out[otherSide(side)] < out[side] / 2 ? out[side] : 0;
};

/** How far a point is from an arm as the photo has it, wherever the look may hang it. */
export const gapToPose = (point: Point, side: Side, { shoulder, elbow, knuckle }: Pose): number =>
  Math.min(
    nearestOnSegment(point, shoulder[side], elbow[side]).gap,
    nearestOnSegment(point, elbow[side], knuckle[side]).gap,
  );

/** The middle of an arm, from its shoulder through an elbow and a wrist. */
export const armLine = ({ pose, unit }: Pick<Framed, "pose" | "unit">, side: Side, joints: Point[]): Point[] => {
  const bones = boneLine([pose.shoulder[side], ...joints], 0.9);
  // A bent elbow comes to a point on the outside instead.
  const sway = unit * smoothStep(0.85, 0.98, dot(headingAt(bones, 0.25), headingAt(bones, 0.75)));
  return evenly(bones.length, (t, at) =>
    step(
      bones[at],
      across(headingAt(bones, t)),
      outward(side) * profileAt(ARM_SWAY, t) * lerp(unit, sway, smoothStep(0.1, 0.35, t)),
    ),
  );
};

/** The pose finds the elbow of the sleeve, which stands further out. It is drawn in until the arm has an arm's length. */
export const elbowInSleeve = ({ pose, unit }: Pick<Framed, "pose" | "unit">, side: Side, wrist: Point): Point => {
  const shoulder = pose.shoulder[side];
  const straight = between(shoulder, wrist, UPPER_ARM / ARM_LENGTH);
  const places = evenly(12, (t) => between(pose.elbow[side], straight, MOST_DRAWN_IN * t));
  const fits = (elbow: Point): boolean => pathLength([shoulder, elbow, wrist]) < ARM_LENGTH * unit;
  return places.find(fits) ?? places[places.length - 1];
};

/** An arm that reaches back to the hip bends partly away from the camera. Between these shares of the bend show. */
const BEND_SHOWN = [0.26, 0.7] as const;
/** In units. A coat holds an elbow out further than the arm would go by itself. */
const WIDEST_BEND = 0.105;

/** The elbow of an arm whose wrist is put at the hip. It stands out about as far as in the photo. */
export const elbowFor = ({ pose, unit }: Pick<Framed, "pose" | "unit">, side: Side, wrist: Point): Point => {
  const shoulder = pose.shoulder[side];
  const bend = Math.sqrt(Math.max(0.1, ARM_LENGTH ** 2 - (distance(shoulder, wrist) / unit) ** 2)) / 2;
  const straight = between(shoulder, wrist, UPPER_ARM / ARM_LENGTH);
  const out = scale(across(direction(shoulder, wrist)), outward(side));
  const shown = clamp(dot(subtract(pose.elbow[side], straight), out) / (bend * unit), ...BEND_SHOWN);
  return step(straight, out, Math.min(shown * bend, WIDEST_BEND) * unit);
};

/** The elbow and wrist of an arm whose painted hand rests on the crest of the hip. */
export const akimboJoints = ({ pose, unit }: Framed, side: Side, { spanAt }: Trunk): Point[] => {
  const y = pose.hip[side].y - clamp((pose.hip[side].y - pose.wrist[side].y) / unit, ...ON_HIP.height) * unit;
  const [shoulder, wrist] = [pose.shoulder[side], { x: spanAt(y)[side].x + outward(side) * ON_HIP.gap * unit, y }];
  const [straight, out] = [between(shoulder, wrist, 0.56), scale(across(direction(shoulder, wrist)), outward(side))];
  const bend = clamp(dot(subtract(pose.elbow[side], straight), out) / unit, ...ON_HIP.bend);
  return [step(straight, out, bend * unit), wrist];
};

/** In units out and down from the shoulder: the elbow and wrist of crossed arms. Each hand holds the other upper arm. */
const CROSSED: Sides<Point[]> = {
  left: [
    { x: 0.065, y: 0.55 },
    { x: -0.43, y: 0.48 },
  ],
  right: [
    { x: 0.075, y: 0.58 },
    { x: -0.44, y: 0.52 },
  ],
};

export const crossedJoints = ({ pose, unit }: Framed, side: Side): Point[] =>
  CROSSED[side].map(({ x, y }) => ({
    x: pose.shoulder[side].x + outward(side) * (x < 0 ? (x + 0.63) * unit - widthOf(pose.shoulder) : x * unit),
    y: middleOf(pose.shoulder).y + y * unit,
  }));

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

  const { elbow, wrist } = AT_EASE;
  const besideWaist = clamp(outOf(spanAt(shoulder.y + upper)[side]) + elbow.gap, elbow.least, elbow.most * build);
  const besideHip = outOf(spanAt(shoulder.y + length)[side]) + wrist.gap;
  const [least, most] = SLOUCH[side];
  const flare = elbow.flare * lerp(least, 1, clamp((outOf(pose.elbow[side]) - besideWaist) / (0.4 * AKIMBO.bend)));
  const bend = toward(shoulder, besideWaist + flare, upper);
  // A hand that was before the body comes to rest before the thigh, with its forearm a little toward the camera.
  const forward = lerp(least, most, smoothStep(0, -0.3, outOf(pose.wrist[side])));
  const out = besideWaist + clamp(besideHip - besideWaist, wrist.least, wrist.most) - forward * wrist.forward;
  return [bend, toward(bend, out, fore * (1 - 0.05 * forward))];
};
