import { randomUUID } from "node:crypto";
import { linkSync, mkdirSync } from "node:fs";
import type { Context } from "@penderie/server/context";
import { type GarmentRow, saveGarment } from "@penderie/server/garments/garments";
import { ApiError } from "@penderie/server/http/apiError";
import { formatOf } from "@penderie/server/media/files";
import { listRecords, newRecord } from "@penderie/server/sync/records";

const copyGarment = (context: Context, original: GarmentRow, userId: string): GarmentRow => {
  const { db, folder } = context;
  const copyFile = (originalKey: string): string => {
    const key = `${randomUUID()}.${formatOf(originalKey)}`;
    db.put("media", { key, userId });
    db.run("INSERT INTO likenesses SELECT ?, version, vector FROM likenesses WHERE stickerKey = ?", key, originalKey);
    linkSync(folder.mediaFile({ userId: original.userId, key: originalKey }), folder.mediaFile({ userId, key }));
    return key;
  };
  const { sourceKey, stickerKey, thumbnailKey, maskKey } = original;
  return saveGarment(context, {
    ...original,
    ...newRecord(userId, randomUUID()),
    sourceKey: copyFile(sourceKey),
    stickerKey: stickerKey && copyFile(stickerKey),
    thumbnailKey: thumbnailKey && copyFile(thumbnailKey),
    maskKey: maskKey && copyFile(maskKey),
  });
};

/** Makes a large wardrobe in moments. Each copy has files of its own, as hard links. */
export const copyGarments = (context: Context, fromUserId: string, toUserId: string, count: number): string[] => {
  const originals = listRecords(context, "garments", fromUserId).filter(({ status }) => status === "ready");
  if (originals.length === 0) throw new ApiError("notFound", "That account has no finished garment.");
  mkdirSync(context.folder.mediaOf(toUserId), { recursive: true });
  return context.db.transaction(() =>
    Array.from({ length: count }, (_, index) => copyGarment(context, originals[index % originals.length], toUserId).id),
  );
};
