import { KINDS } from "@penderie/core";
import { march } from "../geometry/path";
import { UP } from "../geometry/point";
import { evenly } from "../geometry/scalar";
import { isOpaqueAt, type Raster, toRaster, toSharp } from "../image/raster";

/** In hundredths of the width: where the middle lies, how far from it a notch may be, and where each leg is read. */
const [MIDDLE, NOTCH_REACH, LEG] = [50, 15, 35];
/** As shares of the piece's width: the least by which the hem of shorts is notched between the legs, or drops toward them. */
const LEAST = { notch: 0.015, drop: 0.05 };
/** Below these odds for either kind, the head is right more often than the hem. */
const IN_DOUBT = 0.2;
const [SHORTS, SKIRT] = [KINDS.indexOf("shorts"), KINDS.indexOf("skirt")];

/** Whether the hem of a bottom shows two legs. That of a skirt runs straight across. */
const showsCrotch = (sticker: Raster): boolean => {
  const { width, height } = sticker;
  const isClear = (x: number, y: number): boolean => !isOpaqueAt(sticker, x, y);
  const rises = evenly(2 * MIDDLE + 1, (t) => march({ x: t * width, y: height }, UP, height, isClear) / width);
  const lowestOf = (from: number, to: number): number => Math.min(...rises.slice(from, to));
  const notchAt = (column: number): number =>
    rises[column] - Math.max(lowestOf(column - NOTCH_REACH, column), lowestOf(column + 1, column + 1 + NOTCH_REACH));
  const notch = Math.max(...evenly(2 * NOTCH_REACH + 1, (_, at) => notchAt(MIDDLE - NOTCH_REACH + at)));
  return notch > LEAST.notch || (rises[MIDDLE - LEG] + rises[MIDDLE + LEG]) / 2 - rises[MIDDLE] > LEAST.drop;
};

/** The odds of the kinds. Where they waver between shorts and a skirt, the hem says which has the higher. */
export const settleLegs = async (odds: Float32Array, sticker: Raster, quarterTurns: number): Promise<Float32Array> => {
  const [lower, higher] = [odds[SHORTS], odds[SKIRT]].sort((a, b) => a - b);
  if (lower < IN_DOUBT) return odds;
  const hasLegs = showsCrotch(await toRaster(toSharp(sticker).rotate(90 * quarterTurns)));
  return odds.with(SHORTS, hasLegs ? higher : lower).with(SKIRT, hasLegs ? lower : higher);
};
