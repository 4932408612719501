import { shiftMonth, weeksOf } from "./months";

test("months step across the new year", () => {
  expect(shiftMonth("2027-01", -1)).toBe("2026-12");
  expect(shiftMonth("2026-12", 1)).toBe("2027-01");
});

test.each([
  ["2027-02", 1, "2027-02-01", "2027-02-28"],
  ["2027-01", 0, "2026-12-27", "2027-02-06"],
  ["2028-02", 6, "2028-01-29", "2028-03-03"],
])("the weeks of %s that start on weekday %d run from %s to %s", (month, firstWeekday, first, last) => {
  const days = weeksOf(month, firstWeekday).flat();
  expect([days[0], days.at(-1)]).toEqual([first, last]);
});
