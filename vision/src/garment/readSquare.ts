import { Tensor } from "onnxruntime-node";
import { extractFeatures, type Models } from "../models/runtime";
import { mirrored, type Square } from "./squares";

type Fact = "kind" | "colour" | "pattern" | "style" | "warmth" | "sleeve" | "hem" | "shoeCut";
type Circumstance = "view" | "turns" | "wearable" | "pieces";

/** The odds of each attribute's values, in the order of training/facts/vocabulary.py, and two parts of a likeness. */
export type Reading = Record<Fact | Circumstance | "identity" | "tints", Float32Array>;

export const readSquare = async (models: Models, { picture, piece }: Square): Promise<Reading> => {
  const features = await extractFeatures(models, picture, piece);
  const alpha = new Tensor(piece.data, [1, piece.height, piece.width]);
  const outputs = await models.run("facts", { ...features, alpha });
  return Object.fromEntries(Object.entries(outputs).map(([name, { data }]) => [name, data])) as Reading;
};

/** Twice the work for steadier odds. A garment's mirror image has another identity, so that is left as it is. */
export const readBothWays = async (models: Models, square: Square): Promise<Reading> => {
  const { identity, ...first } = await readSquare(models, square);
  const second = await readSquare(models, await mirrored(square));
  const averaged = Object.entries(first).map(([name, values]) => [
    name,
    values.map((value, place) => (value + second[name as keyof Reading][place]) / 2),
  ]);
  return { ...(Object.fromEntries(averaged) as Reading), identity };
};
