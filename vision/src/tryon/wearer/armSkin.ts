import { pathAt } from "../../geometry/path";
import { across, direction, dot, type Point, type Side, subtract } from "../../geometry/point";
import { clamp, smoothStep } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import { type Area, emptyArea, unionOf, without } from "../../image/area";
import { boxBlur } from "../../image/blur";
import { alphaOf, maskFrom, sampleMask } from "../../image/mask";
import { spreadColour } from "../../image/spread";
import { type ArmPart, isFolded } from "../body/armShape";
import { placeOn, realArmShare } from "../body/figure";
import { ARM_REACH, bareArm } from "../body/skinShapes";
import { fadeLayer, type Layer, layerAt, mergeLayers, opacityAt } from "../draw/layer";
import { lift } from "../draw/lift";
import type { Scene } from "../scene";
import { relightHand } from "./handLight";
import { type OldHems, placePastHem, UNDERLAP } from "./oldHems";
import { type Cuff, findRealArm, findRealHand, isInSleeve } from "./realArm";
import { paintHand, paintSwatch } from "./swatch";

/** The share of an arm over which it melts into the trunk. */
const SHOULDER_BLEND = 0.05;
/** Below an old sleeve that ends further down the arm than this, only the hand is used: the join would run through a watch. */
const NEAR_WRIST = 0.7;

/** `draw` gives a layer for each part of the arm. `real` is the skin that keeps its outline in the photo. */
export type ArmSkin = { real: Area; draw: () => Layer[] };

/** A soft edge holds some of the old clothes that lay behind it. It takes the colour of the skin further in. */
const withCleanRim = (real: Layer, hems: OldHems, { softness, zoom }: Scene): Layer => {
  const around = boxBlur(alphaOf(real), Math.round(0.8 * softness * zoom));
  const onCloth = boxBlur(
    maskFrom(real, (_, x, y) => Number(hems.isTakenOff({ x: (real.left + x) / zoom, y: (real.top + y) / zoom }))),
    Math.round(2 * softness * zoom),
  );
  const clean = maskFrom(real, (at) =>
    onCloth.data[at] > 0.01 || !real.data[4 * at + 3] ? smoothStep(0.6, 0.95, around.data[at]) : 1,
  );
  return layerAt(real, spreadColour(real, clean));
};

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
  const sideways = across(direction(figure.pose.wrist[side], figure.pose.knuckle[side]));
  const underHand = (point: Point): number => {
    const aside = Math.abs(dot(subtract(point, pathAt(arm.axis, 1)), sideways));
    return Math.max(clamp(1.1 * seriesAt(arm.radii, 1) - aside), sampleMask(scene.parts.arms, point.x, point.y));
  };

  const drawPart = ({ shape, from, to }: ArmPart): Layer => {
    const start = clamp(((cuff?.reach ?? 0) - 2 * UNDERLAP - from) / (to - from));
    const rows: [number, number] = [from / ARM_REACH, to / ARM_REACH];
    const whole = paintSwatch({ shape, raster: skin.arms[side], rows, start, fadeIn: SHOULDER_BLEND }, scene);
    const painted = fadeLayer(whole, (x, y) => {
      const point = { x: x / zoom, y: y / zoom };
      const { t } = placeOn(arm, point);
      if (cuff && cuff.reach > from && isInSleeve(cuff, point, t, figure.unit)) return 0;
      return t === 1 && to > 1 ? underHand(point) : 1;
    });
    const paintedHand = arm.isHandPainted && to >= 1 ? [paintHand(side, scene)] : [];
    if (real === nothing) return mergeLayers([painted, ...paintedHand]);
    const lifted = relightHand(withCleanRim(lift(real, scene), hems, scene), side, scene);
    const inPart = (x: number, y: number): number =>
      Math.max(opacityAt(painted, { x, y }), to < 1 ? 0 : clamp(3 * sampleMask(hand, x / zoom, y / zoom)));
    return mergeLayers([
      hems.keepWithin(painted, trustInOutline),
      folded ? fadeLayer(lifted, inPart) : lifted,
      ...paintedHand,
    ]);
  };
  return { real: folded ? hand : real, draw: () => bareArm(figure, side).map(drawPart) };
};
