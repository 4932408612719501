import { march, nearestOnSegment } from "../../geometry/path";
import { bothSides, DOWN, type Point, SIDES, type Sides, UP } from "../../geometry/point";
import { clamp, evenly, lerp, smoothStep } from "../../geometry/scalar";
import { middleOf, patchOf, type Strip } from "../../geometry/strip";
import { type Area, firm, nearnessTo, unionOf, where, without } from "../../image/area";
import { shrink } from "../../image/distance";
import { alphaOf, areaOf, boundsOf, isInside, sampleMask } from "../../image/mask";
import { keepRegions } from "../../image/regions";
import { spreadOpaque } from "../../image/spread";
import { gapToPose } from "../body/armPose";
import { bootTop, type Figure, legShareAt, outlineAt, placeOn } from "../body/figure";
import { bareLeg, bareTrunk } from "../body/skinShapes";
import { HEM_SHADOW } from "../body/skinTextures";
import type { Worn } from "../cloth/dress";
import { trunkTurn } from "../cloth/wrap";
import { addGrain } from "../draw/develop";
import { fadeLayer, type Layer, mergeLayers, opacityAt } from "../draw/layer";
import { lift } from "../draw/lift";
import { drawPanel } from "../draw/panel";
import type { Scene } from "../scene";
import { UNDERLAP } from "./oldHems";

// What the person keeps on because the outfit has nothing in its place. `area` is the part that the photo shows.

type OwnLower = { area: Area; layer: Layer };

/** `arms` is null when new sleeves cover them. */
type OwnUpper = { area: Area; top: Layer; outer: Layer[]; arms: Sides<Layer> | null };

/** In square units: less of a garment than this tells too little of its cloth. */
const ENOUGH_SEEN = 0.04;
/** In units: how far an old sleeve may reach from the bone. */
const SLEEVE_RADIUS = 0.12;

/** A share of the leg's length: a shoe that starts above it is a tall boot. */
const TALL_BOOT = 0.88;
/** In units. */
const [WIDEST_GAP, FOOT_RADIUS] = [0.1, 0.12];

const isSeen = (area: Area, { figure }: Scene): boolean => areaOf(area) > ENOUGH_SEEN * figure.unit ** 2;

/** Carries a garment's cloth on over shapes of the body, in the places where other clothes hid it. */
const extend = (garment: Area, shapes: Strip[], hidden: Area, scene: Scene): Layer => {
  const { zoom } = scene;
  const seen = lift(garment, scene);
  const raster = spreadOpaque(seen, shrink(alphaOf(seen), 6 * zoom));
  const cloth = shapes.map(patchOf).map((target) => {
    const source = (u: number, v: number) => ({
      x: target(u, v).x - seen.left / zoom,
      y: target(u, v).y - seen.top / zoom,
    });
    return drawPanel(
      { source, target, turn: (u) => 0.7 * trunkTurn(u), exposure: () => 0.95 },
      { raster, density: zoom },
      scene,
    );
  });
  return addGrain(
    fadeLayer(mergeLayers(cloth), (x, y) => smoothStep(0.05, 0.25, sampleMask(hidden, x / zoom, y / zoom))),
    scene,
  );
};

/** Tights between straps, or a buckle that was misread, would otherwise leave a foot in two pieces. */
const withoutGaps = ({ shoes, skin, whole }: Scene["parts"], unit: number): Area => {
  const [reach, isShoe] = [WIDEST_GAP * unit, isInside(shoes)];
  const gaps = where({ ...whole, box: shoes.box }, (x, y, index) => {
    if (skin.data[index] > 0.3 || shoes.data[index] > 0.75) return 0;
    const [above, below] = [UP, DOWN].map((way) => march({ x, y }, way, reach, (x, y) => !isShoe(x, y)));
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

export const keepOwnLower = (scene: Scene): OwnLower => {
  const { parts, figure } = scene;
  const { waist, crotch, knee } = figure.levels;
  const belowWaist = (area: Area): Area => where(area, (_x, y) => Number(y > waist));
  const worn = belowWaist(firm(unionOf(parts.bottom, parts.dress, parts.belt)));
  const over = belowWaist(unionOf(parts.top, parts.outer, parts.neckwear, parts.arms));
  // Under a long coat nothing shows, so its skirts have to stay.
  const area = isSeen(worn, scene) ? worn : firm(without(over, parts.arms));

  const bounds = boundsOf(area);
  const hem = Math.max(crotch + 0.1 * figure.unit, bounds ? bounds.top + bounds.height : 0);
  const hasLegs = hem > knee + 0.4 * figure.unit && !isSeen(parts.dress, scene);
  const seat = evenly(30, (t) => outlineAt(figure, lerp(waist, hasLegs ? crotch : hem, t)));
  const shapes = hasLegs ? [seat, bareLeg(figure, "left"), bareLeg(figure, "right")] : [seat];
  const hidden = without(over, area);
  // The shadow of an old hem goes with it.
  const near = nearnessTo(hidden, HEM_SHADOW * figure.unit).data;
  const shaded = where(area, (_x, _y, index) => smoothStep(0, HEM_SHADOW * figure.unit, near[index]) / 3);
  const lit = where(area, (_x, _y, index) => Number(!near[index]));
  return {
    area,
    layer: mergeLayers([lift(area, scene), extend(lit, shapes, unionOf(hidden, parts.bag, shaded), scene)]),
  };
};

export const keepOwnUpper = (worn: Worn[], scene: Scene): OwnUpper => {
  const { parts, figure, zoom } = scene;
  const bottom = worn.find(({ category }) => category === "bottom");
  // A new waistband goes over the old top, whose own hem may be anywhere.
  const hem = bottom ? middleOf(bottom.outline[0]).y + 0.08 * figure.unit : figure.levels.hip;
  const aboveHem = (area: Area): Area => where(area, (_x, y) => Number(y < hem));
  const [inner, outer] = [firm(unionOf(parts.top, parts.dress, parts.neckwear)), firm(parts.outer)];
  const top = aboveHem(isSeen(inner, scene) ? inner : outer);
  const hidden = unionOf(
    parts.top,
    parts.outer,
    parts.dress,
    parts.bag,
    parts.hair,
    parts.arms,
    ...(bottom ? [parts.bottom, parts.belt] : []),
  );
  const trunk = extend(
    top,
    [bareTrunk(figure)],
    where(hidden, (_x, y) => Number(y < hem && y > middleOf(figure.neck.base).y)),
    scene,
  );

  if (worn.some(({ sleeves }) => sleeves)) {
    const onTrunk = where(top, (x, y) => opacityAt(trunk, { x: x * zoom, y: y * zoom }));
    return { area: onTrunk, top: mergeLayers([trunk, lift(onTrunk, scene)]), outer: [], arms: null };
  }
  const upper = firm(unionOf(parts.top, parts.outer, parts.dress, parts.neckwear, parts.arms));
  const arms = bothSides((side) =>
    where(upper, (x, y, index) => {
      const inSleeve = smoothStep(1, -1, gapToPose({ x, y }, side, figure.pose) - SLEEVE_RADIUS * figure.unit);
      return Math.max(inSleeve, smoothStep(0.3, 0.75, parts.arms.data[index]));
    }),
  );
  const dressed = aboveHem(firm(unionOf(upper, parts.skin, parts.hair)));
  return {
    area: unionOf(dressed, outer, arms.left, arms.right),
    top: mergeLayers([trunk, lift(dressed, scene)]),
    outer: worn.some(({ category }) => category === "outer") ? [] : [lift(outer, scene)],
    arms: bothSides((side) => lift(arms[side], scene)),
  };
};
