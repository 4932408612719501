import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { beforeEach, expect, it } from "vitest";
import { writeMosmix } from "../../dev/server/mosmixSample";
import { ForecastTable } from "@penderie/server/weather/forecastTable";
import { importForecast } from "@penderie/server/weather/importForecast";

const MUENSTER = { lat: 51.97, lon: 7.63 };
const MIDNIGHT_THERE = Date.parse("2023-04-12T22:00:00Z");

let table: ForecastTable;
let file: string;

beforeEach(() => {
  const folder = mkdtempSync(join(tmpdir(), "penderie-"));
  [table, file] = [new ForecastTable(folder), join(folder, "forecast.kmz")];
  return () => {
    table.close();
    rmSync(folder, { recursive: true });
  };
});

/** By default it grows a degree warmer and a per cent wetter each hour. */
const write = ({ elements = {}, ...forecast } = {}) =>
  writeMosmix(file, {
    from: MIDNIGHT_THERE,
    hours: 48,
    stations: [MUENSTER],
    elements: { PPPP: () => 99_700, TTT: (hour) => 273.15 + hour, wwP: (hour) => hour, Neff: () => 10, ...elements },
    ...forecast,
  });

const load = async (forecast?) => {
  await write(forecast);
  return importForecast(table, file, () => {});
};

it("sums up each local day, with the rain from 08:00 to 22:00", async () => {
  expect(await load()).toEqual({ stations: 1, from: "2023-04-13", until: "2023-04-14" });
  expect(table.forecast(MUENSTER, "2023-04-13")).toEqual({ tMin: 0, tMax: 23, precipProb: 22, conditions: "clear" });
  await load({ elements: { wwP: (hour) => 100 - hour } });
  expect(table.forecast(MUENSTER, "2023-04-14")).toEqual({ tMin: 24, tMax: 47, precipProb: 68, conditions: "rain" });
  expect(table.forecast(MUENSTER, "2023-04-15")).toBeNull();
});

it("skips missing values", async () => {
  await load({ elements: { TTT: (hour) => (hour % 2 || hour > 23 ? "-" : 283.15), wwP: () => "-" } });
  expect(table.forecast(MUENSTER, "2023-04-13")).toMatchObject({ tMin: 10, tMax: 10, precipProb: 0 });
  expect(table.forecast(MUENSTER, "2023-04-14")).toBeNull();
});

it("takes the nearest station within 100 km, across the date line too", async () => {
  await load({ stations: [MUENSTER, { lat: -16.7, lon: 179.9 }] });
  await load({ stations: [{ lat: 51.5, lon: 7.45 }], elements: { TTT: () => 303.15 } });
  const highAt = (lat, lon) => table.forecast({ lat, lon }, "2023-04-13")?.tMax;
  expect([highAt(51.8, 7.6), highAt(51.6, 7.5), highAt(52.86, 7.63), highAt(52.88, 7.63)]).toEqual([
    23,
    30,
    23,
    undefined,
  ]);
  expect(highAt(-16.7, -179.9)).toBe(13);
});

it("keeps a whole day's forecast when a later file has only its evening", async () => {
  await load();
  await load({ from: MIDNIGHT_THERE + 17 * 3600_000, elements: { TTT: () => 278.15 } });
  expect(["2023-04-13", "2023-04-14"].map((date) => table.forecast(MUENSTER, date)?.tMax)).toEqual([23, 5]);
});

it.each([
  ["an error page", () => writeFileSync(file, "<html>Not found</html>"), "not a zip file"],
  ["cut short", () => writeFileSync(file, readFileSync(file).subarray(0, 300)), "truncated"],
  ["missing", () => rmSync(file), "no such file"],
  ["in Celsius", () => write({ elements: { TTT: () => 12 } }), 'TTT of station S0 cannot be "12"'],
  ["with decimal commas", () => write({ elements: { TTT: () => "283,15" } }), 'cannot be "283,15"'],
  ["short of values", () => write({ elements: { wwP: (hour) => (hour ? 5 : "") } }), "47 values for 48 time steps"],
  [
    "wrong in its last station",
    () => write({ stations: [MUENSTER, { lat: 95, lon: 0 }], elements: { TTT: () => 300 } }),
    "position of station S1",
  ],
  ["without stations", () => write({ stations: [] }), "no temperatures"],
])("refuses a file that is %s by name, and keeps the old forecast", async (_, damage, cause) => {
  await load();
  await damage();
  await expect(importForecast(table, file, () => {})).rejects.toThrow(
    new RegExp(`forecast.kmz cannot be read.*${cause}`),
  );
  expect(table.forecast(MUENSTER, "2023-04-13")?.tMax).toBe(23);
});
