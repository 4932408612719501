import { type Area, unionOf } from "../../../image/area";
import { distanceOutside, shrink } from "../../../image/distance";
import { type Mask, maskFrom, resizeMask } from "../../../image/mask";
import type { Size } from "../../../geometry/box";
import type { Figure } from "../figure";
import type { BodyParts } from "../frame";

/** Cells of this many pixels average out grain and weave. */
export const CELL = 3;
/** In cells: how far the figure tints its rim, and what counts as touching it. */
export const [RIM, TOUCHING] = [1.5, 3.5];
/** In units: the head and the shoes stay, and so do their wisps, laces and shadows up to this far. */
export const SPARED = 0.12;
/** In units: how far a leftover may reach from the clothes, and from a bag or what may be one. */
export const REACH = { worn: 0.16, carried: 0.4 };
/** How likely the reading finds it that a cell is the person. */
const LIKELY = { hardly: 0.02, possibly: 0.17, surely: 0.8 };

/** Where things are. All lengths are in cells. */
export type Layout = {
  unit: number;
  ankles: number;
  figure: Mask;
  /** Broad patches within the hands' reach that the reading cannot decide on, such as a coat over an arm. */
  doubted: Mask;
  /** Sure background: out of any leftover's reach, or at the picture's side. */
  open: Mask;
} & Record<"toFigure" | "toKept" | "toCarried" | "toDoubted", Float32Array>;

export const layOut = (parts: BodyParts, { levels, pose, unit }: Figure, size: Size): Layout => {
  const coarse = (...areas: Area[]): Mask => unionOf(...areas.map((area) => resizeMask(area, size)));
  const whole = coarse(parts.whole).data;
  const figure = maskFrom(size, (index) => Number(whole[index] > LIKELY.possibly));
  const unsure = maskFrom(size, (index, _, y) =>
    Number(y * CELL > levels.armpit && whole[index] > LIKELY.hardly && whole[index] < LIKELY.surely),
  );
  const doubted = shrink(unsure, RIM);
  const overhead = maskFrom(size, (_index, _x, y) => Number(y * CELL < pose.nose.y));
  const toFigure = distanceOutside(figure).data;
  const toCarried = distanceOutside(unionOf(coarse(parts.bag), doubted)).data;
  const open = maskFrom(size, (index, x) => {
    const isAtSide = (x === 0 || x === size.width - 1) && toFigure[index] > TOUCHING;
    return Number(
      isAtSide || (toFigure[index] * CELL > REACH.worn * unit && toCarried[index] * CELL > REACH.carried * unit),
    );
  });
  return {
    unit: unit / CELL,
    ankles: levels.ankle / CELL,
    figure,
    doubted,
    open,
    toFigure,
    toKept: distanceOutside(unionOf(coarse(parts.hair, parts.head, parts.shoes), overhead)).data,
    toCarried,
    toDoubted: distanceOutside(doubted).data,
  };
};
