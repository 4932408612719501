import { across, direction, dot, outward, scale, type Side, subtract } from "../../geometry/point";
import { bell, smoothStep } from "../../geometry/scalar";
import { middleOf, type Span, widthOf } from "../../geometry/strip";
import type { Layer } from "../draw/layer";
import type { Scene } from "../scene";

/** In units: how far the hand drags the middle of the mouth down. */
const SAG = 0.014;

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
  for (let at = 0; at < data.length; at += 4) {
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
    1 - 0.14 * smoothStep(-0.06, 0, inside) - 0.26 * smoothStep(-0.016, 0, inside);
  return aroundPocket(arm, mouth, side, scene, shown, light);
};

/** 1 on the outline of the hand under the cloth. */
const fromKnuckles: InPocket = (aside, inside) => Math.hypot((aside - 3 * inside) / 1.05, (inside - 0.02) / 0.15);

const pocketLight: InPocket = (aside, inside) => {
  const open = Math.max(0, 1 - ((aside + 0.1) / 1.25) ** 2);
  const gape = Math.sqrt(open) * bell(inside, -0.002, inside < 0 ? 0.003 + 0.016 * open : 0.003);
  const lip = open * (bell(inside, 0.007, 0.005) - bell(inside, 0.018, 0.003));
  const round = fromKnuckles(aside, inside);
  const swell = 0.5 * bell(round, 0.2, 0.45) - bell(round, 1, 0.24) * smoothStep(0, 0.1, inside);
  return 1 + 0.16 * lip + 0.17 * smoothStep(0, 0.03, inside) * swell - 0.6 * gape;
};

/** The patch of `cloth` that holds the hand, with the gape of the mouth, its lit lip, and the swell below. */
export const pocketIn = (cloth: Layer, mouth: Span, side: Side, scene: Scene): Layer =>
  aroundPocket(
    cloth,
    mouth,
    side,
    scene,
    (aside, inside) => Number(inside > -0.04 && fromKnuckles(aside, inside) < 1.6),
    pocketLight,
  );
