import { distinctOutfits, outfitKey, piecesOf, type Garment, type Outfit, type WearLog } from "@penderie/core";
import { createSelector } from "@reduxjs/toolkit";
import { selectGarmentsById, selectOutfits, selectOutfitsById, selectReadyGarments, selectWearLogs } from "./records";

export type OutfitWithPieces = Outfit & { pieces: Garment[] };
export type Wear = WearLog & { pieces: Garment[] };

/** One for each set of garments that remains. */
export const selectSavedOutfits = createSelector(
  [selectOutfits, selectGarmentsById],
  (outfits, garments): OutfitWithPieces[] => {
    const remaining = outfits
      .filter(({ saved }) => saved)
      .map((outfit) => {
        const pieces = piecesOf(outfit.garmentIds, garments);
        return { ...outfit, pieces, garmentIds: pieces.map(({ id }) => id) };
      });
    return distinctOutfits(remaining.filter(({ pieces }) => pieces.length > 0));
  },
);

export const selectSavedOutfitKeys = createSelector(
  [selectSavedOutfits],
  (outfits) => new Set(outfits.map(({ garmentIds }) => outfitKey(garmentIds))),
);

export const selectWearHistory = createSelector(
  [selectWearLogs, selectOutfitsById, selectGarmentsById],
  (wearLogs, outfits, garments) => ({ wearLogs, outfits, garments }),
);

/** The latest day first. */
export const selectWears = createSelector([selectWearHistory], ({ wearLogs, outfits, garments }): Wear[] =>
  wearLogs
    .map((wear) => ({ ...wear, pieces: piecesOf(outfits[wear.outfitId]?.garmentIds ?? [], garments) }))
    .filter(({ pieces }) => pieces.length > 0)
    .sort((a, b) => Date.parse(b.date) - Date.parse(a.date)),
);

/** The most used first. */
export const selectTags = createSelector([selectReadyGarments], (garments) => {
  const uses = new Map<string, number>();
  for (const tag of garments.flatMap(({ tags }) => tags)) uses.set(tag, (uses.get(tag) ?? 0) + 1);
  return [...uses].sort((a, b) => b[1] - a[1]).map(([tag]) => tag);
});
