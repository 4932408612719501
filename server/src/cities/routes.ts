import { chooseLanguage, type City } from "@penderie/core";
import { getUser } from "../accounts/users";
import type { FeatureRoutes } from "../http/registerRoutes";
import { loadGazetteer, type Place } from "./gazetteer";
import { findCities, nearestCity } from "./search";

const describe = (places: Place[], locale: string): City[] => {
  const countries = new Intl.DisplayNames(chooseLanguage([locale]), { type: "region" });
  return places.map((place) => {
    const hasNamesake = places.some(
      (other) => other !== place && other.name === place.name && other.country === place.country,
    );
    return {
      ...place,
      countryName: [hasNamesake && place.region, countries.of(place.country)].filter(Boolean).join(", "),
    };
  });
};

export const cityRoutes = {
  findCities: async (context, { userId, query }) =>
    describe(findCities(await loadGazetteer(), query.q), getUser(context, userId).locale),

  nearestCity: async (context, { userId, query }) =>
    describe([nearestCity(await loadGazetteer(), query)], getUser(context, userId).locale)[0],
} satisfies FeatureRoutes;
