import { headingAt, nearestOnSegment, pathAt } from "../../geometry/path";
import {
  across,
  direction,
  dot,
  otherSide,
  type Point,
  scale,
  type Side,
  SIDES,
  step,
  subtract,
} from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import { middleOf, type Span, widthOf } from "../../geometry/strip";
import { type Area, where } from "../../image/area";
import { grow } from "../../image/distance";
import { boundsOf, cropMask, isInside, sampleMask } from "../../image/mask";
import { colourAt } from "../../image/raster";
import { keepRegions } from "../../image/regions";
import { gapToPose } from "../body/armPose";
import { type ArmPart, isFolded } from "../body/armShape";
import { type Arm, placeOn, realArmShare, wasSleeved } from "../body/figure";
import { isElbowBare } from "../body/ownHands";
import { ARM_REACH, bareArm } from "../body/skinShapes";
import { HEM_SHADOW } from "../body/skinTextures";
import { passesFor } from "../body/skinTone";
import { fadeLayer, type Layer, mergeLayers } from "../draw/layer";
import { lift } from "../draw/lift";
import type { Scene } from "../scene";
import { relightHand } from "./handLight";
import { type OldHems, placePastHem, UNDERLAP, withoutRim } from "./oldHems";
import { paintHand, paintSwatch } from "./swatch";

/** In units: a hand's length, and how far to its sides it reaches, by itself, with a bent wrist and with a phone held up. */
const HAND = { length: 0.32, radius: 0.11, room: 0.3, withPhone: 0.45 };
/** In units: how far from its bone the skin of an upper arm and its shoulder can reach. */
const UPPER_ARM = 0.13;
/** The share of an arm over which it melts into the trunk. */
const SHOULDER_BLEND = 0.05;
/** In its radii: how far from where the pose has it a folded forearm can reach. */
const FOLDED_REACH = 1.6;
/** In square units: about a quarter of a hand. */
const SCRAP = 0.006;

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

const bareShoulders = ({ figure, parts }: Scene): number =>
  SIDES.map((side) => pathAt(figure.arms[side].axis, 0.1)).filter(({ x, y }) => isInside(parts.skin)(x, y)).length;

/** A raised hand lies in front of its own shoulder. Where that is bare too, only nearness tells them apart. */
const roomForHand = ({ axis }: Arm, scene: Scene): number =>
  scene.figure.unit * (headingAt(axis, 0.95).y < 0 && bareShoulders(scene) > 0 ? HAND.radius : HAND.room);

const isBareUpperArm = (point: Point, { figure: { pose, unit }, photo, skin, zoom }: Scene): boolean =>
  SIDES.some((side) => nearestOnSegment(point, pose.shoulder[side], pose.elbow[side]).gap < UPPER_ARM * unit) &&
  passesFor(colourAt(skin.arms.left, { x: skin.arms.left.width / 2, y: skin.arms.left.height / 4 }))(
    colourAt(photo, scale(point, zoom)),
  );

const isOnHandOf = (arm: Arm, scene: Scene): ((point: Point) => boolean) => {
  const { axis, isHandPainted } = arm;
  const { unit } = scene.figure;
  const [wrist, pointing] = [pathAt(axis, 1), headingAt(axis, 0.95)];
  const fingertips = step(wrist, pointing, HAND.length * unit);
  const reach = roomForHand(arm, scene);
  return (point) => {
    if (isHandPainted || dot(subtract(point, wrist), pointing) <= -0.05 * unit) return false;
    const { t, gap } = nearestOnSegment(point, wrist, fingertips);
    const mayBePhone = pointing.y < 0 && t > 0 && gap < HAND.withPhone * unit;
    return gap < reach || (mayBePhone && !isBareUpperArm(point, scene));
  };
};

/** A bare midriff or shoulder beside an arm leaves bits of itself in the arm's mask. */
const withoutScraps = (skin: Area, unit: number): Area => {
  const box = boundsOf(skin, 0.02);
  if (!box) return skin;
  const scraps = grow(
    keepRegions(cropMask(skin, box), ({ area }) => area < SCRAP * unit ** 2),
    2,
  );
  return where(skin, (x, y) => 1 - sampleMask(scraps, x - box.left, y - box.top));
};

/** A folded forearm lies in front, so all the skin near its bone is its own. */
const isOnFoldedForearm = ({ axis, radii }: Arm, point: Point): boolean =>
  nearestOnSegment(point, pathAt(axis, 0.5), pathAt(axis, 1)).gap < FOLDED_REACH * seriesAt(radii, 0.6);

