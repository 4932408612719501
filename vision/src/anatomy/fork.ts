import type { GarmentFacts } from "@penderie/core";
import { marchTo } from "../geometry/path";
import { between, direction, distance } from "../geometry/point";
import { evenly, lerp } from "../geometry/scalar";
import { middleOf, widthOf } from "../geometry/strip";
import type { Body, NeckStyle, UpperAnatomy } from "./anatomy";
import type { Cloth } from "./cloth";

/** In widths of the chest: the least way from the armpits to the ends of legs. */
const SHORTEST_SUIT = 1.25;
/** As shares of that way: a shorter gap is a vent or an uneven hem, and a longer one an open front. */
const INSEAM = [0.22, 0.6];
const OPEN_NECKS: NeckStyle[] = ["vee", "lapels"];

const isForked = ({ covers }: Cloth, { armpit, hem }: Body): boolean => {
  const [from, to] = [hem, armpit].map(middleOf);
  const length = distance(from, to);
  const gaps = evenly(21, (t) => between(hem.left, hem.right, lerp(0.35, 0.65, t))).map((start) =>
    marchTo(start, direction(from, to), length, covers),
  );
  const inseam = Math.max(...gaps) / length;
  return length > SHORTEST_SUIT * widthOf(armpit) && inseam > INSEAM[0] && inseam < INSEAM[1];
};

/** Whether a piece parts into two legs, as a snowsuit that is filed as a puffer does. The fronts of an open coat only look so. */
export const hasLegs = (cloth: Cloth, upper: UpperAnatomy, { category, kind, hemLength }: GarmentFacts): boolean => {
  const isZippedUp = !OPEN_NECKS.includes(upper.neckStyle) && upper.throat.y < middleOf(upper.armpit).y;
  const canBeSuit = category === "dress" || (category === "outer" && isZippedUp && hemLength !== "hip");
  return kind === "jumpsuit" || (canBeSuit && isForked(cloth, upper));
};
