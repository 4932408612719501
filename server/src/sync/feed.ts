import { type FeedPage, LIMITS } from "@penderie/core";
import { getUser } from "../accounts/users";
import type { Context } from "../context";
import { settlePeriod } from "../quotas/periods";
import { getQuota } from "../quotas/quotas";
import { now, SECOND } from "../time";
import type { Rows, Table } from "./records";

/** Under the minute after which proxies commonly give up. */
const LONGEST_WAIT = 50 * SECOND;

const cursorAt = ({ db }: Context, revision: number): string =>
  `${db.column("SELECT epoch FROM installation")}-${revision}`;

/** Undefined for a cursor that this database cannot have issued. */
const revisionOf = (context: Context, cursor: string, latest: number): number | undefined => {
  const revision = Number(cursor.split("-")[1]);
  return revision <= latest && cursor === cursorAt(context, revision) ? revision : undefined;
};

const firstOfNextPage = ({ db }: Context, userId: string, after: number): number | undefined => {
  const tables: Table[] = ["garments", "outfits", "tryOns", "wearLogs"];
  const changes = tables.map((table) => `SELECT revision FROM ${table} WHERE userId = ? AND revision > ?`);
  const sql = `${changes.join(" UNION ALL ")} ORDER BY revision LIMIT 1 OFFSET ${LIMITS.recordsPerSync}`;
  return db.column<number>(sql, ...tables.flatMap(() => [userId, after])).at(0);
};

const changesOf = <T extends Table>({ db }: Context, table: T, userId: string, span: [after: number, last: number]) =>
  db.all<Rows[T]>(`SELECT * FROM ${table} WHERE userId = ? AND revision > ? AND revision <= ?`, userId, ...span);

const readPage = (context: Context, userId: string, since = ""): FeedPage => {
  const user = getUser(context, userId);
  const known = since ? revisionOf(context, since, user.revision) : 0;
  const after = known ?? 0;
  const hasNews = after < user.revision;
  const next = hasNews ? firstOfNextPage(context, userId, after) : undefined;
  const last = next ? next - 1 : user.revision;
  const read = <T extends Table>(table: T) => (hasNews ? changesOf(context, table, userId, [after, last]) : []);
  return {
    cursor: cursorAt(context, last),
    more: next !== undefined,
    startsOver: known === undefined,
    serverTime: now(),
    user,
    quota: getQuota(context, userId),
    garments: read("garments"),
    outfits: read("outfits"),
    tryOns: read("tryOns"),
    wearLogs: read("wearLogs"),
  };
};

export const readFeed = async (
  context: Context,
  userId: string,
  query: { since?: string; wait: number },
): Promise<FeedPage> => {
  await settlePeriod(context, userId);
  if (query.wait > 0 && query.since === cursorAt(context, getUser(context, userId).revision)) {
    await context.news.waitFor(userId, Math.min(query.wait * SECOND, LONGEST_WAIT));
  }
  return readPage(context, userId, query.since);
};
