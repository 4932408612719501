import { padBox } from "../../../geometry/box";
import { smoothStep } from "../../../geometry/scalar";
import { blur } from "../../../image/blur";
import { maskFrom, sampleMask } from "../../../image/mask";
import { createLayer, type Layer, opacityAt } from "../../draw/layer";
import type { Scene } from "../../scene";
import type { Stance } from "./stance";

/** In centimetres: a dark line where the sole meets the floor, and a faint pool that falls away from the light. */
const SHADOWS = [
  { spread: 0.4, drop: 0.55, aside: 0.2, strength: 0.9 },
  { spread: 1.9, drop: 0.9, aside: 1.6, strength: 0.45 },
];

export const floorShadow = (shoe: Layer, { cm, ground }: Stance, { zoom, photo, lighting }: Scene): Layer => {
  const pixels = cm * zoom;
  const layer = createLayer(padBox(shoe, 6 * pixels), photo);
  const nearFloor = maskFrom(layer, (_, column, row) => {
    const [x, y] = [layer.left + column, layer.top + row];
    return opacityAt(shoe, { x, y }) * smoothStep(-6, -1, (y / zoom - ground) / cm);
  });
  for (const { spread, drop, aside, strength } of SHADOWS) {
    const soft = blur(nearFloor, spread * pixels);
    const dark = maskFrom(layer, (_, x, y) => sampleMask(soft, x + lighting.side * aside * pixels, y - drop * pixels));
    dark.data.forEach(
      (share, index) => (layer.data[4 * index + 3] += strength * share * (255 - layer.data[4 * index + 3])),
    );
  }
  return layer;
};
