import type { TryOn } from "@penderie/core";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colours, radii } from "../../styles/tokens";
import { MediaImage } from "../common/MediaImage";

type Props = { tryOn: TryOn; style?: StyleProp<ViewStyle> };

/** A little narrower than a look, so that filling the frame trims its sides and never the head or the feet. */
export const LOOK_THUMBNAIL_ASPECT = 0.62;

export const LookThumbnail = ({ tryOn, style }: Props) => (
  <View style={[styles.frame, style]}>
    <MediaImage mediaKey={tryOn.imageKey} previewKey={tryOn.thumbnailKey} />
  </View>
);

const styles = StyleSheet.create({
  frame: {
    aspectRatio: LOOK_THUMBNAIL_ASPECT,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colours.tile,
  },
});
