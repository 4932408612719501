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

/** Letters of a large title that fit beside a pill on a small phone. */
const LONGEST_BESIDE_PILL = 12;

export const Header = ({ title = "", onBack, pill, children }: Props) => {
  const { t } = useTranslation();
  const isLarge = !onBack && (!pill || title.length <= LONGEST_BESIDE_PILL);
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
