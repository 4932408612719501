import { march, nearestOnSegment } from "../geometry/path";
import {
  across,
  between,
  bothSides,
  direction,
  distance,
  otherSide,
  type Point,
  type Sides,
  SIDES,
  step,
} from "../geometry/point";
import { clamp, evenly, lerp, mean } from "../geometry/scalar";
import { middleOf, type Span, spanDistance, widthOf } from "../geometry/strip";
import { boundsOf, type Mask, sampleMask } from "../image/mask";
import type { Models } from "../models/runtime";
import type { LowerAnatomy, Rung } from "./anatomy";
import { beforeKink, endOfStraight, isBent } from "./bentLeg";
import { type Cloth, snap } from "./cloth";
import { wholeFrame } from "./frames";
import { stacked } from "./order";
import { type Landmarks, readParts } from "./readParts";
import { fitRung, traceRungs } from "./rungs";

/** As shares of the waist's width: how far a corner, and a point where the legs may touch, move to the outline. */
const CORNER_REACH = 0.15;
const INSEAM_REACH = 0.05;
/** As a share of the waist's width: the deepest that a front waistband sags below the back one. */
const DEEPEST_SAG = 0.2;
/** From the waistband to the crotch, against the waist's width. Legs that part any lower were touching above. */
const LONGEST_RISE = 1.5;
/** The usual rise, against the width of a waist that is folded in half. */
const FOLDED_RISE = 1.6;
/** The share of the way across a folded pair at which its front begins. */
const SIDE_SEAM = 0.42;
/** Length over width. Two legs side by side are never as slender as this. */
const SLENDEREST_PAIR = 3.3;
/** Against the waist's width: what is shorter than this has no knee to bend at. */
const LONG_LEGS = 1.4;
/** Against the waist's width: the furthest that the crotch of such a pair lies from its middle. */
const OFF_CENTRE = 0.3;

type Corners = { waist: Span; hem: Span };
type Pair = { waist: Span; legs: Sides<Rung[]> };

const isFolded = (cloth: Cloth, legs: Sides<Mask>, { waist, hem }: Corners): boolean => {
  const { width, height } = boundsOf(cloth.mask) ?? cloth.mask;
  if (height > SLENDEREST_PAIR * width) return true;
  const axis = evenly(9, (t) => between(middleOf(waist), middleOf(hem), lerp(0.1, 0.9, t)));
  return mean(axis.map(({ x, y }) => Math.min(sampleMask(legs.left, x, y), sampleMask(legs.right, x, y)))) > 0.7;
};

/** A pair that is folded in half is seen from the side. Only what lies before its side seam is worn, on both legs. */
const foldedPair = (cloth: Cloth, { waist, hem }: Corners): Pair => {
  const seat = Math.min((FOLDED_RISE * widthOf(waist)) / spanDistance(waist, hem), 0.7);
  const thigh = fitRung(
    { outer: between(waist.left, hem.left, seat), inner: between(waist.right, hem.right, seat) },
    cloth.covers,
  );
  const front = traceRungs([thigh.outer, hem.left], [thigh.inner, hem.right], cloth.covers).map(({ outer, inner }) => ({
    outer: between(outer, inner, SIDE_SEAM),
    inner,
  }));
  return { waist: { ...waist, left: between(waist.left, waist.right, SIDE_SEAM) }, legs: bothSides(() => front) };
};

/** A wrap front hides where the legs part. A crotch that is read far to one side is put low in the middle instead. */
const forkOf = ({ waist, hem }: Corners, read: Landmarks): Pick<Landmarks, "crotch" | "innerHem"> => {
  const [top, bottom] = [waist, hem].map(middleOf);
  const isAside = nearestOnSegment(read.crotch, top, bottom).gap > OFF_CENTRE * widthOf(waist);
  if (!isAside || distance(top, bottom) > LONG_LEGS * widthOf(waist)) return read;
  return { crotch: between(top, bottom, 0.85), innerHem: bothSides(() => bottom) };
};

