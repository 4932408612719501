import { pathAt } from "../../geometry/path";
import { bothSides, type Side } from "../../geometry/point";
import { clamp, evenly, lerp, smoothStep } from "../../geometry/scalar";
import { profileAt } from "../../geometry/series";
import { middleOf } from "../../geometry/strip";
import { type Area, rowsOf, where } from "../../image/area";
import { isInside, sampleMask } from "../../image/mask";
import { bootTop, type Figure, furtherLegFirst, type Leg, legShareAt, type Levels } from "../body/figure";
import { bareLeg, LEG_REACH } from "../body/skinShapes";
import { HEM_SHADOW } from "../body/skinTextures";
import type { Stacked } from "../draw/compose";
import { fadeLayer, type Layer } from "../draw/layer";
import { lift } from "../draw/lift";
import type { Scene } from "../scene";
import { type OldHems, placePastHem, UNDERLAP } from "./oldHems";
import { ownLegs } from "./ownLegs";
import { paintSwatch } from "./swatch";

/** The shares of each channel that skin loses at a shoe, fading over `reach` units. */
const AT_SHOE = { loss: [0.3, 0.36, 0.38], reach: 0.07 };
const NEARER_SHADOW = { strength: 0.6, lift: 0.045 };

/** A shoe keeps the floor's light off the skin just above it, whatever the shape of its rim. */
const shadeAtShoe = (layer: Layer, leg: Leg, hems: OldHems, { figure, parts, zoom }: Scene): void => {
  const { data, width, height, left, top } = layer;
  const reach = AT_SHOE.reach * figure.unit;
  const first = Math.max(0, Math.floor((pathAt(leg.axis, leg.shodFrom).y - 2 * reach) * zoom) - top);
  for (let x = 0; x < width; x++) {
    for (let y = height - 1, toShoe = Infinity; y >= first; y--, toShoe += 1 / zoom) {
      const at = { x: (left + x) / zoom, y: (top + y) / zoom };
      if (sampleMask(parts.shoes, at.x, at.y) > 0.5 && !hems.isTakenOff(at)) toShoe = 0;
      const depth = clamp(1 - toShoe / reach) ** 2;
      for (let channel = 0; channel < 3; channel++)
        data[4 * (y * width + x) + channel] *= 1 - depth * AT_SHOE.loss[channel];
    }
  }
};

/** The share of the way down a leg from which it can show below a height. A trouser's hem rises with a lifted foot, and a skirt's stays level. */
const shownFrom = (top: number, { axis }: Leg, levels: Levels): number => {
  const shares = axis.map(({ y }, at) => [y, at / (axis.length - 1)] as const);
  return clamp(Math.min(profileAt(shares, top), legShareAt(levels, top)));
};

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
  if (!instep) return painted;
  const intoShoe = evenly(30, (t) => pathAt(leg.axis, lerp(leg.shodFrom - 0.05, LEG_REACH, t)));
  if (!intoShoe.some(({ x, y }) => isInside(parts.skin)(x, y))) shadeAtShoe(painted, leg, hems, scene);
  if (bootTop(figure) === 1) return painted;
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

const untouched = (skin: Area, hems: OldHems, scene: Scene): ReturnType<typeof ownLegs> => {
  const area = where(rowsOf(skin, scene.figure.levels.hip), (_x, _y, index) => hems.clearance(index, HEM_SHADOW));
  return { area, layer: lift(area, scene) };
};

/** Both legs from under a `hem` down, which is 0 where the old clothes stay on. `real` is the skin taken from `photoSkin`. */
export const legSkin = (
  hem: number,
  photoSkin: Area,
  hems: OldHems,
  scene: Scene,
): { stack: Stacked[]; real: Area } => {
  const { figure } = scene;
  const { unit, levels } = figure;
  const top = Math.max(levels.hip, hem - 2.5 * UNDERLAP * unit);
  const from = bothSides((side) => shownFrom(top, figure.legs[side], levels));
  const [further, nearer] = furtherLegFirst(figure).map((side) => paintLeg(side, from[side], hems, scene));
  const { area, layer } = hem
    ? ownLegs(photoSkin, from, [further, nearer], hems, scene)
    : untouched(photoSkin, hems, scene);
  return { stack: [{ layer: further }, { layer: nearer, shadow: NEARER_SHADOW }, { layer }], real: area };
};
