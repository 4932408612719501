import { Image, type ImageProps } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useMediaUri } from "../../services/useMediaUri";
import { durations } from "../../styles/tokens";

type Props = Pick<ImageProps, "contentFit" | "allowDownscaling"> & {
  mediaKey: string | null;
  /** A smaller picture to show until the real one is on the device. */
  previewKey?: string | null;
  /** Left out, the picture is decoration to a screen reader. */
  label?: string;
};

/** Fills its parent. */
export const MediaImage = ({ mediaKey, previewKey, label = "", ...props }: Props) => {
  const uri = useMediaUri(mediaKey);
  const previewUri = useMediaUri(previewKey);
  return (
    <View style={[StyleSheet.absoluteFill, styles.inert]}>
      <Image
        source={uri ?? previewUri}
        accessible={label !== ""}
        accessibilityLabel={label}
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
