import type { Garment } from "../contract";
import type { Category } from "../vocabulary";
import type { Climate } from "./climate";
import { keyOfPieces, missingEssentials, outfitKey, type Essential } from "./outfit";

export type DicePiece = Pick<Garment, "id" | "category" | "warmth">;

export type Throw = {
  /** The ready garments, in any order. */
  garments: readonly DicePiece[];
  climate: Climate;
  /** The same seed gives the same outfit. */
  seed: string;
  /** Rows to leave as they are. Only an optional row can be locked empty. */
  locked?: Partial<Record<Category, readonly DicePiece[]>>;
  /** Outfits not to repeat, if another is possible. */
  avoid?: readonly (readonly string[])[];
  /** Pieces to pick only where a row has no other. */
  resting?: ReadonlySet<string>;
};

export type Roll =
  | { isPossible: false; missing: Essential[] }
  | {
      isPossible: true;
      /** The top or dress comes first. */
      garmentIds: string[];
      /** Rows that had nothing of the right warmth and got the nearest. */
      stretched: Category[];
      lacksOuter: boolean;
    };

const WARMTH_TOLERANCE = 1;

/** Steps of warmth beyond what suits the day. */
const misfit = (piece: DicePiece, { warmth }: Climate): number =>
  Math.max(0, Math.abs(piece.warmth - warmth) - WARMTH_TOLERANCE);

export const suitsClimate = (piece: DicePiece, climate: Climate): boolean => misfit(piece, climate) === 0;

const leastMisfit = (pieces: readonly DicePiece[], climate: Climate): number =>
  pieces.reduce((least, piece) => Math.min(least, misfit(piece, climate)), Infinity);

/** Those that suit the day or, when none does, those that come nearest. */
const bestSuited = (pieces: readonly DicePiece[], climate: Climate): DicePiece[] => {
  const least = leastMisfit(pieces, climate);
  return pieces.filter((piece) => misfit(piece, climate) === least);
};

/**
 * A lot from 0 to 1, hashed from the text. Each piece draws its own, so that the server and every device pick alike
 * in whatever order they hold the wardrobe.
 */
const drawLot = (text: string): number => {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x5bd1e995);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0) / 2 ** 32;
};

const inRow = (garments: readonly DicePiece[], row: Category) => garments.filter(({ category }) => category === row);

/** The tops and dresses that an outfit may start from. */
const leadChoices = ({ garments, climate, locked = {} }: Throw): readonly DicePiece[] => {
  const [tops, bottoms, dresses] = [inRow(garments, "top"), inRow(garments, "bottom"), inRow(garments, "dress")];
  if (locked.dress?.length) return locked.dress;
  if (locked.top?.length) return locked.top;
  if (locked.bottom?.length) return bestSuited(tops, climate);

  const separatesMisfit = Math.max(leastMisfit(tops, climate), leastMisfit(bottoms, climate));
  const dressMisfit = leastMisfit(dresses, climate);
  return [
    ...(separatesMisfit <= dressMisfit ? bestSuited(tops, climate) : []),
    ...(dressMisfit <= separatesMisfit ? bestSuited(dresses, climate) : []),
  ];
};

const assemble = (dice: Throw, shunnedId?: string): DicePiece[] => {
  const { garments, climate, seed, locked = {}, resting } = dice;
  const rank = ({ id }: DicePiece) =>
    drawLot(`${id} ${seed}`) + (resting?.has(id) ? 1 : 0) + (id === shunnedId ? 2 : 0);
  const pickOne = (choices: readonly DicePiece[]) => {
    const ranks = choices.map(rank);
    return choices.length > 0 ? [choices[ranks.indexOf(Math.min(...ranks))]] : [];
  };
  const required = (row: Category) =>
    pickOne(locked[row]?.length ? locked[row] : bestSuited(inRow(garments, row), climate));
  const optional = (row: Category) =>
    locked[row] ?? pickOne(inRow(garments, row).filter((piece) => suitsClimate(piece, climate)));

  const [lead] = pickOne(leadChoices(dice));
  return [
    lead,
    ...(lead.category === "top" ? required("bottom") : []),
    ...(locked.outer ?? (climate.outerReason ? required("outer") : [])),
    ...required("shoes"),
    ...optional("head"),
    ...optional("accessory"),
  ];
};

export const rollOutfit = (dice: Throw): Roll => {
  const { garments, climate, locked = {}, avoid = [] } = dice;
  const rulesOutDress = Boolean(locked.top?.length || locked.bottom?.length);
  const missing = missingEssentials(rulesOutDress ? garments.filter(({ category }) => category !== "dress") : garments);
  if (missing.length > 0) return { isPossible: false, missing };

  const avoided = new Set(avoid.map(outfitKey));
  const isNew = (pieces: DicePiece[]) => !avoided.has(keyOfPieces(pieces));
  const first = assemble(dice);
  const pieces = isNew(first) ? first : (first.map(({ id }) => assemble(dice, id)).find(isNew) ?? first);

  return {
    isPossible: true,
    garmentIds: pieces.map(({ id }) => id),
    stretched: pieces
      .filter((piece) => !locked[piece.category]?.length && !suitsClimate(piece, climate))
      .map(({ category }) => category),
    lacksOuter: climate.outerReason !== null && inRow(garments, "outer").length === 0,
  };
};

/** The piece to swap in for this one. Asking again and again goes round all that suit the day. */
export const nextPiece = (
  piece: DicePiece,
  garments: readonly DicePiece[],
  climate: Climate,
): DicePiece | undefined => {
  const others = inRow(garments, piece.category).filter(({ id }) => id !== piece.id);
  const choices = bestSuited(others, climate).sort((a, b) => (a.id < b.id ? -1 : 1));
  return choices.find(({ id }) => id > piece.id) ?? choices.at(0);
};
