import { nearestOnSegment } from "../../geometry/path";
import { bothSides, type Point, type Sides } from "../../geometry/point";
import { lerp, smoothStep } from "../../geometry/scalar";
import { middleOf, spanAt, widthOf } from "../../geometry/strip";
import { type Area, firm, rowsOf, unionOf, where, without } from "../../image/area";
import { realChestShare } from "../body/skin/bust";
import { bareTrunk } from "../body/skin/skinShapes";
import { HEM_SHADOW } from "../body/skin/skinTextures";
import type { Stacked } from "../draw/compose";
import { fadeLayer, type Layer, mergeLayers, opacityAt, opacityOf } from "../draw/layer";
import { lift } from "../draw/lift";
import type { Scene } from "../scene";
import { type ArmSkin, armSkin } from "./arms/armSkin";
import type { Cuff } from "./arms/realArm";
import { joinNeck } from "./head/joinNeck";
import { legSkin } from "./legs/legSkin";
import { findOldHems, UNDERLAP } from "./oldHems";
import { paintSwatch } from "./swatch";

/** What the new clothes leave bare: arms past their cuffs, legs below a height, and a band of midriff. */
export type Bared = { cuffs: Sides<Cuff> | null; legsFrom: number; midriffFrom: number };

/** `real` is the skin taken from the photo. */
type Skin = { trunk: Layer; legs: Stacked[]; arms: Sides<ArmSkin>; real: Area };

/** The share of the way to a shoulder's tip from which any piece with sleeves covers it. Skin there could only peep out. */
const UNDER_SLEEVES = 0.62;
/** In units: skin that lies further beside the neck is a scarf or a collar of its colour. */
const NECK_LEEWAY = 0.025;

/** In units. Under the jaw more would take its own shadow away with that of the old collar. */
const COLLAR_SHADOW = 0.036;

/** The part of the head that throws a shadow. The bare neck has its own already, and a second would draw a line. */
export const offBareSkin = (head: Layer, trunk: Layer, cloth: Layer[]): Layer =>
  fadeLayer(head, (x, y) => Math.max(1 - opacityAt(trunk, { x, y }), opacityOf(cloth, { x, y })));

/** Real skin wherever the photo shows it, melting into painted skin where the old clothes began. */
export const bareSkin = ({ cuffs, legsFrom, midriffFrom }: Bared, takenOff: Area, scene: Scene): Skin => {
  const { figure, parts, skin, zoom } = scene;
  const { unit, levels } = figure;
  const hems = findOldHems(takenOff, scene);
  const offArms = without(parts.skin, parts.arms);
  const otherSkin = firm(offArms);
  const arms = bothSides((side) => armSkin(side, cuffs && cuffs[side], hems, scene));
  const legs = legSkin(legsFrom, otherSkin, hems, scene);

  // Only the neck, the breastbone and a bare midriff are ever painted: chest and hips have no skin under the cloth.
  const breastbone = middleOf(figure.outline[0]).x;
  const widest = spanAt([figure.neck.base, figure.shoulderTip], UNDER_SLEEVES);
  const isSleeved = (x: number): boolean => cuffs !== null && (x < widest.left.x || x > widest.right.x);
  const isShown = (x: number, y: number): boolean =>
    (y < levels.armpit + Math.max(0.08 * unit, 0.3 * unit - 3 * Math.abs(x - breastbone)) && !isSleeved(x)) ||
    (y > midriffFrom - UNDERLAP * unit && y < levels.hip - 0.15 * unit);
  const paintedTrunk = fadeLayer(paintSwatch({ shape: bareTrunk(figure), raster: skin.trunk }, scene), (x, y) =>
    Number(isShown(x / zoom, y / zoom)),
  );
  const [nape, throat] = [figure.neck.top, figure.neck.base].map(middleOf);
  const besideNeck = (x: number, y: number): number =>
    nearestOnSegment({ x, y }, nape, throat).gap - widthOf(figure.neck.base) / 2;
  const onChest = realChestShare(figure, takenOff);
  // It runs on under the hair, or painted skin would show as a line between the two.
  const realTrunk = where(firm(unionOf(rowsOf(offArms, 0, levels.hip), parts.hair)), (x, y, index) => {
    const onNeck =
      otherSkin.data[index] *
      smoothStep(-0.04 * unit, -0.01 * unit, throat.y - y) *
      smoothStep(1, -1, besideNeck(x, y) - NECK_LEEWAY * unit);
    return (
      onChest(y) *
      hems.clearance(index, lerp(COLLAR_SHADOW, HEM_SHADOW, smoothStep(0, 0.1 * unit, y - throat.y))) ** 2 *
      Math.max(onNeck, opacityAt(paintedTrunk, { x: x * zoom, y: y * zoom }))
    );
  });
  // Background in the middle of the neck or chest is a misread patch of the old clothes.
  const isAtEdge = ({ x, y }: Point): number =>
    Number((y < throat.y + 0.5 * Math.abs(x - breastbone) && besideNeck(x, y) > -0.04 * unit) || y > levels.armpit);
  const joined = joinNeck(hems.keepWithin(paintedTrunk, isAtEdge), { real: realTrunk, skin: otherSkin, hems }, scene);
  const trunk = mergeLayers([joined, lift(realTrunk, scene)]);
  return { trunk, legs: legs.stack, arms, real: unionOf(realTrunk, legs.real, arms.left.real, arms.right.real) };
};
