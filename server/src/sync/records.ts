import type { Outfit, WearLog } from "@penderie/core";
import type { Context } from "../context";
import type { GarmentRow } from "../garments/garments";
import { ApiError } from "../http/apiError";
import { now } from "../time";
import type { TryOnRow } from "../tryons/tryOns";

export type RecordBase = {
  id: string;
  userId: string;
  createdAt: string;
  updatedAt: string;
  /** The stamp of the user's last edit. A change made by the server leaves it alone, and so never beats an edit. */
  editedAt: string;
  deletedAt: string | null;
};

export type OutfitRow = Outfit & RecordBase;
export type WearLogRow = WearLog & RecordBase;

export type Rows = { garments: GarmentRow; outfits: OutfitRow; wearLogs: WearLogRow; tryOns: TryOnRow };
export type Table = keyof Rows;

export const newRecord = (userId: string, id: string, stamp = now()): RecordBase => ({
  id,
  userId,
  createdAt: stamp,
  updatedAt: stamp,
  editedAt: stamp,
  deletedAt: null,
});

/** Counts a change to the account and wakes its devices. */
export const nextRevision = ({ db, news }: Context, userId: string): number => {
  news.announce(userId);
  return db.count("UPDATE users SET revision = revision + 1 WHERE id = ? RETURNING revision", userId);
};

/** The record or its tombstone. Throws if the id is another account's. */
export const findRecord = <T extends Table>(
  { db }: Context,
  table: T,
  userId: string,
  id: string,
): Rows[T] | undefined => {
  const record = db.get<Rows[T]>(`SELECT * FROM ${table} WHERE id = ?`, id);
  if (record && record.userId !== userId) throw new ApiError("notFound");
  return record;
};

export const getRecord = <T extends Table>(context: Context, table: T, userId: string, id: string): Rows[T] => {
  const record = findRecord(context, table, userId, id);
  if (!record || record.deletedAt) throw new ApiError("notFound");
  return record;
};

export const listRecords = <T extends Table>({ db }: Context, table: T, userId: string): Rows[T][] =>
  db.all(`SELECT * FROM ${table} WHERE userId = ? AND deletedAt IS NULL ORDER BY revision`, userId);

export const saveRecord = <T extends Table>(context: Context, table: T, record: Rows[T]): Rows[T] => {
  context.db.put(table, { ...record, revision: nextRevision(context, record.userId) }, "id");
  return record;
};

/** The record's next version, whose `updatedAt` is `stamp` unless that would not be later than the last. */
export const revise = <Row extends { updatedAt: string }>(record: Row, changes: Partial<Row>, stamp = now()): Row => {
  const updatedAt = new Date(Math.max(Date.parse(stamp), Date.parse(record.updatedAt) + 1)).toISOString();
  return { ...record, ...changes, updatedAt };
};

export const editWins = (edit: { updatedAt: string }, record: RecordBase): boolean =>
  Date.parse(edit.updatedAt) > Date.parse(record.editedAt);
