import { readdirSync, readFileSync } from "node:fs";
import type { Database } from "./database";

const MIGRATIONS = new URL("../../migrations/", import.meta.url);

/** Runs the numbered files that the database has not seen, each wholly or not at all. */
export const migrate = (db: Database, folder = MIGRATIONS): void => {
  const files = readdirSync(folder)
    .filter((file) => file.endsWith(".sql"))
    .sort();
  const applied = db.count("PRAGMA user_version");
  if (applied > files.length) {
    throw new Error(`${db.sqlite.name} was written by a newer version of Penderie. Upgrade the server to open it.`);
  }
  for (const file of files.slice(applied)) {
    db.transaction(() => {
      db.sqlite.exec(readFileSync(new URL(file, folder), "utf8"));
      db.sqlite.pragma(`user_version = ${parseInt(file, 10)}`);
    });
  }
};
