import { type Area, firm, unionOf, where } from "../../../image/area";
import { resizeMask } from "../../../image/mask";
import type { Raster } from "../../../image/raster";
import type { Figure } from "../figure";
import type { BodyParts } from "../frame";
import { fuzz } from "./fuzz";
import { heldThings } from "./held";
import { layOut } from "./layout";
import { hemShadow, wallShadow } from "./shadows";

/** In units: the head and the shoes stay, and so do their wisps, laces and shadows up to this far. */
const SPARED = 0.12;

/**
 * What the reading missed and would be left hanging in the air. Each kind needs evidence of its own, since a wheel or a
 * passer-by stands out from the background just as much, and must stay.
 */
export const findLeftovers = async (view: Raster, parts: BodyParts, figure: Figure): Promise<Area> => {
  const layout = await layOut(view, parts, figure);
  const { toKept, unit } = layout;
  const found = unionOf(...[fuzz, heldThings, wallShadow, hemShadow].map((find) => find(layout)));
  const leftovers = where(found, (_x, _y, index) => Number(toKept[index] > SPARED * unit));
  return firm(resizeMask(leftovers, view));
};
