import type { Size } from "../../geometry/box";
import { pathLength } from "../../geometry/path";
import { bothSides, outward, type Point, scale, type Side, type Sides } from "../../geometry/point";
import { clamp, evenly, lerp, offCentre, smoothStep } from "../../geometry/scalar";
import { type Patch, patchOf } from "../../geometry/strip";
import { unionOf, where, without } from "../../image/area";
import { blur } from "../../image/blur";
import { distanceOutside, shrink } from "../../image/distance";
import { createMask, type Mask, pixelCentre, sampleMask } from "../../image/mask";
import { colourAt, createRaster, luminance, type Raster, type Rgb } from "../../image/raster";
import { spreadColour } from "../../image/spread";
import { armFlesh } from "./armFlesh";
import type { ArmPart } from "./armShape";
import { bustFlesh } from "./bust";
import {
  type Arm,
  type Figure,
  type Limb,
  placeOn,
  realArmShare,
  realLegShare,
  restsOnHip,
  showsOnlyAnkle,
  wasSleeved,
} from "./figure";
import { blendFlesh, type Flesh, handFlesh, withHair } from "./flesh";
import type { BodyParts } from "./frame";
import { belowJawOf } from "./jaw";
import { legFlesh } from "./legFlesh";
import type { Lighting } from "./lighting";
import { paintedTones } from "./paintedTones";
import { skinColour } from "./skinColour";
import { ARM_REACH, bareArm, bareLeg, bareTrunk, HAND, LEG_REACH } from "./skinShapes";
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
const SPREADS = [0.85, 1.25] as const;
/** The same for the shading that an arm takes along when it is moved. */
const MOVES = [0.84, 1.12] as const;
/** The same for each colour: more is the glow of grass or of a shoe. */
const TINTS = [0.9, 1.08] as const;
/** In units: how far the look of real skin carries into painted skin. */
const CARRY = { arm: 0.46, leg: 0.66, trunk: 0.45 };
/** Skin under the jaw or hair loses this share of its light, within this many units of it. */
const HEAD_SHADE = { loss: 0.3, reach: 0.04 };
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

/** The modelled hand, in the colour that its arm ends in. */
const tintHand = (arm: Arm, side: Side, skin: Raster, lighting: Lighting): Raster => {
  const fleshAt = handFlesh(restsOnHip(arm, side) ? "handResting" : side === "left" ? "handCurled" : "handLoose", side);
  const tone = colourAt(skin, { x: skin.width / 2, y: (0.96 / ARM_REACH) * skin.height });
  const hand = createRaster(HAND);
  for (let index = 0; index < hand.width * hand.height; index++) {
    const at = pixelCentre(hand, index);
    const flesh = fleshAt(((2 * at.x) / hand.width - 1) * outward(side), at.y / hand.height);
    if (!flesh.exposure) continue;
    hand.data.set([...skinColour(tone, lighting, flesh, scale(at, 1 / HAND.unit)), 255 * flesh.cover], index * 4);
  }
  return hand;
};

