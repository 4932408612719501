import type { FixReason, GarmentFacts, Kind } from "@penderie/core";

/** How an outfit is worn. */
export type Fit = {
  /** In units, added to hems. */
  lengthen: number;
  /** Scales the room between body and cloth, and widens or narrows the cut with it. */
  room: number;
  isTucked: boolean;
  isOpen: boolean;
  /** Picks where the folds fall. */
  drape: number;
};

const THIN_TOPS: Kind[] = ["tShirt", "longSleeveTop", "tankTop", "polo", "shirt", "blouse"];

const WORN_TUCKED_WITH: Kind[] = ["skirt", "belt", "tie"];

const pieceOf = (outfit: GarmentFacts[], category: GarmentFacts["category"]): GarmentFacts | undefined =>
  outfit.find((facts) => facts.category === category);

const canTuck = (outfit: GarmentFacts[]): boolean =>
  Boolean(pieceOf(outfit, "top") && pieceOf(outfit, "bottom") && !pieceOf(outfit, "dress"));

/** An outer hangs open so that every chosen piece is seen. */
const usualFit = (outfit: GarmentFacts[], hasLowPrint: boolean): Fit => {
  const top = pieceOf(outfit, "top");
  const isThin = top !== undefined && THIN_TOPS.includes(top.kind) && top.hemLength !== "waist";
  // A waistband would cut through a low print, but a tunic that hung out would hide its skirt.
  const hangsOut = hasLowPrint && top?.hemLength === "hip";
  const isTucked = canTuck(outfit) && isThin && !hangsOut && outfit.some(({ kind }) => WORN_TUCKED_WITH.includes(kind));
  return {
    lengthen: 0,
    room: 1,
    isTucked,
    isOpen: Boolean(top ?? pieceOf(outfit, "dress") ?? pieceOf(outfit, "bottom")),
    drape: 0,
  };
};

export const fitFor = (outfit: GarmentFacts[], fix: FixReason | null, hasLowPrint = false): Fit => {
  const usual = usualFit(outfit, hasLowPrint);
  const changes: Record<FixReason, Partial<Fit>> = {
    anotherFit: { room: 1.35, lengthen: -0.06 },
    shorter: { lengthen: -0.14 },
    longer: { lengthen: 0.14 },
    tighter: { room: 0.3 },
    looser: { room: 2 },
    tuck: { isTucked: canTuck(outfit) && !usual.isTucked },
    outer: { isOpen: !usual.isOpen },
  };
  return fix ? { ...usual, drape: 17, ...changes[fix] } : usual;
};

export const fixReasonsFor = (outfit: GarmentFacts[]): FixReason[] => [
  "anotherFit",
  "shorter",
  "longer",
  "tighter",
  "looser",
  ...(canTuck(outfit) ? (["tuck"] as const) : []),
  ...(pieceOf(outfit, "outer") ? (["outer"] as const) : []),
];

/** How much wider than its photo the cloth is cut for this fit. */
export const cutFactor = ({ room }: Fit): number => 1 + 0.12 * (room - 1);
