import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet } from "react-native";
import { useLocale } from "../../i18n/locale";
import { colours } from "../../styles/tokens";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; colour?: keyof typeof colours };

/** These point along the line of reading. */
const DIRECTIONAL: IconName[] = ["arrow-left", "arrow-right", "chevron-left", "chevron-right", "undo", "logout"];

export const Icon = ({ name, size = 24, colour = "text" }: Props) => {
  const { isRtl } = useLocale();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colours[colour]}
      style={isRtl && DIRECTIONAL.includes(name) && styles.mirrored}
    />
  );
};

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
