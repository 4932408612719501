import { memo, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useAppSelector, type FittingRow } from "../../store";
import { space } from "../../styles/tokens";
import { AccessoryTile, STRIDE } from "./AccessoryTile";
import { RowLock } from "./RowLock";

/** Unlike the other rows, this one takes any number of pieces. */
export const AccessoryRow = memo(({ category, garments, worn, isLocked }: FittingRow) => {
  const { t } = useTranslation();
  const list = useRef<FlatList>(null);
  const isByHand = useAppSelector((state) => state.fittingRoom.origin === "manual");
  const firstWorn = garments.indexOf(worn[0]);

  // Brings what the dice picked into view, as the third tile.
  useEffect(() => {
    if (!isByHand && firstWorn >= 0)
      list.current?.scrollToIndex({ index: Math.max(0, firstWorn - 2), animated: false });
  }, [isByHand, firstWorn]);

  if (garments.length === 0) return null;

  return (
    <View role="group" aria-label={t("categories.accessory")} style={styles.row}>
      <FlatList
        ref={list}
        horizontal
        data={garments}
        getItemLayout={(_, index) => ({ index, length: STRIDE, offset: index * STRIDE })}
        windowSize={2}
        initialNumToRender={6}
        maxToRenderPerBatch={3}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item }) => <AccessoryTile garment={item} isWorn={worn.includes(item)} />}
      />
      <RowLock category={category} isLocked={isLocked} />
    </View>
  );
});
AccessoryRow.displayName = "AccessoryRow";

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginEnd: -2, paddingTop: space.xs },
});
