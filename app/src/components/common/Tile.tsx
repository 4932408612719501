import { StyleSheet } from "react-native";
import { colours, radii, sizes } from "../../styles/tokens";
import { Tappable, type TappableProps } from "./Tappable";

type Props = TappableProps & { size: number; isSelected?: boolean };

const PADDING_SHARE = 0.07;

/** The square that a sticker lies on. */
export const Tile = ({ size, isSelected, style, ...props }: Props) => (
  <Tappable
    style={[
      styles.tile,
      { width: size, height: size, padding: size * PADDING_SHARE },
      isSelected && styles.selected,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: sizes.selectedBorder,
    borderColor: "transparent",
    borderRadius: radii.card,
    backgroundColor: colours.tile,
  },
  selected: { borderColor: colours.accent },
});
