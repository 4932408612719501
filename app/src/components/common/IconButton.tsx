import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colours, radii, sizes } from "../../styles/tokens";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  fill?: keyof typeof colours;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const IconButton = ({ icon, label, onPress, fill, isDisabled, style }: Props) => (
  <Tappable
    label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={[styles.button, fill && { backgroundColor: colours[fill] }, style]}
  >
    <Icon name={icon} colour={isDisabled ? "disabled" : "text"} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
