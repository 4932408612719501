import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colours, radii, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type Props = { label: string; icon?: IconName; style?: StyleProp<ViewStyle> };

/** A word laid on a picture, in its lower corner unless given a style. */
export const Badge = ({ label, icon, style = styles.corner }: Props) => (
  <View style={[styles.badge, style]}>
    {icon && <Icon name={icon} size={14} />}
    <AppText variant="caption" weight="semiBold" numberOfLines={1} style={styles.label}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radii.tag,
    backgroundColor: colours.page,
    pointerEvents: "none",
  },
  corner: { position: "absolute", start: space.s, bottom: space.s, maxWidth: "88%" },
  label: { flexShrink: 1 },
});
