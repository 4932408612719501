import type { ColourName } from "@penderie/core";
import { StyleSheet, View } from "react-native";
import { SWATCHES } from "../../styles/swatches";
import { colours, radii } from "../../styles/tokens";

type Props = { colour: ColourName; size?: number };

export const Swatch = ({ colour, size = 20 }: Props) => (
  <View style={[styles.swatch, { width: size, height: size }]}>
    {SWATCHES[colour].map((backgroundColor) => (
      <View key={backgroundColor} style={[styles.stripe, { backgroundColor }]} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  swatch: {
    flexDirection: "row",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radii.round,
  },
  stripe: { flex: 1 },
});
