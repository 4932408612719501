import { isComplete, isUnderWay, localDay, piecesOf, type TryOn } from "@penderie/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTimeZone } from "../../hooks/useToday";
import { useLocale } from "../../i18n/locale";
import { useNames } from "../../i18n/useNames";
import { selectGarmentsById, useAppSelector } from "../../store";
import { colours, radii, space } from "../../styles/tokens";
import type { Size } from "../../utils/geometry";
import { Badge } from "../common/Badge";
import { Sweep } from "../common/Sweep";
import { Tappable } from "../common/Tappable";
import { FlatLay } from "../outfit/FlatLay";
import { LookThumbnail } from "./LookThumbnail";

type Props = { tryOn: TryOn; size: Size };

export const LookTile = ({ tryOn, size }: Props) => {
  const { t } = useTranslation();
  const { formatDay } = useLocale();
  const { nameOutfit } = useNames();
  const navigation = useNavigation();
  const day = localDay(Date.parse(tryOn.createdAt), useTimeZone());
  const pieces = piecesOf(tryOn.garmentIds, useAppSelector(selectGarmentsById));

  // A look that was made from a top alone has lost nothing.
  const hasLostEssentials = pieces.length < tryOn.garmentIds.length && !isComplete(pieces);
  const remark = {
    queued: t("look.dressing"),
    generating: t("look.dressing"),
    failed: t("look.failed"),
    done: hasLostEssentials ? t("outfit.incomplete") : undefined,
  }[tryOn.status];

  return (
    <Tappable
      label={[remark, formatDay(day), nameOutfit(pieces)].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("Look", { tryOnId: tryOn.id })}
      style={[styles.tile, tryOn.status === "failed" && styles.failed, size]}
    >
      {tryOn.status === "done" ? (
        <LookThumbnail tryOn={tryOn} style={size} />
      ) : (
        <FlatLay pieces={pieces} size={{ width: size.width - space.xl, height: size.height - space.xl }} />
      )}
      {isUnderWay(tryOn) && <Sweep />}
      {remark && <Badge label={remark} />}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colours.tile,
  },
  failed: { backgroundColor: colours.dangerSoft },
});
