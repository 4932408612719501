import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { dataFolder } from "@penderie/server/dataFolder";
import Sqlite from "better-sqlite3";
import { expect } from "vitest";

const filesUnder = (folder: string) =>
  existsSync(folder)
    ? readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile())
    : [];

export const filesOf = (dataDir: string, userId: string) =>
  filesUnder(dataFolder(dataDir).mediaOf(userId)).map(({ name }) => name);

export const filesHolding = (dataDir: string, needle: string | Buffer) =>
  filesUnder(dataDir)
    .filter(({ parentPath, name }) => readFileSync(join(parentPath, name)).includes(needle))
    .map(({ name }) => name);

const KEYS_IN_USE = `
  SELECT value FROM garments, json_each(json_array(sourceKey, stickerKey, thumbnailKey, maskKey)) WHERE deletedAt IS NULL
  UNION SELECT value FROM tryOns,
    json_each(json_array(imageKey, thumbnailKey, refinedKey, earlier ->> 'imageKey', earlier ->> 'refinedKey'))
  UNION SELECT bodyPhotoKey FROM users
  UNION SELECT key FROM media WHERE uploadHash IS NOT NULL AND expiresAt > '2000'`;

/** No work is left, every record has its files, and every file is a record's, an upload or an analysis of one. */
export const expectTidy = (dataDir: string) => {
  const folder = dataFolder(dataDir);
  const db = new Sqlite(folder.database);
  const column = (sql: string) => db.prepare(sql).pluck().all().filter(Boolean).sort();
  try {
    expect(column("SELECT kind FROM jobs")).toEqual([]);
    expect(column("SELECT id FROM garments WHERE status = 'processing' AND deletedAt IS NULL")).toEqual([]);
    expect(
      column(
        "SELECT id FROM tryOns WHERE (status IN ('queued', 'generating') OR pending NOT NULL) AND deletedAt IS NULL",
      ),
    ).toEqual([]);
    expect(filesUnder(folder.incoming)).toEqual([]);
    const wanted = column(
      `WITH used AS (${KEYS_IN_USE}) SELECT * FROM used UNION SELECT key FROM media WHERE analysisOf IN used`,
    );
    expect(
      filesUnder(folder.media)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(wanted);
  } finally {
    db.close();
  }
};
