import { clipBox, padBox } from "../../geometry/box";
import { boundsOf, type Mask, resizeMask } from "../../image/mask";
import { cropRaster } from "../../image/raster";
import type { Scene } from "../scene";
import type { Layer } from "./layer";

/** The photo's own pixels under a mask, which is in a standard look's pixels. */
export const lift = (mask: Mask, { photo, zoom }: Scene): Layer => {
  const box = clipBox(padBox(boundsOf(mask, 0.02) ?? { left: 0, top: 0, width: 1, height: 1 }, 2), mask);
  const zoomed = { left: box.left * zoom, top: box.top * zoom, width: box.width * zoom, height: box.height * zoom };
  const layer = { ...zoomed, ...cropRaster(photo, zoomed) };
  const { data } = resizeMask(mask, layer, box);
  for (let index = 0; index < data.length; index++) layer.data[index * 4 + 3] = data[index] * 255;
  return layer;
};
