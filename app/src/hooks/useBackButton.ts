import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While a mode is on, Android's back button ends the mode instead of leaving the screen. */
export const useBackButton = (isModeOn: boolean, onBack: () => void): void => {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== "android" || !isModeOn || !isFocused) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isModeOn, isFocused, onBack]);
};
