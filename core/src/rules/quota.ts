import type { PaidPlan, Plan, Quota } from "../contract";

export const PLANS = {
  trial: { tryOns: 5, additions: 15 },
  mini: { tryOns: 15, additions: 15 },
  premium: { tryOns: 60, additions: 50 },
  max: { tryOns: 150, additions: 100 },
} as const satisfies Record<Exclude<Plan, "none">, { tryOns: number; additions: number }>;

const TRIAL_DAYS = 3;

const DAY_MS = 24 * 60 * 60 * 1000;

export type Period = Pick<Quota, "periodStart" | "periodEnd">;

export const planTryOnsLeft = (quota: Quota): number => quota.tryOnsLimit - quota.tryOnsUsed;

export const tryOnsLeft = (quota: Quota): number => planTryOnsLeft(quota) + quota.extraCredits;

export const additionsLeft = (quota: Quota): number => quota.addsLimit - quota.addsUsed;

export const trialReminderAt = ({ plan, trialEndsAt }: Quota): Date | null =>
  plan === "trial" && trialEndsAt ? new Date(Date.parse(trialEndsAt) - DAY_MS) : null;

const freshAllowance = (plan: keyof typeof PLANS) => ({
  plan,
  tryOnsLimit: PLANS[plan].tryOns,
  tryOnsUsed: 0,
  addsLimit: PLANS[plan].additions,
  addsUsed: 0,
});

/** The trial's unused try-ons outlive it; a paid period's do not. */
const creditsCarriedOver = (quota: Quota): number => (quota.plan === "trial" ? tryOnsLeft(quota) : quota.extraCredits);

export const openTrial = (userId: string, now: Date): Quota => {
  const end = new Date(now.getTime() + TRIAL_DAYS * DAY_MS).toISOString();
  return {
    userId,
    ...freshAllowance("trial"),
    periodStart: now.toISOString(),
    periodEnd: end,
    extraCredits: 0,
    trialEndsAt: end,
  };
};

/** A first purchase, a change of plan and a renewal all start a fresh period. */
export const startPeriod = (quota: Quota, plan: PaidPlan, { periodStart, periodEnd }: Period): Quota => ({
  ...quota,
  ...freshAllowance(plan),
  periodStart,
  periodEnd,
  extraCredits: creditsCarriedOver(quota),
});

/** Without a plan the additions count places: one for each garment ever `added`, of which `held` are taken. */
export const endPlan = (quota: Quota, garments: { added: number; held: number }): Quota => ({
  ...quota,
  plan: "none",
  tryOnsLimit: 0,
  tryOnsUsed: 0,
  addsLimit: garments.added,
  addsUsed: garments.held,
  extraCredits: creditsCarriedOver(quota),
});

/** What paid for a try-on or an addition: one period's allowance, or an extra credit. */
export type Charge = `${Plan} ${string}` | "extraCredit";

export type Charged = { quota: Quota; charge: Charge };

const currentAllowance = (quota: Quota): Charge => `${quota.plan} ${quota.periodStart}`;

export const chargeTryOn = (quota: Quota): Charged | null => {
  if (planTryOnsLeft(quota) > 0) {
    return { quota: { ...quota, tryOnsUsed: quota.tryOnsUsed + 1 }, charge: currentAllowance(quota) };
  }
  if (quota.extraCredits > 0)
    return { quota: { ...quota, extraCredits: quota.extraCredits - 1 }, charge: "extraCredit" };
  return null;
};

export const addCredit = (quota: Quota): Quota => ({ ...quota, extraCredits: quota.extraCredits + 1 });

/** A try-on whose period has ended meanwhile comes back as an extra credit. */
export const refundTryOn = (quota: Quota, charge: Charge): Quota =>
  charge === currentAllowance(quota) ? { ...quota, tryOnsUsed: quota.tryOnsUsed - 1 } : addCredit(quota);

export const chargeAddition = (quota: Quota): Charged | null =>
  additionsLeft(quota) > 0
    ? { quota: { ...quota, addsUsed: quota.addsUsed + 1 }, charge: currentAllowance(quota) }
    : null;

/** The quota after a garment is deleted. */
export const releaseAddition = (quota: Quota, garment: { charge: Charge; wasReady: boolean }): Quota => {
  const isGivenBack = quota.plan === "none" || (!garment.wasReady && garment.charge === currentAllowance(quota));
  return isGivenBack ? { ...quota, addsUsed: quota.addsUsed - 1 } : quota;
};
