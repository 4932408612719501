import type { PaidPlan } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { useAttempt } from "../../hooks/useAttempt";
import { buy, restorePurchases, type Attempt } from "../../store";
import { showToast } from "../common/toast";

/** Purchases, one at a time, each ending in a toast. */
export const useShop = (onSuccess?: () => void) => {
  const { t } = useTranslation();
  const { attempt, isBusy } = useAttempt();

  const visit = async (errand: Attempt, success: string) => {
    if (isBusy || !(await attempt(errand)).ok) return;
    onSuccess?.();
    // A closing sheet takes its toasts with it, so this one waits for the screen's own host.
    requestAnimationFrame(() => showToast(success, { type: "success" }));
  };

  return {
    isBusy,
    buyPlan: (plan: PaidPlan) => visit(buy(plan), t("offer.planStarted", { plan: t(`plans.${plan}`) })),
    buyCredit: () => visit(buy("credit"), t("offer.creditAdded")),
    restore: () => visit(restorePurchases(), t("offer.restored")),
  };
};
