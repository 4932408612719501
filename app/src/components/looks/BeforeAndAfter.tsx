import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useLocale } from "../../i18n/locale";
import { colours, radii, shadows, sizes, space } from "../../styles/tokens";
import { Adjustable } from "../common/Adjustable";
import { Badge } from "../common/Badge";
import { IconCircle } from "../common/IconCircle";

type Props = {
  width: number;
  /** The earlier picture, which covers what lies beneath from the start edge to the handle. */
  children: ReactNode;
};

const STEP = 0.25;

export const BeforeAndAfter = ({ width, children }: Props) => {
  const { t } = useTranslation();
  const across = useLocale().isRtl ? -width : width;
  const [restingShare, setRestingShare] = useState(0.5);
  const share = useSharedValue(restingShare);

  const drag = Gesture.Pan()
    .minDistance(0)
    .onChange(({ changeX }) => share.set(clamp(share.get() + changeX / across, 0, 1)))
    .onEnd(() => scheduleOnRN(setRestingShare, share.get()));

  const handleStep = (direction: number) => {
    const stepped = clamp(restingShare + direction * STEP, 0, 1);
    setRestingShare(stepped);
    share.set(withTiming(stepped));
  };

  // The opening slides one way and the picture in it the other, so that the picture stands still.
  const opening = useAnimatedStyle(() => ({ transform: [{ translateX: (share.get() - 1) * across }] }));
  const picture = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - share.get()) * across }] }));
  const divider = useAnimatedStyle(() => ({ transform: [{ translateX: (share.get() - 0.5) * across }] }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.opening, opening]}>
        <Animated.View style={[StyleSheet.absoluteFill, picture]}>{children}</Animated.View>
      </Animated.View>

      <Animated.View style={[StyleSheet.absoluteFill, styles.divider, divider]}>
        <View style={styles.line} />
        <Badge label={t("look.before")} style={styles.before} />
        <Badge label={t("look.after")} style={styles.after} />
        <GestureDetector gesture={drag}>
          <Adjustable
            label={t("look.compare")}
            value={Math.round(100 * restingShare)}
            max={100}
            onStep={handleStep}
            style={styles.handle}
          >
            <IconCircle name="unfold-more-vertical" size={sizes.touchTarget} />
          </Adjustable>
        </GestureDetector>
      </Animated.View>
    </>
  );
};

const styles = StyleSheet.create({
  opening: { overflow: "hidden", pointerEvents: "none" },
  divider: { alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
  line: { position: "absolute", width: 2, height: "100%", backgroundColor: colours.page },
  before: { position: "absolute", bottom: space.s, end: "50%", marginEnd: space.s },
  after: { position: "absolute", bottom: space.s, start: "50%", marginStart: space.s },
  handle: { borderRadius: radii.round, boxShadow: shadows.floating },
});
