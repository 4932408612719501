import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { dressSwitched, selectIsDress, selectReadyGarments, useAppDispatch, useAppSelector } from "../../store";
import { Header } from "../common/Header";
import { IconButton } from "../common/IconButton";
import { Pill } from "../common/Pill";
import { Screen } from "../common/Screen";
import { NeedsClothes } from "../wardrobe/NeedsClothes";
import { FittingActions } from "./FittingActions";
import { FittingRows } from "./FittingRows";

export const FittingPane = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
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
      <FittingRows />
    </Screen>
  );
};
