import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useLocale } from "../../i18n/locale";
import {
  askToNotify,
  changeUser,
  selectMayNotify,
  selectMorningTime,
  useAppDispatch,
  useAppSelector,
} from "../../store";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { Notice } from "../common/Notice";
import { Sheet } from "../common/Sheet";
import { useSheet } from "../common/useSheet";
import { TimePicker } from "./TimePicker";

export const MorningRow = () => {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const mayNotify = useAppSelector(selectMayNotify);
  const saved = useAppSelector(selectMorningTime);
  const [morningTime, setMorningTime] = useState(saved);

  const handleOpen = () => {
    setMorningTime(saved);
    sheet.open();
  };

  const handleSave = () => {
    dispatch(changeUser({ morningTime }));
    sheet.state.onClose();
  };

  const handleTurnOn = async () => {
    // Once refused, the system does not ask again.
    if (!(await dispatch(askToNotify()))) await Linking.openSettings();
  };

  return (
    <>
      <ListRow
        label={t("morningTime.title")}
        value={formatTime(saved)}
        adornment={!mayNotify && <Icon name="bell-off-outline" size={18} colour="textSecondary" />}
        onPress={handleOpen}
      />
      <Sheet
        {...sheet.state}
        title={t("morningTime.title")}
        footer={<Button label={t("common.save")} onPress={handleSave} />}
      >
        <AppText colour="textSecondary">{t("morningTime.why")}</AppText>
        <TimePicker time={morningTime} onChange={setMorningTime} />
        {!mayNotify && (
          <Notice
            icon="bell-off-outline"
            message={t("morningTime.notificationsOff")}
            action={{ label: t("morningTime.turnOn"), onPress: handleTurnOn }}
          />
        )}
      </Sheet>
    </>
  );
};
