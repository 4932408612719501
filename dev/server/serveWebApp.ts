import { exec } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import sirv from "sirv";

const DEV = fileURLToPath(new URL("..", import.meta.url));

/** Builds the dev entry as a production bundle for the web, and serves it on a free port. */
export const serveWebApp = async () => {
  const env = { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } as const;
  await promisify(exec)("npx expo export --platform web --max-workers 2", { cwd: DEV, env });

  const server = createServer(sirv(join(DEV, "dist"), { etag: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => void server.close() };
};
