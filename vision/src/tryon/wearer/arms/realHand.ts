import { clipBox, squareAround } from "../../../geometry/box";
import { headingAt, nearestOnSegment, pathAt } from "../../../geometry/path";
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
} from "../../../geometry/point";
import { clamp, evenly, lerp, smoothStep } from "../../../geometry/scalar";
import { seriesAt } from "../../../geometry/series";
import { type Area, areaIn, unionOf, where, within, without } from "../../../image/area";
import { toneOf } from "../../../image/colour";
import { grow, shrink } from "../../../image/distance";
import { boundsOf } from "../../../image/mask";
import { colourAt, type Rgb } from "../../../image/raster";
import { keepRegions } from "../../../image/regions";
import { gapToPose } from "../../body/arms/armPose";
import { toneAcross } from "../../body/skin/handTexture";
import { HEM_SHADOW } from "../../body/skin/skinTextures";
import { passesFor } from "../../body/skin/skinTone";
import type { Scene } from "../../scene";
import { type OldHems, withoutRim } from "../oldHems";
import { bareShoulders } from "./realArm";

// In units.
/** A hand's length, and how far to its sides it reaches: as a fist, open, with a bent wrist and with a phone held up. */
const HAND = { length: 0.32, fist: 0.085, radius: 0.11, room: 0.3, withPhone: 0.45 };
/** The way over which a hand takes over from its arm, and how far past the wrist paint can hide a watch and the hand spreads. */
const WRIST = { blend: 0.035, watch: 0.045, spread: 0.1 };
/** How far from their bones the skin of an upper arm and of the shoulders can reach. */
const [UPPER_ARM, SHOULDER_TOP] = [0.13, 0.18];
/** Half the width of a phone's camera. Thinner streaks are glare and shade on a shoulder. */
const HALF_CAMERA = 0.02;
/** In colour levels: skin that the sun burns out has more red than this, and this much more than blue. */
const GLARE = { red: 243, warmth: 8 };
/** In pixels. */
const UNDER_HAIR = 3;
/** In square units: about a quarter of a hand. */
const SCRAP = 0.006;

/** `pointing` is the way of the forearm, and `radius` the wrist's, in units. */
type Hand = { side: Side; wrist: Point; fingertips: Point; pointing: Point; radius: number };

/** In units: how far a point is past the wrist in some direction, and how far aside from that line. */
const fromWrist = ({ wrist }: Hand, along: Point, point: Point, unit: number): { past: number; aside: number } => {
  const offset = scale(subtract(point, wrist), 1 / unit);
  return { past: dot(offset, along), aside: Math.abs(dot(offset, across(along))) };
};

/** In units past the wrist: where a hand starts so as to leave out a watch that would be cut in two. */
const pastWatch = ({ wrist, pointing, radius }: Hand, { figure: { unit }, photo, zoom }: Scene): number => {
  const rowAt = (past: number): Point[] =>
    evenly(5, (u) =>
      scale(step(step(wrist, pointing, past * unit), across(pointing), (u - 0.5) * radius * unit), zoom),
    );
  const isSkin = passesFor(toneOf(photo, rowAt(WRIST.spread), 0.3, 0.9));
  const lastCovered = evenly(12, (t) => lerp(-WRIST.blend, WRIST.watch, t)).findLast(
    (past) => rowAt(past).filter((point) => isSkin(colourAt(photo, point))).length < 3,
  );
  return lastCovered === undefined || lastCovered > 0.99 * WRIST.watch ? -WRIST.blend : lastCovered;
};

/** The skin near a hand. A raised one runs on under the hair, or cloth would show as a line between the two. */
const skinAround = ({ fingertips, pointing }: Hand, { figure: { unit }, parts: { arms, hair } }: Scene): Area => {
  const skin = pointing.y < 0 ? unionOf(arms, within(grow(arms, UNDER_HAIR), hair)) : arms;
  return withoutRim(areaIn(skin, clipBox(squareAround(fingertips, 2 * HAND.withPhone * unit), skin)));
};

