import { FlatList, StyleSheet } from "react-native";
import { space } from "../../styles/tokens";
import type { LaidPiece } from "./FlatLay";
import { OutfitTile } from "./OutfitTile";

type Props<Shown> = { outfits: Shown[]; onPress?: (outfit: Shown) => void };

const TILE = { width: 132, height: 148 };

/** A line of outfits that scrolls sideways, out through the screen's gutters. */
export const OutfitShelf = <Shown extends { id: string; pieces: LaidPiece[] }>({ outfits, onPress }: Props<Shown>) => (
  <FlatList
    horizontal
    tabIndex={0}
    data={outfits}
    renderItem={({ item }) => (
      <OutfitTile pieces={item.pieces} size={TILE} onPress={onPress && (() => onPress(item))} />
    )}
    initialNumToRender={4}
    windowSize={3}
    showsHorizontalScrollIndicator={false}
    contentContainerStyle={styles.line}
    style={styles.shelf}
  />
);

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -space.gutter },
  line: { gap: space.m, paddingHorizontal: space.gutter },
});
