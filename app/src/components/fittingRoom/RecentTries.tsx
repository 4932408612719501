import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { selectTryOns, useAppSelector } from "../../store";
import { colours, sizes } from "../../styles/tokens";
import { Spinner } from "../common/Spinner";
import { Tappable } from "../common/Tappable";
import { LookThumbnail } from "../looks/LookThumbnail";

/** From the top of the pile down. */
const FAN = [
  [{ translateX: 8 }, { rotate: "8deg" }],
  [{ translateX: 0 }, { rotate: "-2deg" }],
  [{ translateX: -8 }, { rotate: "-12deg" }],
];

/** The last looks as a small pile. It opens the latest, which may still be under way. */
export const RecentTries = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recent = useAppSelector(selectTryOns)
    .filter(({ status }) => status !== "failed")
    .slice(0, FAN.length);
  if (recent.length === 0) return null;

  const [latest] = recent;
  const pile = recent.map((tryOn, depth) => (
    <LookThumbnail key={tryOn.id} tryOn={tryOn} style={[styles.print, { transform: FAN[depth] }]} />
  ));

  return (
    <Tappable
      label={t("fittingRoom.latest")}
      onPress={() => navigation.navigate("Look", { tryOnId: latest.id })}
      style={styles.pile}
    >
      {latest.status === "done" ? pile.reverse() : <Spinner />}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  // The touch target reaches into the gaps above and below, so that the rows lose no height.
  pile: {
    width: sizes.iconCircle,
    height: sizes.touchTarget,
    marginVertical: -6,
    alignItems: "center",
    justifyContent: "center",
  },
  print: { position: "absolute", width: 26, borderWidth: 1, borderColor: colours.page, borderRadius: 5 },
});
