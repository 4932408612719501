import type { Size } from "../../../geometry/box";
import { pathLength } from "../../../geometry/path";
import { bothSides, outward, type Point, scale, type Sides } from "../../../geometry/point";
import { evenly, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { type Patch, patchOf } from "../../../geometry/strip";
import { unionOf, where, without } from "../../../image/area";
import { blendColours } from "../../../image/colour";
import { nearnessTo, shrink } from "../../../image/distance";
import { createMask, type Mask, pixelCentre, sampleMask } from "../../../image/mask";
import { colourAt, createRaster, type Raster, type Rgb } from "../../../image/raster";
import type { ArmPart } from "../arms/armShape";
import { type Figure, type Limb, placeOn, realArmShare, wasSleeved } from "../figure";
import type { BodyParts } from "../frame";
import { belowJawOf } from "../head/jaw";
import type { Lighting } from "../light/lighting";
import { armFlesh } from "./armFlesh";
import { bustFlesh, realChestShare } from "./bust";
import { blendFlesh, type Flesh, withHair } from "./flesh";
import { tintHand } from "./handTexture";
import { paintLegs } from "./legTextures";
import { meetRealSkin } from "./meetRealSkin";
import { paintedTones } from "./paintedTones";
import { skinColour } from "./skinColour";
import { ARM_REACH, bareArm, bareTrunk } from "./skinShapes";
import { passesFor } from "./skinTone";

/** Small unrolled swatches of shading, one for each of skinShapes.ts, for skin that the old clothes hid. */
export type SkinTextures = { arms: Sides<Raster>; hands: Sides<Raster>; legs: Sides<Raster>; trunk: Raster };

const ARM_TEXELS: Size = { width: 40, height: 200 };
const TRUNK_TEXELS: Size = { width: 88, height: 176 };
/** In units: skin this near an old hem lies in its shadow. */
export const HEM_SHADOW = 0.06;
/** In pixels: the rim of skin that is mixed with what lies behind it. */
const EDGE = 2;
/** In units: how far the look of real skin carries into painted skin. */
const CARRY = { arm: 0.46, trunk: 0.36 };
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

export const paintSkin = (
  view: Raster,
  { figure, parts, lighting }: { figure: Figure; parts: BodyParts; lighting: Lighting },
  seen: Rgb,
  hairiness: number,
): SkinTextures => {
  const { unit } = figure;
  const covered = without(parts.whole, unionOf(parts.skin, parts.glasses, parts.shoes));
  const hemShadow = HEM_SHADOW * unit;
  const nearCloth = nearnessTo(covered, hemShadow).data;
  const litSkin = where(shrink(parts.skin, EDGE), (_x, _y, index) => Number(nearCloth[index] < 0.5 * hemShadow));
  const isSkin = passesFor(seen);
  const belowJaw = belowJawOf(figure);
  const otherSkin = without(litSkin, parts.arms);
  const armSkin = without(litSkin, otherSkin);
  const tones = paintedTones(
    view,
    figure,
    { arms: shrink(parts.arms, EDGE), rest: otherSkin, hat: parts.head },
    seen,
    lighting.white,
  );

  const paint = (
    part: keyof typeof CARRY,
    patch: Patch,
    real: Mask,
    fleshAt: (u: number, v: number, at: Point) => Flesh,
    isGlimpsed = false,
  ): Raster => {
    const size = part === "trunk" ? TRUNK_TEXELS : ARM_TEXELS;
    const [painted, shown, known] = [createRaster(size), createRaster(size), createMask(size)];
    for (let index = 0; index < known.data.length; index++) {
      const texel = pixelCentre(size, index);
      const u = texel.x / size.width;
      const v = texel.y / size.height;
      const at = patch(u, v);
      const onArm = part === "arm" ? smoothStep(0, 1.5 * SHOULDER, v) : 0;
      const colour = skinColour(
        onArm < 1 ? blendColours(tones.trunk(at), tones.limbs, onArm) : tones.limbs,
        lighting,
        fleshAt(u, v, at),
        scale(at, 1 / unit),
      );
      const inPhoto = colourAt(view, at);
      painted.data.set([...colour, 255], index * 4);
      shown.data.set(inPhoto, index * 4);
      // A watch or a necklace counts as skin but should not tint it. An elbow can lie in any shade.
      const isUnadorned = part === "arm" && v < 0.6 && inPhoto[0] < seen[0];
      known.data[index] = isUnadorned || isSkin(inPhoto) ? sampleMask(real, at.x, at.y) : 0;
    }
    const length = pathLength(evenly(5, (v) => patch(0.5, v)));
    return meetRealSkin(painted, { shown, known, carry: (CARRY[part] * unit * size.height) / length, isGlimpsed });
  };

  // A forearm or shin that was bare speaks for itself.
  const hairOn = ({ realFrom }: Limb): number => (realFrom > 0.75 ? hairiness : 0);
  const bustAt = bustFlesh(figure, lighting);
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
  const onChest = realChestShare(figure, covered);
  // A collar stands off the throat, and shades more of it than a hem does of a limb.
  const belowFace = where(
    otherSkin,
    (x, y, index) => Number(nearCloth[index] < 0.15 * hemShadow) * smoothStep(0, 0.02, belowJaw({ x, y })) * onChest(y),
  );
  return {
    arms,
    hands: bothSides((side) => tintHand(figure.arms[side], side, arms[side], lighting)),
    legs: paintLegs(
      view,
      { figure, skin: otherSkin, lighting },
      tones.limbs,
      Math.min(...Object.values(figure.legs).map(hairOn)),
    ),
    trunk: paint("trunk", patchOf(bareTrunk(figure)), belowFace, (_u, _v, at) => bustAt(at)),
  };
};
