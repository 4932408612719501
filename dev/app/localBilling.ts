import { deviceLocale } from "@penderie/app/src/i18n/i18n";
import type { Billing, Product, PurchaseResult } from "@penderie/app/src/ports";
import type { Client } from "@penderie/app/src/services/client";
import type { DEV_ROUTES } from "../server/devRoutes";

const EUROS: [Product, number][] = [
  ["mini", 4.99],
  ["premium", 9.99],
  ["max", 19.99],
  ["credit", 0.99],
];

/** An app store whose books are kept by the dev server, so that a second device can restore from them. */
export const createLocalBilling = (connect: () => Promise<Client<typeof DEV_ROUTES>>): Billing => {
  const finished = new Set<string>();
  const listPurchases = async () => (await connect()).listPurchases();

  const buy = async (product: Product): Promise<PurchaseResult> => {
    const { outcome, receipt } = await (await connect()).buy({ body: { product } });
    return receipt ? { status: "purchased", receipt } : { status: outcome === "cancelled" ? "cancelled" : "failed" };
  };

  return {
    getPlans: async () =>
      EUROS.map(([id, euros]) => ({
        id,
        price: euros.toLocaleString(deviceLocale(), { style: "currency", currency: "EUR" }),
      })),
    purchasePlan: buy,
    buyCredit: () => buy("credit"),
    restore: async () => (await listPurchases()).map(({ receipt }) => receipt),
    currentEntitlement: async () =>
      (await listPurchases())
        .filter(({ product, receipt }) => product !== "credit" || !finished.has(receipt))
        .map(({ receipt }) => receipt),
    finish: async (receipt) => void finished.add(receipt),
  };
};
