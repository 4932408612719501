import type { TouchUp } from "@penderie/core";
import type { Sticker, Vision } from "@penderie/vision/types";
import type { Context } from "../context";
import type { JobHandler } from "../jobs/job";
import { refreshLikeness } from "../matching/likenesses";
import { analyseSticker } from "../media/analyses";
import { readMedia } from "../media/files";
import { spendAddition } from "../quotas/quotas";
import { getRecord, revise } from "../sync/records";
import { factsOf, overrideFacts } from "./facts";
import { type GarmentRow, releaseCharge, saveGarment } from "./garments";
import { type StoredSticker, storeSticker } from "./stickers";

export type Cut =
  { way: "cutOut"; pieceIndex?: number } | { way: "uncropped" } | ({ way: "touchUp"; maskKey: string } & TouchUp);

export const requestCut = (context: Context, garment: GarmentRow, cut: Cut): GarmentRow => {
  const { id, userId } = garment;
  context.jobs.enqueue({ kind: "sticker", userId, recordId: id, input: cut });
  // Withdrawing consent gave this addition back, so carrying on takes it again.
  const charge = garment.charge ?? spendAddition(context, userId);
  return saveGarment(context, revise(garment, { status: "processing", failure: null, charge }));
};

export const requestAnalysis = ({ jobs }: Context, { id, userId }: Pick<GarmentRow, "id" | "userId">): void =>
  jobs.enqueue({ kind: "analysis", userId, recordId: id, input: null });

export const applySticker = (
  context: Context,
  garment: GarmentRow,
  { facts, ...sticker }: StoredSticker,
): GarmentRow => {
  requestAnalysis(context, garment);
  const filed = overrideFacts(facts, garment, garment.editedFacts);
  return saveGarment(context, revise(garment, { ...sticker, ...filed, status: "ready", failure: null }));
};

const cutSticker = async (context: Context, vision: Vision, garment: GarmentRow, cut: Cut): Promise<Sticker> => {
  const read = (key: string) => readMedia(context, { userId: garment.userId, key });
  const photo = await read(garment.sourceKey);
  switch (cut.way) {
    case "cutOut":
      return vision.cutOut({ photo, attempt: garment.attempt, pieceIndex: cut.pieceIndex });
    case "uncropped":
      return vision.keepUncropped(photo);
    case "touchUp":
      return vision.touchUp({
        photo,
        mask: await read(cut.maskKey),
        strokes: cut.strokes,
        quarterTurns: cut.quarterTurns,
      });
  }
};

const leavesUncropped = (garment: GarmentRow, cut: Cut): boolean =>
  cut.way === "touchUp"
    ? garment.uncropped && !cut.strokes.some(({ brush }) => brush === "erase")
    : cut.way === "uncropped";

export const stickerJob: JobHandler<"sticker"> = {
  run: async (context, { userId, recordId, input: cut }, { vision, saveDraft }) => {
    const latest = () => getRecord(context, "garments", userId, recordId);
    const sticker = await storeSticker(context, await cutSticker(context, vision, latest(), cut), saveDraft);
    return () => applySticker(context, latest(), { ...sticker, uncropped: leavesUncropped(latest(), cut) });
  },

  fail: (context, { userId, recordId }, { code }) => {
    const garment = getRecord(context, "garments", userId, recordId);
    // A garment that had a sticker keeps it.
    const status = garment.stickerKey ? "ready" : "failed";
    const charge = status === "failed" && code === "consentNeeded" ? releaseCharge(context, garment) : garment.charge;
    saveGarment(context, revise(garment, { status, failure: code, charge }));
  },
};

/** Does ahead of time what a try-on or a match would otherwise have to do first. */
export const analysisJob: JobHandler<"analysis"> = {
  run: async (context, { userId, recordId }, { vision }) => {
    const garment = getRecord(context, "garments", userId, recordId);
    if (garment.stickerKey) {
      const sticker = { userId, key: garment.stickerKey };
      await refreshLikeness(context, vision, sticker);
      if (!garment.uncropped) await analyseSticker(context, vision, sticker, factsOf(garment));
    }
    return () => undefined;
  },
};
