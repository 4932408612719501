import { PLANS, tryOnsLeft } from "@penderie/core";
import { failJob } from "@penderie/server/jobs/handlers";
import { getUser, updateUser } from "@penderie/server/accounts/users";
import { SECOND } from "@penderie/server/time";
import fc from "fast-check";
import { expect, it, vi } from "vitest";
import { addReady, T_SHIRT } from "./support/photos";
import { type Account, expectRefusal, signUp, travel, travelTo, useServer } from "./support/server";

const server = useServer();

/** What a careful accountant would say that the account holds. */
class Ledger {
  plan = "trial";
  period = 0;
  allowance: number = PLANS.trial.tryOns;
  credits = 0;
  receipts: string[] = [];
  underWay: { id: string; period: number | null }[] = [];

  turnTo(plan: string) {
    if (this.plan === "trial") this.credits += this.allowance;
    Object.assign(this, { plan, period: this.period + 1, allowance: PLANS[plan]?.tryOns ?? 0 });
  }

  refund({ period }) {
    if (period === this.period) this.allowance++;
    else this.credits++;
  }
}

const jobOf = (account: Account, id: string) =>
  server.context.jobs.ofUser(account.id).find((job) => job.recordId === id)!;

const buy = (product) => async (account: Account, ledger: Ledger) => {
  const receipt = server.standIns.store.sell(account.id, product);
  ledger.receipts.push(receipt);
  await account.call("applyPurchase", { body: { receipt } });
  if (product === "credit") ledger.credits++;
  else ledger.turnTo(product);
};

const endPeriod = (renews: boolean) => async (account: Account, ledger: Ledger) => {
  if (ledger.plan === "none") return;
  // The try-ons under way are to straddle the period's end, not to run out of time on the way there.
  server.context.db.run("UPDATE jobs SET deadline = NULL");
  if (!renews) server.standIns.store.cancelPlan(account.id);
  travelTo((await account.quota()).periodEnd);
  ledger.turnTo(renews && ledger.plan !== "trial" ? ledger.plan : "none");
};

const STEPS: Record<string, (account: Account, ledger: Ledger) => unknown> = {
  buyCredit: buy("credit"),
  buyMini: buy("mini"),
  buyMax: buy("max"),
  renew: endPeriod(true),
  lapse: endPeriod(false),
  replayReceipts: (account, { receipts }) =>
    Promise.allSettled(receipts.map((receipt) => account.call("applyPurchase", { body: { receipt } }))),
  generate: async (account, ledger) => {
    const request = account.startTryOn(account.outfitId);
    if (ledger.allowance + ledger.credits === 0) return expectRefusal(request, 402, "noTryOnsLeft");
    ledger.underWay.push({ id: (await request).id, period: ledger.allowance > 0 ? ledger.period : null });
    ledger[ledger.allowance > 0 ? "allowance" : "credits"]--;
  },
  failTwice: (account, ledger) => {
    for (const tryOn of ledger.underWay.splice(0, 1)) {
      const job = jobOf(account, tryOn.id);
      for (const code of ["internal", "timedOut"] as const) failJob(server.context, job, { code });
      ledger.refund(tryOn);
    }
  },
  cancel: async (account, ledger) => {
    for (const params of ledger.underWay.splice(-1)) {
      await account.call("deleteTryOn", { params });
      ledger.refund(params);
    }
  },
};

it("never loses or invents a credit", async () => {
  const donor = await signUp(server);
  await addReady(donor, T_SHIRT);
  // Hidden from the runner, jobs end only as the steps say.
  vi.spyOn(server.context.jobs, "next").mockReturnValue(undefined);

  const stepNames = fc.array(fc.constantFrom(...Object.keys(STEPS), ...Array(6).fill("generate")), {
    minLength: 15,
    maxLength: 25,
  });
  const property = fc.asyncProperty(stepNames, async (names) => {
    travelTo("2099-01-31T10:00:00Z");
    const account = await signUp(server);
    const { ids } = await account.call("copyGarments", { body: { fromUserId: donor.id, count: 1 } });
    const { sourceKey } = await account.garment({ id: ids[0] });
    updateUser(server.context, getUser(server.context, account.id), { bodyPhotoKey: sourceKey });
    account.outfitId = await account.saveOutfit(ids);

    const ledger = new Ledger();
    for (const name of names) {
      travel(SECOND);
      await STEPS[name](account, ledger);
      const quota = await account.quota();
      expect([quota.plan, quota.extraCredits, tryOnsLeft(quota)]).toEqual([
        ledger.plan,
        ledger.credits,
        ledger.allowance + ledger.credits,
      ]);
    }
    await account.call("deleteAccount");
  });
  await fc.assert(property, { seed: 31, numRuns: 30 });
});
