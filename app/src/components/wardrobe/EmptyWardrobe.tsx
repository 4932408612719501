import { useTranslation } from "react-i18next";
import { selectIsFilling, useAppSelector } from "../../store";
import { ConsentBanner } from "../account/ConsentBanner";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Header } from "../common/Header";
import { LoadingState } from "../common/LoadingState";
import { OfflineNotice } from "../common/OfflineNotice";
import { Screen } from "../common/Screen";
import { useAddGarments } from "./useAddGarments";

export const EmptyWardrobe = () => {
  const { t } = useTranslation();
  const isFilling = useAppSelector(selectIsFilling);
  const { addByCamera, addFromLibrary } = useAddGarments();

  return (
    <Screen header={<Header title={t("tabs.Wardrobe")} />}>
      <ConsentBanner />
      <OfflineNotice />
      {isFilling ? (
        <LoadingState />
      ) : (
        <EmptyState title={t("wardrobe.emptyTitle")} message={t("wardrobe.emptyMessage")}>
          <Button icon="camera" label={t("common.takePhoto")} onPress={addByCamera} />
          <Button variant="plain" label={t("common.chooseFromLibrary")} onPress={addFromLibrary} />
        </EmptyState>
      )}
    </Screen>
  );
};
