import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { cameraSheetAnswered, useAppDispatch } from "../../store";
import { AppText } from "../common/AppText";
import { Sheet, type SheetState } from "../common/Sheet";
import { SheetRow } from "../common/SheetRow";

export const CameraDeniedSheet = (state: SheetState) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [wantsLibrary, setWantsLibrary] = useState(false);

  const handleLibrary = () => {
    setWantsLibrary(true);
    state.onClose();
  };

  const handleClosed = () => {
    state.onClosed?.();
    dispatch(cameraSheetAnswered({ wantsLibrary }));
  };

  return (
    <Sheet {...state} onClosed={handleClosed} title={t("camera.title")}>
      <AppText colour="textSecondary">{t("camera.message")}</AppText>
      <SheetRow icon="image-multiple" title={t("common.chooseFromLibrary")} onPress={handleLibrary} />
      <SheetRow icon="cog" title={t("camera.openSettings")} onPress={() => Linking.openSettings()} />
    </Sheet>
  );
};
