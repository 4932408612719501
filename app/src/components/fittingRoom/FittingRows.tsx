import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { selectFittingRows, useAppSelector } from "../../store";
import { colours, radii, space } from "../../styles/tokens";
import { AccessoryRow } from "./AccessoryRow";
import { PieceRow } from "./PieceRow";

export const FittingRows = () => {
  const latest = useAppSelector(selectFittingRows);
  const deferred = useDeferredValue(latest);
  // The dice changes every row, which is too much for one frame. A swipe changes one, and must not lag behind the finger.
  const rows = useAppSelector((state) => state.fittingRoom.origin === "dice") ? deferred : latest;
  return (
    <View style={styles.rows}>
      {rows.map(({ worn, ...row }) =>
        row.category === "accessory" ? (
          <AccessoryRow key={row.category} worn={worn} {...row} />
        ) : (
          <PieceRow key={row.category} chosen={worn.at(0)} {...row} />
        ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // Below this height the pieces would be too small to tell apart, and the screen scrolls instead.
  rows: { flex: 1, minHeight: 390, paddingVertical: space.s, borderRadius: radii.card, backgroundColor: colours.tile },
});
