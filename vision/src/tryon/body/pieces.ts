import { type Box, clipBox, padBox, type Size } from "../../geometry/box";
import { type Area, areaIn, boxOf } from "../../image/area";
import { grow } from "../../image/distance";
import { boundsOf, createMask, cropMask, type Mask, placeMask } from "../../image/mask";
import { keepRegions, type Region } from "../../image/regions";

const NOWHERE = { left: 0, top: 0, width: 0, height: 0 };

export const emptyArea = (size: Size): Area => areaIn(createMask(size), NOWHERE);

/** `grow`, working only around the area's box. */
export const grown = (area: Area, pixels: number): Area => {
  const box = clipBox(padBox(boxOf(area), Math.ceil(pixels) + 1), area);
  return areaIn(placeMask(grow(cropMask(area, box), pixels), box, area), box);
};

/** `keepRegions`, working only in the area's box. Mostly little or nothing is chosen, and the box shrinks to that. */
export const regionsOf = (
  area: Area,
  isChosen: (region: Region, marked: number) => boolean,
  marks: Mask = area,
): Area => {
  const outer = boxOf(area);
  const inFrame = ({ left, top, width, height }: Box): Box => ({
    left: left + outer.left,
    top: top + outer.top,
    width,
    height,
  });
  const kept = keepRegions(
    cropMask(area, outer),
    (region, marked) => isChosen({ ...region, box: inFrame(region.box) }, marked),
    cropMask(marks, outer),
  );
  const bounds = boundsOf(kept) ?? NOWHERE;
  return areaIn(placeMask(cropMask(kept, bounds), inFrame(bounds), area), inFrame(bounds));
};
