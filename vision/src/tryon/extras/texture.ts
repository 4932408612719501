import { clipBox, scaleBox, scaleSize } from "../../geometry/box";
import type { Point } from "../../geometry/point";
import { boundsOrWhole, type Mask, sampleMask } from "../../image/mask";
import { createRaster, type Rgb } from "../../image/raster";
import type { Texture } from "../draw/panel";

export type Texel = [...Rgb, opacity: number];

/** A texture with so many pixels to each of an outline's. `texelAt` is asked for the points in the outline. */
export const textureWithin = (outline: Mask, density: number, texelAt: (point: Point) => Texel): Texture => {
  const raster = createRaster(scaleSize(outline, density));
  const { left, top, width, height } = clipBox(scaleBox(boundsOrWhole(outline, 0), density), raster);
  for (let row = top; row < top + height; row++) {
    for (let column = left, at = 4 * (row * raster.width + left); column < left + width; column++, at += 4) {
      const point = { x: (column + 0.5) / density, y: (row + 0.5) / density };
      const cover = sampleMask(outline, point.x, point.y);
      if (!cover) continue;
      const texel = texelAt(point);
      for (let channel = 0; channel < 3; channel++) raster.data[at + channel] = texel[channel];
      raster.data[at + 3] = 255 * texel[3] * cover ** 2;
    }
  }
  return { raster, density };
};