const spreadLegs = (cloth: Cloth, { waist, hem }: Corners, landmarks: Landmarks, masks: Sides<Mask>): Sides<Rung[]> => {
  const reach = INSEAM_REACH * widthOf(waist);
  const fork = forkOf({ waist, hem }, landmarks);
  const seen = snap(cloth, fork.crotch, reach);
  const [top, bottom] = [middleOf(waist).y, cloth.mask.height];
  const crotch = {
    x: seen.x,
    y: clamp(Math.min(seen.y, top + LONGEST_RISE * widthOf(waist)), lerp(top, bottom, 0.08), lerp(top, bottom, 0.96)),
  };
  return bothSides((side) => {
    const corner = snap(cloth, fork.innerHem[side], reach);
    const innerHem = { x: corner.x, y: Math.max(corner.y, lerp(crotch.y, bottom, 0.25)) };
    const isLeg = (x: number, y: number): boolean =>
      cloth.covers(x, y) && sampleMask(masks[side], x, y) >= sampleMask(masks[otherSide(side)], x, y);
    const rise = distance(middleOf(waist), crotch);
    const onSide = between(waist[side], hem[side], rise / (rise + distance(crotch, innerHem)));
    // A leg that lies in a curve bulges far past the line from its waist to its hem.
    const away = direction(crotch, onSide);
    const hip = step(onSide, away, march(onSide, away, widthOf(waist), isLeg));
    return traceRungs([fitRung({ outer: hip, inner: crotch }, isLeg).outer, hem[side]], [crotch, innerHem], isLeg);
  });
};

/** Of legs that were laid with a bend, only the straight part is worn: stretched cloth shows less than a seam that curls. */
const aboveBend = (cloth: Cloth, { waist, legs }: Pair): Pair => {
  const down = across(direction(waist.right, waist.left));
  const { outer, inner } = endOfStraight(
    { outer: step(waist.left, down, widthOf(waist) / 4), inner: step(waist.right, down, widthOf(waist) / 4) },
    down,
    cloth.covers,
  );
  const hem = { left: outer, right: inner };
  // Two legs side by side are wider than their waist.
  if (spanDistance(waist, hem) > 0.7 * widthOf(waist) && widthOf(hem) < widthOf(waist))
    return foldedPair(cloth, { waist, hem });
  const straight = bothSides((side) => {
    const [thigh, below] = legs[side];
    const knee = endOfStraight(below, down, cloth.covers);
    const isEnough = distance(thigh.outer, knee.outer) > 0.4 * distance(thigh.outer, thigh.inner);
    const end = isEnough ? knee : beforeKink(legs[side]);
    return end ? traceRungs([thigh.outer, end.outer], [thigh.inner, end.inner], cloth.covers) : legs[side];
  });
  return { waist, legs: straight };
};

const waistFrontOf = (cloth: Cloth, waist: Span, seen: Point): Point => {
  const { x, y } = middleOf(waist);
  return snap(cloth, { x, y: Math.min(seen.y, y + DEEPEST_SAG * widthOf(waist)) }, 0);
};

export const findLower = async (models: Models, cloth: Cloth, hasLegs: boolean): Promise<LowerAnatomy> => {
  const { landmarks, maskOf, design } = await readParts(models, cloth.raster, wholeFrame(cloth.mask));
  const reach = CORNER_REACH * widthOf(landmarks.waist);
  const seen = [landmarks.waist, landmarks.outerHem].map((span) => bothSides((side) => snap(cloth, span[side], reach)));
  const [waist, hem] = stacked(seen, cloth.mask);
  const waistFront = waistFrontOf(cloth, waist, landmarks.waistFront);
  const panel = { shape: "lower", waist, waistFront, hem, ...(await design()) } as const;
  if (!hasLegs) return { ...panel, legs: null };

  const masks = bothSides((side) => maskOf(`${side}Leg`));
  if (isFolded(cloth, masks, panel)) return { ...panel, ...foldedPair(cloth, panel) };
  const legs = spreadLegs(cloth, panel, landmarks, masks);
  const isLong = spanDistance(waist, hem) > LONG_LEGS * widthOf(waist);
  const hasBend = isLong && SIDES.some((side) => isBent(legs[side], cloth.covers));
  return { ...panel, ...(hasBend ? aboveBend(cloth, { waist, legs }) : { legs }) };
};
