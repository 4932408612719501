import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { space } from "../../styles/tokens";
import type { Size } from "../../utils/geometry";
import { Measured } from "./Measured";

type Props<Item> = {
  items: readonly Item[];
  renderTile: (item: Item, size: Size) => ReactElement;
  /** On a phone. Wider screens get more. */
  columns: number;
  aspect?: number;
  /** Room under the last row for a floating button. */
  clearance?: number;
};

const GAP = space.m;
/** Past this width, the phone's number of columns would make tiles needlessly large. */
const WIDEST_PHONE = 440;

export const TileGrid = <Item extends { id: string }>({
  items,
  renderTile,
  columns: phoneColumns,
  aspect = 1,
  clearance = 0,
}: Props<Item>) => {
  const list = useRef<FlatList<Item>>(null);
  useScrollToTop(list);

  return (
    <Measured>
      {(room) => {
        const columns = Math.max(phoneColumns, Math.round((phoneColumns * room.width) / WIDEST_PHONE));
        const width = (room.width - 2 * space.gutter - (columns - 1) * GAP) / columns;
        const height = width / aspect;
        return (
          <FlatList
            ref={list}
            key={columns}
            data={items}
            numColumns={columns}
            renderItem={({ item }) => renderTile(item, { width, height })}
            getItemLayout={(_, index) => ({ index, length: height + GAP, offset: index * (height + GAP) })}
            initialNumToRender={Math.ceil(room.height / height)}
            maxToRenderPerBatch={2}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            columnWrapperStyle={styles.row}
            contentContainerStyle={{ paddingBottom: clearance }}
            style={room}
          />
        );
      }}
    </Measured>
  );
};

const styles = StyleSheet.create({
  row: { gap: GAP, paddingHorizontal: space.gutter, paddingBottom: GAP },
});
