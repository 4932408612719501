import { headingAt, nearestOnSegment, type Path, pathAt } from "../../geometry/path";
import {
  across,
  between,
  bothSides,
  otherSide,
  outward,
  type Point,
  type Side,
  type Sides,
  step,
} from "../../geometry/point";
import { clamp, evenly, smoothStep } from "../../geometry/scalar";
import { profileAt, seriesAt } from "../../geometry/series";
import { middleOf, type Span, spanAt, type Strip } from "../../geometry/strip";
import type { Pose } from "../../person/person";
import type { Physique } from "./brawn";
import type { Framed } from "./frame";
import type { Jaw } from "./head/jaw";

/** What a figure is measured from. */
export type Subject = Framed & Pick<Figure, "brawn" | "jaw">;

/** Sampled evenly: 0 is the shoulder or hip, 0.5 the elbow or knee and 1 the wrist or ankle. */
export type Limb = {
  axis: Path;
  radii: readonly number[];
  /** How far along it its skin first shows in the photo. */
  realFrom: number;
};

export type PosedArm = Limb & {
  /** The photo does not show the hand whole. */
  isHandPainted: boolean;
  /** How far along the arm the photo's own skin is used. */
  realUntil: number;
};

export type Arm = PosedArm & {
  /** Its hand was hidden, and can go into a pocket of the new clothes. */
  seeksPocket: boolean;
  /** The mouth of the pocket that a look puts the hand in. */
  pocket?: Span;
};

/** A line across the photo's own foot, where a painted leg ends, and the heights at which it stops a narrow hem and ends. */
export type Instep = Span & {
  stopsHem: number;
  sole: number;
  /** The photo shows the outline of the ankle. */
  isSnug?: boolean;
};

export type Leg = Limb & {
  /** How far along it a boot starts to go all round it. */
  shodFrom: number;
  /** A hidden foot has none. */
  instep: Instep | null;
  /** The height at which a trouser hem stops, so that a new shoe shows. */
  lowestHem?: number;
};

/** Heights in the picture. */
export type Levels = Record<"shoulder" | "armpit" | "waist" | "hip" | "crotch" | "knee" | "ankle", number>;

/** The body under the clothes, in the pixels of a standard look. */
export type Figure = Pick<Physique, "brawn"> & {
  /** About the distance from shoulders to hips, 50 cm on most adults. Lengths "in units" are multiples of it. */
  unit: number;
  pose: Pose;
  levels: Levels;
  jaw: Jaw;
  /** Across the neck behind the jaw, and where it meets the shoulders. */
  neck: { top: Span; base: Span };
  /** Where the shoulder line starts to round into the arm. */
  shoulderTip: Sides<Point>;
  /** Without the arms, from the armpits to the ankles; below the crotch, around both legs. */
  outline: Strip;
  arms: Sides<Arm>;
  legs: Sides<Leg>;
};

export const outlineAt = ({ outline, levels }: Pick<Figure, "outline" | "levels">, y: number): Span =>
  spanAt(outline, clamp((y - levels.armpit) / (levels.ankle - levels.armpit)));

export const limbSpanAt = (limb: Limb, t: number, radius = seriesAt(limb.radii, t)): Span =>
  bothSides((side) => step(pathAt(limb.axis, t), across(headingAt(limb.axis, t)), outward(side) * radius));

/** Negative where the legs overlap or have crossed. */
export const gapBetween = ({ left, right }: Sides<Limb>, t: number): number =>
  limbSpanAt(right, t).left.x - limbSpanAt(left, t).right.x;

/** The nearest place on a limb: how far along it, and how far away. */
export const placeOn = ({ axis, radii }: Limb, point: Point): { t: number; gap: number } => {
  const middle = axis[axis.length >> 1];
  const upper = nearestOnSegment(point, axis[0], middle);
  const lower = nearestOnSegment(point, middle, axis[axis.length - 1]);
  // Where a raised forearm crosses its upper arm, it is the one in front.
  const isOnLower = lower.gap <= upper.gap || (lower.t > 0.2 && lower.gap < seriesAt(radii, 0.5 + lower.t / 2));
  return isOnLower ? { t: 0.5 + lower.t / 2, gap: lower.gap } : { t: upper.t / 2, gap: upper.gap };
};

/** How far down this very leg a height lies, from 0 to 1. */
export const shareDown = ({ axis }: Limb, y: number): number =>
  profileAt(
    evenly(axis.length, (t, at) => [axis[at].y, t] as const),
    y,
  );

/** How far down a leg a height in the picture lies. */
export const legShareAt = ({ hip, knee, ankle }: Levels, y: number): number =>
  y < knee ? (0.5 * (y - hip)) / (knee - hip) : 0.5 + (0.5 * (y - knee)) / (ankle - knee);

export const chinOf = (pose: Pose): Point => between(middleOf(pose.eye), middleOf(pose.mouth), 1.68);

/** The nearer foot stands lower in the picture. */
export const nearerLeg = ({ pose }: Pick<Figure, "pose">): Side =>
  pose.ankle.left.y > pose.ankle.right.y ? "left" : "right";

/** How far a shin is swung back out of sight, as in a stride, from 0 to 1. */
export const kickOf = (ankles: Span, side: Side, unit: number): number =>
  smoothStep(0.07, 0.36, (ankles[otherSide(side)].y - ankles[side].y) / unit);

export const furtherLegFirst = (figure: Figure): Side[] => [otherSide(nearerLeg(figure)), nearerLeg(figure)];

/** How far down the legs both are in their boots, or 1 in low shoes. */
export const bootTop = ({ legs }: Figure): number => Math.max(legs.left.shodFrom, legs.right.shodFrom);

/** Whether a painted hand is turned in to lie on the hip. */
export const restsOnHip = ({ axis, pocket }: Arm, side: Side): boolean =>
  !pocket && outward(side) * (headingAt(axis, 0.3).x - headingAt(axis, 0.9).x) > 0.78;

/** Too little of such an arm shows to set the tone of the rest. */
export const wasSleeved = ({ realFrom }: Arm): boolean => realFrom > 0.55;

/** How much of the photo's own skin is used at a place along an arm. Just past an old sleeve it may be the cuff, or its shadow. */
export const realArmShare = ({ realFrom, realUntil }: PosedArm, t: number): number =>
  smoothStep(0, 0.12, realUntil - t) *
  Math.max(smoothStep(0.05, 0.13, t - realFrom), smoothStep(0.86, 0.94, t), Number(realFrom < 0.05));
