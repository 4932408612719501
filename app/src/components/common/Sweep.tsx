import { useId } from "react";
import { StyleSheet } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";
import { Defs, LinearGradient, Rect, Stop, Svg } from "react-native-svg";
import { colours } from "../../styles/tokens";

const SWEEP = {
  animationName: { from: { transform: [{ translateY: "-75%" }] }, to: { transform: [{ translateY: "75%" }] } },
  animationDuration: "1.8s",
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-in-out",
} satisfies CSSAnimationProperties;

/** A band of warm light that passes over a picture while it is being worked on. The parent clips it. */
export const Sweep = () => {
  const gradientId = useId();
  if (useReducedMotion()) return null;

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.inert, SWEEP]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.25} stopColor={colours.accentSoft} stopOpacity={0} />
            <Stop offset={0.55} stopColor={colours.accentSoft} stopOpacity={0.7} />
            <Stop offset={0.7} stopColor={colours.accentSoft} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
});
