import type { DayForecast, Weather } from "@penderie/server/ports";
import type { Switches } from "./devRoutes";

const FORECASTS: Record<Switches["weather"], DayForecast | null> = {
  mild: { tMin: 11, tMax: 18, precipProb: 10, conditions: "partlyCloudy" },
  coldAndWet: { tMin: 2, tMax: 6, precipProb: 70, conditions: "rain" },
  hot: { tMin: 21, tMax: 31, precipProb: 0, conditions: "clear" },
  unavailable: null,
};

export const fixedWeather = (switches: Switches): Weather => ({ forecast: () => FORECASTS[switches.weather] });
