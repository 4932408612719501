import { randomUUID } from "node:crypto";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import type { Encoded } from "@penderie/vision/types";
import type { Context } from "../context";
import { ApiError } from "../http/apiError";
import { DAY, fromNow, now } from "../time";

export type MediaFile = { key: string; userId: string };

export type Content = { bytes: Uint8Array; format: Encoded["format"] | "analysis" };

/** The `expiresAt` of a file that is to go at the next sweep. */
export const DISCARDED = new Date(0).toISOString();

const UNUSED_LIFETIME = DAY;

export const formatOf = (key: string): string => key.slice(key.lastIndexOf(".") + 1);

export const isPicture = (key: string): boolean => formatOf(key) !== "analysis";

export const findPicture = ({ db }: Context, key: string): MediaFile | undefined =>
  isPicture(key)
    ? db.get("SELECT key, userId FROM media WHERE key = ? AND (expiresAt IS NULL OR expiresAt > ?)", key, now())
    : undefined;

export const getPicture = (context: Context, userId: string, key: string): MediaFile => {
  const file = findPicture(context, key);
  if (file?.userId !== userId) throw new ApiError("notFound");
  return file;
};

/** The file may have been deleted since its key was looked up. */
export const readMedia = ({ folder }: Context, file: MediaFile): Promise<Buffer> =>
  readFile(folder.mediaFile(file)).catch((error: NodeJS.ErrnoException) => {
    throw error.code === "ENOENT" ? new ApiError("notFound") : error;
  });

export const removeMediaFolder = ({ folder }: Context, userId: string): Promise<void> =>
  rm(folder.mediaOf(userId), { recursive: true, force: true, maxRetries: 3 });

/** Removes the account's files that were discarded or never used, and the analyses made of them. */
export const sweepMedia = async ({ db, folder }: Context, userId: string): Promise<void> => {
  const keys = db.column<string>(
    `WITH expired AS (SELECT key FROM media WHERE userId = ? AND expiresAt <= ?)
     SELECT key FROM expired UNION SELECT key FROM media WHERE analysisOf IN expired`,
    userId,
    now(),
  );
  if (keys.length === 0) return;
  await db.flush();
  for (const key of keys) await rm(folder.mediaFile({ userId, key }), { force: true });
  db.run("DELETE FROM media WHERE key IN (SELECT value FROM json_each(?))", keys);
};

export const sweepAllMedia = async (context: Context): Promise<void> => {
  const userIds = context.db.column<string>("SELECT userId FROM media WHERE expiresAt <= ?", now());
  for (const userId of new Set(userIds)) await sweepMedia(context, userId);
};

const discardUnused = async (context: Context, userId: string, keys: string[]): Promise<void> => {
  context.db.run(
    "UPDATE media SET expiresAt = ? WHERE key IN (SELECT value FROM json_each(?)) AND expiresAt IS NOT NULL",
    DISCARDED,
    keys,
  );
  await sweepMedia(context, userId);
};

/** Stores a file under a new key. It lasts a day unless a record takes it. */
export const saveMedia = async (
  context: Context,
  userId: string,
  content: Content,
  uploadHash: string | null = null,
): Promise<string> => {
  const { db, folder } = context;
  const key = `${randomUUID()}.${content.format}`;
  db.put("media", { key, userId, uploadHash, expiresAt: fromNow(UNUSED_LIFETIME) });
  try {
    await db.flush();
    await mkdir(folder.mediaOf(userId), { recursive: true });
    await writeFile(folder.mediaFile({ userId, key }), content.bytes, { flush: true });
    return key;
  } catch (error) {
    await discardUnused(context, userId, [key]);
    throw error;
  } finally {
    // The account may have been deleted during the write.
    if (!db.get("SELECT 1 FROM users WHERE id = ?", userId)) await removeMediaFolder(context, userId);
  }
};

export type SaveDraft = (content: Content) => Promise<string>;

/** Whatever `work` saves and has not put to use by its end is removed at once. */
export const withDrafts = async <T>(
  context: Context,
  userId: string,
  work: (saveDraft: SaveDraft) => Promise<T>,
): Promise<T> => {
  const saves: Promise<string>[] = [];
  try {
    return await work((content) => {
      const saving = saveMedia(context, userId, content);
      saves.push(saving);
      return saving;
    });
  } finally {
    // When one save fails, others may still be under way.
    const keys = (await Promise.allSettled(saves)).flatMap((save) => (save.status === "fulfilled" ? save.value : []));
    await discardUnused(context, userId, keys);
  }
};

/** The drafts of work that the server did not live to finish. */
export const discardAbandonedDrafts = ({ db }: Context): void => {
  db.run("UPDATE media SET expiresAt = ? WHERE expiresAt IS NOT NULL AND uploadHash IS NULL", DISCARDED);
};
