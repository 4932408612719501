import { expect, it } from "vitest";
import {
  addCredit,
  chargeAddition,
  chargeTryOn,
  endPlan,
  openTrial,
  refundTryOn,
  releaseAddition,
  startPeriod,
  trialReminderAt,
} from "./quota";

const trial = openTrial("user", new Date("2025-01-31T10:00:00Z"));
const FEBRUARY = { periodStart: "2025-02-01T00:00:00.000Z", periodEnd: "2025-03-01T00:00:00.000Z" };

it("reminds a day before the trial ends, unless a plan has replaced it", () => {
  expect(trialReminderAt(trial)).toEqual(new Date("2025-02-02T10:00:00Z"));
  expect(trialReminderAt(startPeriod(trial, "mini", FEBRUARY))).toBeNull();
});

it("draws on the plan, then on credits, and refunds to the same place", () => {
  const before = addCredit({ ...trial, tryOnsUsed: 4 });
  const first = chargeTryOn(before)!;
  const second = chargeTryOn(first.quota)!;
  expect([first.quota, second.quota]).toMatchObject([
    { tryOnsUsed: 5, extraCredits: 1 },
    { tryOnsUsed: 5, extraCredits: 0 },
  ]);
  expect(chargeTryOn(second.quota)).toBeNull();
  expect(refundTryOn(second.quota, second.charge)).toEqual(first.quota);
  expect(refundTryOn(first.quota, first.charge)).toEqual(before);
});

it("keeps the trial's unused try-ons, but not a paid period's", () => {
  const mini = startPeriod({ ...trial, tryOnsUsed: 2 }, "mini", FEBRUARY);
  expect([mini.extraCredits, endPlan(mini, { added: 0, held: 0 }).extraCredits]).toEqual([3, 3]);
});

it("gives an addition back only in its own period, and only if the garment never became ready", () => {
  const { quota, charge } = chargeAddition(trial)!;
  const nextPeriod = chargeAddition(startPeriod(quota, "mini", FEBRUARY))!.quota;
  expect(releaseAddition(quota, { charge, wasReady: false }).addsUsed).toBe(0);
  expect(releaseAddition(quota, { charge, wasReady: true }).addsUsed).toBe(1);
  expect(releaseAddition(nextPeriod, { charge, wasReady: false }).addsUsed).toBe(1);
});
