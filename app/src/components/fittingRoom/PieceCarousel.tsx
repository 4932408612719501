import type { Garment } from "@penderie/core";
import { useCallback, useEffect, useRef, useState } from "react";
import { I18nManager, Pressable, StyleSheet, View } from "react-native";
import { interpolate, useSharedValue } from "react-native-reanimated";
import { Carousel, type CarouselPanGesture, type CarouselRef } from "react-native-reanimated-carousel";
import { colours, radii, space } from "../../styles/tokens";
import type { Size } from "../../utils/geometry";
import { Icon } from "../common/Icon";
import { Sticker } from "../common/Sticker";

type Props = {
  /** Null is the "none" slot. */
  slots: (Garment | null)[];
  index: number;
  size: Size;
  onChange: (index: number) => void;
  onPressChosen: () => void;
};

const SLOTS_IN_VIEW = 3;
/** Neighbours sink a few points, which clears the row's name and its lock. */
const NEIGHBOUR = { scale: 0.68, opacity: 0.45, sink: 7 };
/** Spinning through a longer row would draw every piece on the way, so it jumps instead. */
const LONGEST_SPIN = 5;
const SWIPE_SLOP = 10;
/** A flick moves one piece, and a hard fling a few. */
const COAST_SECONDS = 0.08;
/** The carousel mirrors its swipes for right-to-left, and leaves mirroring a custom layout to us. */
const READING_SIGN = I18nManager.isRTL ? -1 : 1;
const SNAP = { type: "spring", duration: 280, dampingRatio: 1 } as const;

export const PieceCarousel = ({ slots, index, size, onChange, onPressChosen }: Props) => {
  const carousel = useRef<CarouselRef>(null);
  const [restingIndex, setRestingIndex] = useState(index);
  const isSwiping = useSharedValue(false);
  // A swipe with a mouse ends in a click.
  const isTap = useSharedValue(true);
  const slotWidth = size.width / SLOTS_IN_VIEW;

  // Follows a choice made elsewhere: by the dice, a tap or a screen reader.
  useEffect(() => {
    const distance = Math.abs(index - restingIndex);
    if (distance === 0) return;
    isSwiping.set(false);
    carousel.current?.scrollTo({ index, animated: Math.min(distance, slots.length - distance) <= LONGEST_SPIN });
  }, [index, restingIndex, slots.length, isSwiping]);

  const handleSnap = (snapped: number) => {
    setRestingIndex(snapped);
    if (isSwiping.get()) onChange(snapped);
    isSwiping.set(false);
  };

  const handlePress = (pressed: number) => {
    if (!isTap.get()) return;
    if (pressed === index) onPressChosen();
    else onChange(pressed);
  };

  const configureSwipe = useCallback(
    (swipe: CarouselPanGesture) => {
      swipe.config.touchAction = "pan-y";
      swipe.activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP]).failOffsetY([-SWIPE_SLOP, SWIPE_SLOP]);
      swipe.onBegin(() => {
        "worklet";
        isTap.set(true);
      });
      swipe.onStart(() => {
        "worklet";
        isTap.set(false);
        isSwiping.set(true);
      });
    },
    [isSwiping, isTap],
  );

  const placeSlot = useCallback(
    (offset: number) => {
      "worklet";
      const distance = Math.min(1, Math.abs(offset));
      return {
        opacity: interpolate(distance, [0, 1], [1, NEIGHBOUR.opacity]),
        transform: [
          { translateX: offset * slotWidth * READING_SIGN },
          { translateY: distance * NEIGHBOUR.sink },
          { scale: interpolate(distance, [0, 1], [1, NEIGHBOUR.scale]) },
        ],
      };
    },
    [slotWidth],
  );

  return (
    <Carousel
      ref={carousel}
      data={slots}
      defaultIndex={index}
      loop
      snapMode="nearest"
      snapMomentum={COAST_SECONDS}
      itemSize={slotWidth}
      renderWindowSize={SLOTS_IN_VIEW + 1}
      animation={SNAP}
      itemAnimation={placeSlot}
      onConfigurePanGesture={configureSwipe}
      onSnapToItem={handleSnap}
      style={size}
      contentContainerStyle={styles.track}
      renderItem={({ item, index: slotIndex }) => (
        <Pressable accessible={false} tabIndex={-1} onPress={() => handlePress(slotIndex)} style={styles.slot}>
          {item ? (
            <Sticker garment={item} />
          ) : (
            <View style={styles.none}>
              <Icon name="minus" size={18} colour="textSecondary" />
            </View>
          )}
        </Pressable>
      )}
    />
  );
};

const styles = StyleSheet.create({
  track: { justifyContent: "center" },
  slot: { flex: 1, alignItems: "center", justifyContent: "center", paddingVertical: space.xs },
  none: {
    padding: space.s,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colours.textSecondary,
    borderRadius: radii.round,
  },
});
