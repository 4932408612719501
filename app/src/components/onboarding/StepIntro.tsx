import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";

type Props = { title: string; message: string };

export const StepIntro = ({ title, message }: Props) => (
  <View style={styles.intro}>
    <AppText role="heading" variant="title">
      {title}
    </AppText>
    <AppText colour="textSecondary">{message}</AppText>
  </View>
);

const styles = StyleSheet.create({
  intro: { gap: space.xs, paddingBottom: space.xs },
});
