import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../components/common/AppText";
import { Icon, type IconName } from "../components/common/Icon";
import { Tappable } from "../components/common/Tappable";
import { colours, radii, sizes, space } from "../styles/tokens";
import type { TabRoutes } from "../types/navigation";

const TABS: [keyof TabRoutes, IconName][] = [
  ["Today", "white-balance-sunny"],
  ["Wardrobe", "wardrobe"],
  ["FittingRoom", "hanger"],
  ["Looks", "image-multiple"],
  ["Settings", "account"],
];

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const current = state.routes[state.index];
  const scrollToTop = () => navigation.emit({ type: "tabPress", target: current.key, canPreventDefault: true });
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.s) }]}>
      {TABS.map(([name, icon]) => {
        const isCurrent = current.name === name;
        const ink = isCurrent ? "text" : "textSecondary";
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isCurrent}
            label={t(`tabs.${name}`)}
            onPress={() => (isCurrent ? scrollToTop() : navigation.navigate(name))}
            style={styles.tab}
          >
            <View style={[styles.icon, isCurrent && styles.lit]}>
              <Icon name={icon} size={22} colour={ink} />
            </View>
            <AppText
              variant="caption"
              weight={isCurrent ? "bold" : "medium"}
              colour={ink}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    justifyContent: "center",
    paddingTop: 6,
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.page,
  },
  // Equal tabs, unless a long word needs to borrow from its neighbours.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 58,
    maxWidth: sizes.wideScreen / TABS.length,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 2,
  },
  icon: {
    width: 54,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.pill,
  },
  lit: { backgroundColor: colours.accentSoft },
  label: { fontSize: 11 },
});
