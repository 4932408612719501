import type { Garment } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useNames } from "../../i18n/useNames";
import { space } from "../../styles/tokens";
import { IconCircle } from "../common/IconCircle";
import { Sticker } from "../common/Sticker";
import { Tile } from "../common/Tile";

type Props = { garment: Garment; size: number; hasAlternatives: boolean; onNext: () => void };

export const MatchTile = ({ garment, size, hasAlternatives, onNext }: Props) => {
  const { t } = useTranslation();
  const { namePiece } = useNames();
  return (
    <Tile
      label={namePiece(garment)}
      accessibilityHint={t("recreate.nextHint")}
      size={size}
      disabled={!hasAlternatives}
      onPress={onNext}
    >
      <Sticker garment={garment} />
      {hasAlternatives && (
        <View style={styles.next}>
          <IconCircle name="autorenew" size={26} />
        </View>
      )}
    </Tile>
  );
};

const styles = StyleSheet.create({
  next: { position: "absolute", end: space.xs, bottom: space.xs },
});
