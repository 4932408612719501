import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "./AppText";

type Props = { title: string; children: ReactNode };

export const Section = ({ title, children }: Props) => (
  <View style={styles.section}>
    <AppText role="heading" weight="bold">
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: space.s, paddingTop: space.xs },
});
