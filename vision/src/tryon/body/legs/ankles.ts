import { march, marchTo } from "../../../geometry/path";
import {
  across,
  between,
  bothSides,
  type Covers,
  direction,
  distance,
  DOWN,
  otherSide,
  outward,
  type Point,
  type Side,
  type Sides,
  step,
  UP,
} from "../../../geometry/point";
import { clamp, evenly, lerp, mean, offCentre } from "../../../geometry/scalar";
import { middleOf, type Span } from "../../../geometry/strip";
import { boundsOrWhole, isInside, sampleMask } from "../../../image/mask";
import type { Instep } from "../figure";
import type { Framed } from "../frame";
import { crossSection } from "../limb";

export type Footing = { ankle: Point; instep: Instep | null };

/** In units: an ankle's radius, its height over the toe, and how far beside and below the pose's a foot is looked for. */
const [RADIUS, HEIGHT, ASTRAY, DEEPEST] = [0.058, 0.3, 0.22, 0.45];
/** In units: the height of an ankle over the sole of a foot that is seen from the side. */
const SIDE_ON = 0.22;
/** In units: the widest shoe that a narrow hem goes over. */
const NARROW_HEM = 0.21;
/** In units: how far a painted leg runs on into its foot, and the most that it widens to. */
const INSTEP = { overlap: 0.1, radius: 0.095 };
/** In units of depth: the cost of each unit astray from the pose, of two ankles' overlap, of no leg above, and of an opening with no ankle. */
const COST = { straying: 0.7, overlap: 2.5, noLeg: 0.14, emptyShoe: 3 };
/** In units, between the ankles of someone who stands at ease. */
const STANCE = 0.25;
/** In units: how far the free leg stands forward, and somewhat more aside. */
const FREE_FOOT = 0.035;
/** In square units: the least that has to show of a foot. */
const STUMP = { underHem: 0.024, behindTwin: 0.008 };

type Place = Point & { cost: number };

export const isSkinOrShoe =
  ({ shoes, skin }: Framed["parts"]): Covers =>
  (x, y) =>
    y < shoes.height && sampleMask(shoes, x, y) + sampleMask(skin, x, y) > 0.5;

/** Anything thinner than an ankle is trim on the hem. */
const depthOfFoot = (from: Point, isFoot: Covers, unit: number): number =>
  march(from, DOWN, DEEPEST * unit, (x, y) => !(isFoot(x, y) && isFoot(x, y + RADIUS * unit)));

/** Places for an ankle, beside the pose's. A good one has a foot close below all of its width, and a leg above. */
const placesFor = (ankle: Point, isFoot: Covers, { parts, unit }: Framed): Place[] =>
  evenly(45, (t) => {
    const x = ankle.x + offCentre(t) * ASTRAY * unit;
    const depths = evenly(7, (u) => {
      const from = { x: x + offCentre(u) * RADIUS * unit, y: ankle.y - RADIUS * unit };
      const depth = depthOfFoot(from, isFoot, unit);
      return isInside(parts.whole)(from.x, from.y + depth - 0.03 * unit)
        ? depth
        : Math.min(depth + COST.noLeg * unit, DEEPEST * unit);
    });
    return { x, y: ankle.y, cost: mean(depths) + COST.straying * Math.abs(x - ankle.x) };
  });

/** Places across the picture where the top of a foot comes out from under the old clothes. */
const openingsOf = (isFoot: Covers, { pose, parts, unit }: Framed): number[] => {
  const { x, y } = middleOf(pose.ankle);
  const tops = evenly(50, (t) => {
    const from = { x: x + 1.6 * offCentre(t) * ASTRAY * unit, y: y - 2 * RADIUS * unit };
    return { from, depth: depthOfFoot(from, isFoot, unit) };
  }).filter(({ from, depth }) => depth < DEEPEST * unit && isInside(parts.whole)(from.x, from.y + depth - 0.03 * unit));
  const highest = Math.min(...tops.map(({ depth }) => depth));
  return tops.filter(({ depth }) => depth < highest + 1.5 * RADIUS * unit).map(({ from }) => from.x);
};

/** The highest part of a shoe that is turned aside is its tongue, but the leg stands over its heel. */
const overHeel = (place: Point, toe: Point, toTwin: number, isFoot: Covers, { parts, unit }: Framed): Point => {
  const depth = depthOfFoot(place, isFoot, unit);
  const isUnderHem = depth > 0 && isInside(parts.shoes)(place.x, place.y + depth + 2);
  if (!isUnderHem || Math.abs(place.x - toe.x) < 1.5 * RADIUS * unit) return place;
  const back = { x: Math.sign(place.x - toe.x), y: 0 };
  // The floor runs up the picture toward the heel.
  const heel = Math.max(
    ...[0, -0.35].flatMap((y) =>
      evenly(8, (t) => march(step(place, DOWN, depth + 0.12 * t * unit), { x: back.x, y }, unit, isFoot)),
    ),
  );
  // Heels that touch are one shape, of which each has half.
  const own = back.x * toTwin > 0 ? Math.min(heel, Math.abs(toTwin) / 2) : heel;
  return step(place, back, clamp(own - 1.5 * RADIUS * unit, 0, 1.5 * RADIUS * unit));
};

