import { type Charge, type Garment, releaseAddition } from "@penderie/core";
import type { Context } from "../context";
import { attachMedia } from "../media/attachments";
import type { MediaFile } from "../media/files";
import { getQuota, saveQuota } from "../quotas/quotas";
import { type RecordBase, saveRecord } from "../sync/records";
import type { FactName } from "./facts";

export type GarmentRow = Garment &
  RecordBase & {
    /** The facts that the user has set, which no analysis may change. */
    editedFacts: FactName[];
    /** How many times the user has asked for another cutout. */
    attempt: number;
    /** Null once the addition has been given back. */
    charge: Charge | null;
  };

/** The garments made from this photo, or from another upload of it. */
export const garmentsOfPhoto = ({ db }: Context, { userId, key }: MediaFile): GarmentRow[] =>
  db.all(
    `SELECT * FROM garments WHERE userId = ? AND deletedAt IS NULL
       AND sourceKey IN (SELECT key FROM media WHERE uploadHash = (SELECT uploadHash FROM media WHERE key = ?))`,
    userId,
    key,
  );

export const saveGarment = (context: Context, garment: GarmentRow): GarmentRow => {
  const { id, deletedAt, sourceKey, stickerKey, thumbnailKey, maskKey } = garment;
  attachMedia(context, `garment ${id}`, deletedAt ? [] : [sourceKey, stickerKey, thumbnailKey, maskKey]);
  return saveRecord(context, "garments", garment);
};

/** Gives back what the quota rules allow for a garment that is deleted or cancelled, and returns the charge that stands. */
export const releaseCharge = (context: Context, { userId, charge, stickerKey }: GarmentRow): Charge | null => {
  const wasReady = stickerKey !== null;
  if (charge) saveQuota(context, releaseAddition(getQuota(context, userId), { charge, wasReady }));
  return wasReady ? charge : null;
};
