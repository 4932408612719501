import { clipBox, padBox } from "../../../geometry/box";
import { bell, clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { middleOf } from "../../../geometry/strip";
import { unionOf, where, without } from "../../../image/area";
import { distanceOutside, grow, shrink } from "../../../image/distance";
import { boundsOf, cropMask, type Mask, placeMask } from "../../../image/mask";
import { cropRaster, type Raster } from "../../../image/raster";
import { keepRegions } from "../../../image/regions";
import { spreadColour } from "../../../image/spread";
import type { Figure } from "../figure";
import type { BodyParts } from "../frame";

/** In units: how far into long hair the old clothes can show between its strands. */
const THIN_ENDS = 0.09;
/** In colour levels: hair and cloth closer than this cannot be told apart. */
const DISTINCT = 90;
/** Beside cloth of its own colour, hair that is this likely to be cloth is a scarf with a few strands on it. */
const DOUBT = { least: 0.1, most: 0.45 };
/** In units from the chin. Hair seldom hangs there, so it is this many times likelier to be a roll neck. */
const THROAT = { halfWidth: 0.08, depth: 0.3, suspicion: 8 };
/** Braids pass for a knitted scarf in places, so only what is this likely to be cloth gives the cloth's colour. */
const SURELY = 0.95;
/** In pixels: half the width of a link that is too thin to show, so that what hangs by it would look cut off. */
const THREAD = 3;
/** In square units: what is left of a lock that was combed out. */
const SPECK = 0.003;
/** In units: a thin lock that lay this far out on a bulky shoulder would stand in the air without it. */
const WING = { thickness: 0.035, aside: 0.3 };

/** From 1 straight under the chin to 0 beside the neck and on the chest. */
export const onThroat = ({ jaw: { chin }, unit }: Pick<Figure, "jaw" | "unit">, x: number, y: number): number =>
  bell(x, chin.x, THROAT.halfWidth * unit) * smoothStep(1, 0.5, (y - chin.y) / unit / THROAT.depth);

/** The hair without the old clothes that show through its ends. */
export const combHair = (
  photo: Raster,
  parts: BodyParts,
  { pose, jaw, unit }: Pick<Figure, "pose" | "jaw" | "unit">,
): Mask => {
  const braids = where(parts.neckwear, (_x, _y, index) => smoothStep(1 - SURELY, DOUBT.least, parts.hair.data[index]));
  const locks = unionOf(parts.hair, braids);
  const bounds = boundsOf(locks);
  if (!bounds) return parts.hair;
  const box = clipBox(padBox(bounds, THIN_ENDS * unit), photo);
  const worn = without(unionOf(parts.top, parts.outer, parts.dress, parts.neckwear), parts.head);
  const [view, hair, clothes] = [cropRaster(photo, box), cropMask(locks, box), cropMask(worn, box)];
  const inside = shrink(cropMask(parts.whole, box), THREAD).data;
  const fromClothes = distanceOutside(clothes).data;
  const hairColour = spreadColour(view, shrink(cropMask(parts.hair, box), 0.025 * unit)).data;
  const sureCloth = where(clothes, (_x, _y, index) => Number(clothes.data[index] > SURELY));
  const clothColour = spreadColour(view, shrink(sureCloth, 1)).data;
  const cloth = where(hair, (x, y, index) => {
    // Along the outline it is the background that shows through.
    if (box.top + y < pose.nose.y || (inside[index] < 1 && clothes.data[index] < DOUBT.least)) return 0;
    let [contrast, towardCloth] = [1, 0];
    for (let at = index * 4; at < index * 4 + 3; at++) {
      contrast += (clothColour[at] - hairColour[at]) ** 2;
      towardCloth += (view.data[at] - hairColour[at]) * (clothColour[at] - hairColour[at]);
    }
    const suspicion = lerp(1, THROAT.suspicion, onThroat({ jaw, unit }, box.left + x, box.top + y));
    const doubt = smoothStep(DOUBT.least, DOUBT.most, suspicion * clothes.data[index]);
    const thinness = smoothStep(THIN_ENDS * unit, 0.6 * THIN_ENDS * unit, fromClothes[index]);
    const byColour = lerp(thinness, 2, doubt) * clamp((towardCloth / contrast - 0.15) / 0.55);
    return lerp(doubt, clamp(byColour), smoothStep(0.5 * DISTINCT, DISTINCT, Math.sqrt(contrast)));
  });
  const thin = without(hair, grow(shrink(hair, WING.thickness * unit), 1.5 * WING.thickness * unit));
  const wings = where(thin, (x, y, index) =>
    Number(
      Math.abs(box.left + x - middleOf(pose.ear).x) > WING.aside * unit + Math.max(0, box.top + y - jaw.chin.y) / 3 &&
        fromClothes[index] < THIN_ENDS * unit,
    ),
  );
  const combed = without(hair, unionOf(cloth, wings));
  const cutOff = keepRegions(shrink(combed, THREAD), (lock) => box.top + lock.box.top > jaw.chin.y);
  const specks = keepRegions(
    combed,
    ({ area }, onCloth) => onCloth > 0 && area < SPECK * unit ** 2,
    grow(clothes, THREAD),
  );
  return placeMask(without(combed, unionOf(grow(cutOff, THREAD + 2), grow(specks, 2))), box, photo);
};
