import { PlusJakartaSans_400Regular } from "@expo-google-fonts/plus-jakarta-sans/400Regular";
import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import type { Language } from "@penderie/core";
import type { TextStyle } from "react-native";

export const FONT_FILES = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
};

const WEIGHTS = {
  regular: { fontFamily: "PlusJakartaSans_400Regular", fontWeight: "400" },
  medium: { fontFamily: "PlusJakartaSans_500Medium", fontWeight: "500" },
  semiBold: { fontFamily: "PlusJakartaSans_600SemiBold", fontWeight: "600" },
  bold: { fontFamily: "PlusJakartaSans_700Bold", fontWeight: "700" },
} as const;
export type Weight = keyof typeof WEIGHTS;

const VARIANTS = {
  display: { fontSize: 32, lineHeight: 40, weight: "bold" },
  title: { fontSize: 24, lineHeight: 30, weight: "bold" },
  heading: { fontSize: 20, lineHeight: 26, weight: "bold" },
  body: { fontSize: 16, lineHeight: 22, weight: "regular" },
  secondary: { fontSize: 14, lineHeight: 20, weight: "regular" },
  caption: { fontSize: 12, lineHeight: 16, weight: "medium" },
} as const;
export type TextVariant = keyof typeof VARIANTS;

/** Plus Jakarta Sans has Latin letters only. */
// prettier-ignore
const OTHER_SCRIPTS = new Set<Language>([
  "ar", "bg", "bn", "el", "fa", "he", "hi", "ja", "ko", "ru", "sr", "ta", "th", "uk", "ur", "zh-Hans", "zh-Hant",
]);

/** Line height over font size that clears the marks above and below Arabic, Indic and Thai letters. */
const TALL_LINE = 1.45;

export const textStyle = (language: Language, variant: TextVariant, weight?: Weight): TextStyle => {
  const { fontSize, lineHeight } = VARIANTS[variant];
  const { fontFamily, fontWeight } = WEIGHTS[weight ?? VARIANTS[variant].weight];
  return OTHER_SCRIPTS.has(language)
    ? { fontSize, lineHeight: Math.round(fontSize * TALL_LINE), fontWeight }
    : { fontSize, lineHeight, fontFamily };
};
