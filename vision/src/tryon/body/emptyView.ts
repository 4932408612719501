import { wholeOf } from "../../geometry/box";
import { type Area, unionOf, where } from "../../image/area";
import { grow, shrink } from "../../image/distance";
import type { Raster } from "../../image/raster";
import { paintBehind } from "../../inpaint/inpaint";
import { paintOver } from "../draw/layer";
import type { Body } from "./body";
import { drawHiddenHair } from "./hiddenHair";

/** In pixels: how far past its mask the colour of the old clothes may still reach, and where the real background has taken over. */
export const FRINGE = { tinted: 5, faded: 11 };

/** In pixels: a gap in the figure that is narrower than twice this shows more of their shade than of the background. */
const CRANNY = 7;

/** A scrap of the old clothes left behind is worse than a little more background to make up. */
export const possibly = (area: Area): Area => where(area, () => 3);

export const paintOutPerson = (view: Raster, body: Pick<Body, "figure" | "parts">, leftovers: Area): Raster => {
  const person = unionOf(possibly(body.parts.whole), leftovers);
  const empty = paintBehind(view, shrink(grow(person, FRINGE.tinted + CRANNY), CRANNY));
  paintOver({ ...wholeOf(empty), ...empty }, drawHiddenHair(view, body.figure, body.parts));
  return empty;
};