/** Whether too little of a foot shows to build on. */
const isStump = (ankle: Point, toTwin: number, isFoot: Covers, unit: number): boolean => {
  const asides = evenly(50, (u) => offCentre(u) * DEEPEST * unit).filter((x) => Math.abs(x) <= Math.abs(x - toTwin));
  const rows = evenly(25, (v) => asides.filter((x) => isFoot(ankle.x + x, ankle.y + (v - 0.1) * DEEPEST * unit)));
  const isUnderHem = depthOfFoot(ankle, isFoot, unit) > RADIUS * unit;
  return rows.flat().length * (DEEPEST / 25) ** 2 < STUMP[isUnderHem ? "underHem" : "behindTwin"];
};

/** A shoe that lies well beside all of the posed foot belongs to someone else. */
const isStrangers = (place: Point, side: Side, isFoot: Covers, { pose, unit }: Framed): boolean =>
  evenly(8, (t) => between(pose.ankle[side], pose.toe[side], t)).every(
    ({ x, y }) => Math.abs(x - place.x) > 1.5 * RADIUS * unit && !isFoot(x, y + RADIUS * unit),
  );

/** The height at which a foot grows wider than a narrow hem. It does not reach into its twin. */
const whereHemStops = (ankle: Point, toTwin: number, isFoot: Covers, unit: number): number => {
  const reachAt = (side: Side, y: number): number => {
    const limit = outward(side) * toTwin > 0 ? Math.max(Math.abs(toTwin) / 2, RADIUS * unit) : unit;
    return march({ x: ankle.x, y }, { x: outward(side), y: 0 }, limit, isFoot);
  };
  return (
    ankle.y + march(ankle, DOWN, DEEPEST * unit, (_, y) => reachAt("left", y) + reachAt("right", y) < NARROW_HEM * unit)
  );
};

const soleUnder = ({ x, y }: Point, isFoot: Covers, unit: number): number =>
  Math.max(
    ...evenly(9, (u) => {
      const below = { x: x + 2 * offCentre(u) * RADIUS * unit, y: y + HEIGHT * unit };
      return below.y - marchTo(below, UP, HEIGHT * unit, isFoot);
    }),
  );

/** Under a long hem or tights, the pose only guesses how high an ankle is. */
const lowerOntoFoot = (ankle: Point, toTwin: number, isFoot: Covers, unit: number): Footing => {
  const { x, y } = ankle;
  const depth = depthOfFoot(ankle, isFoot, unit);
  if (depth >= DEEPEST * unit) return { ankle: { x, y }, instep: null };
  const shown = march(
    { x, y: y + depth + 1 },
    DOWN,
    HEIGHT * unit,
    (x, y) => isFoot(x, y) || isFoot(x, y + RADIUS * unit),
  );
  const inFoot = { x, y: y + depth + Math.min(INSTEP.overlap * unit, shown / 2) };
  // A foot that is turned aside is lower at the ankle, and shows that by its length.
  const reaches = bothSides((side) => march(inFoot, { x: outward(side), y: 0 }, HEIGHT * unit, isFoot));
  const hidden = Math.max(HEIGHT * unit - Math.max(shown, reaches.left, reaches.right), SIDE_ON * unit - shown);
  const instep = bothSides((side) => ({
    x: x + outward(side) * clamp(reaches[side] - 2, 0.9 * RADIUS * unit, INSTEP.radius * unit),
    y: inFoot.y,
  }));
  return {
    ankle: { x, y: depth ? y + Math.max(-0.05 * unit, depth - Math.max(0.02 * unit, hidden)) : y },
    instep: { ...instep, stopsHem: whereHemStops(ankle, toTwin, isFoot, unit), sole: soleUnder(inFoot, isFoot, unit) },
  };
};

