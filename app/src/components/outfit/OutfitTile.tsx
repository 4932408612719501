import { isComplete } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useNames } from "../../i18n/useNames";
import { colours, radii } from "../../styles/tokens";
import type { Size } from "../../utils/geometry";
import { Badge } from "../common/Badge";
import { Tappable } from "../common/Tappable";
import { FlatLay, type LaidPiece } from "./FlatLay";

type Props = { pieces: readonly LaidPiece[]; size: Size; onPress?: () => void };

const FILLED_SHARE = 0.86;

export const OutfitTile = ({ pieces, size, onPress }: Props) => {
  const { t } = useTranslation();
  const { nameOutfit } = useNames();
  const label = isComplete(pieces) ? nameOutfit(pieces) : `${nameOutfit(pieces)}, ${t("outfit.incomplete")}`;
  const content = (
    <>
      <FlatLay pieces={pieces} size={{ width: size.width * FILLED_SHARE, height: size.height * FILLED_SHARE }} />
      {!isComplete(pieces) && <Badge label={t("outfit.incomplete")} />}
    </>
  );

  return onPress ? (
    <Tappable label={label} onPress={() => onPress()} style={[styles.tile, size]}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="img" aria-label={label} style={[styles.tile, size]}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radii.card, backgroundColor: colours.tile },
});
