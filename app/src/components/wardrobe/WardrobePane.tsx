import { piecesOf, type Garment } from "@penderie/core";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { haptics } from "../../services/haptics";
import { selectGarmentsById, useAppSelector } from "../../store";
import { space } from "../../styles/tokens";
import type { Size } from "../../utils/geometry";
import { toggled } from "../../utils/toggled";
import { ConsentBanner } from "../account/ConsentBanner";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { OfflineNotice } from "../common/OfflineNotice";
import { PillTabs } from "../common/PillTabs";
import { Screen } from "../common/Screen";
import { STRIP } from "../common/strip";
import { TileGrid } from "../common/TileGrid";
import { useSheet } from "../common/useSheet";
import { ADD_MENU_CLEARANCE, AddMenu } from "./AddMenu";
import { BatchProgress } from "./BatchProgress";
import { EmptyWardrobe } from "./EmptyWardrobe";
import { NO_FILTER } from "./filterGarments";
import { GarmentTile } from "./GarmentTile";
import type { WardrobeItem } from "./hitches";
import { RepeatsNotice } from "./RepeatsNotice";
import { SelectionHeader } from "./SelectionHeader";
import { TagChips } from "./TagChips";
import { UnfinishedSheet } from "./UnfinishedSheet";
import { UnfinishedTile } from "./UnfinishedTile";
import { useWardrobeView } from "./useWardrobeView";
import { WardrobeHeader } from "./WardrobeHeader";

type Props = {
  /** Keep it stable, or every tile draws again with each change. */
  onPressGarment: (garment: Garment) => void;
  /** Beside the fitting room, the pieces that are in its rows. */
  worn?: Garment[];
};

/** The whole wardrobe: a screen of its own, and the fitting room's first pane on a wide screen. */
export const WardrobePane = ({ onPressGarment, worn }: Props) => {
  const { t } = useTranslation();
  const { items, tabs, tab, setTab, filter, setFilter, matchCount, isEmpty } = useWardrobeView();
  const unfinishedSheet = useSheet<WardrobeItem>();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selected = piecesOf(selectedIds, useAppSelector(selectGarmentsById));
  const isSelecting = selected.length > 0;

  const handleSelect = useCallback(({ id }: Garment) => {
    haptics.tick();
    setSelectedIds((ids) => toggled(ids, id));
  }, []);

  if (isEmpty) return <EmptyWardrobe />;

  const handleShowAll = () => {
    setFilter(NO_FILTER);
    setTab("all");
  };

  const renderTile = (item: WardrobeItem, { width }: Size) =>
    "status" in item && item.status === "ready" ? (
      <GarmentTile
        garment={item}
        size={width}
        isSelected={(isSelecting ? selected : worn)?.includes(item)}
        onPress={isSelecting ? handleSelect : onPressGarment}
        onLongPress={handleSelect}
      />
    ) : (
      <UnfinishedTile item={item} size={width} onPress={unfinishedSheet.open} />
    );

  const header = isSelecting ? (
    <SelectionHeader garments={selected} onEnd={() => setSelectedIds([])} />
  ) : (
    <WardrobeHeader filter={filter} matchCount={matchCount} onChange={setFilter} />
  );

  return (
    <Screen isList header={header}>
      <PillTabs tabs={tabs} selected={tab} onSelect={setTab} />
      <ScrollView {...STRIP}>
        <TagChips selected={filter.tags} onChange={(tags) => setFilter({ ...filter, tags })} />
      </ScrollView>
      <View style={styles.notices}>
        <ConsentBanner />
        <OfflineNotice />
        <RepeatsNotice />
        <BatchProgress />
      </View>
      {items.length > 0 ? (
        <TileGrid key={tab} items={items} columns={3} renderTile={renderTile} clearance={ADD_MENU_CLEARANCE} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.noMatch}>
          <EmptyState mood="thinking" title={t("wardrobe.noMatchTitle")} message={t("wardrobe.noMatchMessage")}>
            <Button variant="secondary" label={t("wardrobe.showAll")} onPress={handleShowAll} />
          </EmptyState>
        </ScrollView>
      )}
      {!isSelecting && <AddMenu />}
      {unfinishedSheet.subject && <UnfinishedSheet sheet={unfinishedSheet} item={unfinishedSheet.subject} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  noMatch: { flexGrow: 1 },
  notices: { gap: space.s, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.s },
});
