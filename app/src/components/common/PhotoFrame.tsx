import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { useImageSize } from "../../hooks/useImageSize";
import { colours, radii } from "../../styles/tokens";
import type { Size } from "../../utils/geometry";
import { Measured } from "./Measured";
import { Sweep } from "./Sweep";

type Props = { uri: string | undefined; label: string; isBusy?: boolean };

const MAX_SIDE_TRIM = 0.25;
/** Too little to reach a head or feet, and it spares the photo a sliver of blur down each side. */
const MAX_HEIGHT_TRIM = 0.04;

const canFill = (frame: Size, photo: Size) => {
  const trim = 1 - (frame.width * photo.height) / (frame.height * photo.width);
  return trim >= -MAX_HEIGHT_TRIM && trim <= MAX_SIDE_TRIM;
};

/** Shows a photo of any shape from top to bottom. Where it cannot fill the frame, a blurred copy does. */
export const PhotoFrame = ({ uri, label, isBusy }: Props) => {
  const photo = useImageSize(uri);
  return (
    <Measured style={styles.frame}>
      {(frame) => (
        <>
          <Image
            source={uri}
            accessibilityLabel=""
            cachePolicy="memory"
            blurRadius={30}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
          {photo && (
            <Image
              source={uri}
              accessible
              accessibilityLabel={label}
              cachePolicy="memory"
              contentFit={canFill(frame, photo) ? "cover" : "contain"}
              style={frame}
            />
          )}
          {isBusy && <Sweep />}
        </>
      )}
    </Measured>
  );
};

const styles = StyleSheet.create({
  frame: { minHeight: 240, overflow: "hidden", borderRadius: radii.card, backgroundColor: colours.tile },
  backdrop: { opacity: 0.6, transform: [{ scale: 1.3 }] },
});
