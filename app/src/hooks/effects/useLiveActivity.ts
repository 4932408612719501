import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { usePorts } from "../../ports";
import { createTurns } from "../../services/turns";
import { selectIsSignedIn, selectRunningTryOns, TRY_ON_ESTIMATE_MS, useAppSelector } from "../../store";

/** A try-on can finish before its activity has appeared. */
const inTurn = createTurns();

/** Mirrors the latest running try-on on the lock screen. */
export const useLiveActivity = (): void => {
  const { t } = useTranslation();
  const { liveActivity } = usePorts();
  const tryOnId = useAppSelector((state) => selectIsSignedIn(state) && selectRunningTryOns(state).at(0)?.id);

  useEffect(() => {
    void inTurn(async () => {
      await liveActivity.end();
      // A suspended app cannot update it, so the words have to stay true once the bar is full.
      const message = { title: t("liveActivity.title"), body: t("liveActivity.body") };
      if (tryOnId) await liveActivity.start(message, new Date(Date.now() + TRY_ON_ESTIMATE_MS));
    });
  }, [liveActivity, t, tryOnId]);
};
