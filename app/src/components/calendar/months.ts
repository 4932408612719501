import { shiftDay } from "@penderie/core";
import type { Day } from "date-fns";
// One import a function, because the bundler would keep the whole library.
import { addMonths } from "date-fns/addMonths";
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

export const shiftMonth = (month: string, months: number): string =>
  lightFormat(addMonths(parseISO(month), months), "yyyy-MM");

/** The whole weeks that cover a month. Weekdays count from Sunday as 0. */
export const weeksOf = (month: string, firstWeekday: number): string[][] => {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: firstWeekday as Day }).map((first) =>
    Array.from({ length: 7 }, (_, weekday) => shiftDay(lightFormat(first, "yyyy-MM-dd"), weekday)),
  );
};
