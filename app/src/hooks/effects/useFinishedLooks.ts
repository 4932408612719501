import { isUnderWay } from "@penderie/core";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { showToast } from "../../components/common/toast";
import { feedReceived, listen, selectRunningTryOns, selectTryOn, useAppDispatch, type Listener } from "../../store";
import type { RootNavigation } from "../../types/navigation";

/** Tells a user who has left a try-on's progress for another screen how it ended. */
export const useFinishedLooks = (navigation: RootNavigation): void => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const announce = (_: unknown, { getOriginalState, getState }: Listener) => {
      for (const { id: tryOnId } of selectRunningTryOns(getOriginalState())) {
        const tryOn = selectTryOn(getState(), tryOnId);
        const isShown = shallowEqual(navigation.getCurrentRoute()?.params, { tryOnId });
        if (!tryOn || isUnderWay(tryOn) || isShown) continue;

        const action = { label: t("common.open"), onPress: () => navigation.navigate("Look", { tryOnId }) };
        if (tryOn.status === "done") showToast(t("push.lookTitle"), { type: "success", action });
        else showToast(t("look.failed"), { type: "error", action });
      }
    };
    return dispatch(listen(feedReceived.match, announce));
  }, [dispatch, navigation, t]);
};
