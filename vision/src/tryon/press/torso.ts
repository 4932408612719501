import type { UpperAnatomy } from "../../anatomy/anatomy";
import type { Point } from "../../geometry/point";
import { clamp, lerp } from "../../geometry/scalar";
import { middleOf, type Span, spanAt } from "../../geometry/strip";
import { type Mask, resizeMask, sampleMask } from "../../image/mask";
import { copyRaster, isOpaqueAt, type Raster } from "../../image/raster";
import { type Slide, slideMask, slideRaster } from "./slide";

/** A top's picture, and what has to move with it: the mask of its inside, which stretches over it, and its throat. */
export type Torso = { raster: Raster; inside: Mask; throat: Point };

export const slideTorso = ({ raster, inside, throat }: Torso, slide: Slide): Torso => ({
  raster: slideRaster(raster, slide),
  inside: slideMask(inside, slide, raster),
  throat,
});

/** The side seams at a height, as straight lines from the armpits to the hem. */
export const sidesAt = ({ armpit, hem }: UpperAnatomy, y: number): Span =>
  spanAt([armpit, hem], clamp((y - middleOf(armpit).y) / (middleOf(hem).y - middleOf(armpit).y)));

/** Whether the cloth at a point is the garment's front. */
export const isFront = ({ raster, inside }: Torso, x: number, y: number): boolean =>
  isOpaqueAt(raster, x, y) &&
  sampleMask(inside, (x * inside.width) / raster.width, (y * inside.height) / raster.height) < 0.5;

/** Lays `over` on `under` as far as a mask that stretches over both says. */
export const layOver = (under: Raster, over: Raster, mask: Mask): Raster => {
  const blended = copyRaster(under);
  resizeMask(mask, under).data.forEach((share, index) => {
    for (let at = index * 4; share > 0 && at < index * 4 + 3; at++)
      blended.data[at] = lerp(under.data[at], over.data[at], (share * over.data[index * 4 + 3]) / 255);
  });
  return blended;
};
