import { pathLength } from "../../geometry/path";
import { bothSides, otherSide, type Point, type Side, type Sides, SIDES } from "../../geometry/point";
import { clamp, lerp } from "../../geometry/scalar";
import { type Profile, smoothSeries } from "../../geometry/series";
import { isInside } from "../../image/mask";
import { akimboJoints, ARM_LENGTH, carriageOf, hangingJoints, type Trunk } from "./armPose";
import type { Arm } from "./figure";
import type { Framed } from "./frame";
import { boneLine, fitLimb, radiiOf, SAMPLES } from "./limb";
import { chooseHands, isElbowBare, settleWrist, showsHand } from "./ownHands";

/** Radii in units along the limb of an adult of middling build. */
const ARM_RADII: Profile = [
  [0, 0.086],
  [0.13, 0.086],
  [0.3, 0.079],
  [0.47, 0.068],
  [0.59, 0.074],
  [0.75, 0.06],
  [0.92, 0.047],
  [1, 0.047],
];
/** A real arm ends well short of a painted hand, and of a watch. One that is moved or in a sleeve is painted whole. */
const REAL_UNTIL = { ownHand: Infinity, bareArm: 0.8, painted: 0 };

/** Without some skin on it, the pose may have followed an empty sleeve or a cape. */
const isSeen = (person: Framed, side: Side): boolean => isElbowBare(person, side) || showsHand(person, side);

/** Each arm as the photo has it, or else posed anew. `wholeness` is how likely each hand is to be all in sight. */
export const measureArms = (person: Framed, trunk: Trunk, wholeness: Sides<number>): Sides<Arm> => {
  const { pose, parts, unit } = person;
  const radii = radiiOf(ARM_RADII, (t) => unit * lerp(trunk.build, 1, 0.5 * t));
  const carriages = bothSides((side) => carriageOf(person, side, trunk));
  const isHandKept = chooseHands(person, carriages, wholeness);

  const traceTo = (wrist: Point, side: Side): Arm => ({
    ...fitLimb(boneLine([pose.shoulder[side], pose.elbow[side], wrist]), radii, {
      skin: parts.arms,
      whole: parts.whole,
    }),
    isHandPainted: !isHandKept[side],
    realUntil: REAL_UNTIL[isHandKept[side] ? "ownHand" : isElbowBare(person, side) ? "bareArm" : "painted"],
  });
  const traced = bothSides((side) =>
    traceTo(isHandKept[side] ? settleWrist(person, side, radii[SAMPLES - 1]) : pose.wrist[side], side),
  );
  const stays = bothSides((side) => isHandKept[side] || (carriages[side] === "hanging" && isSeen(person, side)));
  // An arm that is posed anew is as full as its twin, or as it was itself where it was bare.
  const [model] = [
    ...SIDES.filter((side) => stays[side]),
    ...SIDES.filter(
      (side) => isElbowBare(person, side) && carriages[side] !== "awkward" && carriages[side] !== "raised",
    ),
  ];

  const jointsOf = (side: Side): Point[] => {
    // Out of a jacket's sleeve, such a hand is more often in its pocket.
    const isInJacket = isInside(parts.outer)(pose.elbow[side].x, pose.elbow[side].y);
    if (carriages[side] === "onHip" && isSeen(person, side) && !isInJacket) return akimboJoints(person, side, trunk);
    const twin = carriages[otherSide(side)] === "hanging" && stays[otherSide(side)] && traced[otherSide(side)];
    const usual = ARM_LENGTH * unit;
    return hangingJoints(person, side, trunk, twin ? clamp(pathLength(twin.axis), 0.9 * usual, 1.12 * usual) : usual);
  };
  return bothSides((side) =>
    stays[side]
      ? traced[side]
      : {
          axis: boneLine([pose.shoulder[side], ...jointsOf(side)]),
          radii: model ? smoothSeries(traced[model].radii, 2) : radii,
          realFrom: 1,
          realUntil: REAL_UNTIL.painted,
          isHandPainted: true,
        },
  );
};
