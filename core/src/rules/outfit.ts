import type { Garment, Outfit } from "../contract";
import { isClothing, type Category } from "../vocabulary";

type Filed = { category: Category };

export type ById<Record> = { readonly [id: string]: Record | undefined };

const ESSENTIALS = ["top", "bottom", "shoes"] as const;
export type Essential = (typeof ESSENTIALS)[number];

/** What an outfit or a wardrobe lacks. A dress stands for both a top and a bottom. */
export const missingEssentials = (pieces: readonly Filed[]): Essential[] => {
  const present = new Set(pieces.map(({ category }) => category));
  return ESSENTIALS.filter((essential) => !present.has(essential) && (essential === "shoes" || !present.has("dress")));
};

export const isComplete = (pieces: readonly Filed[]): boolean => missingEssentials(pieces).length === 0;

/** The garments that remain of those ids. */
export const piecesOf = <Piece>(garmentIds: readonly string[], garments: ById<Piece>): Piece[] =>
  garmentIds.map((id) => garments[id]).filter((piece) => piece !== undefined);

/** Equal for outfits with the same set of garments. */
export const outfitKey = (garmentIds: readonly string[]): string => [...new Set(garmentIds)].sort().join();

export const keyOfPieces = (pieces: readonly { id: string }[]): string => outfitKey(pieces.map(({ id }) => id));

/** Keeps the first of each set of garments, since two devices may have saved the same one. */
export const distinctOutfits = <Kept extends Pick<Outfit, "garmentIds">>(outfits: readonly Kept[]): Kept[] => {
  const firsts = new Map<string, Kept>();
  for (const outfit of outfits) {
    const key = outfitKey(outfit.garmentIds);
    if (!firsts.has(key)) firsts.set(key, outfit);
  }
  return [...firsts.values()];
};

/** Why these pieces cannot be tried on, if they cannot. */
export const tryOnObstacle = (pieces: readonly Pick<Garment, "category" | "uncropped">[]) => {
  if (!pieces.some(({ category }) => isClothing(category))) return "nothingToWear";
  return pieces.some(({ uncropped }) => uncropped) ? "touchUpNeeded" : null;
};
