import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colours, radii, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { IconCircle } from "../common/IconCircle";
import { Measured } from "../common/Measured";
import { PoseGuide } from "./PoseGuide";

const TIPS = [
  ["tipFrame", "arrow-expand-vertical"],
  ["tipPose", "human-handsdown"],
  ["tipLight", "weather-sunny"],
] as const;

export const PhotoTips = () => {
  const { t } = useTranslation();
  return (
    <View style={styles.tile}>
      <Measured style={styles.guide}>{(size) => <PoseGuide {...size} />}</Measured>
      {TIPS.map(([tip, icon]) => (
        <View key={tip} style={styles.tip}>
          <IconCircle name={icon} size={32} />
          <AppText variant="secondary" style={styles.words}>
            {t(`bodyPhoto.${tip}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.s, padding: space.l, borderRadius: radii.card, backgroundColor: colours.tile },
  guide: { minHeight: 110, marginBottom: space.s },
  tip: { flexDirection: "row", alignItems: "center", gap: space.m },
  words: { flex: 1 },
});
