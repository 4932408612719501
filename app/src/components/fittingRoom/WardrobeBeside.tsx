import type { Garment } from "@penderie/core";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { selectWornPieces, togglePiece, useAppDispatch, useAppSelector } from "../../store";
import { colours } from "../../styles/tokens";
import { WardrobePane } from "../wardrobe/WardrobePane";

/** The wardrobe next to the rows, where a tap puts a piece on or takes it off. */
export const WardrobeBeside = () => {
  const dispatch = useAppDispatch();
  const worn = useAppSelector(selectWornPieces);
  const handlePressGarment = useCallback((garment: Garment) => dispatch(togglePiece(garment)), [dispatch]);

  return (
    <View style={styles.pane}>
      <WardrobePane worn={worn} onPressGarment={handlePressGarment} />
    </View>
  );
};

const styles = StyleSheet.create({
  pane: { flex: 1, borderEndWidth: 1, borderColor: colours.line },
});
