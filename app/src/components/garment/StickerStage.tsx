import type { Garment } from "@penderie/core";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useNames } from "../../i18n/useNames";
import { colours, radii, space } from "../../styles/tokens";
import { Sticker } from "../common/Sticker";

type Props = { garment: Pick<Garment, "kind" | "colour" | "stickerKey" | "thumbnailKey">; children?: ReactNode };

const SCREEN_HEIGHT_SHARE = 0.39;

/** One sticker, large, at the head of a screen. */
export const StickerStage = ({ garment, children }: Props) => {
  const { namePiece } = useNames();
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.stage, { height: height * SCREEN_HEIGHT_SHARE }]}>
      <View accessible role="img" aria-label={namePiece(garment)} style={styles.sticker}>
        <Sticker isLarge garment={garment} />
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { overflow: "hidden", borderRadius: radii.card, backgroundColor: colours.tile },
  sticker: { flex: 1, padding: space.xl },
});
