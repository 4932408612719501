import { type Box, boxAround, clipBox, lengthOf, padBox, wholeOf } from "../geometry/box";
import { boxInPhoto } from "../geometry/frames";
import { unionOf, without } from "../image/area";
import { grow, shrink } from "../image/distance";
import { boundsOf, inverseOf, type Mask, maskFrom, reframeMask } from "../image/mask";
import { cropRaster, type Raster } from "../image/raster";
import { findRegions } from "../image/regions";
import { spreadColour } from "../image/spread";
import { inpaint } from "../inpaint/inpaint";
import type { Level } from "../inpaint/pyramid";
import { gapBetween } from "./findItems";
import { paintLining } from "./lining";
import { paintFromOtherSide } from "./otherSide";

/** What the photo does not show of a piece: the cloth that something hid, and the lining of an open front. */
type Unseen = { hidden: Mask; lining?: Mask };

/** How far around the hidden part cloth is borrowed from, as a share of the picture's length. */
const REACH = 0.06;
/** In the mask's pixels: the garment's rim is tinted by what lies beside it, and is not copied. */
const RIM = 2;

/** The boxes, with those that overlap joined. */
const joined = (boxes: Box[]): Box[] =>
  boxes.reduce<Box[]>((apart, box) => {
    const met = apart.filter((other) => gapBetween(box, other) < 0);
    return [...apart.filter((other) => !met.includes(other)), met.reduce(boxAround, box)];
  }, []);

/** Much of the box lies outside the garment, where a background's first guess would fade to grey. */
const fromNearestCloth = (level: Level): void =>
  level.data.set(
    spreadColour(
      level,
      maskFrom(level, (index) => 1 - level.unknown[index]),
    ).data,
  );

const copyClothIn = (box: Box, picture: Raster, garment: Mask, hidden: Mask): void => {
  const [hole, cloth] = [hidden, garment].map((mask) => reframeMask(mask, wholeOf(picture), box));
  const painted = inpaint(cropRaster(picture, box), hole, inverseOf(cloth), fromNearestCloth);
  for (let y = 0, length = box.width * 4; y < box.height; y++) {
    picture.data.set(
      painted.data.subarray(y * length, (y + 1) * length),
      ((box.top + y) * picture.width + box.left) * 4,
    );
  }
};

/** Two clips or two hands are painted one by one, which spares searching all the cloth between them. */
const copyCloth = (picture: Raster, garment: Mask, hidden: Mask): void => {
  const surroundings = findRegions(hidden).regions.map(({ box }) =>
    padBox(boxInPhoto(box, hidden, wholeOf(picture)), REACH * lengthOf(picture)),
  );
  const inland = shrink(garment, RIM);
  const straps = without(garment, grow(inland, 2 * RIM));
  const cloth = unionOf(inland, straps);
  for (const box of joined(surroundings)) copyClothIn(clipBox(box, picture), picture, cloth, hidden);
};

/** The masks are stretched over the picture. */
export const paintOver = (picture: Raster, garment: Mask, { hidden, lining }: Unseen): void => {
  const cloth = lining ? without(garment, lining) : garment;
  if (boundsOf(hidden)) copyCloth(picture, cloth, paintFromOtherSide(picture, cloth, hidden));
  if (lining) paintLining(picture, garment, lining);
};
