import { garmentSchema, outfitSchema, quotaSchema, tryOnSchema, userSchema, wearLogSchema } from "@penderie/core";
import { z } from "zod";
import { NOTHING_SYNCED, TABLES, type Synced, type Table } from "../slices/synced";
import { readRows, writeRows, type Storage } from "./rows";

/** The server holds the originals, so records of another version are fetched again instead of migrated. */
const VERSION = 1;

/**
 * Each table is spread over sixteen rows by the first digit of its ids. An edit then rewrites a sixteenth of the
 * wardrobe, and a row stays far below the 2 MB that Android can read.
 */
const SHARDS = [..."0123456789abcdef"];
const shardOf = (id: string) => id[0].toLowerCase();
const shardKey = (table: Table, shard: string) => `synced/${table}/${shard}`;

const HEAD_KEY = "synced";
const headSchema = z.object({
  version: z.number(),
  user: userSchema.nullable(),
  quota: quotaSchema.nullable(),
  cursor: z.string().nullable(),
  isFilled: z.boolean(),
  clockOffset: z.number(),
});

const readTable = async <T extends { id: string }>(storage: Storage, table: Table, schema: z.ZodType<T>) => {
  const rows = await readRows(
    storage,
    SHARDS.map((shard) => shardKey(table, shard)),
  );
  const records = z.array(z.array(schema)).safeParse(rows).data?.flat();
  return records && Object.fromEntries(records.map((record) => [record.id, record]));
};

/** If any part is damaged the cursor is dropped with the records, and the feed fills the device again. */
export const readSynced = async (storage: Storage): Promise<Synced> => {
  const [[row], garments, outfits, tryOns, wearLogs] = await Promise.all([
    readRows(storage, [HEAD_KEY]),
    readTable(storage, "garments", garmentSchema),
    readTable(storage, "outfits", outfitSchema),
    readTable(storage, "tryOns", tryOnSchema),
    readTable(storage, "wearLogs", wearLogSchema),
  ]);
  const { data } = headSchema.safeParse(row);
  if (!data) return NOTHING_SYNCED;

  const { version, ...head } = data;
  return version === VERSION && garments && outfits && tryOns && wearLogs
    ? { ...head, garments, outfits, tryOns, wearLogs }
    : { ...NOTHING_SYNCED, ...head, cursor: null, isFilled: false };
};

const changedShards = (records: Synced[Table], before: Synced[Table]): string[] => {
  if (records === before) return [];
  const ids = [...Object.keys(records), ...Object.keys(before)];
  return [...new Set(ids.filter((id) => records[id] !== before[id]).map(shardOf))];
};

export const writeSynced = async (storage: Storage, synced: Synced, stored: Synced): Promise<void> => {
  // Without a cursor the rows were never written or could not be read, so every one is replaced.
  const isWhole = stored.cursor !== null;
  const rows = TABLES.flatMap((table) =>
    (isWhole ? changedShards(synced[table], stored[table]) : SHARDS).map((shard): [string, unknown] => [
      shardKey(table, shard),
      Object.values(synced[table]).filter(({ id, deletedAt }) => !deletedAt && shardOf(id) === shard),
    ]),
  );
  await writeRows(storage, rows);
  // The cursor goes last: if the app dies before it, the feed only repeats itself.
  await writeRows(storage, [[HEAD_KEY, headSchema.parse({ ...synced, version: VERSION })]]);
};
