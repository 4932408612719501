import { type Box, clipBox, padBox } from "../../../geometry/box";
import { march, pathAt } from "../../../geometry/path";
import { between, bothSides, otherSide, outward, type Point, type Side, SIDES } from "../../../geometry/point";
import { clamp, evenly, extentOf, lerp, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { middleOf, smoothStrip, spanOf, type Strip } from "../../../geometry/strip";
import { type Area, firm, possibly, unionOf, where, without } from "../../../image/area";
import { grow, nearnessTo } from "../../../image/distance";
import { boundsOf, isInside, sampleMask } from "../../../image/mask";
import { keepRegions, type Region } from "../../../image/regions";
import { gapToPose } from "../../body/arms/armPose";
import { type Figure, outlineAt } from "../../body/figure";
import { bareLeg } from "../../body/skin/skinShapes";
import { HEM_SHADOW } from "../../body/skin/skinTextures";
import type { Stacked } from "../../draw/compose";
import { fadeLayer, type Layer, mergeLayers, opacityAt } from "../../draw/layer";
import { lift } from "../../draw/lift";
import type { Scene } from "../../scene";
import { cutFrom, isSeen, weaveOn } from "./ownCloth";

/** `area` is the part that the photo shows. */
type OwnLower = { area: Area; layer: Layer };

/** In square units: a smaller patch is a misread bit of something else. */
const SCRAP = 0.025;
/** In units: how far a dress's sleeve may reach from the bone, and how far past an edge the background is looked for. */
const [SLEEVE_RADIUS, PAST_EDGE] = [0.17, 0.02];
/** In units below the crotch: where trouser legs have parted as far as the legs in them. */
const FORK = 0.35;
/** In units: from how far below the hidden part cloth is copied. */
const COPIED_FROM = 0.45;

const isOnSleeve = (point: Point, figure: Figure): boolean =>
  SIDES.some(
    (side) =>
      point.y < figure.pose.wrist[side].y &&
      outward(side) * (point.x - outlineAt(figure, point.y)[side].x) > 0 &&
      gapToPose(point, side, figure.pose) < SLEEVE_RADIUS * figure.unit,
  );

const isScrap = ({ area, box }: Region, figure: Figure): boolean => {
  const { left, right } = outlineAt(figure, box.top + box.height / 2);
  return area < SCRAP * figure.unit ** 2 || box.left > right.x || box.left + box.width < left.x;
};

/** How far the garment stands off the body at each height where its edge is in sight. At the waist it fits. */
const flareOf = (garment: Area, side: Side, hem: number, { figure, parts }: Scene): Profile => {
  const { levels, unit } = figure;
  const rows = evenly(40, (t) => lerp(levels.waist + 1, hem, t)).flatMap((level): Profile => {
    const { x, y } = outlineAt(figure, level)[side];
    const flare = march({ x, y }, { x: outward(side), y: 0 }, unit, isInside(garment));
    return isInside(parts.whole)(x + outward(side) * (flare + PAST_EDGE * unit), y) ? [] : [[y, flare]];
  });
  return [[levels.waist, 0], ...rows];
};

const trouserLeg = (figure: Figure, side: Side, flare: Profile): Strip =>
  bareLeg(figure, side).map((span) => {
    const { x, y } = span[otherSide(side)];
    const parted = clamp((y - figure.levels.crotch) / (FORK * figure.unit));
    // The two legs overlap by a pixel or two, or the seam would let the background through.
    const seam = middleOf(outlineAt(figure, y)).x - 2 * outward(side);
    return spanOf(side, span[side], { x: lerp(seam, x - outward(side) * profileAt(flare, y), parted), y });
  });

/** Whether it covers both knees, and not the way between them. */
const isForked = (garment: Area, { legs }: Figure): boolean => {
  const [left, right] = SIDES.map((side) => pathAt(legs[side].axis, 0.5));
  const covered = evenly(30, (u) => between(left, right, u)).map(({ x, y }) => isInside(garment)(x, y));
  return covered[0] && covered[covered.length - 1] && covered.includes(false);
};

/** The shapes that the garment would have with nothing over it. */
const shapesOf = (garment: Area, scene: Scene): Strip[] => {
  const { figure, parts } = scene;
  const { waist, crotch, knee } = figure.levels;
  const bounds = boundsOf(garment);
  const hem = Math.max(crotch + 0.1 * figure.unit, bounds ? bounds.top + bounds.height : 0);
  const hasLegs =
    (hem > knee + 0.4 * figure.unit || isForked(garment, figure)) &&
    !isSeen(
      where(parts.dress, (_x, y) => Number(y > crotch)),
      scene,
    );
  const flares = bothSides((side) => flareOf(garment, side, hem, scene));
  const flared = (shape: Strip, sides: readonly Side[]): Strip =>
    smoothStrip(
      shape.map((span) =>
        bothSides((side) => {
          const { x, y } = span[side];
          return { x: sides.includes(side) ? x + outward(side) * profileAt(flares[side], y) : x, y };
        }),
      ),
      1,
    );
  const seat = evenly(30, (t) => outlineAt(figure, lerp(waist, hasLegs ? crotch : hem, t)));
  return [
    ...(hasLegs ? SIDES : []).map((side) => flared(trouserLeg(figure, side, flares[side]), [side])),
    flared(seat, SIDES),
  ];
};

const boxToWeave = (shapes: Strip[], hidden: Area, { levels, unit }: Figure): Box => {
  const [left, right] = extentOf(shapes.flat().flatMap((span) => [span.left.x, span.right.x]));
  const bounds = boundsOf(hidden);
  const bottom = (bounds ? bounds.top + bounds.height : levels.hip) + COPIED_FROM * unit;
  const box = { left, top: levels.waist, width: right - left, height: bottom - levels.waist };
  return clipBox(padBox(box, PAST_EDGE * unit), hidden);
};

/** The person's own skirt or trousers, carried on wherever an old top, an arm or a bag hid them. */
export const keepOwnLower = (scene: Scene): OwnLower => {
  const { parts, figure, zoom } = scene;
  const { levels, unit } = figure;
  const belowWaist = (area: Area): Area => where(area, (_x, y) => Number(y > levels.waist));
  const offArms = (area: Area): Area => where(area, (x, y) => Number(!isOnSleeve({ x, y }, figure)));
  const found = belowWaist(firm(unionOf(parts.bottom, offArms(parts.dress), parts.belt)));
  const worn = without(
    found,
    grow(
      keepRegions(found, (patch) => isScrap(patch, figure)),
      2,
    ),
  );
  const over = unionOf(parts.top, parts.outer, parts.neckwear);
  // Under a long coat nothing shows, so its skirts have to stay.
  const area = isSeen(worn, scene) ? worn : belowWaist(firm(unionOf(offArms(over), found)));
  const hidden = without(belowWaist(unionOf(over, parts.arms, parts.bag, parts.hair, found)), area);

  // The shadow of an old hem goes with it.
  const near = nearnessTo(hidden, HEM_SHADOW * unit);
  const lit = where(area, (_x, _y, index) => Number(near.data[index] < (HEM_SHADOW * unit) / 2));
  const shapes = shapesOf(area, scene);
  const cloth = weaveOn(isSeen(lit, scene) ? lit : area, boxToWeave(shapes, hidden, figure), scene);
  const at = (mask: Area, x: number, y: number): number => sampleMask(mask, x / zoom, y / zoom);
  const carriedOn = fadeLayer(cutFrom(cloth, shapes, scene), (x, y) =>
    Math.max(smoothStep(0.05, 0.25, at(hidden, x, y)), at(area, x, y)),
  );
  const relit = fadeLayer(cloth, (x, y) => at(area, x, y));
  const madeUp = fadeLayer(
    mergeLayers([relit, carriedOn]),
    (x, y) =>
      opacityAt(cloth, { x, y }) * Math.max(1 - at(area, x, y), smoothStep(0, 0.6 * HEM_SHADOW * unit, at(near, x, y))),
  );
  return { area, layer: mergeLayers([lift(area, scene), madeUp]) };
};

/** Legs are a guess under clothes, and would show beside those that stay on. */
export const withinOwnOutline = (legs: Stacked[], { area }: OwnLower, { parts, zoom }: Scene): Stacked[] => {
  const room = grow(without(firm(parts.whole), possibly(area)), 2);
  return legs.map((leg) => ({
    ...leg,
    layer: fadeLayer(leg.layer, (x, y) => sampleMask(room, x / zoom, y / zoom)),
  }));
};
