import { SIDES } from "../../../geometry/point";
import { type Area, firm } from "../../../image/area";
import { nearnessTo } from "../../../image/distance";
import { keepRegions } from "../../../image/regions";
import type { Scene } from "../../scene";

/** In units. */
const GRIP = 0.04;

/** Beside new sleeves only a bag in a hand that still hangs as it did can stay: any other has lost its strap or its arm. */
export const keepCarriedBags = ({ parts, figure: { arms, pose, levels, unit } }: Scene): Area => {
  const hands = SIDES.filter((side) => !arms[side].isHandPainted && !arms[side].pocket).map(
    (side) => pose.knuckle[side],
  );
  return keepRegions(
    firm(parts.bag),
    ({ box: { left, top, width } }) =>
      top > levels.hip - 0.1 * unit && hands.some(({ x }) => x > left && x < left + width),
  );
};

/** With the person's own sleeves, each bag stays that still hangs from something that is `kept`. */
export const keepHeldBags = (kept: Area, { parts, figure }: Scene): Area =>
  keepRegions(firm(parts.bag), (_bag, touching) => touching > 0, nearnessTo(kept, GRIP * figure.unit));
