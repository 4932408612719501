import { scaleSize } from "../../geometry/box";
import { firm, unionOf } from "../../image/area";
import { distanceOutside } from "../../image/distance";
import { areaOf, luminanceOf, type Mask, maskFrom, resizeMask } from "../../image/mask";
import { type Raster, resizeRaster } from "../../image/raster";
import { keepRegions } from "../../image/regions";
import type { BodyParts } from "./frame";

/** Cells of this many pixels average out grain, mortar and weave. */
const CELL = 4;
/** In cells: how far from the figure a shadow may reach, and how far around it the open background is read. */
const [REACH, SURROUNDINGS] = [9, 15];
/** In cells: a shadow that starts farther from the figure is something else's. */
const TOUCHING = 2;
/** A shadow has less than this share of the light of the darkest open background, and is this much darker. */
const DARKER = { share: 0.85, step: 0.02 };

const darkestAround = ({ width, height, data }: Mask, x: number, y: number): number => {
  let darkest = Infinity;
  for (let row = Math.max(0, y - SURROUNDINGS); row < Math.min(height, y + SURROUNDINGS); row++) {
    for (let column = Math.max(0, x - SURROUNDINGS); column < Math.min(width, x + SURROUNDINGS); column++) {
      darkest = Math.min(darkest, data[row * width + column]);
    }
  }
  return darkest < Infinity ? darkest : 0;
};

/**
 * Counts with the person the shadow that hugs their old clothes, or it would draw that outline around the new ones.
 * The head and the shoes stay, and so do their shadows.
 */
export const withClingingShadow = async (view: Raster, parts: BodyParts): Promise<BodyParts> => {
  const size = scaleSize(view, 1 / CELL);
  const light = luminanceOf(await resizeRaster(view, size)).data;
  const distanceTo = (...masks: Mask[]) =>
    distanceOutside(unionOf(...masks.map((mask) => resizeMask(mask, size)))).data;
  const [toFigure, toKept] = [distanceTo(parts.whole), distanceTo(parts.hair, parts.head, parts.shoes)];
  const open = maskFrom(size, (index) => (toFigure[index] > REACH ? light[index] : Infinity));
  const dark = maskFrom(size, (index, x, y) => {
    if (toFigure[index] === 0 || toFigure[index] > REACH || toKept[index] < toFigure[index] + TOUCHING) return 0;
    return Number(light[index] < DARKER.share * darkestAround(open, x, y) - DARKER.step);
  });
  const beside = maskFrom(size, (index) => Number(toFigure[index] <= TOUCHING));
  const shadow = keepRegions(dark, (_, touching) => touching > 0, beside);
  return areaOf(shadow) ? { ...parts, whole: unionOf(parts.whole, firm(resizeMask(shadow, view))) } : parts;
};
