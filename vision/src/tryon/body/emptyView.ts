import { smoothStep } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import { type Area, where } from "../../image/area";
import { grow, shrink } from "../../image/distance";
import { maskFrom } from "../../image/mask";
import { copyRaster, type Raster } from "../../image/raster";
import { spreadColour } from "../../image/spread";
import { inpaint } from "../../inpaint/inpaint";
import { blendPixel } from "../draw/layer";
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
  const votes = copyRaster(view);
  parts.hair.data.forEach((hair, index) => (votes.data[index * 4] = hair > 0.5 ? 255 : 0));
  const voters = maskFrom(view, (index) => (parts.hair.data[index] > 0.5 || parts.whole.data[index] < 0.5 ? 1 : 0));
  const nearHair = spreadColour(votes, voters).data;
  const { data } = spreadColour(view, shrink(parts.hair, 2));
  const first = Math.max(0, Math.floor(middleOf(pose.ear).y)) * view.width;
  for (let index = first, at = first * 4; index < (levels.shoulder + 0.1 * unit) * view.width; index++, at += 4) {
    const opacity = smoothStep(150, 200, nearHair[at]) * parts.whole.data[index];
    const light = 1 - (1 - NAPE_LIGHT) * (1 - parts.hair.data[index]);
    if (opacity) blendPixel(empty.data, at, data[at] * light, data[at + 1] * light, data[at + 2] * light, opacity);
  }
};

export const paintOutPerson = async (view: Raster, figure: Figure, parts: BodyParts): Promise<Raster> => {
  const hole = grow(possibly(parts.whole), FRINGE);
  const empty = await inpaint(view, hole, hole);
  continueHair(empty, view, figure, parts);
  return empty;
};
