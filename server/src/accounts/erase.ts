import type { Context } from "../context";
import { removeMediaFolder } from "../media/files";

/** Also run at every start, for an erasure that the server did not live to finish. */
export const finishErasures = async (context: Context): Promise<void> => {
  const { db } = context;
  for (const userId of db.column<string>("SELECT userId FROM erasures")) {
    await removeMediaFolder(context, userId);
    db.run("DELETE FROM erasures WHERE userId = ?", userId);
  }
  // Deleted rows are zeroed, but their earlier pages stay in the write-ahead log until it is emptied.
  db.sqlite.pragma("wal_checkpoint(TRUNCATE)");
};

export const beginErasure = ({ db, news }: Context, userId: string): void =>
  db.transaction(() => {
    if (db.run("DELETE FROM users WHERE id = ?", userId)) db.put("erasures", { userId });
    news.announce(userId);
  });
