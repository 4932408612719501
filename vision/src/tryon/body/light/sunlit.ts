import { smoothStep } from "../../../geometry/scalar";
import type { Raster } from "../../../image/raster";
import { extractFeatures, type Models } from "../../../models/runtime";

// As in training/light/sunlit.py.
const SIZE = { width: 196, height: 294 };

/** From 0 to 1: how surely the sun shines on the person's front. Hard shadows on a dull day are the worse mistake. */
export const judgeSun = async (models: Models, view: Raster): Promise<number> => {
  const { sun } = await models.run("sunlit", await extractFeatures(models, view, SIZE));
  return smoothStep(0.4, 0.85, Number(sun.data[0]));
};
