import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../components/common/toast";
import type { FailureCode } from "../services/failure";
import { SHEET_FOR } from "../store";

/** Tells the user of a failure, unless a sheet has already opened for it. */
export const useFailureToast = (): ((code: FailureCode) => void) => {
  const { t } = useTranslation();
  return useCallback(
    (code) => {
      if (!SHEET_FOR[code]) showToast(t(`errors.${code}`), { type: code === "purchaseCancelled" ? "info" : "error" });
    },
    [t],
  );
};
