import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { changeUser, useAppDispatch } from "../../store";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Pip } from "../common/Pip";
import { Sheet, type SheetState } from "../common/Sheet";
import { SheetRow } from "../common/SheetRow";

export const ConsentSheet = (state: SheetState) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  const handleAgree = () => {
    dispatch(changeUser({ aiConsent: true }));
    state.onClose();
  };

  return (
    <Sheet
      {...state}
      title={t("consent.title")}
      isTitleHidden
      footer={
        <>
          <Button label={t("consent.agree")} onPress={handleAgree} />
          <Button variant="plain" label={t("common.notNow")} onPress={state.onClose} />
        </>
      }
    >
      <View style={styles.heading}>
        <Pip size={88} />
        <AppText role="heading" variant="heading" isCentred>
          {t("consent.title")}
        </AppText>
      </View>
      <SheetRow icon="content-cut" title={t("consent.uses")} />
      <SheetRow icon="map-marker" title={t("consent.hosting")} />
      <SheetRow icon="shield-check" title={t("consent.training")} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: space.s, paddingBottom: space.xs },
});
