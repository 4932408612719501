import type { WeatherSnapshot } from "@penderie/core";
import type { Context } from "../context";
import type { Position } from "../ports";
import { roundCoordinate } from "./position";

export const weatherOn = (
  { ports }: Context,
  date: string,
  place: Position & { city: string },
): WeatherSnapshot | null => {
  const [lat, lon] = [place.lat, place.lon].map(roundCoordinate);
  const forecast = ports.weather.forecast({ lat, lon }, date);
  return forecast && { ...forecast, id: `${date}@${lat},${lon}`, date, city: place.city };
};
