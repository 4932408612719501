import { wholeOf } from "../../geometry/box";
import { type Area, unionOf, where } from "../../image/area";
import { grow } from "../../image/distance";
import type { Raster } from "../../image/raster";
import { growInward } from "../../inpaint/growInward";
import { inpaint } from "../../inpaint/inpaint";
import { paintOver } from "../draw/layer";
import type { Body } from "./body";
import { drawHiddenHair } from "./hiddenHair";

/** In pixels: how far past its mask the colour of the old clothes may still reach, and where the real background has taken over. */
export const FRINGE = { tinted: 5, faded: 11 };

/** A scrap of the old clothes left behind is worse than a little more background to make up. */
export const possibly = (area: Area): Area => where(area, () => 3);

export const paintOutPerson = (
  view: Raster,
  { figure, parts }: Pick<Body, "figure" | "parts">,
  leftovers: Area,
): Raster => {
  const hole = grow(unionOf(possibly(parts.whole), leftovers), FRINGE.faded - 1);
  const empty = inpaint(view, hole, hole, growInward);
  paintOver({ ...wholeOf(empty), ...empty }, drawHiddenHair(view, figure, parts));
  return empty;
};
