import { bothSides, otherSide, outward, type Side } from "../../../geometry/point";
import { clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { type Figure, gapBetween, legShareAt, nearerLeg, outlineAt } from "../../body/figure";
import { bowOf, moveAside } from "../../body/legs/stance";
import { onLegs } from "../../body/measureFigure";
import type { Clothing } from "../../cloth/clothing";
import type { Fit } from "../../cloth/fit";
import { trouserHem } from "../../cloth/trousers/trousers";

/** In units: the light that shorts need between the thighs. */
const GAP = 0.045;
/** The share of that gap by how far down the leg a hem lies. The shortest end above where thighs part. */
const NEED: Profile = [
  [0.24, 0],
  [0.32, 1],
  [0.6, 1],
  [0.7, 0],
];
/** In units: how far out of line a knee may go. Only one that crosses in front can bend, as two would be bandy. */
const BOW = { standing: 0.025, crossing: 0.095 };
/** In units: the least move that is worth painting a real knee over. */
const LEAST_MOVE = 0.06;
/** From this share of the way down, a leg stays where and as it was photographed. */
const ANKLE = 0.9;

/** `hem` is a share of the way down the legs. */
export const partKnees = (figure: Figure, hem: number): Figure => {
  const { legs, unit, pose, levels } = figure;
  const [end, front] = [Math.min(0.5, hem), nearerLeg(figure)];
  const fixedFrom = Math.min(legs.left.shodFrom, legs.right.shodFrom, ANKLE);
  const lacking = ((GAP * unit - gapBetween(legs, end)) * profileAt(NEED, hem) * 0.5) / end;
  const crossing = smoothStep(-0.03 * unit, -0.15 * unit, gapBetween(legs, 1));
  const roomOf = (side: Side): number => {
    const most = lerp(BOW.standing, BOW.crossing, side === front ? crossing : 0) * unit;
    return Math.max(0, most - bowOf(legs[side], side)) * smoothStep(0.55, ANKLE, fixedFrom);
  };
  const room = roomOf(front) + roomOf(otherSide(front));
  const move = clamp(lacking, 0, room);
  if (move <= (Math.min(legs.left.realFrom, legs.right.realFrom) < 0.8 ? LEAST_MOVE * unit : 0)) return figure;
  const parted = bothSides((side) => ({
    ...moveAside(legs[side], [
      [0, 0],
      [0.5, (outward(side) * move * roomOf(side)) / room],
      [fixedFrom, 0],
    ]),
    realFrom: Math.max(legs[side].realFrom, ANKLE),
  }));
  return { ...figure, ...onLegs(parted, pose, levels, (y) => outlineAt(figure, y)) };
};

/** Shorts on thighs that touch or cross read as a skirt, so the knees are moved apart while the feet stay. */
export const withKneesApart = (figure: Figure, pieces: Clothing[], fit: Fit): Figure => {
  const [hem] = pieces.flatMap((piece) => {
    const { anatomy, facts } = piece;
    if (anatomy.shape !== "lower" || !anatomy.legs || facts.hemLength === "ankle") return [];
    return trouserHem(piece, { ...anatomy, legs: anatomy.legs }, figure, fit);
  });
  return hem ? partKnees(figure, legShareAt(figure.levels, hem)) : figure;
};
