import { clamp, evenly, lerp, mean, median, offCentre, smoothStep } from "../../../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../../../geometry/series";
import type { Rgb } from "../../../../image/raster";
import type { Field } from "../../../draw/panel";

/** What of a shoe lies over the instep and toes. `u` runs across it toward the big toe, and `v` from its heel to its toe. */
export type Vamp = { coverAt: Field; colourAt: (u: number, v: number) => Rgb };

/** Shares of the way from heel to toe. */
export const ZONES = { heel: [0.06, 0.36], vamp: [0.4, 0.86] } as const;
/** A backless vamp that covers less than this share is a thong. */
const SCANT = 0.3;
/** Straps that differ this much from their mirror image were photographed from the side, or had collapsed. */
const LOPSIDED = 0.27;
/** In shares of the length: where a thong's straps meet, how far back they reach, and half their width. */
const THONG = { post: 0.79, reach: 0.42, width: 0.036 };

export const acrossRow = <T>(v: number, valueAt: (u: number, v: number) => T): T[] =>
  evenly(9, (u) => valueAt(lerp(0.22, 0.78, u), v));

export const overZone = <T>(zone: readonly [number, number], valueAt: (u: number, v: number) => T): T[] =>
  evenly(16, (v) => acrossRow(lerp(...zone, v), valueAt)).flat();

const thong: Field = (u, v) => {
  const aside = Math.abs(offCentre(u));
  return smoothStep(1.25, 0.75, Math.abs(THONG.post - THONG.reach * aside - v) / THONG.width / (1 + aside));
};

/** Level straps where a vamp is most covered. */
const bandsOf = (coverAt: Field): Field => {
  const rows = smoothSeries(
    evenly(24, (t) => mean(acrossRow(lerp(...ZONES.vamp, t), coverAt))),
    1.2,
  );
  const [[from, to], enough] = [ZONES.vamp, Math.min(0.7, median(rows))];
  return (_u, v) => (v < from ? 0 : smoothStep(-0.03, 0.03, seriesAt(rows, clamp((v - from) / (to - from))) - enough));
};

/** Straps are copied where the photo shows them in order, and otherwise cut anew in their colour. */
export const tidyStraps = (vamp: Vamp, isBackless: boolean, colour: Rgb): Vamp => {
  const { coverAt } = vamp;
  if (isBackless && mean(overZone(ZONES.vamp, coverAt)) < SCANT) return { coverAt: thong, colourAt: () => colour };
  const isInOrder =
    isBackless || mean(overZone(ZONES.vamp, (u, v) => Math.abs(coverAt(u, v) - coverAt(1 - u, v)))) < LOPSIDED;
  const straps = isInOrder ? vamp : { coverAt: bandsOf(coverAt), colourAt: () => colour };
  return { ...straps, coverAt: (u, v) => straps.coverAt(u, v) * smoothStep(0, 0.02, ZONES.vamp[1] - v) };
};
