import { clipBox, padBox } from "../../geometry/box";
import { clamp, evenly, lerp, smoothStep } from "../../geometry/scalar";
import { blur, boxBlur } from "../../image/blur";
import { createMask, type Mask, maskFrom, sampleMask } from "../../image/mask";
import type { Lighting } from "../body/light/lighting";
import type { Scene } from "../scene";
import type { Layer } from "./layer";
import { towardSun } from "./shading";

export type Shadow = {
  strength: number;
  /** How far in units the layer stands off what is under it, which sets how wide its shadow falls. */
  lift: number;
  /** How many times further it stands off the legs, as a hem does. */
  flare?: number;
  caster?: Layer;
};

/** In a standard look's pixels: shadows are soft, so they are worked out coarsely. */
const CELL = 2;
/** How dark the parts of a shadow are: where two layers meet, near that, where the sky is hidden, and where the sun is. */
const DARKNESS = { crevice: 0.85, near: 0.85, sky: 0.45, sun: 0.66, most: 1.3 };
/** In lifts: how far below a layer it hides the sun, and the last of the sky. */
const REACH = { sun: 1.8, sky: 4.4 };

/** Light bounces about in a shadow, which makes it this much lighter on white, and richer in colour: by so many `times` its own tint, up to these levels. */
const BOUNCE = { light: 0.42, times: 2.5, tint: 30 };

const coarseOpacity = (layer: Layer, cell: number, margin: number, below: number): Mask => {
  const mask = createMask({
    width: Math.ceil(layer.width / cell) + 2 * margin,
    height: Math.ceil(layer.height / cell) + margin + below,
  });
  const share = 1 / (255 * cell * cell);
  for (let y = 0, at = 3; y < layer.height; y++) {
    const row = (((y / cell) | 0) + margin) * mask.width + margin;
    for (let x = 0; x < layer.width; x++, at += 4) mask.data[row + ((x / cell) | 0)] += layer.data[at] * share;
  }
  return mask;
};

/** `lift` is in the mask's cells, as is how far the layer `overhangs` each row. */
const shadowOf = (opacity: Mask, lift: number, overhangs: number[], lighting: Lighting): Mask => {
  const [soft, crisp] = [blur(opacity, lift), boxBlur(opacity, 1)];
  const [aside, toSun] = [0.5 + 0.7 * lighting.side * lift, towardSun(lighting)];
  const overhead = new Float32Array(opacity.width);
  return maskFrom(opacity, (index, x, y) => {
    const overhang = overhangs[y];
    overhead[x] = Math.max(soft.data[index], overhead[x] - 1 / (REACH.sky * overhang));
    if (crisp.data[index] > 0.999) return DARKNESS.most;
    const near = sampleMask(soft, x + aside, y + 0.5 - 0.4 * (lift + overhang));
    const diffuse = Math.min(
      DARKNESS.most,
      DARKNESS.crevice * crisp.data[index] + DARKNESS.near * near + DARKNESS.sky * overhead[x],
    );
    if (!lighting.sun) return diffuse;
    const far = REACH.sun * overhang;
    const cast = sampleMask(crisp, x + 0.5 + far * toSun.x, y + 0.5 + far * toSun.y);
    // It still deepens toward the hem: an even band would look like a tan line.
    return lerp(diffuse, DARKNESS.sun * (cast + diffuse), lighting.sun);
  });
};

/** Darkens what is drawn so far, in place, wherever `layer` will not hide it. */
export const castShadow = (
  { data, width }: Layer,
  layer: Layer,
  { strength, lift, flare = 1, caster = layer }: Shadow,
  { figure: { levels, unit }, lighting, photo, zoom }: Scene,
): void => {
  const [cell, liftInCells] = [CELL * zoom, (lift * unit) / CELL];
  // Cloth lies close on the neck and shoulders, which are open to the light from above.
  const belowShoulders = (y: number): number => lerp(0.55, 1, smoothStep(levels.shoulder, levels.armpit, y));
  const standOff = (y: number): number => belowShoulders(y) * lerp(1, flare, smoothStep(levels.hip, levels.crotch, y));
  const margin = Math.ceil(REACH.sky * liftInCells);
  const below = Math.ceil(margin * standOff((caster.top + caster.height) / zoom));
  const opacity = coarseOpacity(caster, cell, margin, below);
  const fallen = { ...padBox(caster, margin * cell), height: opacity.height * cell };
  const overhangs = evenly(opacity.height, (t) => liftInCells * standOff((fallen.top + t * fallen.height) / zoom));
  const shadow = shadowOf(opacity, liftInCells, overhangs, lighting);
  const box = clipBox(fallen, photo);
  for (let y = box.top; y < box.top + box.height; y++) {
    const rowStrength = strength * belowShoulders(y / zoom);
    const covering = (y - layer.top) * layer.width - layer.left;
    const coveredTo = y >= layer.top && y < layer.top + layer.height ? layer.left + layer.width : 0;
    for (let x = box.left, at = (y * width + x) * 4; x < box.left + box.width; x++, at += 4) {
      if (!data[at + 3] || (x >= layer.left && x < coveredTo && layer.data[(covering + x) * 4 + 3] === 255)) continue;
      const dark = rowStrength * sampleMask(shadow, (x + 0.5 - fallen.left) / cell, (y + 0.5 - fallen.top) / cell);
      const green = data[at + 1];
      for (let channel = at; channel < at + 3; channel++) {
        const tint = clamp(BOUNCE.times * (data[channel] - green), -BOUNCE.tint, BOUNCE.tint);
        data[channel] *= 1 - dark * (1 - (BOUNCE.light * data[channel] + tint) / 255);
      }
    }
  }
};
