import { bothSides, otherSide, outward, type Point } from "../../geometry/point";
import { lerp, smoothStep } from "../../geometry/scalar";
import { middleOf, type Patch, widthOf } from "../../geometry/strip";
import { type Figure, limbSpanAt } from "../body/figure";
import type { Panel } from "../draw/panel";
import type { Yoke } from "./yoke";

/** In pixels: how wide an edge is where cloth is trimmed. */
export const EDGE_WIDTH = 1.6;
/** An opacity far from any edge. Being above 1, it keeps the ramp toward one steep. */
export const UNTRIMMED = 4;
/** In units from the side of the neck: where a collar's foot meets the shoulder at the farthest. */
const COLLAR_REACH = 0.1;
/** How steeply the side of a collar may rise from there. */
const COLLAR_RISE = 2;
/** In units: the radius with which cloth without a sleeve rounds off past the tip of the shoulder. */
const SHOULDER_ROUNDING = 0.06;
/** In units: the most that an arm covers of the side of the chest. */
const DEEPEST_CREASE = 0.06;

/** How far a point lies under one clean line from the collar to the tips of the shoulders. */
const belowShoulders = ({ neck, unit }: Figure, { ridge, hasCollar }: Yoke): ((point: Point) => number) => {
  const middle = middleOf(neck.base).x;
  return ({ x, y }) => {
    const side = x < middle ? "left" : "right";
    const [from, to] = [ridge[0][side], ridge[1][side]];
    const toCollar = hasCollar ? Math.max(0, COLLAR_REACH * unit - outward(side) * (x - from.x)) : 0;
    const pastTip = Math.max(0, outward(side) * (x - to.x));
    const line = lerp(from.y, to.y, (x - from.x) / (to.x - from.x));
    const collar = COLLAR_RISE * toCollar * smoothStep(-0.02 * unit, 0.04 * unit, toCollar);
    return y - line + collar - pastTip ** 2 / (2 * SHOULDER_ROUNDING * unit);
  };
};

/** How far a point lies inside the curves that rise from the creases of the armpits, past which an armhole would stick out. */
const withinArmholes = ({ arms, outline, neck, unit }: Figure, { ridge }: Yoke): ((point: Point) => number) => {
  const middle = middleOf(neck.base).x;
  const creases = bothSides((side) => {
    const { x, y } = limbSpanAt(arms[side], 0.2)[otherSide(side)];
    return { reach: Math.max(outward(side) * x, outward(side) * outline[0][side].x - DEEPEST_CREASE * unit), y };
  });
  return ({ x, y }) => {
    const side = x < middle ? "left" : "right";
    const [crease, tip] = [creases[side], ridge[1][side]];
    const flare = Math.max(0, outward(side) * tip.x + SHOULDER_ROUNDING * unit - crease.reach);
    return crease.reach + flare * ((crease.y - y) / (0.25 * unit)) ** 2 + Math.max(0, y - crease.y) - outward(side) * x;
  };
};

/** Keeps cloth off the neck, whatever the sticker's inside mask missed, and from standing out past the shoulders. */
export const trimYoke = (yoke: Yoke, figure: Figure, isOpen: boolean): ((point: Point) => number) => {
  const base = middleOf(figure.neck.base);
  const radius = widthOf(figure.neck.top) / 2;
  const lowest = isOpen
    ? base.y + 0.14 * figure.unit
    : Math.min(yoke.throat.y, base.y + (yoke.hasCollar ? 0.07 : 0.04) * figure.unit);
  const depthAt = belowShoulders(figure, yoke);
  const insetAt = yoke.hasSleeves ? () => UNTRIMMED : withinArmholes(figure, yoke);
  return (point) => {
    const aside = Math.abs(point.x - base.x);
    const offNeck = Math.max(aside - radius, point.y - lowest + 0.07 * figure.unit * (aside / radius) ** 2.6);
    return 0.5 + Math.min(offNeck, depthAt(point), insetAt(point)) / EDGE_WIDTH;
  };
};

/** The back of a collar, which shows behind the neck but not past the shoulders. */
export const backOfCollar = (yoke: Yoke, figure: Figure): Panel => {
  const depthAt = belowShoulders(figure, yoke);
  const [source, target] = [yoke.source, yoke.target].map(
    (patch): Patch =>
      (u, v) =>
        patch(lerp(0.15, 0.85, u), 0.6 * v),
  );
  return { source, target, exposure: () => 0.8, opacity: (u, v) => depthAt(target(u, v)) / EDGE_WIDTH };
};
