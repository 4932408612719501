import { deviceLocale } from "./i18n";
import { createLocale } from "./locale";

test("the first language that we speak is taken, with its region", () => {
  expect(deviceLocale([{ languageTag: "rm-CH" }, { languageTag: "de-CH" }, { languageTag: "en-US" }])).toBe("de-CH");
  expect(deviceLocale([{ languageTag: "rm-CH" }])).toBe("en");
});

test("dates, times, numbers and capitals are the locale's own", () => {
  expect(createLocale("de-AT").formatDay("2027-01-01")).toBe("1. Jänner");
  expect(createLocale("en-US").formatTime("19:05")).toMatch(/^7:05\sPM$/);
  expect(createLocale("de").formatNumber(2000)).toBe("2.000");
  expect(createLocale("tr").capitalise("ince")).toBe("İnce");
});

test("Persian reads right to left and names the Gregorian month that a recap covers", () => {
  const persian = createLocale("fa-IR");
  expect(persian.isRtl).toBe(true);
  expect(persian.formatMonth("2027-01")).toContain("۲۰۲۷");
});