const findRealArm = (side: Side, cuff: Cuff | null, hems: OldHems, scene: Scene): Area => {
  const { unit, pose, arms } = scene.figure;
  const [arm, otherArm] = [arms[side], arms[otherSide(side)]];
  const [wrist, pointing] = [pathAt(arm.axis, 1), headingAt(arm.axis, 0.95)];
  const fingertips = step(wrist, pointing, HAND.length * unit);
  const [isOnHand, isOnOtherHand] = [arm, otherArm].map((each) => isOnHandOf(each, scene));
  const isAllBare = bareShoulders(scene) === 2;
  const isBareAndFolded = isFolded(arm.axis) && !wasSleeved(arm);
  const besideWrist = roomForHand(arm, scene) - seriesAt(arm.radii, 1);

  if (!arm.realUntil) return where(scene.parts.arms, () => 0);

  const shareOfHand = (point: Point, index: number): number => {
    const { gap } = nearestOnSegment(point, wrist, fingertips);
    // Clasped hands fade into each other, or one would throw a shadow across the middle of them.
    const isOwn = gap < gapToPose(point, otherSide(side), pose);
    const share = isOwn ? 1 : smoothStep(isOnOtherHand(point) ? 2 : 1.05, 1, gap / (HAND.radius * unit));
    if (isInSleeve(cuff, point, 1, unit)) return 0;
    const pastWrist = dot(subtract(point, wrist), pointing) / unit;
    const aside = Math.abs(dot(subtract(point, wrist), across(pointing))) / seriesAt(arm.radii, 1);
    const isOverPaint = smoothStep(0.065, 0.04, pastWrist) * smoothStep(1.3, 1, aside);
    const clearance = hems.clearance(index, 0.6 * HEM_SHADOW);
    // The corners that an old cuff cut on the hand are rounded off.
    const isCorner =
      Number(arm.realFrom > 0.9) *
      smoothStep(0, 0.2, aside - 1 - 11 * Math.max(0, pastWrist)) *
      smoothStep(3, 2.7, aside);
    return (
      share * lerp(1, clearance, isOverPaint) * lerp(1, smoothStep(0.9, 1, hems.clearance(index, HEM_SHADOW)), isCorner)
    );
  };
  const shareOfArm = (point: Point, index: number): number => {
    const { t, outside, leeway } = placePastHem(arm, point, unit);
    const radius = seriesAt(arm.radii, t);
    if (radius + outside > gapToPose(point, otherSide(side), pose) || isInSleeve(cuff, point, t, unit)) return 0;
    const room = lerp(0.4 * radius, besideWrist, smoothStep(0.8, 1, t));
    const isInFront = isBareAndFolded && isOnFoldedForearm(arm, point);
    const isOnArm = isInFront ? 1 : realArmShare(arm, t) * clamp((isAllBare ? room : Math.min(room, leeway)) - outside);
    const clearance = hems.clearance(index, HEM_SHADOW * lerp(1, 0.6, t));
    // An outline that lay on the old clothes is still the arm's, but at the shoulder it is only an old armhole.
    const melts = Math.max(smoothStep(0.1, -0.2, outside / radius), smoothStep(0.24, 0.14, t));
    return isOnArm * lerp(1, clearance, melts);
  };
  const skin = where(withoutRim(scene.parts.arms), (x, y, index) =>
    (isOnHand({ x, y }) ? shareOfHand : shareOfArm)({ x, y }, index),
  );
  return withoutScraps(skin, unit);
};

export const armSkin = (side: Side, cuff: Cuff | null, hems: OldHems, scene: Scene): ArmSkin => {
  const { figure, skin, zoom } = scene;
  const arm = figure.arms[side];
  const [real, isOnHand] = [findRealArm(side, cuff, hems, scene), isOnHandOf(arm, scene)];
  const wasBare = arm.realUntil > 0 && isElbowBare({ pose: figure.pose, parts: scene.parts }, side);

  const drawPart = ({ shape, from, to }: ArmPart): Layer => {
    const start = clamp(((cuff?.reach ?? 0) - 2 * UNDERLAP - from) / (to - from));
    const rows: [number, number] = [from / ARM_REACH, to / ARM_REACH];
    const whole = paintSwatch({ shape, raster: skin.arms[side], rows, start, fadeIn: SHOULDER_BLEND }, scene);
    const isForearm = from > 0;
    const painted = fadeLayer(whole, (x, y) => {
      const point = { x: x / zoom, y: y / zoom };
      const t = isForearm && isOnHand(point) ? 1 : placeOn(arm, point).t;
      if (isInSleeve(cuff, point, t, figure.unit)) return 0;
      // Paint beside a raised forearm that was bare would be a second outline. Near the wrist it has a watch to cover.
      if (!isForearm || !wasBare) return 1;
      return Math.max(smoothStep(0.1, 0.6, sampleMask(scene.parts.arms, point.x, point.y)), smoothStep(0.82, 0.9, t));
    });
    const hand = arm.isHandPainted && to >= 1 ? [paintHand(side, scene)] : [];
    if (!arm.realUntil) return mergeLayers([painted, ...hand]);
    const isOnForearm = (x: number, y: number): number =>
      Number(isOnHand({ x, y }) || isOnFoldedForearm(arm, { x, y }));
    return mergeLayers([
      hems.keepWithin(painted, (point) => {
        const { t, outside, leeway } = placePastHem(arm, point, figure.unit);
        // Background in the middle of an arm is a misread strap.
        const rim = t < 0.9 ? seriesAt(arm.radii, t) / 2 : Infinity;
        return realArmShare(arm, t) * clamp(outside + Math.min(leeway, rim));
      }),
      relightHand(lift(isForearm ? where(real, isOnForearm) : real, scene), side, scene),
      ...hand,
    ]);
  };
  return { real, draw: () => bareArm(figure, side).map(drawPart) };
};
