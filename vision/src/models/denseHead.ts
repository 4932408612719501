import { scaleSize, type Size } from "../geometry/box";
import type { Raster } from "../image/raster";
import { extractFeatures, type Models, PATCH, pixelsOf, type Tensors } from "./runtime";

/** A head that labels pixels draws each of the backbone's patches as a square of this many. */
export const CELL = 16;

/** The columns and rows of about that many patches. Time grows a little faster than their number. */
export const gridFor = (size: Size, patchCount: number): Size => {
  const { width, height } = scaleSize(size, Math.sqrt(patchCount / (size.width * size.height)));
  return { width: Math.min(width, patchCount), height: Math.min(height, patchCount) };
};

export const runDenseHead = async (models: Models, name: string, view: Raster, grid: Size): Promise<Tensors> => {
  const { patches } = await extractFeatures(models, view, scaleSize(grid, PATCH));
  return models.run(name, { patches, detail: await pixelsOf(view, scaleSize(grid, CELL)) });
};
