import type { Kind } from "@penderie/core";

/** How well each kind of a group stands in for the others, from 0 to 1. The first group that holds both counts. */
const GROUPS: [kinship: number, ...kinds: Kind[]][] = [
  [0.85, "shirt", "blouse"],
  [0.85, "sweater", "sweatshirt", "longSleeveTop"],
  [0.8, "sweatshirt", "hoodie"],
  [0.8, "tShirt", "polo"],
  [0.8, "tShirt", "longSleeveTop", "blouse"],
  [0.85, "coat", "trenchCoat"],
  [0.7, "jacket", "leatherJacket", "denimJacket"],
  [0.85, "jeans", "trousers"],
  [0.8, "jeans", "trousers", "leggings"],
  [0.75, "joggers", "leggings"],
  [0.75, "flats", "dressShoes"],
];

export const kinship = (a: Kind, b: Kind): number =>
  a === b ? 1 : (GROUPS.find((group) => group.includes(a) && group.includes(b))?.[0] ?? 0);
