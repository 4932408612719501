import { useTranslation } from "react-i18next";
import { useOpenTab } from "../../navigation/useOpenTab";
import { selectIsFilling, useAppSelector } from "../../store";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { LoadingState } from "../common/LoadingState";

type Props = { title: string; message: string };

export const NoLooks = (words: Props) => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  if (useAppSelector(selectIsFilling)) return <LoadingState />;

  return (
    <EmptyState {...words}>
      <Button icon="hanger" label={t("outfit.toFittingRoom")} onPress={() => openTab("FittingRoom")} />
    </EmptyState>
  );
};
