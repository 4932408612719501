import type { Point, Side } from "../../../geometry/point";
import { evenly, lerp, mean } from "../../../geometry/scalar";
import { fitReadings, seriesAt } from "../../../geometry/series";
import { patchOf } from "../../../geometry/strip";
import { medianOf } from "../../../image/colour";
import { colourAt, type Raster, type Rgb } from "../../../image/raster";
import { type Figure, nearerLeg, placeOn } from "../figure";
import { bareLeg, LEG_REACH } from "./skinShapes";

/** For each channel, shifts at even steps along or across a leg. */
export type Shifts = number[][];

/** A place where the photo shows a leg bare, and the shift from the paint to the photo there. */
type Probe = { row: number; column: number; shift: Rgb };

/** They lie between these shares of the way across a leg, as its very edges are tinted by what lay beside it. */
export const PROBES = { row: 41, column: 9, from: 0.1, to: 0.9 };
/** In probes: how far a shift is evened out. */
const SPREAD = { row: 2, column: 1 };
/** In colour levels: a shift multiplies the odds between these, so that it neither clips a highlight nor raises noise. */
const [FLOOR, CEILING] = [-8, 340];

const oddsOf = (level: number): number => (level - FLOOR) / (CEILING - level);

export const shiftBetween = (from: number, to: number): number => Math.log(oddsOf(to) / oddsOf(from));

export const shifted = (level: number, shift: number): number =>
  lerp(CEILING, FLOOR, 1 / (1 + oddsOf(level) * Math.exp(shift)));

/** Compares a leg's swatch with its real skin, which `shownAt` gives wherever there is any. */
export const probeLeg = (figure: Figure, side: Side, swatch: Raster, shownAt: (at: Point) => Rgb | null): Probe[] => {
  const [leg, nearer] = [figure.legs[side], figure.legs[nearerLeg(figure)]];
  const patch = patchOf(bareLeg(figure, side));
  return evenly(PROBES.row, (t, row) =>
    evenly(PROBES.column, (across, column): Probe[] => {
      const [u, v] = [lerp(PROBES.from, PROBES.to, across), t / LEG_REACH];
      const onNearer = placeOn(nearer, patch(u, v));
      const isHidden = leg !== nearer && onNearer.gap < seriesAt(nearer.radii, onNearer.t);
      const shown = t < Math.min(leg.realFrom, 0.95) || isHidden ? null : shownAt(patch(u, v));
      if (!shown) return [];
      const painted = colourAt(swatch, { x: u * swatch.width, y: v * swatch.height });
      const shift = shown.map((level, channel) => shiftBetween(painted[channel], level));
      return [{ row, column, shift: shift as Rgb }];
    }),
  ).flat(2);
};

/** The mean shift in each row or column. Far from any probe it is `unseen`. */
export const shiftsBy = (way: "row" | "column", probes: Probe[], unseen: Rgb): Shifts => {
  const groups = evenly(PROBES[way], (_, at) => probes.filter((probe) => probe[way] === at));
  return unseen.map((fallback, channel) =>
    fitReadings(
      groups.map((group) => ({ value: mean(group.map(({ shift }) => shift[channel])) || 0, weight: group.length })),
      SPREAD[way],
      fallback,
    ),
  );
};

export const usualShift = (probes: Probe[]): Rgb => medianOf([[0, 0, 0], ...probes.map(({ shift }) => shift)]);
