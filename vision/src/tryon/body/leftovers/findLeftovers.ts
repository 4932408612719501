import { scaleSize } from "../../../geometry/box";
import { type Area, firm, unionOf, where } from "../../../image/area";
import { grow, shrink } from "../../../image/distance";
import { type Mask, maskFrom, resizeMask } from "../../../image/mask";
import { type Raster, resizeRaster } from "../../../image/raster";
import { keepRegions } from "../../../image/regions";
import type { Figure } from "../figure";
import type { BodyParts } from "../frame";
import { CELL, type Layout, layOut, REACH, SPARED, TOUCHING } from "./layout";
import { standingOut } from "./standingOut";

/** What stands out this much goes too, if it is joined to something that stands out fully. */
const JOINED = 0.5;
/** A cell by the open says that a thing runs on into it, as loudly as this many on the figure say that it clings. */
const RUNNING_ON = 3;
/** In units above the ankles: what lies wholly lower is the feet's shadow, or part of the floor. */
const FLOOR = 0.35;
/** In cells: a gap narrower than twice this lies in the shade of both its sides. */
const CRANNY = 3;
/** In units: a hem this far below the ankles sweeps the floor, and shades as much of it. */
const HEM_SHADE = 0.11;

const attachedTo = ({ doubted, open, toFigure, toCarried, ankles, unit }: Layout, odd: Mask): Mask => {
  const isOffFloor = (index: number, y: number): boolean =>
    y < ankles - FLOOR * unit || toCarried[index] < REACH.carried * unit;
  const roots = maskFrom(odd, (index, _, y) =>
    Number(odd.data[index] >= 1 && isOffFloor(index, y) && toFigure[index] <= TOUCHING + 1),
  );
  const joined = maskFrom(odd, (index) => (odd.data[index] > JOINED ? 1 : doubted.data[index]));
  const outskirts = grow(open, TOUCHING).data;
  const votes = maskFrom(
    odd,
    (index) => roots.data[index] + doubted.data[index] - RUNNING_ON * outskirts[index] * joined.data[index],
  );
  return keepRegions(grow(joined, 1), (_, sum) => sum > 0, votes);
};

const cranniesIn = ({ figure, toKept }: Layout, attached: Mask): Area =>
  where(shrink(grow(unionOf(attached, figure), CRANNY), CRANNY), (_x, _y, index) =>
    Number(toKept[index] > TOUCHING && !figure.data[index]),
  );

const underHems = ({ figure, toKept, ankles, unit }: Layout, { bottom, dress }: BodyParts): Area => {
  const hems = where(resizeMask(unionOf(bottom, dress), figure), (_x, y) => Number(y > ankles + HEM_SHADE * unit));
  return where(grow(hems, HEM_SHADE * unit), (_x, _y, index) => Number(toKept[index] > SPARED * unit));
};

/**
 * What the reading missed and would be left hanging in the air: a strap, a tassel, a cigarette, an umbrella, or the
 * shadow that hugs the old clothes. It touches the figure, is unlike the background, and does not run on into the open.
 */
export const findLeftovers = async (view: Raster, parts: BodyParts, figure: Figure): Promise<Area> => {
  const cells = await resizeRaster(view, scaleSize(view, 1 / CELL));
  const layout = layOut(parts, figure, cells);
  const attached = attachedTo(layout, standingOut(cells, layout));
  return firm(resizeMask(unionOf(attached, cranniesIn(layout, attached), underHems(layout, parts)), view));
};
