import type { Rung } from "../../../anatomy/anatomy";
import { march, marchTo } from "../../../geometry/path";
import {
  between,
  bothSides,
  type Covers,
  direction,
  distance,
  otherSide,
  type Point,
  type Side,
  type Sides,
  SIDES,
  step,
  UP,
} from "../../../geometry/point";
import { evenly, mean } from "../../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../../geometry/series";
import { middleOf, outwardShare, type Patch, patchOf, type Span, spanOf, widthOf } from "../../../geometry/strip";
import { backHemDepth } from "../backHem";
import type { Clothing } from "../clothing";
import { coveredBy, type Flat, flatTube, toItsEnd } from "../flat";

/** As a share of the waist's width: how far a hem may curve out past its corners. */
const HEM_REACH = 0.16;
/** Against the rise. */
const SHORT_LEGS = 0.38;
/** Against the waist. A narrower thigh lay partly under the other, or further from the camera. */
const LEAST_THIGH = 0.56;
/** A leg that narrows to this share over its last third is gathered into a cuff. Most joggers are. */
const CUFFED = { joggers: 0.8, others: 0.68 };
/** Against the thigh. Any slimmer at the calf, a leg only tapers. */
const ROOMY_CALF = 0.67;

export type TrouserCut = { waist: Span; waistFront: Point; legs: Sides<Rung[]> };

type Half = { seat: Patch; leg: Patch; length: number };

/** A pair as it lies in its photo. However unevenly they lay, both legs have one `length` and one width. */
export type FlatTrousers = Omit<Flat, "patch"> & {
  waist: number;
  thigh: number;
  isCuffed: boolean;
  /** From the waistband to the crotch. */
  rise: number;
  halves: Sides<Half>;
};

/** Turns a share of the way across a half into one of the way to its inner edge, and back. */
const inwardShare = (side: Side, u: number): number => outwardShare(otherSide(side), u);

/** One half of the seat, from the waistband down to where `leg` begins. */
const flatSeat = ({ waist, waistFront, legs }: TrouserCut, leg: Flat, side: Side, isCloth: Covers): Patch => {
  const thigh = { left: leg.patch(0, 0), right: leg.patch(1, 0) };
  const ontoCloth = (from: Point, to: Point): Point =>
    step(from, direction(from, to), 2 + marchTo(from, direction(from, to), 0.3 * distance(from, to), isCloth));
  // Of a pair that is folded in half, all that shows is one side.
  const isFolded = distance(legs.left[0].outer, legs.right[0].outer) === 0;
  const [hip, front] = isFolded ? [waist.left, waist.right] : [waist[side], waistFront];
  const fly = ontoCloth(front, thigh[otherSide(side)]);
  const straight = patchOf([spanOf(side, ontoCloth(hip, middleOf(thigh)), fly), thigh]);
  // The front of a waistband sags in a curve, above which lies the inside of its back.
  const sag = isFolded ? 0 : Math.max(0, fly.y - middleOf(waist).y);
  const away = direction(fly, hip);
  // The hip curves out past the straight line, and may bear a stripe.
  const bulges = smoothSeries(
    evenly(9, (v) =>
      v > 0 && v < 1 ? 0.8 * march(straight(inwardShare(side, 0), v), away, 0.3 * widthOf(thigh), isCloth) : 0,
    ),
    1,
  );
  return (u, v) => {
    const share = inwardShare(side, u);
    const { x, y } = step(straight(u, v), away, seriesAt(bulges, v) * (1 - share));
    return { x, y: y + sag * share * (1.3 - share) * (1 - v) };
  };
};

export const flatTrousers = ({ facts, silhouette, size, bolt }: Clothing, cut: TrouserCut): FlatTrousers => {
  const { waist, legs } = cut;
  const isCloth = coveredBy(silhouette, size);
  const tubes = bothSides((side) => flatTube(legs[side], side));
  const rise = distance(middleOf(waist), between(legs.left[0].inner, legs.right[0].inner));
  const length = Math.max(tubes.left.length, tubes.right.length);
  const ends = bothSides((side) => toItsEnd(tubes[side], HEM_REACH * widthOf(waist), isCloth));
  const backs =
    length > SHORT_LEGS * rise
      ? []
      : SIDES.map((side) =>
          backHemDepth((share) => ends[side](inwardShare(side, share), 1), tubes[side].widthAt(1), bolt),
        );
  const halves = bothSides((side): Half => {
    const [seat, leg] = [flatSeat(cut, tubes[side], side, isCloth), ends[side]];
    if (!backs.length) return { seat, leg, length: tubes[side].length };
    // An edge on one leg alone is a crease, or the top of a cuff.
    const depthAt = (u: number): number => Math.min(...backs.map((back) => back(inwardShare(side, u))));
    return {
      seat: (u, v) => step(seat(u, v), UP, v * v * depthAt(u)),
      leg: (u, v) => step(leg(u, v), UP, depthAt(u)),
      length: tubes[side].length,
    };
  });
  const widthAt = (v: number): number => mean(SIDES.map((side) => tubes[side].widthAt(v)));
  const [thigh, calf] = [Math.max(widthAt(0), LEAST_THIGH * widthOf(waist)), widthAt(0.68)];
  const isCuffed =
    facts.kind === "joggers"
      ? widthAt(1) < CUFFED.joggers * calf
      : facts.kind === "trousers" && widthAt(1) < CUFFED.others * calf && calf > ROOMY_CALF * thigh;
  return { waist: widthOf(waist), thigh, isCuffed, rise, length, widthAt, halves };
};
