import type { Outline } from "../garment/squares";
import { boxAround, clipBox, scaleSize } from "../geometry/box";
import { boxInPhoto } from "../geometry/frames";
import { evenly, indexOfLargest, lerp } from "../geometry/scalar";
import { unionOf } from "../image/area";
import { boundsOrWhole, cropMask, maskFrom, reframeMask } from "../image/mask";
import { cropRaster, type Raster, resizeRaster } from "../image/raster";

/** As shares of a dress's length: where the hem of a top can lie, and how many such places are tried. */
const WAIST = { highest: 0.2, lowest: 0.7, tries: 26 };

export const joinOutlines = ([first, second]: Outline[]): Outline => {
  const box = boxAround(first.box, second.box);
  const size = scaleSize(box, first.mask.width / first.box.width);
  return { box, mask: unionOf(...[first, second].map((half) => reframeMask(half.mask, half.box, box, size))) };
};

/** The row of the mask that best parts its colours in two. */
const findWaist = async (photo: Raster, { box, mask }: Outline): Promise<number> => {
  const { data: pixels } = await resizeRaster(cropRaster(photo, clipBox(box, photo)), mask);
  const sums = [0, 0, 0];
  let area = 0;
  const above = evenly(mask.height, (_, y) => {
    for (let index = y * mask.width; index < (y + 1) * mask.width; index++) {
      area += mask.data[index];
      for (let channel = 0; channel < 3; channel++) sums[channel] += mask.data[index] * pixels[4 * index + channel];
    }
    return { area, sums: [...sums] };
  });
  const contrastAt = (y: number): number => {
    const share = above[y].area / area;
    const excess = Math.hypot(...above[y].sums.map((sum, channel) => sum - share * sums[channel]));
    return excess && excess / Math.sqrt(share * (1 - share));
  };
  const rows = evenly(WAIST.tries, (t) => Math.floor(lerp(WAIST.highest, WAIST.lowest, t) * mask.height));
  return rows[indexOfLargest(rows.map(contrastAt))];
};

/** The upper and the lower part of an outline, divided where the colour changes most. */
export const divideOutline = async (photo: Raster, whole: Outline): Promise<Outline[]> => {
  const waist = await findWaist(photo, whole);
  return [true, false].map((isUpper) => {
    const half = maskFrom(whole.mask, (index, _, y) => (y <= waist === isUpper ? whole.mask.data[index] : 0));
    const bounds = boundsOrWhole(half);
    return { box: boxInPhoto(bounds, half, whole.box), mask: cropMask(half, bounds) };
  });
};
