import { Tensor } from "onnxruntime-node";
import { extractFeatures, type Models } from "../models/runtime";
import type { Square } from "./squares";

type Attribute = "kind" | "colour" | "pattern" | "style" | "warmth" | "sleeve" | "hem" | "view" | "turns" | "wearable";

/** The odds of each attribute's values, in the order of training/facts/vocabulary.py, and two parts of a likeness. */
export type Reading = Record<Attribute | "identity" | "tints", Float32Array>;

export const readSquare = async (models: Models, { picture, piece }: Square): Promise<Reading> => {
  const features = await extractFeatures(models, picture, piece);
  const alpha = new Tensor(piece.data, [1, piece.height, piece.width]);
  const outputs = await models.run("facts", { ...features, alpha });
  return Object.fromEntries(Object.entries(outputs).map(([name, { data }]) => [name, data])) as Reading;
};