/** An ankle in tights, or under a hem as close, shows where it is by its own outline. */
const snugFooting = (side: Side, { parts, pose, unit }: Framed): Footing | null => {
  const isWhole = isInside(parts.whole);
  const middleNear = (point: Point): Point | null => {
    const section = crossSection(parts.whole, point, across(DOWN), RADIUS * unit);
    return section && !isInside(parts.shoes)(point.x, point.y) ? step(point, across(DOWN), section.shift) : null;
  };
  const ankle = middleNear(pose.ankle[side]);
  if (!ankle || !middleNear(step(ankle, UP, RADIUS * unit))) return null;
  const along = direction(ankle, step(pose.toe[side], DOWN, RADIUS * unit));
  const toFoot = marchTo(ankle, along, DEEPEST * unit, isSkinOrShoe(parts));
  if (toFoot >= DEEPEST * unit) return null;
  const inFoot = step(ankle, along, Math.max(toFoot + (RADIUS * unit) / 2, INSTEP.overlap * unit));
  const instep = bothSides((edge) => {
    const way = { x: outward(edge), y: 0 };
    return step(inFoot, way, march(inFoot, way, INSTEP.radius * unit, isWhole) - 2);
  });
  const [stopsHem, sole] = [whereHemStops(ankle, 0, isWhole, unit), soleUnder(inFoot, isWhole, unit)];
  return { ankle, instep: { ...instep, stopsHem, sole, isSnug: true } };
};

const floorOf = ({ parts }: Pick<Framed, "parts">): number => {
  const { top, height } = boundsOrWhole(parts.whole);
  return top + height;
};

/** The leg that bears no weight hangs from the lower hip. */
export const freeLegOf = ({ hip }: Framed["pose"]): Side => (hip.left.y > hip.right.y ? "left" : "right");

/** Ankles side by side near the `guessed` ones, with their toes where the old shoes or hem touched the floor. */
export const standAtEase = ({ pose, parts, unit }: Pick<Framed, "pose" | "parts" | "unit">, guessed: Span): Span => {
  const { x, y } = middleOf(guessed);
  const floor = floorOf({ parts });
  const eased = bothSides((side) => (side === freeLegOf(pose) ? FREE_FOOT * unit : 0));
  return bothSides((side) => ({
    x: lerp(x, middleOf(pose.hip).x, 0.75) + outward(side) * ((STANCE * unit) / 2 + 1.5 * eased[side]),
    y: clamp(floor - HEIGHT * unit, y - 0.15 * unit, y + 0.25 * unit) - eased[otherSide(side)],
  }));
};

/** The pose can take a shadow or a reflection for the feet, and then puts the ankles at the soles. */
const aboveFloor = (person: Framed): Framed => {
  const { pose, unit } = person;
  const lowest = floorOf(person) - SIDE_ON * unit;
  const ankle = bothSides((side) => ({ ...pose.ankle[side], y: Math.min(pose.ankle[side].y, lowest) }));
  return { ...person, pose: { ...pose, ankle } };
};

/** Stands each leg in a foot of its own, since the pose can put an ankle beside its shoe, or both in one. */
export const settleAnkles = (posed: Framed): Sides<Footing> => {
  const person = aboveFloor(posed);
  const { pose, parts, unit } = person;
  const isFoot = isSkinOrShoe(parts);
  const places = bothSides((side) => placesFor(pose.ankle[side], isFoot, person));
  const openings = openingsOf(isFoot, person);
  const leftEmpty = ({ left, right }: Span): number =>
    mean(
      openings.map((x) => Math.max(0, Math.min(Math.abs(x - left.x), Math.abs(x - right.x)) - 1.2 * RADIUS * unit)),
    ) || 0;
  const costOf = ({ left, right }: Sides<Place>): number =>
    COST.emptyShoe * leftEmpty({ left, right }) +
    left.cost +
    right.cost +
    COST.overlap * Math.max(0, 1.7 * RADIUS * unit - Math.abs(left.x - right.x));
  const best = places.left
    .flatMap((left) => places.right.map((right) => ({ left, right })))
    .reduce((one, other) => (costOf(other) < costOf(one) ? other : one));
  const snug = bothSides((side) => snugFooting(side, person));
  const areApart = distance(snug.left?.ankle ?? best.left, snug.right?.ankle ?? best.right) > 2 * RADIUS * unit;
  const feet = bothSides((side) => {
    const toTwin = best[otherSide(side)].x - best[side].x;
    if (snug[side] && areApart) return snug[side];
    if (isStump(best[side], toTwin, isFoot, unit) || isStrangers(best[side], side, isFoot, person))
      return { ankle: pose.ankle[side], instep: null };
    return lowerOntoFoot(overHeel(best[side], pose.toe[side], toTwin, isFoot, person), toTwin, isFoot, unit);
  });
  // The pose only guesses at hidden feet, which are safest side by side.
  if (!feet.left.instep && !feet.right.instep) {
    const ankles = standAtEase(person, pose.ankle);
    return bothSides((side) => ({ ankle: ankles[side], instep: null }));
  }
  return bothSides((side) => {
    const { ankle, instep } = feet[otherSide(side)];
    if (!instep || feet[side].instep) return feet[side];
    // With both feet to one side of the hips, they would fall over.
    const stride = Math.max(STANCE * unit, 1.6 * outward(side) * (middleOf(pose.hip).x - ankle.x));
    return { ankle: { x: ankle.x + outward(side) * stride, y: ankle.y - 0.02 * unit }, instep: null };
  });
};
