import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View, type Role } from "react-native";
import { space } from "../../styles/tokens";

type Props = { role?: Role; children: ReactNode };

/** One line of pills or chips that scrolls sideways, from edge to edge. */
export const Strip = ({ role, children }: Props) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
  >
    <View role={role} style={styles.line}>
      {children}
    </View>
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  line: { flexDirection: "row", gap: space.s, paddingHorizontal: space.gutter },
});
