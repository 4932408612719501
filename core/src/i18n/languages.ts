import { CATALOGUES } from "./catalogues";

export type Language = keyof typeof CATALOGUES;
export const LANGUAGES = Object.keys(CATALOGUES) as Language[];

/** Older or wider codes that devices still report. */
const ALIASES = new Map([
  ["no", "nb"],
  ["nn", "nb"],
  ["iw", "he"],
  ["in", "id"],
  ["tl", "fil"],
]);
const TRADITIONAL_CHINESE = ["hant", "tw", "hk", "mo"];

/** The language that serves a BCP 47 tag, if there is one. */
export const languageOf = (tag: string): Language | undefined => {
  const [code = "", ...subtags] = tag.trim().toLowerCase().split(/[-_]/);
  if (code !== "zh") return LANGUAGES.find((language) => language === (ALIASES.get(code) ?? code));

  const isTraditional = !subtags.includes("hans") && subtags.some((subtag) => TRADITIONAL_CHINESE.includes(subtag));
  return isTraditional ? "zh-Hant" : "zh-Hans";
};

/** The first language of a device's list that we speak. */
export const chooseLanguage = (tags: readonly string[]): Language => tags.map(languageOf).find(Boolean) ?? "en";
