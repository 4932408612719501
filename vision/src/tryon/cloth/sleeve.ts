import type { SleeveLength } from "@penderie/core";
import type { UpperAnatomy } from "../../anatomy/anatomy";
import type { Size } from "../../geometry/box";
import { headingAt, pathLength } from "../../geometry/path";
import { bothSides, dot, outward, type Side, type Sides } from "../../geometry/point";
import { clamp, evenly, lerp, smoothStep } from "../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../geometry/series";
import type { Patch } from "../../geometry/strip";
import { type Armhole, armParts, SQUARE_FROM } from "../body/armShape";
import type { Panel } from "../draw/panel";
import type { Form } from "./draped";
import { cutFactor } from "./fit";
import { type Flat, flatTube } from "./flat";
import { sleeveFolds } from "./folds";
import { limbTurn, skyLight, wrap } from "./hang";

/** How far down the arm a sleeve of each length may end. */
const REACH: Record<SleeveLength, [number, number]> = {
  sleeveless: [0, 0],
  short: [0.21, 0.42],
  threeQuarter: [0.56, 0.78],
  long: [1, 1],
};
/** A flat tube of width 1 has about this radius when something fills it. */
export const TUBE_RADIUS = 0.34;
/** In units: the most that a sleeve stands off the arm. */
const WIDEST_GAP = 0.03;

/** A sleeve is stretched by at most this. For the rest of its length, its middle is used again. */
const MOST_STRETCH = 1.4;
/** A sleeve that is short by more than this factor was mostly out of sight in its photo. */
const MOST_MISSING = 3.2;

/** The share of the arm over which a sleeve melts into the cloth that it overlaps. */
const SEAM_BLEND = 0.02;

type SleeveSetting = {
  flat: Flat;
  body: Flat;
  scale: number;
  ease: number;
  armhole: Armhole;
  reach: number;
  softness: number;
  seed: number;
};

/** Takes up the slant of the armhole near the top, as the arm does, so that stripes lie square across the rest. */
const squared = (flat: Flat, side: Side): Flat => {
  const innerU = side === "left" ? 1 : 0;
  const [inner, outer] = [innerU, 1 - innerU].map((u) => pathLength(evenly(9, (v) => flat.patch(u, v))));
  const innerShare = clamp(1 - ((1 - SQUARE_FROM) * outer) / inner, 0.5 * SQUARE_FROM, SQUARE_FROM);
  const patch: Patch = (u, v) => {
    const share = lerp(innerShare, SQUARE_FROM, Math.abs(u - innerU));
    return flat.patch(u, v < SQUARE_FROM ? (share * v) / SQUARE_FROM : lerp(1, share, (1 - v) / (1 - SQUARE_FROM)));
  };
  return inner > 1.5 * flat.widthAt(0.5) ? { ...flat, patch } : flat;
};

/** Where only one sleeve shows, it serves for both. */
export const flatSleeves = ({ sleeves }: UpperAnatomy): Sides<Flat> | null => {
  const either = sleeves.left ?? sleeves.right;
  return either && bothSides((side) => squared(flatTube(sleeves[side] ?? either, side), side));
};

/** Cloth for a sleeve of this size, in the sticker's pixels, that keeps its pattern at the scale of the body's. */
const clothFor = ({ flat, body, reach }: SleeveSetting, side: Side, { width, height }: Size): Patch => {
  // A short sleeve is cut from low on the body's side, clear of a print on the chest.
  const [start, share] = [reach < 0.5 ? 0.4 : 0, height / body.length];
  const sideOfBody: Patch = (u, v) =>
    body.patch((side === "left" ? u : u + 4) / 5, lerp(start, Math.min(0.95, start + share), v));
  // A short sleeve that hung limp shows only folds.
  const isLimp = reach < 0.5 && (width > 1.35 * flat.widthAt(0.7) || height > 1.6 * flat.length);
  const isSeen = !isLimp && height < MOST_MISSING * flat.length;
  const [patch, flatWidth] = isSeen ? [flat.patch, flat.widthAt(0.5)] : [sideOfBody, body.widthAt(0.3) / 5];
  const repeats = clamp(width / (1.25 * flatWidth), 1, 3);
  const spare = isSeen ? Math.max(0, height / (MOST_STRETCH * flat.length) - 1) : 0;
  const doubledBack = (walked: number): number => walked - 2 * clamp(walked - 0.78, 0, spare / 2);
  return (u, v) =>
    patch(Math.acos(Math.cos(Math.PI * (0.5 + (u - 0.5) * repeats))) / Math.PI, doubledBack(v * (1 + spare)));
};

export const sleeveReach = (length: SleeveLength, flatLength: number, { figure }: Form): number =>
  clamp(
    0.07 + flatLength / Math.max(pathLength(figure.arms.left.axis), pathLength(figure.arms.right.axis)),
    ...REACH[length],
  );

export const drapeSleeve = (setting: SleeveSetting, side: Side, { figure, fit }: Form): Panel[] => {
  const { flat, scale, ease, armhole, reach, softness, seed } = setting;
  const { unit } = figure;
  const arm = figure.arms[side];
  const radii = smoothSeries(arm.radii, 4);
  const radiusAt = (t: number): number => {
    const snug = seriesAt(radii, t) + ease * lerp(0.5, 1, smoothStep(0, 0.25, t) * smoothStep(1, 0.88, t));
    const cut = TUBE_RADIUS * scale * cutFactor(fit) * flat.widthAt(clamp(t / reach));
    // The top of a sleeve rests on the shoulder, however wide it is cut.
    return lerp(
      snug,
      clamp(cut, snug + (t < 0.85 ? 0.5 * ease : 0), snug + WIDEST_GAP * unit),
      smoothStep(0.04, Math.min(0.5, reach + 0.06), t),
    );
  };
  const bend = clamp(1 - dot(headingAt(arm.axis, 0.25), headingAt(arm.axis, 0.75)));
  const cloth = clothFor(setting, side, {
    width: (2 * radiusAt(reach / 2)) / scale,
    height: (reach * pathLength(arm.axis)) / scale,
  });
  const folds = sleeveFolds(bend, seed + 5 * outward(side));
  const outwardAt = (u: number): number => (2 * u - 1) * outward(side);
  return armParts(arm, side, armhole, reach, radiusAt).map(({ shape, from, to }): Panel => {
    const along = (v: number): number => lerp(from, to, v);
    const target = wrap(shape, 0.08);
    return {
      source: (u, v) => cloth(u, clamp(along(v) / reach)),
      target,
      // At the seam it goes on round the shoulder, and only below the armpit becomes a tube of its own.
      turn: (u, v) => lerp(outward(side) * (0.58 + 0.22 * outwardAt(u)), limbTurn(u), smoothStep(0, 0.16, along(v))),
      relief: (u, v) => unit * softness * smoothStep(0, 0.08, along(v)) * folds(outwardAt(u), along(v)),
      opacity: (_u, v) => smoothStep(0, SEAM_BLEND, along(v)),
      exposure: (u, v) =>
        skyLight((target(u, v).y - figure.levels.shoulder) / unit) -
        0.22 * smoothStep(0, 0.15, along(v)) * smoothStep(-0.2, -1.1, outwardAt(u)),
    };
  });
};
