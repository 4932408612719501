import type { Likeness, Vision } from "@penderie/vision/types";
import { ANALYSIS_VERSION } from "@penderie/vision/version";
import type { Context } from "../context";
import { type MediaFile, readMedia } from "../media/files";

export const saveLikeness = ({ db }: Context, stickerKey: string, likeness: Likeness): void => {
  const vector = Buffer.from(likeness.buffer, likeness.byteOffset, likeness.byteLength);
  db.put("likenesses", { stickerKey, version: ANALYSIS_VERSION, vector }, "stickerKey");
};

const findLikeness = ({ db }: Context, stickerKey: string): Likeness | undefined => {
  const [vector] = db.column<Buffer>(
    "SELECT vector FROM likenesses WHERE stickerKey = ? AND version = ?",
    stickerKey,
    ANALYSIS_VERSION,
  );
  return vector && new Float32Array(new Uint8Array(vector).buffer);
};

/** Measures the sticker again if the models have changed since it was cut. */
export const refreshLikeness = async (context: Context, vision: Vision, sticker: MediaFile): Promise<Likeness> => {
  const stored = findLikeness(context, sticker.key);
  if (stored) return stored;
  const likeness = await vision.measureLikeness(await readMedia(context, sticker));
  saveLikeness(context, sticker.key, likeness);
  return likeness;
};

export const garmentsWithStaleLikeness = ({ db }: Context): { id: string; userId: string }[] =>
  db.all(
    `SELECT garments.id, userId FROM garments JOIN likenesses USING (stickerKey) JOIN users ON users.id = userId
     WHERE version != ? AND status = 'ready' AND aiConsent`,
    ANALYSIS_VERSION,
  );
