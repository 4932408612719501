import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { selectReadyGarments, useAppDispatch, useAppSelector } from "../../store";
import { selectIsDress } from "../../store/selectors/fittingRoom";
import { dressSwitched } from "../../store/slices/fittingRoom";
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
