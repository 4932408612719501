import { expect, test } from "vitest";
import { climateOf } from "./climate";

const forecast = (weather) =>
  climateOf({ day: "2027-01-08", lat: 49, weather: { tMin: 12, tMax: 22, precipProb: 0, ...weather } });

test.each([
  [-5, 5],
  [7.4, 5],
  [7.5, 4],
  [14.4, 4],
  [14.5, 3],
  [20, 3],
  [21, 2],
  [26.4, 2],
  [26.5, 1],
  [41, 1],
])("a high of %d °C asks for warmth %d", (tMax, warmth) => expect(forecast({ tMax }).warmth).toBe(warmth));

test.each([
  [{ tMax: 6, precipProb: 70 }, "coldAndRain"],
  [{ tMax: 14 }, "cold"],
  [{ precipProb: 60 }, "rain"],
  [{ tMin: 9.9 }, "chillyMorning"],
  [{ tMin: 10, tMax: 15, precipProb: 59 }, null],
])("%j asks for an outer layer because of %s", (weather, reason) => expect(forecast(weather).outerReason).toBe(reason));

test.each([
  ["2027-12-01", 49, 4],
  ["2027-03-01", 49, 3],
  ["2027-08-31", 49, 2],
  ["2027-01-08", -37, 2],
  ["2027-07-08", -37, 4],
  ["2027-01-08", 1, 1],
  ["2027-01-08", null, 4],
])("without a forecast, %s at latitude %s asks for warmth %d", (day, lat, warmth) => {
  expect(climateOf({ day, lat, weather: null })).toEqual({ warmth, outerReason: warmth === 4 ? "cold" : null });
});
