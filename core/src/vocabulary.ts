export const CATEGORIES = ["head", "top", "outer", "bottom", "dress", "shoes", "accessory"] as const;
export type Category = (typeof CATEGORIES)[number];

export const KINDS_BY_CATEGORY = {
  head: ["cap", "beanie", "hat"],
  top: ["tShirt", "longSleeveTop", "tankTop", "polo", "shirt", "blouse", "sweater", "sweatshirt", "hoodie"],
  outer: ["jacket", "denimJacket", "leatherJacket", "blazer", "cardigan", "coat", "trenchCoat", "puffer", "gilet"],
  bottom: ["jeans", "trousers", "joggers", "leggings", "shorts", "skirt"],
  dress: ["dress", "jumpsuit"],
  shoes: ["trainers", "boots", "sandals", "heels", "flats", "dressShoes"],
  accessory: ["bag", "backpack", "belt", "scarf", "tie", "glasses", "necklace", "watch", "gloves"],
} as const satisfies Record<Category, readonly string[]>;
export type Kind = (typeof KINDS_BY_CATEGORY)[Category][number];
export const KINDS: readonly Kind[] = CATEGORIES.flatMap((category) => KINDS_BY_CATEGORY[category]);

/** These say why a piece is missing although its kind is owned. */
const FINER_KINDS = [
  "heeledBoots",
  "flatBoots",
  "tallBoots",
  "flatSandals",
  "miniSkirt",
  "longSkirt",
  "longDress",
] as const;
/** What a piece can be called. Two categories have no kind that covers the rest, so their own name is the general one. */
export const KIND_NAMES = [...KINDS, "top", "shoes", ...FINER_KINDS] as const;
export type KindName = (typeof KIND_NAMES)[number];

export const CATEGORY_OF_KIND = Object.fromEntries(
  CATEGORIES.flatMap((category) => KINDS_BY_CATEGORY[category].map((kind) => [kind, category])),
) as Record<Kind, Category>;

export const COLOURS = [
  "black",
  "grey",
  "lightGrey",
  "white",
  "cream",
  "beige",
  "tan",
  "brown",
  "olive",
  "green",
  "teal",
  "lightBlue",
  "blue",
  "navy",
  "purple",
  "pink",
  "red",
  "burgundy",
  "orange",
  "yellow",
  "multicolour",
] as const;
export type Colour = (typeof COLOURS)[number];

/** What a piece's colour can be called. The last two stand in when only its lightness is sure. */
export const COLOUR_NAMES = [...COLOURS, "dark", "pale"] as const;
export type ColourName = (typeof COLOUR_NAMES)[number];

/** A print covers the cloth, and a graphic is one picture or slogan on it. */
export const PATTERNS = ["plain", "stripes", "check", "print", "graphic"] as const;
export type Pattern = (typeof PATTERNS)[number];

export const STYLES = ["casual", "smart", "elegant", "sporty", "outdoor"] as const;
export type Style = (typeof STYLES)[number];

export const SLEEVE_LENGTHS = ["sleeveless", "short", "threeQuarter", "long"] as const;
export type SleeveLength = (typeof SLEEVE_LENGTHS)[number];

/** Where on the body a piece ends: a crop top at the waist, a mini skirt or shorts at the thigh, a midi at the calf. */
export const HEM_LENGTHS = ["waist", "hip", "thigh", "knee", "calf", "ankle"] as const;
export type HemLength = (typeof HEM_LENGTHS)[number];

export const HEM_LENGTHS_BY_CATEGORY: Record<Category, readonly HemLength[]> = {
  head: [],
  top: ["waist", "hip", "thigh"],
  outer: ["waist", "hip", "thigh", "knee", "calf"],
  bottom: ["thigh", "knee", "calf", "ankle"],
  dress: ["thigh", "knee", "calf", "ankle"],
  shoes: [],
  accessory: [],
};

export const hasSleeves = (category: Category): boolean => ["top", "outer", "dress"].includes(category);

/** Clothing is draped on the body; the other categories are put on it as they are. */
export const isClothing = (category: Category): boolean => hasSleeves(category) || category === "bottom";

export const FIX_REASONS = ["anotherFit", "shorter", "longer", "tighter", "looser", "tuck", "outer"] as const;
export type FixReason = (typeof FIX_REASONS)[number];
