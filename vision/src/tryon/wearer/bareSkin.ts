import { headingAt, pathAt } from "../../geometry/path";
import {
  across,
  bothSides,
  direction,
  dot,
  otherSide,
  type Point,
  type Side,
  type Sides,
  subtract,
} from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import { middleOf, type Span, widthOf } from "../../geometry/strip";
import { type Area, firm, nearnessTo, unionOf, where, without } from "../../image/area";
import { isInside, sampleMask } from "../../image/mask";
import { legShareAt, nearerLeg, placeOn } from "../body/figure";
import { ARM_REACH, bareArm, bareLeg, bareTrunk, LEG_REACH } from "../body/skinShapes";
import { HEM_SHADOW, realShare } from "../body/skinTextures";
import type { Stacked } from "../draw/compose";
import { fadeLayer, type Layer, mergeLayers, opacityAt } from "../draw/layer";
import { lift } from "../draw/lift";
import type { Scene } from "../scene";
import { paintHand, paintSwatch } from "./swatch";

/** What the new clothes leave bare: arms past a share of their length, legs below a height, and a band of midriff. */
export type Bared = { armsFrom: number; cuffs: Sides<Span> | null; legsFrom: number; midriffFrom: number };

/** An arm has a layer for each of its parts. `real` is the skin taken from the photo. */
export type Skin = { trunk: Layer; legs: Stacked[]; drawArm: (side: Side) => Layer[]; real: Area };

/** In units: skin runs this far up under a hem, so that no gap opens where the hem waves. */
const UNDERLAP = 0.07;

/** In units: the edge of skin that lay against the old clothes is tinted by them. */
const FRINGE = 0.011;
/** In units, with room for a phone in it. */
const HAND_LENGTH = 0.55;

/** The share of an arm over which it melts into the trunk. */
const SHOULDER_BLEND = 0.05;

