import { smoothPath } from "../../geometry/path";
import { add, distance, otherSide, outward, type Point, scale, type Side, subtract } from "../../geometry/point";
import { evenly, lerp, smoothStep } from "../../geometry/scalar";
import { type Strip, stripBetween } from "../../geometry/strip";
import { type Limb, limbSpanAt } from "./figure";

const ROWS = 40;
/** How far down the arm its inner edge parts from the body. */
const ARMPIT_SHARE = 0.19;

export type Armhole = { tip: Point; armpit: Point };

/** The curve over the shoulder joint, from the tip round to the outside of the arm. */
const shoulderCap = (joint: Point, from: Point, to: Point, side: Side): Point[] => {
  const angleOf = ({ x, y }: Point): number => Math.atan2(outward(side) * (x - joint.x), joint.y - y);
  if (angleOf(to) <= angleOf(from)) return [from];
  const [start, end] = [distance(joint, from), distance(joint, to)];
  return evenly(8, (t) => {
    const angle = lerp(angleOf(from), angleOf(to), t);
    // Keeping to the smaller radius for most of the way makes the shoulder slope rather than bulge.
    const radius = lerp(start, end, start < end ? t ** 4 : 1 - (1 - t) ** 4);
    return { x: joint.x + outward(side) * radius * Math.sin(angle), y: joint.y - radius * Math.cos(angle) };
  }).slice(0, -1);
};

/** The shape of an arm or a sleeve from the armhole to `reach` along the arm. */
export const armShape = (
  arm: Limb,
  side: Side,
  armhole: Armhole,
  reach: number,
  radiusAt: (t: number) => number,
): Strip => {
  const edgeAt = (t: number, edge: Side): Point => limbSpanAt(arm, t, radiusAt(t))[edge];
  const outer = evenly(ROWS, (t) => edgeAt(lerp(0.08, reach, t), side));
  const innerStart = Math.min(ARMPIT_SHARE, reach - 0.03);
  const toArmpit = subtract(armhole.armpit, edgeAt(innerStart, otherSide(side)));
  const inner = evenly(ROWS, (share) => {
    const t = lerp(innerStart, reach, share);
    return add(edgeAt(t, otherSide(side)), scale(toArmpit, smoothStep(innerStart + 0.25, innerStart, t)));
  });
  const overShoulder = [...shoulderCap(arm.axis[0], armhole.tip, outer[0], side), ...outer];
  return stripBetween(side, smoothPath(overShoulder, 1.5), smoothPath(inner, 1.5), ROWS);
};
