import { depthWithin, type Path } from "../../../geometry/path";
import { between, bothSides, direction, DOWN, outward, type Point, type Side, step, UP } from "../../../geometry/point";
import { evenly } from "../../../geometry/scalar";
import type { Yoke } from "../yoke";

/** In pixels: how wide an edge is where cloth is trimmed. */
const EDGE_WIDTH = 1.6;
/** An opacity far from any edge. Being above 1, it keeps the ramp toward one steep. */
export const UNTRIMMED = 4;
/** How thick the fold at the top of a collar is, against its foot. */
const COLLAR_FOLD = 0.45;
/** In units: the radius with which cloth rounds off under its sleeve, past the tip of the shoulder. */
const SHOULDER_ROUNDING = 0.02;
/** In units: how far a shoulder arches over the straight line to its sleeve. */
const ARCH = 0.007;

/** From the rim of the neckline over the shoulder, and on down past the chest. */
const sideOf = ({ finish, rim, neck, shoulder, armholes }: Yoke, side: Side, unit: number): Path => {
  const slope = direction(neck[side], shoulder[side]);
  const collar =
    finish === "collar" ? [step(rim[side], slope, COLLAR_FOLD * Math.abs(neck[side].x - rim[side].x)), neck[side]] : [];
  const arch = armholes ? [] : [step(between(neck[side], shoulder[side], 0.7), UP, ARCH * unit)];
  const rounding = SHOULDER_ROUNDING * unit;
  const armhole =
    armholes?.[side] ?? evenly(4, (t) => step(step(shoulder[side], slope, t * rounding), DOWN, t * t * rounding));
  const beyond = step(armhole[armhole.length - 1], { x: outward(side), y: 1 }, unit);
  return [...collar, ...arch, ...armhole, beyond];
};

/** The opacity at a point of the figure. The wearer gives a yoke its outline, so no dip, hole or stray end of the sticker's shows. */
export const trimYoke = (yoke: Yoke, unit: number): ((point: Point) => number) => {
  const { left, right } = bothSides((side) => sideOf(yoke, side, unit));
  const outline = [...left.toReversed(), ...yoke.edge, ...right];

  return (point) => 0.5 + depthWithin(outline, point) / EDGE_WIDTH;
};
