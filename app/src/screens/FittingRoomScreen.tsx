import type { Garment } from "@penderie/core";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { FittingPane } from "../components/fittingRoom/FittingPane";
import { WardrobePane } from "../components/wardrobe/WardrobePane";
import { useAppDispatch, useAppSelector } from "../store";
import { selectWornPieces } from "../store/selectors/fittingRoom";
import { togglePiece } from "../store/thunks/fittingRoom";
import { colours } from "../styles/tokens";
import { useIsWide } from "../styles/useIsWide";

export const FittingRoomScreen = () => {
  const dispatch = useAppDispatch();
  const isWide = useIsWide();
  const worn = useAppSelector(selectWornPieces);
  const handlePressGarment = useCallback((garment: Garment) => dispatch(togglePiece(garment)), [dispatch]);

  return (
    <View style={styles.panes}>
      {isWide && (
        <View style={styles.wardrobe}>
          <WardrobePane worn={worn} onPressGarment={handlePressGarment} />
        </View>
      )}
      <FittingPane />
    </View>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  wardrobe: { flex: 1, borderEndWidth: 1, borderColor: colours.line },
});
