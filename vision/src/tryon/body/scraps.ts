import { distance, type Point, SIDES } from "../../geometry/point";
import { middleOf } from "../../geometry/strip";
import { type Area, firm, possibly, rowsOf, unionOf, where, within, without } from "../../image/area";
import { lightened } from "../../image/colour";
import { grow, shrink } from "../../image/distance";
import { areaOf } from "../../image/mask";
import { colourAt, type Raster, type Rgb } from "../../image/raster";
import { keepRegions } from "../../image/regions";
import { nearerLeg, type Subject } from "./figure";
import type { BodyParts } from "./frame";
import { settleHeadwear } from "./head/headwear";
import { belowJawOf, outsideJawOf } from "./head/jaw";
import { findSheerTights } from "./legs/sheerTights";
import { findShoeBits } from "./legs/shoeBits";
import { passesFor } from "./skin/skinTone";

/** In pixels: a scrap's soft rim, and how near the clothes it has to be to touch them. */
const [RIM, TOUCHING] = [2, 4];
/** In square units: about an ear. */
const TUFT = 0.008;
/** In units: how far from the chin, a wrist or an ankle jewellery is worn. */
const CUFF = 0.17;
/** In units. */
const SHADED_EDGE = 0.042;
/** Skin on the throat that is this likely to be cloth goes with it. */
const SUSPECT = 0.22;
/** In units: how far a traced jaw may be off, and how much further a beard may reach. */
const [JAW_RIM, BEARD] = [0.01, 0.03];
/** In square units: less of a neck is only a blot of shade, and is painted with the rest. */
const GLIMPSE = 0.005;
/** The share of the light that is left in the jaw's shadow. */
const DEEP_SHADE = 0.4;

/** The chosen regions with their soft rims. */
const piecesOf: typeof keepRegions = (...choice) => grow(keepRegions(...choice), RIM);

/** Straps, chains and threads that lie on a bare limb. A watch stays, and so does a tattoo that is clear of the clothes. */
const stringsOnSkin = ({ parts, pose, jaw, unit }: Subject, offColour: Area): Area => {
  const [top, bottom] = [jaw.chin.y + CUFF * unit, middleOf(pose.ankle).y - CUFF * unit];
  const isOnLimb = (point: Point): boolean =>
    point.y > top && point.y < bottom && SIDES.every((side) => distance(point, pose.wrist[side]) > 2 * CUFF * unit);
  const odd = where(offColour, (x, y) => Number(isOnLimb({ x, y })));
  const sources = grow(unionOf(parts.top, parts.outer, parts.dress, parts.bottom, parts.bag), 3 * TOUCHING);
  // What keeps to the edge of a limb is its shade.
  const crossing = keepRegions(odd, (_, inside) => inside > 0, shrink(parts.skin, SHADED_EDGE * unit));
  return piecesOf(
    crossing,
    ({ area }, touching) => touching > 0 && area > 4 * TOUCHING && area < TUFT * unit ** 2,
    sources,
  );
};

/** What is left of a collar, a choker or a scarf on the throat and chest. `odd` is the skin that no light explains. */
const findCollarRims = (odd: Area, clothes: Area, person: Subject): Area => {
  const [{ parts, pose, jaw, brawn, unit }, belowJaw] = [person, belowJawOf(person)];
  const throat = rowsOf(without(parts.skin, parts.arms), middleOf(pose.mouth).y, middleOf(pose.shoulder).y);
  const below = (gap: number): Area =>
    where(possibly(throat), (x, y) => Number(belowJaw({ x, y }) > gap + BEARD * brawn));
  const neck = firm(below(JAW_RIM));
  const doubted = where(below(-JAW_RIM), (_x, _y, index) => Number(clothes.data[index] > SUSPECT));
  const suspect = areaOf(neck) < GLIMPSE * (1 - brawn) * unit ** 2 ? unionOf(doubted, neck) : doubted;
  // A beard starts above the chin, so it stays.
  const rims = piecesOf(
    odd,
    ({ box }, touching) => box.top > jaw.chin.y && box.top < middleOf(pose.hip).y && touching > RIM,
    grow(unionOf(clothes, suspect), 3 * TOUCHING),
  );
  return unionOf(rims, suspect);
};

/** Counts as old clothes what only makes sense with them, whatever it was read as. */
export const sweepScraps = (view: Raster, person: Subject, skinTone: Rgb): BodyParts => {
  const [{ parts, pose, jaw, unit }, outsideJaw] = [person, outsideJawOf(person)];
  const [chin, hips, ankles] = [jaw.chin.y, middleOf(pose.hip).y, pose.ankle[nearerLeg(person)].y];
  const clothes = unionOf(parts.top, parts.outer, parts.dress, parts.neckwear);
  const [isSkin, isShade] = [skinTone, lightened(skinTone, DEEP_SHADE)].map(passesFor);
  const offColour = where(parts.skin, (x, y) => Number(!isSkin(colourAt(view, { x, y }))));
  const odd = without(offColour, parts.arms);

  const hungGlasses = piecesOf(parts.glasses, ({ box }) => box.top > chin);
  const [head, hair] = [settleHeadwear(unionOf(clothes, parts.bag), person), parts.hair];
  const unexplained = where(odd, (x, y) => Number(y < chin || !isShade(colourAt(view, { x, y }))));
  const collarRims = without(findCollarRims(unexplained, clothes, person), grow(head, 3 * TOUCHING));
  // The shade inside a collar, or the tip of a scarf, passes for a tuft of hair.
  const strayLocks = piecesOf(
    grow(unionOf(hair, head), RIM),
    ({ box, area }) => box.top > chin || (box.top > middleOf(pose.ear).y && area < TUFT * unit ** 2),
  );
  // A doubt along the edge of a hat or the hair would get a notch painted out of it.
  const onHead = unionOf(
    head,
    where(rowsOf(grow(unionOf(hair, head), TOUCHING), 0, middleOf(pose.mouth).y), (_x, _y, index) =>
      Number(clothes.data[index] - head.data[index] < 0.5),
    ),
  );
  const oddLegs = piecesOf(parts.skin, ({ box, area }, oddArea) => box.top > hips && oddArea > 0.7 * area, odd);
  const shoeBits = findShoeBits(person);
  const strings = stringsOnSkin(person, offColour);
  const offFace = where(without(strayLocks, parts.arms), (x, y) => Number(outsideJaw({ x, y }) > 0));
  const scraps = within(unionOf(collarRims, hungGlasses, offFace), parts.whole);
  const tights = unionOf(
    where(oddLegs, (_x, y, index) => (y < ankles ? parts.whole.data[index] : 0)),
    findSheerTights(person),
  );
  return {
    ...parts,
    skin: without(parts.skin, unionOf(scraps, tights, strings)),
    arms: without(parts.arms, strings),
    shoes: without(parts.shoes, shoeBits),
    hair: without(hair, scraps),
    glasses: without(parts.glasses, scraps),
    head: without(head, scraps),
    top: without(parts.top, onHead),
    dress: without(parts.dress, onHead),
    outer: without(parts.outer, onHead),
    bag: without(parts.bag, onHead),
    neckwear: unionOf(without(parts.neckwear, onHead), scraps),
    bottom: unionOf(parts.bottom, tights, within(shoeBits, parts.shoes)),
  };
};
