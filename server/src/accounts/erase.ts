import { mkdir, readdir } from "node:fs/promises";
import type { Context } from "../context";
import { removeMediaFolder } from "../media/files";

/** Deleted rows are zeroed, but their earlier pages stay in the write-ahead log until it is emptied. */
const emptyLog = ({ db }: Context): void => {
  db.sqlite.pragma("wal_checkpoint(TRUNCATE)");
};

export const eraseAccount = async (context: Context, userId: string): Promise<void> => {
  context.db.run("DELETE FROM users WHERE id = ?", userId);
  context.news.announce(userId);
  await removeMediaFolder(context, userId);
  emptyLog(context);
};

/** Completes an erasure that the server did not live to finish. */
export const finishErasures = async (context: Context): Promise<void> => {
  const { db, folder } = context;
  await mkdir(folder.media, { recursive: true });
  for (const userId of await readdir(folder.media)) {
    if (!db.get("SELECT 1 FROM users WHERE id = ?", userId)) await removeMediaFolder(context, userId);
  }
  emptyLog(context);
};
