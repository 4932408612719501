import { StyleSheet, View } from "react-native";
import { colours, radii, sizes, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

type Props = {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  fill?: keyof typeof colours;
  ink?: keyof typeof colours;
};

/** A line that says how things stand, with at most one thing to do about it. */
export const Notice = ({ icon, message, action, fill = "accentSoft", ink = "text" }: Props) => (
  <View style={[styles.notice, { backgroundColor: colours[fill] }]}>
    <Icon name={icon} size={20} colour={ink} />
    <AppText variant="secondary" colour={ink} style={styles.message}>
      {message}
    </AppText>
    {action && (
      <Tappable label={action.label} onPress={() => action.onPress()} style={styles.action}>
        <AppText variant="secondary" weight="bold" colour={ink} isCentred>
          {action.label}
        </AppText>
      </Tappable>
    )}
  </View>
);

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    paddingHorizontal: space.m,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: space.m },
  action: { minWidth: sizes.touchTarget, maxWidth: "40%", minHeight: sizes.touchTarget, justifyContent: "center" },
});
