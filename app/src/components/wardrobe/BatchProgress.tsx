import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { selectBatchProgress, useAppSelector } from "../../store";
import { AppText } from "../common/AppText";
import { ProgressBar } from "../common/ProgressBar";

/** A single photo has its tile to show for it, so this is for several. */
export const BatchProgress = () => {
  const { t } = useTranslation();
  const batch = useAppSelector(selectBatchProgress);
  if (!batch || batch.total < 2) return null;

  const label = t("wardrobe.progress", batch);
  return (
    <View style={styles.progress}>
      <AppText aria-hidden variant="caption" colour="textSecondary">
        {label}
      </AppText>
      <ProgressBar label={label} fraction={batch.done / batch.total} />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { gap: space.xs, paddingTop: space.xs },
});
