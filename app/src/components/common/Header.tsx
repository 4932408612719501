import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

type Props = {
  title?: string;
  /** With it the header has a back arrow and a centred title; without it, a tab's large title. */
  onBack?: () => void;
  /** Actions at the end of the bar. */
  children?: ReactNode;
};

export const Header = ({ title, onBack, children }: Props) => {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, onBack && styles.barWithBack]}>
      {onBack && <IconButton icon="arrow-left" label={t("common.back")} onPress={onBack} />}
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant={onBack ? "heading" : "title"} isCentred={Boolean(onBack)} numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.gutter,
  },
  // Lines the icons, rather than their touch targets, up with the gutter.
  barWithBack: { paddingHorizontal: space.xs },
  title: { flex: 1 },
  actions: {
    minWidth: sizes.touchTarget,
    maxWidth: "65%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
  },
});
