import { monthOf } from "@penderie/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useToday } from "../../hooks/useToday";
import { useLocale } from "../../i18n/locale";
import { selectWears, useAppSelector, type Wear } from "../../store";
import { sizes, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Section } from "../common/Section";
import { useSheet } from "../common/useSheet";
import { OutfitShelf } from "../outfit/OutfitShelf";
import { MonthGrid } from "./MonthGrid";
import { WearSheet } from "./WearSheet";

export const WearCalendar = () => {
  const { t } = useTranslation();
  const { capitalise, formatFullDay } = useLocale();
  const sheet = useSheet<Wear>();
  const today = useToday();
  const allWears = useAppSelector(selectWears);
  const [day = allWears.at(0)?.date ?? today, setDay] = useState<string>();
  const wears = allWears.filter(({ date }) => date === day);

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <MonthGrid key={monthOf(day)} selectedDay={day} onSelect={setDay} />
      <Section title={capitalise(formatFullDay(day))}>
        {wears.length > 0 ? (
          <OutfitShelf outfits={wears} onPress={sheet.open} />
        ) : (
          <AppText variant="secondary" colour="textSecondary">
            {t("calendar.nothingWorn")}
          </AppText>
        )}
      </Section>
      {sheet.subject && <WearSheet sheet={sheet} wear={sheet.subject} onMoved={setDay} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: {
    width: "100%",
    maxWidth: sizes.readableWidth,
    alignSelf: "center",
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingBottom: space.l,
  },
});
