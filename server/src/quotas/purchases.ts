import { addCredit, type Quota, startPeriod } from "@penderie/core";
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

const apply = (context: Context, quota: Quota, receipt: string, purchase: Purchase): Quota => {
  if (purchase.product === "credit") return addCredit(quota);
  context.db.put("subscriptions", { userId: quota.userId, id: purchase.subscriptionId, receipt }, "userId");
  const [periodStart, periodEnd] = [purchase.periodStart, purchase.periodEnd].map((at) => new Date(at).toISOString());
  return startPeriod(quota, purchase.product, { periodStart, periodEnd });
};

/** A transaction applies once; its account may show it again, to no effect. False if it is another account's. */
export const grantPurchase = (context: Context, userId: string, receipt: string, purchase: Purchase): boolean =>
  context.db.transaction(() => {
    const quota = getQuota(context, userId);
    if (belongsToAnother(context, userId, purchase)) return false;
    const isNew = context.db.run(
      "INSERT OR IGNORE INTO storeTransactions VALUES (?, ?)",
      purchase.transactionId,
      userId,
    );
    if (isNew) saveQuota(context, apply(context, quota, receipt, purchase));
    return true;
  });
