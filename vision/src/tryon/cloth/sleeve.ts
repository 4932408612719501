import type { SleeveLength } from "@penderie/core";
import { headingAt, pathLength } from "../../geometry/path";
import { dot, outward, type Side } from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../geometry/series";
import { type Armhole, armShape } from "../body/armShape";
import type { Panel } from "../draw/panel";
import type { Form } from "./draped";
import { cutFactor } from "./fit";
import type { Flat } from "./flat";
import { sleeveFolds } from "./folds";
import { limbTurn, wrap } from "./hang";

/** How far down the arm a sleeve of each length may end. */
const REACH: Record<SleeveLength, [number, number]> = {
  sleeveless: [0, 0],
  short: [0.21, 0.42],
  threeQuarter: [0.56, 0.78],
  long: [0.99, 0.99],
};
/** A flat tube of width 1 has about this radius when something fills it. */
export const TUBE_RADIUS = 0.34;
/** In units: the most that a sleeve stands off the arm. */
const WIDEST_GAP = 0.05;

type SleeveSetting = { flat: Flat; scale: number; ease: number; armhole: Armhole; reach: number };

export const sleeveReach = (length: SleeveLength, flatLength: number, { figure }: Form): number =>
  clamp(
    0.04 + flatLength / Math.max(pathLength(figure.arms.left.axis), pathLength(figure.arms.right.axis)),
    ...REACH[length],
  );

export const drapeSleeve = (
  { flat, scale, ease, armhole, reach }: SleeveSetting,
  side: Side,
  { figure, fit }: Form,
): Panel => {
  const { unit } = figure;
  const arm = figure.arms[side];
  const radii = smoothSeries(arm.radii, 4);
  const radiusAt = (t: number): number => {
    const snug = seriesAt(radii, t) + ease * lerp(0.6, 1, smoothStep(0, 0.25, t));
    const cut = TUBE_RADIUS * scale * cutFactor(fit) * flat.widthAt(clamp(t / reach));
    // The top of a sleeve rests on the shoulder, however wide it is cut.
    return lerp(snug, clamp(cut, snug + (t < 0.85 ? 0.5 * ease : 0), snug + WIDEST_GAP * unit), smoothStep(0, 0.5, t));
  };
  const bend = clamp(1 - dot(headingAt(arm.axis, 0.25), headingAt(arm.axis, 0.75)));
  // A sleeve that hung half hidden is mirrored round the arm, which keeps its pattern at the body's scale.
  const repeats = clamp((2 * radiusAt(reach / 2)) / (scale * flat.widthAt(0.5)), 1, 2.6);
  const mirrored = (u: number): number => Math.acos(Math.cos(Math.PI * (0.5 + (u - 0.5) * repeats))) / Math.PI;
  return {
    source: (u, v) => flat.patch(mirrored(u), v),
    target: wrap(armShape(arm, side, armhole, reach, radiusAt), 0.08),
    turn: (u, v) => limbTurn(u) * lerp(0.35, 1, smoothStep(0, 0.16, v * reach)),
    relief: (u, v) =>
      unit *
      smoothStep(0, 0.08, v * reach) *
      sleeveFolds((2 * u - 1) * outward(side), v * reach, bend, fit.drape + 5 * outward(side)),
    exposure: (u, v) =>
      lerp(0.96, 1, smoothStep(0, 0.1, v * reach)) - 0.14 * smoothStep(0, -1, (2 * u - 1) * outward(side)),
  };
};