/** Real skin wherever the photo shows it, melting into painted skin where the old clothes began. */
export const bareSkin = ({ armsFrom, cuffs, legsFrom, midriffFrom }: Bared, takenOff: Area, scene: Scene): Skin => {
  const { figure, parts, skin, zoom } = scene;
  const { unit, levels } = figure;
  const farthest = HEM_SHADOW * unit;
  const nearOldClothes = nearnessTo(takenOff, farthest);
  const clearOfHem = (index: number, reach: number): number =>
    smoothStep(0.3 * reach * unit, reach * unit, farthest - nearOldClothes.data[index]);
  // Beside real skin or a shoe, the photo's outline is the truth. Beside the old clothes it says nothing.
  const withinPerson = (layer: Layer): Layer =>
    fadeLayer(layer, (x, y) => {
      const inside = smoothStep(0.3, 0.7, sampleMask(parts.whole, x / zoom, y / zoom));
      return inside < 1
        ? Math.max(inside, smoothStep(0, 0.25 * farthest, sampleMask(nearOldClothes, x / zoom, y / zoom)))
        : 1;
    });
  const otherSkin = firm(without(parts.skin, parts.arms));
  const armSkin = firm(parts.arms);

  const isInSleeve = (side: Side, point: Point, t = placeOn(figure.arms[side], point).t): boolean => {
    if (!cuffs || t > armsFrom + 0.15) return false;
    const { left, right } = cuffs[side];
    const [offset, sideways] = [subtract(point, middleOf(cuffs[side])), direction(left, right)];
    // A hand bent back at the wrist lies behind the cuff's line, but beside the sleeve.
    const isBeside = t > 0.85 && Math.abs(dot(offset, sideways)) > 0.6 * widthOf(cuffs[side]);
    return t < armsFrom - 0.15 || (!isBeside && dot(offset, across(sideways)) > 0.012 * unit);
  };
  const realArms = bothSides((side) =>
    where(armSkin, (x, y, index) => {
      const { t, gap } = placeOn(figure.arms[side], { x, y });
      const other = placeOn(figure.arms[otherSide(side)], { x, y });
      // Clasped hands go with both arms, or one would throw a shadow across the middle of them.
      const isClasped = t >= 1 && other.t >= 1 && !figure.arms[otherSide(side)].isHandPainted;
      if ((gap > other.gap && !isClasped) || isInSleeve(side, { x, y }, t)) return 0;

      const pastWrist =
        t < 1
          ? 0
          : dot(subtract({ x, y }, pathAt(figure.arms[side].axis, 1)), headingAt(figure.arms[side].axis, 0.95)) / unit;
      // Toward a painted shoulder the real arm narrows to meet it, rather than ending in a step.
      const { x: rootX, y: rootY } = pathAt(figure.arms[side].axis, 0.05);
      const leeway = isInside(parts.skin)(rootX, rootY) ? 1.9 : lerp(0.98, 1.9, smoothStep(0.15, 0.6, t));
      const within = clamp(
        lerp(leeway * seriesAt(figure.arms[side].radii, t), HAND_LENGTH * unit, smoothStep(0.8, 1, t)) - gap,
      );
      const isOverPaint =
        smoothStep(0.065, 0.04, pastWrist) *
        smoothStep(1.1, 0.8, gap / (seriesAt(figure.arms[side].radii, t) + pastWrist * unit));
      return (
        realShare(figure.arms[side], t) * clearOfHem(index, lerp(FRINGE, HEM_SHADOW * lerp(1, 0.6, t), isOverPaint))
      );
    }),
  );
  const drawArm = (side: Side): Layer[] => {
    const arm = figure.arms[side];
    return bareArm(figure, side).map(({ shape, from, to }, part, { length }) => {
      const start = clamp((armsFrom - 2 * UNDERLAP - from) / (to - from));
      const whole = paintSwatch(
        { shape, raster: skin.arms[side], rows: [from / ARM_REACH, to / ARM_REACH], start, fadeIn: SHOULDER_BLEND },
        scene,
      );
      const painted = fadeLayer(whole, (x, y) => Number(!isInSleeve(side, { x: x / zoom, y: y / zoom })));
      const real = part
        ? where(realArms[side], (x, y) =>
            placeOn(arm, { x, y }).t >= 0.5 ? 1 : Math.ceil(opacityAt(whole, { x: x * zoom, y: y * zoom })),
          )
        : realArms[side];
      const hand = arm.isHandPainted && part === length - 1 ? [paintHand(side, scene)] : [];
      return mergeLayers([
        arm.isBehind || arm.isHandPainted ? painted : withinPerson(painted),
        lift(real, scene),
        ...hand,
      ]);
    });
  };

  const legTop = Math.max(levels.hip, legsFrom - UNDERLAP * unit);
  const realLegs = where(otherSkin, (_x, y, index) =>
    y < legTop ? 0 : clearOfHem(index, y < levels.ankle ? HEM_SHADOW : FRINGE),
  );
  const paintLeg = (side: Side): Layer =>
    withinPerson(
      paintSwatch(
        { shape: bareLeg(figure, side), raster: skin.legs[side], start: clamp(legShareAt(levels, legTop)) / LEG_REACH },
        scene,
      ),
    );
  const legs = [
    { layer: paintLeg(otherSide(nearerLeg(figure))) },
    { layer: paintLeg(nearerLeg(figure)), shadow: { strength: 0.4, lift: 0.03 } },
    { layer: lift(realLegs, scene) },
  ];

  // Only the neck and a bare midriff are ever painted: chest and hips have no skin under the cloth.
  const breastbone = middleOf(figure.outline[0]).x;
  const isShown = (x: number, y: number): boolean =>
    y < levels.armpit + Math.max(0.08 * unit, 0.3 * unit - 3 * Math.abs(x - breastbone)) ||
    (y > midriffFrom - UNDERLAP * unit && y < levels.hip - 0.15 * unit);
  const paintedTrunk = fadeLayer(paintSwatch({ shape: bareTrunk(figure), raster: skin.trunk }, scene), (x, y) =>
    Number(isShown(x / zoom, y / zoom)),
  );
  const realTrunk = where(otherSkin, (x, y, index) => {
    const onNeck = smoothStep(-0.04 * unit, -0.01 * unit, middleOf(figure.neck.base).y - y);
    return (
      clearOfHem(index, 0.6 * HEM_SHADOW) * Math.max(onNeck, opacityAt(paintedTrunk, { x: x * zoom, y: y * zoom }))
    );
  });
  const trunk = mergeLayers([withinPerson(paintedTrunk), lift(realTrunk, scene)]);
  return { trunk, legs, drawArm, real: unionOf(realTrunk, realLegs, realArms.left, realArms.right) };
};
