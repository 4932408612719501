import type { UpperAnatomy } from "../../anatomy/anatomy";
import { clamp } from "../../geometry/scalar";
import { middleOf, type Span, spanAt } from "../../geometry/strip";
import { type Mask, sampleMask } from "../../image/mask";
import type { Raster } from "../../image/raster";
import { type Slide, slideMask, slideRaster } from "./slide";

/** A top's picture, and the mask of its inside, which stretches over the picture and has to move with it. */
export type Torso = { raster: Raster; inside: Mask };

export const slideTorso = ({ raster, inside }: Torso, slide: Slide): Torso => ({
  raster: slideRaster(raster, slide),
  inside: slideMask(inside, slide, raster),
});

/** The side seams at a height, as straight lines from the armpits to the hem. */
export const sidesAt = ({ armpit, hem }: UpperAnatomy, y: number): Span =>
  spanAt([armpit, hem], clamp((y - middleOf(armpit).y) / (middleOf(hem).y - middleOf(armpit).y)));

/** Whether the picture holds any cloth at a point. */
export const hasCloth = ({ width, height, data }: Raster, x: number, y: number): boolean =>
  x >= 0 && x < width && y >= 0 && y < height && data[(Math.floor(y) * width + Math.floor(x)) * 4 + 3] > 127;

/** Whether the cloth at a point is the garment's front. */
export const isFront = ({ raster, inside }: Torso, x: number, y: number): boolean =>
  hasCloth(raster, x, y) &&
  sampleMask(inside, (x * inside.width) / raster.width, (y * inside.height) / raster.height) < 0.5;
