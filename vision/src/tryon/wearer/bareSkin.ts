import { bothSides, otherSide, type Point, type Side, type Sides } from "../../geometry/point";
import { clamp, smoothStep } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import { middleOf } from "../../geometry/strip";
import { type Area, firm, unionOf, where, without } from "../../image/area";
import { type Leg, legShareAt, nearerLeg, placeOn, realLegShare } from "../body/figure";
import { bareLeg, bareTrunk, LEG_REACH } from "../body/skinShapes";
import { HEM_SHADOW } from "../body/skinTextures";
import type { Stacked } from "../draw/compose";
import { fadeLayer, type Layer, mergeLayers, opacityAt } from "../draw/layer";
import { lift } from "../draw/lift";
import type { Scene } from "../scene";
import { type ArmSkin, armSkin, type Cuff } from "./armSkin";
import { findOldHems, UNDERLAP } from "./oldHems";
import { paintSwatch } from "./swatch";

/** In units: the edge of a foot that lay against the old clothes is tinted by them. */
const FOOT_EDGE = 0.011;
/** In units for the whole length of a leg: how fast its outline may leave the painted one. */
const TAPER = 0.42;

/** What the new clothes leave bare: arms past their cuffs, legs below a height, and a band of midriff. */
export type Bared = { cuffs: Sides<Cuff> | null; legsFrom: number; midriffFrom: number };

/** `real` is the skin taken from the photo. */
export type Skin = { trunk: Layer; legs: Stacked[]; arms: Sides<ArmSkin>; real: Area };

/** Below the old hem a leg's outline eases from the painted one to the real one, by `leeway`, rather than in a step. */
const placeBelowHem = (leg: Leg, point: Point, unit: number): Record<"t" | "outside" | "leeway", number> => {
  const { t, gap } = placeOn(leg, point);
  const leeway = t > 0.9 ? Infinity : TAPER * unit * Math.max(0, t - leg.realFrom - 0.03);
  return { t, outside: gap - seriesAt(leg.radii, t), leeway };
};

/** Real skin wherever the photo shows it, melting into painted skin where the old clothes began. */
export const bareSkin = ({ cuffs, legsFrom, midriffFrom }: Bared, takenOff: Area, scene: Scene): Skin => {
  const { figure, parts, skin, zoom } = scene;
  const { unit, levels } = figure;
  const hems = findOldHems(takenOff, scene);
  const otherSkin = firm(without(parts.skin, parts.arms));
  const arms = bothSides((side) => armSkin(side, cuffs && cuffs[side], hems, scene));

  const legTop = Math.max(levels.hip, legsFrom - UNDERLAP * unit);
  const shareOnLeg = (leg: Leg, point: Point): number => {
    const { t, outside, leeway } = placeBelowHem(leg, point, unit);
    return realLegShare(leg, t) * clamp(leeway - outside);
  };
  const realLegs = where(otherSkin, (x, y, index) => {
    if (y < legTop) return 0;
    const share = Math.max(shareOnLeg(figure.legs.left, { x, y }), shareOnLeg(figure.legs.right, { x, y }));
    return share * hems.clearance(index, y < levels.ankle ? HEM_SHADOW : FOOT_EDGE);
  });
  const paintLeg = (side: Side): Layer => {
    const start = clamp(legShareAt(levels, legTop)) / LEG_REACH;
    const painted = paintSwatch({ shape: bareLeg(figure, side), raster: skin.legs[side], start }, scene);
    return hems.keepWithin(painted, (point) => {
      const { outside, leeway } = placeBelowHem(figure.legs[side], point, unit);
      return clamp(outside + leeway);
    });
  };
  const legs = [
    { layer: paintLeg(otherSide(nearerLeg(figure))) },
    { layer: paintLeg(nearerLeg(figure)), shadow: { strength: 0.4, lift: 0.03 } },
    { layer: lift(realLegs, scene) },
  ];

  // Only the neck, the breastbone and a bare midriff are ever painted: chest and hips have no skin under the cloth.
  const breastbone = middleOf(figure.outline[0]).x;
  const isShown = (x: number, y: number): boolean =>
    y < levels.armpit + Math.max(0.08 * unit, 0.3 * unit - 3 * Math.abs(x - breastbone)) ||
    (y > midriffFrom - UNDERLAP * unit && y < levels.hip - 0.15 * unit);
  const paintedTrunk = fadeLayer(paintSwatch({ shape: bareTrunk(figure), raster: skin.trunk }, scene), (x, y) =>
    Number(isShown(x / zoom, y / zoom)),
  );
  const realTrunk = where(otherSkin, (x, y, index) => {
    const onNeck =
      smoothStep(-0.04 * unit, -0.01 * unit, middleOf(figure.neck.base).y - y) * hems.clearance(index, HEM_SHADOW);
    return (
      hems.clearance(index, 0.6 * HEM_SHADOW) * Math.max(onNeck, opacityAt(paintedTrunk, { x: x * zoom, y: y * zoom }))
    );
  });
  const trunk = mergeLayers([hems.keepWithin(paintedTrunk), lift(realTrunk, scene)]);
  return { trunk, legs, arms, real: unionOf(realTrunk, realLegs, arms.left.real, arms.right.real) };
};
