import { pathAt } from "../../../geometry/path";
import { add, bothSides, distance, type Side, type Sides, SIDES, subtract } from "../../../geometry/point";
import { clamp, lerp } from "../../../geometry/scalar";
import { where } from "../../../image/area";
import { type Leg, outlineAt } from "../../body/figure";
import { standAtEase } from "../../body/legs/ankles";
import { kneeAtEase } from "../../body/legs/measureLeg";
import { boneLine } from "../../body/limb";
import { onLegs } from "../../body/measureFigure";
import type { Stage } from "../../scene";

/** A shin that the old clothes hid down to this share of the leg is painted, and so can be moved. */
const PAINTED = 0.72;
/** In units: the most that a leg is drawn longer to reach the floor from a high heel. */
const MOST_LOWERED = 0.11;
/** In units: shoes touch on feet that are nearer than the first, and hide each other at the second. */
const [CROWDED, OVERLAPPING] = [0.19, 0.14];
/** As a share of the shin: any lower, its skin may have the shade or the colour of the old shoes and socks. */
const REAL_SHIN = 0.72;
/** In units below the ankle: trousers stop here, so that more of a new shoe shows than its toe. */
const LOWEST_HEM = 0.07;
/** Skin with these odds of being a hand is kept, however low it hangs. */
const MAYBE_ARM = 0.1;

/** Legs that are painted, or that stand in each other's shoes, are stood apart and on the floor. Null for others. */
const standAnew = ({ figure, parts }: Stage): Sides<Leg> | null => {
  const { unit } = figure;
  const old = bothSides((side) => pathAt(figure.legs[side].axis, 1));
  const isCrowded = old.right.x - old.left.x < CROWDED * unit;
  const painted = SIDES.filter((side) => figure.legs[side].realFrom > PAINTED).length;
  if (painted < (isCrowded ? 1 : 2) && distance(old.left, old.right) > OVERLAPPING * unit) return null;
  const atEase = standAtEase({ ...figure, parts }, old);
  const lowest = Math.max(old.left.y, old.right.y);
  const lowered = clamp(Math.max(atEase.left.y, atEase.right.y) - lowest, 0, MOST_LOWERED * unit);
  const move = (side: Side): Leg => {
    const leg = figure.legs[side];
    const [hip, knee] = [0, 0.5].map((t) => pathAt(leg.axis, t));
    const ankle = isCrowded ? { x: atEase[side].x, y: lowest + lowered } : { x: old[side].x, y: old[side].y + lowered };
    const kneeShift = isCrowded ? subtract(kneeAtEase(figure, side, hip, ankle), knee) : { x: 0, y: lowered / 2 };
    const shifts = boneLine([{ x: 0, y: 0 }, kneeShift, subtract(ankle, old[side])]);
    const axis = leg.axis.map((point, at) => add(point, shifts[at]));
    // One that stood behind the other was further away, and so thinner.
    const radii = leg.radii.map((_, at) => Math.max(figure.legs.left.radii[at], figure.legs.right.radii[at]));
    return { ...leg, axis, radii, realFrom: 1, shodFrom: 1, instep: isCrowded ? null : leg.instep };
  };
  return bothSides(move);
};

/** With new shoes, nothing of the photo's feet and ankles is left. */
export const inNewShoes = (stage: Stage): Stage => {
  const { figure, parts } = stage;
  const { pose, levels } = figure;
  const moved = standAnew(stage);
  const legs = bothSides((side) => {
    const leg = (moved ?? figure.legs)[side];
    return { ...leg, lowestHem: pathAt(leg.axis, 1).y + LOWEST_HEM * figure.unit };
  });
  const realUntil = moved ? levels.crotch : lerp(levels.knee, levels.ankle, REAL_SHIN);
  return {
    ...stage,
    footwear: null,
    figure: { ...figure, ...(moved ? onLegs(legs, pose, levels, (y) => outlineAt(figure, y)) : { legs }) },
    parts: {
      ...parts,
      skin: where(parts.skin, (_x, y, at) => Number(y < realUntil || parts.arms.data[at] > MAYBE_ARM)),
    },
  };
};
