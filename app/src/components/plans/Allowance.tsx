import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../i18n/locale";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { ProgressBar } from "../common/ProgressBar";

type Props = { label: string; left: number; limit?: number };

/** How much is left, with a gauge where there is a limit. */
export const Allowance = ({ label, left, limit }: Props) => {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();

  return (
    <View style={styles.allowance}>
      <View accessible style={styles.line}>
        <AppText variant="secondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="secondary" weight="bold">
          {limit ? t("plans.leftOf", { left, limit }) : formatNumber(left)}
        </AppText>
      </View>
      {limit ? <ProgressBar label={label} fraction={left / limit} track="page" /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  allowance: { gap: space.xs },
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: space.s },
  label: { flexGrow: 1 },
});
