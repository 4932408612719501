import { randomUUID } from "node:crypto";
import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { tz } from "@date-fns/tz";
import type { Period } from "@penderie/core";
import type { Purchase, ReceiptVerifier } from "@penderie/server/ports";
import { addMonths } from "date-fns/addMonths";
import type { Product } from "./devRoutes";

/** A plan renews each month from `since`, until it is cancelled. */
type Sale = { receipt: string; customer: string; product: Product; since: number; isCancelled: boolean };

/** Months are counted from the first day, so a plan bought on 31 January renews on 28 February and 31 March. */
const currentPeriod = (since: number): Period => {
  const renewal = (months: number) => new Date(+addMonths(since, months, { in: tz("UTC") }));
  let months = 0;
  while (+renewal(months + 1) <= Date.now()) months++;
  return { periodStart: renewal(months).toISOString(), periodEnd: renewal(months + 1).toISOString() };
};

/** An app store in one JSON file. */
export class LocalStore implements ReceiptVerifier {
  readonly #sales: Sale[];

  constructor(private readonly file: string) {
    this.#sales = existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : [];
  }

  /** Returns the receipt. A new plan replaces the customer's running one. */
  sell(customer: string, product: Product): string {
    if (product !== "credit") this.cancelPlan(customer);
    const receipt = randomUUID();
    this.#sales.push({ receipt, customer, product, since: Date.now(), isCancelled: false });
    this.#save();
    return receipt;
  }

  salesTo(customer: string): Sale[] {
    return this.#sales.filter((sale) => sale.customer === customer && !sale.isCancelled);
  }

  cancelPlan(customer: string): void {
    this.#changePlan(customer, { isCancelled: true });
  }

  renewPlanNow(customer: string): void {
    this.#changePlan(customer, { since: Date.now() });
  }

  async verify(receipt: string): Promise<Purchase | null> {
    const sale = this.#sales.find((sale) => sale.receipt === receipt && !sale.isCancelled);
    if (!sale) return null;
    if (sale.product === "credit") return { product: "credit", transactionId: receipt };
    const period = currentPeriod(sale.since);
    return {
      ...period,
      product: sale.product,
      subscriptionId: receipt,
      transactionId: `${receipt} ${period.periodStart}`,
    };
  }

  #changePlan(customer: string, changes: Partial<Sale>): void {
    for (const sale of this.salesTo(customer).filter(({ product }) => product !== "credit"))
      Object.assign(sale, changes);
    this.#save();
  }

  #save(): void {
    writeFileSync(`${this.file}.new`, JSON.stringify(this.#sales));
    renameSync(`${this.file}.new`, this.file);
  }
}
