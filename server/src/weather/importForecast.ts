import type { ForecastTable } from "./forecastTable";
import { readMosmix } from "./mosmix";
import { createDaySummariser, type StationDay } from "./stationDays";

/** Reads the whole file before it writes anything, so a broken one leaves the old forecast as it was. */
export const importForecast = async (table: ForecastTable, path: string, onProgress: (share: number) => void) => {
  const summarise = createDaySummariser();
  const stations: StationDay[][] = [];
  try {
    await readMosmix(path, { onStation: (station) => stations.push(summarise(station)), onProgress });
    if (stations.every((days) => days.length === 0)) throw new Error("it holds no temperatures");
  } catch (cause) {
    throw new Error(
      `${path} cannot be read as a MOSMIX_L forecast (.kmz or .kml): ${(cause as Error).message}\nThe forecast was left as it was.`,
      { cause },
    );
  }
  const days = stations.flat();
  table.load(days);
  const dates = [...new Set(days.map(({ date }) => date))].sort();
  return { stations: stations.length, from: dates[0], until: dates[dates.length - 1] };
};
