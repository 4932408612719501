import type { City, WeatherSnapshot } from "@penderie/core";
import { selectUser } from "../selectors/account";
import { activityChanged } from "../slices/activity";
import type { AppThunk } from "../types";
import { attempt, type Attempt } from "./attempt";

/** After this the day's outfit goes by the season instead. */
const WEATHER_PATIENCE_MS = 2000;

export const fetchWeather =
  (): AppThunk<Promise<WeatherSnapshot | null>> =>
  async (dispatch, getState, { api }) => {
    const { city, lat, lon } = selectUser(getState()) ?? {};
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), WEATHER_PATIENCE_MS);
    const isPlaced = city && typeof lat === "number" && typeof lon === "number";
    const weather = isPlaced
      ? await api.getWeather({ query: { city, lat, lon }, signal: patience.signal }).catch(() => null)
      : null;
    clearTimeout(timer);
    dispatch(activityChanged({ weather }));
    return weather;
  };

export const findCities = (q: string): Attempt<City[]> => attempt((_, __, { api }) => api.findCities({ query: { q } }));

/** Two decimals are about a kilometre: enough to name a city, and not an address. */
export const findNearestCity = (locate: () => Promise<{ latitude: number; longitude: number }>): Attempt<City> =>
  attempt(async (_, __, { api }) => {
    const { latitude, longitude } = await locate();
    return api.nearestCity({ query: { lat: latitude.toFixed(2), lon: longitude.toFixed(2) } });
  });
