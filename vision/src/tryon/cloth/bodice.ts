import type { Kind } from "@penderie/core";
import type { UpperAnatomy } from "../../anatomy/anatomy";
import { noise } from "../../geometry/noise";
import { between, bothSides } from "../../geometry/point";
import { clamp, evenly, lerp, offCentre, smoothStep } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import {
  heightAbove,
  middleOf,
  type Patch,
  spanAt,
  spanDistance,
  type Strip,
  tabulate,
  widthOf,
} from "../../geometry/strip";
import type { Clothing } from "./clothing";
import type { Form } from "./draped";
import { cutFactor } from "./fit";
import { type Flat, flatBody } from "./flat";
import { fullnessOf, hang, standingWidth } from "./hang";
import { hemLevel, lengthScale } from "./hem";
import { roundTrunk, sagAt, wrap } from "./wrap";

/** A garment's flat chest width against the width of the chest that it fits. */
const FLAT_WIDTH = { inner: 1.42, outer: 1.52 };
/** The share of a top's body that still shows when it is tucked in. */
const UNTUCKED_SHARE = 0.68;
/** How many times wider the cloth is than it looks once it goes round the body: at the chest, and anywhere. */
const SURPLUS = { chest: [1.15, 1.3], anywhere: [1.05, 1.5] } as const;
/** The largest share of the body's length that goes to a shallow yoke. */
const MOST_LENT = 0.2;
/** How many times more a yoke without sleeves may be stretched, so that the trim goes all round its armholes. */
const ARMHOLE_STRETCH = 1.2;
/** As a share of the chest's width: the least cloth between a neckline and the line that is worn across the armpits. */
const UNDER_NECKLINE = 0.15;
/** The skirt of a dress lies partly in folds, and is this many times wider than its photo shows. */
const SKIRT_SPREAD = 1.13;
/** The share of a top's flare that is believed. It is mostly photographed from its hem, which then only seems wider. */
const TRUE_FLARE = 0.2;
/** The share of the way to the hips by which even a loose hem falls in. */
const FALLS_IN = 0.35;
/** In units: how much lower the middle of a loose hem hangs than its sides. */
const TAIL = [0.028, 0.1] as const;
const RIBBED_AT_HEM: Kind[] = ["sweater", "sweatshirt", "hoodie"];
/** Against its width higher up: a jacket with a narrower hem is drawn in there, as a bomber is. */
const BOMBER_HEM = 0.96;
/** In units: how far a top's hem rides up and down where it catches on what is under it. */
const CATCH = 0.026;

/** Where a top ends because it goes on into a waistband or a jumpsuit's legs. */
export type Gathered = { at: number; isCutThere: boolean } | null;

/** A top, an outer or a dress from the height of its `chest` to that of its `hem`. */
export type Bodice = {
  source: Patch;
  target: Patch;
  outline: Strip;
  chest: number;
  hem: number;
  /** The figure's pixels to each of the sticker's. */
  scale: number;
  fullness: number;
};

const shownShare = ({ isCutThere }: NonNullable<Gathered>, { armpit, hem }: UpperAnatomy, flat: Flat): number =>
  isCutThere ? spanDistance(armpit, hem) / flat.length : UNTUCKED_SHARE;

const gatherIn = (outline: Strip, { figure, bulk }: Form, band: number, share: number): Strip =>
  outline.map((span) => {
    const { y } = middleOf(span);
    const drawn = share * smoothStep(band - 0.12 * figure.unit, band + 0.02 * figure.unit, y);
    return bothSides((side) => between(span[side], bulk(y)[side], drawn));
  });

/** Spreads the rows of flat cloth between two shares of its length over an outline, as nearly at one scale as it goes. */
const layOver = (outline: Strip, flat: Flat, [from, to]: [number, number], lengthwise: number): Patch => {
  const clothOver = evenly(12, (v) => flat.widthAt(lerp(from, to, v)) / widthOf(spanAt(outline, v)));
  const crosswise = clamp(lengthwise * clothOver[1], ...SURPLUS.chest) / clothOver[1];
  const surplus = clothOver.map((ratio) => clamp(ratio * crosswise, ...SURPLUS.anywhere));
  return tabulate((u, v) => flat.patch(roundTrunk(u, seriesAt(surplus, v)), lerp(from, to, v)), 25);
};

