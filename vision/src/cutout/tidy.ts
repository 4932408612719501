import type { Size } from "../geometry/box";
import { clamp, lerp, smoothStep } from "../geometry/scalar";
import { blur, boxBlur } from "../image/blur";
import { areaOf, inverseOf, type Mask, maskFrom, resizeMask } from "../image/mask";
import { findRegions } from "../image/regions";

/**
 * An island or a hole stays if it has this share of the largest one's area, or if it has this many pixels and the head
 * is this sure of one, as it is of the floor between a sleeve and the body.
 */
const KEEP = { share: 0.04, certainty: 0.93, pixels: 10 };

/** In the mask's pixels: half the width of a bump. */
const BUMP = 5;
/** A pixel belongs to a strap, a slit or a corner when this share of its surroundings is the other side's. */
const FINE = 0.72;
/** The outer share of an edge's ramp, which is mostly background and would show as a rim. */
const TRIM = 0.5;
/** As a share of the side of a square as large as the piece: finer detail than this is taken for fraying. */
const FRAY = 0.025;

const withoutIslands = (mask: Mask, certainty: number): Mask => {
  const { regions, labels } = findRegions(mask);
  const isKept = new Uint8Array(regions.length + 1);
  for (let index = 0; index < labels.length; index++) if (mask.data[index] > certainty) isKept[labels[index]] = 1;
  for (const { label, area } of regions)
    isKept[label] = Number(area > (isKept[label] ? KEEP.pixels : KEEP.share * regions[0].area));
  return maskFrom(mask, (index) => (labels[index] && !isKept[labels[index]] ? 0 : mask.data[index]));
};

/** Without doubtful holes, and without small islands but for those in which some pixel is surer than `certainty`. */
export const withoutCrumbs = (mask: Mask, certainty = 1): Mask =>
  inverseOf(withoutIslands(inverseOf(withoutIslands(mask, certainty)), KEEP.certainty));

/** 1 far from any strap, slit or corner, where the outline can be smoothed and trimmed without harm. */
const plainStretches = (mask: Mask, around: Mask): Mask => {
  const fine = maskFrom(mask, (index) => Number(Math.abs(Math.round(mask.data[index]) - around.data[index]) > FINE));
  const nearFine = boxBlur(fine, 2 * BUMP).data;
  return maskFrom(mask, (index) => 1 - smoothStep(0, 0.01, nearFine[index]));
};

/** Evens out doubtful bumps, such as where a rug's pattern touches the edge. */
const withoutBumps = (mask: Mask, plain: Mask): Mask => {
  const even = boxBlur(mask, BUMP).data;
  return maskFrom(mask, (index) => {
    const likely = mask.data[index];
    const doubt = smoothStep(0.01, 0.06, likely * (1 - likely));
    return lerp(likely, smoothStep(0.25, 0.75, even[index]), 0.85 * doubt * plain.data[index]);
  });
};

/** Settles the head's doubts, which would show as crumbs, pinholes and haze. An edge stays soft for one pixel. */
export const tidy = (garment: Mask): Mask => {
  const around = boxBlur(garment, 2 * BUMP);
  const plain = plainStretches(garment, around);
  // Only a chain is expected to come in bits.
  const isSolid = areaOf(maskFrom(around, (index) => Number(around.data[index] > 0.95))) > areaOf(garment) / 2;
  const whole = withoutCrumbs(withoutBumps(garment, plain), isSolid ? 1 : KEEP.certainty);
  const { width, height, data } = boxBlur(whole, 1);
  const nearCloth = boxBlur(
    maskFrom(whole, (index) => Number(whole.data[index] > 0.5)),
    1,
  );
  return maskFrom(whole, (index, x, y) => {
    if (nearCloth.data[index] < 0.01) return 0;
    const across = data[x + 1 < width ? index + 1 : index] - data[x > 0 ? index - 1 : index];
    const down = data[y + 1 < height ? index + width : index] - data[y > 0 ? index - width : index];
    const ramp = Math.min(1, 1.6 * Math.sqrt(across * across + down * down) + 0.01);
    const trim = TRIM * plain.data[index];
    return clamp((0.5 - trim + (whole.data[index] - 0.5) / ramp) / (1 - trim));
  });
};

/** A mask that is much finer than a small picture would give it a stepped edge, and is averaged to its size. */
export const noFinerThan = (picture: Size, mask: Mask): Mask => {
  const radius = Math.floor(mask.width / picture.width / 2);
  return radius > 0 ? resizeMask(boxBlur(mask, radius + 1), picture) : mask;
};

/** The share of the area that smoothing would change: about 0.01 for clothes, and more for laces, chains or scraps. */
export const raggedness = (mask: Mask): number => {
  const area = areaOf(mask);
  const smooth = blur(mask, FRAY * Math.sqrt(area));
  return (
    areaOf(maskFrom(mask, (index) => Math.abs(Math.round(mask.data[index]) - Math.round(smooth.data[index])))) / area
  );
};
