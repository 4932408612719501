import type { GarmentFacts, Kind } from "@penderie/core";
import { bothSides, otherSide, outward, type Point, type Side, SIDES } from "../../../geometry/point";
import { clamp } from "../../../geometry/scalar";
import { outwardShare, patchOf, spanOf } from "../../../geometry/strip";
import { armLine, elbowFor } from "../../body/arms/armPose";
import { type Arm, type Figure, limbSpanAt, outlineAt } from "../../body/figure";
import { bareHand, HAND } from "../../body/skin/skinShapes";
import type { PutOn } from "../../cloth/dress";
import { addBulk } from "../../cloth/hang";

const WITH_POCKETS: Kind[] = ["jeans", "trousers", "joggers", "shorts", "jumpsuit"];
const ON_THE_HANDS: Kind[] = ["bag", "gloves"];

// In units.
/** A wrist's height below the hip joint. It goes lower to pass a top's hem, and higher in a short jacket. */
const WRIST = { lowest: 0.05, inCoat: -0.1, highest: -0.21 };
/** How far below a waistband the wrist is, and how much deeper one hand of a pair goes than the other. */
const [BELOW_BAND, UNEVEN] = [0.12, 0.02];
/** How far below the hem of a top the middle of a trouser pocket's mouth is. */
const BELOW_HEM = 0.08;
/** How far the wrist lies inside the edge of the cloth. */
const INSET = { trousers: 0.055, coat: 0.06 };
/** How much of a hand shows above its pocket, and how much cloth it needs below the wrist. */
const [SHOWN, DEPTH] = [0.12, { coat: 0.29, shorts: 0.38 }];
/** A wrist that went to a pocket in the photo: how far it lies inside its elbow, and between which heights over the hip. */
const REACHING_IN = { slant: 0.025, lowest: -0.03, highest: 0.4 };

type Reach = { height: number; inset: number };

const reachFor = ({ levels, unit }: Figure, worn: PutOn[], outfit: GarmentFacts[]): Reach | null => {
  const [top, outer, bottom, dress] = (["top", "outer", "bottom", "dress"] as const).map(
    (wanted) => ((worn.find(({ category }) => category === wanted)?.hem ?? 0) - levels.hip) / unit,
  );
  const pastHems = Math.max(top, outer) + BELOW_HEM - SHOWN;
  const band = (worn.find(({ category }) => category === "bottom")?.outline[0].left.y ?? levels.waist) - levels.hip;
  if (outfit.some(({ kind }) => WITH_POCKETS.includes(kind)) && pastHems < WRIST.lowest) {
    const height = clamp(Math.max(pastHems, band / unit + BELOW_BAND), WRIST.highest, WRIST.lowest);
    if (Math.max(bottom, dress) - height > DEPTH.shorts) return { height, inset: INSET.trousers };
  }
  const height = Math.min(WRIST.inCoat, outer - DEPTH.coat);
  return height > WRIST.highest ? { height, inset: INSET.coat } : null;
};

/** A hand that hung in a long cuff, a glove or behind a bag was hidden too. */
const reachedIn = ({ pose: { elbow, wrist }, levels, unit }: Figure, side: Side): boolean => {
  const height = (levels.hip - wrist[side].y) / unit;
  const slant = (outward(side) * (elbow[side].x - wrist[side].x)) / unit;
  return slant > REACHING_IN.slant && height > REACHING_IN.lowest && height < REACHING_IN.highest;
};

const armInPocket = (figure: Figure, side: Side, wrist: Point): Arm => {
  const arm = {
    ...figure.arms[side],
    axis: armLine(figure, side, [elbowFor(figure, side, wrist), wrist]),
    realUntil: 0,
  };
  const reachingIn = { ...arm, pocket: limbSpanAt(arm, 1) };
  const hand = patchOf(bareHand({ ...figure, arms: { ...figure.arms, [side]: reachingIn } }, side));
  const [inner, outer] = HAND.pocket.map(({ x, y }) => hand(outwardShare(side, x / HAND.width), y / HAND.height));
  return { ...arm, pocket: spanOf(side, outer, inner) };
};

/** The figure with its hands in the pockets of the new clothes, or null if none goes into one. */
export const withHandsInPockets = (figure: Figure, worn: PutOn[], outfit: GarmentFacts[]): Figure | null => {
  const { arms, levels, unit } = figure;
  const reach = reachFor(figure, worn, outfit);
  if (!reach || !SIDES.some((side) => arms[side].seeksPocket && reachedIn(figure, side))) return null;
  const keepsOwnArms = !worn.some(({ category, sleeveReach }) => sleeveReach || ["top", "dress"].includes(category));
  if (keepsOwnArms || outfit.some(({ kind }) => ON_THE_HANDS.includes(kind))) return null;
  const bulk = worn.map(({ outline }) => outline).reduce(addBulk, (y: number) => outlineAt(figure, y));
  const y = levels.hip + reach.height * unit;
  const edges = bulk(y + SHOWN * unit);
  const wrists = bothSides((side) => ({
    x: edges[side].x - outward(side) * reach.inset * unit,
    y: y + Number(side === "right") * UNEVEN * unit + (edges[side].y - edges[otherSide(side)].y) / 2,
  }));
  return {
    ...figure,
    arms: bothSides((side) => (arms[side].seeksPocket ? armInPocket(figure, side, wrists[side]) : arms[side])),
  };
};
