import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "../../styles/tokens";

/** Lays pills, chips or tiles out in lines. */
export const Wrap = ({ style, ...props }: ViewProps) => <View style={[styles.wrap, style]} {...props} />;

const styles = StyleSheet.create({
  wrap: { flexDirection: "row", flexWrap: "wrap", columnGap: space.s, rowGap: space.xs },
});
