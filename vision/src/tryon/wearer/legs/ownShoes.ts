import { nearestOnSegment, pathAt } from "../../../geometry/path";
import { bothSides, direction, type Point, type Side, SIDES } from "../../../geometry/point";
import { clamp } from "../../../geometry/scalar";
import { type Area, emptyArea, firm, rowsOf, unionOf, where } from "../../../image/area";
import { type Figure, legShareAt, placeOn } from "../../body/figure";
import { fromBytes } from "../../packing";
import type { Scene } from "../../scene";
import { UNDERLAP } from "../oldHems";

/** A low shoe starts below this share of the leg. */
const LOW_SHOE = 0.94;
/** In units. */
const FOOT_RADIUS = 0.12;
/** A hem presses a boot in to this radius in units at the ankle. It widens by `flare` for each step down, more toward its toe. */
const UNDER_HEM = { radius: 0.055, flare: 0.7, toToe: 1.5 };
/** In units from the level of the ankles: one this far above is lifted, and no hem counts as lower than that. */
const [LIFTED, LOWEST_CUT] = [0.04, 0.05];

/** A lifted foot can lie above the hem, and nearer to the other shin than to its own. */
const isOnFoot = (point: Point, { pose, unit }: Figure): boolean =>
  SIDES.some((side) => {
    const { t, gap } = nearestOnSegment(point, pose.ankle[side], pose.toe[side]);
    return t > 0 && gap < FOOT_RADIUS * unit;
  });

/** Straps and wide shafts would stand out beside a long hem. A lifted foot's heel does so rightly. */
const pressedIn = ({ x, y }: Point, side: Side, { legs, pose, levels, unit }: Figure): number => {
  const { axis, shodFrom } = legs[side];
  const ankle = pathAt(axis, 1);
  if (shodFrom > LOW_SHOE || ankle.y < levels.ankle - LIFTED * unit) return 1;
  const toToe = Math.sign(x - ankle.x) * direction(ankle, pose.toe[side]).x;
  return clamp(
    UNDER_HEM.radius * unit +
      (UNDER_HEM.flare + UNDER_HEM.toToe * Math.max(0, toToe)) * Math.max(0, y - ankle.y) -
      Math.abs(x - ankle.x),
  );
};

/** The shafts of boots end under the new `hem`, which rises with a lifted foot. It is 0 where the old clothes stay on. */
export const keepOwnShoes = (hem: number, { parts, figure, footwear }: Scene): Area => {
  if (!hem) return firm(parts.shoes);
  if (!footwear) return emptyArea(parts.shoes);
  const { legs, levels, unit } = figure;
  const top = Math.min(hem, levels.ankle + LOWEST_CUT * unit) - UNDERLAP * unit;
  const keptAt = (x: number, y: number): number => {
    const isPastHem = hem <= levels.ankle || y >= hem + UNDERLAP * unit;
    if (isPastHem && y >= top) return 1;
    const places = bothSides((side) => placeOn(legs[side], { x, y }));
    const nearest = places.left.gap < places.right.gap ? "left" : "right";
    const isShaft = places[nearest].t < 1 && !isOnFoot({ x, y }, figure);
    if (isShaft && y < top && places[nearest].t < legShareAt(levels, top)) return 0;
    if (isPastHem) return 1;
    return Math.max(...SIDES.map((side) => (isShaft && side !== nearest ? 0 : pressedIn({ x, y }, side, figure))));
  };
  const lifted = where(rowsOf(parts.skin, levels.knee, top), (x, y, at) =>
    parts.skin.data[at] > 0.3 && isOnFoot({ x, y }, figure) ? parts.whole.data[at] / parts.skin.data[at] : 0,
  );
  return where(unionOf(fromBytes(footwear.shoes), firm(lifted)), keptAt);
};
