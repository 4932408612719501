import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedReaction, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Point, Size } from "../../utils/geometry";

type Zoom = Point & { scale: number };

const WHOLE: Zoom = { x: 0, y: 0, scale: 1 };
const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_POINTS = 48;

/** No edge of the picture comes inside the frame. */
const covering = ({ x, y, scale }: Zoom, frame: Size): Zoom => {
  "worklet";
  const [slackX, slackY] = [((scale - 1) * frame.width) / 2, ((scale - 1) * frame.height) / 2];
  return { x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY), scale };
};

const zoomedAbout = (zoom: Zoom, focus: Point, wantedScale: number, frame: Size): Zoom => {
  "worklet";
  const scale = clamp(wantedScale, 1, MAX_SCALE);
  const [x, y] = [focus.x - frame.width / 2, focus.y - frame.height / 2];
  return covering(
    { x: x + ((zoom.x - x) * scale) / zoom.scale, y: y + ((zoom.y - y) * scale) / zoom.scale, scale },
    frame,
  );
};

/** Pinch, drag and double tap for a picture that fills its frame. A sideways drag of the whole picture is a swipe. */
export const useZoom = (frame: Size, onSwipe: () => void) => {
  const zoom = useSharedValue(WHOLE);
  const [isZoomed, setIsZoomed] = useState(false);
  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (isNow, was) => {
      if (isNow !== was) scheduleOnRN(setIsZoomed, isNow);
    },
  );

  const toggleAbout = (focus: Point) => {
    "worklet";
    zoom.set(withTiming(zoom.get().scale > 1 ? WHOLE : zoomedAbout(WHOLE, focus, DOUBLE_TAP_SCALE, frame)));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(zoomedAbout(zoom.get(), { x: focalX, y: focalY }, zoom.get().scale * scaleChange, frame));
  });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = zoom.get();
      zoom.set(covering({ x: x + changeX, y: y + changeY, scale }, frame));
    });

  const swipe = Gesture.Pan()
    .maxPointers(1)
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete && zoom.get().scale === 1 && Math.abs(translationX) > SWIPE_POINTS) scheduleOnRN(onSwipe);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_POINTS / 2)
    .onEnd(toggleAbout);

  const style = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, drag, swipe, doubleTap),
    style,
    isZoomed,
    /** Zooms to the chest, where most of an outfit's detail is, or back out. */
    toggle: () => toggleAbout({ x: frame.width / 2, y: frame.height / 5 }),
  };
};
