import { isUnderWay, type FixReason } from "@penderie/core";
import type { Context } from "../context";
import { ApiError } from "../http/apiError";
import { spendTryOn } from "../quotas/quotas";
import { findRecord, getRecord, newRecord, revise, saveRecord } from "../sync/records";
import { now } from "../time";
import { type Recipe, requireSources, writeRecipe } from "./recipe";
import { changeTryOn, NO_FAILURE, NO_PICTURES, refund, type TryOnRow } from "./tryOns";

/** A phone held upright, until there is a picture to measure. */
const USUAL_ASPECT = 3 / 4;

export const startTryOn = (
  context: Context,
  userId: string,
  { id, outfitId }: { id: string; outfitId: string },
): TryOnRow => {
  const known = findRecord(context, "tryOns", userId, id);
  if (known) return known;
  const outfit = getRecord(context, "outfits", userId, outfitId);
  const garments = outfit.garmentIds.map((garmentId) => getRecord(context, "garments", userId, garmentId));
  const recipe = writeRecipe(context, userId, garments, null);
  const charge = spendTryOn(context, userId);
  context.jobs.enqueue({ kind: "tryOn", userId, recordId: id, input: recipe });
  if (!outfit.saved) saveRecord(context, "outfits", revise(outfit, { saved: true }));
  return saveRecord(context, "tryOns", {
    ...newRecord(userId, id),
    ...NO_PICTURES,
    ...NO_FAILURE,
    outfitId,
    garmentIds: outfit.garmentIds,
    status: "queued",
    recipe,
    aspect: USUAL_ASPECT,
    fixUsed: false,
    fixReasons: [],
    pending: null,
    besideGarmentIds: [],
    costCredits: 1,
    charge,
    completedAt: null,
  });
};

const requestFreeWork = (context: Context, tryOn: TryOnRow, kind: "refine" | "fix", recipe: Recipe): TryOnRow => {
  if (tryOn.status !== "done" || tryOn.pending) throw new ApiError("notReady", "Wait until the try-on is done.");
  context.jobs.enqueue({ kind, userId: tryOn.userId, recordId: tryOn.id, input: recipe });
  return changeTryOn(context, tryOn, { ...NO_FAILURE, pending: kind });
};

export const requestRefine = (context: Context, tryOn: TryOnRow): TryOnRow => {
  if (tryOn.refinedKey || tryOn.pending === "refine") return tryOn;
  requireSources(context, tryOn.recipe);
  return requestFreeWork(context, tryOn, "refine", tryOn.recipe);
};

/** A Fix takes the pieces as they are now, so a correction made since the try-on shows in it. */
export const requestFix = (context: Context, tryOn: TryOnRow, reason: FixReason = "anotherFit"): TryOnRow => {
  if (tryOn.pending === "fix") return tryOn;
  if (tryOn.fixUsed) throw new ApiError("fixUsed");
  const garments = tryOn.garmentIds.flatMap((id) => findRecord(context, "garments", tryOn.userId, id) ?? []);
  if (garments.some(({ deletedAt }) => deletedAt)) throw new ApiError("sourcesGone");
  return requestFreeWork(context, tryOn, "fix", writeRecipe(context, tryOn.userId, garments, reason));
};

export const deleteTryOn = (context: Context, userId: string, id: string): void => {
  const tryOn = findRecord(context, "tryOns", userId, id);
  if (!tryOn) throw new ApiError("notFound");
  if (tryOn.deletedAt) return;
  context.jobs.dropFor("tryOn", id);
  if (isUnderWay(tryOn)) refund(context, tryOn);
  changeTryOn(context, tryOn, { ...NO_PICTURES, pending: null, deletedAt: now() });
};
