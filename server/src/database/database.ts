import { mkdirSync } from "node:fs";
import { open } from "node:fs/promises";
import { dirname } from "node:path";
import Sqlite from "better-sqlite3";

type Row = Record<string, unknown>;
type Query = { statement: Sqlite.Statement<unknown[], Row>; decode: (row: Row) => Row };

const DECODERS: Record<string, ((stored: unknown) => unknown) | undefined> = {
  BOOLEAN: Boolean,
  "JSON TEXT": (stored) => JSON.parse(String(stored)),
};

const encode = (value: unknown): unknown => {
  if (typeof value === "boolean") return Number(value);
  return typeof value === "object" && value !== null && !ArrayBuffer.isView(value) ? JSON.stringify(value) : value;
};

const decoderOf = (statement: Query["statement"]): Query["decode"] => {
  const columns = (statement.reader ? statement.columns() : []).flatMap(({ name, type }) => {
    const decode = DECODERS[type ?? ""];
    return decode ? [{ name, decode }] : [];
  });
  return (row) => {
    for (const { name, decode } of columns) row[name] = decode(row[name]);
    return row;
  };
};

/** SQLite with cached statements, booleans and JSON columns. */
export class Database {
  readonly sqlite: Sqlite.Database;
  readonly #queries = new Map<string, Query>();

  constructor(path: string) {
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    this.sqlite = new Sqlite(path);
    this.sqlite.pragma("journal_mode = WAL");
    this.sqlite.pragma("synchronous = NORMAL");
    this.sqlite.pragma("secure_delete = ON");
  }

  get<T>(sql: string, ...values: unknown[]): T | undefined {
    const { statement, decode } = this.#prepare(sql);
    const row = statement.get(values.map(encode));
    return row && (decode(row) as T);
  }

  all<T>(sql: string, ...values: unknown[]): T[] {
    const { statement, decode } = this.#prepare(sql);
    return statement.all(values.map(encode)).map(decode) as T[];
  }

  /** The first column of every row. */
  column<T>(sql: string, ...values: unknown[]): T[] {
    return this.all<Record<string, T>>(sql, ...values).map((row) => Object.values(row)[0]);
  }

  count(sql: string, ...values: unknown[]): number {
    return this.column<number>(sql, ...values)[0];
  }

  /** Returns how many rows it changed. */
  run(sql: string, ...values: unknown[]): number {
    return this.#prepare(sql).statement.run(values.map(encode)).changes;
  }

  /** Inserts the row, or updates the one with the same `key`. Names come from code, never from a request. */
  put(table: string, row: object, key?: string): void {
    const columns = Object.keys(row);
    const updates = columns.filter((name) => name !== key).map((name) => `${name} = excluded.${name}`);
    const onConflict = key ? `ON CONFLICT (${key}) DO UPDATE SET ${updates}` : "";
    this.run(
      `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => "?")}) ${onConflict}`,
      ...Object.values(row),
    );
  }

  transaction<T>(work: () => T): T {
    return this.sqlite.transaction(work).immediate();
  }

  /** Makes all that is committed survive a power cut. `synchronous = FULL` would stall every request meanwhile. */
  async flush(): Promise<void> {
    const log = await open(`${this.sqlite.name}-wal`, "r+");
    await log.datasync().finally(() => log.close());
  }

  close(): void {
    this.sqlite.close();
  }

  #prepare(sql: string): Query {
    let query = this.#queries.get(sql);
    if (!query) {
      const statement = this.sqlite.prepare<unknown[], Row>(sql);
      query = { statement, decode: decoderOf(statement) };
      this.#queries.set(sql, query);
    }
    return query;
  }
}
