import { useTranslation } from "react-i18next";
import { useAppDispatch, woken } from "../../store";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

type Props = { onRetry?: () => void };

/** For a screen that carries on by itself once the connection is back. */
export const OfflineState = ({ onRetry }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  const handleRetry = () => {
    dispatch(woken());
    onRetry?.();
  };

  return (
    <EmptyState mood="asleep" title={t("common.needsConnection")} message={t("common.resumesOnline")}>
      <Button variant="secondary" icon="refresh" label={t("common.retry")} onPress={handleRetry} />
    </EmptyState>
  );
};
