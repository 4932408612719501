import { smoothStep } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { type Mask, maskFrom } from "../image/mask";
import { findRegions, type Region } from "../image/regions";
import type { Cloth } from "./cloth";

/** In pixels: a part's mask runs this far past the cloth's edge, so that taking it away leaves no fringe. */
const OVERHANG = 3;

/** A crisp mask of those regions of the cloth that are likely to be the part and that `keeps` accepts. */
export const partMask = (
  cloth: Cloth,
  likely: Mask,
  keeps: (region: Region, largest: Region) => boolean,
): { mask: Mask; area: number } => {
  const { regions, labels } = findRegions(
    maskFrom(likely, (index) => Math.min(likely.data[index], cloth.mask.data[index])),
  );
  const kept = regions.filter((region) => keeps(region, regions[0]));
  const isKept = new Uint8Array(regions.length + 1);
  for (const { label } of kept) isKept[label] = 1;
  const near = boxBlur(
    maskFrom(likely, (index) => isKept[labels[index]]),
    OVERHANG,
  );
  const mask = maskFrom(likely, (index) => {
    if (near.data[index] < 0.01) return 0;
    return cloth.mask.data[index] > 0.5 ? smoothStep(0.4, 0.6, likely.data[index]) : 1;
  });
  return { mask, area: kept.reduce((sum, { area }) => sum + area, 0) };
};
