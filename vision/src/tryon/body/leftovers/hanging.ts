import { distanceOutside, grow, shrink } from "../../../image/distance";
import { areaOf, boundsOrWhole, createMask, type Mask, maskFrom } from "../../../image/mask";
import { luminance, type Raster } from "../../../image/raster";
import { keepRegions } from "../../../image/regions";
import { type Layout, TOUCHING } from "./layout";

/** In units from the knuckles: where something can hang from a hand or a forearm. */
const HANGS = { aside: 0.35, down: 1.3 };
/** In square units: the reading has to suspect this much of it. */
const LEAST_SUSPECTED = 0.007;
/** In units: how far it can reach past what is suspected. */
const REACH = 0.45;
/** In levels: colours are alike within these steps of lightness and of hue. */
const STEP = { light: 43, hue: 14 };
/** A colour that less than this share of the background has is not the background's. */
const RARE = 0.004;

const colourKey = ({ data }: Raster, index: number): number => {
  const [red, green, blue] = [data[index * 4], data[index * 4 + 1], data[index * 4 + 2]];
  const hue = Math.round((red - green) / STEP.hue) * 256 + Math.round((blue - green) / STEP.hue);
  return hue * 256 + Math.floor(luminance(red, green, blue) / STEP.light);
};

/** An umbrella or a jacket under a hand, which the reading is torn about. The rest has colours that the background lacks. */
export const hangingThings = ({ cells, suspected, knuckles, toFigure, unit }: Layout): Mask => {
  const isUnderHand = (x: number, y: number): boolean =>
    knuckles.some((hand) => Math.abs(x - hand.x) < HANGS.aside * unit && y > hand.y && y < hand.y + HANGS.down * unit);
  const doubts = maskFrom(cells, (index, x, y) => suspected.data[index] && Number(isUnderHand(x, y)));
  const hints = keepRegions(grow(doubts, 2), (_, doubted) => doubted > LEAST_SUSPECTED * unit ** 2, doubts);
  if (areaOf(hints) === 0) return createMask(cells);

  const [{ top, height }, toHint] = [boundsOrWhole(hints), distanceOutside(hints).data];
  const background = maskFrom(cells, (index, _, y) => {
    const isLevel = y > top - REACH * unit && y < top + height + REACH * unit;
    return Number(isLevel && toFigure[index] > TOUCHING && toHint[index] > REACH * unit);
  });
  const counts = new Map<number, number>();
  const countOf = (index: number): number => counts.get(colourKey(cells, index)) ?? 0;
  background.data.forEach((isSeen, index) => isSeen && counts.set(colourKey(cells, index), countOf(index) + 1));
  const few = RARE * areaOf(background);
  const foreign = maskFrom(cells, (index) =>
    Number(toFigure[index] > 1 && toHint[index] < REACH * unit && countOf(index) < few),
  );
  return keepRegions(shrink(grow(foreign, 2), 1), (_, doubted) => doubted > 0, doubts);
};
