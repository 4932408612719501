import { arch, clamp, lerp, offCentre } from "../../../geometry/scalar";
import { spanAt, widthOf } from "../../../geometry/strip";
import type { Panel } from "../../draw/panel";
import { paint } from "../prop";
import { rowSpans } from "../silhouette";
import type { ShapeHat } from "./hat";

/** In centimetres above the eyes: its edge over the face and at the sides, and the lowest and highest that its top is. */
const [EDGE, TOP] = [
  { brow: 2.4, sides: -0.5 },
  { lowest: 14.5, highest: 17.5 },
];
/** How far down the hat it grips the head. */
const GRIP = 0.7;
/** In centimetres: how far it stands off the head there. */
const THICKNESS = 0.8;

/** A beanie and a cap seen head on have one outline. In that outline and its own pixels, either still looks like itself. */
export const plainHat: ShapeHat = ({ mask, cutOut }, skull, scene) => {
  const girth = Math.max(widthOf(spanAt(rowSpans(mask), GRIP)), 0.8 * mask.width);
  const cmPerPixel = (2 * (skull.radius + THICKNESS)) / girth;
  const top = clamp(mask.height * cmPerPixel, TOP.lowest, TOP.highest);
  const panel: Panel = {
    source: (u, v) => ({ x: u * mask.width, y: v * mask.height }),
    target: (u, v) =>
      skull.toPicture((u - 0.5) * mask.width * cmPerPixel, lerp(top, lerp(EDGE.sides, EDGE.brow, arch(u)), v)),
    turn: (u) => 0.6 * offCentre(u),
  };
  return { layer: paint(panel, cutOut, scene), band: EDGE.sides + 1, overhang: 0.035 };
};
