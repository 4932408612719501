import { describe, expect, test } from "vitest";
import { ERROR_CODES } from "../contract";
import { CATALOGUES, english } from "./catalogues";
import { LANGUAGES } from "./languages";
import { pieceName } from "./names";
import { translatorFor } from "./translator";

const flatten = (messages, prefix = "") =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const ENGLISH = new Map(flatten(english));
const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;
const COUNT = "{{count, number}}";

const sourceOf = (key) => ENGLISH.get(key.replace(PLURAL_FORM, "_other")) ?? "";
const placeholdersOf = (text) => [...new Set(text.match(/{{.+?}}/g))].sort();

test("every error code has a message", () => {
  expect(ERROR_CODES.filter((code) => !ENGLISH.has(`errors.${code}`))).toEqual([]);
});

test("a translator follows the user's locale, and falls back to English", async () => {
  const coat = { colour: "beige", kind: "trenchCoat" };
  expect(pieceName(await translatorFor("tlh"), coat)).toBe("beige trench coat");
  expect(pieceName(await translatorFor("de-AT"), coat)).toContain("Trenchcoat");
});

test("a piece's name takes its pattern, and leaves out a colour that is in doubt", async () => {
  const [en, fr] = [await translatorFor("en"), await translatorFor("fr")];
  expect(pieceName(en, { kind: "shirt", colour: "dark", pattern: "check" })).toBe("checked dark shirt");
  expect(pieceName(fr, { kind: "skirt", colour: null, pattern: "stripes" })).toBe("jupe à rayures");
});

describe.each(LANGUAGES.filter((language) => language !== "en"))("%s", async (language) => {
  const messages = flatten((await CATALOGUES[language]()).default);
  const plurals = new Intl.PluralRules(language);

  test("has every message in each of its plural forms, and no other", () => {
    const forms = plurals.resolvedOptions().pluralCategories;
    const wanted = new Set(
      [...ENGLISH.keys()].flatMap((key) => forms.map((form) => key.replace(PLURAL_FORM, `_${form}`))),
    );
    const written = new Set(messages.filter(([, text]) => text.trim()).map(([key]) => key));
    expect({
      missing: [...wanted].filter((key) => !written.has(key)),
      unknown: [...written].filter((key) => !wanted.has(key)),
    }).toEqual({ missing: [], unknown: [] });
  });

  test("keeps every placeholder", () => {
    // A form that serves a single number, as in "once", may spell it out.
    const counts = Array.from({ length: 200 }, (_, index) => index + 1);
    const maySpellOut = (key) =>
      PLURAL_FORM.test(key) && counts.filter((count) => key.endsWith(`_${plurals.select(count)}`)).length <= 1;
    const required = (key, text) =>
      placeholdersOf(text)
        .filter((placeholder) => placeholder !== COUNT || !maySpellOut(key))
        .join();
    expect(messages.filter(([key, text]) => required(key, text) !== required(key, sourceOf(key)))).toEqual([]);
  });

  test("has no English sentence left in it", () => {
    expect(messages.filter(([key, text]) => text === sourceOf(key) && /([a-z]+ ){2}[a-z]+/i.test(text))).toEqual([]);
  });
});
