import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";

type Props = { size?: number };

export const Spinner = ({ size = 20 }: Props) => {
  const { t } = useTranslation();
  return <ActivityIndicator size={size} aria-label={t("common.loading")} />;
};