/** A top's hem keeps the curve that it was cut to, so a shirt has its tails. */
const withTails = (level: Patch, flat: Flat, scale: number, unit: number): Patch => {
  const [left, middle, right] = [0.04, 0.5, 0.96].map((u) => flat.patch(u, 1));
  const tail = unit * clamp((-heightAbove({ left, right }, middle) * scale) / unit, ...TAIL);
  return (u, v) => {
    const { x, y } = level(u, v);
    const caught = CATCH * unit * v ** 4 * noise(2.6 * u, flat.length);
    return { x, y: y + caught + tail * v * v * (0.7 - smoothStep(0.1, 0.9, Math.abs(offCentre(u)))) };
  };
};

export const hangBodice = (
  { anatomy, facts, silhouette, size, sleeves }: Clothing<UpperAnatomy>,
  form: Form,
  ease: number,
  gathered: Gathered,
): Bodice => {
  const { figure, fit, bulk, lowestHem, heldTo } = form;
  const { unit, levels } = figure;
  const flat = flatBody(anatomy, silhouette, size);
  const chest = levels.armpit + 2 * ease;
  const nape = middleOf(figure.neck.base).y;
  const flatYoke = middleOf(anatomy.armpit).y - middleOf(anatomy.neck).y;
  const scale =
    (FLAT_WIDTH[facts.category === "outer" ? "outer" : "inner"] * widthOf(figure.outline[0])) / flat.widthAt(0.05);
  const isBomber =
    facts.category === "outer" &&
    facts.hemLength === "hip" &&
    anatomy.neckStyle !== "lapels" &&
    flat.widthAt(0.98) < BOMBER_HEM * flat.widthAt(0.7);
  const asCut = nape + (flatYoke + flat.length) * lengthScale(figure, { anatomy, facts }, scale);
  const hem = gathered
    ? gathered.at + 0.07 * unit
    : Math.min(lowestHem, hemLevel(figure, facts, fit, isBomber ? Math.min(asCut, levels.hip) : asCut));
  const shown = gathered ? shownShare(gathered, anatomy, flat) : 1;

  const spread = facts.category === "dress" ? SKIRT_SPREAD : 1;
  const isTop = facts.category === "top";
  const widthAt = (v: number): number => {
    const seen = flat.widthAt(v * shown);
    const cut = Math.min(seen, lerp(flat.widthAt(0.05), seen, isTop ? TRUE_FLARE : 1));
    return standingWidth(cut * scale * cutFactor(fit) * lerp(1, spread, v * v), unit);
  };
  const hanging = hang({ over: bulk, from: chest, to: hem, ease, widthAt, heldTo, hips: figure.levels.hip });
  const band = gathered?.at ?? (isBomber || RIBBED_AT_HEM.includes(facts.kind) ? hem : null);
  const drawnIn = band !== null ? 1 : isTop ? FALLS_IN : 0;
  const outline = gatherIn(hanging, form, band ?? hem, drawnIn);

  const lengthwise = (hem - nape) / (flatYoke + shown * flat.length);
  // A shallow yoke takes cloth from below the armpits, so that a print is as much stretched above them as below.
  const forPrint = anatomy.isStrapless ? 0 : (chest - nape) / (lengthwise * (sleeves ? 1 : ARMHOLE_STRETCH));
  // So does one with a low neckline, which would otherwise be squashed to keep the chest covered.
  const neckline = anatomy.throat.y - middleOf(anatomy.neck).y;
  const forNeckline = facts.category === "outer" ? 0 : neckline + UNDER_NECKLINE * widthOf(anatomy.armpit);
  const lent = clamp((Math.max(forPrint, forNeckline) - flatYoke) / flat.length, 0, MOST_LENT * shown);
  const level = wrap(outline, [0.02, sagAt(figure, hem)]);
  return {
    source: layOver(outline, flat, [lent, shown], lengthwise),
    target: isTop && band === null ? withTails(level, flat, scale, unit) : level,
    outline,
    chest,
    hem,
    scale,
    fullness: fullnessOf(outline, flat.widthAt(1) * scale),
  };
};
