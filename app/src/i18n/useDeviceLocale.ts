import { useLocales } from "expo-localization";
import { useEffect, useState } from "react";
import { deviceLocale, switchLocale } from "./i18n";
import { createLocale, type Locale } from "./locale";

/** Undefined until its messages are loaded. Android can change language while the app runs. */
export const useDeviceLocale = (): Locale | undefined => {
  const tag = deviceLocale(useLocales());
  const [locale, setLocale] = useState<Locale>();

  useEffect(() => {
    void switchLocale(tag).then(() => setLocale(createLocale(tag)));
  }, [tag]);

  return locale;
};
