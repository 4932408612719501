import { setImmediate } from "node:timers/promises";
import { endPlan } from "@penderie/core";
import type { Context } from "../context";
import { now } from "../time";
import { askStore, grantPurchase } from "./purchases";
import { getQuota, saveQuota } from "./quotas";

const isDue = ({ db }: Context, userId: string): boolean =>
  Boolean(db.get("SELECT 1 FROM quotas WHERE userId = ? AND plan != 'none' AND periodEnd <= ?", userId, now()));

const dropToNone = (context: Context, userId: string): void =>
  context.db.transaction(() => {
    const { db } = context;
    const [garments] = db.all<{ added: number; held: number }>(
      "SELECT count(*) AS added, count(*) FILTER (WHERE deletedAt IS NULL) AS held FROM garments WHERE userId = ? AND charge IS NOT NULL",
      userId,
    );
    db.run("DELETE FROM subscriptions WHERE userId = ?", userId);
    saveQuota(context, endPlan(getQuota(context, userId), garments));
  });

/** Renews or ends a period that is over. While the store cannot be reached, the subscriber keeps what was left. */
export const settlePeriod = async (context: Context, userId: string): Promise<void> => {
  if (!isDue(context, userId)) return;
  const [receipt] = context.db.column<string>("SELECT receipt FROM subscriptions WHERE userId = ?", userId);
  if (receipt && context.ports.receipts) {
    const renewal = await askStore(context, receipt).catch(() => "unknown" as const);
    if (renewal === "unknown" || !isDue(context, userId)) return;
    if (renewal) grantPurchase(context, userId, receipt, renewal);
  }
  if (isDue(context, userId)) dropToNone(context, userId);
};

export const settleDuePeriods = async (context: Context): Promise<void> => {
  for (const userId of context.db.column<string>(
    "SELECT userId FROM quotas WHERE plan != 'none' AND periodEnd <= ?",
    now(),
  )) {
    await settlePeriod(context, userId);
    await setImmediate();
  }
};
