import {
  type Colour,
  COLOURS,
  type GarmentFacts,
  type Kind,
  type KindName,
  KINDS,
  type Pattern,
  PATTERNS,
  type PieceName,
} from "@penderie/core";
import type { SeenPiece } from "../types";
import { type Traits, unpackLikeness } from "./likeness";
import { lightnessOf } from "./tints";

/** Just above these odds, what is said of a worn piece is right nine times in ten. */
const SURE_ENOUGH = { kind: 0.7, colour: 0.6, pattern: 0.7 };
const LEAST_PLAIN = 0.4;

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

/** The colours that light turns into one another, and the CIELAB lightness that bounds the word for them all. */
const DARK: Colour[] = ["black", "grey", "navy", "brown", "olive", "teal", "purple", "burgundy"];
const PALE: Colour[] = ["white", "cream", "beige", "lightGrey", "lightBlue", "pink"];
const LIGHTNESS = { dark: 33, pale: 62 };

const nameKind = ({ category, kind }: GarmentFacts, traits: Traits): KindName => {
  if (traits.kind[KINDS.indexOf(kind)] >= SURE_ENOUGH.kind) return kind;
  return category === "top" || category === "shoes" ? category : (MORE_GENERAL[kind] ?? kind);
};

const namePattern = ({ pattern: odds }: Traits): Pattern => {
  if (odds[PATTERNS.indexOf("plain")] >= LEAST_PLAIN) return "plain";
  return PATTERNS.find((_, place) => odds[place] >= SURE_ENOUGH.pattern) ?? "print";
};

const nameColour = ({ colour }: GarmentFacts, traits: Traits, pattern: Pattern): PieceName["colour"] => {
  const isSure = traits.colour[COLOURS.indexOf(colour)] >= SURE_ENOUGH.colour;
  // Stripes of black and white are filed as multicolour, but nobody would call them that.
  if (pattern !== "plain") return isSure && colour !== "multicolour" ? colour : null;
  if (isSure) return colour;
  if (DARK.includes(colour) && lightnessOf(traits) < LIGHTNESS.dark) return "dark";
  return PALE.includes(colour) && lightnessOf(traits) > LIGHTNESS.pale ? "pale" : colour;
};

/** What to call a piece that is missing. Whatever is in doubt is said more generally, or not at all. */
export const namePiece = ({ facts, likeness }: SeenPiece): Required<PieceName> => {
  const traits = unpackLikeness(likeness);
  const pattern = namePattern(traits);
  return { kind: nameKind(facts, traits), colour: nameColour(facts, traits, pattern), pattern };
};
