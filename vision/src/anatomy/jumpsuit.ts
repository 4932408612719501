import { distance } from "../geometry/point";
import { middleOf, spanAt, widthOf } from "../geometry/strip";
import { copyRaster } from "../image/raster";
import type { Models } from "../models/runtime";
import type { UpperAnatomy } from "./anatomy";
import { type Cloth, clothOf } from "./cloth";
import { findLower } from "./lower";
import { stacked } from "./order";

/** From the armpits down to the waist, against the chest's flat width. */
const BODICE_LENGTH = 0.45;

/** Reads what lies below the waist as a pair of trousers, of which the head has seen many more. */
export const withLegs = async (models: Models, cloth: Cloth, upper: UpperAnatomy): Promise<UpperAnatomy> => {
  const { armpit, sleeveMask } = upper;
  const share = (BODICE_LENGTH * widthOf(armpit)) / distance(middleOf(armpit), middleOf(upper.hem));
  const waistRow = Math.round(middleOf(spanAt([armpit, upper.hem], Math.min(share, 0.45))).y);
  const below = copyRaster(cloth.raster);
  for (let index = 0; index < sleeveMask.data.length; index++) {
    if (index < waistRow * below.width || sleeveMask.data[index] > 0.5) below.data[index * 4 + 3] = 0;
  }
  const { waist, hem, legs } = await findLower(models, clothOf(below), true);
  const [, , lowered] = stacked([upper.shoulder, armpit, hem], below);
  return { ...upper, hem: lowered, crotch: legs && legs.left[0].inner, trousers: legs && { waist, legs } };
};
