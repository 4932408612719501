import { localDay } from "@penderie/core";
import { getUser } from "../accounts/users";
import { ApiError } from "../http/apiError";
import type { FeatureRoutes } from "../http/registerRoutes";
import { weatherOn } from "./snapshot";

export const weatherRoutes = {
  getWeather: (context, { userId, query }) => {
    const weather = weatherOn(context, query.date ?? localDay(Date.now(), getUser(context, userId).timeZone), query);
    if (!weather) throw new ApiError("weatherUnavailable");
    return weather;
  },
} satisfies FeatureRoutes;
