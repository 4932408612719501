import type { Size } from "../../geometry/box";
import { headingAt } from "../../geometry/path";
import { bothSides, outward, type Point, type Side, type Sides } from "../../geometry/point";
import { lerp, smoothStep } from "../../geometry/scalar";
import { type Patch, patchOf } from "../../geometry/strip";
import { distanceOutside, grow, shrink } from "../../image/distance";
import { createMask, type Mask, sampleMask } from "../../image/mask";
import { colourAt, createRaster, type Raster, type Rgb } from "../../image/raster";
import { spreadColour } from "../../image/spread";
import { unionOf, where, without } from "../../image/area";
import type { ArmPart } from "./armShape";
import { type Arm, type Figure, placeOn } from "./figure";
import { type Flesh, handFlesh, limbFlesh, skinColour, trunkFlesh } from "./flesh";
import type { BodyParts } from "./frame";
import { colourBetween, type Lighting } from "./lighting";
import { ARM_REACH, bareArm, bareLeg, bareTrunk, LEG_REACH } from "./skinShapes";

/** Small unrolled swatches of shading, one for each of skinShapes.ts, for skin that the old clothes hid. */
export type SkinTextures = { arms: Sides<Raster>; hands: Sides<Raster>; legs: Sides<Raster>; trunk: Raster };

const LIMB_TEXELS: Size = { width: 32, height: 200 };
const HAND_TEXELS: Size = { width: 52, height: 104 };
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

/** How much of the photo's own skin is used along an arm. It ends well short of a painted hand, and of a watch. */
export const realShare = ({ isBehind, isHandPainted }: Arm, t: number): number =>
  isBehind ? smoothStep(0.5, 0.4, t) : isHandPainted ? smoothStep(0.8, 0.68, t) : 1;

const unrolled =
  (parts: ArmPart[]): Patch =>
  (u, v) => {
    const t = v * ARM_REACH;
    const { shape, from, to } = parts[t < 0.5 ? 0 : parts.length - 1];
    return patchOf(shape)(u, (t - from) / (to - from));
  };

/** The learned hand, in the colour that its arm ends in. One that hangs shows its edge, and one that rests its back. */
const paintHand = ({ axis }: Arm, side: Side, armSkin: Raster, lighting: Lighting): Raster => {
  const flesh = handFlesh(outward(side) * headingAt(axis, 0.9).x < -0.2 ? "handBack" : "handEdge");
  const tone = colourAt(armSkin, { x: armSkin.width / 2, y: (0.95 / ARM_REACH) * armSkin.height });
  const hand = createRaster(HAND_TEXELS);
  for (let index = 0; index < hand.width * hand.height; index++) {
    const x = (2 * ((index % hand.width) + 0.5)) / hand.width - 1;
    const { tint, cover } = flesh(x * outward(side), (Math.floor(index / hand.width) + 0.5) / hand.height);
    const light = 0.93 + 0.12 * lighting.side * x - 0.1 * x * x;
    hand.data.set([...tone.map((level, channel) => level * tint[channel] * light), 255 * cover], index * 4);
  }
  return hand;
};

export const paintSkin = (view: Raster, figure: Figure, parts: BodyParts, lighting: Lighting): SkinTextures => {
  const covered = without(parts.whole, unionOf(parts.skin, parts.glasses));
  const surelySkin = shrink(parts.skin, 2);
  const litSkin = without(surelySkin, grow(covered, 0.5 * HEM_SHADOW * figure.unit));
  const tone = skinToneOf(view, surelySkin);

  /** Paints a shape, then bends the colours to meet the real skin wherever the photo shows some. */
  const paint = (patch: Patch, size: Size, real: Mask, fleshAt: (u: number, v: number, at: Point) => Flesh): Raster => {
    const [painted, ratios, known] = [createRaster(size), createRaster(size), createMask(size)];
    for (let index = 0; index < known.data.length; index++) {
      const [u, v] = [((index % size.width) + 0.5) / size.width, (Math.floor(index / size.width) + 0.5) / size.height];
      const at = patch(u, v);
      const colour = skinColour(tone, lighting, fleshAt(u, v, at), { x: at.x / figure.unit, y: at.y / figure.unit });
      const seen = colourAt(view, at);
      painted.data.set([...colour, 255], index * 4);
      ratios.data.set(
        colour.map((value, channel) => (EVEN * seen[channel]) / value),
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
  const paintLimb = (limb: "arm" | "leg", side: Side, shape: Patch, reach: number, real: Mask): Raster => {
    const flesh = limbFlesh(limb, side);
    return paint(shape, LIMB_TEXELS, real, (u, v) => flesh((2 * u - 1) * outward(side), v * reach));
  };
  const arms = bothSides((side) => {
    const arm = figure.arms[side];
    const real = where(armSkin, (x, y) => realShare(arm, placeOn(arm, { x, y }).t));
    return paintLimb("arm", side, unrolled(bareArm(figure, side)), ARM_REACH, real);
  });
  return {
    arms,
    hands: bothSides((side) => paintHand(figure.arms[side], side, arms[side], lighting)),
    legs: bothSides((side) => paintLimb("leg", side, patchOf(bareLeg(figure, side)), LEG_REACH, otherSkin)),
    trunk: paint(patchOf(bareTrunk(figure)), TRUNK_TEXELS, otherSkin, (_u, _v, at) => trunkFlesh(figure, at)),
  };
};
