import { pathAt } from "../../../../geometry/path";
import { SIDES } from "../../../../geometry/point";
import { evenly, lerp, mean, offCentre, quantile } from "../../../../geometry/scalar";
import { middleOf, spanAt, widthOf } from "../../../../geometry/strip";
import { isSkinOrShoe } from "../../../body/legs/ankles";
import type { Wearer } from "./collars";

/** Shins that both show from above this share of the leg each lead to a foot. */
const BARE_FROM = 0.92;
/** In units: ankles that are nearer than this, over feet that are no wider than that together, stand in one shoe. */
const AS_ONE = { ankles: 0.12, feet: 0.255 };
/** In units, from the left ankle to the right: shins that cross so little hide each other all the way down. */
const IN_LINE = [-0.085, 0.03] as const;
/** In units: of two feet that point this far aside and are no further apart, one hides the other. */
const SIDE_ON = { toes: 0.2, ankles: 0.18, middles: 0.156 };

/** Whether a leg has no foot to end in: a hem hides it, or it has to be painted behind the other. */
export const lacksFoot = ({ figure: { legs, pose, unit }, parts }: Pick<Wearer, "figure" | "parts">): boolean => {
  if (SIDES.some((side) => legs[side].instep === null)) return true;
  const [left, right] = SIDES.map((side) => pathAt(legs[side].axis, 1));
  if (SIDES.every((side) => legs[side].realFrom < BARE_FROM)) return false;
  if (right.x - left.x > IN_LINE[0] * unit && right.x - left.x < IN_LINE[1] * unit) return true;
  const [apart, middlesApart] = [Math.abs(left.x - right.x), widthOf(spanAt([pose.ankle, pose.toe], 0.5))];
  const isSideOn = Math.abs(middleOf(pose.toe).x - middleOf(pose.ankle).x) > SIDE_ON.toes * unit;
  if (isSideOn && apart < SIDE_ON.ankles * unit && middlesApart < SIDE_ON.middles * unit) return true;
  if (apart > AS_ONE.ankles * unit) return false;
  const isFoot = isSkinOrShoe(parts);
  const widths = evenly(12, (v) => {
    const y = Math.max(left.y, right.y) + lerp(-0.1, 0.3, v) * unit;
    return 2 * mean(evenly(400, (u) => Number(isFoot(left.x + offCentre(u) * unit, y))));
  });
  return quantile(widths, 0.75) < AS_ONE.feet;
};
