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
  pill?: ReactNode;
  /** Icon buttons at the end of the bar. */
  children?: ReactNode;
};

export const Header = ({ title, onBack, pill, children }: Props) => {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, onBack && styles.startsWithIcon, (!pill || Boolean(children)) && styles.endsWithIcon]}>
      {onBack && <IconButton icon="arrow-left" label={t("common.back")} onPress={onBack} />}
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant={onBack ? "heading" : "title"} isCentred={Boolean(onBack)} numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
      </View>
      {pill ? <View style={styles.pill}>{pill}</View> : null}
      <View style={[styles.actions, onBack && styles.counterweight]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",

    paddingHorizontal: space.gutter,
  },
  // Lines the icons, rather than their touch targets, up with the gutter.
  startsWithIcon: { paddingStart: space.xs },
  endsWithIcon: { paddingEnd: space.xs },
  title: { flex: 1 },
  pill: { maxWidth: "62%", marginStart: space.s },
  actions: { flexDirection: "row" },
  counterweight: { minWidth: sizes.touchTarget },
});
