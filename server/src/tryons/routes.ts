import type { FeatureRoutes } from "../http/registerRoutes";
import { sweepMedia } from "../media/files";
import { settlePeriod } from "../quotas/periods";
import { getRecord } from "../sync/records";
import { deleteTryOn, requestFix, requestRefine, startTryOn } from "./requests";

export const tryOnRoutes = {
  startTryOn: async (context, { userId, body }) => {
    await settlePeriod(context, userId);
    return context.db.transaction(() => startTryOn(context, userId, body));
  },

  getTryOn: (context, { userId, params }) => getRecord(context, "tryOns", userId, params.id),

  deleteTryOn: async (context, { userId, params }) => {
    context.db.transaction(() => deleteTryOn(context, userId, params.id));
    await sweepMedia(context, userId);
  },

  refineTryOn: (context, { userId, params }) =>
    context.db.transaction(() => requestRefine(context, getRecord(context, "tryOns", userId, params.id))),

  fixTryOn: (context, { userId, params, body }) =>
    context.db.transaction(() => requestFix(context, getRecord(context, "tryOns", userId, params.id), body.reason)),
} satisfies FeatureRoutes;
