import { existsSync, statSync } from "node:fs";
import { copyFile, mkdir, mkdtemp, readdir, rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import Sqlite from "better-sqlite3";
import { type DataFolder, dataFolder } from "../dataFolder";
import type { MediaFile } from "../media/files";

type MediaRow = MediaFile & { expiresAt: string | null };

const withSqlite = <T>(path: string, work: (sqlite: Sqlite.Database) => T): T => {
  const sqlite = new Sqlite(path, { fileMustExist: true });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
};

/** Reads in one transaction, which the running server neither waits for nor disturbs. */
const snapshot = async (source: string, target: string): Promise<void> => {
  await rm(target, { force: true });
  withSqlite(source, (sqlite) => sqlite.prepare("VACUUM INTO ?").run(target));
};

const sizeOf = (path: string): number | undefined => statSync(path, { throwIfNoEntry: false })?.size;

/** A file never changes once it is written, so a copy of the same size is right. */
const copyMissing = async (from: DataFolder, to: DataFolder, file: MediaFile): Promise<void> => {
  if (sizeOf(to.mediaFile(file)) === sizeOf(from.mediaFile(file))) return;
  await mkdir(to.mediaOf(file.userId), { recursive: true });
  await copyFile(from.mediaFile(file), to.mediaFile(file)).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "ENOENT") throw error;
  });
};

/** A file can be deleted between the snapshot and its turn to be copied. A newer snapshot then no longer needs it. */
const copyData = async (from: DataFolder, to: DataFolder, earlier: MediaRow[] = []): Promise<number> => {
  await snapshot(from.database, to.database);
  const files = withSqlite(to.database, (sqlite) =>
    sqlite.prepare<[], MediaRow>("SELECT key, userId, expiresAt FROM media").all(),
  );
  for (const file of files) await copyMissing(from, to, file);

  const keys = new Set(files.map(({ key }) => key));
  for (const file of earlier.filter(({ key }) => !keys.has(key))) await rm(to.mediaFile(file), { force: true });

  const earlierKeys = new Set(earlier.map(({ key }) => key));
  const lacking = files.filter((file) => file.expiresAt === null && !existsSync(to.mediaFile(file)));
  if (lacking.some(({ key }) => !earlierKeys.has(key))) return copyData(from, to, files);
  for (const file of lacking) console.warn(`Missing from the data folder: ${from.mediaFile(file)}`);
  return files.length - lacking.length;
};

/** Copies a data folder that may be in use, and counts its files. The copy gets its name only when it is whole. */
export const backUp = async (dataDir: string, target: string): Promise<number> => {
  const from = dataFolder(dataDir);
  if (!existsSync(from.database)) throw new Error(`There is no database at ${from.database}. Check DATA_DIR.`);
  const isTaken = existsSync(target) && (await readdir(target)).length > 0;
  if (isTaken) throw new Error(`${target} is not empty. Name a new folder.`);
  await mkdir(dirname(target), { recursive: true });
  const partial = await mkdtemp(`${target}.partial-`);
  try {
    const files = await copyData(from, dataFolder(partial));
    withSqlite(dataFolder(partial).database, (sqlite) =>
      sqlite.exec("UPDATE installation SET epoch = hex(randomblob(4))"),
    );
    if (existsSync(from.forecasts)) await snapshot(from.forecasts, dataFolder(partial).forecasts);
    await rename(partial, target);
    return files;
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
};
