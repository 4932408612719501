import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { beforeEach, expect, it } from "vitest";
import { Database } from "./database";
import { migrate } from "./migrate";

let db: Database;
let folder: string;

const upgradeWith = (file: string, sql: string) => {
  writeFileSync(join(folder, file), sql);
  migrate(db, pathToFileURL(`${folder}/`));
};

beforeEach(() => {
  [db, folder] = [new Database(":memory:"), mkdtempSync(join(tmpdir(), "penderie-"))];
  upgradeWith("001-hats.sql", "CREATE TABLE hats (tags JSON TEXT)");
  db.put("hats", { tags: ["wool"] });
  return () => rmSync(folder, { recursive: true });
});

it("runs only what is new, and keeps the data", () => {
  upgradeWith("002-brims.sql", "ALTER TABLE hats ADD hasBrim BOOLEAN DEFAULT TRUE");
  expect(db.all("SELECT * FROM hats")).toEqual([{ tags: ["wool"], hasBrim: true }]);
});

it("undoes the whole of a migration that fails", () => {
  expect(() => upgradeWith("002-broken.sql", "DELETE FROM hats; DROP TABLE gloves")).toThrow("gloves");
  expect([db.count("SELECT count(*) FROM hats"), db.count("PRAGMA user_version")]).toEqual([1, 1]);
});

it("refuses a database from a newer version", () => {
  db.sqlite.pragma("user_version = 9");
  expect(() => upgradeWith("002-next.sql", "")).toThrow("newer version");
});
