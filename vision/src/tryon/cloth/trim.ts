import { type Path, depthWithin } from "../../geometry/path";
import { bothSides, direction, DOWN, otherSide, outward, type Point, type Side, step } from "../../geometry/point";
import { evenly } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import { type Figure, limbSpanAt } from "../body/figure";
import type { Yoke } from "./yoke";

/** In pixels: how wide an edge is where cloth is trimmed. */
export const EDGE_WIDTH = 1.6;
/** An opacity far from any edge. Being above 1, it keeps the ramp toward one steep. */
export const UNTRIMMED = 4;
/** In units: how thick the fold at the top of a collar is. */
const COLLAR_FOLD = 0.018;
/** In units: the radius with which cloth rounds off under its sleeve, past the tip of the shoulder. */
const SHOULDER_ROUNDING = 0.06;
/** In units: the most that an arm covers of the side of the chest. */
const DEEPEST_CREASE = 0.06;

/** How far a point lies inside the curves that rise from the creases of the armpits, past which an armhole would stick out. */
const withinCreases = ({ arms, outline, neck, shoulderTip, unit }: Figure): ((point: Point) => number) => {
  const middle = middleOf(neck.base).x;
  const creases = bothSides((side) => {
    const { x, y } = limbSpanAt(arms[side], 0.2)[otherSide(side)];
    return { reach: Math.max(outward(side) * x, outward(side) * outline[0][side].x - DEEPEST_CREASE * unit), y };
  });
  return ({ x, y }) => {
    const side = x < middle ? "left" : "right";
    const crease = creases[side];
    const flare = Math.max(0, outward(side) * shoulderTip[side].x + (SHOULDER_ROUNDING * unit) / 2 - crease.reach);
    return crease.reach + flare * ((crease.y - y) / (0.25 * unit)) ** 2 + Math.max(0, y - crease.y) - outward(side) * x;
  };
};

/** From the rim of the neckline over the shoulder, and on down past the chest. */
const sideOf = ({ finish, rim, neck, shoulder, armholes }: Yoke, side: Side, unit: number): Path => {
  const slope = direction(neck[side], shoulder[side]);
  const collar = finish === "collar" ? [step(rim[side], slope, COLLAR_FOLD * unit), neck[side]] : [];
  const rounding = SHOULDER_ROUNDING * unit;
  const armhole =
    armholes?.[side] ?? evenly(4, (t) => step(step(shoulder[side], slope, t * rounding), DOWN, t * t * rounding));
  const beyond = step(armhole[armhole.length - 1], { x: outward(side), y: 1 }, unit);
  return [...collar, ...armhole, beyond];
};

/** The opacity at a point of the figure. The wearer gives a yoke its outline, so no dip, hole or stray end of the sticker's shows. */
export const trimYoke = (yoke: Yoke, figure: Figure): ((point: Point) => number) => {
  const { left, right } = bothSides((side) => sideOf(yoke, side, figure.unit));
  const outline = [...left.toReversed(), ...yoke.edge, ...right];
  const insetAt = yoke.armholes ? withinCreases(figure) : () => Infinity;
  return (point) => 0.5 + Math.min(depthWithin(outline, point), insetAt(point)) / EDGE_WIDTH;
};
