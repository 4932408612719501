import learned from "../../../models/skin.json";
import { noise } from "../../geometry/noise";
import { outward, type Point, type Side } from "../../geometry/point";
import { bell, clamp, lerp, smoothStep } from "../../geometry/scalar";
import { middleOf, widthOf } from "../../geometry/strip";
import { sampleMask } from "../../image/mask";
import { luminance, type Rgb } from "../../image/raster";
import { brightnessUnder } from "../draw/shading";
import { type Figure, outlineAt } from "./figure";
import type { Lighting } from "./lighting";
import { chinOf } from "./shoulders";

/** The skin at one place: which way it faces (x right, y down), how open to the light it is, and its own tint. */
export type Flesh = { faceX: number; faceY: number; exposure: number; tint: Rgb };

/** An average of many limbs has flatter shade than any one of them, and the sun of the street on its thighs. */
const SHADE_CONTRAST = 1.9;
const HIGHLIGHT_CONTRAST = 0.35;

const learnedSwatch = (name: keyof typeof learned): ((u: number, v: number) => number[]) => {
  const { width, height, channels } = learned[name];
  const masks = channels.map((perCent) => ({ width, height, data: Float32Array.from(perCent) }));
  return (u, v) => masks.map((mask) => sampleMask(mask, u * width, v * height) / 100);
};

/** `x` runs from the thumb's side (-1) to the little finger's (1). `cover` is 0 outside the hand. */
export const handFlesh = (view: "handEdge" | "handBack"): ((x: number, v: number) => { tint: Rgb; cover: number }) => {
  const swatch = learnedSwatch(view);
  return (x, v) => {
    const [red, green, blue, outline] = swatch((x + 1) / 2, v);
    // The darkest place is the gap between thumb and finger, which is partly seen through.
    return { tint: [red, green, blue], cover: smoothStep(0.3, 0.9, outline) * smoothStep(0.1, 0.5, red) };
  };
};

/** `x` runs from the limb's inner edge (-1) to its outer edge (1), and `t` down its length. */
export const limbFlesh = (limb: "arm" | "leg", side: Side): ((x: number, t: number) => Flesh) => {
  const swatch = learnedSwatch(limb);
  return (x, t) => {
    const average = swatch((x + 1) / 2, t) as Rgb;
    const level = luminance(...average);
    const exposure = level ** (level < 1 ? SHADE_CONTRAST : HIGHLIGHT_CONTRAST) / level;
    return {
      faceX: outward(side) * x * lerp(0.6, 0.9, x * x) * smoothStep(-0.03, 0.16, t),
      faceY: 0,
      exposure,
      tint: average,
    };
  };
};

export const trunkFlesh = (figure: Figure, point: Point): Flesh => {
  const { neck, unit, levels } = figure;
  const base = middleOf(neck.base);
  const chin = chinOf(figure.pose);
  const [x, y] = [(point.x - base.x) / unit, (point.y - base.y) / unit];
  const onNeck = smoothStep(0.11, 0.02, y + 4 * x * x);
  const row = outlineAt(figure, point.y);
  const trunkTurn = clamp((2 * (point.x - middleOf(row).x)) / widthOf(row), -1, 1);
  const neckTurn = clamp((2 * x * unit) / widthOf(neck.base), -1, 1);

  const belowCollarbone = (y - 0.135 + 0.13 * Math.abs(x)) / 0.022;
  const collarbone = 0.75 * belowCollarbone * bell(belowCollarbone, 0, 1) * bell(Math.abs(x), 0.13, 0.1);
  const hollows =
    bell(belowCollarbone, -1.6, 1) * bell(Math.abs(x), 0.13, 0.06) + bell(x, 0, 0.022) * bell(y, 0.115, 0.03);
  const underChin = smoothStep(0.11, -0.01, (point.y - chin.y) / unit + 5 * ((point.x - chin.x) / unit) ** 2);
  const navel = bell(trunkTurn, 0, 0.045) * bell((point.y - levels.waist) / unit, 0.06, 0.02);
  return {
    faceX: lerp(trunkTurn * lerp(0.3, 0.85, smoothStep(0.25, 0.5, y)), 0.9 * neckTurn, onNeck),
    faceY: collarbone - 0.2 * (1 - onNeck) * smoothStep(0.5, 0.2, y),
    exposure: 1 - 0.36 * underChin - 0.13 * hollows - 0.4 * navel,
    tint: [1, 1, 1],
  };
};

/** Light scatters under the skin and comes back red, so red fades least in shade. */
const SHADE_DEPTH: Rgb = [0.98, 1.2, 1.34];
const FLUSH_TINT: Rgb = [0.004, -0.035, -0.03];

/** `place` is in units, and only sets the faint mottling. */
export const skinColour = (tone: Rgb, lighting: Lighting, flesh: Flesh, place: Point): Rgb => {
  const { faceX, faceY } = flesh;
  const faceZ = Math.sqrt(Math.max(0.08, 1 - faceX * faceX));
  const length = Math.hypot(faceX, faceY, faceZ);
  const mottle = noise(9 * place.x, 6 * place.y) + 0.6 * noise(31 * place.x, 24 * place.y);
  const light =
    brightnessUnder(lighting)(faceX / length, faceY / length, faceZ / length) * flesh.exposure * (1 + 0.024 * mottle);
  const flush = 0.5 * noise(7 * place.x + 40, 7 * place.y);
  const gloss = 4 * bell(faceX, 0.3 * lighting.side, 0.28) * bell(faceY, -0.12, 0.4) * flesh.exposure ** 4;
  return tone.map(
    (value, channel) =>
      value * flesh.tint[channel] * light ** SHADE_DEPTH[channel] * (1 + flush * FLUSH_TINT[channel]) + gloss,
  ) as Rgb;
};
