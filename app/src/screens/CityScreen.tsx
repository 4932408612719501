import { useTranslation } from "react-i18next";
import { CityPicker } from "../components/city/CityPicker";
import { AppText } from "../components/common/AppText";
import { Header } from "../components/common/Header";
import { Screen } from "../components/common/Screen";
import type { RootScreenProps } from "../types/navigation";

export const CityScreen = ({ navigation }: RootScreenProps<"City">) => {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t("city.title")} onBack={navigation.goBack} />}>
      <AppText colour="textSecondary">{t("city.why")}</AppText>
      <CityPicker onChosen={navigation.goBack} />
    </Screen>
  );
};
