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

const placesWith = ({ names, lineStarts }: Gazetteer, text: string): number[] => {
  const found: number[] = [];
  let line = 0;
  for (
    let at = names.indexOf(text);
    at >= 0 && found.length < CANDIDATES;
    at = names.indexOf(text, lineStarts[line + 1])
  ) {
    while (lineStarts[line + 1] <= at) line++;
    found.push(line);
  }
  return found;
};

/** Places with a name, in any language, that starts as typed. Whatever follows a comma is ignored. */
export const findCities = (gazetteer: Gazetteer, typed: string): Place[] => {
  const query = fold(typed).split(",")[0].trim();
  if (!query) return [];
  const whole = placesWith(gazetteer, `,${query},`);
  const scoreOf = (index: number): number => {
    const { name, population } = gazetteer.places[index];
    return (
      population *
      (whole.includes(index) ? WHOLE_NAME_WEIGHT : 1) *
      (fold(name).startsWith(query) ? OWN_NAME_WEIGHT : 1)
    );
  };
  return [...new Set([...whole, ...placesWith(gazetteer, `,${query}`)])]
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
