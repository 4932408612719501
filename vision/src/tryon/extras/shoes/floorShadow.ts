import { padBox } from "../../../geometry/box";
import { bell, evenly, smoothStep } from "../../../geometry/scalar";
import { blur } from "../../../image/blur";
import { createMask } from "../../../image/mask";
import { createLayer, type Layer, mergeLayers, opacityAt } from "../../draw/layer";
import type { Scene } from "../../scene";
import type { Outcome } from "../prop";
import type { Stance } from "./stance";

/** In centimetres: a dark line where the sole meets the floor. Nothing over `highest` adds to it. */
const CONTACT = { spread: 0.55, drop: 0.6, highest: 5, strength: 0.95 };
/** In centimetres: a pool round the foot, where the body keeps the sky off the floor. It lies away from the light. */
const POOL = { width: 10, depth: 3.2, forward: 1, aside: 2.5, strength: 0.32 };
/** A pool has faded at so many times its width and depth. */
const FADED = 2.2;

const poolUnder = ({ cm, ankle, ground }: Stance, { zoom, photo, lighting }: Scene): Layer => {
  const [x, y] = [(ankle.x - lighting.side * POOL.aside * cm) * zoom, (ground + POOL.forward * cm) * zoom];
  const [width, depth] = [POOL.width * cm * zoom, POOL.depth * cm * zoom];
  const layer = createLayer(
    { left: x - FADED * width, top: y - FADED * depth, width: 2 * FADED * width, height: 2 * FADED * depth },
    photo,
  );
  const columns = evenly(layer.width, (_, column) => bell(layer.left + column, x, width));
  for (let row = 0, at = 3; row < layer.height; row++) {
    const darkest = 255 * POOL.strength * bell(layer.top + row, y, depth);
    for (let column = 0; column < layer.width; column++, at += 4) layer.data[at] = darkest * columns[column];
  }
  return layer;
};

const contactUnder = (shoe: Layer, { cm, ground }: Stance, { zoom, photo }: Scene): Layer => {
  const [spread, drop] = [CONTACT.spread * cm * zoom, CONTACT.drop * cm * zoom];
  const layer = createLayer(padBox(shoe, drop + 2 * spread), photo);
  const nearFloor = createMask(layer);
  for (let row = 0; row < layer.height; row++) {
    const y = layer.top + row;
    const nearness = smoothStep(-CONTACT.highest, 0, (y / zoom - ground) / cm);
    for (let column = 0; nearness && column < layer.width; column++)
      nearFloor.data[row * layer.width + column] = nearness * opacityAt(shoe, { x: layer.left + column, y: y - drop });
  }
  const { data } = blur(nearFloor, spread);
  for (let at = 0; at < data.length; at++) layer.data[4 * at + 3] = 255 * CONTACT.strength * data[at];
  return layer;
};

export const floorShadow = (shoe: Layer, stance: Stance, scene: Scene): Outcome["placed"][number] => ({
  depth: "behind",
  layer: mergeLayers([poolUnder(stance, scene), contactUnder(shoe, stance, scene)]),
});
