import { march, pathAt } from "../../../geometry/path";
import { distance, DOWN, otherSide, outward, type Point, type Side, SIDES } from "../../../geometry/point";
import { clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { middleOf } from "../../../geometry/strip";
import { isInside } from "../../../image/mask";
import { nearerLeg } from "../../body/figure";
import type { Scene } from "../../scene";
import { centimetreOf } from "../prop";
import { shinAt } from "./shin";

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
export const TOE = 19;

const FLOOR_SLOPE = { least: 0.32, most: 0.38 };
/** A foot whose ankle is within these centimetres of the nearer one's turns out by these radians, so that both show. */
const BEHIND = { reach: 10, turn: 0.7 };
/** A foot that the photo hides is turned out and toward the face by these radians. Its toes are `drop` centimetres lower. */
const AT_EASE = { turn: 0.3, withFace: 0.15, drop: 15.5 };
/** In radians: a shoe that points straight at the camera shows no heel, and seems to dangle. */
const SPLAY = 0.13;
/** In centimetres: toes that were turned any nearer to each other would stand in the same place. */
const TOES_APART = 15;
/** In centimetres, from knee to ankle. */
const SHIN_LENGTH = 37;
/** In centimetres. Any lower than the least, and the painted leg would show under the sole. */
const ANKLE_HEIGHT = { usual: 8, least: 6, most: 13 };

/** A foot's size, for a slight frame and a brawny one, and a modelled one's against that. */
const [SIZE, MODELLED] = [[0.97, 1.03] as const, 0.93];

/** The height of the camera makes feet look smaller or larger beside the trunk, as it does the shins. */
const footCentimetreOf = (scene: Scene): number => {
  const shins = SIDES.map((side) => scene.figure.legs[side].axis).map((axis) =>
    distance(pathAt(axis, 0.5), pathAt(axis, 1)),
  );
  return clamp(Math.max(...shins) / SHIN_LENGTH, 1.02 * centimetreOf(scene), 1.12 * centimetreOf(scene));
};

/** As the photo's own foot is, but clear of the other one. */
const turnOf = (side: Side, cm: number, { figure }: Scene): number => {
  const [ankle, twin, nearer] = [side, otherSide(side), nearerLeg(figure)].map(
    (each) => pathAt(figure.legs[each].axis, 1).x / cm,
  );
  const seen = outward(side) * SPLAY + Math.asin(clamp((figure.pose.toe[side].x / cm - ankle) / (0.8 * TOE), -1, 1));
  const hidden = ankle === nearer ? 0 : smoothStep(BEHIND.reach, BEHIND.reach / 2, Math.abs(ankle - nearer));
  const staggered = (figure.pose.ankle.left.y - figure.pose.ankle.right.y) / cm / FLOOR_SLOPE.least;
  const inward = Math.asin(clamp((Math.hypot(twin - ankle, staggered) - TOES_APART) / (2 * TOE), -0.15, 0.55));
  const [least, most] = twin > ankle ? [-BEHIND.turn, inward] : [-inward, BEHIND.turn];
  return clamp(lerp(seen, Math.sign(ankle - nearer) * BEHIND.turn, hidden), least, most);
};

/** The height in the picture at which the photo's own toes meet the floor. */
const floorUnder = (side: Side, cm: number, { figure: { pose }, parts }: Scene): number => {
  const aboveToe = { x: lerp(pose.toe[side].x, pose.ankle[side].x, 0.15), y: pose.toe[side].y - 3 * cm };
  return aboveToe.y + Math.max(2 * cm, march(aboveToe, DOWN, 9 * cm, isInside(parts.whole)));
};

/** Stands a foot as the photo's own stands, or else at ease, on a `heel` of so many centimetres. */
export const findStance = (side: Side, heel: number, scene: Scene): Stance => {
  const { eye, ear } = scene.figure.pose;
  const { axis, instep } = scene.figure.legs[side];
  const [ankle, cm] = [pathAt(axis, 1), footCentimetreOf(scene) * lerp(...SIZE, scene.figure.brawn)];
  const turn = instep
    ? turnOf(side, cm, scene)
    : outward(side) * AT_EASE.turn + Math.sign(middleOf(eye).x - middleOf(ear).x) * AT_EASE.withFace;
  const floor = instep ? floorUnder(side, cm, scene) : ankle.y + AT_EASE.drop * cm;
  const drop = (Math.min(floor, scene.emptyView.height - 2 * cm) - ankle.y) / cm - heel;
  const slope = clamp((drop - ANKLE_HEIGHT.usual) / TOE, FLOOR_SLOPE.least, FLOOR_SLOPE.most);
  const height = heel + clamp(drop - 0.9 * slope * TOE * Math.cos(turn), ANKLE_HEIGHT.least, ANKLE_HEIGHT.most);
  return { side, cm, ankle, turn, slope, ground: ankle.y + height * cm };
};

/** A shin that slants ends beside its ankle, and a modelled heel has to hide that end. */
export const standModel = (side: Side, heel: number, scene: Scene): Stance => {
  const stance = findStance(side, heel, scene);
  const { x } = middleOf(shinAt(side, stance.ground, scene));
  return { ...stance, ankle: { x, y: stance.ankle.y }, cm: MODELLED * stance.cm };
};
