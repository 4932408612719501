import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { createGunzip } from "node:zlib";
import { afterAll, beforeEach, expect, it, vi } from "vitest";

const GONE = { status: "error", message: "not a registered recipient", details: { error: "DeviceNotRegistered" } };
const TOO_BIG = { status: "error", message: "too big", details: { error: "MessageTooBig" } };

const answerFor = (name: string, ok: object) => (name.includes("gone") ? GONE : name.includes("big") ? TOO_BIG : ok);

let requests: { body; at: number }[];
let failures: number[];

/** Answers as Expo's push service is documented to. */
const service = createServer(async (request, response) => {
  const body = await json(request.headers["content-encoding"] ? request.pipe(createGunzip()) : request);
  requests.push({ body, at: performance.now() });
  response.statusCode = failures.shift() ?? 200;
  const data = request.url.endsWith("/send")
    ? body.map(({ to }) => answerFor(to, { status: "ok", id: `ticket for ${to}` }))
    : Object.fromEntries(body.ids.filter((id) => id !== "expired").map((id) => [id, answerFor(id, { status: "ok" })]));
  const errors = [{ code: "REFUSED", message: `Refused ${JSON.stringify(body)}` }];
  response.end(JSON.stringify(response.statusCode === 200 ? { data } : { errors }));
});
await once(service.listen(0, "127.0.0.1"), "listening");
afterAll(() => void service.close());

// The SDK reads its address when it is first imported.
vi.stubEnv("EXPO_BASE_URL", `http://127.0.0.1:${service.address().port}`);
const { createExpoPush } = await import("./expoPush");

const messageTo = (name) => ({
  to: `ExponentPushToken[${name}]`,
  title: "Hi",
  body: "There",
  data: { screen: "today" },
  ttlSeconds: 60,
});
const send = (...messages) => createExpoPush({ firstBackoff: 5 }).send(messages);

beforeEach(() => void ([requests, failures] = [[], []]));

it("sends a message with its time to live, and tells which devices are gone", async () => {
  const results = await send(...["a", "gone", "big"].map(messageTo), { ...messageTo(""), to: "malformed" });
  expect(requests[0].body[0]).toEqual({
    to: "ExponentPushToken[a]",
    title: "Hi",
    body: "There",
    data: { screen: "today" },
    ttl: 60,
    channelId: "today",
  });
  expect(results).toEqual([
    { to: "malformed", ticketId: null, isDeviceGone: true },
    { to: "ExponentPushToken[a]", ticketId: "ticket for ExponentPushToken[a]", isDeviceGone: false },
    { to: "ExponentPushToken[gone]", ticketId: null, isDeviceGone: true },
    { to: "ExponentPushToken[big]", ticketId: null, isDeviceGone: false },
  ]);
});

it("keeps to 100 messages a request and 600 a second", async () => {
  const start = performance.now();
  await send(...Array.from({ length: 650 }, (_, index) => messageTo(index)));
  expect(requests.map(({ body }) => body.length)).toEqual([100, 100, 100, 100, 100, 100, 50]);
  expect(requests[6].at - start).toBeGreaterThan(1000);
});

it("backs off and tries again after 429 and 5xx", async () => {
  failures = [429, 503, 500];
  expect(await send(messageTo("a"))).toMatchObject([{ ticketId: expect.any(String) }]);
});

it.each([
  [400, 1],
  [503, 4],
])("gives up on %i after %i requests, without quoting a token", async (status, tries) => {
  failures = Array(10).fill(status);
  await expect(send(messageTo("a"))).rejects.toEqual(new Error(`Expo push failed: ${status} REFUSED`));
  expect(requests).toHaveLength(tries);
});

it("reads from the receipts which devices are gone", async () => {
  expect(await createExpoPush({}).findGone(["fine", "gone", "big", "expired"])).toEqual(["gone"]);
});
