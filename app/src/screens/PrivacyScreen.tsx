import { useTranslation } from "react-i18next";
import { Header } from "../components/common/Header";
import { Screen } from "../components/common/Screen";
import { SheetRow } from "../components/common/SheetRow";
import type { RootScreenProps } from "../types/navigation";

const TOPICS = [
  ["kept", "archive-outline"],
  ["photos", "image-outline"],
  ["location", "map-marker-outline"],
  ["others", "account-multiple-outline"],
  ["control", "shield-check-outline"],
] as const;

export const PrivacyScreen = ({ navigation }: RootScreenProps<"Privacy">) => {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t("privacy.title")} onBack={navigation.goBack} />}>
      {TOPICS.map(([topic, icon]) => (
        <SheetRow key={topic} icon={icon} title={t(`privacy.${topic}.title`)} detail={t(`privacy.${topic}.text`)} />
      ))}
    </Screen>
  );
};
