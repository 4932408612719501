import { liftOut } from "../../cutout/edge";
import { clipBox, padBox, scaleBox } from "../../geometry/box";
import { type Area, boxOf } from "../../image/area";
import { boundsOf, cropMask, type Mask, resizeMask } from "../../image/mask";
import { cropRaster } from "../../image/raster";
import type { Scene } from "../scene";
import { type Layer, layerAt } from "./layer";

const MARGIN = 6;

const cropToMask = (mask: Area, { photo, zoom }: Scene): { layer: Layer; shape: Mask } => {
  const outer = boxOf(mask);
  const inner = boundsOf(cropMask(mask, outer), 0.02) ?? { left: 0, top: 0, width: 1, height: 1 };
  const box = clipBox(padBox({ ...inner, left: outer.left + inner.left, top: outer.top + inner.top }, MARGIN), mask);
  const zoomed = scaleBox(box, zoom);
  return { layer: layerAt(zoomed, cropRaster(photo, zoomed)), shape: cropMask(mask, box) };
};

/** The photo's own pixels under a mask, which is in a standard look's pixels. */
export const lift = (mask: Area, scene: Scene): Layer => {
  const { layer, shape } = cropToMask(mask, scene);
  const { data } = scene.zoom === 1 ? shape : resizeMask(shape, layer);
  for (let index = 0; index < data.length; index++) layer.data[index * 4 + 3] = data[index] * 255;
  return layer;
};

/** Slower, for hair: follows the edge in the photo itself, and takes the colour of what was behind out of it. */
export const liftFinely = (mask: Area, scene: Scene): Layer => {
  const { layer, shape } = cropToMask(mask, scene);
  return layerAt(layer, liftOut(layer, shape));
};
