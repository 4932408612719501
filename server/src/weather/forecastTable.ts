import { shiftDay } from "@penderie/core";
import { Database } from "../database/database";
import { migrate } from "../database/migrate";
import { dataFolder } from "../dataFolder";
import type { DayForecast, Position, Weather } from "../ports";
import { KM_A_DEGREE_OF_LATITUDE, nearestTo } from "./position";
import type { StationDay } from "./stationDays";

const MIGRATIONS = new URL("../../migrations/forecasts/", import.meta.url);

const REACH_KM = 100;

export class ForecastTable implements Weather {
  readonly #db: Database;

  constructor(dataDir: string) {
    this.#db = new Database(dataFolder(dataDir).forecasts);
    migrate(this.#db, MIGRATIONS);
  }

  forecast(position: Position, date: string): DayForecast | null {
    const reach = REACH_KM / KM_A_DEGREE_OF_LATITUDE;
    const band = this.#db.all<StationDay>(
      "SELECT * FROM forecasts WHERE date = ? AND lat BETWEEN ? AND ?",
      date,
      position.lat - reach,
      position.lat + reach,
    );
    const station = nearestTo(position, band, REACH_KM);
    if (!station) return null;
    const { tMin, tMax, precipProb, conditions } = station;
    return { tMin, tMax, precipProb, conditions };
  }

  /** A file issued at noon knows nothing of that morning, so it does not replace a forecast of the whole day. */
  load(days: StationDay[]): void {
    const firstDate = days.reduce((first, { date }) => (date < first ? date : first), days[0].date);
    this.#db.transaction(() => {
      this.#db.run("DELETE FROM forecasts WHERE date < ?", shiftDay(firstDate, -1));
      for (const day of days) {
        const { date, lat, lon, hours } = day;
        const hasFuller = this.#db.get(
          "SELECT 1 FROM forecasts WHERE date = ? AND lat = ? AND lon = ? AND hours > ?",
          date,
          lat,
          lon,
          hours,
        );
        if (!hasFuller) this.#db.put("forecasts", day, "date, lat, lon");
      }
    });
  }

  close(): void {
    this.#db.close();
  }
}
