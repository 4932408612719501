import { fileURLToPath } from "node:url";
import { runCommand } from "@penderie/server/commands/runCommand";
import { closeOnSignal } from "@penderie/server/http/closeOnSignal";
import { startDevServer } from "./startDevServer";

const DEFAULTS = { dataDir: fileURLToPath(new URL("../.data", import.meta.url)), port: 3000 };

await runCommand(async () => {
  const { http, url } = await startDevServer({ ...DEFAULTS, settings: process.env });
  console.log(`The dev server is ready at ${url}`);
  await closeOnSignal(http);
});
