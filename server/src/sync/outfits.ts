import type { OutfitEdit, WearLogEdit } from "@penderie/core";
import type { Context } from "../context";
import { clampStamp } from "../time";
import {
  editWins,
  findRecord,
  newRecord,
  type OutfitRow,
  type RecordBase,
  revise,
  saveRecord,
  type WearLogRow,
} from "./records";

/** The common fields of a record that a device has just made or replaced. */
const baseAfter = (edit: OutfitEdit | WearLogEdit, userId: string, stored: RecordBase | undefined): RecordBase => {
  const editedAt = clampStamp(edit.updatedAt);
  const deletedAt = edit.deletedAt ? clampStamp(edit.deletedAt) : null;
  if (stored) return revise(stored, { editedAt, deletedAt }, editedAt);
  return { ...newRecord(userId, edit.id, editedAt), createdAt: clampStamp(edit.createdAt ?? editedAt), deletedAt };
};

export const editOutfit = (context: Context, userId: string, edit: OutfitEdit): OutfitRow => {
  const stored = findRecord(context, "outfits", userId, edit.id);
  if (stored && !editWins(edit, stored)) return stored;
  // An id that the server has not seen stays: its garment may still be on its way.
  const garmentIds = [...new Set(edit.garmentIds)].filter(
    (id) => !findRecord(context, "garments", userId, id)?.deletedAt,
  );
  const { origin, weatherSnapshotId = null, saved = true, dailyDate = null } = edit;
  const outfit = { ...baseAfter(edit, userId, stored), garmentIds, origin, weatherSnapshotId, saved, dailyDate };
  return saveRecord(context, "outfits", outfit);
};

export const editWearLog = (context: Context, userId: string, edit: WearLogEdit): WearLogRow => {
  const stored = findRecord(context, "wearLogs", userId, edit.id);
  if (stored && !editWins(edit, stored)) return stored;
  const outfitId = findRecord(context, "outfits", userId, edit.outfitId)?.id ?? edit.outfitId;
  return saveRecord(context, "wearLogs", { ...baseAfter(edit, userId, stored), outfitId, date: edit.date });
};

export const removeFromOutfits = (context: Context, userId: string, garmentIds: string[]): void => {
  if (garmentIds.length === 0) return;
  const outfits = context.db.all<OutfitRow>(
    `SELECT * FROM outfits WHERE userId = ?
       AND EXISTS (SELECT 1 FROM json_each(garmentIds) WHERE value IN (SELECT value FROM json_each(?)))`,
    userId,
    garmentIds,
  );
  for (const outfit of outfits) {
    const remaining = outfit.garmentIds.filter((id) => !garmentIds.includes(id));
    saveRecord(context, "outfits", revise(outfit, { garmentIds: remaining }));
  }
};
