import { useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from "react-native";
import type { Size } from "../../utils/geometry";

type Props = { style?: StyleProp<ViewStyle>; children: (size: Size) => ReactNode };

/** Takes the room that the layout gives it, and centres children that need that size in points. */
export const Measured = ({ style, children }: Props) => {
  const [size, setSize] = useState<Size>();

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    // A covered screen measures as nothing, and must keep its children for when it returns.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  };

  return (
    <View onLayout={handleLayout} style={[styles.room, style]}>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>{size && children(size)}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  room: { flexGrow: 1 },
  centre: { alignItems: "center", justifyContent: "center" },
});
