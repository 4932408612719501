import { clipBox, padBox } from "../../../geometry/box";
import { scale, SIDES } from "../../../geometry/point";
import { smoothStep } from "../../../geometry/scalar";
import { nearnessTo } from "../../../image/area";
import { areaOf, boundsOf, type Mask, maskFrom, sampleMask } from "../../../image/mask";
import { cropRaster, luminance, type Raster } from "../../../image/raster";
import { spreadColour } from "../../../image/spread";
import { addGrain } from "../../draw/develop";
import { fadeLayer, type Layer } from "../../draw/layer";
import type { Scene } from "../../scene";
import { meanColour } from "../colours";
import { centimetreOf } from "../prop";

/** In square centimetres: less is a brow or a shadow that was taken for glasses. */
const LEAST_AREA = 12;
/** In centimetres: how far past the glasses their rim and its shadow may lie, and half an eye's width and height. */
const RIM = 0.9;
const EYE = { width: 1.9, height: 1.1 };
/** Behind a dark lens, the cheek has less than this share of its light. */
const DARK_LENS = 0.55;

/** The glasses that the person wears in the photo, if any. `cover` paints skin over them, but spares eyes that show. */
export const findOwnGlasses = (scene: Scene): { cover: Layer; areDark: boolean } | null => {
  const { parts, photo, figure, zoom } = scene;
  const cm = centimetreOf(scene);
  const bounds = boundsOf(parts.glasses);
  if (!bounds || areaOf(parts.glasses) < LEAST_AREA * cm ** 2) return null;

  const { left, top, width, height } = padBox(bounds, 3 * cm);
  const box = clipBox({ left: left * zoom, top: top * zoom, width: width * zoom, height: height * zoom }, photo);
  const inPicture = (mask: Mask, x: number, y: number): number => sampleMask(mask, x / zoom, y / zoom);
  const near = nearnessTo(parts.glasses, RIM * cm);
  const eyes = SIDES.map((side) => scale(figure.pose.eye[side], zoom));
  // Beside the face, what the glasses hid is more likely hair or the room than skin.
  const known = maskFrom(box, (_, column, row) => {
    const [x, y] = [box.left + column, box.top + row];
    const isBesideFace = Math.max(eyes[0].x - x, x - eyes[1].x) > 2 * EYE.width * cm * zoom;
    return Number((isBesideFace || inPicture(parts.skin, x, y) > 0.8) && inPicture(near, x, y) === 0);
  });
  const bare = { ...box, ...spreadColour(cropRaster(photo, box), known) };

  const cheeks = eyes.map(({ x, y }) => ({ x: x - box.left, y: y + EYE.height * cm * zoom - box.top }));
  const lightOf = (face: Raster): number => luminance(...meanColour(face, cheeks));
  const areDark = lightOf(cropRaster(photo, box)) < DARK_LENS * lightOf(bare);
  const cover = fadeLayer(bare, (x, y) => {
    const fromEye = Math.min(...eyes.map((eye) => Math.hypot((x - eye.x) / EYE.width, (y - eye.y) / EYE.height)));
    return (
      smoothStep(0, 0.5 * RIM * cm, inPicture(near, x, y)) * (areDark ? 1 : smoothStep(0.7, 1.3, fromEye / (cm * zoom)))
    );
  });
  return { cover: addGrain(cover, scene), areDark };
};
