import type { Size } from "../../../geometry/box";
import { boxBlur } from "../../../image/blur";
import { createMask, type Mask } from "../../../image/mask";
import type { Layout } from "./layout";

/** In units from the figure: the background that is surveyed. */
export const SURROUNDINGS = { from: 0.17, to: 0.55 };
/** In cells: it is summed up in flat blocks, since it changes more with height, and over this many each way. */
const [BLOCK, BLOCKS] = [{ width: 20, height: 4 }, 2];
/** In cells: with less background than this in those blocks, nothing is known of it. */
const LEAST_SEEN = 150;

/** For each block, what a measure comes to in the background around it. Its spread is infinite where none shows. */
type Survey = Record<"means" | "spreads", Float32Array>;

export const blockAt = ({ cells }: Layout, x: number, y: number): number =>
  Math.floor(y / BLOCK.height) * Math.ceil(cells.width / BLOCK.width) + Math.floor(x / BLOCK.width);

const totalsOf = (values: Float32Array, blocks: Int32Array, size: Size): Mask[] => {
  const [counts, sums, squares] = [createMask(size), createMask(size), createMask(size)];
  for (let index = 0; index < blocks.length; index++) {
    if (blocks[index] < 0) continue;
    counts.data[blocks[index]]++;
    sums.data[blocks[index]] += values[index];
    squares.data[blocks[index]] += values[index] ** 2;
  }
  return [counts, sums, squares];
};

const surveyFrom = (totals: Mask[]): Survey => {
  const [count, sum, square] = totals.map((total) => boxBlur(total, BLOCKS).data);
  const isSeen = (block: number): boolean => count[block] * (2 * BLOCKS + 1) ** 2 > LEAST_SEEN;
  const means = sum.map((total, block) => (isSeen(block) ? total / count[block] : 0));
  const spreads = means.map((mean, block) =>
    isSeen(block) ? Math.sqrt(Math.abs(square[block] / count[block] - mean ** 2)) : Infinity,
  );
  return { means, spreads };
};

/** Gives what surveys any measure of the layout's cells. */
export const surveyorOf = (layout: Layout): ((values: Float32Array) => Survey) => {
  const { cells, betweenLegs, toFigure, unit } = layout;
  const size = { width: Math.ceil(cells.width / BLOCK.width), height: Math.ceil(cells.height / BLOCK.height) };
  const blocks = new Int32Array(toFigure.length).fill(-1);
  for (let y = 0, index = 0; y < cells.height; y++) {
    for (let x = 0; x < cells.width; x++, index++) {
      const away = toFigure[index] / unit;
      if (away >= SURROUNDINGS.from && away <= SURROUNDINGS.to && !betweenLegs.data[index])
        blocks[index] = blockAt(layout, x, y);
    }
  }
  return (values) => surveyFrom(totalsOf(values, blocks, size));
};
