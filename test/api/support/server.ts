import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect, onTestFinished, vi } from "vitest";
import { Client } from "../../../dev/server/client";
import { type DevServer, startDevServer } from "../../../dev/server/startDevServer";

/** A folder that lasts as long as the test file. */
export const useFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), "penderie-"));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
};

/** One real server, in this process, for all the tests of a file. */
export const useServer = (settings = {}) => {
  const dataDir = useFolder();
  const start = async () => {
    const quiet = { VISION_PROCESSES: "1", LOG_LEVEL: "silent" };
    Object.assign(server, await startDevServer({ dataDir, port: 0, settings: { ...quiet, ...settings } }));
  };
  const server = { dataDir, start } as DevServer & { dataDir: string; start: () => Promise<void> };
  beforeAll(start);
  afterAll(() => server.close());
  return server;
};

/** A new account that has agreed to the processing of its photos. */
export const signUp = async ({ url }: { url: string }, changes = {}) => {
  const client = new Client(url);
  const email = `${randomUUID()}@example.com`;
  const { user } = await client.signIn(email);
  await client.call("changeUser", { body: { aiConsent: true, ...changes } });
  return Object.assign(client, {
    email,
    id: user.id,
    quota: async () => (await client.call("getAccount")).quota,
    editGarment: async ({ id }: { id: string }, edit: object) => {
      const { garments } = await client.call("sendEdits", {
        body: { garments: [{ id, updatedAt: stamp(1), ...edit }] },
      });
      return garments[0];
    },
  });
};

export type Account = Awaited<ReturnType<typeof signUp>>;

export const stamp = (offset = 0) => new Date(Date.now() + offset).toISOString();

export const expectRefusal = (call: Promise<unknown>, status: number, code: string) =>
  expect(call).rejects.toMatchObject({ status, code });

/** Moves the clock of the test and of a server in its process, until the test ends. */
export const travelTo = (moment: string | number) => {
  if (!vi.isFakeTimers()) vi.useFakeTimers({ toFake: ["Date"] });
  onTestFinished(() => void vi.useRealTimers());
  vi.setSystemTime(moment);
};

export const travel = (milliseconds: number) => travelTo(Date.now() + milliseconds);

/** Occupies the server's one vision process, so that jobs wait until the returned function is called. */
export const holdVision = async (server: DevServer) => {
  const release = await new Promise<() => void>((onHeld) =>
    server.context.vision.serve("test", () => new Promise<void>(onHeld)),
  );
  onTestFinished(() => release());
  return release;
};

export const eventually = <T>(check: () => T) => vi.waitFor(check, { timeout: 100_000, interval: 50 });
