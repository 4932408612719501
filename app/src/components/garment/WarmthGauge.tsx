import { StyleSheet, View } from "react-native";
import { colours, radii } from "../../styles/tokens";

type Props = { warmth: number };

export const WARMTH_LEVELS = [1, 2, 3, 4, 5];

export const WarmthGauge = ({ warmth }: Props) => (
  <View style={styles.gauge}>
    {WARMTH_LEVELS.map((level) => (
      <View key={level} style={[styles.dot, level <= warmth && styles.lit]} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  gauge: { flexDirection: "row", gap: 3, padding: 3, borderRadius: radii.round, backgroundColor: colours.page },
  dot: { width: 12, height: 12, borderRadius: radii.round, backgroundColor: colours.line },
  lit: { backgroundColor: colours.accent },
});
