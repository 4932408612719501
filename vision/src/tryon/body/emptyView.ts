import { clipBox, wholeOf } from "../../geometry/box";
import { smoothStep } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import { type Area, unionOf, where } from "../../image/area";
import { grow, shrink } from "../../image/distance";
import { cropMask, maskFrom } from "../../image/mask";
import { createRaster, cropRaster, type Raster } from "../../image/raster";
import { spreadColour } from "../../image/spread";
import { growInward } from "../../inpaint/growInward";
import { inpaint } from "../../inpaint/inpaint";
import { blendPixel } from "../draw/layer";
import type { Body } from "./body";
import type { Figure } from "./figure";
import type { BodyParts } from "./frame";

/** In pixels: how far past its mask the colour of the old clothes may still reach. */
export const FRINGE = 5;
/** Hair behind the neck lies in the head's shadow. */
const NAPE_LIGHT = 0.62;

/** A scrap of the old clothes left behind is worse than a little more background to make up. */
export const possibly = (area: Area): Area => where(area, () => 3);

/** Where an old collar or shoulder hid long hair, it is hair that is uncovered, not the wall. */
const continueHair = (empty: Raster, view: Raster, { levels, unit, pose }: Figure, parts: BodyParts): void => {
  const band = clipBox({ ...wholeOf(view), height: levels.shoulder + 0.3 * unit }, view);
  const [bust, votes, hair] = [cropRaster(view, band), createRaster(band), cropMask(parts.hair, band)];
  hair.data.forEach((share, index) => (votes.data[index * 4] = share > 0.5 ? 255 : 0));
  const voters = maskFrom(band, (index) => (hair.data[index] > 0.5 || parts.whole.data[index] < 0.5 ? 1 : 0));
  const nearHair = spreadColour(votes, voters).data;
  const { data } = spreadColour(bust, shrink(hair, 2));
  const first = Math.max(0, Math.floor(middleOf(pose.mouth).y)) * view.width;
  for (let index = first, at = first * 4; index < (levels.shoulder + 0.1 * unit) * view.width; index++, at += 4) {
    const opacity = smoothStep(150, 200, nearHair[at]) * parts.whole.data[index];
    const light = 1 - (1 - NAPE_LIGHT) * (1 - parts.hair.data[index]);
    if (opacity) blendPixel(empty.data, at, data[at] * light, data[at + 1] * light, data[at + 2] * light, opacity);
  }
};

export const paintOutPerson = (
  view: Raster,
  { figure, parts }: Pick<Body, "figure" | "parts">,
  leftovers: Area,
): Raster => {
  const hole = grow(unionOf(possibly(parts.whole), leftovers), FRINGE);
  const empty = inpaint(view, hole, hole, growInward);
  continueHair(empty, view, figure, parts);
  return empty;
};
