import { type Edits, LIMITS } from "@penderie/core";
import type { Context } from "../context";
import { editGarment } from "../garments/edit";
import { ApiError } from "../http/apiError";
import type { FeatureRoutes } from "../http/registerRoutes";
import { sweepMedia } from "../media/files";
import { readFeed } from "./feed";
import { editOutfit, editWearLog, removeFromOutfits } from "./outfits";

const applyEdits = (context: Context, userId: string, edits: Edits) => {
  const garments = (edits.garments ?? []).map((edit) => editGarment(context, userId, edit));
  removeFromOutfits(
    context,
    userId,
    garments.flatMap(({ id, deletedAt }) => (deletedAt ? [id] : [])),
  );
  const outfits = (edits.outfits ?? []).map((edit) => editOutfit(context, userId, edit));
  const wearLogs = (edits.wearLogs ?? []).map((edit) => editWearLog(context, userId, edit));
  return { garments, outfits, wearLogs };
};

export const syncRoutes = {
  readFeed: (context, { userId, query }) => readFeed(context, userId, query),

  sendEdits: async (context, { userId, body }) => {
    if (Object.values(body).flat().length > LIMITS.recordsPerSync) {
      throw new ApiError("tooLarge", `Send at most ${LIMITS.recordsPerSync} records at a time.`);
    }
    const records = context.db.transaction(() => applyEdits(context, userId, body));
    await sweepMedia(context, userId);
    return records;
  },
} satisfies FeatureRoutes;
