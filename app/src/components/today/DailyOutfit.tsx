import { keyOfPieces, pieceName, type Garment } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useToday } from "../../hooks/useToday";
import { selectWears, useAppSelector } from "../../store";
import { colours, radii, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { Measured } from "../common/Measured";
import { Pip } from "../common/Pip";
import { Sticker } from "../common/Sticker";
import { Tappable } from "../common/Tappable";
import { FlatLay } from "../outfit/FlatLay";
import { DropIn } from "./DropIn";

type Props = { pieces: Garment[]; advice: string; onSwap: (piece: Garment) => void };

export const DailyOutfit = ({ pieces, advice, onSwap }: Props) => {
  const { t } = useTranslation();

  const today = useToday();
  const isWorn = useAppSelector(selectWears).some(
    (wear) => wear.date === today && keyOfPieces(wear.pieces) === keyOfPieces(pieces),
  );

  const renderPiece = (piece: Garment) => (
    <DropIn>
      <Tappable
        label={t("today.swap", { piece: pieceName(t, piece) })}
        hitSlop={space.s}
        onPress={() => onSwap(piece)}
        style={styles.fill}
      >
        <Sticker isLarge garment={piece} />
      </Tappable>
    </DropIn>
  );

  return (
    <>
      <View style={styles.advice}>
        <Pip size={56} />
        <AppText aria-live="polite" colour="textSecondary" style={styles.fill}>
          {advice}
        </AppText>
      </View>
      <View style={styles.card}>
        <Measured>{(size) => <FlatLay pieces={pieces} size={size} renderPiece={renderPiece} />}</Measured>
        {isWorn ? (
          <Badge icon="check" label={t("outfit.worn")} style={styles.worn} />
        ) : (
          <AppText variant="caption" colour="textSecondary" isCentred>
            {t("today.swapHint")}
          </AppText>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  advice: { flexDirection: "row", alignItems: "center", gap: space.m },
  // As tall as the hint that it replaces, so that the pieces stay put.
  worn: { alignSelf: "center", marginVertical: -space.xs, backgroundColor: colours.successSoft },
  card: {
    flex: 1,
    minHeight: 240,
    gap: space.m,
    padding: space.l,
    paddingBottom: space.m,
    borderRadius: radii.card,
    backgroundColor: colours.tile,
  },
});
