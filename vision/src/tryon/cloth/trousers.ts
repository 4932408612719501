import type { Rung } from "../../anatomy/anatomy";
import { noise } from "../../geometry/noise";
import { march, pathAt, smoothPath } from "../../geometry/path";
import {
  between,
  bothSides,
  direction,
  distance,
  otherSide,
  outward,
  type Point,
  type Side,
  type Sides,
  SIDES,
  step,
} from "../../geometry/point";
import { bell, clamp, evenly, lerp, smoothStep } from "../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../geometry/series";
import {
  middleOf,
  type Patch,
  patchOf,
  smoothStrip,
  type Span,
  spanAt,
  spanOf,
  type Strip,
  widthOf,
} from "../../geometry/strip";
import { legShareAt, limbSpanAt, nearerLeg } from "../body/figure";
import type { Field } from "../draw/panel";
import { byRow } from "./byRow";
import type { Clothing } from "./clothing";
import type { ClothPanel, Draped, Form } from "./draped";
import { cutFactor } from "./fit";
import { coveredBy, type Flat, flatTube } from "./flat";
import { foldSeed, trouserFolds } from "./folds";
import { limbTurn, sagAt, trunkTurn, wrap } from "./hang";
import { hemLevel } from "./hem";
import { TUBE_RADIUS } from "./sleeve";

/** The flat width of both thighs against the width of the hips that they fit. */
const FLAT_WIDTH = 1.42;
/** In units: from waistband to crotch, low-rise to high-waisted; the room around a leg; the most around a wide one. */
const RISE = [0.42, 0.58] as const;
const EASE = 0.01;
const WIDEST_GAP = 0.105;
/** In units: the least radius of a hem. */
const OVER_A_SHOE = 0.064;
/** In units: how far cloth bunches out at the knee and above the hem. */
const BUNCHING = 0.009;
/** In units: how much higher the shortest shorts end outside the thigh than inside. */
const HEM_SLANT = 0.04;
/** In units: each half goes this far past the middle, so that no light shows along the fly. */
const FLY_OVERLAP = 0.009;

export type TrouserCut = { waist: Span; waistFront: Point; legs: Sides<Rung[]> };

/** One half of the seat, from the waistband down to where `leg` begins. */
const flatSeat = (
  { waist, waistFront }: TrouserCut,
  leg: Flat,
  side: Side,
  isCloth: (x: number, y: number) => boolean,
): Patch => {
  const thigh = { left: leg.patch(0, 0), right: leg.patch(1, 0) };
  const ontoCloth = (from: Point, to: Point): Point =>
    step(
      from,
      direction(from, to),
      2 + march(from, direction(from, to), 0.3 * distance(from, to), (x, y) => !isCloth(x, y)),
    );
  const fly = ontoCloth(waistFront, thigh[otherSide(side)]);
  return patchOf([spanOf(side, ontoCloth(waist[side], middleOf(thigh)), fly), thigh]);
};

type LegSetting = { flat: Flat; scale: number; band: number; crotch: number; hem: number };

const legOutline = (
  { flat, scale, band, crotch, hem }: LegSetting,
  side: Side,
  { figure, fit, bulk }: Form,
): { outline: Strip; slack: number } => {
  const { unit, levels } = figure;
  const leg = figure.legs[side];
  const radii = smoothSeries(
    leg.radii.map((radius) => Math.max(radius, OVER_A_SHOE * unit)),
    2.5,
  );
  const gapAt = (y: number): number => {
    const cut = TUBE_RADIUS * scale * cutFactor(fit) * flat.widthAt(clamp((y - crotch) / (hem - crotch)));
    return clamp(cut - seriesAt(radii, legShareAt(levels, y)), EASE * unit * Math.max(1, fit.room), WIDEST_GAP * unit);
  };
  const slack = smoothStep(0.01, 0.06, gapAt(lerp(crotch, hem, 0.65)) / unit);
  // A wide leg falls past the knee rather than following it.
  const hanging = { ...leg, axis: smoothPath(leg.axis, lerp(2, 7, slack)) };
  const slant = HEM_SLANT * unit * smoothStep(levels.knee, crotch, hem);
  const fork = middleOf(bulk(crotch));
  const rows = evenly(64, (v) => {
    const y = lerp(band, hem, v);
    const t = legShareAt(levels, y);
    const body = bulk(y);
    const seat = {
      outer: { x: body[side].x + outward(side) * EASE * unit, y: body[side].y },
      inner: { x: middleOf(body).x - outward(side) * FLY_OVERLAP * unit, y },
    };
    if (t < 0) return spanOf(side, seat.outer, seat.inner);
    const bunching = BUNCHING * unit * lerp(0.6, 1.2, slack) * (0.7 * bell(t, 0.5, 0.1) + bell(t, 0.92, 0.11));
    // Two legs of cloth press against each other, rather than one hiding the other.
    const toOther = pathAt(figure.legs[otherSide(side)].axis, t).x - pathAt(hanging.axis, t).x;
    const [radius, gap] = [seriesAt(radii, t), lerp(EASE * unit, gapAt(y), smoothStep(-0.1, 0.4, t))];
    const tube = bothSides((edge) => {
      const halfWay = (outward(edge) * toOther) / 2;
      const room = lerp(
        gap,
        clamp(halfWay - radius + 0.2 * gap, EASE * unit, gap),
        smoothStep(0, 0.04 * unit, halfWay),
      );
      return limbSpanAt(hanging, t, radius + room + bunching * noise(13 * t, flat.length + 1.7 * outward(edge)))[edge];
    });
    const inner =
      y < crotch
        ? seat.inner
        : between(
            { x: fork.x - outward(side) * FLY_OVERLAP * unit, y },
            tube[otherSide(side)],
            smoothStep(crotch - 0.02 * unit, Math.min(hem, crotch + 0.2 * unit), y),
          );
    const outer = between(seat.outer, tube[side], smoothStep(0, 0.25, t));
    return spanOf(side, { x: outer.x, y: outer.y - slant * v * v }, inner);
  });
  return { outline: smoothStrip(rows, 1.5), slack };
};

