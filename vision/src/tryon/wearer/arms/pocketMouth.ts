import { clipBox, squareAround } from "../../../geometry/box";
import { across, direction, dot, outward, scale, type Side, subtract } from "../../../geometry/point";
import { bell, smoothStep } from "../../../geometry/scalar";
import { middleOf, type Span, widthOf } from "../../../geometry/strip";
import { cropRaster } from "../../../image/raster";
import { createLayer, type Layer, paintOver } from "../../draw/layer";
import type { Scene } from "../../scene";

/** In units: how far the hand drags the middle of the mouth down, and how far below that it moves the cloth. */
const [SAG, REACH] = [0.014, 0.22];

/** In grey levels: what shows the form of black cloth. */
const SHEEN = 30;

/** `aside` runs from -1 at the mouth's inner end to 1 at its outer, and `inside` is in units down the pocket. */
type InPocket = (aside: number, inside: number) => number;

/** A copy of a layer with its `opacity` and `light` multiplied around a pocket. */
const aroundPocket = (
  layer: Layer,
  mouth: Span,
  side: Side,
  scene: Scene,
  opacity: InPocket,
  light: InPocket,
): Layer => {
  const [middle, along, half] = [middleOf(mouth), direction(mouth.left, mouth.right), widthOf(mouth) / 2];
  const { width, left, top } = layer;
  const data = layer.data.slice();
  const firstRow = Math.max(0, Math.floor((middle.y - REACH * scene.figure.unit) * scene.zoom) - top - 2);
  for (let at = 4 * width * firstRow; at < data.length; at += 4) {
    if (!data[at + 3]) continue;
    const pixel = { x: left + ((at / 4) % width) + 0.5, y: top + Math.floor(at / 4 / width) + 0.5 };
    const offset = subtract(scale(pixel, 1 / scene.zoom), middle);
    const aside = (outward(side) * dot(offset, along)) / half;
    const inside = -dot(offset, across(along)) / scene.figure.unit - SAG * Math.max(0, 1 - aside ** 2);
    data[at + 3] *= opacity(aside, inside);
    const gain = data[at + 3] ? light(aside, inside) - 1 : 0;
    for (let channel = at; channel < at + 3; channel++) data[channel] += gain * (data[channel] + SHEEN);
  }
  return { ...layer, data };
};

/** What stays in sight of a hand or cuff that goes into a pocket. It darkens on the way in. */
export const outOfPocket = (arm: Layer, mouth: Span, side: Side, scene: Scene): Layer => {
  const edge = scene.softness / scene.figure.unit / 2;
  const shown: InPocket = (_aside, inside) => smoothStep(edge, -edge, inside);
  const light: InPocket = (_aside, inside) =>
    1 - 0.1 * smoothStep(-0.06, 0, inside) - 0.24 * smoothStep(-0.016, 0, inside);
  return aroundPocket(arm, mouth, side, scene, shown, light);
};

/** The share of its light that cloth gains or loses. */
const pocketLight: InPocket = (aside, inside) => {
  const open = Math.max(0, 1 - ((aside + 0.1) / 1.25) ** 2);
  const gape = Math.sqrt(open) * bell(inside, -0.002, inside < 0 ? 0.003 + 0.016 * open : 0.003);
  const lip = open * (bell(inside, 0.007, 0.005) - bell(inside, 0.018, 0.003));
  // The cloth rises over the back of the hand, and drags into a crease beside the thumb.
  const fromHand = aside - 3 * inside;
  const swell = bell(inside, 0.07, 0.07) * (0.6 * bell(fromHand, 0.1, 0.6) - bell(fromHand, -0.95, 0.3));
  return 0.16 * lip + 0.11 * smoothStep(0, 0.03, inside) * swell - 0.68 * gape;
};

/** A glaze over the `cloth` that holds the hand: the gape of the mouth, its lit lip, and the swell below. */
export const pocketIn = (cloth: Layer[], mouth: Span, side: Side, scene: Scene): Layer => {
  const middle = scale(middleOf(mouth), scene.zoom);
  const patch = createLayer(squareAround(middle, 2 * REACH * scene.figure.unit * scene.zoom), scene.photo);
  for (const layer of cloth) {
    const box = clipBox({ ...patch, left: patch.left - layer.left, top: patch.top - layer.top }, layer);
    if (box.width > 1 && box.height > 1)
      paintOver(patch, { ...cropRaster(layer, box), left: layer.left + box.left, top: layer.top + box.top });
  }
  // It is sheer, so that the shadows of other pieces show through.
  const opacity: InPocket = (aside, inside) => Math.abs(pocketLight(aside, inside));
  return aroundPocket(patch, mouth, side, scene, opacity, (aside, inside) => 1 + Math.sign(pocketLight(aside, inside)));
};
