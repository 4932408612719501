import { StyleSheet, View } from "react-native";
import { colours, radii, sizes, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the chip a checkbox. */
  isSelected?: boolean;
};

export const Chip = ({ label, onPress, icon, isSelected }: Props) => {
  const ink = isSelected ? "page" : "text";
  return (
    <Tappable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {(icon || isSelected) && <Icon name={icon ?? "check"} size={16} colour={ink} />}
        <AppText variant="secondary" colour={ink} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, maxWidth: "100%", minHeight: sizes.touchTarget, justifyContent: "center" },
  chip: {
    minHeight: 32,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radii.tag,
    backgroundColor: colours.tile,
  },
  selected: { backgroundColor: colours.text },
  label: { flexShrink: 1 },
});
