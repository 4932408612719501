import { StyleSheet, View } from "react-native";
import { colours, radii, sizes } from "../../styles/tokens";
import { Icon, type IconName } from "./Icon";

type Props = { name: IconName; size?: number; colour?: keyof typeof colours; fill?: keyof typeof colours };

const MIN_ICON_SIZE = 16;

export const IconCircle = ({ name, size = sizes.iconCircle, colour, fill = "page" }: Props) => (
  <View style={[styles.circle, { width: size, height: size, backgroundColor: colours[fill] }]}>
    <Icon name={name} size={Math.max(MIN_ICON_SIZE, size / 2)} colour={colour} />
  </View>
);

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
});
