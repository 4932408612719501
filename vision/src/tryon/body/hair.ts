import { clipBox, padBox } from "../../geometry/box";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { unionOf, where, without } from "../../image/area";
import { distanceOutside, grow, shrink } from "../../image/distance";
import { boundsOf, cropMask, type Mask, placeMask } from "../../image/mask";
import { cropRaster, type Raster } from "../../image/raster";
import { keepRegions } from "../../image/regions";
import { spreadColour } from "../../image/spread";
import { chinOf } from "./figure";
import type { BodyParts, Framed } from "./frame";

/** In units: how far into long hair the old clothes can show between its strands. */
const THIN_ENDS = 0.09;
/** In colour levels: hair and cloth closer than this cannot be told apart. */
const DISTINCT = 90;
/** Hair that is this likely to be cloth is a scarf of its colour with a few strands on it. */
const DOUBT = { least: 0.1, most: 0.45 };
/** In pixels: half the width of a link that is too thin to show, so that what hangs by it would look cut off. */
const THREAD = 3;

/** The hair without the old clothes that show through its ends. */
export const combHair = (photo: Raster, parts: BodyParts, { pose, unit }: Pick<Framed, "pose" | "unit">): Mask => {
  const bounds = boundsOf(parts.hair);
  if (!bounds) return parts.hair;
  const box = clipBox(padBox(bounds, THIN_ENDS * unit), photo);
  const worn = without(unionOf(parts.top, parts.outer, parts.dress, parts.neckwear), parts.head);
  const [view, hair, clothes] = [cropRaster(photo, box), cropMask(parts.hair, box), cropMask(worn, box)];
  const fromClothes = distanceOutside(clothes).data;
  const hairColour = spreadColour(view, shrink(hair, 0.025 * unit)).data;
  const clothColour = spreadColour(view, shrink(clothes, 3)).data;
  const cloth = where(hair, (_x, y, index) => {
    if (box.top + y < pose.nose.y) return 0;
    let [contrast, towardCloth] = [1, 0];
    for (let at = index * 4; at < index * 4 + 3; at++) {
      contrast += (clothColour[at] - hairColour[at]) ** 2;
      towardCloth += (view.data[at] - hairColour[at]) * (clothColour[at] - hairColour[at]);
    }
    const trust =
      smoothStep(0.5 * DISTINCT, DISTINCT, Math.sqrt(contrast)) *
      smoothStep(THIN_ENDS * unit, 0.6 * THIN_ENDS * unit, fromClothes[index]);
    return lerp(
      trust * clamp((towardCloth / contrast - 0.15) / 0.55),
      1,
      smoothStep(DOUBT.least, DOUBT.most, clothes.data[index]),
    );
  });
  const cutOff = keepRegions(shrink(without(hair, cloth), THREAD), (lock) => box.top + lock.box.top > chinOf(pose).y);
  return without(parts.hair, placeMask(unionOf(cloth, grow(cutOff, THREAD + 2)), box, photo));
};
