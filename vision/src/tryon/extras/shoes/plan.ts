import type { Point } from "../../../geometry/point";
import { clamp, evenly, lerp, mean, median, offCentre, smoothStep } from "../../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../../geometry/series";
import { type Patch, patchOf, smoothStrip, spanAt, widthOf } from "../../../geometry/strip";
import { blur } from "../../../image/blur";
import { medianOf, mixOf } from "../../../image/colour";
import { grow } from "../../../image/distance";
import { maskFrom, sampleMask } from "../../../image/mask";
import type { Rgb } from "../../../image/raster";
import { pointsIn } from "../../../image/shapes";
import type { Field } from "../../draw/panel";
import { stripAlong } from "../silhouette";
import type { Cut } from "./cut";
import type { Build } from "./footShape";
import type { Pictured } from "./pictured";

/** What of a shoe lies over the instep and toes. `u` runs across it toward the big toe, and `v` from its heel to its toe. */
type Vamp = { coverAt: Field; colourAt: (u: number, v: number) => Rgb };

export type ShoeColours = Record<"upper" | "sole", Rgb>;

/** An open shoe as seen from above. */
export type Plan = Build & {
  vamp: Vamp;
  /** What holds the heel. The photo shows that too crumpled to be copied. */
  back: "none" | "strap" | "wall";
  colours: ShoeColours;
  polish: number;
};

/** Shares of the way from heel to toe. */
const ZONES = { heel: [0.06, 0.36], vamp: [0.4, 0.86] } as const;
/** How far from heel to toe the lining shows where it bares the instep, where toes end with it, and where no toe cap is left. */
const OPENING = { instep: 0.58, toes: 0.74, tip: 0.9 };
/** A heel that is covered by more has a strap, and a vamp that is covered by less is a thong. */
const COVERED = { heel: 0.18, vamp: 0.3 };
/** Straps that differ this much from their mirror image were photographed from the side, or had collapsed. */
const LOPSIDED = 0.27;
/** In shares of the length: where a thong's straps meet, how far back they reach, and half their width. */
const THONG = { post: 0.79, reach: 0.42, width: 0.036 };
/** In centimetres. Only a footbed that rises shows from the front. A platform takes up this `share` of the photo. */
const RAISED = { heel: 5, platform: 2.2, share: 0.12 };
/** In the pixels of a sketch: the edge of the lining round a topline. */
const PIPING = 2;
/** The photo has highlights of its own. */
const POLISH = 0.3;

const across = <T>(v: number, valueAt: (u: number, v: number) => T): T[] =>
  evenly(9, (u) => valueAt(lerp(0.22, 0.78, u), v));

const over = <T>(zone: readonly [number, number], valueAt: (u: number, v: number) => T): T[] =>
  evenly(16, (v) => across(lerp(...zone, v), valueAt)).flat();

const thong: Field = (u, v) =>
  smoothStep(
    0.012,
    -0.012,
    Math.abs(THONG.post - THONG.reach * Math.abs(offCentre(u)) - v) - THONG.width * (1 + Math.abs(offCentre(u))),
  );

/** Level straps where a vamp is most covered. */
const bandsOf = (coverAt: Field): Field => {
  const rows = smoothSeries(
    evenly(24, (t) => mean(across(lerp(...ZONES.vamp, t), coverAt))),
    1.2,
  );
  const [[from, to], enough] = [ZONES.vamp, Math.min(0.7, median(rows))];
  return (_u, v) => (v < from ? 0 : smoothStep(-0.03, 0.03, seriesAt(rows, clamp((v - from) / (to - from))) - enough));
};

/** Straps are copied where the photo shows them in order, and otherwise cut anew in their colour. */
const tidied = (vamp: Vamp, overHeel: number, colour: Rgb): Vamp => {
  const { coverAt } = vamp;
  const isBackless = overHeel < COVERED.heel;
  if (isBackless && mean(over(ZONES.vamp, coverAt)) < COVERED.vamp) return { coverAt: thong, colourAt: () => colour };
  const isInOrder =
    isBackless || mean(over(ZONES.vamp, (u, v) => Math.abs(coverAt(u, v) - coverAt(1 - u, v)))) < LOPSIDED;
  const straps = isInOrder ? vamp : { coverAt: bandsOf(coverAt), colourAt: () => colour };
  return { ...straps, coverAt: (u, v) => straps.coverAt(u, v) * smoothStep(0, 0.02, ZONES.vamp[1] - v) };
};

/** Null for a clog or a slipper, which shows too little of the foot to need it modelled. */
export const planOf = (
  { outline, lining, heading, colourIn, sole, view, isHeeled }: Pictured,
  cut: Cut,
): Plan | null => {
  const rows = smoothStrip(stripAlong(pointsIn(outline), heading), 5);
  const inPhoto = patchOf(rows);
  const { data: bare } = cut.isSandal ? lining : grow(lining, PIPING);
  const outside = blur(
    maskFrom(outline, (at) => (cut.isSandal ? outline.data[at] : 1) * (1 - bare[at])),
    1,
  );
  const coverOn =
    (patch: Patch): Field =>
    (u, v) => {
      const { x, y } = patch(u, v);
      return sampleMask(outside, x, y);
    };
  const photoCover = coverOn(inPhoto);

  const opening = evenly(48, (t) => 0.96 * t).findLast((v) => mean(across(v, photoCover)) < 0.7) ?? 0;
  if (opening < OPENING.instep) return null;
  const baresToes = cut.isSandal || opening > OPENING.tip;
  const length = baresToes && opening > OPENING.toes ? opening + 0.04 : 0.98;
  const onFootbed: Patch = (u, v) => inPhoto(u, clamp(v * length));
  const overHeel = mean(over(ZONES.heel, photoCover));
  const isRaised = cut.isSandal && (isHeeled || (view === "front" && overHeel < COVERED.heel));
  const back =
    !cut.isSandal && (cut.heel || !baresToes) ? "wall" : overHeel > COVERED.heel || isRaised ? "strap" : "none";
  const uppers = over(ZONES.vamp, (u, v) => (photoCover(u, v) > 0.75 ? [colourIn(inPhoto(u, v))] : [])).flat();
  const colours = { upper: medianOf([sole, ...uppers]), sole };
  const vamp: Vamp = {
    coverAt: coverOn(onFootbed),
    // A foot is seen much foreshortened.
    colourAt: (u, v) => mixOf([-0.006, 0.006].map((shift) => colourIn(onFootbed(u, v + shift)))),
  };
  return {
    heel: cut.heel || (isRaised ? RAISED.heel : 0),
    sole: isRaised && 1 - length > RAISED.share ? RAISED.platform : cut.sole,
    tip: baresToes ? null : clamp((7 * widthOf(spanAt(rows, 0.93))) / Math.max(...rows.map(widthOf)) - 1.6, 0.7, 3.1),
    vamp: back === "wall" ? vamp : tidied(vamp, overHeel, colours.upper),
    back,
    colours,
    polish: POLISH,
  };
};
