import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../i18n/locale";
import { colours, radii, sizes, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { SwitchMark } from "./SwitchMark";
import { Tappable } from "./Tappable";

type Props = {
  label: string;
  /** For a screen reader, where the label is terse. */
  spokenLabel?: string;
  onPress: () => void;
  role?: "button" | "tab" | "radio" | "checkbox" | "switch";
  isSelected?: boolean;
  count?: number;
  icon?: IconName;
  /** Drawn before the label in place of an icon. */
  adornment?: ReactNode;
  fill?: keyof typeof colours;
};

export const Pill = ({
  label,
  spokenLabel = label,
  onPress,
  role = "button",
  isSelected,
  count,
  icon,
  adornment,
  fill = "tile",
}: Props) => {
  const { formatNumber } = useLocale();
  const isLit = isSelected && role !== "switch";

  return (
    <Tappable
      role={role}
      label={count === undefined ? spokenLabel : `${spokenLabel}, ${formatNumber(count)}`}
      {...(role === "tab" ? { "aria-selected": isSelected } : { "aria-checked": isSelected })}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colours[isLit ? "accent" : fill] }]}>
        {icon ? <Icon name={icon} size={18} /> : adornment}
        <AppText variant="secondary" weight={isLit ? "semiBold" : "medium"} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="caption" colour={isLit ? "text" : "textSecondary"}>
            {formatNumber(count)}
          </AppText>
        )}
        {role === "switch" && <SwitchMark isOn={Boolean(isSelected)} />}
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  pill: {
    minHeight: 2 * radii.pill,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.l - 2,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
