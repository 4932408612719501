import { clipBox, padBox } from "../geometry/box";
import { clamp } from "../geometry/scalar";
import { type Area, areaIn, boxOf, emptyArea } from "./area";
import { boundsOf, createMask, cropMask, type Mask, placeMask } from "./mask";

const FAR = 1e6;

/** Faster than Math.min, which has to mind NaN and -0. */
const least = (a: number, b: number): number => (a < b ? a : b);

/** Two sweeps with straight and diagonal steps: at most 8% above the true distance. */
const distanceTo = (mask: Mask, wanted: boolean): Mask => {
  const { width, height } = mask;
  const distances = createMask(mask);
  const { data } = distances;
  for (let index = 0; index < data.length; index++) data[index] = mask.data[index] > 0.5 === wanted ? 0 : FAR;
  for (const way of [1, -1]) {
    for (let row = 0, index = way > 0 ? 0 : data.length - 1; row < height; row++) {
      for (let column = 0; column < width; column++, index += way) {
        let nearest = data[index];
        if (nearest === 0) continue;
        const behind = index - way * width;
        if (column > 0) nearest = least(nearest, data[index - way] + 1);
        if (row > 0) {
          nearest = least(nearest, data[behind] + 1);
          if (column > 0) nearest = least(nearest, data[behind - way] + Math.SQRT2);
          if (column < width - 1) nearest = least(nearest, data[behind + way] + Math.SQRT2);
        }
        data[index] = nearest;
      }
    }
  }
  return distances;
};

/** For each pixel, how many pixels away the mask is. */
export const distanceOutside = (mask: Mask): Mask => distanceTo(mask, true);

/** For each pixel, how many pixels deep in the mask it lies. */
export const depthInside = (mask: Mask): Mask => distanceTo(mask, false);

/** For each pixel within `reach` of the area, by how many pixels it is nearer than that. */
export const nearnessTo = (area: Area, reach: number): Area => {
  const box = clipBox(padBox(boxOf(area), reach), area);
  const { data } = distanceOutside(cropMask(area, box));
  const nearness = areaIn(createMask(area), box);
  for (let y = 0, from = 0; y < box.height; y++) {
    const row = (box.top + y) * area.width + box.left;
    for (let x = 0; x < box.width; x++) nearness.data[row + x] = Math.max(0, reach - data[from++]);
  }
  return nearness;
};

/** Turns distances into a coverage, in place, that rises from 0 at `start` to 1 a pixel further `way`. */
const ramp = (distances: Mask, start: number, way: 1 | -1): Mask => {
  const { data } = distances;
  for (let index = 0; index < data.length; index++) data[index] = clamp(way * data[index] - way * start);
  return distances;
};

/** Most masks hold little, so only what lies within `margin` pixels of their content is redrawn. The rest is empty. */
const redrawn = (mask: Mask, margin: number, redraw: (part: Mask) => Mask): Area => {
  const bounds = boundsOf(mask);
  if (!bounds) return emptyArea(mask);
  const box = clipBox(padBox(bounds, margin), mask);
  return areaIn(placeMask(redraw(cropMask(mask, box)), box, mask), box);
};

export const grow = (mask: Mask, pixels: number): Area =>
  redrawn(mask, Math.ceil(pixels) + 1, (part) => ramp(distanceOutside(part), pixels + 1, -1));

export const shrink = (mask: Mask, pixels: number): Area =>
  redrawn(mask, 1, (part) => ramp(depthInside(part), pixels, 1));
