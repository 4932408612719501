import { judgePurchase, type PurchaseCheck } from "@penderie/core";
import { sameness } from "@penderie/vision/similarity/sameness";
import type { Vision } from "@penderie/vision/types";
import type { Context } from "../context";
import { garmentsOfPhoto } from "../garments/garments";
import { type StoredSticker, storeSticker } from "../garments/stickers";
import { type MediaFile, readMedia, saveMedia } from "../media/files";
import { listRecords } from "../sync/records";
import { findCheckedSticker, keepCheckedSticker } from "./checkedItems";
import { refreshLikeness } from "./likenesses";
import { describeWardrobe } from "./wardrobe";

const cutOutItem = async (context: Context, vision: Vision, image: MediaFile): Promise<StoredSticker> => {
  const cutout = await vision.cutOut({ photo: await readMedia(context, image), attempt: 0 });
  const sticker = await storeSticker(context, cutout, (content) => saveMedia(context, image.userId, content));
  keepCheckedSticker(context, image.key, sticker);
  return sticker;
};

export const checkPurchase = async (context: Context, vision: Vision, image: MediaFile): Promise<PurchaseCheck> => {
  const { userId } = image;
  const { facts, stickerKey, aspect, pieceIndex } =
    findCheckedSticker(context, image.key) ?? (await cutOutItem(context, vision, image));
  const likeness = await refreshLikeness(context, vision, { userId, key: stickerKey });
  // The same piece of the same photo is a duplicate, however it has been touched up since.
  const twins = garmentsOfPhoto(context, image).filter((garment) => garment.pieceIndex === pieceIndex);
  const twinIds = new Set(twins.map(({ id }) => id));
  const wardrobe = (await describeWardrobe(context, vision, userId)).map((owned) => ({
    id: owned.id,
    category: owned.facts.category,
    sameness: twinIds.has(owned.id) ? 1 : sameness(likeness, owned.likeness),
  }));
  const savedOutfits = listRecords(context, "outfits", userId).filter(({ saved }) => saved);
  return { ...facts, stickerKey, aspect, ...judgePurchase(facts.category, wardrobe, savedOutfits) };
};
