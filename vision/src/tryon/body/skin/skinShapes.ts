import { headingAt, pathAt, resamplePath, smoothPath } from "../../../geometry/path";
import {
  across,
  add,
  between,
  bothSides,
  direction,
  DOWN,
  outward,
  type Point,
  type Side,
  step,
} from "../../../geometry/point";
import { evenly, lerp, smoothStep } from "../../../geometry/scalar";
import { seriesAt } from "../../../geometry/series";
import { joinEdges, middleOf, spanAt, type Strip } from "../../../geometry/strip";
import { type ArmPart, armParts } from "../arms/armShape";
import { type Figure, limbSpanAt, outlineAt, realArmShare, restsOnHip } from "../figure";

/** Limbs run on a little past wrist and ankle, to meet the real hand and the shoe. */
export const ARM_REACH = 1.07;
export const LEG_REACH = 1.09;

/** In units from the top of the trunk's outline. */
const ARMPIT = { inside: 0.014, above: 0.09, web: 0.045 };

/** The top of the crease between a hanging arm and the chest. */
export const armpitOf = ({ outline, unit }: Figure, side: Side): Point => ({
  x: outline[0][side].x - outward(side) * ARMPIT.inside * unit,
  y: outline[0][side].y - ARMPIT.above * unit,
});

/** In units: the mask of a real arm stops this far short of its edge, and paint makes up for that. */
const LOST_RIM = 0.006;

export const bareArm = (figure: Figure, side: Side): ArmPart[] => {
  const arm = figure.arms[side];
  // An arm held away from the body opens the crease, and draws a web of skin across it.
  const isRaised = smoothStep(0.2, 0.6, outward(side) * headingAt(arm.axis, 0.25).x);
  // It starts well inside the shoulder, to melt into the trunk there.
  const armhole = {
    top: between(figure.shoulderTip[side], figure.neck.base[side], 0.3),
    tip: figure.shoulderTip[side],
    armpit: step(armpitOf(figure, side), DOWN, isRaised * ARMPIT.web * figure.unit),
  };
  // Past the wrist it widens into the real hand, whose heel the old cuff may have hidden.
  const radiusAt = (t: number): number =>
    seriesAt(arm.radii, t) * (1 + 3 * Math.max(0, t - 1)) +
    LOST_RIM * figure.unit * realArmShare(arm, t) * smoothStep(1, 0.85, t);
  const [upper, fore] = armParts(arm, side, armhole, arm.isHandPainted ? 1 : ARM_REACH, radiusAt);
  // Both halves of a folded arm run on round the elbow, each in its own skin.
  return fore
    ? [
        { ...upper, to: 0.48 },
        { ...fore, from: 0.52 },
      ]
    : [upper];
};

/** In the modelled hand's pixels: the middle of its wrist, the wrist's radius, a unit, and the ends of a pocket's mouth. Its thumb is on the left. */
export const HAND = {
  width: 68,
  height: 132,
  wrist: { x: 38, y: 25 },
  radius: 13.5,
  unit: 290,
  pocket: [
    { x: 13, y: 52 },
    { x: 61, y: 69 },
  ],
};

/** A hand's size against the modelled one, with no brawn and with all of it. */
const HAND_SIZE = [0.96, 1.08] as const;

export const bareHand = ({ arms, unit, brawn }: Figure, side: Side): Strip => {
  const { axis, radii } = arms[side];
  // A hand at ease droops a little from the line of its forearm. One on the hip bends back, and round the body.
  const forearm = headingAt(axis, 0.95);
  const isResting = restsOnHip(arms[side], side);
  const drooping = direction({ x: 0, y: arms[side].pocket ? 0 : isResting ? 0.15 : -0.3 }, forearm);
  const wrist = seriesAt(radii, 1) / HAND.radius;
  const size = lerp(wrist, (lerp(...HAND_SIZE, brawn) * unit) / HAND.unit, 0.7);
  return evenly(27, (v) => {
    const pastWrist = (v * HAND.height - HAND.wrist.y) / HAND.unit;
    const along = between(forearm, drooping, smoothStep(0, 0.15, pastWrist));
    const centre = step(pathAt(axis, 1), along, pastWrist * size * HAND.unit * (isResting ? 0.86 : 0.95));
    const pixel = lerp(wrist, size, smoothStep(0, 0.12, pastWrist));
    return bothSides((edge) =>
      step(centre, across(along), outward(edge) * pixel * (edge === side ? HAND.width - HAND.wrist.x : HAND.wrist.x)),
    );
  });
};

/** Past the ankle it widens to the `instep`, or without one narrows to stay inside a new shoe. */
export const bareLeg = ({ legs }: Figure, side: Side, instep = legs[side].instep): Strip => {
  const ankle = limbSpanAt(legs[side], 1);
  const end = instep ?? limbSpanAt(legs[side], LEG_REACH, seriesAt(legs[side].radii, 1) / 2);
  return evenly(60, (v) => {
    const t = v * LEG_REACH;
    return t > 1 ? spanAt([ankle, end], (t - 1) / (LEG_REACH - 1)) : limbSpanAt(legs[side], t);
  });
};

/** Neck, shoulders and trunk, down to the crotch. */
export const bareTrunk = (figure: Figure): Strip => {
  const { neck, shoulderTip, levels, unit } = figure;
  const throat = spanAt([neck.top, neck.base], 0.55);
  const edges = bothSides((side) => {
    const slope = between(neck.base[side], shoulderTip[side]);
    const corners = [
      neck.top[side],
      between(throat[side], middleOf(throat), 0.03),
      neck.base[side],
      { x: slope.x, y: slope.y + 0.007 * unit },
      shoulderTip[side],
      { x: shoulderTip[side].x + outward(side) * 0.03 * unit, y: shoulderTip[side].y + 0.055 * unit },
      // It reaches well under the root of the arm, which is sheer.
      add(armpitOf(figure, side), { x: outward(side) * 0.04 * unit, y: -0.02 * unit }),
      ...evenly(20, (t) => outlineAt(figure, lerp(levels.armpit, levels.crotch, t))[side]),
    ];
    return smoothPath(resamplePath(corners, 120), 3.2);
  });
  return joinEdges(edges.left, edges.right);
};
