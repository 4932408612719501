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

const hashId = ({ sign }: Context, userId: string): string => sign(`deleted ${userId}`);

export const beginErasure = (context: Context, userId: string): void => {
  const { db, news } = context;
  db.transaction(() => {
    if (!db.run("DELETE FROM users WHERE id = ?", userId)) return;
    db.put("erasures", { userId });
    db.put("deletedAccounts", { idHash: hashId(context, userId) });
    news.announce(userId);
  });
};

/** Not the same as unknown: a server that has lost its database must not make devices drop their unsent photos. */
export const isDeleted = (context: Context, userId: string): boolean =>
  context.db.get("SELECT 1 FROM deletedAccounts WHERE idHash = ?", hashId(context, userId)) !== undefined;
