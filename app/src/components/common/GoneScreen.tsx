import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** Stands in for a screen whose garment or look has been deleted. */
export const GoneScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState mood="thinking" title={t("common.gone")}>
        <Button label={t("common.back")} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
};
