import { chooseLanguage, type Language } from "@penderie/core";
import { createContext, use } from "react";

const RIGHT_TO_LEFT: Language[] = ["ar", "fa", "he", "ur"];

/** How one locale writes. Days are "YYYY-MM-DD", months "YYYY-MM" and times "HH:mm", all in the user's zone already. */
export const createLocale = (tag: string) => {
  const language = chooseLanguage([tag]);
  const numbers = new Intl.NumberFormat(tag);

  // Wears and recaps go by Gregorian months, also where the locale's first calendar is another.
  const dates = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    return (iso: string) => {
      format ??= new Intl.DateTimeFormat(tag, { ...options, calendar: "gregory", timeZone: "UTC" });
      return format.format(new Date(iso));
    };
  };
  const clock = dates({ timeStyle: "short" });

  return {
    tag,
    language,
    isRtl: RIGHT_TO_LEFT.includes(language),
    capitalise: (text: string) => text.charAt(0).toLocaleUpperCase(tag) + text.slice(1),
    formatNumber: (value: number) => numbers.format(value),
    formatPercent: (percent: number) => (percent / 100).toLocaleString(tag, { style: "percent" }),
    formatDay: dates({ day: "numeric", month: "long" }),
    formatFullDay: dates({ weekday: "long", day: "numeric", month: "long" }),
    formatWeekdayLetter: dates({ weekday: "narrow" }),
    formatMonth: dates({ month: "long", year: "numeric" }),
    formatTime: (time: string) => clock(`2000-01-01T${time}:00Z`),
  };
};

export type Locale = ReturnType<typeof createLocale>;

export const LocaleContext = createContext(createLocale("en"));

export const useLocale = (): Locale => use(LocaleContext);
