import {
  type Colour,
  type ColourName,
  type Kind,
  type KindName,
  KINDS_BY_CATEGORY,
  type Pattern,
  PATTERNS,
  type PieceName,
} from "@penderie/core";
import { indexOfLargest } from "../geometry/scalar";
import type { SeenPiece } from "../types";
import type { Traits } from "./likeness";
import { type Claim, HEELED, oddsOf } from "./odds";
import { lightnessOf } from "./tints";
import { traitsOf } from "./traitsOf";

/** A word, and what it says of a piece. */
type Word<Name> = [name: Name, claim: Claim];

/** Just above these odds, what is said of a worn piece is right about nine times in ten. */
const SURE_ENOUGH = { finerKind: 0.7, kind: 0.7, colour: 0.52, colourFamily: 0.7, multicolour: 0.7, pattern: 0.7 };
/** Below these odds a piece is called patterned, and its colour goes unsaid. */
const LEAST = { plain: 0.4, colour: 0.35 };

const FINER_KINDS: Word<KindName>[] = [
  ["heeledBoots", { kind: ["boots"], shoeCut: HEELED }],
  ["flatBoots", { kind: ["boots"], shoeCut: ["flatBoot", "flatShoe"] }],
  ["tallBoots", { kind: ["boots"], shoeCut: ["tallBoot"] }],
  ["flatSandals", { kind: ["sandals", "flats"], shoeCut: ["flatSandal", "backless"] }],
  ["miniSkirt", { kind: ["skirt"], hem: ["thigh"] }],
  ["longSkirt", { kind: ["skirt"], hem: ["calf", "ankle"] }],
  ["longDress", { kind: ["dress"], hem: ["calf", "ankle"] }],
];

/** The more exact come first. */
const BROADER_KINDS: Word<KindName>[] = [
  ["hat", { kind: KINDS_BY_CATEGORY.head }],
  ["shirt", { kind: ["shirt", "blouse"], sleeve: ["threeQuarter", "long"] }],
  ["sweater", { kind: ["sweater", "sweatshirt"] }],
  ["top", { kind: KINDS_BY_CATEGORY.top }],
  ["coat", { kind: ["coat", "trenchCoat"] }],
  ["jacket", { kind: ["jacket", "denimJacket", "leatherJacket", "blazer", "puffer"] }],
  ["jacket", { kind: KINDS_BY_CATEGORY.outer, hem: ["waist", "hip"] }],
  ["trousers", { kind: ["jeans", "trousers", "joggers", "leggings"] }],
  ["dress", { kind: KINDS_BY_CATEGORY.dress, hem: ["thigh", "knee", "calf"] }],
  ["heels", { kind: KINDS_BY_CATEGORY.shoes, shoeCut: HEELED }],
  ["shoes", { kind: KINDS_BY_CATEGORY.shoes }],
  ["bag", { kind: ["bag", "backpack"] }],
];

const COLOUR_FAMILIES: Word<ColourName>[] = [
  ["grey", { colour: ["grey", "lightGrey"] }],
  ["beige", { colour: ["beige", "cream", "tan"] }],
  ["brown", { colour: ["brown", "tan"] }],
  ["green", { colour: ["green", "olive"] }],
  ["blue", { colour: ["blue", "lightBlue", "navy"] }],
  ["red", { colour: ["red", "burgundy"] }],
];

/** The colours that light turns into one another, and the CIELAB lightness that bounds the word for them all. */
const DARK: Word<ColourName> = [
  "dark",
  { colour: ["black", "grey", "navy", "brown", "olive", "teal", "purple", "burgundy"] },
];
const PALE: Word<ColourName> = ["pale", { colour: ["white", "cream", "beige", "lightGrey", "lightBlue", "pink"] }];
const LIGHTNESS = { dark: 36, pale: 55 };

const firstSure = <Name>(words: Word<Name>[], traits: Traits, leastOdds: number): Word<Name> | undefined =>
  words.find(([, claim]) => oddsOf(claim, traits) >= leastOdds);

const kindWord = (kind: Kind, traits: Traits): Word<KindName> => {
  const words: Word<KindName>[] = [[kind, { kind: [kind] }], ...BROADER_KINDS];
  return (
    firstSure(FINER_KINDS, traits, SURE_ENOUGH.finerKind) ??
    firstSure(words, traits, SURE_ENOUGH.kind) ??
    words[indexOfLargest(words.map(([, claim]) => oddsOf(claim, traits)))]
  );
};

const namePattern = ({ pattern: odds }: Traits): Pattern => {
  if (odds[PATTERNS.indexOf("plain")] >= LEAST.plain) return "plain";
  return PATTERNS.find((_, place) => odds[place] >= SURE_ENOUGH.pattern) ?? "print";
};

const nameColour = (colour: Colour, traits: Traits, pattern: Pattern): ColourName | null => {
  const odds = oddsOf({ colour: [colour] }, traits);
  // Stripes of black and white are filed as multicolour, but nobody would call them that.
  if (colour === "multicolour") return pattern === "plain" && odds >= SURE_ENOUGH.multicolour ? colour : null;
  if (odds >= SURE_ENOUGH.colour) return colour;
  if (pattern !== "plain") return null;
  const words = [...COLOUR_FAMILIES];
  if (lightnessOf(traits) < LIGHTNESS.dark) words.push(DARK);
  if (lightnessOf(traits) > LIGHTNESS.pale) words.push(PALE);
  return firstSure(words, traits, SURE_ENOUGH.colourFamily)?.[0] ?? (odds >= LEAST.colour ? colour : null);
};

/** What to call a piece that is missing. Whatever is in doubt is said more generally, or not at all. */
export const namePiece = (piece: SeenPiece): Required<PieceName> => {
  const [{ kind, colour }, traits] = [piece.facts, traitsOf(piece)];
  const pattern = namePattern(traits);
  return { kind: kindWord(kind, traits)[0], colour: nameColour(colour, traits, pattern), pattern };
};

/** What must be true of a garment for it to go by a piece's name, or null if the name says too little for that. */
export const claimOfName = (piece: SeenPiece): Claim | null => {
  const { colour, pattern } = namePiece(piece);
  const [, claim] = kindWord(piece.facts.kind, traitsOf(piece));
  if (colour) return { ...claim, colour: [piece.facts.colour], pattern: [pattern] };
  return pattern === "stripes" || pattern === "check" ? { ...claim, pattern: [pattern] } : null;
};
