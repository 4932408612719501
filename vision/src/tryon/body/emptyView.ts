import { wholeOf } from "../../geometry/box";
import { type Area, unionOf, where } from "../../image/area";
import { grow } from "../../image/distance";
import { inverseOf } from "../../image/mask";
import type { Raster } from "../../image/raster";
import { keepRegions } from "../../image/regions";
import { paintBehind } from "../../inpaint/inpaint";
import { paintOver } from "../draw/layer";
import type { Body } from "./body";
import { drawHiddenHair } from "./hiddenHair";

/** In pixels: how far past its mask the colour of the old clothes may still reach, and where the real background has taken over. */
export const FRINGE = { tinted: 5, faded: 11 };

/** In square units: a smaller gap in the figure shows more of their shade than of the background. */
const CHINK = 0.004;

/** A scrap of the old clothes left behind is worse than a little more background to make up. */
export const possibly = (area: Area): Area => where(area, () => 3);

export const paintOutPerson = (
  view: Raster,
  { figure, parts }: Pick<Body, "figure" | "parts">,
  leftovers: Area,
): Raster => {
  const person = grow(unionOf(possibly(parts.whole), leftovers), FRINGE.tinted);
  const chinks = keepRegions(inverseOf(person), ({ area }) => area < CHINK * figure.unit ** 2);
  const empty = paintBehind(view, unionOf(person, grow(chinks, 1)));
  paintOver({ ...wholeOf(empty), ...empty }, drawHiddenHair(view, figure, parts));
  return empty;
};
