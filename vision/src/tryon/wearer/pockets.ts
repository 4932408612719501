import type { GarmentFacts, Kind } from "@penderie/core";
import { headingAt, pathAt } from "../../geometry/path";
import { bothSides, direction, otherSide, outward, type Point, type Side, step } from "../../geometry/point";
import { clamp } from "../../geometry/scalar";
import { spanOf } from "../../geometry/strip";
import { armLine, elbowFor } from "../body/armPose";
import { type Arm, type Figure, outlineAt } from "../body/figure";
import type { PutOn } from "../cloth/dress";
import { addBulk } from "../cloth/hang";

const WITH_POCKETS: Kind[] = ["jeans", "trousers", "joggers", "shorts", "jumpsuit"];
const ON_THE_HANDS: Kind[] = ["bag", "gloves"];
/** The share of the arm that a sleeve must cover. A bare arm that ends in a pocket looks like a stump. */
const LONG_SLEEVE = 0.9;

// In units.
/** A wrist's height below the hip joint. It goes lower to pass a top's hem, and higher in a short jacket. */
const WRIST = { lowest: 0.04, inCoat: -0.06, highest: -0.3 };
/** How far below a waistband the wrist is, and how much deeper one hand of a pair goes than the other. */
const [BELOW_BAND, UNEVEN] = [0.15, 0.02];
/** How far below the hem of a top the middle of a trouser pocket's mouth is. */
const BELOW_HEM = 0.08;
/** How far the wrist lies inside the edge of the cloth. */
const INSET = { trousers: 0.05, coat: 0.06 };
/** How much of a hand shows above its pocket, and how much cloth it needs below that. */
const [SHOWN, DEPTH] = [{ inCoat: 0.01, least: 0.1, most: 0.13 }, 0.22];
/** A pocket's mouth: half its length, and how far it drops for each unit outward. */
const MOUTH = { half: 0.092, slant: 0.5 };

type Reach = { height: number; inset: number; shown: number };

const reachFor = ({ levels, unit }: Figure, worn: PutOn[], outfit: GarmentFacts[]): Reach | null => {
  const [top, outer] = (["top", "outer"] as const).map(
    (wanted) => ((worn.find(({ category }) => category === wanted)?.hem ?? 0) - levels.hip) / unit,
  );
  const mouth = Math.max(top, outer) + BELOW_HEM;
  const band = (worn.find(({ category }) => category === "bottom")?.outline[0].left.y ?? levels.waist) - levels.hip;
  if (outfit.some(({ kind }) => WITH_POCKETS.includes(kind)) && mouth < WRIST.lowest + SHOWN.most) {
    const height = clamp(Math.max(mouth - SHOWN.most, band / unit + BELOW_BAND), WRIST.highest, WRIST.lowest);
    return { height, inset: INSET.trousers, shown: Math.max(mouth - height, SHOWN.least) };
  }
  const height = Math.min(WRIST.inCoat, outer - DEPTH);
  return height > WRIST.highest ? { height, inset: INSET.coat, shown: SHOWN.inCoat } : null;
};

const armInPocket = (figure: Figure, side: Side, wrist: Point, shown: number): Arm => {
  const { unit } = figure;
  const axis = armLine(figure, side, [elbowFor(figure, side, wrist), wrist]);
  const middle = step(pathAt(axis, 1), headingAt(axis, 0.95), shown * unit);
  const along = direction({ x: 0, y: 0 }, { x: outward(side), y: MOUTH.slant });
  const [outer, inner] = [1, -1].map((way) => step(middle, along, way * MOUTH.half * unit));
  return { ...figure.arms[side], axis, realUntil: 0, pocket: spanOf(side, outer, inner) };
};

/** The figure with its hands in the pockets of the new clothes, or null if none goes into one. */
export const withHandsInPockets = (figure: Figure, worn: PutOn[], outfit: GarmentFacts[]): Figure | null => {
  const { arms, levels, unit } = figure;
  const reach = reachFor(figure, worn, outfit);
  if (!reach || !(arms.left.seeksPocket || arms.right.seeksPocket)) return null;
  const isSleeved = worn.some(({ sleeveReach }) => sleeveReach > LONG_SLEEVE);
  if (!isSleeved || outfit.some(({ kind }) => ON_THE_HANDS.includes(kind))) return null;
  const bulk = worn.map(({ outline }) => outline).reduce(addBulk, (y: number) => outlineAt(figure, y));
  const y = levels.hip + reach.height * unit;
  const edges = bulk(y + reach.shown * unit);
  const deeper = { left: 0, right: reach.shown > SHOWN.least + UNEVEN ? UNEVEN : 0 };
  const wrists = bothSides((side) => ({
    x: edges[side].x - outward(side) * reach.inset * unit,
    y: y + deeper[side] * unit + (edges[side].y - edges[otherSide(side)].y) / 2,
  }));
  return {
    ...figure,
    arms: bothSides((side) =>
      arms[side].seeksPocket ? armInPocket(figure, side, wrists[side], reach.shown - deeper[side]) : arms[side],
    ),
  };
};
