import { beforeEach, expect, it } from "vitest";
import { Database } from "../database/database";
import { migrate } from "../database/migrate";
import { JobQueue } from "./queue";

let queue: JobQueue;

beforeEach(() => {
  const db = new Database(":memory:");
  migrate(db);
  db.sqlite.pragma("foreign_keys = OFF");
  queue = new JobQueue(db, 2);
});

/** A record's first letter is its account. */
const add = (kind, ...recordIds) =>
  recordIds.forEach((recordId) => queue.enqueue({ kind, userId: recordId[0], recordId, input: null }));

const take = (count: number) =>
  Array.from({ length: count }, () => {
    const job = queue.next([])!;
    queue.settle(job, () => {});
    return job.recordId;
  });

it("puts looks before stickers, and analyses last", () => {
  add("analysis", "a1");
  add("sticker", "a2");
  add("tryOn", "a3");
  expect(take(3)).toEqual(["a3", "a2", "a1"]);
});

it("lets accounts take turns, also with one that comes late", () => {
  add("sticker", "a1", "a2", "a3", "a4", "a5");
  take(2);
  add("sticker", "b1", "b2");
  expect(take(5)).toEqual(["a3", "b1", "a4", "b2", "a5"]);
});

it("gives a job that was replaced no outcome", () => {
  add("sticker", "a1");
  const replaced = queue.next([])!;
  add("sticker", "a1");
  expect(queue.settle(replaced, () => expect.unreachable())).toBe(false);
});

it("accepts fewer looks once they prove slow, but always one, and every sticker", () => {
  add("tryOn", ...Array.from({ length: 40 }, (_, index) => `a${index}`));
  take(40);
  queue.noteDuration("tryOn", 1_000_000);
  add("tryOn", "a1");
  expect(() => add("tryOn", "b1")).toThrow("too busy");
  add("sticker", "b2");
  expect(take(2)).toEqual(["a1", "b2"]);
});
