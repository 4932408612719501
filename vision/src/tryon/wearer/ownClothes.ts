import { clipBox, padBox } from "../../geometry/box";
import { marchTo, nearestOnSegment } from "../../geometry/path";
import { bothSides, DOWN, type Point, SIDES, UP } from "../../geometry/point";
import { clamp } from "../../geometry/scalar";
import { type Area, boxOf, firm, nearnessTo, unionOf, where, without } from "../../image/area";
import { boundsOf, isInside } from "../../image/mask";
import { keepRegions } from "../../image/regions";
import { bootTop, type Figure, legShareAt, placeOn } from "../body/figure";
import type { Scene } from "../scene";
import { UNDERLAP } from "./oldHems";

/** A share of the leg's length: a shoe that starts above it is a tall boot. */
const TALL_BOOT = 0.88;
/** In units. */
const [WIDEST_GAP, FOOT_RADIUS, GRIP] = [0.1, 0.12, 0.04];

/** Tights between straps, or a buckle that was misread, would otherwise leave a foot in two pieces. */
const withoutGaps = ({ shoes, skin, whole }: Scene["parts"], unit: number): Area => {
  const [reach, isShoe] = [WIDEST_GAP * unit, isInside(shoes)];
  // Dark shorts can be faintly taken for shoes, and would stretch the search over both legs.
  const box = clipBox(padBox(boundsOf(shoes) ?? boxOf(shoes), 1), shoes);
  const gaps = where({ ...whole, box }, (x, y, index) => {
    if (skin.data[index] > 0.3 || shoes.data[index] > 0.75) return 0;
    const [above, below] = [UP, DOWN].map((way) => marchTo({ x, y }, way, reach, isShoe));
    return Number(above + below < reach);
  });
  return unionOf(firm(shoes), without(firm(gaps), firm(shoes)));
};

/** A lifted foot can lie above the hem, and nearer to the other shin than to its own. */
const isOnFoot = (point: Point, { pose, unit }: Figure): boolean =>
  SIDES.some((side) => {
    const { t, gap } = nearestOnSegment(point, pose.ankle[side], pose.toe[side]);
    return t > 0 && gap < FOOT_RADIUS * unit;
  });

/** The shafts of boots end under the hem, which rises with a lifted foot. Those that went under old clothes are cut level. */
export const keepOwnShoes = (hem: number, { parts, figure }: Scene): Area => {
  const { legs, levels, unit } = figure;
  const cut = bootTop(figure);
  const isCut = cut < Math.min(TALL_BOOT, legs.left.realFrom, legs.right.realFrom);
  const top = hem - UNDERLAP * unit;
  const liftedSkin = where({ ...parts.skin, box: parts.shoes.box }, (x, y) =>
    Number(y < top && isOnFoot({ x, y }, figure)),
  );
  return where(unionOf(withoutGaps(parts, unit), firm(liftedSkin)), (x, y) => {
    if (isOnFoot({ x, y }, figure)) return 1;
    const places = bothSides((side) => placeOn(legs[side], { x, y }));
    const side = places.left.gap < places.right.gap ? "left" : "right";
    const { t, gap } = places[side];
    if (y < top && t < Math.min(1, legShareAt(levels, top))) return 0;
    return isCut ? clamp((t - cut - 0.008 + 0.8 * (gap / unit) ** 2) * unit) : 1;
  });
};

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