/** Trousers, shorts or the legs of a jumpsuit. */
export const drapeTrousers = ({ facts, silhouette, size, bolt }: Clothing, cut: TrouserCut, form: Form): Draped => {
  const { waist, legs } = cut;
  const { figure, fit, bulk } = form;
  const { unit, levels } = figure;
  const flats = bothSides((side) => flatTube(legs[side], side));
  const flatLength = Math.max(flats.left.length, flats.right.length);
  const flatRise = distance(middleOf(waist), between(legs.left[0].inner, legs.right[0].inner));
  const byThighs = (FLAT_WIDTH * widthOf(bulk(levels.hip))) / (flats.left.widthAt(0) + flats.right.widthAt(0));
  // Loose shorts are far wider than the thighs in them, so their waistband has a say too.
  const byWaist = (FLAT_WIDTH * widthOf(bulk(levels.waist))) / widthOf(waist);
  const byWidth = facts.hemLength === "ankle" ? byThighs : clamp((byThighs + byWaist) / 2, byThighs, 1.25 * byThighs);
  const crotch = levels.crotch + 0.02 * unit;
  const band = crotch - clamp(flatRise * byWidth, RISE[0] * unit, RISE[1] * unit);
  const hem = hemLevel(figure, facts, fit, Math.max(crotch, band + flatRise * byWidth) + flatLength * byWidth);
  // Full-length trousers have a known length too, which tells a wide leg from a short one.
  const scale =
    facts.hemLength === "ankle"
      ? clamp(lerp(byWidth, (levels.ankle - crotch) / flatLength, 0.7), byWidth, 1.2 * byWidth)
      : 1.06 * byWidth;
  const seatShare = (crotch - band) / (hem - band);
  const belowCrotch = (v: number): number => (lerp(band, hem, v) - crotch) / unit;
  // Very short legs are not stretched alone: the seat gives as much.
  const flatSeatShare = Math.max(seatShare, Math.min(flatRise / (flatRise + 1.3 * flatLength), 0.95));

  const shapes = bothSides((side) => legOutline({ flat: flats[side], scale, band, crotch, hem }, side, form));
  const nearer = nearerLeg(figure);
  /** Without the shadow where they meet, legs that touch would read as a skirt. Most of it is on the farther one. */
  const lightOn = (side: Side, target: Patch): Field =>
    byRow((v) => {
      const [near, far] = [nearer, otherSide(nearer)].map((leg) => spanAt(shapes[leg].outline, v));
      const [strength, reach] = side === nearer ? [0.25, 0.04 * unit] : [0.52, 0.085 * unit];
      const meetings = SIDES.map((edge) => near[edge].x).map((x) => ({
        x,
        dark:
          strength *
          smoothStep(-0.05, 0.07, belowCrotch(v)) *
          smoothStep(-0.05 * unit, 0, Math.min(x - far.left.x, far.right.x - x)),
      }));
      return (u) => {
        const { x } = target(u, v);
        return meetings.reduce(
          (light, meeting) => light - meeting.dark * smoothStep(reach, 0, Math.abs(meeting.x - x)),
          1,
        );
      };
    });
  const drapeLeg = (side: Side): ClothPanel => {
    const { outline, slack } = shapes[side];
    const seat = flatSeat(cut, flats[side], side, coveredBy(silhouette, size));
    const [straight, round] = [patchOf(outline), wrap(outline, [0.03, sagAt(figure, hem)])];
    const folds = trouserFolds(slack, foldSeed({ size }, fit) + 7 * outward(side));
    const asLeg = (v: number): number => smoothStep(-0.27, 0.05, belowCrotch(v));
    const seamless = (u: number, v: number): number =>
      lerp(smoothStep(-1, -0.6, (2 * u - 1) * outward(side)), 1, smoothStep(0, 0.15, belowCrotch(v)));
    return {
      texture: bolt,
      source: (u, v) =>
        v < flatSeatShare
          ? seat(u, v / flatSeatShare)
          : flats[side].patch(u, (0.99 * (v - flatSeatShare)) / (1 - flatSeatShare)),
      target: (u, v) => between(straight(u, v), round(u, v), asLeg(v)),
      exposure: lightOn(side, round),
      turn: (u, v) => lerp(trunkTurn((side === "left" ? u : u + 1) / 2), limbTurn(u), asLeg(v)),
      relief: (u, v) =>
        unit * seamless(u, v) * folds((2 * u - 1) * outward(side), legShareAt(levels, lerp(band, hem, v))),
    };
  };

  const outline = shapes.left.outline.map(({ left }, row) => ({ left, right: shapes.right.outline[row].right }));
  return {
    back: [],
    front: [drapeLeg(otherSide(nearer)), drapeLeg(nearer)],
    hood: [],
    sleeves: null,
    sleeveReach: 0,
    outline,
    hem,
  };
};
