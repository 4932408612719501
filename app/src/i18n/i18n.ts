// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { createI18n, languageOf, loadMessages } from "@penderie/core";
import { getLocales } from "expo-localization";

/** Components use `useTranslation()`; this is for notifications and toasts raised outside them. */
export const i18n = createI18n();

/** The first tag in the device's list of languages that we speak. */
export const deviceLocale = (locales = getLocales()): string =>
  locales.map(({ languageTag }) => languageTag).find(languageOf) ?? "en";

export const switchLocale = async (tag: string): Promise<void> => {
  await loadMessages(i18n, tag);
  await i18n.changeLanguage(tag);
};
