import type { Position } from "../ports";

const EARTH_RADIUS_KM = 6371;
const RADIANS_A_DEGREE = Math.PI / 180;

export const KM_A_DEGREE_OF_LATITUDE = EARTH_RADIUS_KM * RADIANS_A_DEGREE;

/** To about a kilometre: enough for the weather, too coarse to find a home. */
export const roundCoordinate = (degrees: number): number => Math.round(degrees * 100) / 100;

export const distanceKm = (a: Position, b: Position): number => {
  const haversine = (degrees: number) => Math.sin((degrees * RADIANS_A_DEGREE) / 2) ** 2;
  const narrowing = Math.cos(a.lat * RADIANS_A_DEGREE) * Math.cos(b.lat * RADIANS_A_DEGREE);
  const chord = Math.sqrt(haversine(b.lat - a.lat) + narrowing * haversine(b.lon - a.lon));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord));
};

export const nearestTo = <Place extends Position>(
  position: Position,
  places: Place[],
  withinKm: number,
): Place | undefined => {
  let nearest: Place | undefined;
  let least = withinKm;
  for (const place of places) {
    const distance = distanceKm(position, place);
    if (distance < least) [nearest, least] = [place, distance];
  }
  return nearest;
};
