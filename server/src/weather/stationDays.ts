import { tzOffset } from "@date-fns/tz";
import timeZoneAt from "@photostructure/tz-lookup";
import type { DayForecast, Position } from "../ports";
import { MINUTE } from "../time";
import type { Reading, Station } from "./mosmix";

export type StationDay = Position & DayForecast & { date: string; hours: number };

type LocalTime = { date: string; clock: string };

const ZERO_CELSIUS_IN_KELVIN = 273.15;
/** Rain and cloud count only while people are out. */
const OUT_AND_ABOUT = { from: "08:00", until: "22:00" };
/** Less than this says too little about the day's high and low. */
const FEWEST_HOURS = 6;
const WET_PERCENT = 50;
/** Up to this high, what falls is snow. */
const SNOW_CELSIUS = 2;
const CLOUD_PERCENT = { clear: 30, partlyCloudy: 70 };

const celsius = (kelvin: number): number => Math.round((kelvin - ZERO_CELSIUS_IN_KELVIN) * 10) / 10;

const known = (values: (number | null)[]): number[] => values.filter((value) => value !== null);

const conditionsOf = (tMax: number, precipProb: number, cloudCovers: number[]): DayForecast["conditions"] => {
  if (precipProb >= WET_PERCENT) return tMax <= SNOW_CELSIUS ? "snow" : "rain";
  if (cloudCovers.length === 0) return "partlyCloudy";
  const cloud = cloudCovers.reduce((sum, cover) => sum + cover) / cloudCovers.length;
  if (cloud < CLOUD_PERCENT.clear) return "clear";
  return cloud < CLOUD_PERCENT.partlyCloudy ? "partlyCloudy" : "cloudy";
};

const summarise = (readings: (Reading & LocalTime)[]): DayForecast & { hours: number } => {
  const temperatures = known(readings.map(({ kelvin }) => kelvin)).map(celsius);
  const daytime = readings.filter(({ clock }) => clock >= OUT_AND_ABOUT.from && clock <= OUT_AND_ABOUT.until);
  const precipProb = Math.max(0, ...known(daytime.map(({ rainPercent }) => rainPercent)));
  const tMax = Math.max(...temperatures);
  const conditions = conditionsOf(tMax, precipProb, known(daytime.map(({ cloudPercent }) => cloudPercent)));
  return { tMin: Math.min(...temperatures), tMax, precipProb, conditions, hours: temperatures.length };
};

const localTime = (time: Date, timeZone: string): LocalTime => {
  const wallClock = new Date(time.getTime() + tzOffset(timeZone, time) * MINUTE).toISOString();
  return { date: wallClock.slice(0, 10), clock: wallClock.slice(11, 16) };
};

/** Makes a function that sums up a station's hours by its local day. All stations of a file share their hours. */
export const createDaySummariser = (): ((station: Station) => StationDay[]) => {
  const timesByZone = new Map<string, LocalTime[]>();
  return ({ lat, lon, readings }) => {
    const timeZone = timeZoneAt(lat, lon);
    const times = timesByZone.get(timeZone) ?? readings.map(({ time }) => localTime(time, timeZone));
    timesByZone.set(timeZone, times);
    const local = readings.map((reading, index) => ({ ...reading, ...times[index] }));
    return [...new Set(times.map(({ date }) => date))]
      .map((date) => ({ date, lat, lon, ...summarise(local.filter((reading) => reading.date === date)) }))
      .filter(({ hours }) => hours >= FEWEST_HOURS);
  };
};
