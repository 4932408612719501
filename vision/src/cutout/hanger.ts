import { type Box, clipBox, lengthOf, padBox } from "../geometry/box";
import { boxInPhoto } from "../geometry/frames";
import { lerp, smoothStep } from "../geometry/scalar";
import { within } from "../image/area";
import { blur } from "../image/blur";
import { grow, shrink } from "../image/distance";
import { areaOf, boundsOf, createMask, cropMask, type Mask, maskFrom, placeMask, reframeMask } from "../image/mask";
import { keepRegions } from "../image/regions";
import type { Models } from "../models/runtime";
import type { Photo } from "./photo";
import { type Cut, segment } from "./segment";

/** Margins are shares of the garment's length. These match the close-ups of training/cutout. */
const CLOSE_UP = { patches: 240, margin: 0.12, blend: 0.03 };
/** In the mask's pixels: a close-up sees too little to tell a rug from cloth, and may only add this much to the outline. */
const MOST_GAIN = 6;
/** Faint cover counts only where it goes on from likely cover, as the end of a bar does. */
const COVER = { likely: 0.3, faint: 0.2 };
/** In the mask's pixels: less cover than this is a label or a knot, which a close-up would take for a hanger. */
const LEAST_COVER = 48;
/** A hanger's blurred edge and its shadow reach this many of the mask's pixels beyond it. */
const SHADOW = 3;
/** In the mask's pixels: a narrower gap between painted parts would show as a fleck, and is painted too. */
const FLECK = 8;
/** In the mask's pixels: about the thickness of a hanger's arm. */
const SMOOTHING = 5;

const coverOnGarment = ({ garment, cover }: Cut, likelihood: number, reach: number): Mask => {
  const bounds = boundsOf(cover, likelihood);
  if (!bounds) return createMask(cover);
  const box = clipBox(padBox(bounds, reach), cover);
  const [near, { data }] = [grow(cropMask(garment, box), reach), cropMask(cover, box)];
  const covered = maskFrom(box, (index) => Number(data[index] > likelihood) * near.data[index]);
  return placeMask(covered, box, cover);
};

/** A hanger or a hand comes from outside, unlike a zip or a cord; and on a chain there is no cloth to paint with. */
const isCoverPlausible = ({ garment, cover }: Cut): boolean => {
  const inland = shrink(garment, 4);
  const outside = maskFrom(cover, (index) => Number(cover.data[index] > COVER.likely) * (1 - inland.data[index]));
  return areaOf(outside) >= LEAST_COVER && areaOf(inland) > areaOf(garment) / 2;
};

/** From 0 outside the box to 1 well inside it. A side on the photo's own border does not fade. */
const fadeInto = (box: Box, cut: Cut, photo: Photo): Mask => {
  const [stepX, stepY] = [cut.box.width / cut.garment.width, cut.box.height / cut.garment.height];
  const depth = (at: number, start: number, length: number, limit: number): number =>
    Math.min(start > 0 ? at - start : Infinity, start + length < limit ? start + length - at : Infinity);
  return maskFrom(cut.garment, (_, x, y) => {
    const across = depth(cut.box.left + x * stepX, box.left, box.width, photo.width);
    const down = depth(cut.box.top + y * stepY, box.top, box.height, photo.height);
    return smoothStep(0, CLOSE_UP.blend * lengthOf(cut.box), Math.min(across, down));
  });
};

/** The outline behind a hanger is a guess, and a smooth guess looks right. A strap in plain sight is left alone. */
const smoothBehind = (garment: Mask, cover: Mask): Mask => {
  const [smooth, nearCover] = [blur(garment, SMOOTHING).data, blur(cover, SMOOTHING).data];
  return maskFrom(garment, (index) => {
    const inSight = smoothStep(0.7, 0.9, garment.data[index] - cover.data[index]);
    return lerp(garment.data[index], smooth[index], smoothStep(0.03, 0.15, nearCover[index]) * (1 - inSight));
  });
};

/** A hanger in a neckline is thinner than a patch of the whole photo, so the place where it shows gets a close-up. */
export const lookAtHanger = async (models: Models, photo: Photo, cut: Cut): Promise<Cut> => {
  const suspect = coverOnGarment(cut, COVER.likely, 8);
  const bounds = boundsOf(suspect);
  if (!bounds || !isCoverPlausible(cut)) return { ...cut, cover: createMask(cut.cover) };
  const box = clipBox(padBox(boxInPhoto(bounds, suspect, cut.box), CLOSE_UP.margin * lengthOf(cut.box)), photo);
  const closeUp = await segment(models, photo, box, { patches: CLOSE_UP.patches, generosity: 1, head: "hanger" });
  const say = fadeInto(box, cut, photo);
  const merge = (far: Mask, close: Mask): Mask => {
    const placed = reframeMask(close, box, cut.box, far);
    return maskFrom(far, (index) => lerp(far.data[index], placed.data[index], 0.65 * say.data[index]));
  };
  const cover = merge(cut.cover, closeUp.cover);
  const garment = within(merge(cut.garment, closeUp.garment), grow(cut.garment, MOST_GAIN));
  return { box: cut.box, garment: smoothBehind(garment, cover), cover };
};

/** The part of the garment that must be painted anew. */
export const hiddenCloth = (cut: Cut): Mask => {
  const likely = coverOnGarment(cut, COVER.likely, SHADOW);
  if (!boundsOf(likely)) return likely;
  const covered = keepRegions(coverOnGarment(cut, COVER.faint, SHADOW), (_, sure) => sure > 0, likely);
  return shrink(grow(covered, SHADOW + FLECK / 2), FLECK / 2);
};
