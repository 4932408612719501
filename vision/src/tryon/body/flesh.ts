import learned from "../../../models/skin.json" with { type: "json" };
import { outward, type Point, type Side } from "../../geometry/point";
import { bell, clamp, lerp, smoothStep } from "../../geometry/scalar";
import { blendColours } from "../../image/colour";
import { sampleMask } from "../../image/mask";
import { luminance, type Rgb } from "../../image/raster";

/** The skin at one place: which way it faces (x right, y down), how open to the light it is, and its own tint. */
export type Flesh = { faceX: number; faceY: number; exposure: number; tint: Rgb };

export const blendFlesh = (from: Flesh, to: Flesh, share: number): Flesh => ({
  faceX: lerp(from.faceX, to.faceX, share),
  faceY: lerp(from.faceY, to.faceY, share),
  exposure: lerp(from.exposure, to.exposure, share),
  tint: blendColours(from.tint, to.tint, share),
});

/** An average of many limbs has flatter shade than any one of them, and the sun of the street on its thighs. */
const SHADE_CONTRAST = { arm: 1.3, leg: 1.1 };
const HIGHLIGHT_CONTRAST = { arm: 0.3, leg: 0.8 };
/** How far a limb turns from the light at its sides. */
const ROUNDNESS = 0.85;

/** A tone is the mean of real skin, shade and all, so the lit front of a limb is lighter. */
const LIMB_LIGHT = { arm: 1.08, leg: 1.03 };
/** How much more of the sky reaches the outer edge of a limb than its middle, and its top than its end. */
const SKY = { arm: 0.1, leg: 0 };

export const learnedSwatch = (name: keyof typeof learned): ((u: number, v: number) => number[]) => {
  const { width, height, channels } = learned[name];
  const masks = channels.map((perCent) => ({ width, height, data: Float32Array.from(perCent) }));
  return (u, v) => masks.map((mask) => sampleMask(mask, u * width, v * height) / 100);
};

/** What the reddest skin of a hand, at its knuckles and fingertips, loses of each colour. */
const REDDENING: Rgb = [0, 0.055, 0.05];

/** `x` runs from the thumb's side (-1) to the little finger's (1). `cover` is 0 outside the hand. */
export const handFlesh = (
  view: "handLoose" | "handCurled" | "handResting",
  side: Side,
): ((x: number, v: number) => Flesh & { cover: number }) => {
  const swatch = learnedSwatch(view);
  return (x, v) => {
    const [faceOut, faceY, exposure, redness, cover] = swatch((x + 1) / 2, v);
    const tint = REDDENING.map((loss) => 1 - loss * redness) as Rgb;
    // Light passes through fingers, so they shade less than their shape would have it.
    return { faceX: 0.85 * outward(side) * faceOut, faceY: 0.7 * faceY, exposure: exposure ** 1.3, tint, cover };
  };
};

/** A muscle or bone on a limb: its middle and its reach across and along it, and by how many radii it stands out. */
export type Swell = [x: number, t: number, width: number, length: number, height: number];

const SWELLS: Record<"arm" | "leg", Record<string, Swell>> = {
  arm: {
    deltoid: [0.35, 0.12, 0.8, 0.15, 0.22],
    biceps: [-0.15, 0.35, 0.55, 0.12, 0.12],
    elbowPit: [-0.15, 0.5, 0.3, 0.035, -0.06],
    crease: [-0.1, 0.51, 0.55, 0.008, -0.014],
    innerElbow: [-0.75, 0.53, 0.3, 0.04, 0.06],
    forearm: [0.35, 0.6, 0.5, 0.11, 0.16],
    furrow: [-0.05, 0.76, 0.22, 0.13, -0.035],
    wristBone: [0.6, 0.95, 0.3, 0.022, 0.05],
  },
  leg: {
    thigh: [0.1, 0.26, 0.55, 0.13, 0.1],
    innerThigh: [-0.45, 0.4, 0.4, 0.05, 0.05],
    kneecap: [-0.05, 0.492, 0.42, 0.028, 0.12],
    innerDimple: [-0.42, 0.522, 0.2, 0.022, -0.06],
    outerDimple: [0.45, 0.5, 0.2, 0.04, -0.05],
    tendon: [0, 0.55, 0.25, 0.03, 0.03],
    innerAnkle: [-0.8, 0.985, 0.3, 0.018, 0.1],
    outerAnkle: [0.8, 1, 0.3, 0.018, 0.1],
    shinBone: [-0.05, 0.74, 0.4, 0.15, 0.07],
    calf: [-0.7, 0.67, 0.35, 0.07, 0.1],
    overInstep: [0, 0.995, 0.9, 0.03, -0.1],
  },
};
/** A limb's length in its radii. */
const SLENDERNESS = 14;

/** How far swells turn the skin outward (x) and toward the limb's end (y). */
export const slopeOf = (swells: Swell[], x: number, t: number): Point => {
  const slope = { x: 0, y: 0 };
  for (const [atX, atT, width, length, height] of swells) {
    if (Math.abs(t - atT) > 2.5 * length) continue;
    const steepness = 2 * height * bell(x, atX, width) * bell(t, atT, length);
    slope.x += (steepness * (x - atX)) / width ** 2;
    slope.y += (steepness * (t - atT)) / length ** 2 / SLENDERNESS;
  }
  return slope;
};

/** `x` runs from the limb's inner edge (-1) to its outer edge (1), and `t` down its length. */
export const limbFlesh = (limb: "arm" | "leg", side: Side): ((x: number, t: number) => Flesh) => {
  const [swatch, swells] = [learnedSwatch(limb), Object.values(SWELLS[limb])];
  return (x, t) => {
    const average = swatch((x + 1) / 2, t) as Rgb;
    const level = luminance(...average);
    // Deepening the creases of a knee as well would bruise it.
    const contrast =
      level < 1 ? lerp(SHADE_CONTRAST[limb], 0.9, bell(t, 0.52, 0.07) * (1 - x ** 4)) : HIGHLIGHT_CONTRAST[limb];
    // The cap of a shoulder faces the sky.
    let [faceOut, faceY] = [x * lerp(0.68, 0.93, x * x) * smoothStep(-0.03, 0.16, t), -0.3 * smoothStep(0.15, 0.03, t)];
    for (const [atX, atT, width, length, height] of swells) {
      if (Math.abs(t - atT) > 2.5 * length) continue;
      const slope = 2 * height * bell(x, atX, width) * bell(t, atT, length);
      faceOut += (slope * (x - atX)) / width ** 2;
      faceY += (slope * (t - atT)) / length ** 2 / SLENDERNESS;
    }
    return {
      faceX: outward(side) * ROUNDNESS * clamp(faceOut, -0.95, 0.95),
      faceY,
      exposure: LIMB_LIGHT[limb] * level ** (contrast - 1) * (1 + SKY[limb] * (x * Math.abs(x) + 0.5 - t)),
      tint: average.map((share) => lerp(level, share, limb === "leg" ? 0.6 + 0.6 * bell(t, 0.5, 0.07) : 0.6)) as Rgb,
    };
  };
};
