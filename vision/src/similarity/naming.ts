import { type Kind, KINDS } from "@penderie/core";
import type { SeenPiece } from "../types";
import { unpackLikeness } from "./likeness";

/** Two categories have no kind that covers the rest, so the category's own name is the general one. */
export type KindName = Kind | "top" | "shoes";

/** Below these odds a kind is wrong about one time in three. */
const SURE_ENOUGH = 0.6;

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
