import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { durations } from "../../styles/tokens";

export type TappableProps = Omit<PressableProps, "style" | "children" | "onPressIn" | "onPressOut"> & {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.6;

export const Tappable = ({ label, role = "button", style, ...props }: TappableProps) => {
  const opacity = useSharedValue(1);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={() => opacity.set(withTiming(PRESSED_OPACITY, { duration: durations.pressIn }))}
      onPressOut={() => opacity.set(withTiming(1, { duration: durations.pressOut }))}
      style={[style, fade]}
      {...props}
    />
  );
};
