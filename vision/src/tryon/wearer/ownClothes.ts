import { evenly, lerp, smoothStep } from "../../geometry/scalar";
import { patchOf, type Strip } from "../../geometry/strip";
import { shrink } from "../../image/distance";
import { alphaOf, areaOf, boundsOf, createMask, type Mask, sampleMask, unionOf } from "../../image/mask";
import { spreadColour } from "../../image/spread";
import { outlineAt } from "../body/figure";
import { bareTrunk } from "../body/skinShapes";
import type { Worn } from "../cloth/dress";
import { trunkTurn } from "../cloth/hang";
import { addGrain } from "../draw/develop";
import { fadeLayer, type Layer, mergeLayers, opacityAt } from "../draw/layer";
import { lift } from "../draw/lift";
import { drawPanel } from "../draw/panel";
import type { Scene } from "../scene";
import { firm, where } from "./masks";

/** Clothes that stay on because the outfit has nothing in their place. `mask` is the part seen in the photo. */
export type Kept = { mask: Mask; layer: Layer };

/** In square units: less of a garment than this tells too little of its cloth. */
const ENOUGH_SEEN = 0.03;

/** Carries a garment's cloth on over a shape where other clothes hid it. */
const extend = (seen: Layer, shape: Strip, hidden: Mask, scene: Scene): Layer => {
  const { zoom } = scene;
  const target = patchOf(shape);
  const source = (u: number, v: number) => ({
    x: target(u, v).x * zoom - seen.left,
    y: target(u, v).y * zoom - seen.top,
  });
  const raster = spreadColour(seen, shrink(alphaOf(seen), 4 * zoom));
  for (let at = 3; at < raster.data.length; at += 4) raster.data[at] = 255;
  const cloth = addGrain(
    drawPanel({ source, target, turn: (u) => 0.6 * trunkTurn(u) }, { raster, density: 1 }, scene),
    scene,
  );
  return fadeLayer(cloth, (x, y) => sampleMask(hidden, x / zoom, y / zoom));
};

const firstSeen = (masks: Mask[], { figure }: Scene): Mask =>
  masks.find((mask) => areaOf(mask) > ENOUGH_SEEN * figure.unit ** 2) ?? createMask(masks[0]);

const allClothes = ({ parts }: Scene): Mask =>
  firm(unionOf(parts.top, parts.outer, parts.dress, parts.bottom, parts.belt, parts.neckwear, parts.bag, parts.arms));

export const keepOwnLower = (scene: Scene): Kept => {
  const { parts, figure } = scene;
  const { waist, crotch } = figure.levels;
  const belowWaist = (mask: Mask): Mask => where(firm(mask), (_x, y) => Number(y > waist));
  const mask = firstSeen(
    [belowWaist(unionOf(parts.bottom, parts.dress, parts.belt)), belowWaist(unionOf(parts.top, parts.outer))],
    scene,
  );
  const bounds = boundsOf(mask);
  const hem = Math.max(crotch + 0.1 * figure.unit, bounds ? bounds.top + bounds.height : 0);
  const seen = lift(mask, scene);
  const shape = evenly(30, (t) => outlineAt(figure, lerp(waist, hem, t)));
  return { mask, layer: mergeLayers([extend(seen, shape, allClothes(scene), scene), seen]) };
};

export const keepOwnUpper = (worn: Worn[], scene: Scene): Kept => {
  const { parts, figure, zoom } = scene;
  const bottom = worn.find(({ category }) => category === "bottom");
  const band = bottom ? bottom.outline[0].left.y + 0.03 * figure.unit : figure.levels.hip;
  const top = unionOf(
    parts.top,
    parts.neckwear,
    where(parts.dress, (_x, y) => smoothStep(band + 1, band - 1, y)),
  );
  const isUnderSleeves = worn.some(({ sleeves }) => sleeves);
  const mask = firm(isUnderSleeves ? firstSeen([top, parts.outer], scene) : unionOf(top, parts.outer));
  const seen = lift(mask, scene);
  const trunk = fadeLayer(extend(seen, bareTrunk(figure), allClothes(scene), scene), (x, y) =>
    Number(y < band * zoom && (Boolean(bottom) || sampleMask(parts.bottom, x / zoom, y / zoom) < 0.5)),
  );
  if (!isUnderSleeves) return { mask, layer: mergeLayers([trunk, seen]) };
  const onTrunk = where(mask, (x, y) => opacityAt(trunk, { x: x * zoom, y: y * zoom }));
  return { mask: onTrunk, layer: mergeLayers([trunk, lift(onTrunk, scene)]) };
};
