import { expect, it } from "vitest";
import { isTimeZone, localDay, shiftDay } from "./calendar";

it.each([
  ["2025-06-01T18:14:59Z", "Asia/Kathmandu", "2025-06-01"],
  ["2025-06-01T18:15:00Z", "Asia/Kathmandu", "2025-06-02"],
  ["2025-12-31T11:00:00Z", "Pacific/Auckland", "2026-01-01"],
  ["2025-01-01T07:59:00Z", "America/Los_Angeles", "2024-12-31"],
])("%s in %s is on %s", (moment, timeZone, day) => expect(localDay(new Date(moment), timeZone)).toBe(day));

it("shifts days across months and leap years", () => {
  expect([shiftDay("2024-02-28", 1), shiftDay("2025-01-01", -1)]).toEqual(["2024-02-29", "2024-12-31"]);
});

it("knows a time zone from other text", () => {
  expect(["Europe/Paris", "UTC", "Paris", ""].map(isTimeZone)).toEqual([true, true, false, false]);
});
