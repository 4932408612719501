import type { GarmentEdit } from "@penderie/core";
import { getUser } from "../accounts/users";
import type { Context } from "../context";
import { ApiError } from "../http/apiError";
import { editWins, findRecord, revise } from "../sync/records";
import { clampStamp } from "../time";
import { FACT_NAMES, overrideFacts } from "./facts";
import { type GarmentRow, releaseCharge, saveGarment } from "./garments";
import { requestAnalysis } from "./jobs";

const deletion = (context: Context, garment: GarmentRow, deletedAt: string): Partial<GarmentRow> => {
  context.jobs.dropFor("garment", garment.id);
  const charge = releaseCharge(context, garment);
  return { deletedAt: clampStamp(deletedAt), charge, tags: [], stickerKey: null, thumbnailKey: null, maskKey: null };
};

const correction = (context: Context, garment: GarmentRow, edit: GarmentEdit): Partial<GarmentRow> => {
  // A client may send the whole record, so only a fact that differs counts as the user's choice.
  const changed = FACT_NAMES.filter((name) => edit[name] !== undefined && edit[name] !== garment[name]);
  if (changed.length > 0 && garment.status === "ready" && getUser(context, garment.userId).aiConsent) {
    requestAnalysis(context, garment);
  }
  return {
    ...overrideFacts(garment, edit, changed),
    editedFacts: [...new Set([...garment.editedFacts, ...changed])],
    tags: [...new Set(edit.tags ?? garment.tags)],
  };
};

/** A deleted garment has lost its files, so no edit brings it back. */
export const editGarment = (context: Context, userId: string, edit: GarmentEdit): GarmentRow => {
  const garment = findRecord(context, "garments", userId, edit.id);
  if (!garment)
    throw new ApiError("notFound", `There is no garment ${edit.id}. Garments are added with POST /garments.`);
  if (garment.deletedAt || !editWins(edit, garment)) return garment;
  const changes = edit.deletedAt ? deletion(context, garment, edit.deletedAt) : correction(context, garment, edit);
  const editedAt = clampStamp(edit.updatedAt);
  return saveGarment(context, revise(garment, { ...changes, editedAt }, editedAt));
};
