import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, space } from "../../styles/tokens";
import { IconButton } from "../common/IconButton";
import { ProgressBar } from "../common/ProgressBar";

type Props = { step: number; onBack?: () => void };

const STEPS = 3;

export const StepHeader = ({ step, onBack }: Props) => {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {onBack && <IconButton icon="arrow-left" label={t("common.back")} onPress={onBack} />}
      </View>
      <View style={styles.progress}>
        <ProgressBar label={t("onboarding.step", { step, total: STEPS })} fraction={step / STEPS} />
      </View>
      <View style={styles.side} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: sizes.header, flexDirection: "row", alignItems: "center", paddingHorizontal: space.xs },
  side: { flex: 1 },
  progress: { flex: 2 },
});
