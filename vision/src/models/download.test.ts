import { createHash } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, expect, test } from "vitest";
import { downloadBackbone } from "./download";

const CONTENT = "the weights";
let folder, hub, weights, requests, answer;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), "penderie-"));
  requests = 0;
  answer = { status: 200, body: CONTENT };
  hub = createServer((_, response) => {
    requests++;
    response.writeHead(answer.status).end(answer.body);
  }).listen(0, "127.0.0.1");
  await once(hub, "listening");
  const sha256 = createHash("sha256").update(CONTENT).digest("hex");
  weights = { file: "weights", url: `http://127.0.0.1:${hub.address().port}/`, bytes: CONTENT.length, sha256 };
});

afterEach(async () => {
  hub.close();
  await rm(folder, { recursive: true });
});

test("downloads once", async () => {
  await downloadBackbone(folder, weights);
  await downloadBackbone(folder, weights);
  expect(await readFile(join(folder, "weights"), "utf8")).toBe(CONTENT);
  expect(requests).toBe(1);
});

test("replaces a damaged file", async () => {
  await writeFile(join(folder, "weights"), "the wei");
  await downloadBackbone(folder, weights);
  expect(await readFile(join(folder, "weights"), "utf8")).toBe(CONTENT);
});

test.each([
  [{ status: 503, body: "" }, "answered 503"],
  [{ status: 200, body: "a captive portal" }, "arrived damaged"],
])("a failed download keeps nothing and says what to do", async (failure, cause) => {
  answer = failure;
  const { message } = await downloadBackbone(folder, weights).catch((error) => error);
  for (const fact of [cause, weights.url, join(folder, "weights")]) expect(message).toContain(fact);
  expect(await readdir(folder)).toEqual([]);
});
