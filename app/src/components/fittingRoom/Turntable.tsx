import { memo, useCallback, type ComponentType } from "react";
import { I18nManager, StyleSheet } from "react-native";
import { interpolate, type SharedValue } from "react-native-reanimated";
import { Carousel, type CarouselPanGesture } from "react-native-reanimated-carousel";
import type { Size } from "../../utils/geometry";

type Props = {
  size: Size;
  /** Points that it has turned by, falling as it turns forwards. */
  offset: SharedValue<number>;
  Content: ComponentType<{ place: number }>;
};

/** Three in view, and one waiting on either side. */
export const PLACES = [0, 1, 2, 3, 4];
export const PLACES_IN_VIEW = 3;
/** The carousel mirrors its swipes where the system is right-to-left, and leaves mirroring a custom layout to us. */
export const SYSTEM_SIGN = I18nManager.isRTL ? -1 : 1;
export const SETTLE = { duration: 280, dampingRatio: 1 };

/** Neighbours sink a few points, which clears the row's name and its lock. */
const NEIGHBOUR = { scale: 0.68, opacity: 0.45, sink: 7 };
export const SWIPE_SLOP = 10;
/** A flick moves one place, and a hard fling a few. */
const COAST_SECONDS = 0.08;

const leaveScrollingAlone = (swipe: CarouselPanGesture) => {
  swipe.config.touchAction = "pan-y";
  swipe.activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP]).failOffsetY([-SWIPE_SLOP, SWIPE_SLOP]);
};

/** A loop of five places that a swipe turns. It renders once; only what lies on the places changes. */
export const Turntable = memo(({ size, offset, Content }: Props) => {
  const placeWidth = size.width / PLACES_IN_VIEW;

  const arrange = useCallback(
    (fromMiddle: number) => {
      "worklet";
      const distance = Math.min(1, Math.abs(fromMiddle));
      return {
        opacity: interpolate(distance, [0, 1], [1, NEIGHBOUR.opacity]),
        transform: [
          { translateX: fromMiddle * placeWidth * SYSTEM_SIGN },
          { translateY: distance * NEIGHBOUR.sink },
          { scale: interpolate(distance, [0, 1], [1, NEIGHBOUR.scale]) },
        ],
      };
    },
    [placeWidth],
  );

  return (
    <Carousel
      loop
      data={PLACES}
      itemSize={placeWidth}
      scrollOffsetValue={offset}
      snapMode="nearest"
      snapMomentum={COAST_SECONDS}
      animation={{ type: "spring", ...SETTLE }}
      itemAnimation={arrange}
      onConfigurePanGesture={leaveScrollingAlone}
      style={size}
      contentContainerStyle={styles.track}
      renderItem={({ item }) => <Content place={item} />}
    />
  );
});
Turntable.displayName = "Turntable";

const styles = StyleSheet.create({
  track: { justifyContent: "center" },
});
