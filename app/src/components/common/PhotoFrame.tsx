import { Image } from "expo-image";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useImageSize } from "../../hooks/useImageSize";
import { colours, radii } from "../../styles/tokens";
import { frameWithin } from "../../utils/geometry";
import { Measured } from "./Measured";
import { Sweep } from "./Sweep";

type Props = { uri: string | undefined; label: string; isBusy?: boolean };

const LEAST_SCREEN_SHARE = 0.28;

/** Shows a photo in its own shape. It is not cached, because two pictures shared into the app may have one URI. */
export const PhotoFrame = ({ uri, label, isBusy }: Props) => {
  const photo = useImageSize(uri);
  const { height } = useWindowDimensions();
  return (
    <Measured style={{ minHeight: LEAST_SCREEN_SHARE * height }}>
      {(room) => (
        <View style={[styles.frame, photo ? frameWithin(photo.width / photo.height, room) : room]}>
          {photo && (
            <Image
              source={uri}
              accessible
              accessibilityLabel={label}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          )}
          {isBusy && <Sweep />}
        </View>
      )}
    </Measured>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radii.card, backgroundColor: colours.tile },
});
