import { unionOf, where } from "../../../image/area";
import { blur } from "../../../image/blur";
import { distanceOutside, grow, shrink } from "../../../image/distance";
import { above, luminanceOf, type Mask, maskFrom } from "../../../image/mask";
import { meanAround } from "../../../image/meanAround";
import type { Raster } from "../../../image/raster";
import { keepRegions } from "../../../image/regions";

/** In cells from the hole: its tinted rim, what touches it, and how far a sliver and a thing in the hand can reach. */
const [RIM, TOUCHING, REACH] = [1.5, 4, { sliver: 9, held: 38 }];
/** In cells up and down: the background that a cell is compared with, on both sides of the figure. */
const ROWS = 14;
/** In levels: colours that differ by more in any channel are unlike. */
const UNLIKE = 28;
/** In cells: anything larger could be a wheel or the edge of a door, and needs more evidence. */
export const SMALL = 70;
/** That is at least this share of shade in a sliver, or of a held thing that the reading suspects. */
const [SHADED, SUSPECTED] = [0.5, 0.12];

const isUnlike = ({ data }: Raster, one: number, other: number): boolean =>
  Math.abs(data[one * 4] - data[other * 4]) > UNLIKE ||
  Math.abs(data[one * 4 + 1] - data[other * 4 + 1]) > UNLIKE ||
  Math.abs(data[one * 4 + 2] - data[other * 4 + 2]) > UNLIKE;

/** Within `reach` of the hole, the cells that have no like just past it at their height, and those darker than all there. */
const oddCells = (cells: Raster, away: Float32Array, reach: number): Record<"odd" | "shade", Mask> => {
  const open = Array.from({ length: cells.height }, (): number[] => []);
  away.forEach((gap, index) => {
    if (Math.floor(gap) === reach || Math.floor(gap) === reach + TOUCHING)
      open[Math.floor(index / cells.width)].push(index);
  });
  const level = open.map((_, y) => ([] as number[]).concat(...open.slice(Math.max(0, y - ROWS), y + ROWS + 1)));
  const odd = maskFrom(cells, (index, _, y) =>
    Number(
      away[index] > RIM &&
        away[index] < reach &&
        level[y].length > 0 &&
        level[y].every((other) => isUnlike(cells, index, other)),
    ),
  );
  const light = luminanceOf(cells).data;
  return {
    odd,
    shade: where(odd, (_x, y, index) => Number(level[Math.floor(y)].every((other) => light[other] > light[index]))),
  };
};

const touching = (things: Mask, area: Mask): Mask =>
  grow(
    keepRegions(things, (_, touched) => touched > TOUCHING, grow(area, TOUCHING)),
    RIM,
  );

/**
 * What peeps out from behind the hole and has no like in the background: a thin shadow, a passer-by's foot between the
 * legs, a tassel. It would stay as a scrap, and the fill would smear it into a blot.
 */
export const findSlivers = (cells: Raster, hole: Mask): Mask => {
  const { odd, shade } = oddCells(cells, distanceOutside(hole).data, REACH.sliver);
  return touching(
    keepRegions(odd, ({ area }, shaded) => area < SMALL || shaded > SHADED * area, shade),
    hole,
  );
};

/** The same for all of a paper or an umbrella, which hangs on a hand and ends within reach. */
export const findHeld = (cells: Raster, figure: Mask, hands: Mask, suspected: Mask): Mask => {
  const rimmed = grow(figure, RIM).data;
  const away = distanceOutside(unionOf(figure, suspected)).data.map((gap, index) =>
    rimmed[index] < 1 ? gap + TOUCHING : 0,
  );
  const runningOn = maskFrom(cells, (index) => Number(away[index] > REACH.held - RIM));
  const ending = keepRegions(oddCells(cells, away, REACH.held).odd, (_, past) => past === 0, runningOn);
  return touching(
    keepRegions(ending, ({ area }, sum) => area < SMALL || sum > SUSPECTED * area, suspected),
    hands,
  );
};

/** In cells: how far a speck lies from the hole, and the size of it and its ground. The rest is how it stands out. */
const SPECK = { reach: 16, longest: 50, ground: 4, levels: 24, times: 3 };

/** Tufts of fur, a loose thread or the end of a word: thin marks on a quiet ground that would trace the old outline. */
export const findSpecks = (cells: Raster, hole: Mask): Mask => {
  const [away, light] = [distanceOutside(hole), luminanceOf(cells).data];
  const open = above(away, RIM);
  const [ground, share] = [where(open, (_x, _y, index) => light[index]), open].map(
    (mask) => blur(mask, SPECK.ground).data,
  );
  const gaps = light.map((value, index) => open.data[index] && 255 * Math.abs(value - ground[index] / share[index]));
  const usual = meanAround(open, (index) => Math.sqrt(gaps[index]), 2 * SPECK.reach);
  const marks = where(open, (_x, _y, index) => Number(gaps[index] > SPECK.levels + SPECK.times * usual[index] ** 2));
  const tooMuch = unionOf(above(away, SPECK.reach), shrink(marks, 2 * RIM));
  return keepRegions(grow(marks, 2 * RIM), ({ box }, excess) => excess === 0 && box.height < SPECK.longest, tooMuch);
};
