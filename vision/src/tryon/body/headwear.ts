import { marchTo } from "../../geometry/path";
import { between, bothSides, distance, outward, type Point, SIDES } from "../../geometry/point";
import { smoothStep } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import { type Area, firm, rowsOf, unionOf, where, within, without } from "../../image/area";
import { grow } from "../../image/distance";
import { areaOf, boundsOf, isInside } from "../../image/mask";
import { keepRegions } from "../../image/regions";
import { shareOf } from "../../image/shapes";
import type { Subject } from "./figure";

/** In square units: less cloth above the eyes is no hood. */
const LEAST = 0.003;
/** In units from the eyes: how far headwear reaches, and how wide hair does inside a hood. */
const [REACH, SKULL] = [0.5, 0.18];
/** In pixels: the doubtful rim of a fur hat. */
const BLURRED = 6;
/** In square units. Whoever shows less hair above the eyes may have covered it on purpose. */
const FRINGE = 0.008;
/** Cloth on the head is a headscarf if even this share of it was read as one. */
const SCARF_SHARE = 0.25;
/** In units: how deep under the chin a wrap stays, and how far to each side. */
const [UNDER_CHIN, WRAP] = [0.14, 0.24];
/** The share of the way from the mouth to the chin. A chin can be painted, but lips cannot. */
const MUFFLED = 0.15;

/** Cloth round the face, cut round under the chin. */
const hoodOf = (cloth: Area, { parts, pose, jaw, unit }: Subject): Area => {
  const [eyes, chin] = [middleOf(pose.eye), jaw.chin];
  const depth = chin.y + UNDER_CHIN * unit - eyes.y;
  // A fur hood keeps its own outline as far down as that is free.
  const isOutside = (x: number, y: number): boolean => !isInside(parts.whole)(x, y);
  const widths = bothSides((side) =>
    Math.max(WRAP * unit, 1.12 * marchTo(eyes, { x: outward(side), y: 0 }, REACH * unit, isOutside)),
  );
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
  if (
    scarf &&
    isInside(parts.neckwear)(chin.x, chin.y + (UNDER_CHIN * unit) / 2) &&
    scarf.top + scarf.height < chin.y + REACH * unit
  )
    return where(cloth, (_x, y, index) => Math.max(parts.neckwear.data[index], Number(y < eyes.y)));
  return hoodOf(cloth, person);
};

/**
 * Settles cloth that was read as clothes but lies on the head. A hat stays. A hood is taken off where hair
 * shows in it; else it stays all round the face, as a scarf always does. So does whatever hides the mouth.
 */
export const settleHeadwear = (cloth: Area, person: Subject): Record<"head" | "hair", Area> => {
  const { parts, pose, jaw, unit } = person;
  const [eyes, chin] = [middleOf(pose.eye), jaw.chin];
  const keeping = (kept: Area) => ({ head: unionOf(parts.head, kept), hair: parts.hair });
  const areArmsDown = SIDES.every((side) => pose.wrist[side].y > chin.y);
  const high = where(cloth, (x, y) => Number(areArmsDown && y < eyes.y && distance({ x, y }, eyes) < REACH * unit));
  // A collar can rise past the eyes too, but it lies on no hat and does not reach over the skull.
  const overSkull = keepRegions(
    unionOf(high, parts.head),
    ({ box }) => box.left < eyes.x && box.left + box.width > eyes.x,
  );
  const onTop = within(high, grow(overSkull, 2));
  const covering = unionOf(cloth, parts.head);
  const hat = keepRegions(
    covering,
    ({ box }, above) => above > 0 && box.top + box.height < chin.y,
    unionOf(onTop, parts.head),
  );
  const [reach, mouth] = [0.7 * REACH * unit, middleOf(pose.mouth)];
  const flanks = (area: Area, from: Point): boolean =>
    SIDES.every((side) => marchTo(from, { x: outward(side), y: 0 }, reach, isInside(area)) < reach);
  const isCovered = areaOf(onTop) > LEAST * unit ** 2;
  const isScarf = flanks(parts.neckwear, eyes) || (isCovered && shareOf(onTop, parts.neckwear) > SCARF_SHARE);
  const lowerLip = between(mouth, chin, MUFFLED);
  if (isInside(cloth)(lowerLip.x, lowerLip.y) || (isScarf && flanks(covering, mouth)))
    return keeping(wrapOf(cloth, person));
  if (!isCovered || ![mouth, eyes].every((from) => flanks(covering, from)))
    return keeping(unionOf(onTop, within(cloth, grow(hat, BLURRED))));

  const comesOff =
    areaOf(firm(parts.head)) < LEAST * unit ** 2 && areaOf(firm(rowsOf(parts.hair, 0, eyes.y))) > FRINGE * unit ** 2;
  // The dark inside of a hood passes for hair.
  const onSkull = (x: number): number => smoothStep(1.1 * SKULL, SKULL, Math.abs(x - middleOf(pose.ear).x) / unit);
  return comesOff ? { head: parts.head, hair: where(parts.hair, onSkull) } : keeping(hoodOf(cloth, person));
};
