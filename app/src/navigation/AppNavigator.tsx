import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { AccountSheets } from "../components/account/AccountSheets";
import { useAppEffects } from "../hooks/effects/useAppEffects";
import { useLocale } from "../i18n/locale";
import { selectStage, useAppSelector } from "../store";
import { navigationTheme } from "../styles/themes";
import type { RootRoutes } from "../types/navigation";
import { OnboardingNavigator } from "./OnboardingNavigator";
import { RootStack } from "./RootStack";

// The splash stays until the cache has been read, so that nobody sees an empty wardrobe flash by.
void SplashScreen.preventAutoHideAsync();

export const AppNavigator = () => {
  const navigation = useNavigationContainerRef<RootRoutes>();
  const direction = useLocale().isRtl ? "rtl" : "ltr";
  const stage = useAppSelector(selectStage);
  useAppEffects(navigation);
  if (stage === "loading") return null;

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      direction={direction}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      {stage === "app" ? <RootStack /> : <OnboardingNavigator />}
      <AccountSheets />
    </NavigationContainer>
  );
};
