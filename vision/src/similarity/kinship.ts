import type { Kind } from "@penderie/core";

/** How well each kind of a group stands in for the others, from 0 to 1. The first group that holds both counts. */
const GROUPS: [kinship: number, ...kinds: Kind[]][] = [
  [0.85, "shirt", "blouse"],
  [0.8, "sweater", "sweatshirt", "longSleeveTop"],
  [0.8, "sweatshirt", "hoodie"],
  [0.75, "tShirt", "polo"],
  [0.75, "tShirt", "longSleeveTop", "blouse"],
  [0.7, "tShirt", "tankTop", "blouse"],
  [0.6, "shirt", "polo"],
  [0.6, "sweater", "hoodie"],
  [0.85, "coat", "trenchCoat"],
  [0.75, "jacket", "leatherJacket", "denimJacket"],
  [0.65, "jacket", "puffer", "coat"],
  [0.65, "jacket", "blazer"],
  [0.6, "cardigan", "blazer"],
  [0.8, "jeans", "trousers"],
  [0.7, "trousers", "joggers", "leggings"],
  [0.7, "jeans", "leggings"],
  [0.65, "heels", "sandals"],
  [0.65, "flats", "dressShoes"],
  [0.6, "flats", "heels", "sandals"],
  [0.6, "boots", "dressShoes"],
  [0.6, "bag", "backpack"],
];

export const kinship = (a: Kind, b: Kind): number =>
  a === b ? 1 : (GROUPS.find((group) => group.includes(a) && group.includes(b))?.[0] ?? 0);
