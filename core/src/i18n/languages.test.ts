import { expect, test } from "vitest";
import { chooseLanguage, LANGUAGES } from "./languages";

test("there are 45 languages", () => expect(LANGUAGES).toHaveLength(45));

test.each([
  [["de-AT"], "de"],
  [["pt_BR"], "pt"],
  [["zh-TW"], "zh-Hant"],
  [["zh-Hant-US"], "zh-Hant"],
  [["zh-Hans-HK"], "zh-Hans"],
  [["zh"], "zh-Hans"],
  [["no"], "nb"],
  [["iw-IL"], "he"],
  [["fil-PH"], "fil"],
  [["gsw-CH", "fr-CH", "en"], "fr"],
  [["constructor", ""], "en"],
  [[], "en"],
])("a device with %j gets %s", (tags, language) => expect(chooseLanguage(tags)).toBe(language));
