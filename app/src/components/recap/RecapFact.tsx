import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colours, radii, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";

type Props = { label: string; value: string; adornment?: ReactNode; isWide?: boolean };

export const RecapFact = ({ label, value, adornment, isWide }: Props) => (
  <View accessible style={[styles.fact, isWide && styles.wide]}>
    <AppText variant="caption" colour="textSecondary" allowFontScaling={false}>
      {label}
    </AppText>
    <View style={styles.line}>
      {adornment}
      <AppText variant={isWide ? "heading" : "body"} weight="bold" allowFontScaling={false} style={styles.value}>
        {value}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  fact: {
    flexGrow: 1,
    flexBasis: "40%",
    paddingHorizontal: space.m,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colours.page,
  },
  wide: { flexBasis: "100%" },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  value: { flex: 1 },
});
