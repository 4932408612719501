import { pathAt } from "../../../geometry/path";
import { bothSides, type Side } from "../../../geometry/point";
import { clamp, evenly, smoothStep } from "../../../geometry/scalar";
import { profileAt } from "../../../geometry/series";
import { middleOf } from "../../../geometry/strip";
import { type Area, rowsOf, where } from "../../../image/area";
import { sampleMask } from "../../../image/mask";
import { bootTop, furtherLegFirst, kickOf, legShareAt, shareDown } from "../../body/figure";
import { bareLeg, LEG_REACH } from "../../body/skin/skinShapes";
import { HEM_SHADOW } from "../../body/skin/skinTextures";
import type { Stacked } from "../../draw/compose";
import { fadeLayer, type Layer } from "../../draw/layer";
import { lift } from "../../draw/lift";
import type { Scene } from "../../scene";
import { type OldHems, placePastHem, UNDERLAP } from "../oldHems";
import { paintSwatch } from "../swatch";
import { ownLegs } from "./ownLegs";

/** The share of its light that a shin loses when it is swung far back. */
const KICK_SHADE = 0.22;
const NEARER_SHADOW = { strength: 0.6, lift: 0.045 };

const paintLeg = (side: Side, from: number, hems: OldHems, scene: Scene): Layer => {
  const { figure, parts, skin, zoom } = scene;
  const leg = figure.legs[side];
  const instep = leg.instep && !hems.isTakenOff(middleOf(leg.instep)) ? leg.instep : null;
  const start = from / LEG_REACH;
  const swatch = paintSwatch({ shape: bareLeg(figure, side, instep), raster: skin.legs[side], start }, scene);
  const painted = hems.keepWithin(swatch, (point) => {
    const { outside, leeway } = placePastHem(leg, point, figure.unit);
    return leg.instep ? clamp(outside + leeway) : 0;
  });
  if (!instep || bootTop(figure) === 1) return painted;
  const middles = leg.axis.map(({ x, y }) => [y, x] as const);
  const inBoot = pathAt(leg.axis, bootTop(figure) + 0.02).y * zoom;
  // Wherever a part of the boot goes with the old clothes, the leg stays, and so can never have a gap.
  const isBared = (y: number): boolean => hems.isTakenOff({ x: profileAt(middles, y), y });
  return fadeLayer(painted, (x, y) =>
    y < inBoot || isBared(y / zoom)
      ? 1
      : smoothStep(0.5, 0.9, sampleMask(parts.shoes, x / zoom, y / zoom) + sampleMask(parts.skin, x / zoom, y / zoom)),
  );
};

/** A painted shin that is swung back faces the floor. It is shaded for each look, as new shoes can stand it upright. */
const withKickShaded = (scene: Scene): Scene => {
  const { figure, skin } = scene;
  const ankles = bothSides((side) => pathAt(figure.legs[side].axis, 1));
  const legs = bothSides((side) => {
    const { width, height, data } = skin.legs[side];
    const loss = KICK_SHADE * kickOf(ankles, side, figure.unit) * smoothStep(0.5, 0.8, figure.legs[side].realFrom);
    const lights = evenly(height, (v) => 1 - loss * smoothStep(0.47, 0.62, v * LEG_REACH));
    const shaded = data.map((level, at) => (at % 4 === 3 ? level : level * lights[Math.floor(at / 4 / width)]));
    return { width, height, data: shaded };
  });
  return { ...scene, skin: { ...skin, legs } };
};

const untouched = (skin: Area, hems: OldHems, scene: Scene): ReturnType<typeof ownLegs> => {
  const area = where(rowsOf(skin, scene.figure.levels.hip), (_x, _y, index) => hems.clearance(index, HEM_SHADOW));
  return { area, layer: lift(area, scene) };
};

/** Both legs from under a `hem` down, which is 0 where the old clothes stay on. `real` is the skin taken from `photoSkin`. */
export const legSkin = (
  hem: number,
  photoSkin: Area,
  hems: OldHems,
  unshaded: Scene,
): { stack: Stacked[]; real: Area } => {
  const scene = withKickShaded(unshaded);
  const { figure } = scene;
  const { unit, levels } = figure;
  const top = Math.max(levels.hip, hem - 2.5 * UNDERLAP * unit);
  // A trouser's hem rises with a lifted foot, and a skirt's stays level.
  const from = bothSides((side) => Math.min(shareDown(figure.legs[side], top), legShareAt(levels, top)));
  const [further, nearer] = furtherLegFirst(figure).map((side) => paintLeg(side, from[side], hems, scene));
  const isUncovered = hem > 0 || Object.values(figure.legs).some(({ axis }) => hems.isTakenOff(pathAt(axis, 0.4)));
  const { area, layer } = isUncovered
    ? ownLegs(photoSkin, from, [further, nearer], hems, scene)
    : untouched(photoSkin, hems, scene);
  return { stack: [{ layer: further }, { layer: nearer, shadow: NEARER_SHADOW }, { layer }], real: area };
};
