import { PassThrough, Readable } from "node:stream";
import { feedPageSchema } from "@penderie/core";
import { ZipFile } from "yazl";
import type { Context } from "../context";
import { isPicture, readMedia } from "../media/files";
import { getQuota } from "../quotas/quotas";
import { listRecords } from "../sync/records";
import { now } from "../time";
import { getUser } from "./users";

const FORMAT_VERSION = 1;

/** The records as the feed shows them, without the server's own columns. */
const recordsSchema = feedPageSchema.omit({ cursor: true, more: true, startsOver: true, serverTime: true });

const recordsOf = (context: Context, userId: string) =>
  recordsSchema.parse({
    user: getUser(context, userId),
    quota: getQuota(context, userId),
    garments: listRecords(context, "garments", userId),
    outfits: listRecords(context, "outfits", userId),
    tryOns: listRecords(context, "tryOns", userId),
    wearLogs: listRecords(context, "wearLogs", userId),
  });

/** A ZIP of records.json and of every picture under its key. It holds one picture in memory at a time. */
export const exportAccount = (context: Context, userId: string): Readable => {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const records = { version: FORMAT_VERSION, exportedAt: now(), ...recordsOf(context, userId) };
  zip.addBuffer(Buffer.from(JSON.stringify(records, null, 2)), "records.json");

  const keys = context.db.column<string>("SELECT key FROM media WHERE userId = ? AND expiresAt IS NULL", userId);
  for (const key of keys.filter(isPicture)) {
    zip.addReadStreamLazy(`pictures/${key}`, { compress: false }, (provide) =>
      readMedia(context, { userId, key }).then(
        (bytes) => provide(null, Readable.from(bytes)),
        (error) => output.destroy(error),
      ),
    );
  }
  zip.end();
  return output;
};
