import { bothSides, outward } from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { middleOf, type Span } from "../../geometry/strip";
import { isInside, rowOf } from "../../image/mask";
import type { Pose } from "../../person/person";
import type { Framed } from "./frame";

/** In units: the median widths of 160 dressed people, with both arms or both legs. */
const USUAL = { chest: 0.96, waist: 0.92, calves: 0.45, ankles: 0.35 };
/** Times those: from the most that loose clothes add to a large body's width, and from wide hems to ankles. */
const [LARGE, HEMS] = [[1.17, 1.3] as const, [1.7, 1.45] as const];
/** In units: how much further out a large person's shoulder is than the pose finds it under clothes. */
const SPREAD = 0.055;

/** From 0 to 1: how surely a wide silhouette is the body's own. Clothes seldom widen chest, waist and calves alike, yet not the ankles. */
export const heftOf = ({ pose, parts: { whole, bag }, unit }: Framed): number => {
  const widthAt = (from: Span, to: Span, share: number): number => {
    const y = clamp(Math.floor(lerp(middleOf(from).y, middleOf(to).y, share)), 0, whole.height - 1);
    const carried = rowOf(bag, y);
    return rowOf(whole, y).filter((cover, x) => cover - carried[x] > 0.5).length / unit;
  };
  const slimmest = Math.min(
    widthAt(pose.shoulder, pose.hip, 0.3) / USUAL.chest,
    widthAt(pose.shoulder, pose.hip, 0.62) / USUAL.waist,
    widthAt(pose.knee, pose.ankle, 0.35) / USUAL.calves,
  );
  return smoothStep(...LARGE, slimmest) * smoothStep(...HEMS, widthAt(pose.knee, pose.ankle, 0.8) / USUAL.ankles);
};

export const spreadShoulders = (pose: Pose, { parts, unit }: Framed, heft: number): Pose => ({
  ...pose,
  shoulder: bothSides((side) => {
    const joint = pose.shoulder[side];
    return isInside(parts.skin)(joint.x, joint.y)
      ? joint
      : { ...joint, x: joint.x + outward(side) * SPREAD * heft * unit };
  }),
});
