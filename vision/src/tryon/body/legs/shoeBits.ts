import { middleOf } from "../../../geometry/strip";
import { type Area, rowsOf, unionOf } from "../../../image/area";
import { grow } from "../../../image/distance";
import { areaOf } from "../../../image/mask";
import { findRegions, keepRegions, type Region } from "../../../image/regions";
import { nearerLeg } from "../figure";
import type { Framed } from "../frame";

/** In square units: two small feet from the front, the toe of one, and half an ankle strap. */
const [FEET, TOE, FLECK] = [0.04, 0.009, 0.0016];
/** In units: skin this far above the ankles counts as foot. */
const ANKLE = 0.15;
/** In pixels. */
const RIM = 2;

/** What was read as shoe but is too little for legs to end in: a hem's trim, or the one toe that peeps from under it. */
export const findShoeBits = (person: Framed): Area => {
  const { parts, pose, unit } = person;
  const feet = unionOf(parts.shoes, rowsOf(parts.skin, pose.ankle[nearerLeg(person)].y - ANKLE * unit));
  const isToe = ({ area }: Region): boolean => area > TOE * unit ** 2;
  const isFleck = ({ area, box }: Region): boolean => area < FLECK * unit ** 2 && box.top < middleOf(pose.ankle).y;
  const areHidden = areaOf(feet) < FEET * unit ** 2 && findRegions(feet).regions.filter(isToe).length !== 2;
  return grow(
    keepRegions(
      parts.shoes,
      (region, onSkin) => areHidden || (!isToe(region) && (onSkin < 1 || isFleck(region))),
      grow(parts.skin, RIM),
    ),
    RIM,
  );
};
