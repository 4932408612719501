import { existsSync } from "node:fs";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { MODELS_DIR } from "@penderie/vision/models/download";
import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { Client } from "../../dev/server/client";
import { writeMosmix } from "../../dev/server/mosmixSample";
import { runInProject, spawnServer } from "../../dev/server/processes";
import { expectTidy } from "./support/dataFolder";
import { addReady, setBodyPhoto, T_SHIRT } from "./support/photos";
import { eventually, expectRefusal, useFolder } from "./support/server";

const EMAIL = "camille@example.fr";

const folder = useFolder();
const DATA_DIR = join(folder, "data");
const HOME = useFolder();

/** CI names a clone that holds only the production dependencies. */
const root = process.env.RELEASE_DIR;
const npm = (...words: string[]) => ["npm", "--silent", "--no-update-notifier", ...words];
const runScript = (name: string, argument: string) =>
  runInProject(npm("run", name, "--", argument), { root, settings: { DATA_DIR } }).exitCode;

const mails: string[] = [];
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) => done(address === EMAIL ? null : new Error(`No mailbox for ${address}`)),
  onData: (stream, _session, done) => void text(stream).then((mail) => mails.push(mail) && done()),
});

const startOn = (DATA_DIR: string) =>
  spawnServer(npm("start"), {
    root,
    settings: {
      HOME,
      MODELS_DIR,
      DATA_DIR,
      SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
      MAIL_FROM: "Penderie <hello@example.fr>",
    },
  });

let smtpPort: number;
let server: Awaited<ReturnType<typeof spawnServer>>;
let client: Client;

beforeAll(async () => {
  await new Promise<void>((resolve) => smtp.listen(0, "127.0.0.1", resolve));
  smtpPort = smtp.server.address().port;
  server = await startOn(DATA_DIR);
  client = new Client(server.url);
});

afterAll(() => server.stop());

it("names every missing or wrong setting, and stops", async () => {
  const run = runInProject(npm("start"), { root, settings: { MAIL_FROM: " ", PORT: "eighty" } });
  expect(await run.exitCode).toBe(1);
  expect(run.output()).toMatch(/^DATA_DIR is missing.*\nPORT must be.*\nSMTP_URL is missing.*\nMAIL_FROM is missing/);
});

describe("the production server, from start to restore", () => {
  let look;
  let picture: Buffer;

  it("signs in by a code sent through SMTP", async () => {
    await client.call("requestCode", { body: { email: EMAIL } });
    const [head, body] = mails[0].split("\r\n\r\n");
    expect(head).toMatch(
      /From: Penderie <hello@example.fr>\r\nTo: camille@example.fr\r\nSubject: Your Penderie sign-in code/,
    );
    client.token = (await client.call("signIn", { body: { email: EMAIL, code: body.match(/\d{6}/)![0] } })).token;
    await expectRefusal(client.call("requestCode", { body: { email: "nobody@example.fr" } }), 503, "codeNotSent");
  });

  it("says so when the mail server is down", async () => {
    await new Promise<void>((resolve) => smtp.close(resolve));
    await expectRefusal(client.call("requestCode", { body: { email: EMAIL } }), 503, "codeNotSent");
  });

  it("has no stand-in", async () => {
    await expectRefusal(client.call("readInbox"), 404, "notFound");
    await expectRefusal(client.call("testLogin", { body: { account: "new" } }), 404, "notFound");
    await expectRefusal(client.call("applyPurchase", { body: { receipt: "anything" } }), 503, "purchasesUnavailable");
    await expectRefusal(client.call("requestCode", { body: { phone: "+33612345678" } }), 400, "invalidRequest");
    expect(await client.call("signInMethods")).toEqual({ email: true, phone: false });
  });

  it("makes a sticker and a look", async () => {
    await client.call("changeUser", { body: { aiConsent: true } });
    await setBodyPhoto(client);
    look = await client.tryOn(await client.startTryOn(await client.saveOutfit([(await addReady(client, T_SHIRT)).id])));
    expect(look.status).toBe("done");
    picture = await client.download(look.imageKey);
  });

  it("has not let onnxruntime give the machine an id to report under", () =>
    expect(existsSync(join(HOME, ".cache"))).toBe(false));

  const query = { lat: 48.85, lon: 2.35, city: "Paris" };

  it("serves a forecast as soon as one is imported", async () => {
    await expectRefusal(client.call("getWeather", { query }), 503, "weatherUnavailable");
    const file = join(folder, "forecast.kmz");
    await writeMosmix(file, {
      from: Date.now() - 36 * 3600_000,
      hours: 72,
      stations: [query],
      elements: { TTT: () => 285.15 },
    });
    expect(await runScript("forecast:import", file)).toBe(0);
    expect(await client.call("getWeather", { query })).toMatchObject({ tMax: 12, city: "Paris" });
  });

  it("is backed up while it runs, but never over other files", async () => {
    expect([await runScript("backup", join(folder, "backup")), await runScript("backup", DATA_DIR)]).toEqual([0, 1]);
  });

  let cursor: string;

  it("answers waiting devices and exits cleanly on SIGTERM", async () => {
    ({ cursor } = await client.call("readFeed"));
    const waiting = client.call("readFeed", { query: { since: cursor, wait: 50 } });
    expect(await Promise.race([waiting, sleep(1000, "still waiting")])).toBe("still waiting");
    expect(await server.stop()).toBe(0);
    expect(await waiting).toMatchObject({ cursor });
  });

  it("has logged no address, token, link or place", () => {
    expect(server.output()).toContain('"route":"/media/:key"');
    for (const secret of ["example.fr", client.token, "signature", look.imageKey, "Paris"])
      expect(server.output()).not.toContain(secret);
  });

  it("carries on from the backup, with every device syncing afresh", async () => {
    server = await startOn(join(folder, "backup"));
    client = new Client(server.url, client.token);
    expect((await client.call("readFeed", { query: { since: cursor } })).tryOns).toEqual([look]);
    expect((await client.download(look.imageKey)).equals(picture)).toBe(true);
    expect((await client.call("getWeather", { query })).tMax).toBe(12);
    await eventually(() => expectTidy(join(folder, "backup")));
  });
});
