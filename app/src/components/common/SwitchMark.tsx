import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useLocale } from "../../i18n/locale";
import { colours, durations, radii } from "../../styles/tokens";

type Props = { isOn: boolean };

const KNOB = 14;
const INSET = 3;

/** The picture of a switch. The row or pill around it takes the press, so that the target is large. */
export const SwitchMark = ({ isOn }: Props) => {
  const travel = useLocale().isRtl ? -KNOB : KNOB;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: durations.quick }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.knob, slide]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { width: 2 * (KNOB + INSET), padding: INSET, borderRadius: radii.round, backgroundColor: colours.disabled },
  trackOn: { backgroundColor: colours.text },
  knob: { width: KNOB, height: KNOB, borderRadius: radii.round, backgroundColor: colours.page },
});
