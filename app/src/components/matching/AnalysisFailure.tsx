import { PICTURE_FAULTS } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { openSheet, useAppDispatch, type FailureCode } from "../../store";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { OfflineState } from "../common/OfflineState";

type Props = { code: FailureCode; onRetry: () => void; onPick: () => void };

export const AnalysisFailure = ({ code, onRetry, onPick }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const retry = <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />;

  if (code === "offline") return <OfflineState onRetry={onRetry} />;

  if (code === "consentNeeded") {
    return (
      <EmptyState mood="thinking" title={t("hitches.needsConsent")} message={t("errors.consentNeeded")}>
        <Button label={t("wardrobe.giveConsent")} onPress={() => dispatch(openSheet({ name: "consent" }))} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      mood="sorry"
      title={t(code === "noGarment" ? "common.noClothes" : "common.failed")}
      message={t(`errors.${code}`)}
    >
      {PICTURE_FAULTS.some((fault) => fault === code) ? (
        <Button icon="image-multiple" label={t("common.anotherPicture")} onPress={onPick} />
      ) : (
        retry
      )}
    </EmptyState>
  );
};
