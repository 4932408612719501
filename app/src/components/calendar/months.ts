import { monthOf, shiftDay } from "@penderie/core";

export const shiftMonth = (month: string, months: number): string => {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + months);
  return monthOf(date.toISOString());
};

/** The whole weeks that cover a month. Weekdays count from Sunday as 0. */
export const weeksOf = (month: string, firstWeekday: number): string[][] => {
  const first = `${month}-01`;
  const weeks = [];
  for (
    let start = shiftDay(first, -((new Date(first).getUTCDay() - firstWeekday + 7) % 7));
    monthOf(start) <= month;
    start = shiftDay(start, 7)
  ) {
    weeks.push(Array.from({ length: 7 }, (_, weekday) => shiftDay(start, weekday)));
  }
  return weeks;
};
