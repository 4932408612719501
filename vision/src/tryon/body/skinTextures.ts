import type { Size } from "../../geometry/box";
import { pathLength } from "../../geometry/path";
import { bothSides, outward, type Point, scale, type Sides } from "../../geometry/point";
import { clamp, evenly, lerp, offCentre, smoothStep } from "../../geometry/scalar";
import { type Patch, patchOf } from "../../geometry/strip";
import { unionOf, where, without } from "../../image/area";
import { blur } from "../../image/blur";
import { blendColours, lightened } from "../../image/colour";
import { distanceOutside, shrink } from "../../image/distance";
import { createMask, type Mask, pixelCentre, sampleMask } from "../../image/mask";
import { colourAt, createRaster, luminance, type Raster, type Rgb } from "../../image/raster";
import { spreadColour } from "../../image/spread";
import { armFlesh } from "./armFlesh";
import type { ArmPart } from "./armShape";
import { bustFlesh } from "./bust";
import { type Figure, type Limb, placeOn, realArmShare, wasSleeved } from "./figure";
import { blendFlesh, type Flesh, withHair } from "./flesh";
import type { BodyParts } from "./frame";
import { tintHand } from "./handTexture";
import { belowJawOf } from "./jaw";
import { paintLegs } from "./legTextures";
import type { Lighting } from "./lighting";
import { paintedTones } from "./paintedTones";
import { skinColour } from "./skinColour";
import { ARM_REACH, bareArm, bareTrunk } from "./skinShapes";
import { passesFor } from "./skinTone";

/** Small unrolled swatches of shading, one for each of skinShapes.ts, for skin that the old clothes hid. */
export type SkinTextures = { arms: Sides<Raster>; hands: Sides<Raster>; legs: Sides<Raster>; trunk: Raster };

const LIMB_TEXELS: Size = { width: 44, height: 260 };
const TRUNK_TEXELS: Size = { width: 88, height: 176 };
/** In units: skin this near an old hem lies in its shadow. */
export const HEM_SHADOW = 0.06;
/** The grey level that stands for real skin just as bright as the painted skin. */
const EVEN = 110;
/** Real skin darker or lighter than these shares is a shadow, sheer tights or a patch of sun, and should not spread. */
const SPREADS = [0.85, 1.5] as const;
/** The same for a hand or forearm that only peeps out of its sleeve. It has no say in the hue. */
const GLIMPSED = [0.84, 1.12] as const;
/** In units: how far the look of real skin carries into painted skin. */
const CARRY = { arm: 0.46, trunk: 0.45 };
/** Skin under the jaw or hair loses this share of its light, in flat light and in hard, within this many units of it. */
const HEAD_SHADE = { loss: [0.2, 0.32], reach: 0.04 } as const;
/** The share of an arm over which its shading takes over from that of the bust. */
const SHOULDER = 0.2;
/** Against the hair on a man's. */
const DOWN_ON_ARMS = 0.25;

const unrolled =
  (parts: ArmPart[]): Patch =>
  (u, v) => {
    const t = v * ARM_REACH;
    const { shape, from, to } = parts[t < 0.5 ? 0 : parts.length - 1];
    return patchOf(shape)(u, (t - from) / (to - from));
  };

/**
 * Bends painted colours, in place, toward the `real` ones that are `known`. `ratios` holds real over painted light there.
 * No colour goes past the real skin near it, so a neck that is less shaded than expected makes no glaring chest.
 */
const meetRealSkin = (painted: Raster, real: Raster, ratios: Raster, known: Mask, carry: number): void => {
  const [nearby, nearbyRatios] = [real, ratios].map((each) => spreadColour(each, known).data);
  distanceOutside(known).data.forEach((gap, index) => {
    const [trust, at] = [smoothStep(carry, 0, gap) ** 2, 4 * index];
    if (!trust) return;
    const [own, seen] = [painted.data, nearby].map((data): Rgb => [data[at], data[at + 1], data[at + 2]]);
    const [ownLight, seenLight] = [own, seen].map((colour) => luminance(...colour) || 1);
    const [ratio, toSeen] = [nearbyRatios[at] / EVEN, seenLight / ownLight];
    // Light carries further than a hue, and deep shade or glare hardly at all.
    const carried = lerp(1, lerp(clamp(ratio, ...SPREADS), ratio, trust ** 6), trust);
    // Shade is red, and would be salmon if it were only lightened.
    const likeness = Math.max(0.3 * trust ** 2 + 0.5 * trust ** 12, clamp(2.5 * (Math.min(carried, toSeen) - 1)));
    const hue = blendColours(own, lightened(seen, 1 / toSeen), likeness);
    painted.data.set(lightened(hue, Math.min(carried, Math.max(1, toSeen), 255 / hue[0])), at);
  });
};

