import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colours, radii, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Tappable } from "./Tappable";

type Props = {
  icon: IconName;
  title: string;
  detail?: string;
  /** Without it the row only informs. */
  onPress?: () => void;
  isDanger?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const SheetRow = ({ icon, title, detail, onPress, isDanger, style }: Props) => {
  const colour = isDanger ? "danger" : "text";
  const isStatement = !onPress && !detail;
  const content = (
    <>
      <IconCircle name={icon} colour={colour} />
      <View style={styles.words}>
        <AppText
          variant={isStatement ? "secondary" : "body"}
          weight={isStatement ? "regular" : "semiBold"}
          colour={colour}
        >
          {title}
        </AppText>
        {detail ? (
          <AppText variant="secondary" colour="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );

  return onPress ? (
    <Tappable label={title} accessibilityHint={detail} onPress={() => onPress()} style={[styles.row, style]}>
      {content}
    </Tappable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    padding: space.m,
    borderRadius: radii.card,
    backgroundColor: colours.tile,
  },
  words: { flexShrink: 1 },
});
