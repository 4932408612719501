import * as Progress from "@rn-primitives/progress";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { colours, durations, radii } from "../../styles/tokens";

type Props = {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  track?: keyof typeof colours;
};

export const ProgressBar = ({ label, fraction, track = "tile" }: Props) => {
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction || 0)));
  const growth = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, { duration: durations.calm }) }));

  return (
    <Progress.Root aria-label={label} value={percent} style={{ ...styles.track, backgroundColor: colours[track] }}>
      <Animated.View style={[styles.fill, growth]} />
    </Progress.Root>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, alignSelf: "stretch", overflow: "hidden", borderRadius: radii.round },
  fill: { height: "100%", borderRadius: radii.round, backgroundColor: colours.accent },
});
