import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colours, radii, sizes } from "../../styles/tokens";
import { Tappable } from "../common/Tappable";

/** Radii in points. */
export const BRUSHES = { fine: 5, medium: 14, broad: 30 };
export type BrushSize = keyof typeof BRUSHES;

type Props = { selected: BrushSize; onSelect: (size: BrushSize) => void };

const DOTS = [
  ["fine", 6],
  ["medium", 13],
  ["broad", 22],
] as const;

export const BrushSizes = ({ selected, onSelect }: Props) => {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.group}>
      {DOTS.map(([size, width]) => (
        <Tappable
          key={size}
          role="radio"
          aria-checked={size === selected}
          label={t(`touchUp.brushes.${size}`)}
          onPress={() => onSelect(size)}
          style={[styles.option, size === selected && styles.selected]}
        >
          <View style={[styles.dot, { width }]} />
        </Tappable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { flexDirection: "row", borderRadius: radii.round, backgroundColor: colours.page },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  selected: { backgroundColor: colours.accent },
  dot: { aspectRatio: 1, borderRadius: radii.round, backgroundColor: colours.text },
});
