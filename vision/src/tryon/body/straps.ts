import { unionOf, where } from "../../image/area";
import { distanceOutside, grow } from "../../image/distance";
import { areaOf, boundsOf, luminanceOf, type Mask, maskFrom, sampleMask } from "../../image/mask";
import type { Raster } from "../../image/raster";
import { keepRegions } from "../../image/regions";
import type { BodyParts } from "./frame";

/** In units: how far from its bag a strap may dangle. */
const REACH = 0.6;
/** In pixels: a strap is narrower than twice the first, and is joined over gaps of twice the second. */
const HALF_WIDTH = 6;
const JOIN = 2;
/** A strap is lighter or darker than both its sides by this much of the way from black to white. */
const CONTRAST = 0.13;
/** Lines that cover more than this share of the bag's surroundings are a railing or a pattern. */
const MOST_SHARE = 0.2;

const DIRECTIONS = [0, 1, 2, 3].map((eighth) => [Math.cos((eighth * Math.PI) / 4), Math.sin((eighth * Math.PI) / 4)]);

const isOnLine = (grey: Mask, x: number, y: number): boolean =>
  DIRECTIONS.some(([across, down]) => {
    const [before, after] = [-HALF_WIDTH, HALF_WIDTH].map(
      (step) => sampleMask(grey, x + step * across, y + step * down) - sampleMask(grey, x, y),
    );
    return Math.min(before, after) > CONTRAST || Math.max(before, after) < -CONTRAST;
  });

/** Adds to a bag the straps and chains that were too thin to be read, or they would hang in the air without it. */
export const withStraps = (view: Raster, parts: BodyParts, unit: number): BodyParts => {
  if (!boundsOf(parts.bag)) return parts;
  const fromBag = distanceOutside(parts.bag).data;
  const around = maskFrom(view, (index) => Number(fromBag[index] < REACH * unit && parts.whole.data[index] < 0.5));
  const grey = luminanceOf(view);
  const lines = grow(
    where(around, (x, y) => Number(isOnLine(grey, x, y))),
    JOIN,
  );
  const attached = keepRegions(lines, (_line, onBag) => onBag > 0, grow(parts.bag, JOIN)).data;
  const straps = where(around, (_x, _y, index) => attached[index]);
  if (areaOf(straps) > MOST_SHARE * areaOf(around)) return parts;
  return { ...parts, bag: unionOf(parts.bag, straps), whole: unionOf(parts.whole, straps) };
};
