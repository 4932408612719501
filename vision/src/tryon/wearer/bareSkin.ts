import { nearestOnSegment, pathAt } from "../../geometry/path";
import { bothSides, otherSide, type Point, type Side, type Sides } from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { patchOf, type Strip } from "../../geometry/strip";
import { distanceOutside } from "../../image/distance";
import { type Mask, sampleMask, unionOf, without } from "../../image/mask";
import type { Raster } from "../../image/raster";
import { legShareAt, type Limb, nearerLeg } from "../body/figure";
import { ARM_REACH, bareArm, bareLeg, bareTrunk, LEG_REACH } from "../body/skinShapes";
import { HEM_SHADOW } from "../body/skinTextures";
import { addGrain } from "../draw/develop";
import { fadeLayer, type Layer, mergeLayers, opacityAt } from "../draw/layer";
import { lift } from "../draw/lift";
import { drawPanel } from "../draw/panel";
import type { Scene } from "../scene";
import { firm, where } from "./masks";

/** What the new clothes leave bare: arms past a share of their length, legs below a height, and a band of midriff. */
export type Bared = { armsFrom: number; legsFrom: number; midriffFrom: number };

/** `real` is the skin taken from the photo. */
export type Skin = { trunk: Layer; legs: Layer[]; arms: Sides<Layer>; real: Mask };

/** In units: skin runs this far up under a hem, so that no gap opens where the hem waves. */
const UNDERLAP = 0.07;

const placeOn = ({ axis }: Limb, point: Point): { t: number; gap: number } => {
  const [upper, lower] = [0, 0.5].map((from) => nearestOnSegment(point, pathAt(axis, from), pathAt(axis, from + 0.5)));
  return upper.gap < lower.gap ? { t: upper.t / 2, gap: upper.gap } : { t: 0.5 + lower.t / 2, gap: lower.gap };
};

const paint = (shape: Strip, from: number, raster: Raster, scene: Scene): Layer => {
  const patch = patchOf(shape);
  const panel = {
    source: (u: number, v: number) => ({ x: u * raster.width, y: lerp(from, 1, v) * raster.height }),
    target: (u: number, v: number) => patch(u, lerp(from, 1, v)),
  };
  return addGrain(drawPanel(panel, { raster, density: 1 }, scene), scene);
};

/** Real skin wherever the photo shows it, melting into painted skin where the old clothes began. */
export const bareSkin = ({ armsFrom, legsFrom, midriffFrom }: Bared, takenOff: Mask, scene: Scene): Skin => {
  const { figure, parts, skin, zoom } = scene;
  const { unit, levels } = figure;
  const fromOldClothes = distanceOutside(takenOff).data;
  const clearOfHem = (index: number, reach: number): number =>
    smoothStep(0.2 * reach * unit, reach * unit, fromOldClothes[index]);
  const withinPerson = (layer: Layer): Layer =>
    fadeLayer(layer, (x, y) => smoothStep(0.1, 0.6, sampleMask(parts.whole, x / zoom, y / zoom)));
  const otherSkin = firm(without(parts.skin, parts.arms));
  const armSkin = firm(parts.arms);

  const realArms = bothSides((side) =>
    where(armSkin, (x, y, index) => {
      const { t, gap } = placeOn(figure.arms[side], { x, y });
      if (gap > placeOn(figure.arms[otherSide(side)], { x, y }).gap || t < armsFrom - UNDERLAP) return 0;
      if (figure.arms[side].isBehind) return clearOfHem(index, HEM_SHADOW) * smoothStep(0.5, 0.4, t);
      return t > 0.99 ? 1 : clearOfHem(index, lerp(HEM_SHADOW, 0.01, smoothStep(0.85, 1, t)));
    }),
  );
  const arms = bothSides((side) => {
    const painted = paint(
      bareArm(figure, side),
      Math.max(0, armsFrom - 2 * UNDERLAP) / ARM_REACH,
      skin.arms[side],
      scene,
    );
    return mergeLayers([figure.arms[side].isBehind ? painted : withinPerson(painted), lift(realArms[side], scene)]);
  });

  const legTop = Math.max(levels.hip, legsFrom - UNDERLAP * unit);
  const realLegs = where(otherSkin, (_x, y, index) =>
    y < legTop ? 0 : clearOfHem(index, y < levels.ankle ? HEM_SHADOW : 0.01),
  );
  const paintLeg = (side: Side): Layer =>
    withinPerson(paint(bareLeg(figure, side), clamp(legShareAt(levels, legTop)) / LEG_REACH, skin.legs[side], scene));
  const legs = [paintLeg(otherSide(nearerLeg(figure))), paintLeg(nearerLeg(figure)), lift(realLegs, scene)];

  // Only the neck and a bare midriff are ever painted: chest and hips have no skin under the cloth.
  const isShown = (y: number): boolean =>
    y < levels.armpit + 0.08 * unit || (y > midriffFrom - UNDERLAP * unit && y < levels.hip - 0.15 * unit);
  const paintedTrunk = fadeLayer(paint(bareTrunk(figure), 0, skin.trunk, scene), (_x, y) => Number(isShown(y / zoom)));
  const realTrunk = where(otherSkin, (x, y, index) => {
    const onNeck = y < Math.min(figure.neck.base.left.y, figure.neck.base.right.y);
    return clearOfHem(index, 0.6 * HEM_SHADOW) * (onNeck ? 1 : opacityAt(paintedTrunk, { x: x * zoom, y: y * zoom }));
  });
  const trunk = mergeLayers([withinPerson(paintedTrunk), lift(realTrunk, scene)]);
  return { trunk, legs, arms, real: unionOf(realTrunk, realLegs, realArms.left, realArms.right) };
};
