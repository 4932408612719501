import { clipBox, wholeOf } from "../geometry/box";
import { boxInPhoto } from "../geometry/frames";
import type { Point } from "../geometry/point";
import { clamp, lerp, mean, smoothStep } from "../geometry/scalar";
import { where, without } from "../image/area";
import { distanceOutside, grow, shrink } from "../image/distance";
import { areaOf, boundsOrWhole, createMask, type Mask, maskFrom, resizeMask, sampleMask } from "../image/mask";
import { colourAt, luminance, type Raster, type Rgb } from "../image/raster";
import { partsOf } from "../image/regions";
import { pointsIn, sizeOf } from "../image/shapes";
import { spreadColour } from "../image/spread";
import { middleBeside, type Mirror, mirrorAround } from "./mirror";

/** As a share of the piece: a smaller place is painted well enough from the cloth around it. */
const LEAST_SHARE = 0.012;
/** As a share of the piece's size: how far the copy fades into the cloth around it. */
const FADE = 0.05;
/** A place is not mirrored when this share of what lies opposite is hidden too. */
const MOST_HIDDEN = 0.3;
/** In the mask's pixels: the two outlines differ a little, so the cloth's colours go on this far past its edge. */
const OVERHANG = 8;
/** In levels: two sides whose surroundings differ by more are not the same cloth. */
const MOST_DIFFERENCE = 40;
/** The copy is lightened or darkened by at most these factors. What looks darker still lies in the shadow of the hair. */
const GAIN = { least: 0.94, most: 1.25 };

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
  const lightAt = (points: Point[]): number => mean(points.map((point) => luminance(...colourOf(point))));
  const [own, twin] = [lightAt(rim), lightAt(rim.map(({ x, y }) => mirror(x, y)))];
  if (rim.length === 0 || Math.abs(own - twin) > MOST_DIFFERENCE) return createMask(place);
  const gain = clamp((own + 1) / (twin + 1), GAIN.least, GAIN.most);

  const box = clipBox(boxInPhoto(boundsOrWhole(share, 0), share, wholeOf(picture)), picture);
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

/** Only the outline tells where a twin is. A hanger, or a pair of clips, hides its own. */
const mayHaveTwin = (place: Mask, garment: Mask, hidden: Mask): boolean => {
  const [points, middle] = [pointsIn(place), middleBeside(place, garment)];
  const twinsHidden = mean(points.map(({ x, y }) => sampleMask(hidden, 2 * middle - x, y)));
  return twinsHidden < MOST_HIDDEN && points.some(({ x, y }) => sampleMask(garment, x, y) < 0.5);
};

/** Paints large hidden places with their twins on the garment's other side. Answers with what is still hidden. */
export const paintFromOtherSide = (picture: Raster, garment: Mask, hidden: Mask): Mask => {
  let rest = hidden;
  for (const place of partsOf(hidden, LEAST_SHARE * areaOf(garment))) {
    const mirror = mayHaveTwin(place, garment, hidden) && mirrorAround(place, garment);
    if (mirror) rest = without(rest, copyTwin(picture, garment, hidden, grow(place, 1), mirror));
  }
  return rest;
};
