import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { WearCalendar } from "../components/calendar/WearCalendar";
import { Header } from "../components/common/Header";
import { OfflineNotice } from "../components/common/OfflineNotice";
import { Pill } from "../components/common/Pill";
import { PillTabs } from "../components/common/PillTabs";
import { Pip } from "../components/common/Pip";
import { Screen } from "../components/common/Screen";
import { OutfitGrid } from "../components/looks/OutfitGrid";
import { TryOnGrid } from "../components/looks/TryOnGrid";
import { selectSavedOutfits, selectTryOns, selectWears, useAppSelector } from "../store";
import { space } from "../styles/tokens";
import type { TabScreenProps } from "../types/navigation";

const TABS = ["tryOns", "outfits", "worn"] as const;
const PAGES = { tryOns: TryOnGrid, outfits: OutfitGrid, worn: WearCalendar };

export const LooksScreen = ({ navigation }: TabScreenProps<"Looks">) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState<keyof typeof PAGES>("tryOns");
  const counts = {
    tryOns: useAppSelector(selectTryOns).length,
    outfits: useAppSelector(selectSavedOutfits).length,
    worn: useAppSelector(selectWears).length,
  };
  const Page = PAGES[tab];

  const header = (
    <Header
      title={t("tabs.Looks")}
      pill={
        <Pill label={t("recap.title")} adornment={<Pip size={28} />} onPress={() => navigation.navigate("Recap")} />
      }
    />
  );

  return (
    <Screen isList header={header}>
      <PillTabs
        tabs={TABS.map((value) => ({ value, label: t(`looks.${value}`), count: counts[value] }))}
        selected={tab}
        onSelect={setTab}
      />
      <View style={styles.notices}>
        <OfflineNotice />
      </View>
      <Page />
    </Screen>
  );
};

const styles = StyleSheet.create({
  notices: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.s },
});
