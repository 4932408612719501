import { middleOf, widthOf } from "../geometry/strip";
import { copyRaster } from "../image/raster";
import type { Models } from "../models/runtime";
import type { UpperAnatomy } from "./anatomy";
import { type Cloth, clothOf } from "./cloth";
import { findLower } from "./lower";
import { stacked } from "./order";

/** From the armpits down to the waist: against the chest's flat width, and at most against all that is below them. */
const BODICE = { ofChest: 0.5, ofLength: 0.4 };

/** Reads what lies below the waist as a pair of trousers, of which the head has seen many more. */
export const withLegs = async (models: Models, cloth: Cloth, upper: UpperAnatomy): Promise<UpperAnatomy> => {
  const { armpit, sleeveMask } = upper;
  const below = copyRaster(cloth.raster);
  const chest = middleOf(armpit).y;
  const waistRow = Math.round(
    chest + Math.min(BODICE.ofChest * widthOf(armpit), BODICE.ofLength * (below.height - chest)),
  );
  for (let index = 0; index < sleeveMask.data.length; index++) {
    if (index < waistRow * below.width || sleeveMask.data[index] > 0.5) below.data[index * 4 + 3] = 0;
  }
  const { waist, hem, legs } = await findLower(models, clothOf(below), true);
  return {
    ...upper,
    hem: stacked([armpit, hem], below)[1],
    trousers: legs && { waist, legs },
  };
};
