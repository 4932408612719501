import type { Size } from "../../geometry/box";
import { bothSides, outward, type Point, type Side, type Sides } from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { patchOf, type Strip } from "../../geometry/strip";
import { distanceOutside, grow, shrink } from "../../image/distance";
import { createMask, type Mask, sampleMask } from "../../image/mask";
import { createRaster, type Raster, type Rgb } from "../../image/raster";
import { spreadColour } from "../../image/spread";
import { unionOf, without } from "../../image/area";
import type { Figure } from "./figure";
import { type Flesh, limbFlesh, skinColour, trunkFlesh } from "./flesh";
import type { BodyParts } from "./frame";
import { colourBetween, type Lighting } from "./lighting";
import { ARM_REACH, bareArm, bareLeg, bareTrunk, LEG_REACH } from "./skinShapes";

/** Small unrolled swatches of shading, one for each of skinShapes.ts, for skin that the old clothes hid. */
export type SkinTextures = { arms: Sides<Raster>; legs: Sides<Raster>; trunk: Raster };

const LIMB_TEXELS: Size = { width: 32, height: 200 };
const TRUNK_TEXELS: Size = { width: 72, height: 160 };
/** In units: skin this near an old hem lies in its shadow. */
export const HEM_SHADOW = 0.06;
/** The grey level that stands for real skin just as bright as the painted skin. */
const EVEN = 110;
/** Real skin much darker than this share is a deep shadow or sheer tights, and should not spread. */
const DARKEST = 0.55;
/** In texels: how far the look of real skin carries into painted skin. */
const CARRY = 60;
/** For a face wholly covered and gloved hands. */
const UNSEEN_TONE: Rgb = [190, 145, 120];

const BRIGHTEST_TONE = 222;

const skinToneOf = (view: Raster, skin: Mask): Rgb => {
  const indices: number[] = [];
  skin.data.forEach((value, index) => value > 0.5 && indices.push(index));
  const [red, green, blue] = indices.length ? colourBetween(view, indices, 0.38, 0.84) : UNSEEN_TONE;
  // Faces and hands are ruddier than the rest of the body, and a blown-out one would leave no room for shading.
  const sallowing = Math.max(0, lerp(blue, red, 0.38) - green) / 2;
  const dimming = Math.min(1, BRIGHTEST_TONE / red);
  return [red * dimming, (green + sallowing) * dimming, (blue - sallowing) * dimming];
};

export const paintSkin = (view: Raster, figure: Figure, parts: BodyParts, lighting: Lighting): SkinTextures => {
  const covered = without(parts.whole, unionOf(parts.skin, parts.glasses));
  const surelySkin = shrink(parts.skin, 2);
  const litSkin = without(surelySkin, grow(covered, 0.5 * HEM_SHADOW * figure.unit));
  const tone = skinToneOf(view, surelySkin);

  /** Paints a shape, then bends the colours to meet the real skin wherever the photo shows some. */
  const paint = (shape: Strip, size: Size, real: Mask, fleshAt: (u: number, v: number, at: Point) => Flesh): Raster => {
    const patch = patchOf(shape);
    const [painted, ratios, known] = [createRaster(size), createRaster(size), createMask(size)];
    for (let index = 0; index < known.data.length; index++) {
      const [u, v] = [((index % size.width) + 0.5) / size.width, (Math.floor(index / size.width) + 0.5) / size.height];
      const at = patch(u, v);
      const colour = skinColour(tone, lighting, fleshAt(u, v, at), { x: at.x / figure.unit, y: at.y / figure.unit });
      const pixel =
        (clamp(Math.floor(at.y), 0, view.height - 1) * view.width + clamp(Math.floor(at.x), 0, view.width - 1)) * 4;
      painted.data.set([...colour, 255], index * 4);
      ratios.data.set(
        colour.map((value, channel) => (EVEN * view.data[pixel + channel]) / value),
        index * 4,
      );
      known.data[index] = sampleMask(real, at.x, at.y);
    }
    const nearby = spreadColour(ratios, known).data;
    distanceOutside(known).data.forEach((gap, index) => {
      const trust = smoothStep(CARRY, 0, gap) ** 2;
      for (let at = index * 4; at < index * 4 + 3; at++)
        painted.data[at] *= lerp(1, Math.max(DARKEST, nearby[at] / EVEN), trust);
    });
    return painted;
  };

  const otherSkin = without(litSkin, parts.arms);
  const armSkin = without(litSkin, otherSkin);
  const paintLimb = (limb: "arm" | "leg", side: Side, shape: Strip, reach: number, real: Mask): Raster => {
    const flesh = limbFlesh(limb, side);
    return paint(shape, LIMB_TEXELS, real, (u, v) => flesh((2 * u - 1) * outward(side), v * reach));
  };
  return {
    arms: bothSides((side) => paintLimb("arm", side, bareArm(figure, side), ARM_REACH, armSkin)),
    legs: bothSides((side) => paintLimb("leg", side, bareLeg(figure, side), LEG_REACH, otherSkin)),
    trunk: paint(bareTrunk(figure), TRUNK_TEXELS, otherSkin, (_u, _v, at) => trunkFlesh(figure, at)),
  };
};
