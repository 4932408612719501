import type { Garment, GarmentFacts } from "@penderie/core";
import type { Cutout, Sticker } from "@penderie/vision/types";
import type { Context } from "../context";
import { saveLikeness } from "../matching/likenesses";
import type { SaveDraft } from "../media/files";

/** A sticker whose pictures are on disk, in the fields that a garment takes over. */
export type StoredSticker = Pick<Garment, "aspect" | "quarterTurns"> &
  Partial<Pick<Garment, "pieces" | "pieceIndex" | "uncropped">> & {
    stickerKey: string;
    thumbnailKey: string;
    maskKey: string;
    facts: GarmentFacts;
  };

export const storeSticker = async (
  context: Context,
  sticker: Sticker | Cutout,
  save: SaveDraft,
): Promise<StoredSticker> => {
  const { picture, thumbnail, mask, likeness, facts, quarterTurns } = sticker;
  const [stickerKey, thumbnailKey, maskKey] = await Promise.all([picture, thumbnail, mask].map(save));
  saveLikeness(context, stickerKey, likeness);
  return {
    stickerKey,
    thumbnailKey,
    maskKey,
    aspect: picture.width / picture.height,
    quarterTurns,
    facts,
    ...("pieces" in sticker && { pieces: sticker.pieces, pieceIndex: sticker.pieceIndex }),
  };
};
