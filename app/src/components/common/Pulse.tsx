import type { ReactNode } from "react";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";

type Props = { children: ReactNode };

const PULSE = {
  animationName: {
    from: { transform: [{ scale: 0.9 }, { rotate: "-10deg" }] },
    to: { transform: [{ scale: 1.1 }, { rotate: "10deg" }] },
  },
  animationDuration: "0.6s",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-in-out",
} satisfies CSSAnimationProperties;

/** Keeps an icon moving while its work is under way. */
export const Pulse = ({ children }: Props) => (
  <Animated.View style={useReducedMotion() ? undefined : PULSE}>{children}</Animated.View>
);
