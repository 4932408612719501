import type { Category, GarmentFacts } from "@penderie/core";
import { lerp } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import { type Figure, outlineAt } from "../body/figure";
import type { Gathered } from "./bodice";
import type { Clothing } from "./clothing";
import type { Draped, Form, Hung } from "./draped";
import type { Fit } from "./fit";
import { addBulk } from "./hang";
import { hemRange } from "./hem";
import { drapeSkirt } from "./skirt";
import { drapeTrousers } from "./trousers/trousers";
import { drapeUpper } from "./upper";

export type Worn = Draped & { id: string; category: Category };
export type PutOn = Hung & Pick<Worn, "id" | "category">;

const INNERMOST_FIRST: Category[] = ["bottom", "dress", "top", "outer"];

/** In units: how much of a short skirt or shorts shows under a tunic, and under any other top. */
const LEAST_SHOWN = { tunic: 0.24, top: 0.32 };

/** An outer with legs is worn as a jumpsuit is, and to the ankles. */
export const isSnowsuit = ({ anatomy, facts }: Pick<Clothing, "anatomy" | "facts">): boolean =>
  facts.category === "outer" && anatomy.shape === "upper" && Boolean(anatomy.trousers);

const drape = (piece: Clothing, form: Form, gathered: Gathered): Hung => {
  const { anatomy } = piece;
  if (anatomy.shape === "lower") {
    const { legs } = anatomy;
    return legs ? drapeTrousers(piece, { ...anatomy, legs }, form) : drapeSkirt({ ...piece, anatomy }, form);
  }
  if (!anatomy.trousers) return drapeUpper({ ...piece, anatomy }, form, gathered);

  // A jumpsuit is a top gathered into trousers of the same cloth.
  const { waist } = anatomy.trousers;
  const facts: GarmentFacts = isSnowsuit(piece)
    ? { ...piece.facts, category: "dress", hemLength: "ankle" }
    : piece.facts;
  const legs = drapeTrousers({ ...piece, facts }, { ...anatomy.trousers, waistFront: middleOf(waist) }, form);
  const top = drapeUpper({ ...piece, anatomy: { ...anatomy, hem: waist } }, form, {
    at: middleOf(legs.outline[0]).y,
    isCutThere: true,
  });
  return { ...top, front: [...top.front, ...legs.front], hem: legs.hem };
};

const putOn = (piece: Clothing, form: Form, gathered: Gathered = null): PutOn => ({
  ...drape(piece, form, gathered),
  id: piece.id,
  category: isSnowsuit(piece) ? "dress" : piece.facts.category,
});

/** A hood is pulled out over an outer that has none of its own. */
const withHoodOut = (worn: PutOn[]): PutOn[] => {
  if (worn.at(-1)?.category !== "outer") return worn;
  const hood = worn.findLast((piece) => piece.hood.length > 0)?.hood ?? [];
  return worn.map((piece, at) => ({
    ...piece,
    front: [...piece.front.filter((panel) => !hood.includes(panel)), ...(at === worn.length - 1 ? hood : [])],
  }));
};

/** Puts each piece on over the ones before it, and returns them from back to front. */
export const dress = (figure: Figure, pieces: Clothing[], fit: Fit): PutOn[] => {
  const bare: Form = { figure, fit, bulk: (y) => outlineAt(figure, y), lowestHem: Infinity, heldTo: 0 };
  const worn: PutOn[] = [];
  const over = (under: PutOn[]): Form => ({
    ...bare,
    bulk: under.reduce((bulk, { outline }) => addBulk(bulk, outline), bare.bulk),
  });
  const inOrder = INNERMOST_FIRST.flatMap((category) => pieces.find(({ facts }) => facts.category === category) ?? []);
  const suit = inOrder.find(isSnowsuit);
  if (suit) {
    // All else goes inside it, and shows only at its open chest.
    const tucked = { at: lerp(figure.levels.waist, figure.levels.hip, 0.5), isCutThere: false };
    const inside = inOrder.filter(({ facts }) => facts.category === "top" || facts.category === "dress");
    const under = inside.map((piece) => putOn(piece, { ...bare, heldTo: Infinity }, tucked));
    const isOpen = fit.isOpen && under.length > 0;
    return withHoodOut([...under, putOn(suit, { ...over(under), fit: { ...fit, isOpen } })]);
  }
  for (const [at, piece] of inOrder.entries()) {
    const { category } = piece.facts;
    if (category === "top" && fit.isTucked) {
      const band = middleOf(worn[0].outline[0]).y;
      worn.unshift(putOn(piece, bare, { at: band, isCutThere: false }));
    } else {
      const shown = LEAST_SHOWN[piece.facts.hemLength === "thigh" ? "tunic" : "top"];
      const lowestHem = category === "top" && worn.length ? worn[0].hem - shown * figure.unit : Infinity;
      const later = inOrder.slice(at + 1).filter(({ facts }) => facts.category !== "top" || !fit.isTucked);
      const heldTo = Math.max(
        0,
        ...later.map(({ facts }) => (category === "top" ? Infinity : hemRange(figure, facts)[1])),
      );
      worn.push(putOn(piece, { ...over(worn), lowestHem, heldTo }));
    }
  }
  return withHoodOut(worn);
};

export const setSleeves = (pieces: PutOn[], posed: Figure): Worn[] =>
  pieces.map(({ sleevesOn, ...piece }) => {
    const { sleeves, underarms } = sleevesOn?.(posed) ?? { sleeves: null, underarms: [] };
    return { ...piece, sleeves, back: [...piece.back, ...underarms] };
  });
