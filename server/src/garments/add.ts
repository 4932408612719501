import type { NewGarment } from "@penderie/core";
import type { Context } from "../context";
import { ApiError } from "../http/apiError";
import { findCheckedSticker } from "../matching/checkedItems";
import { getPicture, type MediaFile } from "../media/files";
import { spendAddition } from "../quotas/quotas";
import { findRecord, newRecord } from "../sync/records";
import { clampStamp } from "../time";
import { UNFILED } from "./facts";
import { type GarmentRow, garmentsOfPhoto } from "./garments";
import { applySticker, requestCut } from "./jobs";

/** The photo's first piece that is not in the wardrobe, or undefined if the photo is new. */
const pieceNotYetAdded = (context: Context, photo: MediaFile): number | undefined => {
  const twins = garmentsOfPhoto(context, photo);
  if (twins.length === 0) return undefined;
  const next = twins[0].pieces.findIndex((_, index) => twins.every(({ pieceIndex }) => pieceIndex !== index));
  if (next < 0) throw new ApiError("repeatedPhoto");
  return next;
};

export const addGarment = (context: Context, userId: string, request: NewGarment): GarmentRow => {
  const known = findRecord(context, "garments", userId, request.id);
  if (known) return known;
  const { sourceKey } = request;
  const photo = getPicture(context, userId, sourceKey);
  // After a purchase check the user has seen the piece and the verdict, and wants that piece even if it is a repeat.
  const sticker = findCheckedSticker(context, sourceKey);
  const pieceIndex = request.skipRepeats && !sticker ? pieceNotYetAdded(context, photo) : undefined;
  const garment: GarmentRow = {
    ...newRecord(userId, request.id, request.createdAt && clampStamp(request.createdAt)),
    ...UNFILED,
    editedFacts: [],
    tags: [],
    status: "processing",
    failure: null,
    sourceKey,
    stickerKey: null,
    thumbnailKey: null,
    maskKey: null,
    aspect: 1,
    quarterTurns: 0,
    uncropped: false,
    pieces: [],
    pieceIndex: pieceIndex ?? 0,
    attempt: 0,
    charge: spendAddition(context, userId),
  };

  return sticker
    ? applySticker(context, garment, sticker)
    : requestCut(context, garment, { way: "cutOut", pieceIndex });
};
