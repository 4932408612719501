import { noise } from "../../geometry/noise";
import type { Point } from "../../geometry/point";
import { bell, clamp, lerp, smoothStep } from "../../geometry/scalar";
import { middleOf, widthOf } from "../../geometry/strip";
import type { Rgb } from "../../image/raster";
import { brightnessUnder } from "../draw/shading";
import { type Figure, outlineAt } from "./figure";
import type { Lighting } from "./lighting";
import { chinOf } from "./shoulders";

/** The skin at one place: which way it faces (x right, y down), how open to the light it is, and how ruddy. */
export type Flesh = { faceX: number; faceY: number; exposure: number; flush: number };

/** A swell or hollow. `x` runs from the limb's inner edge (-1) to its outer edge (1), `t` down its length. */
type Swell = { x: number; t: number; width: number; length: number; slope: number };

const LEG_SWELLS: Swell[] = [
  { x: 0.1, t: 0.25, width: 0.6, length: 0.2, slope: 0.08 }, // front of the thigh
  { x: -0.45, t: 0.41, width: 0.4, length: 0.055, slope: 0.13 }, // the muscle over the inner knee
  { x: 0, t: 0.488, width: 0.5, length: 0.04, slope: 0.17 }, // kneecap
  { x: 0.5, t: 0.515, width: 0.22, length: 0.04, slope: -0.09 },
  { x: -0.42, t: 0.53, width: 0.22, length: 0.03, slope: -0.08 },
  { x: 0.02, t: 0.56, width: 0.3, length: 0.03, slope: 0.06 },
  { x: 0, t: 0.76, width: 0.28, length: 0.2, slope: 0.07 }, // shin
  { x: -0.65, t: 0.68, width: 0.3, length: 0.08, slope: 0.1 }, // calf
];

const ARM_SWELLS: Swell[] = [
  { x: 0.3, t: 0.08, width: 0.8, length: 0.13, slope: 0.22 }, // shoulder
  { x: -0.2, t: 0.3, width: 0.6, length: 0.12, slope: 0.12 }, // biceps
  { x: -0.25, t: 0.46, width: 0.55, length: 0.03, slope: -0.12 }, // crook of the elbow
  { x: 0.3, t: 0.57, width: 0.5, length: 0.12, slope: 0.12 }, // forearm
];

const limbFlesh = (swells: Swell[], x: number, t: number, outwardX: number): Flesh => {
  const flesh = { faceX: x * outwardX * lerp(0.8, 1, x * x), faceY: 0, exposure: 1, flush: 0.7 * bell(t, 0.5, 0.06) };
  for (const swell of swells) {
    const steepness = 2 * swell.slope * bell(x, swell.x, swell.width) * bell(t, swell.t, swell.length);
    flesh.faceX += (outwardX * steepness * (x - swell.x)) / swell.width;
    flesh.faceY += (steepness * (t - swell.t)) / swell.length;
  }
  // The inner side lies in the shade of the body or the other leg.
  flesh.exposure -= 0.14 * smoothStep(-0.2, -1, x) + 0.04 * flesh.flush;
  return flesh;
};

export const armFlesh = (x: number, t: number, outwardX: number): Flesh => limbFlesh(ARM_SWELLS, x, t, outwardX);

export const legFlesh = (x: number, t: number, outwardX: number): Flesh => {
  const flesh = limbFlesh(LEG_SWELLS, x, t, outwardX);
  // The shin leans back from the knee, away from a light overhead.
  return { ...flesh, faceY: flesh.faceY + 0.14 * smoothStep(0.48, 0.55, t) * smoothStep(1, 0.7, t) };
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
    flush: 0,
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
    1.02 *
    brightnessUnder(lighting)(faceX / length, faceY / length, faceZ / length) *
    flesh.exposure *
    (1 + 0.018 * mottle);
  const flush = flesh.flush + 0.45 * noise(7 * place.x + 40, 7 * place.y);
  const gloss = 7 * bell(faceX, 0.3 * lighting.side, 0.28) * bell(faceY, -0.12, 0.4) * flesh.exposure ** 4;
  return tone.map(
    (value, channel) => value * light ** SHADE_DEPTH[channel] * (1 + flush * FLUSH_TINT[channel]) + gloss,
  ) as Rgb;
};
