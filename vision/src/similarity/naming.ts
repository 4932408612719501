import { type Kind, type KindName, KINDS } from "@penderie/core";
import type { SeenPiece } from "../types";
import { unpackLikeness } from "./likeness";

/** Below these odds the kind of a worn piece is wrong one time in four, and above them one in twenty-five. */
const SURE_ENOUGH = 0.7;

const MORE_GENERAL: Partial<Record<Kind, Kind>> = {
  denimJacket: "jacket",
  leatherJacket: "jacket",
  blazer: "jacket",
  puffer: "jacket",
  trenchCoat: "coat",
  jeans: "trousers",
  joggers: "trousers",
  leggings: "trousers",
  beanie: "hat",
  cap: "hat",
  backpack: "bag",
};

/** What to call a piece that is missing: its kind, or something more general when that is in doubt. */
export const nameKind = ({ facts: { category, kind }, likeness }: SeenPiece): KindName => {
  if (unpackLikeness(likeness).kind[KINDS.indexOf(kind)] >= SURE_ENOUGH) return kind;
  return category === "top" || category === "shoes" ? category : (MORE_GENERAL[kind] ?? kind);
};
