import { Tensor } from "onnxruntime-node";
import { type Box, clipBox, lengthOf, padBox, scaleSize } from "../geometry/box";
import { boxInPhoto } from "../geometry/frames";
import { firm, where } from "../image/area";
import { areaOf, boundsOf, type Mask, maskFrom, reframeMask } from "../image/mask";
import { cropRaster, type Raster } from "../image/raster";
import { extractFeatures, masksOf, type Models, PATCH } from "../models/runtime";
import { anyOf } from "./parseParts";
import type { Parts } from "./person";
import { GARMENTS } from "./settleOutfit";

// These two are the same as in training/layers. The margin is a share of the clothes' length.
const VIEW = scaleSize({ width: 14, height: 30 }, PATCH);
const MARGIN = 0.06;
/** Neither head can rule a garment out: these odds are added to what each says. */
const DOUBT = 0.005;
/** As shares of the cloth. With less of either in sight, tights stay as the bottom, since leggings will do for them. */
const LEAST_OVER_TIGHTS = { bottom: 0.03, dress: 0.2 };

/** The odds of each of GARMENTS and then of tights, where there is cloth. */
const readLayers = async (models: Models, photo: Raster, frame: Box, cloth: Mask, bounds: Box): Promise<Mask[]> => {
  const tight = boxInPhoto(bounds, cloth, frame);
  const box = clipBox(padBox(tight, MARGIN * lengthOf(tight)), photo);
  const { layers } = await models.run("layers", {
    ...(await extractFeatures(models, cropRaster(photo, box), VIEW)),
    cloth: new Tensor(reframeMask(cloth, frame, box, VIEW).data, [1, VIEW.height, VIEW.width]),
  });
  return masksOf(layers).map((layer) => reframeMask(layer, box, frame, cloth));
};

/** Shares the cloth out again by two opinions. The first is the finer, counts double and is changed in place. */
const agree = (cloth: Mask, first: Mask[], second: Mask[]): void => {
  for (let index = 0; index < cloth.data.length; index++) {
    if (cloth.data[index] < DOUBT) continue;
    const claims = first.map(({ data }, at) => (data[index] + DOUBT) * Math.sqrt(second[at].data[index] + DOUBT));
    const total = claims.reduce((sum, claim) => sum + claim);
    for (const [at, { data }] of first.entries()) data[index] = (cloth.data[index] * claims[at]) / total;
  }
};

/**
 * Has a second head, which compares the patches of cloth with each other, say which garment each belongs to. It also
 * knows tights, which would lend a skirt their colour. The parts cover a frame of the photo, and are changed in place.
 */
export const revisitLayers = async (models: Models, photo: Raster, frame: Box, parts: Parts): Promise<void> => {
  const cloth = anyOf(parts, GARMENTS);
  const bounds = boundsOf(cloth);
  if (!bounds) return;
  const [top, outer, bottom, dress, tights] = await readLayers(models, photo, frame, cloth, bounds);
  const onLegs = maskFrom(cloth, (index) => bottom.data[index] + tights.data[index]);
  agree(
    cloth,
    GARMENTS.map((garment) => parts[garment]),
    [top, outer, onLegs, dress],
  );
  const overTights = where(parts.bottom, (_x, _y, index) => bottom.data[index] / (onLegs.data[index] || 1));
  const shareOf = (garment: Mask): number => areaOf(firm(garment)) / areaOf(cloth);
  const areCovered = shareOf(overTights) > LEAST_OVER_TIGHTS.bottom || shareOf(parts.dress) > LEAST_OVER_TIGHTS.dress;
  if (areCovered) parts.bottom = overTights;
};
