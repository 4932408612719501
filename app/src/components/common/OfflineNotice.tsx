import { useTranslation } from "react-i18next";
import { selectIsOnline, useAppSelector } from "../../store";
import { Notice } from "./Notice";

export const OfflineNotice = () => {
  const { t } = useTranslation();
  return useAppSelector(selectIsOnline) ? null : (
    <Notice icon="cloud-off-outline" fill="tile" message={t("common.offline")} />
  );
};
