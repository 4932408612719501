import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../i18n/locale";
import { colours, radii, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";
import { Pip } from "../common/Pip";

type Props = {
  /** "HH:mm". */
  time: string;
  onChange: (time: string) => void;
};

const STEPS = [
  ["hour", 60],
  ["minutes", 5],
] as const;
const PIP_WAKES_AT = "06:00";

const shift = (time: string, minutes: number) =>
  new Date(Date.parse(`2000-01-01T${time}Z`) + minutes * 60_000).toISOString().slice(11, 16);

export const TimePicker = ({ time, onChange }: Props) => {
  const { t } = useTranslation();
  const { formatTime } = useLocale();

  return (
    <View style={styles.tile}>
      <Pip mood={time < PIP_WAKES_AT ? "asleep" : "happy"} size={112} />
      <AppText aria-live="polite" variant="display" style={styles.time}>
        {formatTime(time)}
      </AppText>
      {STEPS.map(([unit, minutes]) => {
        const name = t(`morningTime.${unit}`);
        return (
          <View key={unit} style={styles.stepper}>
            <IconButton
              icon="minus"
              fill="accentSoft"
              label={`${name}, ${t("morningTime.earlier")}`}
              onPress={() => onChange(shift(time, -minutes))}
            />
            <AppText aria-hidden weight="medium" isCentred style={styles.unit}>
              {name}
            </AppText>
            <IconButton
              icon="plus"
              fill="accentSoft"
              label={`${name}, ${t("morningTime.later")}`}
              onPress={() => onChange(shift(time, minutes))}
            />
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
    padding: space.l,
    borderRadius: radii.card,
    backgroundColor: colours.tile,
  },
  time: { fontSize: 48, lineHeight: 68, fontVariant: ["tabular-nums"] },
  stepper: {
    width: "100%",
    maxWidth: 260,
    flexDirection: "row",
    alignItems: "center",
    padding: space.xs,
    borderRadius: radii.round,
    backgroundColor: colours.page,
  },
  unit: { flex: 1 },
});
