import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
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

/** The width of screen that each letter of a large title needs, if a pill is to fit beside it. */
const POINTS_A_LETTER = 30;

export const Header = ({ title = "", onBack, pill, children }: Props) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isLarge = !onBack && (!pill || title.length * POINTS_A_LETTER <= width);
  return (
    <View style={[styles.bar, onBack && styles.startsWithIcon, (!pill || Boolean(children)) && styles.endsWithIcon]}>
      {onBack && <IconButton icon="arrow-left" label={t("common.back")} onPress={onBack} />}
      <View style={pill ? styles.titleBesidePill : styles.title}>
        {title ? (
          <AppText
            role="heading"
            variant={isLarge ? "title" : "heading"}
            isCentred={Boolean(onBack)}
            numberOfLines={pill ? 1 : 2}
            adjustsFontSizeToFit={Boolean(pill)}
          >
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
  titleBesidePill: { maxWidth: "55%", marginEnd: "auto" },
  pill: { flexShrink: 1, marginStart: space.s },
  actions: { flexDirection: "row" },
  counterweight: { minWidth: sizes.touchTarget },
});
