import { resamplePath, smoothPath } from "../../geometry/path";
import { between, bothSides, outward, type Side } from "../../geometry/point";
import { evenly, lerp } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import { joinEdges, middleOf, type Strip } from "../../geometry/strip";
import { armShape } from "./armShape";
import { type Figure, limbSpanAt, outlineAt } from "./figure";

/** Limbs run on a little past wrist and ankle, to meet the real hand and the shoe. */
export const ARM_REACH = 1.07;
export const LEG_REACH = 1.09;

export const bareArm = (figure: Figure, side: Side): Strip => {
  const arm = figure.arms[side];
  // It starts well inside the shoulder, to melt into the trunk there.
  const armhole = {
    tip: between(figure.shoulderTip[side], figure.neck.base[side], 0.3),
    armpit: between(figure.outline[0][side], middleOf(figure.outline[0]), 0.06),
  };
  return armShape(arm, side, armhole, ARM_REACH, (t) => seriesAt(arm.radii, t));
};

export const bareLeg = ({ legs }: Figure, side: Side): Strip =>
  evenly(60, (v) => limbSpanAt(legs[side], v * LEG_REACH));

/** Neck, shoulders and trunk, down to the crotch. */
export const bareTrunk = (figure: Figure): Strip => {
  const { neck, shoulderTip, levels, unit } = figure;
  const edges = bothSides((side) => {
    const slope = between(neck.base[side], shoulderTip[side]);
    const corners = [
      neck.top[side],
      neck.base[side],
      { x: slope.x, y: slope.y + 0.008 * unit },
      shoulderTip[side],
      { x: shoulderTip[side].x + outward(side) * 0.02 * unit, y: shoulderTip[side].y + 0.05 * unit },
      ...evenly(20, (t) => outlineAt(figure, lerp(levels.armpit, levels.crotch, t))[side]),
    ];
    return smoothPath(resamplePath(corners, 120), 2);
  });
  return joinEdges(edges.left, edges.right);
};
