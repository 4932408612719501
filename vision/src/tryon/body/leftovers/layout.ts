import { scaleSize } from "../../../geometry/box";
import { type Point, scale, SIDES } from "../../../geometry/point";
import { clamp } from "../../../geometry/scalar";
import { type Area, unionOf, within, without } from "../../../image/area";
import { distanceOutside } from "../../../image/distance";
import { createMask, type Mask, maskFrom, resizeMask, rowOf } from "../../../image/mask";
import { type Raster, resizeRaster } from "../../../image/raster";
import type { Figure } from "../figure";
import type { BodyParts } from "../frame";

/** Cells of this many pixels average out grain and weave. */
const CELL = 3;
/** In cells: how far the figure tints its rim, and what counts as touching it. */
const RIM = 1.5;
export const TOUCHING = 3.5;
/** In units above the ankles: a lower shadow lies on the floor, where the feet need it. */
export const FLOOR = 0.35;
/** In the same units: the gap between the legs starts this high. */
const LEGS = 1.2;
/** How likely the reading finds it that a cell is the person. */
const LIKELY = { hardly: 0.008, possibly: 0.17 };

/** Where things are in a small copy of the view. All lengths are in its cells. */
export type Layout = {
  cells: Raster;
  unit: number;
  /** The height of the lower one. */
  ankles: number;
  knuckles: Point[];
  figure: Mask;
  /** Off the figure's rim, what the reading did not quite rule out. */
  suspected: Mask;
  /** The old skirt, dress or trousers. */
  lower: Mask;
  bag: Mask;
  /** The hair above the nose. */
  crown: Mask;
  /** Also between a leg and a bag. */
  betweenLegs: Mask;
} & Record<"toFigure" | "toKept" | "toHand", Float32Array>;

/** What has the figure to both its sides, between two heights. */
const gapsIn = (figure: Mask, top: number, bottom: number): Mask => {
  const spans = createMask(figure);
  for (let y = Math.max(0, Math.ceil(top)); y < bottom; y++)
    rowOf(spans, y).fill(1, rowOf(figure, y).indexOf(1), rowOf(figure, y).lastIndexOf(1));
  return without(spans, figure);
};

export const layOut = async (view: Raster, parts: BodyParts, { pose, unit }: Figure): Promise<Layout> => {
  const cells = await resizeRaster(view, scaleSize(view, 1 / CELL));
  const coarse = (...areas: Area[]): Mask => unionOf(...areas.map((area) => resizeMask(area, cells)));
  const whole = coarse(parts.whole).data;
  const figure = maskFrom(cells, (index) => Number(whole[index] > LIKELY.possibly));
  const overhead = maskFrom(cells, (_index, _x, y) => Number(y * CELL < pose.nose.y));
  const toFigure = distanceOutside(figure).data;
  const ankles = Math.max(pose.ankle.left.y, pose.ankle.right.y) / CELL;
  const knuckles = SIDES.map((side) => scale(pose.knuckle[side], 1 / CELL));
  const hands = createMask(cells);
  for (const { x, y } of knuckles)
    hands.data[Math.floor(y) * cells.width + clamp(Math.floor(x), 0, cells.width - 1)] = 1;
  return {
    cells,
    unit: unit / CELL,
    ankles,
    knuckles,
    figure,
    suspected: maskFrom(cells, (index) => Number(whole[index] > LIKELY.hardly && toFigure[index] > RIM)),
    lower: coarse(parts.bottom, parts.dress),
    bag: coarse(parts.bag),
    crown: within(coarse(parts.hair), overhead),
    betweenLegs: gapsIn(figure, ankles - (LEGS * unit) / CELL, ankles - (FLOOR * unit) / CELL),
    toFigure,
    toKept: distanceOutside(unionOf(coarse(parts.hair, parts.head, parts.shoes), overhead)).data,
    toHand: distanceOutside(hands).data,
  };
};
