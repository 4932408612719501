import { distance, SIDES } from "../../geometry/point";
import { middleOf } from "../../geometry/strip";
import { type Area, unionOf, where, without } from "../../image/area";
import { distanceOutside, grow, shrink } from "../../image/distance";
import type { Mask } from "../../image/mask";
import { colourAt, type Raster } from "../../image/raster";
import { findRegions } from "../../image/regions";
import type { BodyParts, Framed } from "./frame";
import { chinOf } from "./shoulders";
import { passesFor, seenTone } from "./skinTone";

/** In pixels. */
const TOUCHING = 4;

/** The connected pieces of a mask that start below a height and, if `fromClothes` is given, touch the clothes. */
const piecesBelow = (mask: Mask, top: number, fromClothes?: Mask): Area => {
  const { regions, labels } = findRegions(mask);
  const touching = new Set(labels.filter((label, index) => label && (fromClothes?.data[index] ?? 0) < TOUCHING));
  const chosen = new Set(
    regions.filter(({ label, box }) => box.top > top && touching.has(label)).map(({ label }) => label),
  );
  return grow(
    where(mask, (_x, _y, index) => Number(chosen.has(labels[index]))),
    2,
  );
};

/** The connected pieces of skin below a height that are mostly not the colour of skin. */
const tightsIn = (skin: Mask, odd: Mask, top: number): Area => {
  const { regions, labels } = findRegions(skin);
  const oddArea = new Float32Array(regions.length + 1);
  labels.forEach((label, index) => (oddArea[label] += odd.data[index]));
  const chosen = new Set(
    regions.filter(({ label, area, box }) => box.top > top && oddArea[label] > 0.7 * area).map(({ label }) => label),
  );
  return grow(
    where(skin, (_x, _y, index) => Number(chosen.has(labels[index]))),
    2,
  );
};

/**
 * Counts as old clothes what only makes sense with them: tights, the rim of a collar or half a necklace read as skin, and
 * sunglasses or a lock of hair that lie on the chest apart from the head.
 */
export const sweepScraps = (view: Raster, { parts, pose, unit }: Framed): BodyParts => {
  const chin = chinOf(pose).y;
  const isSkin = passesFor(seenTone(view, shrink(parts.skin, 2)));
  const odd = where(without(parts.skin, parts.arms), (x, y) => Number(!isSkin(colourAt(view, { x, y }))));
  const clothes = unionOf(parts.top, parts.outer, parts.dress, parts.neckwear);
  const scraps = unionOf(
    // A beard starts above the chin, so it stays.
    piecesBelow(
      where(odd, (_x, y) => Number(y < chin + unit)),
      chin,
      distanceOutside(clothes),
    ),
    piecesBelow(parts.glasses, chin),
    piecesBelow(grow(unionOf(parts.hair, parts.head), 2), chin),
  );
  const ankles = Math.max(pose.ankle.left.y, pose.ankle.right.y);
  const tights = where(tightsIn(parts.skin, odd, middleOf(pose.hip).y), (_x, y) => Number(y < ankles));
  const onPerson = (area: Area): Area => where(area, (_x, _y, index) => parts.whole.data[index]);
  // Whatever sits on top of the head is a hat, or the skull would go with it.
  const eyes = middleOf(pose.eye);
  const areArmsDown = SIDES.every((side) => pose.wrist[side].y > chin);
  const hat = where(unionOf(clothes, parts.bag), (x, y) =>
    Number(areArmsDown && y < eyes.y && distance({ x, y }, eyes) < 0.5 * unit),
  );
  const swept = (part: Mask): Area => without(part, scraps);
  return {
    ...parts,
    skin: without(swept(parts.skin), tights),
    bottom: unionOf(parts.bottom, onPerson(tights)),
    hair: swept(parts.hair),
    head: unionOf(swept(parts.head), hat),
    glasses: swept(parts.glasses),
    neckwear: unionOf(parts.neckwear, onPerson(scraps)),
  };
};
