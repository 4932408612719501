import { padBox, scaleBox } from "../../geometry/box";
import { evenly, lerp, smoothStep } from "../../geometry/scalar";
import { boxPatch } from "../../geometry/strip";
import { blur } from "../../image/blur";
import { meanColour } from "../../image/colour";
import { alphaOf } from "../../image/mask";
import { luminance } from "../../image/raster";
import type { Layer } from "../draw/layer";
import type { Scene } from "../scene";
import { centimetreOf } from "./prop";

/** The grey level of surroundings that neither brighten nor dim a piece, and the share of their colour that their light has. */
const AROUND = { usual: 135, tint: 0.6 };
/** The share of its light that a rounded piece has from them, in its middle and at its rim; and the share that the rim mirrors. */
const SHARE = { middle: 0.14, rim: 0.5, mirrored: 0.15 };
/** In centimetres. */
const [RIM, SURROUNDINGS] = [1.6, 10];

/** Darkens a rounded piece in a dark room and makes it glow against the sky, in place. */
export const inSurroundings = (layer: Layer, scene: Scene): Layer => {
  const [{ data }, cm] = [layer, centimetreOf(scene) * scene.zoom];
  const view = boxPatch(scaleBox(padBox(layer, SURROUNDINGS * cm), 1 / scene.zoom));
  const colour = meanColour(scene.emptyView, evenly(9, (u) => evenly(9, (v) => view(u, v))).flat());
  const around = colour.map((level) => lerp(luminance(...colour), level, AROUND.tint));
  const depths = blur(alphaOf(layer), RIM * cm).data;
  // Its lower edge is turned away from the sky, so the rim is felt for further up.
  const upward = Math.round(0.7 * RIM * cm) * layer.width;
  for (let index = 0; index < depths.length; index++) {
    const rim = index < upward ? 1 : smoothStep(1, 0.4, depths[index - upward]);
    for (let channel = 0; data[4 * index + 3] && channel < 3; channel++) {
      const [level, light] = [data[4 * index + channel], around[channel]];
      const share = lerp(SHARE.middle, SHARE.rim, rim) * (light > AROUND.usual ? (1 - level / 255) ** 2 : 1);
      const lit = level * lerp(1, light / AROUND.usual, share);
      data[4 * index + channel] = lit + SHARE.mirrored * rim * rim * Math.max(0, light - lit);
    }
  }
  return layer;
};
