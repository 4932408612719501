import { type Area, firm, unionOf, where } from "../../../image/area";
import { grow } from "../../../image/distance";
import { resizeMask } from "../../../image/mask";
import type { Raster } from "../../../image/raster";
import type { Figure } from "../figure";
import type { BodyParts } from "../frame";
import { hangingThings } from "./hanging";
import { heldThings } from "./held";
import { type Layout, layOut } from "./layout";
import { hemShadow, wallShadow } from "./shadows";
import { straps } from "./straps";
import { strays } from "./strays";

/** In units: the head and the shoes stay, and so do their wisps, laces and shadows up to this far. */
const SPARED = 0.12;
/** In units: how far fur, a tassel or a strap can stand off what was read as the person. */
const FUZZ = 0.1;
/** In units: how far stray hairs stand off the crown. They are only uncovered when a new hat hides it. */
const WISPS = 0.06;

const fuzz = ({ suspected, toFigure, unit }: Layout): Area =>
  where(suspected, (_x, _y, index) => Number(toFigure[index] < FUZZ * unit));

/**
 * What the reading missed and would be left hanging in the air. Each kind needs evidence of its own, since a wheel or a
 * passer-by stands out from the background just as much, and must stay.
 */
export const findLeftovers = async (view: Raster, parts: BodyParts, figure: Figure): Promise<Area> => {
  const layout = await layOut(view, parts, figure);
  const { crown, toKept, unit } = layout;
  const found = unionOf(
    ...[fuzz, straps, strays, heldThings, hangingThings, wallShadow, hemShadow].map((find) => find(layout)),
  );
  const leftovers = where(found, (_x, _y, index) => Number(toKept[index] > SPARED * unit));
  return firm(resizeMask(unionOf(leftovers, grow(crown, WISPS * unit)), view));
};
