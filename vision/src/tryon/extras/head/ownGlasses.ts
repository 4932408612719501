import { scale, SIDES, subtract } from "../../../geometry/point";
import { smoothStep } from "../../../geometry/scalar";
import { meanColour } from "../../../image/colour";
import { sampleMask } from "../../../image/mask";
import { luminance } from "../../../image/raster";
import { fadeLayer, type Layer } from "../../draw/layer";
import type { Scene } from "../../scene";
import { centimetreOf } from "../prop";
import { paintOut } from "./paintOut";

/** In centimetres: half an eye's width and height. */
const EYE = { width: 1.9, height: 1.1 };
/** Behind a dark lens, the cheek has less than this share of its light. */
const DARK_LENS = 0.55;

/** The glasses that the person wears in the photo, if any. `cover` paints them out, but spares eyes that show. */
export const findOwnGlasses = (scene: Scene): { cover: Layer; areDark: boolean } | null => {
  const { parts, photo, figure, zoom } = scene;
  const { eye } = figure.pose;
  const cm = centimetreOf(scene);
  // Beside the face, what the glasses hid is more likely hair or the room than skin.
  const isBesideFace = (x: number): boolean => Math.max(eye.left.x - x, x - eye.right.x) > 2 * EYE.width * cm;
  const bare = paintOut(parts.glasses, (x, y) => isBesideFace(x) || sampleMask(parts.skin, x, y) > 0.8, scene);
  if (!bare) return null;

  const cheeks = SIDES.map((side) => scale({ x: eye[side].x, y: eye[side].y + EYE.height * cm }, zoom));
  const bareCheeks = cheeks.map((cheek) => subtract(cheek, { x: bare.left, y: bare.top }));
  const areDark = luminance(...meanColour(photo, cheeks)) < DARK_LENS * luminance(...meanColour(bare, bareCheeks));
  const eyesAway = (x: number, y: number): number =>
    Math.min(...SIDES.map((side) => Math.hypot((x - eye[side].x) / EYE.width, (y - eye[side].y) / EYE.height))) / cm;
  return {
    cover: areDark ? bare : fadeLayer(bare, (x, y) => smoothStep(0.7, 1.3, eyesAway(x / zoom, y / zoom))),
    areDark,
  };
};
