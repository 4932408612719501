import { useTranslation } from "react-i18next";
import { BodyPhotoButtons } from "../components/bodyPhoto/BodyPhotoButtons";
import { BodyPhotoView } from "../components/bodyPhoto/BodyPhotoView";
import { AppText } from "../components/common/AppText";
import { Button } from "../components/common/Button";
import { ConfirmSheet } from "../components/common/ConfirmSheet";
import { Header } from "../components/common/Header";
import { IconButton } from "../components/common/IconButton";
import { Screen } from "../components/common/Screen";
import { useSheet } from "../components/common/useSheet";
import { removeBodyPhoto, selectBodyPhotoStatus, useAppDispatch, useAppSelector } from "../store";
import type { RootScreenProps } from "../types/navigation";

export const BodyPhotoScreen = ({ navigation, route }: RootScreenProps<"BodyPhoto">) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const removal = useSheet();
  const status = useAppSelector(selectBodyPhotoStatus);
  const isForTryOn = route.params?.isForTryOn;

  return (
    <Screen
      header={
        <Header title={t("bodyPhoto.title")} onBack={navigation.goBack}>
          {(status === "ready" || status === "waiting") && (
            <IconButton icon="trash-can-outline" label={t("common.remove")} onPress={removal.open} />
          )}
        </Header>
      }
      footer={
        <>
          <BodyPhotoButtons />
          {isForTryOn && status === "ready" && <Button label={t("common.continue")} onPress={navigation.goBack} />}
        </>
      }
    >
      {status === "none" && (
        <AppText colour="textSecondary">{t(isForTryOn ? "errors.bodyPhotoNeeded" : "bodyPhoto.why")}</AppText>
      )}
      <BodyPhotoView />
      <ConfirmSheet
        {...removal.state}
        title={t("bodyPhoto.removeTitle")}
        message={t("bodyPhoto.removeMessage")}
        confirm={{ label: t("common.remove"), onPress: () => removal.closeThen(() => dispatch(removeBodyPhoto())) }}
      />
    </Screen>
  );
};
