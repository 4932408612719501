import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DeleteEverythingRow } from "../components/account/DeleteEverythingRow";
import { MorningRow } from "../components/account/MorningRow";
import { SignOutRow } from "../components/account/SignOutRow";
import { Header } from "../components/common/Header";
import { ListRow } from "../components/common/ListRow";
import { Screen } from "../components/common/Screen";
import { Spinner } from "../components/common/Spinner";
import { showToast } from "../components/common/toast";
import { PlanCard } from "../components/plans/PlanCard";
import { useAttempt } from "../hooks/useAttempt";
import {
  changeUser,
  exportData,
  openSheet,
  selectBodyPhotoStatus,
  selectQuota,
  selectUser,
  useAppDispatch,
  useAppSelector,
} from "../store";
import type { TabScreenProps } from "../types/navigation";

export const SettingsScreen = ({ navigation }: TabScreenProps<"Settings">) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { attempt, isBusy: isExporting } = useAttempt();
  const user = useAppSelector(selectUser);
  const quota = useAppSelector(selectQuota);
  const bodyPhotoStatus = useAppSelector(selectBodyPhotoStatus);
  if (!user || !quota) return null;

  const handleConsent = () => {
    if (!user.aiConsent) return dispatch(openSheet({ name: "consent" }));
    dispatch(changeUser({ aiConsent: false }));
    showToast(t("consent.withdrawn"), { type: "success" });
  };

  const handleExport = () => {
    if (!isExporting) void attempt(exportData());
  };

  return (
    <Screen header={<Header title={t("tabs.Settings")} />}>
      <PlanCard quota={quota} timeZone={user.timeZone} />
      <View>
        <ListRow
          label={t("city.title")}
          value={user.city ?? t("city.none")}
          onPress={() => navigation.navigate("City")}
        />
        <ListRow
          label={t("bodyPhoto.title")}
          value={t(`bodyPhoto.status.${bodyPhotoStatus}`)}
          onPress={() => navigation.navigate("BodyPhoto")}
        />
        <MorningRow />
        <ListRow label={t("settings.consent")} isOn={user.aiConsent} onPress={handleConsent} />
        <ListRow label={t("privacy.title")} onPress={() => navigation.navigate("Privacy")} />
        <ListRow label={t("settings.export")} adornment={isExporting && <Spinner />} onPress={handleExport} />
        <SignOutRow address={user.email ?? user.phone} />
        <DeleteEverythingRow plan={quota.plan} />
      </View>
    </Screen>
  );
};
