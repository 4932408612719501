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
import { clamp, evenly, lerp, mean, smoothStep } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import { heightAbove, type Span } from "../../geometry/strip";
import { type Area, unionOf, where, within, without } from "../../image/area";
import { toneOf } from "../../image/colour";
import { grow, shrink } from "../../image/distance";
import { boundsOf, isInside, sampleMask } from "../../image/mask";
import { colourAt } from "../../image/raster";
import { keepRegions } from "../../image/regions";
import { gapToPose } from "../body/armPose";
import { isFolded } from "../body/armShape";
import { type Arm, limbSpanAt, realArmShare } from "../body/figure";
import { toneAcross } from "../body/handTexture";
import { HEM_SHADOW } from "../body/skinTextures";
import { passesFor } from "../body/skinTone";
import type { Scene } from "../scene";
import { type OldHems, placePastHem, withoutRim } from "./oldHems";

// In units.
/** A hand's length, and how far to its sides it reaches: as a fist, open, with a bent wrist and with a phone held up. */
const HAND = { length: 0.32, fist: 0.085, radius: 0.11, room: 0.3, withPhone: 0.45 };
/** The way over which a hand takes over from its arm, and how far past the wrist paint can hide a watch and the hand spreads. */
const WRIST = { blend: 0.035, watch: 0.045, spread: 0.1 };
/** How far from their bones the skin of an upper arm and of the shoulders can reach. */
const [UPPER_ARM, SHOULDER_TOP] = [0.13, 0.18];
/** Half the width of the thinnest phone. Thinner streaks are glare and shade on a shoulder. */
const HALF_PHONE = 0.03;
/** How far skin runs up inside a cuff, and how wide the rim of a folded arm is that melts into paint. */
const [INSIDE_CUFF, MELTING_RIM] = [0.012, 0.02];
/** In pixels. */
const UNDER_HAIR = 3;
/** In square units: about a quarter of a hand. */
const SCRAP = 0.006;
/** In its radii: how far the photo's arm may lie outside the painted one, and with a bangle. */
const ROOM = [0.4, 0.9] as const;

/** Where the longest new sleeve ends: as a share of the arm's length, and as a line across it. */
export type Cuff = { reach: number; edge: Span };

/** `t` is how far along the arm the point lies. */
export const isInSleeve = ({ reach, edge }: Cuff, point: Point, t: number, unit: number): boolean =>
  t < reach - 0.15 || (t < reach + 0.15 && heightAbove(edge, point) > INSIDE_CUFF * unit);

const bareShoulders = ({ figure, parts }: Scene): number =>
  SIDES.filter((side) =>
    [0, UPPER_ARM / 3]
      .map((out) => limbSpanAt(figure.arms[side], 0.1, out * figure.unit)[side])
      .some(({ x, y }) => isInside(parts.skin)(x, y)),
  ).length;

/** A raised hand lies before its own shoulder. Where that is bare too, only nearness or a phone's colour tells them apart. */
const offBareShoulder = (hand: Area, side: Side, scene: Scene): Area => {
  const { pose, unit, arms } = scene.figure;
  const isSkin = passesFor(toneAcross(scene.skin.arms.left, 0.27));
  const unlikeSkin = where(hand, (x, y) => Number(!isSkin(colourAt(scene.photo, scale({ x, y }, scene.zoom)))));
  const phone = within(unlikeSkin, grow(shrink(unlikeSkin, HALF_PHONE * unit), 2 * HALF_PHONE * unit));
  // Fingers reach further round a phone than they do in a fist.
  const [wrist, hasPhone] = [pathAt(arms[side].axis, 1), boundsOf(phone) !== null];
  const palm = hasPhone ? step(wrist, headingAt(arms[side].axis, 0.95), HAND.length * unit) : pose.knuckle[side];
  return where(hand, (x, y, index) => {
    const gapTo = (from: Point, to: Point): number => nearestOnSegment({ x, y }, from, to).gap / unit;
    const isOnShoulder =
      SIDES.some((each) => gapTo(pose.shoulder[each], pose.elbow[each]) < UPPER_ARM) ||
      (!hasPhone && gapTo(pose.shoulder.left, pose.shoulder.right) < SHOULDER_TOP);
    const inHand = HAND[hasPhone ? "radius" : "fist"] - gapTo(wrist, palm);
    return isOnShoulder ? Math.max(phone.data[index], clamp(unit * inHand)) : 1;
  });
};

/** In units past the wrist, where a hand starts if its forearm is not used. A watch that would be cut in two is left out. */
const pastWatch = ({ axis, radii }: Arm, { figure: { unit }, photo, zoom }: Scene): number => {
  const [wrist, along] = [pathAt(axis, 1), headingAt(axis, 0.95)];
  const rowAt = (past: number): Point[] =>
    evenly(5, (u) => scale(step(step(wrist, along, past * unit), across(along), (u - 0.5) * seriesAt(radii, 1)), zoom));
  const isSkin = passesFor(toneOf(photo, rowAt(WRIST.spread), 0.3, 0.9));
  const lastCovered = evenly(12, (t) => lerp(-WRIST.blend, WRIST.watch, t)).findLast(
    (past) => rowAt(past).filter((point) => isSkin(colourAt(photo, point))).length < 3,
  );
  return lastCovered === undefined || lastCovered > 0.99 * WRIST.watch ? -WRIST.blend : lastCovered;
};

