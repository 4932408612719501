import { type Box, clipBox, scaleBox, scaleSize } from "../../../geometry/box";
import { smoothStep } from "../../../geometry/scalar";
import { blur } from "../../../image/blur";
import { maskFrom, resizeMask, sampleMask } from "../../../image/mask";
import { createRaster, paintPixel, type Rgb } from "../../../image/raster";
import { onThroat } from "../../body/head/hair";
import { belowJawOf } from "../../body/head/jaw";
import { fadeLayer, type Layer, layerAt, opacityAt, opacityOf } from "../../draw/layer";
import type { Scene } from "../../scene";

/** In a standard look's pixels: shade is soft, so it is worked out coarsely. */
const CELL = 3;
/** In units: how far around it a place gets its light from. */
const REACH = 0.055;
/** The shares of those surroundings that hair takes where its shade starts and where it is deepest, and the light lost there. */
const [ENCLOSED, DEEPEST] = [[0.25, 0.95], 0.7] as const;
/** Hair shuts out this much more light beside the jaw, and no more from this many units away. */
const BY_JAW = { gain: 1.05, reach: 0.2 };
/** In colour levels above black: light that has passed through hair is brown. */
const GLOW: Rgb = [16, 8, 4];

/** The neck and shoulders, in a standard look's pixels. */
export const bustBox = ({ figure: { jaw, unit }, parts }: Scene): Box =>
  clipBox({ left: jaw.chin.x - 0.55 * unit, top: jaw.brow.y, width: 1.1 * unit, height: 0.8 * unit }, parts.hair);

/** The shade deep between long hair and the jaw. Without it a collar glares there, and shows every notch of the hair's edge. */
export const hairShade = (scene: Scene): Layer => {
  const { figure, parts, lighting, zoom } = scene;
  const [box, belowJaw] = [bustBox(scene), belowJawOf(figure)];
  const hair = maskFrom(scaleSize(box, 1 / CELL), (_, column, row) => {
    const [x, y] = [box.left + (column + 0.5) * CELL, box.top + (row + 0.5) * CELL];
    // Lower down it lies flat on the chest.
    const standsOff = smoothStep(1, 0.5, (y - box.top) / box.height);
    const byJaw = smoothStep(BY_JAW.reach, 0, belowJaw({ x, y }));
    return sampleMask(parts.hair, x, y) * (standsOff + BY_JAW.gain * byJaw) * (1 - onThroat(figure, x, y));
  });
  const shade = layerAt(scaleBox(box, zoom), createRaster(scaleBox(box, zoom)));
  const colour = GLOW.map((level, channel) => level + lighting.black[channel]) as Rgb;
  resizeMask(blur(hair, (REACH * figure.unit) / CELL), shade).data.forEach((share, index) => {
    if (share > ENCLOSED[0]) paintPixel(shade, index, colour, DEEPEST * smoothStep(...ENCLOSED, share));
  });
  return shade;
};

/** The part of that shade which falls on a stack of layers. Its `trunk` has its own, and so has a hand that is held up. */
export const shadeOn = (stack: Layer[], trunk: Layer, scene: Scene): Layer => {
  const { figure, parts, zoom } = scene;
  const [behind, before] = [stack.slice(0, stack.indexOf(trunk)), stack.slice(stack.indexOf(trunk) + 1)];
  const shoulders = Math.min(figure.shoulderTip.left.y, figure.shoulderTip.right.y) * zoom;
  return fadeLayer(hairShade(scene), (x, y) => {
    const cloth = Math.max(opacityOf(before, { x, y }), opacityOf(behind, { x, y }) - opacityAt(trunk, { x, y }));
    return y < shoulders ? cloth * (1 - sampleMask(parts.arms, x / zoom, y / zoom)) : cloth;
  });
};
