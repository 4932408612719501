import { addCredit, startPeriod } from "@penderie/core";
import type { Context } from "../context";
import { ApiError } from "../http/apiError";
import type { Purchase } from "../ports";
import { getQuota, saveQuota } from "./quotas";

/** What the store says the receipt is good for now. A subscription that has run out is good for nothing. */
export const askStore = async ({ ports, log }: Context, receipt: string): Promise<Purchase | null> => {
  if (!ports.receipts) throw new ApiError("purchasesUnavailable", "This server is not connected to a store.");
  const purchase = await ports.receipts.verify(receipt).catch((error) => {
    log.error(error, "The store could not be asked about a receipt");
    throw new ApiError("purchasesUnavailable");
  });
  return purchase && (purchase.product === "credit" || Date.parse(purchase.periodEnd) > Date.now()) ? purchase : null;
};

const belongsToAnother = ({ db }: Context, userId: string, purchase: Purchase): boolean =>
  Boolean(
    db.get("SELECT 1 FROM storeTransactions WHERE id = ? AND userId IS NOT ?", purchase.transactionId, userId) ??
    (purchase.product !== "credit" &&
      db.get("SELECT 1 FROM subscriptions WHERE id = ? AND userId != ?", purchase.subscriptionId, userId)),
  );

/** A transaction applies once, to one account. That account may show it again, to no effect. */
export const grantPurchase = (context: Context, userId: string, receipt: string, purchase: Purchase): void =>
  context.db.transaction(() => {
    const { db } = context;
    const quota = getQuota(context, userId);
    if (belongsToAnother(context, userId, purchase)) throw new ApiError("invalidReceipt");
    if (!db.run("INSERT OR IGNORE INTO storeTransactions VALUES (?, ?)", purchase.transactionId, userId)) return;
    if (purchase.product === "credit") return saveQuota(context, addCredit(quota));
    db.put("subscriptions", { userId, id: purchase.subscriptionId, receipt }, "userId");
    const [periodStart, periodEnd] = [purchase.periodStart, purchase.periodEnd].map((at) => new Date(at).toISOString());
    saveQuota(context, startPeriod(quota, purchase.product, { periodStart, periodEnd }));
  });
