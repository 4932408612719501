import { wholeOf } from "../../geometry/box";
import { type Area, unionOf, where } from "../../image/area";
import { grow, shrink } from "../../image/distance";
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
/** In pixels: so does an inlet that is narrower than twice this. */
const CRANNY = 6;
/** In pixels: how much further stray hairs reach, which would stay round a new hat. */
const WISPS = 6;

/** A scrap of the old clothes left behind is worse than a little more background to make up. */
export const possibly = (area: Area): Area => where(area, () => 3);

/** All of the view that does not show the background as it is. */
export const holeOf = ({ figure, parts }: Pick<Body, "figure" | "parts">, leftovers: Area): Area => {
  const wisps = grow(parts.hair, WISPS);
  const person = shrink(grow(unionOf(possibly(parts.whole), wisps, leftovers), FRINGE.tinted + CRANNY), CRANNY);
  const chinks = keepRegions(inverseOf(person), ({ area }) => area < CHINK * figure.unit ** 2);
  return unionOf(person, grow(chinks, 1));
};

export const paintOutPerson = (view: Raster, body: Pick<Body, "figure" | "parts">, leftovers: Area): Raster => {
  const empty = paintBehind(view, holeOf(body, leftovers));
  paintOver({ ...wholeOf(empty), ...empty }, drawHiddenHair(view, body.figure, body.parts));
  return empty;
};
