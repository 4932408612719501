import { march } from "../../../geometry/path";
import { across, distance, DOWN, type Point, scale, step, UP } from "../../../geometry/point";
import { clamp, evenly, indexOfLargest, lerp, mean, median, offCentre } from "../../../geometry/scalar";
import { smoothSeries } from "../../../geometry/series";
import { middleOf, type Patch, patchOf, widthOf } from "../../../geometry/strip";
import { colourGap } from "../../../image/colour";
import { areaOf, isInside, type Mask } from "../../../image/mask";
import { colourAt } from "../../../image/raster";
import { pointsIn } from "../../../image/shapes";
import type { Texture } from "../../draw/panel";
import { lengthwise, lowerEdge, stripAlong } from "../silhouette";

/** As much of a belt's outside as its photo shows, with `u` along it. `slimness` is that length over its width. */
export type Strap = {
  photo: Patch;
  slimness: number;
  centimetres: number;
  /** `photo` without its rim trimmed, where nothing but a buckle can stand out past the strap's edges. */
  untrimmed?: Patch;
};

/** A belt that is laid out straight, or folded once, is at least this slim. */
const STRAIGHT = 7;
/** In radians from the camera: how far round a ring its outside can be read. */
const IN_SIGHT = 1.15;
/** As a share of a ring's width: a narrower strap is seen edge on. */
const NARROWEST = 0.05;
/** In grey levels: a stretch that stands out by this much more than the pattern does is the buckle. */
const BUCKLE_CONTRAST = 10;
/** A ring that is this flat, and fills this share of its photo, is seen from its own level: nearly all of it is strap. */
const LEVEL = { aspect: 0.42, fill: 0.65 };
/** A coil that is flatter than this and shows no hole is seen from aside, so its strap has at least this share of its height. */
const TIGHT_COIL = { aspect: 0.85, strap: 0.3 };
/** In centimetres: a belt's length and the width of its ring, and the narrowest, usual and widest strap. */
export const BELT = { length: 100, ring: 19, narrow: 2, usual: 3.8, wide: 5.6 };
const COLUMNS = 81;

const laidStraight = (mask: Mask): Strap => {
  const points = pointsIn(mask);
  const along = lengthwise(points);
  const strip = stripAlong(points, along);
  const outline = patchOf(strip);
  const width = median(strip.map(widthOf));
  const slimness = distance(middleOf(strip[0]), outline(0.5, 1)) / (width + 1);
  // Following the outline would squeeze a wide buckle square, and pinch the stripes beside it.
  const band =
    (breadth: number): Patch =>
    (u, v) =>
      step(outline(0.5, u), across(along), (0.5 - v) * breadth);
  return {
    photo: band(0.9 * width),
    untrimmed: band(width + 1),
    slimness,
    centimetres: clamp(BELT.length / slimness, BELT.narrow, BELT.usual),
  };
};

/**
 * The near side of a ring or a coil. Without a hole to measure up to, its width follows from the outline: a tenth of
 * the way in, an oval has 0.6 of its full height, and the strap adds its own to both.
 */
const nearSideOfRing = (mask: Mask): Strap | null => {
  const holds = isInside(mask);
  const isEmpty = (x: number, y: number): boolean => !holds(x, y);
  const margin = (mask.width * (1 - Math.sin(IN_SIGHT))) / 2;
  const bottom = lowerEdge(mask, margin, mask.width - margin);
  const footAt = (x: number): Point => ({ x, y: bottom((x - margin) / (mask.width - 2 * margin)) });
  const heightAt = (share: number): number =>
    footAt(share * mask.width).y - march({ x: share * mask.width, y: 0 }, DOWN, mask.height, isEmpty);
  const byOutline = (Math.min(heightAt(0.1), heightAt(0.9)) - 0.6 * heightAt(0.5)) / 0.4;
  const toHole = median(evenly(9, (t) => march(footAt(lerp(0.25, 0.75, t) * mask.width), UP, mask.height, holds)));
  const least = mask.height < TIGHT_COIL.aspect * mask.width ? TIGHT_COIL.strap * heightAt(0.5) : 0;
  const fromAbove = toHole < 0.6 * heightAt(0.5) ? toHole : clamp(byOutline, least, toHole);
  const isLevel = mask.height < LEVEL.aspect * mask.width && areaOf(mask) > LEVEL.fill * mask.data.length;
  const width = 0.9 * (isLevel ? 0.92 * heightAt(0.5) : fromAbove);
  if (width < NARROWEST * mask.width) return null;
  return {
    photo: (u, v) => step(footAt((mask.width * (1 + Math.sin(IN_SIGHT * offCentre(u)))) / 2), UP, (1 - v) * width),
    slimness: (IN_SIGHT * mask.width) / width,
    // A coil may be of any size.
    centimetres: isLevel ? clamp((BELT.ring * width) / mask.width, BELT.narrow, BELT.wide) : BELT.usual,
  };
};

/** Null for a coil that is seen from straight above. */
export const findStrap = (mask: Mask): Strap | null => {
  const straight = laidStraight(mask);
  return straight.slimness > STRAIGHT ? straight : nearSideOfRing(mask);
};

/** How far along the strap it looks least like the rest. Null where it is the same all along. */
export const findBuckle = ({ raster, density }: Texture, { photo, slimness }: Strap): number | null => {
  const columns = evenly(COLUMNS, (u) =>
    evenly(7, (v) => colourAt(raster, scale(photo(u, lerp(0.15, 0.85, v)), density))),
  );
  const usual = evenly(7, (_, row) => [0, 1, 2].map((channel) => median(columns.map((each) => each[row][channel]))));
  const gaps = columns.map((column) => mean(column.map((colour, row) => colourGap(colour, usual[row]))));
  const quiet = median(gaps);
  const contrasts = smoothSeries([quiet, quiet, ...gaps, quiet, quiet], (0.25 * COLUMNS) / slimness).slice(2, -2);
  const peak = indexOfLargest(contrasts);
  if (contrasts[peak] < 1.6 * quiet + BUCKLE_CONTRAST) return null;
  // The peak is one bar of the frame, and the other is little more than the strap's width away.
  const bars = contrasts.map(
    (contrast, at) => contrast > lerp(quiet, contrasts[peak], 0.45) && Math.abs(at - peak) < (1.6 * COLUMNS) / slimness,
  );
  return (bars.indexOf(true) + bars.lastIndexOf(true)) / 2 / (COLUMNS - 1);
};
