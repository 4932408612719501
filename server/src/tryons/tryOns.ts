import { type Charge, refundTryOn, type TryOn } from "@penderie/core";
import type { Context } from "../context";
import { attachMedia } from "../media/attachments";
import { getQuota, saveQuota } from "../quotas/quotas";
import { type RecordBase, revise, saveRecord } from "../sync/records";
import type { Recipe } from "./recipe";

export type TryOnRow = TryOn & RecordBase & { recipe: Recipe; charge: Charge };

export const NO_PICTURES = { imageKey: null, thumbnailKey: null, refinedKey: null, earlier: null };
export const NO_FAILURE = { failure: null, failedGarmentId: null };

export const changeTryOn = (context: Context, before: TryOnRow, changes: Partial<TryOnRow>): TryOnRow => {
  const tryOn = revise(before, changes);
  const { id, imageKey, thumbnailKey, refinedKey, earlier } = tryOn;
  attachMedia(context, `tryOn ${id}`, [imageKey, thumbnailKey, refinedKey, earlier?.imageKey, earlier?.refinedKey]);
  return saveRecord(context, "tryOns", tryOn);
};

export const refund = (context: Context, { userId, charge }: TryOnRow): void =>
  saveQuota(context, refundTryOn(getQuota(context, userId), charge));
