import { CATEGORIES } from "@penderie/core";
import { scaleSize } from "../geometry/box";
import { type Mask, maskFrom, resizeMask } from "../image/mask";
import type { Raster } from "../image/raster";
import { findRegions } from "../image/regions";
import { gridFor } from "../models/denseHead";
import { extractFeatures, masksOf, type Models, PATCH } from "../models/runtime";

/** The same as in training/facts/flat_lay.py. */
const PATCH_COUNT = 400;
/** As a share of all the cloth in the photo: sunglasses beside a coat and trousers are a little more. */
const LEAST_SHARE = 0.012;
/** A patch with less than this share of the cloth that it touches is a pocket, a collar or a print. */
const LEAST_SHARE_OF_HEAP = 0.1;
const MOST_PIECES = 8;

/** For each pixel of the mask, the place in CATEGORIES of the one that it most likely belongs to. */
const labelCategories = async (models: Models, photo: Raster, cloth: Mask): Promise<Uint8Array> => {
  const features = await extractFeatures(models, photo, scaleSize(gridFor(photo, PATCH_COUNT), PATCH));
  const { categories } = await models.run("flatLay", features);
  const odds = masksOf(categories).map((coarse) => resizeMask(coarse, cloth).data);
  return new Uint8Array(cloth.data.length).map((_, index) =>
    odds.reduce((leader, each, category) => (each[index] > odds[leader][index] ? category : leader), 0),
  );
};

/** Divides the cloth in a photo into pieces, largest first, even where they touch or overlap. Two shoes are one. */
export const splitFlatLay = async (models: Models, photo: Raster, cloth: Mask): Promise<Mask[]> => {
  const categories = await labelCategories(models, photo, cloth);
  const heaps = findRegions(cloth);
  const heapAreas = Object.fromEntries(heaps.regions.map(({ label, area }) => [label, area]));
  const clothArea = heaps.regions.reduce((sum, { area }) => sum + area, 0);

  const pieces = CATEGORIES.flatMap((category, place) => {
    const { regions, labels } = findRegions(
      maskFrom(cloth, (index) => (categories[index] === place ? cloth.data[index] : 0)),
    );
    const kept = regions.filter(
      ({ label, area }) =>
        area > LEAST_SHARE * clothArea && area > LEAST_SHARE_OF_HEAP * heapAreas[heaps.labels[labels.indexOf(label)]],
    );
    const groups = category === "shoes" && kept.length > 1 ? [kept.slice(0, 2)] : kept.map((region) => [region]);
    return groups.slice(0, MOST_PIECES).map((group) => ({
      area: group[0].area,
      mask: maskFrom(cloth, (index) => (group.some(({ label }) => label === labels[index]) ? cloth.data[index] : 0)),
    }));
  });
  return pieces
    .sort((a, b) => b.area - a.area)
    .slice(0, MOST_PIECES)
    .map(({ mask }) => mask);
};