/** Bends painted colours, in place, toward the real skin that is `known`. `ratios` holds real over painted there. */
const meetRealSkin = (painted: Raster, ratios: Raster, known: Mask, carry: number): void => {
  const nearby = spreadColour(ratios, known).data;
  distanceOutside(known).data.forEach((gap, index) => {
    const trust = smoothStep(carry, 0, gap) ** 2;
    const ratio = [0, 1, 2].map((channel) => nearby[index * 4 + channel] / EVEN) as Rgb;
    const light = luminance(...ratio) || 1;
    // Light carries further than a tint, and deep shade or glare hardly at all.
    const carried = lerp(1, lerp(clamp(light, ...SPREADS), light, trust ** 6), trust);
    const colour = ratio.map((share, channel) => {
      const tint = lerp(clamp(share / light, ...TINTS), share / light, 0.5 * trust ** 12);
      return painted.data[index * 4 + channel] * carried * lerp(1, tint, trust ** 1.5);
    });
    // Red clipping first would turn a highlight yellow.
    painted.data.set(
      colour.map((level) => level * Math.min(1, 255 / colour[0])),
      index * 4,
    );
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
    shadedAs?: Patch,
  ): Raster => {
    const size = part === "trunk" ? TRUNK_TEXELS : LIMB_TEXELS;
    const [painted, ratios, known] = [createRaster(size), createRaster(size), createMask(size)];
    for (let index = 0; index < known.data.length; index++) {
      const [u, v] = [((index % size.width) + 0.5) / size.width, (Math.floor(index / size.width) + 0.5) / size.height];
      const [at, seenAt] = [patch(u, v), (shadedAs ?? patch)(u, v)];
      const colour = skinColour(
        part === "trunk" ? tones.trunk(at) : tones[part],
        lighting,
        fleshAt(u, v, at),
        scale(at, 1 / unit),
      );
      const shown = colourAt(view, seenAt);
      painted.data.set([...colour, 255], index * 4);
      const taken = shadedAs && clamp((luminance(...shown) / luminance(...colour)) ** 0.7, ...MOVES);
      ratios.data.set(
        colour.map((value, channel) => EVEN * (taken || shown[channel] / value)),
        index * 4,
      );
      // A watch or a necklace counts as skin but should not tint it. A foot or an elbow can lie in any shade.
      const isUnadorned = at.y > levels.knee || (part === "arm" && v < 0.6 && shown[0] < seen[0]);
      known.data[index] = isUnadorned || isSkin(shown) ? sampleMask(real, seenAt.x, seenAt.y) : 0;
    }
    const length = pathLength(evenly(5, (v) => patch(0.5, v)));
    meetRealSkin(painted, ratios, known, (CARRY[part] * unit * size.height) / length);
    return painted;
  };

  // A forearm or shin that was bare speaks for itself.
  const hairOn = ({ realFrom }: Limb): number => (realFrom > 0.75 ? hairiness : 0);
  const bareBust = bustFlesh(figure, lighting);
  const toLight = scale({ x: lighting.side, y: -0.5 }, HEAD_SHADE.reach * unit);
  const bustAt = (at: Point): Flesh => {
    const flesh = bareBust(at);
    return {
      ...flesh,
      exposure: flesh.exposure * (1 - HEAD_SHADE.loss * sampleMask(nearHead, at.x + toLight.x, at.y + toLight.y)),
    };
  };
  const arms = bothSides((side) => {
    const arm = figure.arms[side];
    const moved = arm.asPhotographed;
    const seenArm = moved ?? arm;
    const real = where(armSkin, (x, y) => realArmShare(seenArm, placeOn(seenArm, { x, y }).t));
    const flesh = armFlesh(figure, side, lighting, seen[0]);
    const fleshAt = (u: number, v: number, at: Point): Flesh => {
      const [x, t] = [offCentre(u) * outward(side), v * ARM_REACH];
      const own = withHair(flesh(x, t), lerp(DOWN_ON_ARMS, 1, hairOn(seenArm)), x, t);
      return t < SHOULDER ? blendFlesh(bustAt(at), own, smoothStep(0, SHOULDER, t)) : own;
    };
    const shadedAs = moved || wasSleeved(arm) ? unrolled(bareArm(figure, side, seenArm)) : undefined;
    return paint("arm", unrolled(bareArm(figure, side)), real, fleshAt, shadedAs);
  });
  // A collar stands off the throat, and shades more of it than a hem does of a limb.
  const belowFace = where(
    otherSkin,
    (x, y, index) => Number(toCloth.data[index] > 0.85 * HEM_SHADOW * unit) * smoothStep(0, 0.02, belowJaw({ x, y })),
  );
  return {
    arms,
    hands: bothSides((side) => tintHand(figure.arms[side], side, arms[side], lighting)),
    legs: bothSides((side) => {
      const leg = figure.legs[side];
      const real = where(otherSkin, (x, y) => realLegShare(leg, placeOn(leg, { x, y }).t));
      const flesh = legFlesh(figure, side, lighting);
      const patch = patchOf(bareLeg(figure, side));
      const fleshAt = (u: number, v: number): Flesh => {
        const [x, t] = [offCentre(u) * outward(side), v * LEG_REACH];
        return withHair(flesh(x, t), hairOn(leg), x, t);
      };
      return paint("leg", patch, real, fleshAt, showsOnlyAnkle(leg) ? patch : undefined);
    }),
    trunk: paint("trunk", patchOf(bareTrunk(figure)), belowFace, (_u, _v, at) => bustAt(at)),
  };
};
