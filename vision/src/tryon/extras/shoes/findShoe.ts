import { across, distance, dot, type Point, subtract } from "../../../geometry/point";
import { evenly, indexOfLargest } from "../../../geometry/scalar";
import { type Patch, patchOf } from "../../../geometry/strip";
import { depthInside, distanceOutside } from "../../../image/distance";
import { isInside, type Mask, maskFrom } from "../../../image/mask";
import { findRegions } from "../../../image/regions";
import type { Prop } from "../prop";
import { centreOf, pointsOf, stripAlong, symmetryAbout } from "../silhouette";
import { heelFirst } from "./heelFirst";

/** One shoe in its photo. */
export type Shoe = {
  /** From heel to toe. */
  photo: Patch;
  /** If it is a boot, its height over the length of its sole. */
  shaft: number;
};

/** From the front, the slimness of a boot that has no shaft, and what a shaft as tall as the sole is long adds. */
const BOOT_SLIMNESS = { foot: 1.55, shaft: 2.9 };
/** In the pixels of a sketch. */
const LEAST_AREA = 1000;
/** Less symmetric than this, one shoe hides part of the other, or they are seen from the side. */
const LEAST_SYMMETRY = 0.8;
/** More symmetric than this, they stand level with each other. */
const NEAT_SYMMETRY = 0.93;
/** No pair standing side by side is this slim. */
const LONE_SHOE_SLIMNESS = 2.1;
/** What is stubbier than this is not one shoe, but the halves of two. */
const LEAST_SLIMNESS = 1.7;
/** Two cores are two shoes when the smaller has this share of the larger's area. */
const LEAST_LIKENESS = 0.5;

/** A shoe's length over the width of its ball. */
export const slimnessOf = (photo: Patch): number =>
  distance(photo(0.5, 0), photo(0.5, 1)) / Math.max(...evenly(17, (v) => distance(photo(0, v), photo(1, v))));

/** The pixels of one shoe, and the direction of its length. */
type Found = { points: Point[]; along: Point; isLone: boolean; symmetry: number };

/** Looks for a lone shoe's length, or the line that mirrors a pair and runs through the notches between the two. */
const findBySymmetry = (mask: Mask): Found | null => {
  const points = pointsOf(mask);
  if (points.length < LEAST_AREA) return null;
  const centre = centreOf(points);
  const some = points.filter((_, at) => at % 17 === 0);
  const offsetsAlong = (heading: Point): number[] =>
    some.map((point) => Math.abs(dot(subtract(point, centre), heading)));
  const lines = evenly(37, (t) => {
    const along = { x: Math.cos(t * Math.PI), y: Math.sin(t * Math.PI) };
    const offsets = offsetsAlong(across(along));
    const reach = Math.max(...offsets);
    const density = (from: number, to: number): number =>
      offsets.filter((offset) => offset >= from * reach && offset < to * reach).length / (to - from);
    const notch = 1 - density(0, 0.1) / (density(0.3, 0.7) || 1);
    const symmetry = symmetryAbout(mask, some, centre, along);
    const isLone = Math.max(...offsetsAlong(along)) > LONE_SHOE_SLIMNESS * reach && isInside(mask)(centre.x, centre.y);
    return { along, symmetry, isLone, score: symmetry + (isLone ? 1 : 0.6 * notch + 0.08 * along.y) };
  });
  const { along, symmetry, isLone } = lines[indexOfLargest(lines.map(({ score }) => score))];
  if (symmetry < LEAST_SYMMETRY) return null;
  return {
    along,
    isLone,
    symmetry,
    points: points.filter((point) => isLone || dot(subtract(point, centre), across(along)) > 0),
  };
};

/** Peels the mask until it falls into two like cores, and gives each core the pixels that are nearer to it. */
const pullApart = (mask: Mask): Mask[] => {
  const depths = depthInside(mask).data;
  for (let peeled = 0; peeled < mask.width; peeled += 3) {
    const { regions, labels } = findRegions(maskFrom(mask, (index) => Number(depths[index] > peeled)));
    if (regions.length === 0) return [];
    if (regions.length === 1 || regions[1].area < LEAST_LIKENESS * regions[0].area) continue;
    const gaps = regions
      .slice(0, 2)
      .map(({ label }) => distanceOutside(maskFrom(mask, (index) => Number(labels[index] === label))).data);
    return gaps.map((own, at) => maskFrom(mask, (index) => (own[index] < gaps[1 - at][index] ? mask.data[index] : 0)));
  }
  return [];
};

/** Picks one shoe out of a photo taken from the front or above, whichever way the pair points and however it is staggered. */
export const findShoe = (prop: Pick<Prop, "kind" | "mask" | "sketch">): Shoe | null => {
  const { mask } = prop;
  const together = findBySymmetry(mask);
  const apart = together && together.symmetry > NEAT_SYMMETRY ? [] : pullApart(mask).map(findBySymmetry);
  const found = apart.find((part) => part?.isLone) ?? together;
  if (!found) return null;
  const photo = heelFirst(patchOf(stripAlong(found.points, found.along)), prop);
  const slimness = slimnessOf(photo);
  if (slimness < LEAST_SLIMNESS) return null;
  return { photo, shaft: (slimness - BOOT_SLIMNESS.foot) / BOOT_SLIMNESS.shaft };
};
