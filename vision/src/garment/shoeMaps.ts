import { alphaOf, type Mask } from "../image/mask";
import { type Raster, resizeRaster, toRaster, toSharp } from "../image/raster";
import { extractFeatures, masksOf, type Models, pixelsOf } from "../models/runtime";

// As in training/shoes/network.py.
const SIDE = 280;
const DETAIL = { width: 160, height: 160 };

/** Each covers the square round a sticker of shoes. The lining is whatever a foot would hide. */
type ShoeMaps = Record<"whole" | "lining" | "core" | "along", Mask>;

export const readShoeMaps = async (models: Models, sticker: Raster): Promise<ShoeMaps> => {
  const square = await toRaster(toSharp(sticker).resize(SIDE, SIDE, { fit: "contain", background: "transparent" }));
  const { patches } = await extractFeatures(models, square, square);
  const { maps } = await models.run("shoe", { patches, detail: await pixelsOf(square, DETAIL) });
  const [lining, core, along] = masksOf(maps);
  return { whole: alphaOf(await resizeRaster(square, DETAIL)), lining, core, along };
};
