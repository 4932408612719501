import { clipBox, padBox, wholeOf } from "../geometry/box";
import { boxInPhoto } from "../geometry/frames";
import { lerp, smoothStep } from "../geometry/scalar";
import { blur, boxBlur } from "../image/blur";
import { medianOf } from "../image/colour";
import { boundsOf, boundsOrWhole, type Mask, maskFrom, pixelCentre, sampleMask } from "../image/mask";
import { colourAt, type Raster, type Rgb } from "../image/raster";
import { findRegions } from "../image/regions";

/** The lining's brightness against the cloth's, out in the open and right under the front's edge. */
const LIGHT = { open: 0.8, shaded: 0.5 };
/** As a share of the piece's width: how far the front's shadow falls. */
const SHADOW = 0.03;
/** In the mask's pixels: how far the front's edge is evened out. */
const EVENING = 4;
/** The cloth's colour is read from every so many pixels of the mask. */
const SAMPLE_STRIDE = 37;

/**
 * As shares of the piece's height and width, an open front is at least this long and this wide on average. It is longer
 * than wide, unlike hair, and fills much of its box, unlike a necklace.
 */
const OPENING = { length: 0.25, width: 0.06, slimness: 1.2, filled: 0.4 };

/** A stored mask marks all that was painted alike. Of that, a lining is what runs down the middle from the collar. */
export const liningAmong = (painted: Mask, garment: Mask): Mask => {
  const piece = boundsOrWhole(garment);
  const { regions, labels } = findRegions(painted);
  const front = regions.find(
    ({ box, area }) =>
      Math.abs(box.left + box.width / 2 - piece.left - piece.width / 2) < box.width / 2 &&
      box.top - piece.top < OPENING.length * piece.height &&
      box.height > Math.max(OPENING.length * piece.height, OPENING.slimness * box.width) &&
      area / box.height > Math.max(OPENING.width * piece.width, OPENING.filled * box.width),
  );
  return maskFrom(painted, (index) => Number(labels[index] === front?.label));
};

/** The lining of a piece that is nowhere surely cloth. */
const MID_GREY: Rgb = [128, 128, 128];

const usualColour = (picture: Raster, cloth: Mask): Rgb => {
  const colours = [MID_GREY];
  for (let index = 0; index < cloth.data.length; index += SAMPLE_STRIDE) {
    if (cloth.data[index] <= 0.9) continue;
    const { x, y } = pixelCentre(cloth, index);
    colours.push(colourAt(picture, { x: (x * picture.width) / cloth.width, y: (y * picture.height) / cloth.height }));
  }
  return medianOf(colours);
};

/** Paints a plain, shaded lining. Cloth copied into so wide a gap would repeat the pockets and buttons. */
export const paintLining = (picture: Raster, garment: Mask, front: Mask): void => {
  const bounds = boundsOf(front);
  if (!bounds) return;
  const cloth = maskFrom(garment, (index) => garment.data[index] * (1 - front.data[index]));
  const colour = usualColour(picture, cloth);
  const [shadow, coverage] = [blur(cloth, SHADOW * cloth.width), boxBlur(front, EVENING)];
  const box = clipBox(boxInPhoto(padBox(bounds, EVENING), front, wholeOf(picture)), picture);
  const [stepX, stepY] = [front.width / picture.width, front.height / picture.height];
  for (let y = box.top; y < box.top + box.height; y++) {
    for (let x = box.left, at = (y * picture.width + x) * 4; x < box.left + box.width; x++, at += 4) {
      const [across, down] = [(x + 0.5) * stepX, (y + 0.5) * stepY];
      const share = smoothStep(0.38, 0.5, sampleMask(coverage, across, down));
      const light = lerp(LIGHT.open, LIGHT.shaded, Math.min(1, 2 * sampleMask(shadow, across, down)));
      for (let channel = 0; channel < 3; channel++) {
        picture.data[at + channel] = lerp(picture.data[at + channel], light * colour[channel], share);
      }
    }
  }
};
