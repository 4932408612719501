import { monthOf, recapOf } from "@penderie/core";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MonthPicker } from "../components/calendar/MonthPicker";
import { Button } from "../components/common/Button";
import { EmptyState } from "../components/common/EmptyState";
import { Header } from "../components/common/Header";
import { Measured } from "../components/common/Measured";
import { Screen } from "../components/common/Screen";
import { RecapCard } from "../components/recap/RecapCard";
import { STORY, useShareCard } from "../components/recap/useShareCard";
import { useToday } from "../hooks/useToday";
import { useOpenTab } from "../navigation/useOpenTab";
import { selectWearHistory, selectWears, useAppSelector } from "../store";
import { radii } from "../styles/tokens";
import type { RootScreenProps } from "../types/navigation";
import { fitWithin } from "../utils/geometry";

export const RecapScreen = ({ navigation }: RootScreenProps<"Recap">) => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const today = useToday();
  const history = useAppSelector(selectWearHistory);
  const lastWear = useAppSelector(selectWears).at(0);
  const [month = monthOf(lastWear?.date ?? today), setMonth] = useState<string>();
  const card = useRef<View>(null);
  const { share, isSharing } = useShareCard(card, `penderie-${month}.png`);

  const recap = recapOf(month, history);
  const favourite = recap && history.garments[recap.favGarmentId];

  return (
    <Screen
      header={<Header title={t("recap.title")} onBack={navigation.goBack} />}
      footer={
        favourite && <Button icon="export-variant" label={t("common.share")} isBusy={isSharing} onPress={share} />
      }
    >
      {lastWear && <MonthPicker month={month} onChange={setMonth} />}
      {recap && favourite ? (
        <Measured style={styles.room}>
          {(room) => (
            // The corners are rounded out here, so that the shared picture has none.
            <View style={styles.corners}>
              <RecapCard
                ref={card}
                recap={recap}
                favourite={favourite}
                size={fitWithin(STORY.width / STORY.height, room)}
              />
            </View>
          )}
        </Measured>
      ) : (
        <EmptyState
          mood={lastWear ? "asleep" : "happy"}
          title={t(lastWear ? "recap.quietMonth" : "recap.emptyTitle")}
          message={t("recap.emptyMessage")}
        >
          <Button icon="white-balance-sunny" label={t("recap.seeToday")} onPress={() => openTab("Today")} />
        </EmptyState>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  room: { minHeight: 520 },
  corners: { overflow: "hidden", borderRadius: radii.sheet },
});
