import { type Category, type Kind, KINDS, KINDS_BY_CATEGORY } from "@penderie/core";
import { type Description, describeInPlace } from "../garment/describe";
import type { Outline } from "../garment/squares";
import type { Raster } from "../image/raster";
import type { Models } from "../models/runtime";
import type { Part } from "../person/person";
import type { SeenPiece } from "../types";
import { dot, unpackLikeness } from "./likeness";
import { divideOutline, joinOutlines } from "./outlines";
import { colourDistance } from "./tints";

/** What the person head takes for one piece. */
type Worn = Outline & { part: Part; category: Category };
type Filed = Outline & Description & { part: Part };

const LEAST_ACCESSORY = 0.4;
/** Below these odds of being a garment, a bottom is a pair of tights. */
const LEAST_BOTTOM = 0.5;

const KINDS_OF_PART: Partial<Record<Part, readonly Kind[]>> = {
  head: KINDS_BY_CATEGORY.head,
  bag: ["bag", "backpack"],
  neckwear: ["scarf", "tie"],
  belt: ["belt"],
  glasses: ["glasses"],
};

/**
 * The parts that the person head can make out of one garment, the odds of one piece from which they are joined, and its
 * category if that follows. A black dress under a black coat is common, so those two need the most.
 */
const HALVES: [Part, Part, leastOdds: number, Category?][] = [
  ["top", "outer", 0.5],
  ["top", "bottom", 0.6, "dress"],
  ["dress", "bottom", 0.4, "dress"],
  ["dress", "outer", 0.7],
];
/** How far apart two parts of one garment can be in CIELAB units, and the least odds that their patterns agree. */
const ONE_CLOTH = { colours: 6, patterns: 0.4 };
/** From these odds of being one piece, a dress or coat is left whole. */
const ONE_PIECE = 0.6;

/** Under a dress they are no piece. Under a long top or a coat, leggings will do for them. */
const areTights = ({ part, isGarment, facts }: Filed, outfit: Filed[]): boolean =>
  part === "bottom" &&
  (facts.kind === "leggings" ? outfit.some((other) => other.facts.category === "dress") : isGarment < LEAST_BOTTOM);

/** Hair, a collar or a fold can pass for an accessory, so one counts only if it also looks like what is worn there. */
const fitsItsPart = ({ facts: { kind }, likeness, part }: Filed): boolean => {
  const kinds = KINDS_OF_PART[part];
  return !kinds || (kinds.includes(kind) && unpackLikeness(likeness).kind[KINDS.indexOf(kind)] >= LEAST_ACCESSORY);
};

const areOfOneColour = ([a, b]: Description[]): boolean =>
  colourDistance(unpackLikeness(a.likeness), unpackLikeness(b.likeness)) < ONE_CLOTH.colours;

const areOfOnePattern = ([a, b]: Description[]): boolean =>
  dot(unpackLikeness(a.likeness).pattern, unpackLikeness(b.likeness).pattern) > ONE_CLOTH.patterns;

/** A dress or a coat, or the two pieces above and below the waist that were taken for one. */
const divide = async (models: Models, photo: Raster, whole: Filed): Promise<Description[]> => {
  // If little of its upper half shows, a dress is filed as a skirt, which would leave the outfit without a top.
  const isSkirt = whole.facts.category === "bottom";
  if (!isSkirt && whole.isOnePiece >= ONE_PIECE) return [whole];
  const [upper, lower] = await divideOutline(photo, whole);
  const top = await describeInPlace(models, photo, upper, whole.part === "outer" ? "outer" : "top");
  const bottom = await describeInPlace(models, photo, lower, "bottom");
  const lookTheParts = ["top", "outer"].includes(top.facts.category) && bottom.facts.category === "bottom";
  return lookTheParts && (isSkirt || !areOfOneColour([top, bottom])) ? [top, bottom] : [whole];
};

/** A dress over trousers is a long top. With no bottom in sight, or only leggings below a coat, either may hold one. */
const recount = async (models: Models, photo: Raster, piece: Filed, outfit: Filed[]): Promise<Description[]> => {
  const [isDress, isOuter] = [piece.part === "dress", piece.part === "outer"];
  const others = outfit.filter((other) => other !== piece && !(isOuter && other.facts.kind === "leggings"));
  const isWornWith = (category: Category): boolean => others.some(({ facts }) => facts.category === category);
  if (isWornWith("bottom")) return [isDress ? await describeInPlace(models, photo, piece, "top") : piece];
  return (isDress && !isWornWith("top")) || (isOuter && !isWornWith("dress")) ? divide(models, photo, piece) : [piece];
};

/** Two neighbours of one cloth are read again under one outline, which tells whether they are one garment. */
const rejoin = async (models: Models, photo: Raster, found: Filed[]): Promise<Filed[]> => {
  let pieces = found;
  for (const [part, neighbour, leastOdds, category] of HALVES) {
    const halves = pieces.filter((piece) => piece.part === part || piece.part === neighbour);
    if (halves.length < 2 || !areOfOneColour(halves) || !areOfOnePattern(halves)) continue;
    const outline = joinOutlines(halves);
    const whole = { ...outline, ...(await describeInPlace(models, photo, outline, category)), part };
    if (whole.isOnePiece >= leastOdds) pieces = [...pieces.filter((piece) => !halves.includes(piece)), whole];
  }
  return pieces;
};

/** Files what the person head found, without what is no piece, and joined or divided where it miscounted. */
export const fileOutfit = async (models: Models, photo: Raster, found: Worn[]): Promise<SeenPiece[]> => {
  const filed: Filed[] = [];
  for (const worn of found) filed.push({ ...worn, ...(await describeInPlace(models, photo, worn, worn.category)) });
  const kept = filed.filter((piece) => fitsItsPart(piece) && !areTights(piece, filed));
  const pieces = await rejoin(models, photo, kept);
  const outfit: Description[] = [];
  for (const piece of pieces) outfit.push(...(await recount(models, photo, piece, pieces)));
  const hasOuter = outfit.some(({ facts }) => facts.category === "outer");
  return outfit.map(({ facts, likeness }) => ({
    facts,
    likeness,
    isCovered: hasOuter && (facts.category === "top" || facts.category === "dress"),
  }));
};
