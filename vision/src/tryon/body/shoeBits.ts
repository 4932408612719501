import { rowsOf, unionOf } from "../../image/area";
import { grow } from "../../image/distance";
import { areaOf, type Mask } from "../../image/mask";
import { findRegions, keepRegions } from "../../image/regions";
import { nearerLeg } from "./figure";
import type { Framed } from "./frame";

/** In square units: two small feet from the front, and the toe of one. */
const [FEET, TOE] = [0.048, 0.009];
/** In units: skin this far above the ankles counts as foot. */
const ANKLE = 0.15;
/** In pixels. */
const RIM = 2;

/** What was read as shoe but is too little for legs to end in: a hem's trim, or the one toe that peeps from under it. */
export const findShoeBits = (person: Framed): Mask => {
  const { parts, pose, unit } = person;
  const feet = unionOf(parts.shoes, rowsOf(parts.skin, pose.ankle[nearerLeg(person)].y - ANKLE * unit));
  const isToe = ({ area }: { area: number }): boolean => area > TOE * unit ** 2;
  const areHidden = areaOf(feet) < FEET * unit ** 2 && findRegions(feet).regions.filter(isToe).length !== 2;
  return grow(
    keepRegions(parts.shoes, (region, onSkin) => areHidden || (!isToe(region) && onSkin < 1), grow(parts.skin, RIM)),
    RIM,
  );
};
