import type { TryOn } from "@penderie/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { colours, radii, space } from "../../styles/tokens";
import type { Size } from "../../utils/geometry";
import { IconButton } from "../common/IconButton";
import { MediaImage } from "../common/MediaImage";
import { BeforeAndAfter } from "./BeforeAndAfter";
import { useZoom } from "./useZoom";

type Props = {
  picture: Pick<TryOn, "imageKey" | "refinedKey">;

  frame: Size;
  isComparing: boolean;
  onSwipe: () => void;
  /** Laid over the picture. Its lower corners must stay clear for the pieces that are shown beside the figure. */
  children: ReactNode;
};

export const LookPicture = ({ picture: { imageKey, refinedKey }, frame, isComparing, onSwipe, children }: Props) => {
  const { t } = useTranslation();
  const zoom = useZoom(frame, onSwipe);

  return (
    <View style={[styles.frame, frame]}>
      <GestureDetector gesture={zoom.gesture}>
        <View accessible role="img" aria-label={t("look.title")} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, zoom.style]}>
            <MediaImage mediaKey={refinedKey} previewKey={imageKey} allowDownscaling={false} />
          </Animated.View>
        </View>
      </GestureDetector>
      {isComparing && (
        <BeforeAndAfter width={frame.width}>
          <Animated.View style={[StyleSheet.absoluteFill, zoom.style]}>
            <MediaImage mediaKey={imageKey} allowDownscaling={false} />
          </Animated.View>
        </BeforeAndAfter>
      )}
      <IconButton
        icon={zoom.isZoomed ? "magnify-minus-outline" : "magnify-plus-outline"}
        fill="page"
        label={t(zoom.isZoomed ? "common.zoomOut" : "common.zoomIn")}
        onPress={zoom.toggle}
        style={styles.zoom}
      />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radii.card, backgroundColor: colours.tile },
  zoom: { position: "absolute", end: space.s, top: space.s },
});
