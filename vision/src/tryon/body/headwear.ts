import { march, marchTo } from "../../geometry/path";
import { between, bothSides, distance, outward, type Point, type Side, SIDES } from "../../geometry/point";
import { evenly, mean, smoothStep } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import { middleOf, widthOf } from "../../geometry/strip";
import { type Area, emptyArea, firm, rowsOf, unionOf, where, within, without } from "../../image/area";
import { grow } from "../../image/distance";
import { above, areaOf, boundsOf, isInside } from "../../image/mask";
import { keepRegions, type Region } from "../../image/regions";
import { shareOf } from "../../image/shapes";
import type { Subject } from "./figure";
import { cheeksOf } from "./jaw";

/** In square units: less cloth above the eyes is no hood. */
const LEAST = 0.003;
/** In units from the eyes: how far headwear reaches. */
const REACH = 0.5;
/** In pixels: the doubtful rim of a fur hat. */
const BLURRED = 6;
/** How likely it has to be to count as hair in a hood. */
const SURELY = 0.8;
/** In square units. Whoever shows less hair above the eyes may have covered it on purpose. */
const FRINGE = 0.008;
/** Cloth on the head is a headscarf if even this share of it was read as one. */
const SCARF_SHARE = 0.25;
/** In units: how deep under the chin a wrap stays, and how far to each side. */
const [UNDER_CHIN, WRAP] = [0.15, 0.24];
/** Pixels outward for each one down. */
const FLARE = 0.3;
/** The share of the way from the mouth to the chin. A chin can be painted, but lips cannot. */
const MUFFLED = 0.15;

const extentFrom = (point: Point, side: Side, { parts, unit }: Subject): number =>
  march(point, { x: outward(side), y: 0 }, REACH * unit, isInside(parts.whole));

const isClosed = (cloth: Area, { jaw: { chin }, unit }: Subject): boolean =>
  isInside(cloth)(chin.x, chin.y + (UNDER_CHIN * unit) / 2);

/** Cloth round the face, cut round under the chin. */
const hoodOf = (cloth: Area, person: Subject): Area => {
  const { pose, jaw, unit } = person;
  const [eyes, chin] = [middleOf(pose.eye), jaw.chin];
  const depth = chin.y + UNDER_CHIN * unit - eyes.y;
  // It keeps its own outline as far down as that is free, and does not widen into the shoulders.
  const edges = bothSides((side) => {
    const widest = Math.max(WRAP * unit, 1.12 * extentFrom(eyes, side, person));
    let edge = widest;
    return evenly(Math.ceil(depth), (t, row) => {
      const own = Math.max(0.5 * WRAP * unit, extentFrom({ x: eyes.x, y: eyes.y + row }, side, person) + BLURRED);
      edge = Math.min(edge + FLARE, own, widest * Math.sqrt(1 - t * t));
      return edge;
    });
  });
  const round = where(rowsOf(cloth, 0, eyes.y + depth), (x, y) => {
    const edge = y < eyes.y ? REACH * unit : seriesAt(edges[x < eyes.x ? "left" : "right"], (y - eyes.y) / depth);
    return smoothStep(1, -1, Math.abs(x - eyes.x) - edge);
  });
  // A raised cuff or the far side of a collar would hang there on its own.
  const loose = keepRegions(round, ({ box }) => box.top > chin.y);
  return without(round, grow(loose, 2));
};

/** The same, but a short scarf keeps its own outline. */
const wrapOf = (cloth: Area, person: Subject): Area => {
  const { parts, pose, jaw, unit } = person;
  const [eyes, chin] = [middleOf(pose.eye), jaw.chin];
  const scarf = boundsOf(parts.neckwear);
  if (scarf && isClosed(parts.neckwear, person) && scarf.top + scarf.height < chin.y + REACH * unit)
    return where(cloth, (_x, y, index) =>
      y < eyes.y ? 1 : smoothStep(0, y < middleOf(pose.mouth).y ? 2 * SCARF_SHARE : 1, parts.neckwear.data[index]),
    );
  return hoodOf(cloth, person);
};

