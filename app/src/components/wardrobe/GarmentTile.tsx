import type { Garment } from "@penderie/core";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useNames } from "../../i18n/useNames";
import { space } from "../../styles/tokens";
import { IconCircle } from "../common/IconCircle";
import { Sticker } from "../common/Sticker";
import { Tile } from "../common/Tile";

type Props = {
  garment: Garment;
  size: number;
  /** Makes the tile a checkbox. */
  isSelected?: boolean;
  onPress: (garment: Garment) => void;
  onLongPress?: (garment: Garment) => void;
};

export const GarmentTile = memo(({ garment, size, isSelected, onPress, onLongPress }: Props) => {
  const { namePiece } = useNames();
  return (
    <Tile
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      label={namePiece(garment)}
      size={size}
      isSelected={isSelected}
      onPress={() => onPress(garment)}
      onLongPress={onLongPress && (() => onLongPress(garment))}
    >
      <Sticker garment={garment} />
      {isSelected && (
        <View style={styles.tick}>
          <IconCircle name="check" size={24} fill="accent" />
        </View>
      )}
    </Tile>
  );
});
GarmentTile.displayName = "GarmentTile";

const styles = StyleSheet.create({
  tick: { position: "absolute", top: space.xs, end: space.xs },
});
