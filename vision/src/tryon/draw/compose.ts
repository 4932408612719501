import { clipBox, padBox, wholeOf } from "../../geometry/box";
import { lerp, smoothStep } from "../../geometry/scalar";
import { blur, boxBlur } from "../../image/blur";
import { createMask, type Mask, maskFrom, sampleMask } from "../../image/mask";
import { copyRaster, type Raster } from "../../image/raster";
import type { Scene } from "../scene";
import { createLayer, type Layer, paintOver } from "./layer";

/** `lift` is how far in units the layer stands off what is under it, which sets how wide its shadow falls. */
export type Shadow = { strength: number; lift: number; caster?: Layer };

export type Stacked = { layer: Layer; shadow?: Shadow };

/** In a standard look's pixels: shadows are soft, so they are worked out coarsely. */
const SHADOW_CELL = 2;
/** How much darker a shadow is in the crevice where two layers meet. */
const CREVICE = 0.7;
/** At the very edge, and how many pixels in. */
const LIGHT_WRAP = { share: 0.17, reach: 7 };

const coarseOpacity = (layer: Layer, cell: number, margin: number): Mask => {
  const mask = createMask({
    width: Math.ceil(layer.width / cell) + 2 * margin,
    height: Math.ceil(layer.height / cell) + 2 * margin,
  });
  const share = 1 / (255 * cell * cell);
  for (let y = 0, at = 3; y < layer.height; y++) {
    const row = (((y / cell) | 0) + margin) * mask.width + margin;
    for (let x = 0; x < layer.width; x++, at += 4) mask.data[row + ((x / cell) | 0)] += layer.data[at] * share;
  }
  return mask;
};

const castShadow = (
  { data, width }: Layer,
  layer: Layer,
  { strength, lift, caster = layer }: Shadow,
  scene: Scene,
): void => {
  const cell = SHADOW_CELL * scene.zoom;
  const spread = lift * scene.figure.unit * scene.zoom;
  const margin = Math.ceil((3 * spread) / cell) + 2;
  const opacity = coarseOpacity(caster, cell, margin);
  const [soft, crevice] = [blur(opacity, spread / cell), boxBlur(opacity, 1)];
  const [toLightX, toLightY] = [0.7 * scene.lighting.side, -0.8].map((share) => 0.5 + (share * spread) / cell);
  const shadow = maskFrom(opacity, (index, x, y) =>
    Math.min(1.1, 0.9 * sampleMask(soft, x + toLightX, y + toLightY) + CREVICE * crevice.data[index]),
  );
  const fallen = padBox(caster, margin * cell);
  const { levels } = scene.figure;
  const box = clipBox(fallen, scene.photo);
  for (let y = box.top; y < box.top + box.height; y++) {
    // Neck and shoulders are open to the light from above.
    const rowStrength = strength * lerp(0.55, 1, smoothStep(levels.shoulder, levels.armpit, y / scene.zoom));
    const covering = (y - layer.top) * layer.width - layer.left;
    const coveredTo = y >= layer.top && y < layer.top + layer.height ? layer.left + layer.width : 0;
    for (let x = box.left, at = (y * width + x) * 4; x < box.left + box.width; x++, at += 4) {
      if (!data[at + 3] || (x >= layer.left && x < coveredTo && layer.data[(covering + x) * 4 + 3] === 255)) continue;
      const dark = rowStrength * sampleMask(shadow, (x + 0.5 - fallen.left) / cell, (y + 0.5 - fallen.top) / cell);
      // Light that has bounced between skin and cloth is warm, so red is lost last.
      data[at] *= 1 - 0.92 * dark;
      data[at + 1] *= 1 - dark;
      data[at + 2] *= 1 - dark;
    }
  }
};

/** A bright background spills a little light over the sides of whoever stands before it. The head has its own already. */
const wrapLight = ({ data, width, height }: Layer, behind: Raster, { figure, zoom }: Scene): void => {
  const reach = Math.round(LIGHT_WRAP.reach * zoom);
  for (let y = Math.max(0, Math.round(figure.levels.shoulder * zoom)); y < height; y++) {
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
  const picture = { ...wholeOf(photo), ...copyRaster(photo) };
  paintOver(picture, backdrop);
  wrapLight(figure, picture, scene);
  paintOver(picture, figure);
  return picture;
};
