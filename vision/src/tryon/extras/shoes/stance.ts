import { march, pathAt } from "../../../geometry/path";
import { distance, DOWN, otherSide, outward, type Point, type Side, SIDES } from "../../../geometry/point";
import { clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { isInside } from "../../../image/mask";
import { nearerLeg } from "../../body/figure";
import type { Scene } from "../../scene";
import { centimetreOf } from "../prop";
import type { Cut } from "./cut";

/** How a foot stands, in the pixels of a standard look. */
export type Stance = {
  side: Side;
  cm: number;
  ankle: Point;
  /** The height in the picture of the floor under the ankle. */
  ground: number;
  /** In radians toward the picture's right. */
  turn: number;
  /** How far down the picture the floor runs for each step toward the camera. */
  slope: number;
};

/** In centimetres forward of the ankle. */
export const TOE = 18;

const FLOOR_SLOPE = { least: 0.27, most: 0.38 };
/** A foot whose ankle is within these centimetres of the nearer one's turns out by these radians, so that both show. */
const BEHIND = { reach: 10, turn: 0.7 };
/** In radians: how far a foot that the photo hides is turned out. */
const AT_EASE = 0.35;
/** In centimetres: toes that were turned any nearer to each other would stand in the same place. */
const TOES_APART = 15;
/** In centimetres, from knee to ankle. */
const SHIN_LENGTH = 37;
/** In centimetres. Any lower than the least, and the painted leg would show under the sole. */
const ANKLE_HEIGHT = { usual: 8.5, least: 6 };

/** The height of the camera makes feet look smaller or larger beside the trunk, as it does the shins. */
const footCentimetreOf = (scene: Scene): number => {
  const shins = SIDES.map((side) => scene.figure.legs[side].axis).map((axis) =>
    distance(pathAt(axis, 0.5), pathAt(axis, 1)),
  );
  return clamp(Math.max(...shins) / SHIN_LENGTH, 0.93 * centimetreOf(scene), 1.08 * centimetreOf(scene));
};

/** Stands a foot where the photo's own foot meets the floor, turned the same way. */
export const findStance = (side: Side, { heel }: Cut, scene: Scene): Stance => {
  const { pose, legs } = scene.figure;
  const [ankle, twin, nearer] = [side, otherSide(side), nearerLeg(scene.figure)].map((each) =>
    pathAt(legs[each].axis, 1),
  );
  const [toe, cm] = [pose.toe[side], footCentimetreOf(scene)];
  if (!legs[side].instep)
    return {
      side,
      cm,
      ankle,
      turn: outward(side) * AT_EASE,
      slope: FLOOR_SLOPE.least,
      ground: ankle.y + (ANKLE_HEIGHT.usual + heel) * cm,
    };
  const seen = Math.asin(clamp((toe.x - ankle.x) / (0.8 * TOE * cm), -1, 1));
  const [apart, toTwin] = [(ankle.x - nearer.x) / cm, (twin.x - ankle.x) / cm];
  const hidden = apart && smoothStep(BEHIND.reach, BEHIND.reach / 2, Math.abs(apart));
  const inward = Math.asin(clamp((Math.abs(toTwin) - TOES_APART) / (2 * TOE), -0.15, 1));
  const [least, most] = toTwin > 0 ? [-BEHIND.turn, inward] : [-inward, BEHIND.turn];
  const turn = clamp(lerp(seen, Math.sign(apart) * BEHIND.turn, hidden), least, most);

  const aboveToe = { x: lerp(toe.x, ankle.x, 0.15), y: toe.y - 3 * cm };
  const floor = aboveToe.y + Math.max(2 * cm, march(aboveToe, DOWN, 9 * cm, isInside(scene.parts.whole)));
  const drop = Math.max((floor - ankle.y) / cm, ANKLE_HEIGHT.usual + 2);
  const slope = clamp((drop - ANKLE_HEIGHT.usual - heel) / TOE, FLOOR_SLOPE.least, FLOOR_SLOPE.most);
  return {
    side,
    cm,
    ankle,
    turn,
    slope,
    ground: ankle.y + Math.max(drop - slope * TOE, ANKLE_HEIGHT.least + heel) * cm,
  };
};
