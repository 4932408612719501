import { feedReceived } from "../actions";
import { recordsReceived, TABLES, type RecordOf, type Records, type Table } from "../slices/synced";
import type { AppThunk } from "../types";

/** How long past its wait a silent connection is taken for dead. */
const GRACE_SECONDS = 20;

/** Reads one page. With `wait`, the server holds the request for that many seconds until there is news. */
export const readFeed =
  (wait = 0, signal?: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api, now }) => {
    const since = getState().synced.cursor ?? undefined;
    const page = await api.readFeed({ query: { since, wait }, signal, timeout: (wait + GRACE_SECONDS) * 1000 });
    dispatch(feedReceived({ page, receivedAt: now() }));
  };

/**
 * Shows the records that a request answers with, ahead of the feed. If the feed changed a record meanwhile, its
 * version may be the newer and will not come again, so it stays unless the answer is plainly later.
 */
export const takeRecords =
  (request: () => Promise<Records>): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const before = getState().synced;
    const answer = await request();
    const after = getState().synced;
    const isNews = (table: Table, { id, updatedAt }: RecordOf<Table>) =>
      after[table][id] === before[table][id] || Date.parse(updatedAt) > Date.parse(after[table][id]?.updatedAt);
    const news = TABLES.map((table) => [table, answer[table]?.filter((record) => isNews(table, record))]);
    dispatch(recordsReceived(Object.fromEntries(news)));
  };
