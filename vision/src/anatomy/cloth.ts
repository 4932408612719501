import { type Covers, distance, type Point } from "../geometry/point";
import { clamp } from "../geometry/scalar";
import { alphaOf, isInside, type Mask, sampleMask } from "../image/mask";
import type { Raster } from "../image/raster";

/** A sticker and its shape. */
export type Cloth = { raster: Raster; mask: Mask; covers: Covers; outline: Point[] };

export const clothOf = (raster: Raster): Cloth => {
  const mask = alphaOf(raster);
  const { width, height, data } = mask;
  const isCloth = (x: number, y: number): boolean => x >= 0 && x < width && data[y * width + x] > 0.5;
  const outline: Point[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (isCloth(x, y) && !(isCloth(x - 1, y) && isCloth(x + 1, y) && isCloth(x, y - 1) && isCloth(x, y + 1))) {
        outline.push({ x: x + 0.5, y: y + 0.5 });
      }
    }
  }
  return { raster, mask, covers: isInside(mask), outline };
};

/** Whether a point is off the cloth or on its inside. */
export const openingOf =
  ({ covers }: Cloth, inside: Mask): Covers =>
  (x, y) =>
    !covers(x, y) || sampleMask(inside, x, y) > 0.5;

/** The nearest point of the outline, unless the point lies on the cloth and more than `reach` pixels from it. */
export const snap = ({ mask, covers, outline }: Cloth, point: Point, reach: number): Point => {
  if (outline.length === 0) return { x: clamp(point.x, 0, mask.width), y: clamp(point.y, 0, mask.height) };
  let [nearest, gap] = [point, Infinity];
  for (const candidate of outline) {
    if (Math.abs(candidate.x - point.x) < gap && distance(candidate, point) < gap)
      [nearest, gap] = [candidate, distance(candidate, point)];
  }
  return gap > reach && covers(point.x, point.y) ? point : nearest;
};
