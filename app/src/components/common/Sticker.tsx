import type { Garment } from "@penderie/core";
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { MediaImage } from "./MediaImage";

type Props = {
  garment: Pick<Garment, "stickerKey" | "thumbnailKey">;
  /** Loads the full picture rather than the thumbnail. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Sticker = ({ garment, isLarge, style = styles.fill }: Props) => (
  <View shouldRasterizeIOS style={[styles.shadow, style]}>
    {/* A new picture for each piece: in a quick run of changes, a cross-fade can end on an earlier one. */}
    <MediaImage
      key={garment.thumbnailKey}
      mediaKey={isLarge ? garment.stickerKey : null}
      previewKey={garment.thumbnailKey}
      contentFit="contain"
    />
  </View>
);

const SHADOW = "rgba(60, 48, 24, 0.28)";

const styles = StyleSheet.create({
  fill: { flex: 1, alignSelf: "stretch" },
  // Follows the outline, which lifts white cloth off the beige tile. iOS has no drop-shadow filter.
  shadow: Platform.select<ViewStyle>({
    ios: { shadowColor: SHADOW, shadowOpacity: 1, shadowRadius: 1.5, shadowOffset: { width: 0, height: 1 } },
    default: { filter: `drop-shadow(0 1px 1.5px ${SHADOW})` },
  }),
});
