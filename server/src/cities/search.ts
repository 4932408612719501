import type { Position } from "../ports";
import { distanceKm } from "../weather/position";
import { fold, type Gazetteer, type Place } from "./gazetteer";

const RESULTS = 8;
/** Places come largest first, so the best are among the first that match. */
const CANDIDATES = 50;

/** How many times larger a place must be to come before one that matches better in this way. */
const WHOLE_NAME_WEIGHT = 20;
const OWN_NAME_WEIGHT = 20;

/** A town's radius is reckoned from this density, so that its outskirts do not go to the next village. */
const PEOPLE_A_SQUARE_KM = 10_000;

const placesWith = ({ names }: Gazetteer, start: string): number[] => {
  const lines = names.get(start[0]) ?? "";
  const found = new Set<number>();
  let at = -1;
  while (found.size < CANDIDATES && (at = lines.indexOf(`\n${start}`, at + 1)) >= 0) {
    found.add(parseInt(lines.slice(lines.indexOf("\t", at)), 10));
  }
  return [...found];
};

/** Places with a name, in any language, that starts as typed. Whatever follows a comma is ignored. */
export const findCities = (gazetteer: Gazetteer, typed: string): Place[] => {
  const query = fold(typed).split(",")[0].trim();
  if (!query) return [];
  const whole = placesWith(gazetteer, `${query}\t`);
  const scoreOf = (index: number): number => {
    const { name, population } = gazetteer.places[index];
    return (
      population *
      (whole.includes(index) ? WHOLE_NAME_WEIGHT : 1) *
      (fold(name).startsWith(query) ? OWN_NAME_WEIGHT : 1)
    );
  };
  return [...new Set([...whole, ...placesWith(gazetteer, query)])]
    .sort((a, b) => scoreOf(b) - scoreOf(a))
    .slice(0, RESULTS)
    .map((index) => gazetteer.places[index]);
};

export const nearestCity = ({ places }: Gazetteer, position: Position): Place => {
  const gaps = places.map(
    (place) => distanceKm(position, place) - Math.sqrt(place.population / PEOPLE_A_SQUARE_KM / Math.PI),
  );
  return places[gaps.indexOf(gaps.reduce((least, gap) => Math.min(least, gap)))];
};
