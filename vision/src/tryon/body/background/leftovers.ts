import { scaleSize } from "../../../geometry/box";
import { distance, SIDES } from "../../../geometry/point";
import { type Area, firm, unionOf, where, within, without } from "../../../image/area";
import { distanceOutside, grow } from "../../../image/distance";
import { above, type Mask, maskFrom, resizeMask } from "../../../image/mask";
import { type Raster, resizeRaster } from "../../../image/raster";
import { keepRegions } from "../../../image/regions";
import { READ } from "../../../person/settleDoubts";
import type { Framed } from "../frame";
import { FLOOR, hemShadow, wallShadow } from "./oldShadows";
import { findHeld, findSlivers, findSpecks, SMALL } from "./slivers";

/** Cells of this many pixels average out grain and weave. */
const CELL = 3;
/** In units: the head and the shoes stay, and so do their shadows up to this far. */
export const SPARED = 0.12;
/** In units from the knuckles. */
const HAND = 0.2;
/** In units: how far stray hairs stand off the crown. They are only uncovered when a new hat hides it. */
const WISPS = 0.06;

/** What is in no part of the person, but would be left hanging in the air without them. */
export const findLeftovers = async (view: Raster, { parts, missed, pose, unit }: Framed): Promise<Area> => {
  const cells = await resizeRaster(view, scaleSize(view, 1 / CELL));
  const coarse = (...areas: Area[]): Mask => unionOf(...areas.map((area) => resizeMask(area, cells)));
  const whole = coarse(parts.whole);
  const layout = {
    cells,
    unit: unit / CELL,
    ankles: Math.max(pose.ankle.left.y, pose.ankle.right.y) / CELL,
    figure: above(whole, READ.possibly),
  };
  const overhead = maskFrom(cells, (_index, _x, y) => Number(y * CELL < pose.nose.y));
  const toKept = distanceOutside(unionOf(coarse(parts.hair, parts.head, parts.shoes), overhead)).data;
  const shadows = unionOf(wallShadow(layout), hemShadow(coarse(parts.bottom, parts.dress), layout));
  const carried = coarse(missed);
  const slivers = findSlivers(cells, unionOf(layout.figure, shadows, carried));
  const hands = where(parts.arms, (x, y) =>
    Number(SIDES.some((side) => distance({ x, y }, pose.knuckle[side]) < HAND * unit)),
  );
  const held = findHeld(cells, layout.figure, coarse(hands), unionOf(above(whole, READ.hardly), carried));
  // The feet need their shadow on the floor.
  const scraps = keepRegions(
    unionOf(slivers, held),
    ({ area, box }) => area < SMALL || box.top < layout.ankles - FLOOR * layout.unit,
  );
  const halfRead = without(
    keepRegions(layout.figure, ({ area }) => area > SMALL),
    grow(whole, 1),
  );
  const specks = findSpecks(cells, unionOf(layout.figure, shadows, carried, scraps));
  const clinging = where(unionOf(shadows, scraps, halfRead, specks), (_x, _y, index) =>
    Number(toKept[index] > SPARED * layout.unit),
  );
  const wisps = grow(within(coarse(parts.hair), overhead), WISPS * layout.unit);
  return unionOf(firm(resizeMask(unionOf(clinging, wisps), view)), firm(missed));
};
