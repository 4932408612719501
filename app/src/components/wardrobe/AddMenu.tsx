import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";
import { useBackButton } from "../../hooks/useBackButton";
import { colours, durations, radii, shadows, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";
import { IconCircle } from "../common/IconCircle";
import { Tappable } from "../common/Tappable";
import { useAddGarments } from "./useAddGarments";

const BUTTON_SIZE = 60;
const OPTION_SIZE = 52;
const OPEN_DEGREES = 135;

/** The room that a list leaves under its last row. */
export const ADD_MENU_CLEARANCE = BUTTON_SIZE + space.xl;

export const AddMenu = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addByCamera, addFromLibrary } = useAddGarments();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  useBackButton(isOpen, close);

  const openness = useDerivedValue(() => withTiming(isOpen ? 1 : 0, { duration: durations.quick }));
  const dim = useAnimatedStyle(() => ({ opacity: openness.get() }));
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${openness.get() * OPEN_DEGREES}deg` }] }));
  const rise = useAnimatedStyle(() => ({
    opacity: openness.get(),
    transform: [{ translateY: (1 - openness.get()) * BUTTON_SIZE }],
  }));

  const options: { icon: IconName; label: string; act: () => void }[] = [
    { icon: "shopping-outline", label: t("purchaseCheck.title"), act: () => navigation.navigate("PurchaseCheck") },
    { icon: "image-multiple", label: t("wardrobe.photos"), act: addFromLibrary },
    { icon: "camera", label: t("wardrobe.camera"), act: addByCamera },
  ];

  return (
    <View accessibilityViewIsModal={isOpen} style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, dim]} />
      {isOpen && <Pressable accessible={false} tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />}
      <Animated.View style={[styles.options, rise]}>
        {isOpen &&
          options.map(({ icon, label, act }) => (
            <Tappable
              key={icon}
              label={label}
              onPress={() => {
                close();
                act();
              }}
              style={styles.option}
            >
              <View style={styles.label}>
                <AppText weight="semiBold">{label}</AppText>
              </View>
              <IconCircle name={icon} size={OPTION_SIZE} fill="accent" />
            </Tappable>
          ))}
      </Animated.View>
      <Tappable
        label={t("wardrobe.add")}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[styles.button, isOpen && styles.buttonOpen]}
      >
        <Animated.View style={turn}>
          <Icon name="plus" size={30} />
        </Animated.View>
      </Tappable>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    alignItems: "flex-end",
    justifyContent: "flex-end",
    gap: space.l,
    padding: space.xl,
    pointerEvents: "box-none",
  },
  scrim: { backgroundColor: colours.scrim, pointerEvents: "none" },
  options: {
    alignItems: "flex-end",
    gap: space.m,
    paddingEnd: (BUTTON_SIZE - OPTION_SIZE) / 2,
    pointerEvents: "box-none",
  },
  option: { flexDirection: "row", alignItems: "center", gap: space.m },
  label: {
    flexShrink: 1,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radii.tag,
    backgroundColor: colours.page,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colours.accent,
    boxShadow: shadows.floating,
  },
  buttonOpen: { backgroundColor: colours.accentSoft },
});
