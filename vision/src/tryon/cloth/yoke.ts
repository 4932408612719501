import type { Path } from "../../geometry/path";
import { between, bothSides, direction, type Point, type Sides, step, subtract } from "../../geometry/point";
import { arch } from "../../geometry/scalar";
import { heightAbove, middleOf, type Patch, spanDistance, tabulate } from "../../geometry/strip";
import { warpThrough } from "../../geometry/warp";
import type { Panel } from "../draw/panel";
import { traceArmholes } from "./armholes";
import type { Finish } from "./neck/neckline";
import { curveOf } from "./neck/opening";
import { armholePins, chestPins, neckPins, seamPins } from "./pins";
import { type Fitting, tailor, type Tailored } from "./tailor";

/** The part of a top above the armpits. Its cloth runs on past its `edge` at the neck and its `armholes`, to be trimmed there. */
export type Yoke = Tailored & {
  source: Patch;
  target: Patch;
  height: number;
  finish: Finish;
  edge: Path;
  /** Null with sleeves. */
  armholes: Sides<Path> | null;
  /** Where in the sticker a point of the figure takes its cloth from. */
  clothAt: (point: Point) => Point;
};

/** In units: how far cloth runs on past the neck and the shoulders. */
const ALLOWANCE = 0.04;
const GRID = 29;

/** `below` is the bodice, whose top edge the yoke shares. */
export const shapeYoke = (fitting: Fitting, below: Panel): Yoke => {
  const { piece, neckline, figure, chest } = fitting;
  const tailored = tailor(fitting);
  const { neck, shoulder, rim } = tailored;
  const edge = curveOf(tailored);
  const armholes = piece.sleeves ? null : traceArmholes(fitting, shoulder);

  const clothAt = warpThrough([
    ...chestPins(fitting, tailored, below),
    ...(armholes ? armholePins(fitting, armholes) : seamPins(fitting, tailored)),
    ...neckPins(fitting, tailored, edge),
  ]);

  const allowance = ALLOWANCE * figure.unit;
  const height = spanDistance(chest, rim) + allowance;
  const crown = step(middleOf(chest), direction(middleOf(chest), middleOf(neck)), height);
  const corners = bothSides((side) => {
    const tip = step(shoulder[side], direction(middleOf(chest), chest[side]), allowance);
    return between(chest[side], tip, height / Math.max(height / 2, heightAbove(chest, middleOf(shoulder))));
  });
  const toCrown = subtract(crown, middleOf(corners));
  const target = tabulate((u, v) => {
    const foot = below.target(u, 0);
    const seen = (foot.x - chest.left.x) / (chest.right.x - chest.left.x);
    return between(step(between(corners.left, corners.right, seen), toCrown, arch(seen)), foot, v);
  }, GRID);
  const source = tabulate((u, v) => clothAt(target(u, v)), GRID);
  return {
    ...tailored,
    source,
    target,
    height,
    finish: neckline.finish,
    edge,
    armholes: armholes && armholes.worn,
    clothAt,
  };
};
