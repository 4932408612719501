import { Image } from "expo-image";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colours, radii } from "../../styles/tokens";
import { Sweep } from "./Sweep";

type Props = { uri: string | undefined; label: string; isBusy?: boolean; style?: StyleProp<ViewStyle> };

/** Shows the whole of a photo of any shape, over a blurred copy that fills the frame. */
export const PhotoFrame = ({ uri, label, isBusy, style }: Props) => (
  <View style={[styles.frame, style]}>
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      blurRadius={30}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    />
    <Image
      source={uri}
      accessible
      accessibilityLabel={label}
      cachePolicy="memory"
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
    {isBusy && <Sweep />}
  </View>
);

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 240, overflow: "hidden", borderRadius: radii.card, backgroundColor: colours.tile },
  backdrop: { opacity: 0.6, transform: [{ scale: 1.3 }] },
});
