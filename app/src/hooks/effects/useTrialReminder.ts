import { trialReminderAt } from "@penderie/core";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { usePorts } from "../../ports";
import { createTurns } from "../../services/turns";
import { selectMayNotify, selectQuota, useAppSelector, type RootState } from "../../store";

const REMINDER_ID = "trial-reminder";

const inTurn = createTurns();

const selectReminderTime = (state: RootState) => {
  const quota = selectQuota(state);
  return quota && selectMayNotify(state) ? trialReminderAt(quota)?.getTime() : undefined;
};

/** The reminder follows the quota, so a purchase, a sign-out and a deletion each cancel it. */
export const useTrialReminder = (): void => {
  const { t } = useTranslation();
  const { notifications } = usePorts();
  const time = useAppSelector(selectReminderTime);

  useEffect(() => {
    const message = { title: t("trialReminder.title"), body: t("trialReminder.body") };
    void inTurn(() =>
      time && time > Date.now()
        ? notifications.schedule(REMINDER_ID, new Date(time), message, { screen: "settings" })
        : notifications.cancel(REMINDER_ID),
    );
  }, [notifications, t, time]);
};