/** The cloth above the eyes. A collar can rise that far too, but it lies on no hat and does not reach over the skull. */
const overSkull = (cloth: Area, { parts, pose, jaw, unit }: Subject): Area => {
  const eyes = middleOf(pose.eye);
  const areArmsDown = SIDES.every((side) => pose.wrist[side].y > jaw.chin.y);
  const high = where(cloth, (x, y) => Number(areArmsDown && y < eyes.y && distance({ x, y }, eyes) < REACH * unit));
  const over = keepRegions(unionOf(high, parts.head), ({ box }) => box.left < eyes.x && box.left + box.width > eyes.x);
  return within(high, grow(over, 2));
};

/** On how many sides of a point an area lies, within so many pixels. */
const sidesIn = (area: Area, from: Point, reach: number): number =>
  SIDES.filter((side) => marchTo(from, { x: outward(side), y: 0 }, reach, isInside(area)) < reach).length;

/** Whether a scarf runs from under the chin up to the forehead. Cloth that hugs the face is one, whatever it was read as. */
const isWrapped = (cloth: Area, person: Subject): boolean => {
  const { parts, pose, unit } = person;
  const [eyes, mouth] = [pose.eye, pose.mouth].map(middleOf);
  const scarf = mean(SIDES.map((side) => extentFrom(mouth, side, person))) < WRAP * unit ? cloth : parts.neckwear;
  return isClosed(scarf, person) && [0, 1, 1.5].every((up) => sidesIn(scarf, between(mouth, eyes, up), REACH * unit));
};

/** The dark inside of a hood passes for hair, so only what is sure and lies on the skull counts. */
const hairInHood = (person: Subject): Area => {
  const { parts, pose, unit } = person;
  const [ears, skull] = [middleOf(pose.ear), widthOf(cheeksOf(person))];
  const sure = keepRegions(above(unionOf(parts.hair, parts.skin), SURELY), ({ area }) => area > LEAST * unit ** 2);
  return where(within(parts.hair, grow(sure, 1)), (x, y) =>
    smoothStep(1.1 * skull, skull, Math.hypot(x - ears.x, Math.min(0, y - ears.y))),
  );
};

/**
 * Settles cloth that was read as clothes but lies on the head. A hat stays. A hood is taken off where hair shows in it;
 * else it stays all round the face, as a scarf always does. So does whatever hides the mouth.
 */
export const settleHeadwear = (cloth: Area, person: Subject): Record<"head" | "hair", Area> => {
  const { parts, pose, jaw, unit } = person;
  const [eyes, mouth] = [pose.eye, pose.mouth].map(middleOf);
  const keeping = (kept: Area) => ({ head: unionOf(parts.head, kept), hair: parts.hair });
  const lowerLip = between(mouth, jaw.chin, MUFFLED);
  if (isInside(cloth)(lowerLip.x, lowerLip.y) || isWrapped(cloth, person)) return keeping(wrapOf(cloth, person));

  const [onTop, covering] = [overSkull(cloth, person), unionOf(cloth, parts.head)];
  const endsHigh = ({ box }: Region, marked: number): boolean => marked > 0 && box.top + box.height < jaw.chin.y;
  const hat = keepRegions(covering, endsHigh, unionOf(onTop, parts.head));
  const [isCovered, hasHat] = [without(onTop, grow(hat, BLURRED)), firm(parts.head)].map(
    (area) => areaOf(area) > LEAST * unit ** 2,
  );
  const isScarf = isCovered && shareOf(onTop, parts.neckwear) > SCARF_SHARE;
  // Under a hat, cloth that lies far out or to one side is a collar.
  const reach = (hasHat ? 0.7 : 1) * REACH * unit;
  const flaps = isScarf ? covering : without(covering, parts.neckwear);
  const framesFace = sidesIn(covering, eyes, reach) === 2 && sidesIn(flaps, mouth, reach) > Number(hasHat || isScarf);
  if (!isCovered || !framesFace) return keeping(unionOf(onTop, within(cloth, grow(hat, BLURRED))));

  if (isScarf) return keeping(wrapOf(cloth, person));
  if (hasHat || areaOf(firm(rowsOf(parts.hair, 0, eyes.y))) < FRINGE * unit ** 2) return keeping(hoodOf(cloth, person));
  return { head: emptyArea(cloth), hair: hairInHood(person) };
};
