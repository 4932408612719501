import { clamp } from "../geometry/scalar";
import { boxBlur } from "../image/blur";
import { type Mask, maskFrom } from "../image/mask";
import { findRegions } from "../image/regions";

/**
 * An island or a hole stays if it has this share of the largest one's area, or if it has this many pixels and the head
 * is this sure of one, as it is of the floor between a sleeve and the body.
 */
const KEEP = { share: 0.04, certainty: 0.93, pixels: 10 };

const withoutIslands = (mask: Mask, certainty: number): Mask => {
  const { regions, labels } = findRegions(mask);
  const isKept = new Uint8Array(regions.length + 1);
  for (let index = 0; index < labels.length; index++) if (mask.data[index] > certainty) isKept[labels[index]] = 1;
  for (const { label, area } of regions)
    isKept[label] = Number(area > (isKept[label] ? KEEP.pixels : KEEP.share * regions[0].area));
  return maskFrom(mask, (index) => (labels[index] && !isKept[labels[index]] ? 0 : mask.data[index]));
};

const inverseOf = (mask: Mask): Mask => maskFrom(mask, (index) => 1 - mask.data[index]);

/** Without doubtful holes, and without small islands but for those in which some pixel is surer than `certainty`. */
export const withoutCrumbs = (mask: Mask, certainty = 1): Mask =>
  inverseOf(withoutIslands(inverseOf(withoutIslands(mask, certainty)), KEEP.certainty));

/** Settles the head's doubts, which would show as crumbs, pinholes and haze. An edge stays soft for one pixel. */
export const tidy = (garment: Mask): Mask => {
  const whole = withoutCrumbs(garment, KEEP.certainty);
  const { width, height, data } = boxBlur(whole, 1);
  const nearCloth = boxBlur(
    maskFrom(whole, (index) => Number(whole.data[index] > 0.5)),
    1,
  );
  return maskFrom(whole, (index, x, y) => {
    if (nearCloth.data[index] < 0.01) return 0;
    const across = data[x + 1 < width ? index + 1 : index] - data[x > 0 ? index - 1 : index];
    const down = data[y + 1 < height ? index + width : index] - data[y > 0 ? index - width : index];
    return clamp(0.5 + (whole.data[index] - 0.5) / Math.min(1, 1.6 * Math.sqrt(across * across + down * down) + 0.01));
  });
};
