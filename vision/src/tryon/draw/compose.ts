import { wholeOf } from "../../geometry/box";
import { copyRaster, type Raster } from "../../image/raster";
import type { Scene } from "../scene";
import { createLayer, type Layer, layerAt, paintOver } from "./layer";
import { castShadow, type Shadow } from "./shadow";

export type Stacked = { layer: Layer; shadow?: Shadow };

/** At the very edge, and how many pixels in. */
const LIGHT_WRAP = { share: 0.17, reach: 7 };

/** A bright background spills a little light over the sides of whoever stands before it. The head has its own already. */
const wrapLight = ({ data, width, height }: Layer, behind: Raster, shoulders: number, zoom: number): void => {
  const reach = Math.round(LIGHT_WRAP.reach * zoom);
  for (let y = Math.max(0, Math.round(shoulders * zoom)); y < height; y++) {
    for (let x = reach, at = (y * width + x) * 4; x < width - reach - 1; x++, at += 4) {
      const inward = Number(data[at + 7] > 127) - Number(data[at + 3] > 127);
      if (!inward) continue;
      const edge = inward > 0 ? at + 4 : at;
      const outside = edge - 12 * inward;
      for (let depth = 0; depth < reach; depth++) {
        const [pixel, share] = [edge + 4 * inward * depth, LIGHT_WRAP.share * (1 - depth / reach) ** 2];
        for (let channel = 0; channel < 3; channel++)
          data[pixel + channel] += share * Math.max(0, behind.data[outside + channel] - data[pixel + channel]);
      }
    }
  }
};

/** Stacks the layers from back to front. Their shadows fall on each other, not on the backdrop far behind. */
export const compose = (backdrop: Layer, stack: Stacked[], scene: Scene): Raster => {
  const { photo } = scene;
  const figure = createLayer(wholeOf(photo), photo);
  for (const { layer, shadow } of stack) {
    if (shadow) castShadow(figure, layer, shadow, scene);
    paintOver(figure, layer);
  }
  const picture = layerAt(wholeOf(photo), copyRaster(photo));
  paintOver(picture, backdrop);
  wrapLight(figure, picture, scene.figure.levels.shoulder, scene.zoom);
  paintOver(picture, figure);
  return picture;
};
