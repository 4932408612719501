import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useNames } from "../../i18n/useNames";
import { useAppDispatch, useAppSelector } from "../../store";
import type { FittingRow } from "../../store/selectors/fittingRoom";
import { togglePiece } from "../../store/thunks/fittingRoom";
import { colours, space } from "../../styles/tokens";
import { Sticker } from "../common/Sticker";
import { Tile } from "../common/Tile";
import { RowLock } from "./RowLock";

const TILE_SIZE = 52;
const STRIDE = TILE_SIZE + space.s;

/** Unlike the other rows, this one takes any number of pieces. */
export const AccessoryRow = ({ category, garments, worn, isLocked }: FittingRow) => {
  const { t } = useTranslation();
  const { namePiece } = useNames();
  const dispatch = useAppDispatch();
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
        renderItem={({ item }) => (
          <Tile
            role="checkbox"
            aria-checked={worn.includes(item)}
            label={namePiece(item)}
            size={TILE_SIZE}
            isSelected={worn.includes(item)}
            onPress={() => dispatch(togglePiece(item))}
            style={styles.tile}
          >
            <Sticker garment={item} />
          </Tile>
        )}
      />
      <RowLock category={category} isLocked={isLocked} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginEnd: -2, paddingTop: space.xs },
  tile: { marginStart: space.s, backgroundColor: colours.page },
});
