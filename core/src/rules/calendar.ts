import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** A day is written YYYY-MM-DD, so days compare as text. */

const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** Making a format takes a hundred times longer than using one. */
const dayFormatOf = (timeZone: string): Intl.DateTimeFormat => {
  const name = timeZone.toLowerCase();
  const format =
    dayFormats.get(name) ??
    new Intl.DateTimeFormat("en-US", { timeZone, year: "numeric", month: "2-digit", day: "2-digit" });
  dayFormats.set(name, format);
  return format;
};

export const isTimeZone = (name: string): boolean => {
  try {
    dayFormatOf(name);
    return true;
  } catch {
    return false;
  }
};

/** The day that a calendar in the time zone shows at that moment. */
export const localDay = (moment: Date | number, timeZone: string): string => {
  const [month, day, year] = dayFormatOf(timeZone).format(moment).split("/");
  return `${year}-${month}-${day}`;
};

export const shiftDay = (day: string, days: number): string => lightFormat(addDays(parseISO(day), days), "yyyy-MM-dd");
