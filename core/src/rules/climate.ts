import type { WeatherSnapshot } from "../contract";

export type Forecast = Pick<WeatherSnapshot, "tMin" | "tMax" | "precipProb">;

export type OuterReason = "coldAndRain" | "cold" | "rain" | "chillyMorning";

/** What a day asks of an outfit: a warmth from 1 to 5, and an outer layer where there is a reason for one. */
export type Climate = { warmth: number; outerReason: OuterReason | null };

/** °C at which the day's high asks for one step less warmth. */
const WARMTH_STEPS = [8, 15, 21, 27];
const COLD_WARMTH = 4;
const RAIN_PERCENT = 60;
const CHILLY_MORNING_CELSIUS = 10;
const TROPICS_DEGREES = 23.44;
const NORTHERN_WARMTH_BY_MONTH = [4, 4, 3, 3, 3, 2, 2, 2, 3, 3, 3, 4];

const forecastClimate = ({ tMin, tMax, precipProb }: Forecast): Climate => {
  const warmth = 1 + WARMTH_STEPS.filter((step) => Math.round(tMax) < step).length;
  const isWet = precipProb >= RAIN_PERCENT;

  if (warmth >= COLD_WARMTH) return { warmth, outerReason: isWet ? "coldAndRain" : "cold" };
  if (isWet) return { warmth, outerReason: "rain" };
  return { warmth, outerReason: tMin < CHILLY_MORNING_CELSIUS ? "chillyMorning" : null };
};

const seasonClimate = (day: string, lat: number | null): Climate => {
  if (lat !== null && Math.abs(lat) <= TROPICS_DEGREES) return { warmth: 1, outerReason: null };

  const isSouthern = lat !== null && lat < 0;
  const warmth = NORTHERN_WARMTH_BY_MONTH[(new Date(day).getUTCMonth() + (isSouthern ? 6 : 0)) % 12];
  return { warmth, outerReason: warmth >= COLD_WARMTH ? "cold" : null };
};

export type DayAndPlace = { day: string; lat: number | null; weather: Forecast | null };

/** Without a forecast it goes by the season. */
export const climateOf = ({ day, lat, weather }: DayAndPlace): Climate =>
  weather ? forecastClimate(weather) : seasonClimate(day, lat);
