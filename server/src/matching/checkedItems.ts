import type { Context } from "../context";
import type { StoredSticker } from "../garments/stickers";
import { findPicture } from "../media/files";

export const keepCheckedSticker = ({ db }: Context, sourceKey: string, sticker: StoredSticker): void =>
  db.put("checkedItems", { sourceKey, stickerKey: sticker.stickerKey, sticker }, "sourceKey");

export const findCheckedSticker = (context: Context, sourceKey: string): StoredSticker | undefined => {
  const [sticker] = context.db.column<StoredSticker>("SELECT sticker FROM checkedItems WHERE sourceKey = ?", sourceKey);
  return sticker && findPicture(context, sticker.stickerKey) && sticker;
};
