import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { surfaces } from "../../styles/surfaces";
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
    <Tappable label={title} accessibilityHint={detail} onPress={() => onPress()} style={[surfaces.row, style]}>
      {content}
    </Tappable>
  ) : (
    <View style={[surfaces.row, style]}>{content}</View>
  );
};

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
});
