import { boxAroundPoints, clipBox, padBox } from "../../../geometry/box";
import { otherSide, type Point, type Side, SIDES, step } from "../../../geometry/point";
import { clamp, evenly, lerp, mean, smoothStep } from "../../../geometry/scalar";
import { seriesAt } from "../../../geometry/series";
import { heightAbove, type Span } from "../../../geometry/strip";
import { type Area, areaIn, where } from "../../../image/area";
import { isInside, sampleMask } from "../../../image/mask";
import { gapToPose } from "../../body/arms/armPose";
import { isFolded } from "../../body/arms/armShape";
import { type Limb, limbSpanAt, placeOn, realArmShare } from "../../body/figure";
import { HEM_SHADOW } from "../../body/skin/skinTextures";
import type { Scene } from "../../scene";
import { type OldHems, placePastHem, UNDERLAP, withoutRim } from "../oldHems";

/** In units: how far skin runs up inside a cuff, and how wide the rim of a folded arm is that melts into paint. */
const [INSIDE_CUFF, MELTING_RIM] = [0.012, 0.02];
/** In units: how far outside its joint a shoulder is clear of any strap. */
const PAST_STRAP = 0.045;
/** In its radii: how far the photo's arm may lie outside the painted one, and with a bangle. */
const ROOM = [0.4, 0.9] as const;

/** Where the longest new sleeve ends: as a share of the arm's length, and as a line across it. */
export type Cuff = { reach: number; edge: Span };

/** A bent arm can come back across the line of a short sleeve's end. */
export const isInSleeve = ({ reach, edge }: Cuff, arm: Limb, point: Point, unit: number): boolean =>
  heightAbove(edge, point) > INSIDE_CUFF * unit && placeOn(arm, point).t < reach + 0.15;

export const bareShoulders = ({ figure, parts }: Scene): number =>
  SIDES.filter((side) =>
    [0, PAST_STRAP]
      .map((out) => limbSpanAt(figure.arms[side], 0.1, out * figure.unit)[side])
      .some(({ x, y }) => isInside(parts.skin)(x, y)),
  ).length;

/** The photo's arm down to its wrist. A folded one lies over itself, so its outline is left to the paint. */
export const findRealArm = (side: Side, cuff: Cuff | null, hems: OldHems, scene: Scene): Area => {
  const { unit, pose, arms } = scene.figure;
  const [arm, isAllBare, folded] = [arms[side], bareShoulders(scene) === 2, isFolded(arms[side].axis)];
  const ring = evenly(9, (t) => ({ x: Math.cos(2 * Math.PI * t), y: Math.sin(2 * Math.PI * t) })).slice(1);
  const offRim = (point: Point): number => {
    const around = ring.map((way) => step(point, way, MELTING_RIM * unit));
    return smoothStep(0.6, 1, mean(around.map(({ x, y }) => sampleMask(scene.parts.arms, x, y))));
  };
  const box = clipBox(padBox(boxAroundPoints(arm.axis), 2 * Math.max(...arm.radii)), scene.parts.arms);
  return where(withoutRim(areaIn(scene.parts.arms, box)), (x, y, index) => {
    const point = { x, y };
    const { t, outside, leeway } = placePastHem(arm, point, unit);
    const radius = seriesAt(arm.radii, t);
    if (outside > radius || radius + outside > gapToPose(point, otherSide(side), pose)) return 0;
    const [clearance, atWrist] = [hems.clearance(index, HEM_SHADOW * lerp(1, 0.6, t)), smoothStep(0.75, 0.9, t)];
    if (folded) return realArmShare(arm, t) * lerp(offRim(point), 1, atWrist);
    if (cuff && (t < cuff.reach - 2 * UNDERLAP || isInSleeve(cuff, arm, point, unit))) return 0;
    // It comes out of a new sleeve no wider than the arm that the sleeve was hung on.
    const room = lerp(...ROOM, atWrist) * radius * (cuff ? smoothStep(-0.03, 0.15, t - cuff.reach) : 1);
    // An outline that lay on the old clothes is still the arm's, but at the shoulder it is only an old armhole.
    const melts = Math.max(smoothStep(0.1, -0.2, outside / radius), smoothStep(0.24, 0.14, t));
    return (
      realArmShare(arm, t) * clamp((isAllBare ? room : Math.min(room, leeway)) - outside) * lerp(1, clearance, melts)
    );
  });
};
