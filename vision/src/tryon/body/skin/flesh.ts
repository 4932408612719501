import learned from "../../../../models/skin.json" with { type: "json" };
import { noise } from "../../../geometry/noise";
import { outward, type Point, type Side } from "../../../geometry/point";
import { bell, lerp, smoothStep } from "../../../geometry/scalar";
import { blendColours } from "../../../image/colour";
import { sampleMask } from "../../../image/mask";
import type { Rgb } from "../../../image/raster";

/** The skin at one place: which way it faces (x right, y down), how open to the light it is, and its own tint. */
export type Flesh = { faceX: number; faceY: number; exposure: number; tint: Rgb };

export const blendFlesh = (from: Flesh, to: Flesh, share: number): Flesh => ({
  faceX: lerp(from.faceX, to.faceX, share),
  faceY: lerp(from.faceY, to.faceY, share),
  exposure: lerp(from.exposure, to.exposure, share),
  tint: blendColours(from.tint, to.tint, share),
});

export const learnedSwatch = (name: keyof typeof learned): ((u: number, v: number) => number[]) => {
  const { width, height, channels } = learned[name];
  const masks = channels.map((perCent) => ({ width, height, data: Float32Array.from(perCent) }));
  return (u, v) => masks.map((mask) => sampleMask(mask, u * width, v * height) / 100);
};

/** What the reddest skin of a hand, at its knuckles and fingertips, loses of each colour. */
const REDDENING: Rgb = [0, 0.055, 0.05];

/** In street photos a hand is pinker than its arm. */
const ROSY: Rgb = [1, 0.995, 1.01];

/** `x` runs from the thumb's side (-1) to the little finger's (1). `cover` is 0 outside the hand. */
export const handFlesh = (
  view: "handLoose" | "handCurled" | "handResting" | "handInPocket",
  side: Side,
): ((x: number, v: number) => Flesh & { cover: number }) => {
  const swatch = learnedSwatch(view);
  return (x, v) => {
    const [faceOut, faceY, exposure, redness, cover] = swatch((x + 1) / 2, v);
    const tint = REDDENING.map((loss, channel) => ROSY[channel] - loss * redness) as Rgb;
    // Light passes through fingers, so they shade less than their shape would have it.
    return {
      faceX: 0.85 * outward(side) * faceOut,
      faceY: 0.7 * faceY,
      exposure: 1.05 * Math.max(0.58, exposure),
      tint,
      cover,
    };
  };
};

/** A muscle or bone on a limb: its middle and its reach across and along it, and by how many radii it stands out. */
export type Swell = [x: number, t: number, width: number, length: number, height: number];

/** A limb's length in its radii. */
const SLENDERNESS = 14;

/** How far swells turn the skin outward (x) and toward the limb's end (y). */
export const slopeOf = (swells: Swell[], x: number, t: number): Point => {
  const slope = { x: 0, y: 0 };
  for (const { 0: atX, 1: atT, 2: width, 3: length, 4: height } of swells) {
    if (Math.abs(t - atT) > 2.5 * length) continue;
    const steepness = 2 * height * bell(x, atX, width) * bell(t, atT, length);
    slope.x += (steepness * (x - atX)) / width ** 2;
    slope.y += (steepness * (t - atT)) / length ** 2 / SLENDERNESS;
  }
  return slope;
};

/** What the hair on a forearm or shin takes of each colour. */
const HAIR_SHADE: Rgb = [0.085, 0.09, 0.085];

/** `x` runs across a limb and `t` down it. At `thickness` 1 the hair is an ordinary man's. */
export const withHair = (flesh: Flesh, thickness: number, x: number, t: number): Flesh => {
  if (thickness === 0) return flesh;
  const tufts = 1 + 0.75 * noise(10 * x + 22 * t, 62 * t) + 0.4 * noise(3.5 * x, 24 * t);
  const hair = thickness * tufts * (bell(t, 0.73, 0.18) + 0.45 * bell(t, 0.33, 0.12)) * smoothStep(-1.4, 0.3, x);
  return { ...flesh, tint: flesh.tint.map((share, channel) => share * (1 - hair * HAIR_SHADE[channel])) as Rgb };
};
