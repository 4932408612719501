import { type Box, type Size, squareAround } from "../geometry/box";
import { clamp } from "../geometry/scalar";
import type { Raster } from "../image/raster";
import type { Models } from "../models/runtime";
import { sight, type Sighting } from "./blazePose";

/** Sides of the squares that are searched, as shares of the photo's height. */
const SEARCH_SIDES = [1.1, 0.6];
/** BlazePose finds someone up to about half of these shares of a square's side away from its middle. */
const SPACING = { across: 0.36, down: 0.45 };
/** Keeps the search of a panorama as short as that of any wide photo. */
const MOST_COLUMNS = 7;
const GLIMPSED = 0.2;
const PRESENT = 0.6;
/** Nobody else could be more prominent than this by much, so the search stops. */
const PLAINLY_MAIN = 0.8;
/** Anyone whom only smaller squares can find is less prominent than this. */
const LARGE = 0.55;

/** A grid of squares over the photo, from the middle outward. */
const searchSquares = ({ width, height }: Size, side: number): Box[] => {
  const columns = clamp(Math.round(width / (SPACING.across * side)) | 1, 1, MOST_COLUMNS);
  const rows = 1 + Math.max(0, Math.ceil((height - side) / (SPACING.down * side)));
  return Array.from({ length: columns * rows }, (_, at) => ({
    x: (((at % columns) + 0.75) / (columns + 0.5)) * width,
    y: ((Math.floor(at / columns) + 1.5) / (rows + 2)) * height,
  }))
    .sort((a, b) => Math.abs(a.x - width / 2) - Math.abs(b.x - width / 2))
    .map((centre) => squareAround(centre, side));
};

/** About 1 for someone who fills the photo's height in its middle. */
const prominence = ({ nextSquare: { left, width }, presence }: Sighting, photo: Size): number =>
  presence * Math.min(width / photo.height, 1.2) * (1 - Math.abs((left + width / 2) / photo.width - 0.5));

const follow = async (models: Models, photo: Raster, square: Box): Promise<Sighting | null> => {
  const glimpse = await sight(models, "full", photo, square);
  if (glimpse.presence < GLIMPSED) return null;
  const framed = await sight(models, "full", photo, glimpse.nextSquare);
  return framed.presence < PRESENT ? null : framed;
};

/** The largest and most central person, or null if there is none. */
export const sightMainPerson = async (models: Models, photo: Raster): Promise<Sighting | null> => {
  let main: Sighting | null = null;
  let highest = 0;
  for (const side of SEARCH_SIDES) {
    for (const square of searchSquares(photo, side * photo.height)) {
      const found = await follow(models, photo, square);
      if (found && prominence(found, photo) > highest) [main, highest] = [found, prominence(found, photo)];
      if (highest > PLAINLY_MAIN) break;
    }
    if (highest > LARGE) break;
  }
  if (!main) return null;
  const framed = await sight(models, "heavy", photo, main.nextSquare);
  const settled = await sight(models, "heavy", photo, framed.nextSquare);
  return [settled, framed].find(({ presence }) => presence >= PRESENT) ?? null;
};
