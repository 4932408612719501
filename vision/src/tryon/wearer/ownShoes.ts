import { type Box, clipBox, padBox } from "../../geometry/box";
import { nearestOnSegment, pathAt } from "../../geometry/path";
import { bothSides, direction, type Point, type Side, SIDES } from "../../geometry/point";
import { clamp, smoothStep } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import { type Area, areaIn, boxOf, where } from "../../image/area";
import { boundsOf, createMask, type Mask } from "../../image/mask";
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
/** A hem presses a boot in to this radius in units at the ankle. It widens by `flare` for each step down, more toward its toe. */
const UNDER_HEM = { radius: 0.055, flare: 0.7, toToe: 1.5 };
/** In units from the level of the ankles: one this far above is lifted, and no hem counts as lower than that. */
const [LIFTED, LOWEST_CUT] = [0.04, 0.05];

const isInShaft = (point: Point, leg: Leg): boolean => {
  if (leg.shodFrom > TALL_BOOT) return false;
  const { t, gap } = placeOn(leg, point);
  return t > leg.shodFrom && gap < SHAFT_EASE * seriesAt(leg.radii, t);
};

/** Tights between straps, or a part of a boot that was misread, would otherwise leave a foot in two pieces. */
const bridgeGaps = (shoes: Mask, { left, top, width, height }: Box, widest: number): Mask => {
  const bridged = createMask(shoes);
  for (let x = left; x < left + width; x++) {
    for (let y = top, last = -Infinity; y < top + height; y++) {
      if (shoes.data[y * shoes.width + x] <= 0.5) continue;
      for (let row = y - last < widest ? last : y; row <= y; row++) bridged.data[row * shoes.width + x] = 1;
      last = y;
    }
  }
  return bridged;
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
  if (shodFrom > LOW_SHOE || ankle.y < levels.ankle - LIFTED * unit) return 1;
  const toToe = Math.sign(x - ankle.x) * direction(ankle, pose.toe[side]).x;
  return clamp(
    UNDER_HEM.radius * unit +
      (UNDER_HEM.flare + UNDER_HEM.toToe * Math.max(0, toToe)) * Math.max(0, y - ankle.y) -
      Math.abs(x - ankle.x),
  );
};

/** The shafts of boots end under the new `hem`, which rises with a lifted foot. It is 0 where the old clothes stay on. */
export const keepOwnShoes = (hem: number, { parts, figure }: Scene): Area => {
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
  const { shoes, skin, whole } = parts;
  // Dark shorts can be faintly taken for shoes, and would stretch the search over both legs.
  const box = clipBox(padBox(boundsOf(shoes) ?? boxOf(shoes), RIM), shoes);
  const bridged = bridgeGaps(shoes, box, WIDEST_GAP * unit).data;
  return where(areaIn(whole, box), (x, y, index) => {
    const isBare = skin.data[index] > 0.3;
    const isWithShoe = isBare
      ? y < top && isOnFoot({ x, y }, figure)
      : shoes.data[index] < 0.75 && (bridged[index] > 0 || SIDES.some((side) => isInShaft({ x, y }, legs[side])));
    const opacity = smoothStep(0.3, 0.75, (isWithShoe ? whole : shoes).data[index]);
    return opacity && (opacity * keptAt(x, y)) / whole.data[index];
  });
};
