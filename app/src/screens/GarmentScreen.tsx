import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../components/common/Button";
import { GoneScreen } from "../components/common/GoneScreen";
import { Header } from "../components/common/Header";
import { IconButton } from "../components/common/IconButton";
import { Notice } from "../components/common/Notice";
import { Pill } from "../components/common/Pill";
import { Screen } from "../components/common/Screen";
import { Sweep } from "../components/common/Sweep";
import { showUndoToast } from "../components/common/toast";
import { FactList } from "../components/garment/FactList";
import { GarmentOutfits } from "../components/garment/GarmentOutfits";
import { PieceSwitcher } from "../components/garment/PieceSwitcher";
import { StickerStage } from "../components/garment/StickerStage";
import { TagEditor } from "../components/garment/TagEditor";
import { useNames } from "../i18n/useNames";
import { useOpenTab } from "../navigation/useOpenTab";
import { deleteGarments, pieceChosen, selectGarment, useAppDispatch, useAppSelector } from "../store";
import { space } from "../styles/tokens";
import type { RootScreenProps } from "../types/navigation";

export const GarmentScreen = ({ navigation, route }: RootScreenProps<"Garment">) => {
  const { garmentId } = route.params;
  const { t } = useTranslation();
  const { namePiece } = useNames();
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const garment = useAppSelector((state) => selectGarment(state, garmentId));
  if (!garment) return <GoneScreen />;

  const handleDelete = () => {
    navigation.goBack();
    showUndoToast(t("wardrobe.deleted", { count: 1 }), dispatch(deleteGarments([garmentId])));
  };

  const handleTakeToFittingRoom = () => {
    dispatch(pieceChosen(garment));
    openTab("FittingRoom");
  };

  const header = (
    <Header title={namePiece(garment)} onBack={navigation.goBack}>
      <IconButton icon="trash-can-outline" label={t("common.delete")} onPress={handleDelete} />
    </Header>
  );

  return (
    <Screen header={header}>
      <StickerStage garment={garment} minHeight={320}>
        {garment.status === "processing" ? (
          <Sweep />
        ) : (
          <View style={styles.touchUp}>
            <Pill
              icon="eraser"
              fill="page"
              label={t("touchUp.title")}
              onPress={() => navigation.navigate("TouchUp", { garmentId })}
            />
          </View>
        )}
      </StickerStage>
      {garment.failure && (
        <Notice icon="alert-circle-outline" fill="dangerSoft" message={t(`errors.${garment.failure}`)} />
      )}
      {garment.uncropped && <Notice icon="eraser" message={t("errors.touchUpNeeded")} />}
      {garment.pieces.length > 1 && <PieceSwitcher garment={garment} />}
      <TagEditor garment={garment} />
      <FactList garment={garment} />
      <GarmentOutfits garmentId={garmentId} />
      <Button
        variant="secondary"
        icon="hanger"
        label={t("outfit.toFittingRoom")}
        onPress={handleTakeToFittingRoom}
        style={styles.last}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  touchUp: { position: "absolute", end: space.s, bottom: space.s },
  last: { marginTop: space.xs, marginBottom: space.m },
});
