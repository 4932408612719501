import { headingAt, nearestOnSegment, pathAt } from "../../geometry/path";
import { across, direction, dot, otherSide, type Point, type Side, subtract } from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import { middleOf, type Span, widthOf } from "../../geometry/strip";
import { type Area, firm, where } from "../../image/area";
import { isInside } from "../../image/mask";
import type { Pose } from "../../person/person";
import type { ArmPart } from "../body/armShape";
import { placeOn, realArmShare } from "../body/figure";
import { ARM_REACH, bareArm } from "../body/skinShapes";
import { HEM_SHADOW } from "../body/skinTextures";
import { fadeLayer, type Layer, mergeLayers, opacityAt } from "../draw/layer";
import { lift } from "../draw/lift";
import type { Scene } from "../scene";
import { type OldHems, placePastHem, UNDERLAP } from "./oldHems";
import { paintHand, paintSwatch } from "./swatch";

/** In units, with room for a phone in it. */
const HAND_LENGTH = 0.5;
/** The share of an arm over which it melts into the trunk. */
const SHOULDER_BLEND = 0.05;
/** In units: trimming more off what lay against the old clothes would thin the fingers. */
const FINGER_EDGE = 0.006;

/** Where the longest new sleeve ends: as a share of the arm's length, and as a line across it. */
export type Cuff = { reach: number; edge: Span };

/** `draw` gives a layer for each part of the arm. `real` is the skin taken from the photo. */
export type ArmSkin = { real: Area; draw: () => Layer[] };

const isInSleeve = (cuff: Cuff | null, point: Point, t: number, unit: number): boolean => {
  if (!cuff || t > cuff.reach + 0.15) return false;
  const { edge, reach } = cuff;
  const [offset, sideways] = [subtract(point, middleOf(edge)), direction(edge.left, edge.right)];
  // A hand bent back at the wrist lies behind the cuff's line, but beside the sleeve.
  const isBeside = t > 0.85 && Math.abs(dot(offset, sideways)) > 0.6 * widthOf(edge);
  return t < reach - 0.15 || (!isBeside && dot(offset, across(sideways)) > 0.012 * unit);
};

/** How far a point is from an arm as the photo has it, wherever the look may hang it. */
const gapToPose = (point: Point, side: Side, { shoulder, elbow, knuckle }: Pose): number =>
  Math.min(
    nearestOnSegment(point, shoulder[side], elbow[side]).gap,
    nearestOnSegment(point, elbow[side], knuckle[side]).gap,
  );

const findRealArm = (side: Side, cuff: Cuff | null, hems: OldHems, { figure, parts }: Scene): Area => {
  const { unit, pose } = figure;
  const [arm, otherArm] = [figure.arms[side], figure.arms[otherSide(side)]];
  const [root, wrist, pointing] = [pathAt(arm.axis, 0.05), pathAt(arm.axis, 1), headingAt(arm.axis, 0.95)];
  const isShoulderBare = isInside(parts.skin)(root.x, root.y);
  return where(firm(parts.arms), (x, y, index) => {
    const { t, outside, leeway } = placePastHem(arm, { x, y }, unit);
    const radius = seriesAt(arm.radii, t);
    const gap = radius + outside;
    // Clasped hands go with both arms, or one would throw a shadow across the middle of them.
    const isClasped = t >= 1 && !otherArm.isHandPainted && placeOn(otherArm, { x, y }).t >= 1;
    const isNearer = Math.min(gap, gapToPose({ x, y }, side, pose)) <= gapToPose({ x, y }, otherSide(side), pose);
    if (!(isNearer || isClasped) || isInSleeve(cuff, { x, y }, t, unit)) return 0;

    const room = lerp(0.6 * radius, HAND_LENGTH * unit, smoothStep(0.8, 1, t));
    const isOnArm = clamp(Math.min(room, isShoulderBare ? room : leeway) - outside);
    const pastWrist = t < 1 ? 0 : dot(subtract({ x, y }, wrist), pointing) / unit;
    const isOverPaint = smoothStep(0.065, 0.04, pastWrist) * smoothStep(1.1, 0.8, gap / (radius + pastWrist * unit));
    const fade = lerp(FINGER_EDGE, HEM_SHADOW * lerp(1, 0.6, t), isOverPaint);
    return isOnArm * realArmShare(arm, t) * hems.clearance(index, fade);
  });
};

export const armSkin = (side: Side, cuff: Cuff | null, hems: OldHems, scene: Scene): ArmSkin => {
  const { figure, skin, zoom } = scene;
  const arm = figure.arms[side];
  const real = findRealArm(side, cuff, hems, scene);

  const elbow = pathAt(arm.axis, 0.5);
  const isElbowBare = isInside(scene.parts.arms)(elbow.x, elbow.y);

  const drawPart = ({ shape, from, to }: ArmPart): Layer => {
    const start = clamp(((cuff?.reach ?? 0) - 2 * UNDERLAP - from) / (to - from));
    const rows: [number, number] = [from / ARM_REACH, to / ARM_REACH];
    const whole = paintSwatch({ shape, raster: skin.arms[side], rows, start, fadeIn: SHOULDER_BLEND }, scene);
    const painted = fadeLayer(whole, (x, y) => {
      const point = { x: x / zoom, y: y / zoom };
      return Number(!isInSleeve(cuff, point, placeOn(arm, point).t, figure.unit));
    });
    const isOnForearm = (x: number, y: number): number =>
      Number(placeOn(arm, { x, y }).t >= 0.5 || opacityAt(whole, { x: x * zoom, y: y * zoom }) > 0);
    return mergeLayers([
      hems.keepWithin(painted, (point) => {
        const { t, outside, leeway } = placePastHem(arm, point, figure.unit);
        return arm.isHandPainted && !isElbowBare ? 0 : realArmShare(arm, t) * clamp(outside + leeway);
      }),
      lift(from > 0 ? where(real, isOnForearm) : real, scene),
      ...(arm.isHandPainted && to >= 1 ? [paintHand(side, scene)] : []),
    ]);
  };
  return { real, draw: () => bareArm(figure, side).map(drawPart) };
};
