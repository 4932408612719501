import { monthOf } from "@penderie/core";
import { useCalendars } from "expo-localization";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useToday } from "../../hooks/useToday";
import { useLocale } from "../../i18n/locale";
import { selectWears, useAppSelector } from "../../store";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { DayCell } from "./DayCell";
import { MonthPicker } from "./MonthPicker";
import { weeksOf } from "./months";

type Props = { selectedDay: string; onSelect: (day: string) => void };

/** As expo-localization counts, from Sunday as 1. */
const MONDAY = 2;

/** A month of days, each with what was last worn on it. */
export const MonthGrid = ({ selectedDay, onSelect }: Props) => {
  const { formatWeekdayLetter } = useLocale();
  const [{ firstWeekday }] = useCalendars();
  const today = useToday();
  const wears = useAppSelector(selectWears);
  const [month, setMonth] = useState(monthOf(selectedDay));
  const weeks = weeksOf(month, (firstWeekday ?? MONDAY) - 1);

  const renderDay = (day: string) =>
    monthOf(day) === month ? (
      <DayCell
        day={day}
        pieces={wears.find(({ date }) => date === day)?.pieces ?? []}
        isSelected={day === selectedDay}
        isDisabled={day > today}
        onPress={() => onSelect(day)}
      />
    ) : null;

  return (
    <View>
      <MonthPicker month={month} onChange={setMonth} />
      <View aria-hidden style={[styles.week, styles.letters]}>
        {weeks[0].map((day) => (
          <AppText key={day} variant="caption" colour="textSecondary" isCentred style={styles.day}>
            {formatWeekdayLetter(day)}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) => (
            <View key={day} style={styles.day}>
              {renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  week: { flexDirection: "row" },
  letters: { paddingTop: space.s, paddingBottom: space.xs },
  day: { flex: 1 },
});
