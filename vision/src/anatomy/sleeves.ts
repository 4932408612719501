import type { GarmentFacts, SleeveLength } from "@penderie/core";
import { headingAt, pathAt, pathLength } from "../geometry/path";
import { across, between, bothSides, dot, otherSide, outward, type Side, SIDES, subtract } from "../geometry/point";
import { median } from "../geometry/scalar";
import { spanAt, widthOf } from "../geometry/strip";
import { unionOf } from "../image/area";
import { createMask, sampleMask } from "../image/mask";
import type { Body, Rung, UpperAnatomy } from "./anatomy";
import { type Cloth, snap } from "./cloth";
import { partMask } from "./partMask";
import type { Reading } from "./readParts";
import { traceRungs } from "./rungs";

/** As a share of the chest's width squared: anything smaller is a frill or a bound armhole. */
const SMALLEST_SLEEVE = 0.012;
/** A sleeve with less than these shares of its twin's cloth or length is folded, bunched, or partly out of sight. */
const LEAST_OF_TWIN = { cloth: 0.66, length: 0.82 };
/** A sleeve that is bent square has this share of its cloth spoilt by the creases and the turned weave. */
const SPOILT_BY_BEND = 0.5;
/** As a share of the chest's width: a cuff farther than this from the outline lies on the body. */
const CUFF_REACH = 0.05;
/** As a share of the chest's width: a T-shirt whose armholes both curve in this far is a tank top. */
const SHALLOWEST_SCOOP = 0.03;

type Sleeves = Pick<UpperAnatomy, "sleeves" | "hidesSleeves" | "sleeveMask">;

/** How long a traced sleeve is, and how much good cloth it offers. One that crosses the body is twisted at its top. */
const appraise = (rungs: Rung[], side: Side): typeof LEAST_OF_TWIN => {
  const axis = rungs.map(({ outer, inner }) => between(outer, inner));
  const widths = rungs.map(({ outer, inner }, at) =>
    Math.abs(dot(subtract(outer, inner), across(headingAt(axis, at / (rungs.length - 1))))),
  );
  const bend = 1 - dot(headingAt(axis, 0.25), headingAt(axis, 0.8));
  const length = pathLength(axis);
  const crossing = (outward(side) * (rungs[0].inner.x - pathAt(axis, 1).x)) / length;
  return { length, cloth: length * median(widths) * (1 - Math.max(SPOILT_BY_BEND * bend, crossing)) };
};

const isPoorer = (rungs: Rung[], twinRungs: Rung[], side: Side): boolean => {
  const [own, twin] = [appraise(rungs, side), appraise(twinRungs, otherSide(side))];
  return own.cloth < (own.length < LEAST_OF_TWIN.length * twin.length ? 1 : LEAST_OF_TWIN.cloth) * twin.cloth;
};

const isScooped = ({ covers }: Cloth, { shoulder, armpit }: Body, side: Side): boolean => {
  const row = spanAt([shoulder, armpit], 0.6);
  const { x, y } = between(row[side], row[otherSide(side)], SHALLOWEST_SCOOP);
  return !covers(x, y);
};

/** Sleeves that are tucked out of sight, or are only caps, are cut from the side of the body. */
const alongBody = ({ shoulder, armpit, hem }: Body, length: SleeveLength): Rung[] => {
  const rows =
    length === "short" ? [0.1, 0.5].map((v) => spanAt([shoulder, armpit], v)) : [spanAt([shoulder, armpit], 0.3), hem];
  return rows.map(({ left, right }) => ({ outer: between(left, right, 0.02), inner: between(left, right, 0.2) }));
};

export const noSleeves = ({ mask }: Cloth): Sleeves => ({
  sleeves: { left: null, right: null },
  hidesSleeves: false,
  sleeveMask: createMask(mask),
});

export const findSleeves = (
  cloth: Cloth,
  { landmarks, maskOf }: Reading,
  body: Body,
  { kind, sleeveLength: length }: GarmentFacts,
): Sleeves => {
  const { shoulder, armpit } = body;
  const chest = widthOf(armpit);
  // A sleeve that the other one crosses is in two pieces.
  const found = bothSides((side) =>
    partMask(cloth, maskOf(`${side}Sleeve`), ({ area }, largest) => area > 0.15 * largest.area),
  );
  const hasSleeve = bothSides((side) => found[side].area > SMALLEST_SLEEVE * chest ** 2);
  const isTankTop = kind === "tShirt" && length === "short" && SIDES.every((side) => isScooped(cloth, body, side));
  if (length && !isTankTop && !hasSleeve.left && !hasSleeve.right)
    return { ...noSleeves(cloth), sleeves: { left: alongBody(body, length), right: null }, hidesSleeves: true };
  const traced = bothSides((side) => {
    if (!hasSleeve[side]) return null;
    const { mask } = found[side];
    const [outerElbow, outerCuff, innerElbow, innerCuff] = (
      ["outerElbow", "outerCuff", "innerElbow", "innerCuff"] as const
    ).map((name) => snap(cloth, landmarks[name][side], CUFF_REACH * chest));
    const isSleeve = (x: number, y: number): boolean => cloth.covers(x, y) && sampleMask(mask, x, y) > 0.5;
    return traceRungs([shoulder[side], outerElbow, outerCuff], [armpit[side], innerElbow, innerCuff], isSleeve);
  });
  const sleeves = bothSides((side) => {
    const [own, twin] = [traced[side], traced[otherSide(side)]];
    return own && twin && isPoorer(own, twin, side) ? null : own;
  });
  const masks = SIDES.filter((side) => hasSleeve[side]).map((side) => found[side].mask);
  return { sleeves, hidesSleeves: false, sleeveMask: unionOf(createMask(cloth.mask), ...masks) };
};
