import type { Point } from "../geometry/point";
import { tautOver } from "../geometry/series";
import { within } from "./area";
import { areaOf, boundsOf, createMask, type Mask, pixelCentre, rowOf } from "./mask";

const isSet = (value: number): boolean => value > 0.5;

/** In pixels: the side of a square as large as the mask. Unlike its width, it does not change with the pose. */
export const sizeOf = (mask: Mask): number => Math.sqrt(areaOf(mask));

export const topOf = (mask: Mask): number => boundsOf(mask)?.top ?? 0;

/** How much of the mask lies within the other, from 0 to 1. */
export const shareOf = (mask: Mask, other: Mask): number => areaOf(within(mask, other)) / areaOf(mask);

export const indicesIn = ({ data }: Mask): number[] => {
  const indices: number[] = [];
  for (let index = 0; index < data.length; index++) if (isSet(data[index])) indices.push(index);
  return indices;
};

export const pointsIn = (mask: Mask): Point[] => indicesIn(mask).map((index) => pixelCentre(mask, index));

export const centreOfMass = ({ width, data }: Mask): Point => {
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
