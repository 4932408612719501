import { createInstance, type i18n, type TFunction } from "i18next";
import { CATALOGUES, english } from "./catalogues";
import { chooseLanguage } from "./languages";

export type Translate = TFunction;

/** Speaks English until it is given another language. */
export const createI18n = (): i18n => {
  const instance = createInstance();
  void instance.init({
    lng: "en",
    fallbackLng: "en",
    resources: { en: { translation: english } },
    initAsync: false,
    // Messages end up as plain text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
};

/** Files the messages under the tag itself, so that numbers follow its region: "de-CH" reads German and writes 1’000. */
export const loadMessages = async (instance: i18n, tag: string): Promise<void> => {
  if (instance.hasResourceBundle(tag, "translation")) return;
  const messages: { default: object } = await CATALOGUES[chooseLanguage([tag])]();
  instance.addResourceBundle(tag, "translation", messages.default);
};

const everyLanguage = createI18n();

/** For writing to many users, each in their language. An unknown locale gets English. */
export const translatorFor = async (locale: string): Promise<Translate> => {
  const language = chooseLanguage([locale]);
  await loadMessages(everyLanguage, language);
  return everyLanguage.getFixedT(language);
};
