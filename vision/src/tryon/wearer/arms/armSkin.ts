import { headingAt, pathAt } from "../../../geometry/path";
import { across, direction, dot, type Point, type Side, subtract } from "../../../geometry/point";
import { clamp } from "../../../geometry/scalar";
import { seriesAt } from "../../../geometry/series";
import { type Area, emptyArea, unionOf, without } from "../../../image/area";
import { sampleMask } from "../../../image/mask";
import { type ArmPart, isFolded } from "../../body/arms/armShape";
import { realArmShare } from "../../body/figure";
import { ARM_REACH, bareArm } from "../../body/skin/skinShapes";
import { fadeLayer, type Layer, mergeLayers, opacityAt } from "../../draw/layer";
import { lift } from "../../draw/lift";
import type { Scene } from "../../scene";
import { type OldHems, placePastHem, UNDERLAP } from "../oldHems";
import { paintHand, paintSwatch } from "../swatch";
import { relightHand } from "./handLight";
import { type Cuff, findRealArm, isInSleeve } from "./realArm";
import { findRealHand } from "./realHand";

/** The share of an arm over which it melts into the trunk. */
const SHOULDER_BLEND = 0.05;
/** Below an old sleeve that ends further down the arm than this, only the hand is used: the join would run through a watch. */
const NEAR_WRIST = 0.7;

/** `draw` gives a layer for each part of the arm. `real` is the skin that keeps its outline in the photo. */
export type ArmSkin = { real: Area; draw: () => Layer[] };

export const armSkin = (side: Side, cuff: Cuff | null, hems: OldHems, scene: Scene): ArmSkin => {
  const { figure, skin, zoom } = scene;
  const arm = figure.arms[side];
  const [folded, nothing] = [isFolded(arm.axis), emptyArea(scene.parts.arms)];
  const showsArm = arm.realUntil > 0 && arm.realFrom < NEAR_WRIST && cuff?.reach !== 1;
  const hand = arm.isHandPainted ? nothing : findRealHand(side, !showsArm, hems, scene);
  const real = showsArm ? unionOf(hand, without(findRealArm(side, cuff, hems, scene), hand)) : hand;

  // Background in the middle of an arm is a misread strap.
  const trustInOutline = (point: Point): number => {
    const { t, outside, leeway } = placePastHem(arm, point, figure.unit);
    if (t === 1) return realArmShare(arm, t);
    return showsArm && !folded
      ? realArmShare(arm, t) * clamp(outside + Math.min(leeway, seriesAt(arm.radii, t) / 2))
      : 0;
  };

  // Paint runs on straight past the wrist, and would stick out beside a hand that is bent.
  const [wrist, pointing] = [pathAt(arm.axis, 1), headingAt(arm.axis, 0.95)];
  const sideways = across(direction(figure.pose.wrist[side], figure.pose.knuckle[side]));
  const underHand = (point: Point): number => {
    const offset = subtract(point, wrist);
    if (dot(offset, pointing) < 0) return 1;
    const aside = Math.abs(dot(offset, sideways));
    return Math.max(clamp(1.1 * seriesAt(arm.radii, 1) - aside), sampleMask(scene.parts.arms, point.x, point.y));
  };

  const drawPart = ({ shape, from, to }: ArmPart, lifted: Layer | null): Layer => {
    const start = clamp(((cuff?.reach ?? 0) - 2 * UNDERLAP - from) / (to - from));
    const rows: [number, number] = [from / ARM_REACH, to / ARM_REACH];
    const whole = paintSwatch({ shape, raster: skin.arms[side], rows, start, fadeIn: SHOULDER_BLEND }, scene);
    const painted = fadeLayer(whole, (x, y) => {
      const point = { x: x / zoom, y: y / zoom };
      if (cuff && cuff.reach > from && isInSleeve(cuff, arm, point, figure.unit)) return 0;
      return to > 1 ? underHand(point) : 1;
    });
    const paintedHand = arm.isHandPainted && to >= 1 ? [paintHand(side, scene)] : [];
    if (!lifted) return mergeLayers([painted, ...paintedHand]);
    const inPart = (x: number, y: number): number =>
      Math.max(opacityAt(painted, { x, y }), to < 1 ? 0 : clamp(3 * sampleMask(hand, x / zoom, y / zoom)));
    return mergeLayers([
      hems.keepWithin(painted, trustInOutline),
      folded ? fadeLayer(lifted, inPart) : lifted,
      ...paintedHand,
    ]);
  };
  const draw = (): Layer[] => {
    const lifted = real === nothing ? null : relightHand(lift(real, scene), side, scene);
    return bareArm(figure, side).map((part) => drawPart(part, lifted));
  };
  return { real: folded ? hand : real, draw };
};
