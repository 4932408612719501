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

const Unmemoised = ({ garment, size, isSelected, onPress, onLongPress }: Props) => {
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
};

export const GarmentTile = memo(Unmemoised);

const styles = StyleSheet.create({
  tick: { position: "absolute", top: space.xs, end: space.xs },
});
