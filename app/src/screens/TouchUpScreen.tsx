import { useTranslation } from "react-i18next";
import { GoneScreen } from "../components/common/GoneScreen";
import { Header } from "../components/common/Header";
import { LoadingState } from "../components/common/LoadingState";
import { OfflineState } from "../components/common/OfflineState";
import { Screen } from "../components/common/Screen";
import { TouchUpEditor } from "../components/touchUp/TouchUpEditor";
import { useImageSize } from "../hooks/useImageSize";
import { useMediaUri } from "../hooks/useMediaUri";
import { selectGarment, selectIsOnline, useAppSelector } from "../store";
import type { RootScreenProps } from "../types/navigation";

export const TouchUpScreen = ({ navigation, route }: RootScreenProps<"TouchUp">) => {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const garment = useAppSelector((state) => selectGarment(state, route.params.garmentId));
  const photoUri = useMediaUri(garment?.sourceKey);
  const maskUri = useMediaUri(garment?.maskKey);
  const photo = useImageSize(photoUri);

  if (!garment) return <GoneScreen />;
  if (photo && photoUri && (maskUri || !garment.maskKey))
    return <TouchUpEditor garment={garment} sources={{ photo, photoUri, maskUri }} />;

  return (
    <Screen header={<Header title={t("touchUp.title")} onBack={navigation.goBack} />}>
      {isOnline ? <LoadingState /> : <OfflineState />}
    </Screen>
  );
};
