import { pathAt } from "../../geometry/path";
import { otherSide, type Point, type Side } from "../../geometry/point";
import { clamp, evenly, lerp, smoothStep } from "../../geometry/scalar";
import { profileAt } from "../../geometry/series";
import { middleOf } from "../../geometry/strip";
import { type Area, where } from "../../image/area";
import { isInside, sampleMask } from "../../image/mask";
import { bootTop, type Figure, furtherLegFirst, type Leg, legShareAt, nearerLeg, realLegShare } from "../body/figure";
import { bareLeg, LEG_REACH } from "../body/skinShapes";
import { HEM_SHADOW } from "../body/skinTextures";
import type { Stacked } from "../draw/compose";
import { fadeLayer, type Layer, opacityAt } from "../draw/layer";
import { lift } from "../draw/lift";
import type { Scene } from "../scene";
import { relightAnkles } from "./ankleLight";
import { type OldHems, placePastHem, UNDERLAP } from "./oldHems";
import { paintSwatch } from "./swatch";

/** In units: the edge of a foot that lay against the old clothes is tinted by them. */
const FOOT_EDGE = 0.011;
/** In units for the whole length of a leg: how fast an ankle widens into its foot. */
const ANKLE_FLARE = 0.6;
/** In units: skin this near a leg is its own, and not the foot of a twin that stands higher. */
const BESIDE = 0.025;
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

const paintLeg = (side: Side, top: number, hems: OldHems, scene: Scene): Layer => {
  const { figure, parts, skin, zoom } = scene;
  const leg = figure.legs[side];
  const instep = leg.instep && !hems.isTakenOff(middleOf(leg.instep)) ? leg.instep : null;
  // A trouser's hem rises with a lifted foot, and a skirt's stays level.
  const level = profileAt(
    leg.axis.map(({ y }, at) => [y, at / (leg.axis.length - 1)]),
    top,
  );
  const start = clamp(Math.min(level, legShareAt(figure.levels, top))) / LEG_REACH;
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

/** How much of the photo's skin is used, by the leg that it lies on. Where they cross, that is the nearer one. */
const realShareAt = (point: Point, figure: Figure): number => {
  const { legs, unit } = figure;
  const on = (leg: Leg): { outside: number; share: number } => {
    const { t, outside, leeway } = placePastHem(leg, point, unit);
    // A real ankle that is wider than the painted one would start in a ledge.
    const intoFoot = t < 1 && leg.realFrom > 0.8 ? ANKLE_FLARE * unit * Math.max(0, t - 0.93) : Infinity;
    return { outside, share: realLegShare(leg, t) * clamp(Math.min(leeway, intoFoot) - outside) };
  };
  const nearer = on(legs[nearerLeg(figure)]);
  if (nearer.outside < 0) return nearer.share;
  const further = on(legs[otherSide(nearerLeg(figure))]);
  const closest = further.outside < nearer.outside ? further : nearer;
  return closest.outside < BESIDE * unit ? closest.share : Math.max(nearer.share, further.share);
};

/** Both legs from under a `hem` down. `real` is the skin taken from `photoSkin`. */
export const legSkin = (
  hem: number,
  photoSkin: Area,
  hems: OldHems,
  scene: Scene,
): { stack: Stacked[]; real: Area } => {
  const { figure, zoom } = scene;
  const { unit, levels } = figure;
  const top = Math.max(levels.hip, hem - 2.5 * UNDERLAP * unit);
  const [further, nearer] = furtherLegFirst(figure).map((side) => paintLeg(side, top, hems, scene));
  const real = where(photoSkin, (x, y, index) => {
    if (y < top) return 0;
    const share = realShareAt({ x, y }, figure);
    const pixel = { x: x * zoom, y: y * zoom };
    const isOverPaint = y < levels.ankle ? 1 : Math.max(opacityAt(further, pixel), opacityAt(nearer, pixel));
    return share * hems.clearance(index, lerp(FOOT_EDGE, HEM_SHADOW, isOverPaint));
  });
  const stack = [
    { layer: further },
    { layer: nearer, shadow: NEARER_SHADOW },
    { layer: relightAnkles(lift(real, scene), hems, scene) },
  ];
  return { stack, real };
};
