import type { Point } from "../geometry/point";
import { tautOver } from "../geometry/series";
import { where } from "../image/area";
import { areaOf, boundsOf, createMask, type Mask, maskFrom, rowOf } from "../image/mask";
import { findRegions } from "../image/regions";

const isSet = (value: number): boolean => value > 0.5;

/** In pixels: the side of a square as large as the mask. Unlike its width, it does not change with the pose. */
export const sizeOf = (mask: Mask): number => Math.sqrt(areaOf(mask));

export const topOf = (mask: Mask): number => boundsOf(mask)?.top ?? 0;

export const within = (mask: Mask, limit: Mask): Mask => where(mask, (_x, _y, index) => limit.data[index]);

/** How much of the mask lies within the other, from 0 to 1. */
export const shareOf = (mask: Mask, other: Mask): number => areaOf(within(mask, other)) / areaOf(mask);

export const pointsIn = ({ width, data }: Mask): Point[] => {
  const points = [];
  for (let index = 0; index < data.length; index++) {
    if (isSet(data[index])) points.push({ x: (index % width) + 0.5, y: Math.floor(index / width) + 0.5 });
  }
  return points;
};

export const centreOf = ({ width, data }: Mask): Point => {
  let [across, down, area] = [0, 0, 0];
  for (let index = 0; index < data.length; index++) {
    if (!data[index]) continue;
    across += data[index] * (index % width);
    down += data[index] * Math.floor(index / width);
    area += data[index];
  }
  return { x: across / area + 0.5, y: down / area + 0.5 };
};

/** The convex hull of all that is in the mask. */
export const hullOf = (mask: Mask): Mask => {
  const hull = createMask(mask);
  const { top, height } = boundsOf(mask) ?? { top: 0, height: 0 };
  const rows = Array.from({ length: height }, (_, y) => rowOf(mask, top + y));
  const ends = tautOver(rows.map((row) => row.findLastIndex(isSet) + 1));
  tautOver(rows.map((row) => (row.some(isSet) ? -row.findIndex(isSet) : -mask.width))).forEach((start, y) =>
    rowOf(hull, top + y).fill(1, Math.round(-start), Math.round(ends[y])),
  );
  return hull;
};

/** Each connected part of at least that many pixels, as a mask of its own. */
export const partsOf = (mask: Mask, leastArea: number): Mask[] => {
  const { regions, labels } = findRegions(mask);
  return regions
    .filter(({ area }) => area >= leastArea)
    .map(({ label }) => maskFrom(mask, (index) => Number(labels[index] === label)));
};
