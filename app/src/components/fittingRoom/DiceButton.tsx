import { climateOf } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useDayAndWeather } from "../../hooks/useDayAndWeather";
import { useOpenTab } from "../../navigation/useOpenTab";
import { haptics } from "../../services/haptics";
import { fetchWeather, rollDice, useAppDispatch, useAppSelector } from "../../store";
import { Icon } from "../common/Icon";
import { Tappable } from "../common/Tappable";
import { showToast } from "../common/toast";
import { weatherAdvice } from "../today/advice";
import { describeMissing } from "./describeMissing";

type Props = {
  /** Gets what the user should know about the roll, if anything. */
  onRolled: (remark: string | undefined) => void;
  style: StyleProp<ViewStyle>;
};

export const DiceButton = ({ onRolled, style }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const { day, lat, weather } = useDayAndWeather();
  const isOuterLocked = useAppSelector((state) => state.fittingRoom.lockedRows.includes("outer"));
  const halfTurns = useSharedValue(0);
  const tumble = useAnimatedStyle(() => ({ transform: [{ rotate: `${halfTurns.get() * 180}deg` }] }));

  const handlePress = async () => {
    haptics.tap();
    halfTurns.set(withSpring(Math.round(halfTurns.get()) + 1));
    const forecast = weather === undefined ? await dispatch(fetchWeather()) : weather;
    const climate = climateOf({ day, lat, weather: forecast });
    const roll = dispatch(rollDice(climate));

    if (!roll.isPossible) {
      showToast(describeMissing(t, roll.missing), {
        action: { label: t("tabs.Wardrobe"), onPress: () => openTab("Wardrobe") },
      });
    } else if (roll.lacksOuter) onRolled(t("advice.noOuter"));
    else if (roll.stretched.length > 0) onRolled(t("advice.nearest"));
    else onRolled(isOuterLocked ? undefined : t(`advice.${weatherAdvice(climate, forecast !== null)}`));
  };

  return (
    <Tappable label={t("dice.roll")} onPress={handlePress} style={[styles.button, style]}>
      <Animated.View style={tumble}>
        <Icon name="dice-5" />
      </Animated.View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
