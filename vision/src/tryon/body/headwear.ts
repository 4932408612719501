import { marchTo } from "../../geometry/path";
import { between, bothSides, distance, outward, SIDES } from "../../geometry/point";
import { smoothStep } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import { type Area, firm, unionOf, where, within, without } from "../../image/area";
import { grow } from "../../image/distance";
import { areaOf, boundsOf, isInside } from "../../image/mask";
import { keepRegions } from "../../image/regions";
import { chinOf } from "./figure";
import type { Framed } from "./frame";

/** In square units: less cloth above the eyes is no hood. */
const LEAST = 0.003;
/** In units from the eyes: how far headwear reaches, and how high and wide hair does on a head that is all in sight. */
const [REACH, CROWN, SKULL] = [0.5, 0.15, 0.18];
/** In units: how deep under the chin a wrap stays, and how far to each side. */
const [UNDER_CHIN, WRAP] = [0.17, 0.34];
/** Between a V at 1 and an oval at 2, which would take a piece of each shoulder along. */
const TAPER = 1.5;
/** Shares of the way from the mouth to the chin. A scarf looks right when left on, so it takes less. */
const MUFFLED = { byCollar: 0.25, byScarf: 0.25 };

/** Cloth round the face, cut round under the chin. */
const hoodOf = (cloth: Area, { parts, pose, unit }: Framed): Area => {
  const [eyes, chin] = [middleOf(pose.eye), chinOf(pose)];
  const depth = chin.y + UNDER_CHIN * unit - eyes.y;
  // A fur hood keeps its own outline as far down as that is free.
  const isOutside = (x: number, y: number): boolean => !isInside(parts.whole)(x, y);
  const widths = bothSides((side) =>
    Math.max(WRAP * unit, 1.15 * marchTo(eyes, { x: outward(side), y: 0 }, REACH * unit, isOutside)),
  );
  const round = where(cloth, (x, y) => {
    const aside = Math.abs(x - eyes.x) / widths[x < eyes.x ? "left" : "right"];
    return smoothStep(1.02, 0.98, aside ** TAPER + (Math.max(0, y - eyes.y) / depth) ** TAPER);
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
const wrapOf = (cloth: Area, person: Framed): Area => {
  const { parts, pose, unit } = person;
  const [eyes, chin] = [middleOf(pose.eye), chinOf(pose)];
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
 * Settles cloth that was read as clothes but lies on the head. A hat stays. A hood is taken off where it leaves a
 * whole head of hair; else it stays all round the face, as a scarf always does. So does whatever hides the mouth or chin.
 */
export const settleHeadwear = (cloth: Area, person: Framed): Record<"head" | "hair", Area> => {
  const { parts, pose, unit } = person;
  const [eyes, chin] = [middleOf(pose.eye), chinOf(pose)];
  const keeping = (kept: Area) => ({ head: unionOf(parts.head, kept), hair: parts.hair });
  const areArmsDown = SIDES.every((side) => pose.wrist[side].y > chin.y);
  const high = where(cloth, (x, y) => Number(areArmsDown && y < eyes.y && distance({ x, y }, eyes) < REACH * unit));
  // A collar can rise past the eyes too, but it lies on no hat and does not reach over the skull.
  const overSkull = keepRegions(
    unionOf(high, parts.head),
    ({ box }) => box.left < eyes.x && box.left + box.width > eyes.x,
  );
  const onTop = within(high, grow(overSkull, 2));
  const hat = keepRegions(
    unionOf(cloth, parts.head),
    ({ box }, above) => above > 0 && box.top + box.height < chin.y,
    onTop,
  );
  const [reach, isCovered] = [0.7 * REACH * unit, isInside(unionOf(cloth, parts.head))];
  const framesFace = [middleOf(pose.mouth), eyes].every((from) =>
    SIDES.every((side) => marchTo(from, { x: outward(side), y: 0 }, reach, isCovered) < reach),
  );
  const covers = (area: Area, towardChin: number): boolean => {
    const { x, y } = between(middleOf(pose.mouth), chin, towardChin);
    return isInside(area)(x, y);
  };
  if (covers(cloth, MUFFLED.byCollar) || covers(parts.neckwear, MUFFLED.byScarf)) return keeping(wrapOf(cloth, person));
  if (!framesFace || areaOf(onTop) < LEAST * unit ** 2) return keeping(unionOf(onTop, hat));

  const isScarf = areaOf(where(parts.neckwear, (_x, y) => Number(y < eyes.y))) > areaOf(onTop) / 2;
  if (isScarf) return keeping(wrapOf(cloth, person));
  const comesOff = areaOf(firm(parts.head)) < LEAST * unit ** 2 && isInside(parts.hair)(eyes.x, eyes.y - CROWN * unit);
  // The dark inside of a hood passes for hair.
  const onSkull = (x: number): number => smoothStep(1.1 * SKULL, SKULL, Math.abs(x - middleOf(pose.ear).x) / unit);
  return comesOff ? { head: parts.head, hair: where(parts.hair, onSkull) } : keeping(hoodOf(cloth, person));
};
