import { StyleSheet } from "react-native";
import { sizes } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Tappable } from "../common/Tappable";

type Props = { label: string; onPress: () => void };

export const QuietLink = ({ label, onPress }: Props) => (
  <Tappable label={label} onPress={() => onPress()} style={styles.target}>
    <AppText variant="secondary" weight="semiBold" colour="textSecondary" isCentred>
      {label}
    </AppText>
  </Tappable>
);

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, maxWidth: "100%", minHeight: sizes.touchTarget, justifyContent: "center" },
});
