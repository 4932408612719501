import type { Garment } from "@penderie/core";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useNames } from "../../i18n/useNames";
import { togglePiece, useAppDispatch } from "../../store";
import { colours, space } from "../../styles/tokens";
import { Sticker } from "../common/Sticker";
import { Tile } from "../common/Tile";

type Props = { garment: Garment; isWorn: boolean };

const SIZE = 52;
/** From one tile to the next. */
export const STRIDE = SIZE + space.s;

export const AccessoryTile = memo(({ garment, isWorn }: Props) => {
  const { namePiece } = useNames();
  const dispatch = useAppDispatch();
  return (
    <Tile
      role="checkbox"
      aria-checked={isWorn}
      label={namePiece(garment)}
      size={SIZE}
      isSelected={isWorn}
      onPress={() => dispatch(togglePiece(garment))}
      style={styles.tile}
    >
      <Sticker garment={garment} />
    </Tile>
  );
});
AccessoryTile.displayName = "AccessoryTile";

const styles = StyleSheet.create({
  tile: { marginStart: space.s, backgroundColor: colours.page },
});
