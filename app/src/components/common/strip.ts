import type { ScrollViewProps } from "react-native";
import { space } from "../../styles/tokens";

/** Makes a scroll view or a list one line of pills or chips that scrolls sideways, from edge to edge. */
export const STRIP = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: "handled",
  style: { flexGrow: 0, flexShrink: 0 },
  contentContainerStyle: { gap: space.s, paddingHorizontal: space.gutter },
} satisfies ScrollViewProps;