/** A hand spreads from its wrist as a funnel does. So the corners of an old cuff, and a forearm beside a new one, are left out. */
const spreadFrom = (hand: Hand, start: number, scene: Scene): Area => {
  const { side, wrist, fingertips, pointing, radius } = hand;
  const { pose, unit } = scene.figure;
  const bent = direction(pose.wrist[side], pose.knuckle[side]);
  const inFunnel = (along: Point, point: Point): number => {
    const { past, aside } = fromWrist(hand, along, point, unit);
    const half = 1.08 * radius + Math.max(0, past) * (0.25 + past / WRIST.spread);
    return smoothStep(0, WRIST.blend, past - start) * clamp(unit * (half - aside));
  };
  return where(skinAround(hand, scene), (x, y) => {
    const { t, gap } = nearestOnSegment({ x, y }, wrist, fingertips);
    if (gap > HAND[pointing.y < 0 ? "withPhone" : "room"] * unit) return 0;
    // The corner of a phone can hang beside the wrist.
    if (pointing.y < 0 && t > 0 && gap > HAND.radius * unit) return 1;
    return Math.max(inFunnel(pointing, { x, y }), inFunnel(bent, { x, y }));
  });
};

/** A raised hand lies before its own shoulder. Where that is bare too, only nearness or a phone's colour tells them apart. */
const offBareShoulder = (area: Area, { side, wrist, fingertips, pointing }: Hand, scene: Scene): Area => {
  const { pose, unit } = scene.figure;
  if ((pointing.y > 0 && wrist.y > pose.shoulder[side].y) || !bareShoulders(scene)) return area;
  const isOfTone = passesFor(toneAcross(scene.skin.arms.left, 0.27));
  const isSkin = (colour: Rgb): boolean =>
    isOfTone(colour) || colour[0] > Math.max(GLARE.red, colour[2] + GLARE.warmth);
  const unlikeSkin = where(area, (x, y) => Number(!isSkin(colourAt(scene.photo, scale({ x, y }, scene.zoom)))));
  const grown = grow(shrink(unlikeSkin, HALF_CAMERA * unit), 3 * HALF_CAMERA * unit);
  // Well inside a phone, skin is a finger on it.
  const phone = unionOf(within(unlikeSkin, grown), shrink(grown, 2.5 * HALF_CAMERA * unit));
  // Fingers reach further round a phone than they do in a fist.
  const hasPhone = boundsOf(phone) !== null;
  const [end, reach] = hasPhone ? [fingertips, HAND.radius] : [pose.knuckle[side], HAND.fist];
  return where(area, (x, y, index) => {
    const gapTo = (from: Point, to: Point): number => nearestOnSegment({ x, y }, from, to).gap / unit;
    const isOnShoulder =
      SIDES.some((each) => gapTo(pose.shoulder[each], pose.elbow[each]) < UPPER_ARM) ||
      (!hasPhone && gapTo(pose.shoulder.left, pose.shoulder.right) < SHOULDER_TOP);
    return isOnShoulder ? Math.max(phone.data[index], clamp(unit * (reach - gapTo(wrist, end)))) : 1;
  });
};

/** The photo's own hand, with any phone. `isAlone` says that none of its forearm is used. */
export const findRealHand = (side: Side, isAlone: boolean, hems: OldHems, scene: Scene): Area => {
  const { unit, pose, arms } = scene.figure;
  const { axis, radii } = arms[side];
  const [wrist, pointing, radius] = [pathAt(axis, 1), headingAt(axis, 0.95), seriesAt(radii, 1) / unit];
  const hand = { side, wrist, fingertips: step(wrist, pointing, HAND.length * unit), pointing, radius };
  const isClasped = !arms[otherSide(side)].isHandPainted;
  const spread = spreadFrom(hand, isAlone ? pastWatch(hand, scene) : -WRIST.blend, scene);
  const own = where(offBareShoulder(spread, hand, scene), (x, y, index) => {
    const { gap } = nearestOnSegment({ x, y }, wrist, hand.fingertips);
    // Clasped hands fade into each other, or one would throw a shadow across the middle of them.
    const isOwn = gap < gapToPose({ x, y }, otherSide(side), pose);
    const share = isOwn ? 1 : smoothStep(isClasped ? 2 : 1.05, 1, gap / (HAND.radius * unit));
    const { past, aside } = fromWrist(hand, pointing, { x, y }, unit);
    const isOverPaint = smoothStep(0.065, 0.04, past) * smoothStep(1.05, 0.8, aside / radius);
    return share * lerp(1, hems.clearance(index, 0.6 * HEM_SHADOW), isOverPaint);
  });
  // A bare midriff or shoulder beside an arm leaves bits of itself in the arm's mask.
  const scraps = keepRegions(own, ({ area }) => area < SCRAP * unit ** 2);
  return without(own, grow(scraps, 2));
};
