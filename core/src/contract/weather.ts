import { z } from "zod";
import { day, latitude, longitude } from "./fields";

export const weatherSchema = z.object({
  id: z.string(),
  date: day,
  city: z.string(),
  /** Degrees Celsius. */
  tMin: z.number(),
  tMax: z.number(),
  /** Per cent. */
  precipProb: z.number(),
  conditions: z.enum(["clear", "partlyCloudy", "cloudy", "rain", "snow"]),
});
export type WeatherSnapshot = z.infer<typeof weatherSchema>;

export const citySchema = z.object({
  name: z.string(),
  /** ISO 3166 code. */
  country: z.string(),
  /** In the user's language, after the state where namesakes need one: "IL, United States". */
  countryName: z.string(),
  lat: latitude,
  lon: longitude,
  timeZone: z.string(),
});
export type City = z.infer<typeof citySchema>;
