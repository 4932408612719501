import { monthOf } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useToday } from "../../hooks/useToday";
import { useLocale } from "../../i18n/locale";
import { colours, radii, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";
import { shiftMonth } from "./months";

type Props = { month: string; onChange: (month: string) => void };

export const MonthPicker = ({ month, onChange }: Props) => {
  const { t } = useTranslation();
  const { capitalise, formatMonth } = useLocale();
  const isLatest = month >= monthOf(useToday());

  return (
    <View style={styles.picker}>
      <IconButton
        icon="chevron-left"
        label={t("calendar.previousMonth")}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <View style={styles.month}>
        <AppText aria-live="polite" variant="secondary" weight="semiBold" isCentred>
          {capitalise(formatMonth(month))}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        label={t("calendar.nextMonth")}
        isDisabled={isLatest}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.xs },
  // Wide enough for any month, so that the arrows stay under the thumb.
  month: {
    minWidth: 168,
    paddingHorizontal: space.l,
    paddingVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colours.tile,
  },
});
