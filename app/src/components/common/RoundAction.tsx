import { StyleSheet, View } from "react-native";
import { colours, radii, sizes, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Tappable } from "./Tappable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  role?: "button" | "radio" | "switch";
  isOn?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
};

/** An icon circle with its name under it. Four share a row. */
export const RoundAction = ({ icon, label, onPress, role, isOn, isBusy, isDisabled }: Props) => {
  const ink = isDisabled && !isBusy ? "disabled" : "text";
  return (
    <Tappable
      role={role}
      aria-checked={isOn}
      aria-busy={isBusy}
      label={label}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={styles.action}
    >
      <View style={[styles.circle, isOn && styles.lit]}>
        {isBusy ? <Spinner /> : <Icon name={icon} size={22} colour={ink} />}
      </View>
      <AppText variant="caption" colour={ink} isCentred numberOfLines={2}>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  // Equal shares, unless a long name needs to borrow from its neighbours.
  action: { flexGrow: 1, flexShrink: 1, minWidth: "23%", alignItems: "center", gap: space.xs },
  circle: {
    width: sizes.iconCircle,
    height: sizes.iconCircle,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colours.tile,
  },
  lit: { backgroundColor: colours.accent },
});
