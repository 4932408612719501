import { type Box, boxAround, clipBox, lengthOf, padBox, type Size } from "../geometry/box";
import { grow } from "../image/distance";
import { type Mask, maskFrom, resizeMask } from "../image/mask";
import { findRegions, type Region } from "../image/regions";
import { boxInMask, boxInPhoto } from "../geometry/frames";
import type { Cut, Segmentation } from "./segment";

/** One thing in a photo: a garment, a shoe, a product in a grid, or all that one person wears. */
export type Item = Cut & {
  isWorn: boolean;
  /** How much of the view it takes, counting the middle most. */
  prominence: number;
};

const MOST_ITEMS = 8;
/** As a share of the view: anything smaller is a speck or an icon. */
const LEAST_AREA = 0.002;
/** As a share of the main item's prominence: anything less is a thumbnail or clutter. */
const LEAST_PROMINENCE = 0.2;
/** In the mask's pixels: parts whose edges reach each other are one item, as the links of a chain are. */
const EDGE = 2;
/** The person's head has the last word on whether someone is there, so a suspicion is enough to ask it. */
const MAY_BE_WORN = 0.2;
/** Room around an item for its soft edge and its hanger, as a share of its length. */
const MARGIN = 0.04;

/** Negative where the boxes overlap. */
export const gapBetween = (a: Box, b: Box): number => {
  const both = boxAround(a, b);
  return Math.max(both.width - a.width - b.width, both.height - a.height - b.height);
};

const prominenceOf = ({ area, box }: Region, view: Size): number => {
  const offCentre = Math.abs((box.left + box.width / 2) / view.width - 0.5);
  // A scrolling page shows its product first and suggestions below.
  const screensDown = box.top / (2 * view.width);
  return ((area / (view.width * view.height)) * (1 - offCentre)) / (1 + screensDown / 4);
};

/** The same masks over another box of the photo, at the same scale. */
export const reframe = (cut: Cut, box: Box): Cut => {
  const part = boxInMask(box, cut.garment, cut.box);
  const size = { width: Math.ceil(part.width), height: Math.ceil(part.height) };
  return { box, garment: resizeMask(cut.garment, size, part), cover: resizeMask(cut.cover, size, part) };
};

const wornShare = (own: Mask, worn: Mask): number => {
  const everywhere = resizeMask(worn, own);
  let [sum, area] = [0, 0];
  for (let index = 0; index < own.data.length; index++) {
    sum += own.data[index] * everywhere.data[index];
    area += own.data[index];
  }
  return sum / area;
};

/** The things worth offering, the main one first. */
export const findItems = (seen: Segmentation): Item[] => {
  const { garment } = seen;
  const { regions, labels } = findRegions(grow(garment, EDGE));
  const ranked = regions
    .filter(({ area }) => area >= LEAST_AREA * labels.length)
    .map((region) => ({ ...region, prominence: prominenceOf(region, garment) }))
    .sort((a, b) => b.prominence - a.prominence);
  const limits = { width: seen.box.left + seen.box.width, height: seen.box.top + seen.box.height };
  return ranked
    .filter(({ prominence }, rank) => rank < MOST_ITEMS && prominence >= LEAST_PROMINENCE * ranked[0].prominence)
    .map(({ label, box, prominence }) => {
      const alone = maskFrom(garment, (index) => (labels[index] === label ? garment.data[index] : 0));
      const padded = boxInPhoto(clipBox(padBox(box, MARGIN * lengthOf(box)), garment), garment, seen.box);
      const isWorn = wornShare(alone, seen.worn) > MAY_BE_WORN;
      return { ...reframe({ ...seen, garment: alone }, clipBox(padded, limits)), isWorn, prominence };
    });
};