/** A hand spreads from its wrist as a funnel does. So the corners of an old cuff, and a forearm beside a new one, are left out. */
export const findRealHand = (side: Side, isAlone: boolean, hems: OldHems, scene: Scene): Area => {
  const { unit, pose, arms } = scene.figure;
  const { axis, radii } = arms[side];
  const [wrist, pointing, radius] = [pathAt(axis, 1), headingAt(axis, 0.95), seriesAt(radii, 1) / unit];
  const [fingertips, bent] = [
    step(wrist, pointing, HAND.length * unit),
    direction(pose.wrist[side], pose.knuckle[side]),
  ];
  const isClasped = !arms[otherSide(side)].isHandPainted;
  const start = isAlone ? pastWatch(arms[side], scene) : -WRIST.blend;

  // It runs on under the hair, or cloth would show as a line between the two.
  const { arms: skin, hair } = scene.parts;
  const rimmed = pointing.y < 0 ? unionOf(skin, within(grow(skin, UNDER_HAIR), hair)) : skin;
  const spreading = where(withoutRim(rimmed), (x, y) => {
    const { t, gap } = nearestOnSegment({ x, y }, wrist, fingertips);
    if (gap > HAND[pointing.y < 0 ? "withPhone" : "room"] * unit) return 0;
    // The corner of a phone can hang beside the wrist.
    if (pointing.y < 0 && t > 0 && gap > HAND.radius * unit) return 1;
    const offset = scale(subtract({ x, y }, wrist), 1 / unit);
    const inFunnels = [pointing, bent].map((along) => {
      const past = dot(offset, along);
      const half = 1.15 * radius + Math.max(0, past) * (0.5 + past / WRIST.spread);
      return smoothStep(0, WRIST.blend, past - start) * clamp(unit * (half - Math.abs(dot(offset, across(along)))));
    });
    return Math.max(...inFunnels);
  });
  const isBeforeSkin = (pointing.y < 0 || wrist.y < pose.shoulder[side].y) && bareShoulders(scene) > 0;
  const hand = where(isBeforeSkin ? offBareShoulder(spreading, side, scene) : spreading, (x, y, index) => {
    const { gap } = nearestOnSegment({ x, y }, wrist, fingertips);
    // Clasped hands fade into each other, or one would throw a shadow across the middle of them.
    const isOwn = gap < gapToPose({ x, y }, otherSide(side), pose);
    const share = isOwn ? 1 : smoothStep(isClasped ? 2 : 1.05, 1, gap / (HAND.radius * unit));
    const offset = scale(subtract({ x, y }, wrist), 1 / unit);
    const isOverPaint =
      smoothStep(0.065, 0.04, dot(offset, pointing)) *
      smoothStep(1.5, 1.2, Math.abs(dot(offset, across(pointing))) / radius);
    return share * lerp(1, hems.clearance(index, 0.6 * HEM_SHADOW), isOverPaint);
  });
  // A bare midriff or shoulder beside an arm leaves bits of itself in the arm's mask.
  const scraps = keepRegions(hand, ({ area }) => area < SCRAP * unit ** 2);
  return without(hand, grow(scraps, 2));
};

/** The photo's arm down to its wrist. A folded one lies over itself, so its outline is left to the paint. */
export const findRealArm = (side: Side, cuff: Cuff | null, hems: OldHems, scene: Scene): Area => {
  const { unit, pose, arms } = scene.figure;
  const [arm, isAllBare, folded] = [arms[side], bareShoulders(scene) === 2, isFolded(arms[side].axis)];
  const ring = evenly(9, (t) => ({ x: Math.cos(2 * Math.PI * t), y: Math.sin(2 * Math.PI * t) })).slice(1);
  const offRim = (point: Point): number => {
    const around = ring.map((way) => step(point, way, MELTING_RIM * unit));
    return smoothStep(0.6, 1, mean(around.map(({ x, y }) => sampleMask(scene.parts.arms, x, y))));
  };
  return where(withoutRim(scene.parts.arms), (x, y, index) => {
    const point = { x, y };
    const { t, outside, leeway } = placePastHem(arm, point, unit);
    const radius = seriesAt(arm.radii, t);
    if (outside > radius || radius + outside > gapToPose(point, otherSide(side), pose)) return 0;
    const [clearance, atWrist] = [hems.clearance(index, HEM_SHADOW * lerp(1, 0.6, t)), smoothStep(0.75, 0.9, t)];
    if (folded) return realArmShare(arm, t) * lerp(offRim(point), 1, atWrist);
    if (cuff && isInSleeve(cuff, point, t, unit)) return 0;
    // It comes out of a new sleeve no wider than the arm that the sleeve was hung on.
    const room = lerp(...ROOM, atWrist) * radius * (cuff ? smoothStep(-0.03, 0.15, t - cuff.reach) : 1);
    // An outline that lay on the old clothes is still the arm's, but at the shoulder it is only an old armhole.
    const melts = Math.max(smoothStep(0.1, -0.2, outside / radius), smoothStep(0.24, 0.14, t));
    return (
      realArmShare(arm, t) * clamp((isAllBare ? room : Math.min(room, leeway)) - outside) * lerp(1, clearance, melts)
    );
  });
};
