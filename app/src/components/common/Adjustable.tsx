import type { Ref } from "react";
import { View, type AccessibilityActionEvent, type ViewProps } from "react-native";

type Props = ViewProps & {
  label: string;
  value: number;
  max: number;
  onStep: (direction: 1 | -1) => void;
  ref?: Ref<View>;
};

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Lets a screen reader step through what a finger would slide. */
export const Adjustable = ({ label, value, max, onStep, ...props }: Props) => (
  <View
    accessible
    // role="slider" does not make a view adjustable on iOS.
    accessibilityRole="adjustable"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={max}
    aria-valuenow={value}
    accessibilityActions={ACTIONS}
    onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) =>
      onStep(nativeEvent.actionName === "increment" ? 1 : -1)
    }
    {...props}
  />
);
