import { localDay } from "@penderie/core";
import { getUser } from "../accounts/users";
import { loadGazetteer } from "../cities/gazetteer";
import { findCities } from "../cities/search";
import { ApiError } from "../http/apiError";
import type { FeatureRoutes } from "../http/registerRoutes";
import { weatherOn } from "./snapshot";

export const weatherRoutes = {
  getWeather: async (context, { userId, query }) => {
    const { lat, lon, city, date = localDay(Date.now(), getUser(context, userId).timeZone) } = query;
    const position =
      lat === undefined || lon === undefined ? findCities(await loadGazetteer(), city).at(0) : { lat, lon };
    const weather = position && weatherOn(context, date, { ...position, city });
    if (!weather) throw new ApiError("weatherUnavailable");
    return weather;
  },
} satisfies FeatureRoutes;
