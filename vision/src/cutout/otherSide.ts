import { clipBox, wholeOf } from "../geometry/box";
import { boxInPhoto } from "../geometry/frames";
import type { Point } from "../geometry/point";
import { clamp, lerp, median, quantile, smoothStep } from "../geometry/scalar";
import { where, without } from "../image/area";
import { distanceOutside, grow, shrink } from "../image/distance";
import { areaOf, boundsOf, createMask, type Mask, maskFrom, resizeMask, sampleMask } from "../image/mask";
import { colourAt, luminance, type Raster, type Rgb } from "../image/raster";
import { spreadColour } from "../image/spread";
import { type Mirror, mirrorAround } from "./mirror";
import { centreOf, partsOf, pointsIn, sizeOf } from "./shapes";

/** As a share of the piece: a smaller place is painted well enough from the cloth around it. */
const LEAST_SHARE = 0.012;
/** As shares of the piece's size: how far from its middle a place has a twin, and the fade. */
const [OFF_CENTRE, FADE] = [0.1, 0.05];
/** In the mask's pixels: the two outlines differ a little, so the cloth's colours go on this far past its edge. */
const OVERHANG = 8;
/** In levels: surroundings are not the same cloth if they usually differ by this much, or stray much further in places. */
const MISMATCH = { usual: 45, stray: 60, strayShare: 0.03, perUsual: 5 };
/** The copy is lightened or darkened by at most these factors. What looks darker still lies in the shadow of the hair. */
const GAIN = { least: 0.94, most: 1.25 };

/** From the brightness of points around a place and of their twins; null if a copy would show, such as half a placket. */
const gainBetween = (pairs: number[][]): number | null => {
  if (pairs.length === 0) return null;
  const differences = pairs.map(([own, twin]) => Math.abs(own - twin));
  const [usual, stray] = [median(differences), quantile(differences, 1 - MISMATCH.strayShare)];
  if (usual > MISMATCH.usual || stray > MISMATCH.stray + MISMATCH.perUsual * usual) return null;
  return clamp(median(pairs.map(([own, twin]) => (own + 1) / (twin + 1))), GAIN.least, GAIN.most);
};

/** Answers with what it painted. */
const copyTwin = (picture: Raster, garment: Mask, hidden: Mask, place: Mask, mirror: Mirror): Mask => {
  const [scaleX, scaleY] = [picture.width / garment.width, picture.height / garment.height];
  const seen = without(shrink(garment, 1), hidden);
  const source = spreadColour(picture, resizeMask(seen, picture));
  const colourOf = ({ x, y }: Point): Rgb => colourAt(source, { x: x * scaleX, y: y * scaleY });
  const fade = FADE * sizeOf(garment);
  const [away, usable] = [distanceOutside(place).data, without(grow(garment, OVERHANG), hidden)];
  const share = where(
    maskFrom(place, (index) => smoothStep(fade, 0, away[index])),
    (x, y) => sampleMask(usable, mirror(x, y).x, mirror(x, y).y),
  );

  const rim = pointsIn(where(seen, (_x, _y, index) => Number(share.data[index] > 0)));
  const pairs = rim.map((point) => [point, mirror(point.x, point.y)].map((each) => luminance(...colourOf(each))));
  const gain = gainBetween(pairs);
  if (gain === null) return createMask(place);

  const box = clipBox(boxInPhoto(boundsOf(share, 0) ?? wholeOf(share), share, wholeOf(picture)), picture);
  for (let y = box.top; y < box.top + box.height; y++) {
    for (let x = box.left, at = (y * picture.width + x) * 4; x < box.left + box.width; x++, at += 4) {
      const [across, down] = [(x + 0.5) / scaleX, (y + 0.5) / scaleY];
      const amount = sampleMask(share, across, down);
      if (amount === 0) continue;
      colourOf(mirror(across, down)).forEach((level, channel) => {
        picture.data[at + channel] = lerp(picture.data[at + channel], gain * level, amount);
      });
    }
  }
  return maskFrom(share, (index) => Number(share.data[index] > 0.99));
};

/** Paints large hidden places with their twins on the garment's other side. Answers with what is still hidden. */
export const paintFromOtherSide = (picture: Raster, garment: Mask, hidden: Mask): Mask => {
  let rest = hidden;
  for (const place of partsOf(hidden, LEAST_SHARE * areaOf(garment))) {
    if (Math.abs(centreOf(place).x - centreOf(garment).x) < OFF_CENTRE * sizeOf(garment)) continue;
    const mirror = mirrorAround(place, garment);
    if (mirror) rest = without(rest, copyTwin(picture, garment, hidden, grow(place, 1), mirror));
  }
  return rest;
};
