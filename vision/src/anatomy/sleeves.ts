import { bothSides, otherSide, SIDES } from "../geometry/point";
import { widthOf } from "../geometry/strip";
import { unionOf } from "../image/area";
import { createMask, sampleMask } from "../image/mask";
import type { UpperAnatomy } from "./anatomy";
import { type Cloth, snap } from "./cloth";
import { partMask } from "./partMask";
import type { Reading } from "./readParts";
import { traceRungs } from "./rungs";

/** As a share of the chest's width squared: anything smaller is a frill or a bound armhole. */
const SMALLEST_SLEEVE = 0.012;
/** A sleeve with less than this share of its twin's cloth is mostly behind the body or out of the photo. */
const LEAST_IN_SIGHT = 0.35;
/** As a share of the chest's width: a cuff farther than this from the outline lies on the body. */
const CUFF_REACH = 0.05;

type Armholes = Pick<UpperAnatomy, "shoulder" | "armpit">;
type Sleeves = Pick<UpperAnatomy, "sleeves" | "sleeveMask">;

export const noSleeves = ({ mask }: Cloth): Sleeves => ({
  sleeves: { left: null, right: null },
  sleeveMask: createMask(mask),
});

export const findSleeves = (cloth: Cloth, { landmarks, maskOf }: Reading, { shoulder, armpit }: Armholes): Sleeves => {
  const chest = widthOf(armpit);
  // A sleeve that the other one crosses is in two pieces.
  const found = bothSides((side) =>
    partMask(cloth, maskOf(`${side}Sleeve`), ({ area }, largest) => area > 0.15 * largest.area),
  );
  const hasSleeve = bothSides((side) => found[side].area > SMALLEST_SLEEVE * chest ** 2);
  const sleeves = bothSides((side) => {
    const { mask, area } = found[side];
    if (!hasSleeve[side] || area < LEAST_IN_SIGHT * found[otherSide(side)].area) return null;
    const [outerElbow, outerCuff, innerElbow, innerCuff] = (
      ["outerElbow", "outerCuff", "innerElbow", "innerCuff"] as const
    ).map((name) => snap(cloth, landmarks[name][side], CUFF_REACH * chest));
    const isSleeve = (x: number, y: number): boolean => cloth.covers(x, y) && sampleMask(mask, x, y) > 0.5;
    return traceRungs([shoulder[side], outerElbow, outerCuff], [armpit[side], innerElbow, innerCuff], isSleeve);
  });
  const masks = SIDES.filter((side) => hasSleeve[side]).map((side) => found[side].mask);
  return { sleeves, sleeveMask: unionOf(createMask(cloth.mask), ...masks) };
};
