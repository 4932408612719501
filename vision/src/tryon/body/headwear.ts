import { march, marchTo } from "../../geometry/path";
import { between, bothSides, distance, outward, type Point, type Side, SIDES } from "../../geometry/point";
import { mean, smoothStep } from "../../geometry/scalar";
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
/** In widths of the face: how far aside hair reaches inside a hood. */
const SKULL = 1;
/** In pixels: the doubtful rim of a fur hat. */
const BLURRED = 6;
/** How likely it has to be to count as hair there. */
const SURELY = 0.8;
/** In square units. Whoever shows less hair above the eyes may have covered it on purpose. */
const FRINGE = 0.008;
/** Cloth on the head is a headscarf if even this share of it was read as one. */
const SCARF_SHARE = 0.25;
/** In units: how deep under the chin a wrap stays, and how far to each side. */
const [UNDER_CHIN, WRAP] = [0.15, 0.24];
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
  // A fur hood keeps its own outline as far down as that is free.
  const widths = bothSides((side) => Math.max(WRAP * unit, 1.12 * extentFrom(eyes, side, person)));
  const round = where(cloth, (x, y) => {
    const aside = Math.abs(x - eyes.x) / widths[x < eyes.x ? "left" : "right"];
    return smoothStep(1.02, 0.98, aside ** 2 + (Math.max(0, y - eyes.y) / depth) ** 2);
  });
  // A raised cuff or the far side of a collar would hang there on its own.
  return without(
    round,
    grow(
      keepRegions(round, ({ box }) => box.top > chin.y),
      2,
    ),
  );
};

/** The same, but a short scarf keeps its own outline. */
const wrapOf = (cloth: Area, person: Subject): Area => {
  const { parts, pose, jaw, unit } = person;
  const [eyes, chin] = [middleOf(pose.eye), jaw.chin];
  const scarf = boundsOf(parts.neckwear);
  if (scarf && isClosed(parts.neckwear, person) && scarf.top + scarf.height < chin.y + REACH * unit)
    return where(cloth, (_x, y, index) => Math.max(parts.neckwear.data[index], Number(y < eyes.y)));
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

/**
 * Settles cloth that was read as clothes but lies on the head. A hat stays. A hood is taken off where hair shows in it;
 * else it stays all round the face, as a scarf always does. So does whatever hides the mouth.
 */
export const settleHeadwear = (cloth: Area, person: Subject): Record<"head" | "hair", Area> => {
  const { parts, pose, jaw, unit } = person;
  const [eyes, mouth, ears] = [pose.eye, pose.mouth, pose.ear].map(middleOf);
  const keeping = (kept: Area) => ({ head: unionOf(parts.head, kept), hair: parts.hair });
  const [onTop, covering] = [overSkull(cloth, person), unionOf(cloth, parts.head)];
  const [isCovered, hasHat] = [onTop, firm(parts.head)].map((area) => areaOf(area) > LEAST * unit ** 2);
  // Under a hat, cloth that lies far out is a collar.
  const reach = (hasHat ? 0.7 : 1) * REACH * unit;
  const sidesIn = (area: Area, from: Point): number =>
    SIDES.filter((side) => marchTo(from, { x: outward(side), y: 0 }, reach, isInside(area)) < reach).length;

  const [forehead, lowerLip] = [between(mouth, eyes, 1.5), between(mouth, jaw.chin, MUFFLED)];
  // What lies this close round the face and under the chin is a headscarf, whatever it was read as.
  const isSnug = mean(SIDES.map((side) => extentFrom(mouth, side, person))) < WRAP * unit;
  const isScarf =
    sidesIn(isSnug && isClosed(cloth, person) ? cloth : parts.neckwear, forehead) > 0 ||
    (isCovered && shareOf(onTop, parts.neckwear) > SCARF_SHARE);
  if (
    isInside(cloth)(lowerLip.x, lowerLip.y) ||
    (isScarf && sidesIn(covering, mouth) + Number(isClosed(covering, person)) >= 2)
  )
    return keeping(wrapOf(cloth, person));

  const endsHigh = ({ box }: Region, marked: number): boolean => marked > 0 && box.top + box.height < jaw.chin.y;
  const hat = keepRegions(covering, endsHigh, unionOf(onTop, parts.head));
  const framesFace =
    sidesIn(covering, eyes) === 2 && sidesIn(without(covering, parts.neckwear), mouth) > Number(hasHat);
  if (!isCovered || isScarf || !framesFace || shareOf(onTop, hat) > 0.5)
    return keeping(unionOf(onTop, within(cloth, grow(hat, BLURRED))));
  if (hasHat || areaOf(firm(rowsOf(parts.hair, 0, eyes.y))) < FRINGE * unit ** 2) return keeping(hoodOf(cloth, person));
  // The dark inside of a hood passes for hair.
  const skull = SKULL * widthOf(cheeksOf(person));
  const sure = keepRegions(above(unionOf(parts.hair, parts.skin), SURELY), ({ area }) => area > LEAST * unit ** 2);
  const hair = where(within(parts.hair, grow(sure, 1)), (x, y) =>
    smoothStep(1.1 * skull, skull, Math.hypot(x - ears.x, Math.min(0, y - ears.y))),
  );
  return { head: emptyArea(hair), hair };
};
