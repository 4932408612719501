import type { Rung } from "../../anatomy/anatomy";
import { byRow } from "../../geometry/byRow";
import { march, pathAt } from "../../geometry/path";
import {
  between,
  bothSides,
  type Covers,
  direction,
  distance,
  DOWN,
  otherSide,
  outward,
  type Point,
  type Side,
  type Sides,
  SIDES,
  step,
} from "../../geometry/point";
import { clamp, evenly, lerp, mean, offCentre, smoothStep } from "../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../geometry/series";
import { middleOf, type Patch, patchOf, type Span, spanAt, spanOf, widthOf } from "../../geometry/strip";
import { legShareAt, nearerLeg } from "../body/figure";
import type { Field } from "../draw/panel";
import type { Clothing } from "./clothing";
import type { ClothPanel, Draped, Form } from "./draped";
import { coveredBy, type Flat, flatTube, toItsEnd } from "./flat";
import { foldSeed, trouserFolds } from "./folds";
import { hemLevel } from "./hem";
import { legOutline } from "./trouserLeg";
import { limbTurn, trunkTurn, wrap } from "./wrap";

/** The flat width of both thighs against the width of the hips that they fit. */
const FLAT_WIDTH = 1.42;
/** In units: from waistband to crotch, low-rise to high-waisted. */
const RISE = [0.42, 0.58] as const;
/** In units: how much lower the waistband is in front than at the sides. */
const BAND_SAG = 0.035;
/** As a share of its width: how much lower a hem is in front. It is what gives each leg an end of its own. */
const HEM_SAG = 0.14;
/** As a share of the inside leg. */
const STAGGER = 0.13;
/** As a share of the waist's width: how far a hem may curve out past its corners. */
const HEM_REACH = 0.16;

type TrouserCut = { waist: Span; waistFront: Point; legs: Sides<Rung[]> };

/** One half of the seat, from the waistband down to where `leg` begins. */
const flatSeat = ({ waist, waistFront, legs }: TrouserCut, leg: Flat, side: Side, isCloth: Covers): Patch => {
  const thigh = { left: leg.patch(0, 0), right: leg.patch(1, 0) };
  const ontoCloth = (from: Point, to: Point): Point =>
    step(
      from,
      direction(from, to),
      2 + march(from, direction(from, to), 0.3 * distance(from, to), (x, y) => !isCloth(x, y)),
    );
  // Of a pair that is folded in half, all that shows is one side.
  const isFolded = distance(legs.left[0].outer, legs.right[0].outer) === 0;
  const [hip, front] = isFolded ? [waist.left, waist.right] : [waist[side], waistFront];
  const fly = ontoCloth(front, thigh[otherSide(side)]);
  const straight = patchOf([spanOf(side, ontoCloth(hip, middleOf(thigh)), fly), thigh]);
  // The front of a waistband sags in a curve, above which lies the inside of its back.
  const sag = isFolded ? 0 : Math.max(0, fly.y - middleOf(waist).y);
  const outerU = side === "left" ? 0 : 1;
  const away = direction(fly, hip);
  // The hip curves out past the straight line, and may bear a stripe.
  const bulges = smoothSeries(
    evenly(9, (v) => (v > 0 && v < 1 ? 0.8 * march(straight(outerU, v), away, 0.3 * widthOf(thigh), isCloth) : 0)),
    1,
  );
  return (u, v) => {
    const inward = Math.abs(u - outerU);
    const { x, y } = step(straight(u, v), away, seriesAt(bulges, v) * (1 - inward));
    return { x, y: y + sag * inward * (1.3 - inward) * (1 - v) };
  };
};

