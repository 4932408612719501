import { ROUTES } from "@penderie/core";
import { downloadBackbone } from "@penderie/vision/models/download";
import type { FastifyInstance } from "fastify";
import { finishErasures } from "./accounts/erase";
import { accountRoutes } from "./accounts/routes";
import { startChores } from "./chores";
import { cityRoutes } from "./cities/routes";
import { type Context, createContext } from "./context";
import { requestAnalysis } from "./garments/jobs";
import { garmentRoutes } from "./garments/routes";
import { createHttp } from "./http/createHttp";
import { type Handlers, registerRoutes } from "./http/registerRoutes";
import { JobRunner } from "./jobs/runner";
import { garmentsWithStaleLikeness } from "./matching/likenesses";
import { matchingRoutes } from "./matching/routes";
import { discardAbandonedDrafts } from "./media/files";
import { mediaRoutes } from "./media/routes";
import { clearIncoming } from "./media/upload";
import type { Ports } from "./ports";
import { quotaRoutes } from "./quotas/routes";
import type { ServerSettings } from "./settings";
import { syncRoutes } from "./sync/routes";
import { HOUR } from "./time";
import { tryOnRoutes } from "./tryons/routes";
import { weatherRoutes } from "./weather/routes";

export type Server = { http: FastifyInstance; context: Context };

const HANDLERS: Handlers<typeof ROUTES> = {
  health: () => ({ status: "ok" }),
  ...accountRoutes,
  ...cityRoutes,
  ...garmentRoutes,
  ...matchingRoutes,
  ...mediaRoutes,
  ...quotaRoutes,
  ...syncRoutes,
  ...tryOnRoutes,
  ...weatherRoutes,
};

/** Picks up after the last run, however that ended, and starts the work that goes on between requests. */
const startWorking = async ({ http, context }: Server): Promise<void> => {
  await clearIncoming(context);
  await finishErasures(context);
  discardAbandonedDrafts(context);
  context.db.transaction(() =>
    garmentsWithStaleLikeness(context).forEach((garment) => requestAnalysis(context, garment)),
  );

  const closing = new AbortController();
  const runner = new JobRunner(context, closing.signal);
  startChores(context, closing.signal);
  http.addHook("preClose", async () => {
    closing.abort();
    context.news.close();
  });
  http.addHook("onClose", async () => {
    context.vision.close();
    context.intake.close();
    await runner.finished();
    context.db.close();
  });
};

/** Resolves once the models are loaded. The caller may add routes, and then listens. */
export const buildServer = async (ports: Ports, settings: ServerSettings): Promise<Server> => {
  await downloadBackbone(settings.MODELS_DIR);
  const http = await createHttp(settings);
  const context = createContext(ports, settings, http.log);
  const perCaller = (max: number) => ({ rateLimit: { max, timeWindow: HOUR } });
  registerRoutes(http, context, ROUTES, HANDLERS, {
    requestCode: perCaller(settings.CODES_PER_CALLER),
    signIn: perCaller(settings.CODES_PER_CALLER * 3),
  });
  await Promise.all([context.vision.start((vision) => vision.warmUp()), context.intake.start()]);
  await startWorking({ http, context });
  return { http, context };
};
