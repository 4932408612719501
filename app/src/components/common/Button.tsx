import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colours, radii, sizes, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Tappable } from "./Tappable";

const VARIANTS = {
  primary: { fill: colours.accent, ink: "text" },
  secondary: { fill: colours.tile, ink: "text" },
  /** A secondary button that lies on a tile. */
  onTile: { fill: colours.page, ink: "text" },
  plain: { fill: "transparent", ink: "text" },
  danger: { fill: colours.danger, ink: "page" },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  badge?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({ label, onPress, variant = "primary", icon, badge, isBusy, isDisabled, style }: Props) => {
  const fill = isDisabled && variant !== "plain" ? colours.tile : VARIANTS[variant].fill;
  const ink = isDisabled ? "disabled" : VARIANTS[variant].ink;

  return (
    <Tappable
      label={badge ? `${label}, ${badge}` : label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, variant === "plain" && styles.plain, { backgroundColor: fill }, style]}
    >
      <View style={styles.words}>
        {isBusy ? <Spinner /> : icon && <Icon name={icon} size={20} colour={ink} />}
        <AppText weight="bold" colour={ink} isCentred style={styles.label}>
          {label}
        </AppText>
      </View>
      {badge ? (
        <View style={styles.badge}>
          <AppText variant="caption" weight="bold">
            {badge}
          </AppText>
        </View>
      ) : null}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    flexWrap: "wrap",
    alignContent: "center",
    columnGap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radii.card,
  },
  plain: { minHeight: sizes.touchTarget },
  words: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: space.s },
  label: { flexShrink: 1 },
  badge: {
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radii.tag,
    backgroundColor: colours.accentSoft,
  },
});
