import { alphaOf } from "../../../image/mask";
import { type Raster, resizeRaster, toRaster, toSharp } from "../../../image/raster";
import { extractFeatures, masksOf, type Models, pixelsOf } from "../../../models/runtime";
import { type Shoe, traceShoes } from "./traceShoes";

// As in training/shoes/network.py.
const SIDE = 280;
const DETAIL = { width: 160, height: 160 };

export const readShoes = async (models: Models, sticker: Raster): Promise<Shoe[]> => {
  const square = await toRaster(toSharp(sticker).resize(SIDE, SIDE, { fit: "contain", background: "transparent" }));
  const { patches } = await extractFeatures(models, square, square);
  const { maps } = await models.run("shoe", { patches, detail: await pixelsOf(square, DETAIL) });
  const [lining, core, along] = masksOf(maps);
  return traceShoes({ whole: alphaOf(await resizeRaster(square, DETAIL)), lining, core, along });
};
