import { Image, type ImageProps } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useMediaUri } from "../../hooks/useMediaUri";
import { durations } from "../../styles/tokens";

type Props = Pick<ImageProps, "contentFit" | "allowDownscaling"> & {
  mediaKey: string | null;
  /** A smaller picture to show until the real one is on the device. */
  previewKey?: string | null;
};

/** Fills its parent, which names it to screen readers. */
export const MediaImage = ({ mediaKey, previewKey, ...props }: Props) => {
  const uri = useMediaUri(mediaKey);
  const previewUri = useMediaUri(previewKey);
  return (
    <View style={[StyleSheet.absoluteFill, styles.inert]}>
      <Image
        source={uri ?? previewUri}
        accessibilityLabel=""
        cachePolicy="memory"
        transition={durations.quick}
        style={StyleSheet.absoluteFill}
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // A picture that takes the pointer is dragged by it instead of swiped.
  inert: { pointerEvents: "none" },
});
