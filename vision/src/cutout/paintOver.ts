import { clipBox, padBox, wholeOf } from "../geometry/box";
import { boundsOf, type Mask, maskFrom, resizeMask } from "../image/mask";
import { cropRaster, type Raster } from "../image/raster";
import { inpaint } from "../inpaint/inpaint";
import { boxInMask, boxInPhoto } from "../geometry/frames";

/** How far around the hidden part cloth is borrowed from, as a share of the picture's length. */
const REACH = 0.06;

/** Paints nearby cloth over the `hidden` part of the picture. The masks are stretched over it. */
export const paintOver = (picture: Raster, garment: Mask, hidden: Mask): void => {
  const bounds = boundsOf(hidden);
  if (!bounds) return;
  const whole = wholeOf(picture);
  const box = clipBox(
    padBox(boxInPhoto(bounds, hidden, whole), REACH * Math.max(picture.width, picture.height)),
    picture,
  );
  const [hole, cloth] = [hidden, garment].map((mask) => resizeMask(mask, box, boxInMask(box, mask, whole)));
  const painted = inpaint(
    cropRaster(picture, box),
    hole,
    maskFrom(box, (index) => 1 - cloth.data[index]),
  );
  for (let y = 0, length = box.width * 4; y < box.height; y++) {
    picture.data.set(
      painted.data.subarray(y * length, (y + 1) * length),
      ((box.top + y) * picture.width + box.left) * 4,
    );
  }
};
