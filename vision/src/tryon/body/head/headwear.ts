import { march, marchTo, nearestOnSegment } from "../../../geometry/path";
import { between, bothSides, distance, outward, type Point, type Side, SIDES } from "../../../geometry/point";
import { evenly, mean, smoothStep } from "../../../geometry/scalar";
import { seriesAt } from "../../../geometry/series";
import { middleOf } from "../../../geometry/strip";
import { type Area, firm, rowsOf, unionOf, where, within, without } from "../../../image/area";
import { grow, shrink } from "../../../image/distance";
import { areaOf, boundsOf, isInside } from "../../../image/mask";
import { keepRegions, type Region } from "../../../image/regions";
import { shareOf } from "../../../image/shapes";
import type { Subject } from "../figure";

/** In square units: less cloth above the eyes is no hood. */
const LEAST = 0.003;
/** In units from the eyes: how far headwear reaches. */
const REACH = 0.5;
/** In pixels: the doubtful rim of a fur hat. */
const BLURRED = 6;
/** In units from the middle of the face: how far out a veil hangs. */
const VEIL = 0.33;
/** In units from an arm's bones. */
const SLEEVE = 0.18;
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
  [0.5, 1].some((depth) => isInside(cloth)(chin.x, chin.y + depth * UNDER_CHIN * unit));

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
  const loose = keepRegions(round, ({ box }, touching) => box.top > chin.y && !touching, grow(person.parts.head, 2));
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
const overSkull = (cloth: Area, { parts, pose, unit }: Subject): Area => {
  const eyes = middleOf(pose.eye);
  const isSleeve = (point: Point): boolean =>
    [pose.shoulder, pose.wrist].some((joint) =>
      SIDES.some((side) => nearestOnSegment(point, pose.elbow[side], joint[side]).gap < SLEEVE * unit),
    );
  const high = where(rowsOf(cloth, 0, eyes.y), (x, y) =>
    Number(distance({ x, y }, eyes) < REACH * unit && !isSleeve({ x, y })),
  );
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
  const runsUp = (scarf: Area, reach: number): boolean =>
    isClosed(scarf, person) && [0, 1, 1.5].every((up) => sidesIn(scarf, between(mouth, eyes, up), reach * unit));
  const isSnug = mean(SIDES.map((side) => extentFrom(mouth, side, person))) < WRAP * unit;
  return runsUp(parts.neckwear, REACH) || (isSnug && runsUp(cloth, WRAP));
};

/** Whether headwear runs down both cheeks, alone or into a scarf. Then the cloth on the neck is part of it. */
const isVeiled = ({ parts, pose, jaw, unit }: Subject): boolean => {
  const [eyes, veil] = [middleOf(pose.eye), unionOf(parts.head, parts.neckwear)];
  const frames = (area: Area, down: number): boolean => sidesIn(area, between(eyes, jaw.chin, down), VEIL * unit) === 2;
  return frames(parts.head, 1) || (frames(parts.head, 0) && evenly(6, (down) => frames(veil, down)).every(Boolean));
};

/**
 * The head covering, with the cloth that was read as clothes but lies on the head. A hood cannot be told from a loose
 * veil, so both stay all round the face. So does whatever hides the mouth.
 */
export const settleHeadwear = (cloth: Area, person: Subject): Area => {
  const { parts, pose, jaw, unit } = person;
  const [eyes, mouth] = [pose.eye, pose.mouth].map(middleOf);
  const cracks = within(cloth, shrink(grow(parts.head, BLURRED), BLURRED + 1));
  const keeping = (kept: Area): Area => unionOf(parts.head, kept, without(cracks, kept));
  const lowerLip = between(mouth, jaw.chin, MUFFLED);
  if (isInside(cloth)(lowerLip.x, lowerLip.y) || isWrapped(cloth, person) || isVeiled(person))
    return keeping(wrapOf(cloth, person));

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
  return keeping((isScarf ? wrapOf : hoodOf)(cloth, person));
};
