import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { i18n } from "../../i18n/i18n";
import { LocaleContext } from "../../i18n/locale";
import { useDeviceLocale } from "../../i18n/useDeviceLocale";
import { paperTheme } from "../../styles/themes";
import { FONT_FILES } from "../../styles/typography";
import { ToastHost } from "./ToastHost";

type Props = { children: ReactNode };

/** Everything that a screen expects around it. Its children mount once the fonts and the language are loaded. */
export const UiProvider = ({ children }: Props) => {
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...MaterialCommunityIcons.font });
  const locale = useDeviceLocale();
  if (!locale || !(hasFonts || fontError)) return null;

  return (
    // A phone mirrors by its first language, which may not be the one that we speak, and only when the app starts.
    <GestureHandlerRootView style={{ flex: 1, direction: locale.isRtl ? "rtl" : "ltr" }}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <LocaleContext value={locale}>
            <PaperProvider theme={paperTheme}>
              <StatusBar style="dark" />
              {children}
              <ToastHost />
            </PaperProvider>
          </LocaleContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
