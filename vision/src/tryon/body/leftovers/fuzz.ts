import { unionOf, where } from "../../../image/area";
import { grow } from "../../../image/distance";
import { luminanceOf, type Mask, maskFrom } from "../../../image/mask";
import { meanAround } from "../../../image/meanAround";
import { keepRegions } from "../../../image/regions";
import type { Layout } from "./layout";

/** In units: how far fuzz can stand off the figure, and how much of the background beyond that it is compared with. */
const [REACH, SURROUNDINGS] = [0.11, 0.2];
/** A strand stands out by this share of white, and by this many times what the background's own lines do. */
const STANDS_OUT = { light: 0.01, times: 5 };
/** In shares of white: the lines of a busy background, in which a strand is lost. One that barely shows counts as busy. */
const BUSY = 0.025;
/** In cells: half the width of the widest strand. */
const THIN = 2;

/** How much lighter or darker each cell is than those on both its sides. An edge leaves nothing, and nor does blur. */
const linesIn = ({ width, height, data }: Mask): Mask => {
  const across = (at: number, step: number): number =>
    Math.abs(2 * data[at] - data[at - step] - data[at + step]) / 2 - Math.abs(data[at - step] - data[at + step]) / 2;
  return maskFrom({ width, height }, (index, x, y) =>
    Math.min(x, y, width - 1 - x, height - 1 - y) < THIN
      ? 0
      : Math.max(0, across(index, THIN), across(index, THIN * width)),
  );
};

/** Fur, a tassel or a cigarette: what the reading suspects close to the figure, and crisp strands that end there. */
export const fuzz = ({ cells, suspected, toFigure, unit }: Layout): Mask => {
  const lines = linesIn(luminanceOf(cells)).data;
  const beyond = maskFrom(cells, (index) => Number(toFigure[index] > REACH * unit));
  // Squared, so that a few sharp lines around show that the background is in focus too.
  const usual = meanAround(beyond, (index) => lines[index] ** 2 - BUSY ** 2, SURROUNDINGS * unit).map((more) =>
    Math.sqrt(more + BUSY ** 2),
  );
  const strands = maskFrom(cells, (index) =>
    Number(
      toFigure[index] > THIN &&
        usual[index] < BUSY / 2 &&
        lines[index] > STANDS_OUT.light + STANDS_OUT.times * usual[index],
    ),
  );
  return unionOf(
    where(suspected, (_x, _y, index) => 1 - beyond.data[index]),
    keepRegions(grow(strands, 1), ({ area }, runningOn) => runningOn < area / 5, beyond),
  );
};
