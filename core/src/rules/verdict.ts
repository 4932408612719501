import type { Outfit, PurchaseCheck } from "../contract";
import type { Category } from "../vocabulary";
import { distinctOutfits, isComplete, piecesOf } from "./outfit";

export const DUPLICATE_ABOVE = 0.85;
const OUTFITS_TO_FIT = 2;

/** `sameness` is how surely, from 0 to 1, the garment is the very item being judged. */
export type OwnedGarment = { id: string; category: Category; sameness: number };

export type Judgement = Pick<
  PurchaseCheck,
  "verdict" | "matchCount" | "matchingOutfitIds" | "duplicateOfId" | "caveat"
>;

export const judgePurchase = (
  category: Category,
  wardrobe: readonly OwnedGarment[],
  savedOutfits: readonly Pick<Outfit, "id" | "garmentIds">[],
): Judgement => {
  const garments = Object.fromEntries(wardrobe.map((garment) => [garment.id, garment]));
  const outfits = distinctOutfits(savedOutfits).map(({ id, garmentIds }) => ({
    id,
    pieces: piecesOf(garmentIds, garments),
  }));
  const withRoom = outfits.filter(({ pieces }) => pieces.some((piece) => piece.category === category));
  // A swap within one category leaves an outfit as complete as it was.
  const matchingOutfitIds = withRoom.filter(({ pieces }) => isComplete(pieces)).map(({ id }) => id);
  const matches = { matchingOutfitIds, matchCount: matchingOutfitIds.length };

  const [twin] = wardrobe.filter(({ sameness }) => sameness > DUPLICATE_ABOVE).sort((a, b) => b.sameness - a.sameness);
  if (twin) return { ...matches, verdict: "duplicate", duplicateOfId: twin.id, caveat: null };
  if (matches.matchCount >= OUTFITS_TO_FIT) return { ...matches, verdict: "fits", duplicateOfId: null, caveat: null };

  const noMatch = { ...matches, verdict: "noMatch", duplicateOfId: null } as const;
  if (outfits.length < OUTFITS_TO_FIT) return { ...noMatch, caveat: "fewOutfits" };
  return { ...noMatch, caveat: withRoom.length === 0 ? "firstOfCategory" : null };
};