export const paintSkin = (
  view: Raster,
  { figure, parts, lighting }: { figure: Figure; parts: BodyParts; lighting: Lighting },
  seen: Rgb,
  hairiness: number,
): SkinTextures => {
  const { unit, levels } = figure;
  const covered = without(parts.whole, unionOf(parts.skin, parts.glasses, parts.shoes));
  const toCloth = distanceOutside(covered);
  const litSkin = where({ ...parts.skin, ...shrink(parts.skin, 2) }, (_x, _y, index) =>
    Number(toCloth.data[index] > 0.5 * HEM_SHADOW * unit),
  );
  const isSkin = passesFor(seen);
  const belowJaw = belowJawOf(figure);
  const face = where(without(parts.skin, parts.arms), (x, y) => Number(y < levels.armpit && belowJaw({ x, y }) < 0));
  const nearHead = blur(unionOf(face, parts.hair, parts.head), HEAD_SHADE.reach * unit);
  const otherSkin = without(litSkin, parts.arms);
  const armSkin = without(litSkin, otherSkin);
  const tones = paintedTones(
    view,
    figure,
    { arms: { ...parts.arms, ...shrink(parts.arms, 2) }, rest: otherSkin, hat: parts.head },
    seen,
  );

  const paint = (
    part: keyof typeof CARRY,
    patch: Patch,
    real: Mask,
    fleshAt: (u: number, v: number, at: Point) => Flesh,
    isGlimpsed = false,
  ): Raster => {
    const size = part === "trunk" ? TRUNK_TEXELS : LIMB_TEXELS;
    const [painted, target, ratios, known] = [
      createRaster(size),
      createRaster(size),
      createRaster(size),
      createMask(size),
    ];
    for (let index = 0; index < known.data.length; index++) {
      const [u, v] = [((index % size.width) + 0.5) / size.width, (Math.floor(index / size.width) + 0.5) / size.height];
      const at = patch(u, v);
      const colour = skinColour(
        part === "trunk" ? tones.trunk(at) : tones[part],
        lighting,
        fleshAt(u, v, at),
        scale(at, 1 / unit),
      );
      const shown = colourAt(view, at);
      painted.data.set([...colour, 255], index * 4);
      const ratio = luminance(...shown) / luminance(...colour);
      const taken = isGlimpsed ? clamp(ratio ** 0.7, ...GLIMPSED) : ratio;
      target.data.set(isGlimpsed ? lightened(colour, taken) : shown, index * 4);
      ratios.data[index * 4] = EVEN * taken;
      // A watch or a necklace counts as skin but should not tint it. An elbow can lie in any shade.
      const isUnadorned = part === "arm" && v < 0.6 && shown[0] < seen[0];
      known.data[index] = isUnadorned || isSkin(shown) ? sampleMask(real, at.x, at.y) : 0;
    }
    const length = pathLength(evenly(5, (v) => patch(0.5, v)));
    meetRealSkin(painted, target, ratios, known, (CARRY[part] * unit * size.height) / length);
    return painted;
  };

  // A forearm or shin that was bare speaks for itself.
  const hairOn = ({ realFrom }: Limb): number => (realFrom > 0.75 ? hairiness : 0);
  const bareBust = bustFlesh(figure, lighting);
  const toLight = scale({ x: lighting.side, y: -0.5 }, HEAD_SHADE.reach * unit);
  const headShade = lerp(...HEAD_SHADE.loss, smoothStep(0, 0.5, lighting.hardness));
  const bustAt = (at: Point): Flesh => {
    const flesh = bareBust(at);
    return {
      ...flesh,
      exposure: flesh.exposure * (1 - headShade * sampleMask(nearHead, at.x + toLight.x, at.y + toLight.y)),
    };
  };
  const arms = bothSides((side) => {
    const arm = figure.arms[side];
    const real = where(armSkin, (x, y) => realArmShare(arm, placeOn(arm, { x, y }).t));
    const flesh = armFlesh(figure, side, lighting, seen[0]);
    const fleshAt = (u: number, v: number, at: Point): Flesh => {
      const [x, t] = [offCentre(u) * outward(side), v * ARM_REACH];
      const own = withHair(flesh(x, t), lerp(DOWN_ON_ARMS, 1, hairOn(arm)), x, t);
      return t < SHOULDER ? blendFlesh(bustAt(at), own, smoothStep(0, SHOULDER, t)) : own;
    };
    return paint("arm", unrolled(bareArm(figure, side)), real, fleshAt, wasSleeved(arm));
  });
  // A collar stands off the throat, and shades more of it than a hem does of a limb.
  const belowFace = where(
    otherSkin,
    (x, y, index) => Number(toCloth.data[index] > 0.85 * HEM_SHADOW * unit) * smoothStep(0, 0.02, belowJaw({ x, y })),
  );
  return {
    arms,
    hands: bothSides((side) => tintHand(figure.arms[side], side, arms[side], lighting)),
    legs: paintLegs(
      view,
      { figure, skin: otherSkin, lighting },
      tones.leg,
      Math.min(...Object.values(figure.legs).map(hairOn)),
    ),
    trunk: paint("trunk", patchOf(bareTrunk(figure)), belowFace, (_u, _v, at) => bustAt(at)),
  };
};
