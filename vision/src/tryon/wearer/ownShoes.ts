import { clipBox, padBox } from "../../geometry/box";
import { marchTo, nearestOnSegment, pathAt } from "../../geometry/path";
import { bothSides, direction, DOWN, type Point, type Side, SIDES, UP } from "../../geometry/point";
import { clamp, smoothStep } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import { type Area, boxOf, where } from "../../image/area";
import { boundsOf, isInside } from "../../image/mask";
import { type Figure, type Leg, legShareAt, placeOn } from "../body/figure";
import type { Scene } from "../scene";
import { UNDERLAP } from "./oldHems";

/** Shares of the leg's length: a tall boot starts above the first, and a low shoe below the second. */
const [TALL_BOOT, LOW_SHOE] = [0.88, 0.94];
/** In pixels: the soft edge of a shoe. */
const RIM = 4;
/** The widest shaft against the leg in it. */
const SHAFT_EASE = 1.27;
/** In units. */
const [WIDEST_GAP, FOOT_RADIUS] = [0.19, 0.12];
/** A hem presses a boot in to this radius in units at the ankle. It widens by `flare` for each step down. */
const UNDER_HEM = { radius: 0.055, flare: 0.7 };

const isInShaft = (point: Point, leg: Leg): boolean => {
  if (leg.shodFrom > TALL_BOOT) return false;
  const { t, gap } = placeOn(leg, point);
  return t > leg.shodFrom && gap < SHAFT_EASE * seriesAt(leg.radii, t);
};

/** Tights between straps, or a part of a boot that was misread, would otherwise leave a foot in two pieces. */
const isInGap = (point: Point, { shoes }: Scene["parts"], { legs, unit }: Figure): boolean => {
  if (SIDES.some((side) => isInShaft(point, legs[side]))) return true;
  const [reach, isShoe] = [WIDEST_GAP * unit, isInside(shoes)];
  const spare = reach - marchTo(point, UP, reach, isShoe);
  return marchTo(point, DOWN, spare, isShoe) < spare;
};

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
  if (shodFrom > LOW_SHOE || ankle.y < levels.ankle - 0.04 * unit) return 1;
  const toToe = Math.sign(x - ankle.x) * direction(ankle, pose.toe[side]).x;
  return clamp(
    UNDER_HEM.radius * unit +
      (UNDER_HEM.flare + 1.5 * Math.max(0, toToe)) * Math.max(0, y - ankle.y) -
      Math.abs(x - ankle.x),
  );
};

/** The shafts of boots end under the new `hem`, which rises with a lifted foot. It is 0 where the old clothes stay on. */
export const keepOwnShoes = (hem: number, { parts, figure }: Scene): Area => {
  const { legs, levels, unit } = figure;
  const top = Math.min(hem, levels.ankle + 0.05 * unit) - UNDERLAP * unit;
  const keptAt = (x: number, y: number): number => {
    const places = bothSides((side) => placeOn(legs[side], { x, y }));
    const nearest = places.left.gap < places.right.gap ? "left" : "right";
    const isShaft = places[nearest].t < 1 && !isOnFoot({ x, y }, figure);
    if (isShaft && y < top && places[nearest].t < legShareAt(levels, top)) return 0;
    if (hem <= levels.ankle || y >= hem + UNDERLAP * unit) return 1;
    return Math.max(...SIDES.map((side) => (isShaft && side !== nearest ? 0 : pressedIn({ x, y }, side, figure))));
  };
  const { shoes, skin, whole } = parts;
  // Dark shorts can be faintly taken for shoes, and would stretch the search over both legs.
  const box = clipBox(padBox(boundsOf(shoes) ?? boxOf(shoes), RIM), shoes);
  return where({ ...whole, box }, (x, y, index) => {
    const isBare = skin.data[index] > 0.3;
    const isWithShoe = isBare
      ? y < top && isOnFoot({ x, y }, figure)
      : shoes.data[index] < 0.75 && isInGap({ x, y }, parts, figure);
    const opacity = smoothStep(0.3, 0.75, (isWithShoe ? whole : shoes).data[index]);
    return opacity && (opacity * keptAt(x, y)) / whole.data[index];
  });
};
