import type { Point } from "../../../geometry/point";
import { unionOf, where, within } from "../../../image/area";
import { grow } from "../../../image/distance";
import { createMask, isInside, luminanceOf, type Mask, maskFrom } from "../../../image/mask";
import { meanAround } from "../../../image/meanAround";
import type { Raster } from "../../../image/raster";

/** A small copy of the view, in whose cells all lengths are given. `ankles` is the height of the lower one. */
type Layout = { cells: Raster; figure: Mask; unit: number; ankles: number };

/** In cells: what counts as touching the figure. */
const TOUCHING = 3.5;
/** In units above the ankles: a lower shadow lies on the floor, where the feet need it. */
export const FLOOR = 0.35;
/** In units: how far to the side and down a flash can throw the figure's shadow. */
const THROW = { aside: 0.18, down: 0.15 };
/** A shadow has less than this share of the light beside it. */
const SHADE = 0.82;
/** In cells: half the width of a shadow's edge, and how near the figure the shade has to start. */
const [EDGE, BESIDE] = [2, 2];
/** The shadow's edge has to show along this share of the figure's side. */
const CONFIRMED = 0.42;
/** The sharpest place of an edge counts for up to this much more than its flanks. */
const SHARPNESS = 0.3;
/** In units: a hem this far below the ankles sweeps the floor, and shades as much of it. */
const HEM_SHADE = 0.11;

/** The share of a side's cells whose shade ends where a shift puts them, less those where it starts there instead. */
const supportFor = (shift: Point, side: number[], figure: Mask, { width, data: light }: Mask): number => {
  const way = Math.sign(shift.x);
  let support = 0;
  for (const index of side) {
    const edge = index + shift.y * width + shift.x;
    const [inner, outer] = [edge - way * EDGE, edge + way * EDGE];
    if (figure.data[inner] || figure.data[outer]) continue;
    const shade = Math.max(light[inner], light[index + BESIDE * way]) / light[outer];
    if (shade < SHADE) support += 1 + SHARPNESS * (SHADE - shade);
    else if (light[outer] < SHADE * light[inner]) support--;
  }
  return support / side.length;
};

/** The shift that lays most of the figure's side on an edge from dark to light, if there is one. */
const findThrow = ({ figure, ankles, unit }: Layout, light: Mask): Point | null => {
  let [best, mostSupport]: [Point | null, number] = [null, CONFIRMED];
  for (const way of [-1, 1]) {
    const side: number[] = [];
    for (let index = 0; index < (ankles - FLOOR * unit) * figure.width; index++)
      if (figure.data[index] && !figure.data[index + way]) side.push(index);
    for (let aside = EDGE + 1; aside < THROW.aside * unit; aside++) {
      for (let y = 0; y < THROW.down * unit; y++) {
        const shift = { x: way * aside, y };
        const support = supportFor(shift, side, figure, light);
        if (support > mostSupport) [best, mostSupport] = [shift, support];
      }
    }
  }
  return best;
};

/** The hard shadow that a flash or a low sun throws on a wall. It would keep the outline of the old clothes. */
export const wallShadow = (layout: Layout): Mask => {
  const { cells, figure, ankles, unit } = layout;
  const light = luminanceOf(cells);
  const shift = findThrow(layout, light);
  if (!shift) return createMask(cells);
  const isFigure = isInside(figure);
  const thrown = grow(
    maskFrom(cells, (_, x, y) => Number(isFigure(x + 0.5 - shift.x, y + 0.5 - shift.y))),
    TOUCHING,
  );
  const beside = grow(figure, TOUCHING);
  const wall = maskFrom(cells, (index) => Number(!thrown.data[index] && !beside.data[index]));
  const wallLight = meanAround(wall, (index) => light.data[index], THROW.aside * unit);
  return where(thrown, (_x, y, index) =>
    Number(y < ankles && !figure.data[index] && light.data[index] < SHADE * wallLight[index]),
  );
};

/** The shade under a hem that sweeps the floor, and the thin one up its sides. */
export const hemShadow = (lower: Mask, { ankles, unit }: Layout): Mask => {
  const hem = where(lower, (_x, y) => Number(y > ankles + HEM_SHADE * unit));
  return unionOf(grow(hem, HEM_SHADE * unit), grow(within(lower, grow(hem, 2 * FLOOR * unit)), TOUCHING));
};
