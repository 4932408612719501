import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectReadyGarments, useAppDispatch, useAppSelector } from "../../store";
import { selectFittingRows, selectIsDress } from "../../store/selectors/fittingRoom";
import { dressSwitched } from "../../store/slices/fittingRoom";
import { colours, radii, space } from "../../styles/tokens";
import { Header } from "../common/Header";
import { IconButton } from "../common/IconButton";
import { Pill } from "../common/Pill";
import { Screen } from "../common/Screen";
import { NeedsClothes } from "../wardrobe/NeedsClothes";
import { AccessoryRow } from "./AccessoryRow";
import { FittingActions } from "./FittingActions";
import { PieceRow } from "./PieceRow";

export const FittingPane = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const rows = useAppSelector(selectFittingRows);
  const isDress = useAppSelector(selectIsDress);

  if (useAppSelector(selectReadyGarments).length === 0) {
    return (
      <Screen header={<Header title={t("tabs.FittingRoom")} />}>
        <NeedsClothes title={t("fittingRoom.emptyTitle")} message={t("fittingRoom.emptyMessage")} />
      </Screen>
    );
  }

  const header = (
    <Header
      title={t("tabs.FittingRoom")}
      pill={
        <Pill
          role="switch"
          label={t("categories.dress")}
          isSelected={isDress}
          onPress={() => dispatch(dressSwitched(!isDress))}
        />
      }
    >
      <IconButton
        icon="image-search-outline"
        label={t("recreate.title")}
        onPress={() => navigation.navigate("Recreate")}
      />
    </Header>
  );

  return (
    <Screen header={header} footer={<FittingActions />}>
      <View style={styles.rows}>
        {rows.map(({ worn, ...row }) =>
          row.category === "accessory" ? (
            <AccessoryRow key={row.category} worn={worn} {...row} />
          ) : (
            <PieceRow key={row.category} chosen={worn.at(0)} {...row} />
          ),
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  // Below this height the pieces would be too small to tell apart, and the screen scrolls instead.
  rows: { flex: 1, minHeight: 420, paddingVertical: space.s, borderRadius: radii.card, backgroundColor: colours.tile },
});
