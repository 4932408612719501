import type { Garment } from "@penderie/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useNames } from "../../i18n/useNames";
import { colours, radii, space } from "../../styles/tokens";
import { Sticker } from "../common/Sticker";

type Props = {
  garment: Pick<Garment, "kind" | "colour" | "stickerKey" | "thumbnailKey">;
  minHeight: number;
  children?: ReactNode;
};

/** One sticker, large, at the head of a screen. It takes whatever height the rest leaves. */
export const StickerStage = ({ garment, minHeight, children }: Props) => {
  const { namePiece } = useNames();
  return (
    <View style={[styles.stage, { minHeight }]}>
      <View accessible role="img" aria-label={namePiece(garment)} style={styles.sticker}>
        <Sticker isLarge garment={garment} />
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flexGrow: 1, overflow: "hidden", borderRadius: radii.card, backgroundColor: colours.tile },
  sticker: { flex: 1, padding: space.xl },
});
