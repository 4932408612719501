import { ApiError } from "../http/apiError";
import type { FeatureRoutes } from "../http/registerRoutes";
import { settlePeriod } from "./periods";
import { askStore, grantPurchase } from "./purchases";
import { getQuota } from "./quotas";

export const quotaRoutes = {
  applyPurchase: async (context, { userId, body: { receipt } }) => {
    const purchase = await askStore(context, receipt);
    if (!purchase || !grantPurchase(context, userId, receipt, purchase)) throw new ApiError("invalidReceipt");
    await settlePeriod(context, userId);
    return getQuota(context, userId);
  },
} satisfies FeatureRoutes;
