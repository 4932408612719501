import { march } from "../geometry/path";
import { UP } from "../geometry/point";
import { evenly } from "../geometry/scalar";
import { isOpaqueAt, type Raster } from "../image/raster";

const COLUMNS = 101;
/** As shares of the piece's width: the least by which the hem of shorts is notched between the legs, or drops toward them. */
const LEAST = { notch: 0.015, drop: 0.05 };

/** Whether the hem of a bottom shows two legs. That of a denim skirt, which is easily filed as shorts, runs straight across. */
export const showsCrotch = (sticker: Raster): boolean => {
  const { width, height } = sticker;
  const isClear = (x: number, y: number): boolean => !isOpaqueAt(sticker, x, y);
  const rises = evenly(COLUMNS, (t) => march({ x: t * width, y: height }, UP, height, isClear) / width);
  const lowestOf = (from: number, to: number): number => Math.min(...rises.slice(from, to));
  const notchAt = (column: number): number =>
    rises[column] - Math.max(lowestOf(column - 15, column), lowestOf(column + 1, column + 16));
  const notch = Math.max(...evenly(31, (_, at) => notchAt(35 + at)));
  return notch > LEAST.notch || (rises[15] + rises[85]) / 2 - rises[50] > LEAST.drop;
};
