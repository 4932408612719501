import { Tensor } from "onnxruntime-node";
import { alphaOf } from "../image/mask";
import { type Raster, toRaster, toSharp } from "../image/raster";
import { extractFeatures, type Models } from "../models/runtime";

/** In pixels, and the same as in training/facts. */
const SIDE = 224;
const MARGIN = 7;

type Attribute = "kind" | "colour" | "pattern" | "style" | "warmth" | "sleeve" | "hem" | "view" | "turns" | "wearable";

/** The odds of each attribute's values, in the order of training/facts/vocabulary.py, and two parts of a likeness. */
export type Reading = Record<Attribute | "identity" | "tints", Float32Array>;

/** The sticker in the middle of the clear square that the head reads. */
export const toSquare = (sticker: Raster): Promise<Raster> =>
  toRaster(
    toSharp(sticker)
      .resize(SIDE - 2 * MARGIN, SIDE - 2 * MARGIN, { fit: "contain", background: "transparent" })
      .extend({ top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN, background: "transparent" }),
  );

export const readSquare = async (models: Models, square: Raster): Promise<Reading> => {
  const features = await extractFeatures(models, square, square);
  const outputs = await models.run("facts", { ...features, alpha: new Tensor(alphaOf(square).data, [1, SIDE, SIDE]) });
  return Object.fromEntries(Object.entries(outputs).map(([name, { data }]) => [name, data])) as Reading;
};
