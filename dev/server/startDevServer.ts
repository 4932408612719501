import cors from "@fastify/cors";
import { buildServer } from "@penderie/server/buildServer";
import { registerRoutes } from "@penderie/server/http/registerRoutes";
import { type Environment, readSettings, serverSettings } from "@penderie/server/settings";
import { devHandlers } from "./devHandlers";
import { DEV_ROUTES } from "./devRoutes";
import { createStandIns } from "./standIns";

const DEV_SETTINGS = {
  MODELS_DIR: process.env.MODELS_DIR,
  LOG_LEVEL: "warn",
  // Every test account signs in from this one machine.
  CODES_PER_CALLER: "100000",
};

type DevOptions = { dataDir: string; port: number; settings?: Environment };

/** The real server and models, with a stand-in for each outside service. */
export const startDevServer = async ({ dataDir, port, settings: given }: DevOptions) => {
  const settings = readSettings(serverSettings, { ...DEV_SETTINGS, DATA_DIR: dataDir, PORT: String(port), ...given });
  const standIns = createStandIns(settings.DATA_DIR);
  const { http, context } = await buildServer(standIns.ports, settings);
  // Only the browser build needs this; a phone has no origin.
  await http.register(cors, { methods: ["GET", "POST", "PUT", "PATCH", "DELETE"], maxAge: 3600 });
  registerRoutes(
    http,
    context,
    DEV_ROUTES,
    devHandlers(standIns, () => url),
  );
  const url: string = await http.listen({ host: settings.HOST, port: settings.PORT });
  return { url, http, context, standIns, close: () => http.close() };
};

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
