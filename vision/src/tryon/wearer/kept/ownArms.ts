import { march, nearestOnSegment } from "../../../geometry/path";
import {
  across,
  between,
  centreOf,
  direction,
  distance,
  dot,
  otherSide,
  outward,
  type Point,
  scale,
  type Side,
  step,
  subtract,
} from "../../../geometry/point";
import { evenly, offCentre, quantile, smoothStep } from "../../../geometry/scalar";
import { type Area, firm, unionOf, where } from "../../../image/area";
import { grow } from "../../../image/distance";
import { isInside } from "../../../image/mask";
import type { Pose } from "../../../person/person";
import { gapToPose } from "../../body/arms/armPose";
import { limbSpanAt, outlineAt } from "../../body/figure";
import { boneLine } from "../../body/limb";
import { type Layer, mergeLayers, opacityAt } from "../../draw/layer";
import { lift } from "../../draw/lift";
import type { Scene } from "../../scene";
import { outOfPocket, pocketIn } from "../arms/pocketMouth";
import { paintHand } from "../swatch";

/** `area` is the part that the photo shows. `draw` lays it over the `cloth` of the look. */
export type OwnArm = { area: Area; draw: (cloth: Layer[]) => Layer };

// In units.
/** How far an old sleeve may reach from the bone, before the body and beside it, and how far a cuff slants. */
const SLEEVE = { radius: 0.12, billow: 0.24, cuff: 0.03 };
/** A hand whose skin ends nearer to the wrist than `whole` is hidden. Its `tip` is the last of that skin. */
const HAND = { whole: 0.24, tip: 0.04 };
const [HALF_POCKET, BARE_RADIUS] = [0.075, 0.07];

/** Where the sleeve ends, in pixels past the wrist, and where the arm does if its hand is out of sight. */
type Forearm = { pastWrist: (point: Point) => number; cuff: number; stump: Point | null; isBare: boolean };

const isNearer = (point: Point, side: Side, pose: Pose): boolean =>
  gapToPose(point, side, pose) <= gapToPose(point, otherSide(side), pose);

const readForearm = (side: Side, { figure: { pose, unit, arms }, parts }: Scene): Forearm => {
  const [elbow, wrist] = [pose.elbow[side], pose.wrist[side]];
  const along = direction(elbow, wrist);
  const pastWrist = (point: Point): number => dot(subtract(point, wrist), along);
  const fingertips = step(wrist, along, 1.5 * HAND.whole * unit);
  const isSkin = isInside(parts.arms);
  const skin = evenly(60, (v) =>
    evenly(15, (u) => step(between(elbow, fingertips, v), across(along), offCentre(u) * SLEEVE.radius * unit)),
  )
    .flat()
    .filter((point) => isSkin(point.x, point.y) && isNearer(point, side, pose));
  const [first, last] = skin.length ? [0.02, 0.98].map((share) => quantile(skin.map(pastWrist), share)) : [0, 0];
  const tip = skin.filter((point) => pastWrist(point) > last - HAND.tip * unit);
  const end = tip.length ? centreOf(tip) : wrist;
  const beyond = step(end, along, 2 * HAND.tip * unit);
  const losesCover = [parts.bottom, parts.dress].some((part) => isInside(part)(beyond.x, beyond.y));
  const isStump = arms[side].seeksPocket && last < HAND.whole * unit && losesCover;
  return {
    pastWrist,
    cuff: first + SLEEVE.cuff * unit,
    stump: isStump ? end : null,
    isBare: first < -0.85 * distance(elbow, wrist),
  };
};

/** An arm whose hand was in an old pocket goes into the new cloth, or gets a painted hand if it ends beside that. */
const finishStump = (arm: Layer, end: Point, side: Side, cloth: Layer[], scene: Scene): Layer => {
  const { figure, zoom } = scene;
  const elbow = figure.pose.elbow[side];
  const along = direction(elbow, end);
  const wrist = step(end, along, (-HAND.tip / 2) * figure.unit);
  const posed = { ...figure.arms[side], axis: boneLine([figure.pose.shoulder[side], elbow, wrist]) };
  const palm = scale(step(end, along, 2 * HAND.tip * figure.unit), zoom);
  if (cloth.some((layer) => opacityAt(layer, palm) > 0.5)) {
    const mouth = limbSpanAt(posed, 1, HALF_POCKET * figure.unit);
    return mergeLayers([pocketIn(cloth, mouth, side, scene), outOfPocket(arm, mouth, side, scene)]);
  }
  // Half a hand is better left than given a second set of fingers.
  if (distance(end, figure.pose.wrist[side]) > (HAND.whole / 2) * figure.unit) return arm;
  const arms = { ...figure.arms, [side]: posed };
  return mergeLayers([arm, paintHand(side, { ...scene, figure: { ...figure, arms } })]);
};

/** An arm as the photo has it, with its sleeve out of the old `clothes` but none of what lay behind its skin. */
export const keepOwnArm = (side: Side, clothes: Area, waistband: number, scene: Scene): OwnArm => {
  const { pose, unit } = scene.figure;
  const { pastWrist, cuff, stump, isBare } = readForearm(side, scene);
  const bareAbove = march(
    pose.elbow[side],
    direction(pose.elbow[side], pose.shoulder[side]),
    unit,
    isInside(scene.parts.arms),
  );
  const shortSleeveEnd = pose.elbow[side].y - bareAbove + SLEEVE.radius * unit;
  // An arm that the pose cannot see is beside the hip or behind it, never before it.
  const isUnseen = Math.max(pose.elbow[side].visibility, pose.wrist[side].visibility) < 0.4;
  // Deep shade on a bare arm can be read as anything.
  const near = isBare ? unionOf(clothes, grow(scene.parts.arms, BARE_RADIUS * unit)) : clothes;
  const sleeve = where(near, (x, y) => {
    const isBeside = outward(side) * (x - outlineAt(scene.figure, y)[side].x) > SLEEVE.cuff * unit;
    if (y > waistband && (isBare || (isUnseen && !isBeside))) return 0;
    const sleeved = isBeside && isInside(scene.parts.top)(x, y) ? SLEEVE.billow : SLEEVE.radius;
    const radius = isBare && y > shortSleeveEnd ? BARE_RADIUS : sleeved;
    const [upper, lower] = [pose.shoulder, pose.knuckle].map((joint) =>
      smoothStep(1, -1, nearestOnSegment({ x, y }, pose.elbow[side], joint[side]).gap - radius * unit),
    );
    return Math.max(upper, lower * smoothStep(1, -1, pastWrist({ x, y }) - cuff));
  });
  const skin = where(scene.parts.arms, (x, y) => Number(isNearer({ x, y }, side, pose)));
  const area = firm(unionOf(sleeve, skin));
  return {
    area,
    draw: (cloth) => (stump ? finishStump(lift(area, scene), stump, side, cloth, scene) : lift(area, scene)),
  };
};
