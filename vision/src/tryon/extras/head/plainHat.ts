import { arch, clamp, lerp, offCentre } from "../../../geometry/scalar";
import { spanAt, widthOf } from "../../../geometry/strip";
import { paintSolids, type Solid } from "../../draw/solid";
import { centimetreOf } from "../prop";
import { lowerEdge, rowSpans } from "../silhouette";
import type { ShapeHat } from "./hat";

/** In centimetres above the eyes: its edge over the face, and how much lower that is at the sides. */
const EDGE = { brow: 4.2, arch: 4.6 };
/** In centimetres above the eyes. */
const TOP = { lowest: 13.8, highest: 15 };
/** How far down the hat it grips the head. */
const GRIP = 0.6;
/** In centimetres: how far it stands off the head there. */
const THICKNESS = 0.5;

/** A beanie and a cap seen head on have one outline. In that outline and its own pixels, either still looks like itself. */
export const plainHat: ShapeHat = ({ mask, toPhoto, cutOut }, skull, scene) => {
  const girth = Math.max(widthOf(spanAt(rowSpans(mask), GRIP)), 0.8 * mask.width);
  const cmPerPixel = (2 * (skull.radius + THICKNESS)) / girth;
  const hem = lowerEdge(mask, 0.15 * mask.width, 0.85 * mask.width);
  const top = clamp(EDGE.brow + hem(0.5) * cmPerPixel, TOP.lowest, TOP.highest);
  const solid: Solid = {
    texture: cutOut,
    source: (u, v) => toPhoto({ x: u * mask.width, y: v * mask.height }),
    surface: (u, v) => {
      const down = (v * mask.height) / Math.max(hem(clamp((u - 0.15) / 0.7)), mask.height / 3);
      const aside = (u - 0.5) * mask.width * cmPerPixel + clamp(skull.face, -4, 4) * arch(u) * lerp(0.2, 0.9, v);
      const { x, y } = skull.toPicture(aside, lerp(top, EDGE.brow - EDGE.arch * offCentre(u) ** 2, down));
      return { x, y, z: 0.6 * skull.radius * arch(u) * centimetreOf(scene) };
    },
    modelling: () => 0.5,
    exposure: () => 1.05,
  };
  return { layer: paintSolids([solid], scene), band: 1, overhang: 0.04 };
};
