import { bell, smoothStep } from "../../../geometry/scalar";
import { blur } from "../../../image/blur";
import { maskFrom } from "../../../image/mask";
import { createLayer, type Layer, opacityAt } from "../../draw/layer";
import type { Scene } from "../../scene";
import type { Stance } from "./stance";

/** In centimetres: a dark line where the sole meets the floor. */
const CONTACT = { spread: 0.55, drop: 0.6, strength: 0.95 };
/** In centimetres: a pool round the foot, where the body keeps the sky off the floor. It lies away from the light. */
const POOL = { width: 10, depth: 3.2, forward: 1, aside: 2.5, strength: 0.32 };

export const floorShadow = (shoe: Layer, { cm, ankle, ground }: Stance, { zoom, photo, lighting }: Scene): Layer => {
  const pixels = cm * zoom;
  const reach = 2.2 * POOL.width * pixels;
  const pool = { x: (ankle.x - lighting.side * POOL.aside * cm) * zoom, y: (ground + POOL.forward * cm) * zoom };
  const layer = createLayer({ left: pool.x - reach, top: pool.y - reach / 2, width: 2 * reach, height: reach }, photo);
  const nearFloor = maskFrom(layer, (_, column, row) => {
    const [x, y] = [layer.left + column, layer.top + row];
    return opacityAt(shoe, { x, y: y - CONTACT.drop * pixels }) * smoothStep(-5, 0, (y / zoom - ground) / cm);
  });
  const contact = blur(nearFloor, CONTACT.spread * pixels).data;
  const light = maskFrom(layer, (index, x, y) => {
    const inPool = bell(layer.left + x, pool.x, POOL.width * pixels) * bell(layer.top + y, pool.y, POOL.depth * pixels);
    return (1 - CONTACT.strength * contact[index]) * (1 - POOL.strength * inPool);
  });
  light.data.forEach((share, index) => (layer.data[4 * index + 3] = 255 * (1 - share)));
  return layer;
};
