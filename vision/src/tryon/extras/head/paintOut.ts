import { clipBox, padBox, scaleBox } from "../../../geometry/box";
import type { Covers } from "../../../geometry/point";
import { smoothStep } from "../../../geometry/scalar";
import type { Area } from "../../../image/area";
import { nearnessTo } from "../../../image/distance";
import { areaOf, boundsOf, maskFrom, sampleMask } from "../../../image/mask";
import { cropRaster } from "../../../image/raster";
import { spreadColour } from "../../../image/spread";
import { addGrain } from "../../draw/develop";
import { fadeLayer, type Layer, layerAt } from "../../draw/layer";
import type { Scene } from "../../scene";
import { centimetreOf } from "../prop";

/** In square centimetres: less is a brow or a shadow that was taken for something worn. */
const LEAST_AREA = 12;
/** In centimetres: how far past what was found of it its edge and its shadow may lie. */
const RIM = 0.9;

/** Covers what the person wears in the photo with the nearby colours that `isFit` accepts. Null if they wear none. */
export const paintOut = (worn: Area, isFit: Covers, scene: Scene): Layer | null => {
  const { photo, zoom } = scene;
  const cm = centimetreOf(scene);
  const bounds = boundsOf(worn);
  if (!bounds || areaOf(worn) < LEAST_AREA * cm ** 2) return null;

  const box = clipBox(scaleBox(padBox(bounds, 3 * RIM * cm), zoom), photo);
  const near = nearnessTo(worn, RIM * cm);
  const known = maskFrom(box, (_, column, row) => {
    const [x, y] = [(box.left + column) / zoom, (box.top + row) / zoom];
    return Number(isFit(x, y) && sampleMask(near, x, y) === 0);
  });
  const bare = addGrain(layerAt(box, spreadColour(cropRaster(photo, box), known)), scene);
  return fadeLayer(bare, (x, y) => smoothStep(0, 0.5 * RIM * cm, sampleMask(near, x / zoom, y / zoom)));
};
