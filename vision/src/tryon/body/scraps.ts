import { distance, SIDES } from "../../geometry/point";
import { middleOf } from "../../geometry/strip";
import { type Area, unionOf, where, without } from "../../image/area";
import { grow } from "../../image/distance";
import { colourAt, type Raster, type Rgb } from "../../image/raster";
import { keepRegions } from "../../image/regions";
import { nearerLeg } from "./figure";
import type { BodyParts, Framed } from "./frame";
import { chinOf } from "./shoulders";
import { passesFor } from "./skinTone";

/** In pixels: a scrap's soft rim, and how near the clothes it has to be to touch them. */
const [RIM, TOUCHING] = [2, 4];
/** In square units: more than this, apart from the head, is a braid that passes behind a hand or a collar. */
const STRAY_LOCK = 0.012;

/** The chosen regions with their soft rims. */
const piecesOf: typeof keepRegions = (...choice) => grow(keepRegions(...choice), RIM);

/** Whatever sits on top of the head is a hat, or the skull would go with it. */
const hatIn = (cloth: Area, { pose, unit }: Framed): Area => {
  const eyes = middleOf(pose.eye);
  const areArmsDown = SIDES.every((side) => pose.wrist[side].y > chinOf(pose).y);
  return where(cloth, (x, y) => Number(areArmsDown && y < eyes.y && distance({ x, y }, eyes) < 0.5 * unit));
};

/** Counts as old clothes what only makes sense with them, whatever it was read as. */
export const sweepScraps = (view: Raster, person: Framed, skinTone: Rgb): BodyParts => {
  const { parts, pose, unit } = person;
  const [chin, hips, ankles] = [chinOf(pose).y, middleOf(pose.hip).y, pose.ankle[nearerLeg(person)].y];
  const clothes = unionOf(parts.top, parts.outer, parts.dress, parts.neckwear);
  const isSkin = passesFor(skinTone);
  const odd = where(without(parts.skin, parts.arms), (x, y) => Number(!isSkin(colourAt(view, { x, y }))));

  // A beard starts above the chin, so it stays.
  const collarRims = piecesOf(
    odd,
    ({ box }, touching) => box.top > chin && box.top < hips && touching > 0,
    grow(clothes, TOUCHING),
  );
  const hungGlasses = piecesOf(parts.glasses, ({ box }) => box.top > chin);
  const strayLocks = piecesOf(
    grow(unionOf(parts.hair, parts.head), RIM),
    ({ box, area }) => box.top > chin && area < STRAY_LOCK * unit ** 2,
  );
  const oddLegs = piecesOf(parts.skin, ({ box, area }, oddArea) => box.top > hips && oddArea > 0.7 * area, odd);

  const scraps = where(unionOf(collarRims, hungGlasses, strayLocks), (_x, _y, index) => parts.whole.data[index]);
  const tights = where(oddLegs, (_x, y, index) => (y < ankles ? parts.whole.data[index] : 0));
  return {
    ...parts,
    skin: without(parts.skin, unionOf(scraps, tights)),
    hair: without(parts.hair, scraps),
    glasses: without(parts.glasses, scraps),
    head: unionOf(without(parts.head, scraps), hatIn(unionOf(clothes, parts.bag), person)),
    neckwear: unionOf(parts.neckwear, scraps),
    bottom: unionOf(parts.bottom, tights),
  };
};