/** Trousers, shorts or the legs of a jumpsuit. */
export const drapeTrousers = ({ facts, silhouette, size, bolt }: Clothing, cut: TrouserCut, form: Form): Draped => {
  const { waist, legs } = cut;
  const { figure, fit, bulk } = form;
  const { unit, levels } = figure;
  const isCloth = coveredBy(silhouette, size);
  const flats = bothSides((side) => flatTube(legs[side], side));
  const flatLength = Math.max(flats.left.length, flats.right.length);
  const flatRise = distance(middleOf(waist), between(legs.left[0].inner, legs.right[0].inner));
  const byThighs = (FLAT_WIDTH * widthOf(bulk(levels.hip))) / (flats.left.widthAt(0) + flats.right.widthAt(0));
  // Loose shorts are far wider than the thighs in them, so their waistband has a say too.
  const byWaist = (FLAT_WIDTH * widthOf(bulk(levels.waist))) / widthOf(waist);
  const byWidth = facts.hemLength === "ankle" ? byThighs : clamp((byThighs + byWaist) / 2, byThighs, 1.15 * byThighs);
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
  const flatSeatShare =
    hem > levels.ankle ? seatShare : Math.max(seatShare, Math.min(flatRise / (flatRise + 1.3 * flatLength), 0.95));

  const nearer = nearerLeg(figure);
  // Where shorts overlap, the hem that is further away is higher in the picture.
  const [left, right] = SIDES.map((side) => pathAt(figure.legs[side].axis, legShareAt(levels, hem)).x);
  const stagger =
    facts.hemLength === "ankle" ? 0 : STAGGER * (hem - crotch) * smoothStep(0.3 * unit, 0.1 * unit, right - left);
  // However unevenly they lay, both legs have one cut.
  const flat = { length: flatLength, widthAt: (v: number) => mean(SIDES.map((side) => flats[side].widthAt(v))) };
  const shapes = bothSides((side) =>
    legOutline({ kind: facts.kind, flat, scale, band, crotch, hem: side === nearer ? hem : hem - stagger }, side, form),
  );
  // The shortest shorts have no legs to part, so their crease starts higher.
  const ridingUp = clamp(0.19 - belowCrotch(1));
  /** Without the shadow where they meet, legs that touch would read as a skirt. Most of it is on the farther one. */
  const lightOn = (side: Side, target: Patch): Field =>
    byRow((v) => {
      const [near, far] = [nearer, otherSide(nearer)].map((leg) => spanAt(shapes[leg].outline, v));
      const [strength, reach] = side === nearer ? [0.3, 0.035 * unit] : [0.62, 0.1 * unit];
      const meetings = SIDES.map((edge) => near[edge].x).map((x) => ({
        x,
        dark:
          strength *
          smoothStep(-0.05, 0.07, belowCrotch(v) + ridingUp) *
          smoothStep(-0.05 * unit, 0, Math.min(x - far.left.x, far.right.x - x)),
      }));
      // A leg that crosses behind the other lies wholly in its shade.
      const hidden = (Math.min(near.right.x, far.right.x) - Math.max(near.left.x, far.left.x)) / widthOf(far);
      const open = side === nearer ? 1 : lerp(1, 0.72, smoothStep(0.08, 0.5, hidden));
      return (u) => {
        const { x } = target(u, v);
        return (
          open *
          meetings.reduce(
            (light, meeting) => light - meeting.dark * clamp(1 - Math.abs(meeting.x - x) / reach) ** 1.6,
            1,
          )
        );
      };
    });
  const drapeLeg = (side: Side): ClothPanel => {
    const { outline, slack, overFoot } = shapes[side];
    const seat = flatSeat(cut, flats[side], side, isCloth);
    const leg = toItsEnd(flats[side], HEM_REACH * widthOf(waist), isCloth);
    const round = wrap(outline, [0.03, HEM_SAG]);
    const folds = trouserFolds(slack, foldSeed({ size }, fit) + 7 * outward(side));
    const asLeg = (v: number): number => smoothStep(-0.27, 0.05, belowCrotch(v));
    const seamless = (u: number, v: number): number =>
      lerp(smoothStep(-1, -0.6, offCentre(u) * outward(side)), 1, smoothStep(0, 0.15, belowCrotch(v)));
    return {
      texture: bolt,
      source: byRow((v) => {
        if (v < flatSeatShare) return (u) => seat(u, v / flatSeatShare);
        const row = evenly(7, (u) => leg(u, (0.99 * (v - flatSeatShare)) / (1 - flatSeatShare)));
        return (u) => pathAt(row, u);
      }),
      target: byRow((v) => {
        const [{ left, right }, roundness] = [spanAt(outline, v), asLeg(v)];
        if (roundness === 1) return (u) => step(round(u, v), DOWN, overFoot(u, v));
        return (u) => {
          const aside = side === "left" ? 1 - u : u;
          const onSeat = step(between(left, right, u), DOWN, BAND_SAG * unit * (0.7 - aside * aside));
          return between(onSeat, round(u, v), roundness);
        };
      }),
      exposure: lightOn(side, round),
      turn: (u, v) =>
        lerp(
          trunkTurn((side === "left" ? u : u + 1) / 2),
          limbTurn(u),
          smoothStep(-0.13, 0.05, belowCrotch(v) + ridingUp),
        ),
      relief: (u, v) =>
        unit * seamless(u, v) * folds(offCentre(u) * outward(side), legShareAt(levels, lerp(band, hem, v))),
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
