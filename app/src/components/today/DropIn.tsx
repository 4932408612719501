import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";

type Props = { children: ReactNode };

const DROP = {
  animationName: { from: { opacity: 0, transform: [{ scale: 1.12 }, { rotate: "-3deg" }] } },
  animationDuration: "0.3s",
  animationTimingFunction: "ease-out",
} satisfies CSSAnimationProperties;

/** Lets a new piece fall into its place. */
export const DropIn = ({ children }: Props) => (
  <Animated.View style={[StyleSheet.absoluteFill, useReducedMotion() ? undefined : DROP]}>{children}</Animated.View>
);
