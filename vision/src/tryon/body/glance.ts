import { smoothStep } from "../../geometry/scalar";
import type { Raster } from "../../image/raster";
import { extractFeatures, type Models } from "../../models/runtime";

// As in training/common/glance.py.
const SIZE = { width: 196, height: 294 };

/** What a small view of the whole photo tells, each from 0 to 1. */
export type Glance = {
  /** How surely the sun shines on the person's front. Hard shadows on a dull day are the worse mistake. */
  sun: number;
  /** How far what the clothes hide is given a man's build: a broad chest and thick limbs. */
  brawn: number;
  /** The same for faint hair on those limbs. That would be the worse mistake, so it takes longer odds. */
  hairiness: number;
};

export const glanceAt = async (models: Models, view: Raster): Promise<Glance> => {
  const features = await extractFeatures(models, view, SIZE);
  const [{ sun }, { brawn }] = [await models.run("sunlit", features), await models.run("brawn", features)];
  const odds = Number(brawn.data[0]);
  return {
    sun: smoothStep(0.4, 0.85, Number(sun.data[0])),
    brawn: smoothStep(0.27, 0.58, odds),
    hairiness: smoothStep(0.6, 0.8, odds),
  };
};
