import { once } from "node:events";
import { createServer } from "node:net";
import { expect, it, onTestFinished } from "vitest";
import { Client } from "../../dev/server/client";
import { runInProject } from "../../dev/server/processes";
import { eventually, useFolder } from "./support/server";

const DATA_DIR = useFolder();

const freePort = async () => {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return String(port);
};

it("npm run dev serves the app and a test login, and leaves nothing running once stopped", async () => {
  const [PORT, APP_PORT] = await Promise.all([freePort(), freePort()]);
  const [appUrl, client] = [`http://localhost:${APP_PORT}/?port=${PORT}`, new Client(`http://127.0.0.1:${PORT}`)];
  const run = runInProject(["npm", "--no-update-notifier", "run", "dev"], { settings: { DATA_DIR, PORT, APP_PORT } });
  onTestFinished(async () => void (await run.stop()));

  await eventually(() => expect(run.output()).toContain(`Open Penderie at ${appUrl}`));
  expect(await (await fetch(appUrl)).text()).toContain("<title>Penderie");
  expect((await client.call("testLogin", { body: { account: "new" } })).user.onboarded).toBe(false);

  await run.stop();
  for (const url of [appUrl, client.url]) await expect(fetch(url)).rejects.toThrow("fetch failed");
});
