import type { GarmentFacts } from "@penderie/core";
import type { SeenPiece, Vision } from "@penderie/vision/types";
import type { Context } from "../context";
import { FACT_NAMES } from "../garments/facts";
import { refreshLikeness } from "./likenesses";

export type OwnedPiece = SeenPiece & { id: string };

/** Every garment that has a sticker, in the form that vision compares. */
export const describeWardrobe = async (context: Context, vision: Vision, userId: string): Promise<OwnedPiece[]> => {
  const garments = context.db.all<GarmentFacts & { id: string; stickerKey: string }>(
    `SELECT id, stickerKey, ${FACT_NAMES} FROM garments WHERE userId = ? AND stickerKey IS NOT NULL`,
    userId,
  );
  const wardrobe = [];
  for (const { id, stickerKey, ...facts } of garments) {
    wardrobe.push({ id, facts, likeness: await refreshLikeness(context, vision, { userId, key: stickerKey }) });
  }
  return wardrobe;
};
