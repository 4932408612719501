import type { GarmentFacts } from "@penderie/core";
import { byRow } from "../../../geometry/byRow";
import { pathAt } from "../../../geometry/path";
import { between, bothSides, DOWN, outward, type Point, type Side, step } from "../../../geometry/point";
import { clamp, evenly, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { outwardShare, spanAt, widthOf } from "../../../geometry/strip";
import { type Figure, furtherLegFirst, gapBetween, legShareAt, outlineAt } from "../../body/figure";
import type { Clothing } from "../clothing";
import type { ClothPanel, Draped, Form } from "../draped";
import type { Fit } from "../fit";
import { foldSeed, trouserFolds } from "../folds";
import { hemLevel } from "../hem";
import { limbTurn, trunkTurn, wrap } from "../wrap";
import { type FlatTrousers, flatTrousers, type TrouserCut } from "./flatTrousers";
import { legOutline } from "./trouserLeg";
import { lightAcross } from "./trouserShade";
import { FULL_LENGTH, girthOf, type Sizing } from "./trouserTube";

/** The flat width of both thighs against the width of the hips that they fit. */
const FLAT_WIDTH = 1.42;
/** The flat width of one thigh against the radius of the knee and calf that it fits. */
const FLAT_THIGH = 4.3;
/** In units: how much higher a cuff sits than a loose hem. */
const CUFF_LIFT = 0.03;
/** In units: from waistband to crotch, low-rise to high-waisted. */
const RISE = [0.42, 0.58] as const;
/** In units: how much lower the waistband is in front than at the sides. */
const BAND_SAG = 0.035;
/** As a share of its width: how much lower a hem is in front. It is what gives each leg an end of its own. */
const HEM_SAG = 0.18;
/** How much higher a hem is for being behind the other, as the `gap` between the legs closes: a `share` of the inside leg, and at `most` in units. */
const STAGGER = { share: 0.14, most: 0.07, gap: [0.04, -0.15] } as const;
/** In units, by those of the inside leg: how far hems ride up between thighs that touch. Level ones would make a skirt. */
const NOTCH: Profile = [
  [0, 0],
  [0.12, 0.06],
  [0.4, 0.035],
];
/** In units. The shortest shorts have no legs to part, so their crease starts this far above the hem. */
const SHORTEST_CREASE = 0.2;
/** In units: the furthest that a seat is stretched down the thighs, pockets and all. */
const LONGEST_SEAT = 1;
/** From 0 to 1: how far the cloth at the outer seam is spread toward the camera. */
const SEAM_SPREAD = { seat: 0.2, leg: 0.68 };

const sizeFor = (
  { figure, fit, bulk }: Pick<Form, "figure" | "fit" | "bulk">,
  facts: GarmentFacts,
  flat: FlatTrousers,
): Sizing => {
  const { unit, levels } = figure;
  const isFullLength = facts.hemLength === "ankle";
  const byThighs = (FLAT_WIDTH * widthOf(bulk(levels.hip))) / (2 * flat.widthAt(0));
  // Loose shorts are far wider than the thighs in them, so their waistband has a say too.
  const byWaist = (FLAT_WIDTH * widthOf(bulk(levels.waist))) / flat.waist;
  const byWidth = isFullLength ? byThighs : clamp((byThighs + byWaist) / 2, byThighs, 1.15 * byThighs);
  const crotch = levels.crotch + 0.02 * unit;
  const band = crotch - clamp(flat.rise * byWidth, RISE[0] * unit, RISE[1] * unit);
  // Half of a long rise hangs below the crotch, and half goes between the legs.
  const spareRise = Math.max(0, band + flat.rise * byWidth - crotch);
  // Legs that are long enough to lie apart are foreshortened in a photo, and worn lower than the waist.
  const inseam = flat.length * byWidth * lerp(1, 1.5, smoothStep(0.15, 0.45, flat.length / flat.rise));
  const lift = flat.isCuffed ? CUFF_LIFT * unit : 0;
  const hem = hemLevel(figure, facts, fit, crotch + spareRise / 2 + inseam) - lift;
  // Wide hips do not make wide ankles, so a long leg is sized by the leg in it.
  const byLeg = (FLAT_THIGH * girthOf(figure)) / flat.thigh;
  // Full-length trousers have a known length too, which tells a wide leg from a short one.
  const scale = isFullLength
    ? clamp(lerp(byLeg, (levels.ankle - crotch) / flat.length, 0.7), 0.95 * byLeg, 1.1 * byLeg)
    : 1.06 * byWidth;
  return { kind: facts.kind, flat, scale, band, crotch, hem };
};

/** The height at which a pair ends on the bare figure. */
export const trouserHem = (piece: Clothing, cut: TrouserCut, figure: Figure, fit: Fit): number =>
  sizeFor({ figure, fit, bulk: (y) => outlineAt(figure, y) }, piece.facts, flatTrousers(piece, cut)).hem;

/** The place across the flat cloth to show at `u`. A stripe along the outer seam would otherwise be turned out of sight. */
const showingSeam = (side: Side, spread: number, u: number): number => {
  const inward = 1 - outwardShare(side, u);
  return outwardShare(side, 1 - inward * (1 - spread * (1 - inward) ** 2));
};

/** Trousers, shorts or the legs of a jumpsuit. */
export const drapeTrousers = (piece: Clothing, cut: TrouserCut, form: Form): Draped => {
  const { figure, fit } = form;
  const { unit, levels } = figure;
  const flat = flatTrousers(piece, cut);
  const sizing = sizeFor(form, piece.facts, flat);
  const { band, crotch, hem } = sizing;
  const [further, nearer] = furtherLegFirst(figure);
  const end = legShareAt(levels, hem);
  // A long leg ends on its own foot.
  const gap = end > FULL_LENGTH ? Infinity : gapBetween(figure.legs, end) / unit;
  const stagger = Math.min(STAGGER.share * (hem - crotch), STAGGER.most * unit);
  const furtherHem = hem - stagger * smoothStep(...STAGGER.gap, gap);
  const shapes = bothSides((side) => legOutline(side === nearer ? sizing : { ...sizing, hem: furtherHem }, side, form));
  const belowCrotch = (v: number): number => (lerp(band, hem, v) - crotch) / unit;
  const downCrease = (v: number): number => belowCrotch(v) + Math.max(0, SHORTEST_CREASE - belowCrotch(1));
  const notch = unit * profileAt(NOTCH, belowCrotch(1)) * smoothStep(0.08, 0.01, gap);

  const drapeLeg = (side: Side): ClothPanel => {
    const [{ outline, slack, drop, stack }, { seat, leg, length }] = [shapes[side], flat.halves[side]];
    // Legs that are short in the photo are not stretched alone: the seat gives as much, and its marks stay on the thigh.
    const seatShare = clamp(
      flat.rise / (flat.rise + 1.3 * length),
      (crotch - band) / (hem - band),
      Math.min(0.95, (LONGEST_SEAT * unit) / (hem - band)),
    );
    const round = wrap(outline, [0.03, HEM_SAG * lerp(0.75, 1, smoothStep(0.1, 0.4, belowCrotch(1)))]);
    const folds = trouserFolds(slack, foldSeed(piece, fit) + 7 * outward(side));
    const asLeg = (v: number): number => smoothStep(-0.27, 0.05, belowCrotch(v));
    const seamless = (u: number, v: number): number =>
      lerp(smoothStep(-1, -0.6, offCentre(u) * outward(side)), 1, smoothStep(0, 0.15, belowCrotch(v)));
    return {
      texture: piece.bolt,
      source: byRow((v) => {
        const spread = lerp(SEAM_SPREAD.seat, SEAM_SPREAD.leg, asLeg(v));
        if (v < seatShare) return (u) => seat(showingSeam(side, spread, u), v / seatShare);
        const row = evenly(7, (u) => leg(u, (0.99 * (v - seatShare)) / (1 - seatShare)));
        return (u) => pathAt(row, showingSeam(side, spread, u));
      }),
      target: byRow((v) => {
        const [{ left, right }, roundness] = [spanAt(outline, v), asLeg(v)];
        const rise = notch * smoothStep(-0.25, 0.03, belowCrotch(v) - belowCrotch(1));
        const onLeg = (u: number): Point =>
          step(round(u, v), DOWN, drop(u, v) - rise * smoothStep(0.42, 0, outwardShare(side, u)));
        if (roundness === 1) return onLeg;
        return (u) => {
          const aside = outwardShare(side, u);
          const onSeat = step(between(left, right, u), DOWN, BAND_SAG * unit * (0.7 - aside * aside));
          return between(onSeat, onLeg(u), roundness);
        };
      }),
      exposure: byRow((v) => {
        const row = { near: spanAt(shapes[nearer].outline, v), far: spanAt(shapes[further].outline, v) };
        const lightAt = lightAcross(side === nearer ? "near" : "far", row, downCrease(v), unit);
        return (u) => lightAt(round(u, v).x);
      }),
      turn: (u, v) =>
        lerp(trunkTurn((side === "left" ? u : u + 1) / 2), limbTurn(u), smoothStep(-0.13, 0.05, downCrease(v))),
      relief: (u, v) => {
        const x = offCentre(u) * outward(side);
        const t = legShareAt(levels, lerp(band, hem, v));
        return unit * seamless(u, v) * (folds(x, t) + stack(x, t));
      },
    };
  };

  const outline = shapes.left.outline.map(({ left }, row) => ({ left, right: shapes.right.outline[row].right }));
  return {
    back: [],
    front: [drapeLeg(further), drapeLeg(nearer)],
    hood: [],
    sleeves: null,
    sleeveReach: 0,
    outline,
    hem,
  };
};
