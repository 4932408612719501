import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useBackButton } from "../../hooks/useBackButton";
import { sizes, space } from "../../styles/tokens";
import { Header } from "../common/Header";
import { IconButton } from "../common/IconButton";
import { TextField } from "../common/TextField";
import { useSheet } from "../common/useSheet";
import type { Filter } from "./filterGarments";
import { FilterSheet } from "./FilterSheet";

type Props = { filter: Filter; matchCount: number; onChange: (filter: Filter) => void };

export const WardrobeHeader = ({ filter, matchCount, onChange }: Props) => {
  const { t } = useTranslation();
  const filterSheet = useSheet();
  const [isSearching, setIsSearching] = useState(filter.query !== "");

  const endSearch = () => {
    setIsSearching(false);
    onChange({ ...filter, query: "" });
  };
  useBackButton(isSearching, endSearch);

  const filterFill = filter.colours.length + filter.tags.length > 0 ? "accent" : undefined;
  const filterButton = (
    <IconButton icon="filter-variant" label={t("wardrobe.filter")} fill={filterFill} onPress={filterSheet.open} />
  );

  return (
    <>
      {isSearching ? (
        <View style={styles.searchBar}>
          <IconButton icon="arrow-left" label={t("common.back")} onPress={endSearch} />
          <View style={styles.field}>
            <TextField
              isLabelHidden
              autoFocus
              autoCorrect={false}
              enterKeyHint="search"
              label={t("wardrobe.searchHint")}
              value={filter.query}
              onChangeText={(query) => onChange({ ...filter, query })}
              style={styles.input}
            />
          </View>
          {filterButton}
        </View>
      ) : (
        <Header title={t("tabs.Wardrobe")}>
          <IconButton icon="magnify" label={t("wardrobe.search")} onPress={() => setIsSearching(true)} />
          {filterButton}
        </Header>
      )}
      <FilterSheet {...filterSheet.state} filter={filter} matchCount={matchCount} onChange={onChange} />
    </>
  );
};

const styles = StyleSheet.create({
  searchBar: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  field: { flex: 1 },
  input: { minHeight: sizes.touchTarget },
});
