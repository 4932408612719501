import { useTranslation } from "react-i18next";
import { useOpenTab } from "../../navigation/useOpenTab";
import { selectIsFilling, useAppSelector } from "../../store";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { LoadingState } from "../common/LoadingState";

type Props = { title: string; message: string };

/** Points to the Wardrobe, unless the clothes may just not have reached this device yet. */
export const NeedsClothes = ({ title, message }: Props) => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  if (useAppSelector(selectIsFilling)) return <LoadingState />;

  return (
    <EmptyState mood="thinking" title={title} message={message}>
      <Button icon="wardrobe" label={t("wardrobe.open")} onPress={() => openTab("Wardrobe")} />
    </EmptyState>
  );
};
