import { march, pathAt } from "../../geometry/path";
import { bothSides, otherSide, outward, type Side, type Sides } from "../../geometry/point";
import { bell, clamp, evenly, lerp, median, smoothStep } from "../../geometry/scalar";
import { type Profile, profileAt, seriesAt, smoothSeries } from "../../geometry/series";
import { isInside } from "../../image/mask";
import { isSkinOrShoe } from "./ankles";
import { gapBetween, type Limb, limbSpanAt } from "./figure";
import type { Framed } from "./frame";
import { boneLine, crossSection } from "./limb";

// Where the old clothes hid a leg, it is free to stand the way that looks most natural.

/** A boot's shaft against the leg in it, and the most that a leg swells to fill one. */
const SHAFT = { ease: 1.14, swell: 1.24 };
/** In units: the radius of the widest shaft. What is wider is a foot that is turned aside. */
const WIDEST_SHAFT = 0.115;
/** In units, outward of the line from hip to ankle. A painted knee that is further off looks knocked or bandy, until it is plainly bent. */
const KNEE_LEEWAY = [-0.05, 0.012] as const;
const BENT_KNEE = [0.1, 0.16] as const;
/** How far apart knees are at least, in knee widths, by how many units apart the ankles are. From the street photos. */
const KNEES_APART: Profile = [
  [-0.3, 0.4],
  [-0.05, 0.8],
  [0.1, 1.08],
];
/** Thighs nearly meet `at` this share of the leg, unlike a doll's. Each grows by at `most` this many units of radius. */
const INNER_THIGH = { at: 0.2, reach: 0.17, most: 0.014 };

export const moveAside = <Moved extends Limb>(leg: Moved, shifts: Profile): Moved => {
  const smooth = smoothSeries(
    evenly(leg.axis.length, (t) => profileAt(shifts, t)),
    2,
  );
  return { ...leg, axis: leg.axis.map(({ x, y }, at) => ({ x: x + smooth[at], y })) };
};

/** Leads a painted shin into the middle of its boot or bare ankle, and widens it to match. */
const meetFoot = ({ parts, unit }: Framed, leg: Limb, twin: Limb): Limb => {
  const isFoot = isSkinOrShoe(parts);
  const rim = evenly(50, (t) => lerp(0.55, 1.04, t)).find((t) => isFoot(pathAt(leg.axis, t).x, pathAt(leg.axis, t).y));
  if (rim === undefined) return leg;
  const [{ x, y }, radius] = [pathAt(leg.axis, rim), seriesAt(leg.radii, rim)];
  const isBare = isInside(parts.skin)(x, y + 0.05 * unit);
  // A shin that shows was traced already, and an ankle whose outline shows was found by that.
  if (isBare && (rim < 0.88 || crossSection(parts.whole, pathAt(leg.axis, rim - 0.03), { x: 1, y: 0 }, radius)))
    return leg;
  const toTwin = pathAt(twin.axis, rim).x - x;
  const widest = Math.max(WIDEST_SHAFT * unit, SHAFT.ease * SHAFT.swell * radius);
  const inFoot = evenly(5, (t) => pathAt(leg.axis, rim + lerp(0.012, isBare ? 0.025 : 0.045, t)));
  const { left, right } = bothSides((side) =>
    median(inFoot.map((from) => march(from, { x: outward(side), y: 0 }, unit, isFoot))),
  );
  const isShared = toTwin > -left && toTwin < right && left + right > 2 * widest;
  if (!isShared && left + right > 2 * widest) return leg;
  // Of two shafts that touch, each has one edge in sight.
  const shaft = isShared ? Math.min(0.27 * (left + right), widest) : (left + right) / 2;
  const shift = clamp(toTwin > 0 ? shaft - left : right - shaft, -0.7 * radius, 0.7 * radius);
  const swell = clamp(shaft / SHAFT.ease / radius, isBare ? 0.82 : 0.92, SHAFT.swell);
  return {
    ...moveAside(leg, [
      [rim - 0.5, 0],
      [rim, shift],
      [Math.max(1, rim) + 0.1, rim > 0.85 ? shift : 0],
    ]),
    radii: evenly(
      leg.radii.length,
      (t, at) => leg.radii[at] * lerp(1, swell, clamp(t / rim) ** 4 * smoothStep(0.3, 0.08, t - rim)),
    ),
  };
};

/** How far a knee is outward of the line from its hip to its ankle. */
export const bowOf = ({ axis }: Limb, side: Side): number => {
  const [hip, knee, ankle] = evenly(3, (t) => pathAt(axis, t));
  return outward(side) * (knee.x - lerp(hip.x, ankle.x, (knee.y - hip.y) / (ankle.y - hip.y)));
};

const apartAt = ({ left, right }: Sides<Limb>, t: number): number => pathAt(right.axis, t).x - pathAt(left.axis, t).x;

/** Where a coat or a slit skirt shows one leg, both can be traced onto it. The one that had to bend in further is painted straight. */
const findLostLeg = ({ parts }: Framed, legs: Sides<Limb>): Sides<Limb> => {
  const side = bowOf(legs.left, "left") < bowOf(legs.right, "right") ? "left" : "right";
  const [leg, radius] = [legs[side], seriesAt(legs[side].radii, 0.5)];
  if (Math.abs(apartAt(legs, 0.5)) > radius || leg.realFrom > 0.55) return legs;
  const axis = boneLine([pathAt(leg.axis, 0), pathAt(leg.axis, 1)]);
  const { x, y } = limbSpanAt({ ...leg, axis }, 0.5, 0.7 * radius)[side];
  const isUnderCloth = isInside(parts.whole)(x, y) && !isInside(parts.skin)(x, y);
  return isUnderCloth ? { ...legs, [side]: { ...leg, axis, realFrom: 1 } } : legs;
};

const easeKnees = ({ unit }: Framed, legs: Sides<Limb>): Sides<Limb> => {
  const [kneesApart, anklesApart] = [0.5, 1].map((t) => apartAt(legs, t));
  const width = seriesAt(legs.left.radii, 0.5) + seriesAt(legs.right.radii, 0.5);
  const freedom = bothSides((side) => smoothStep(0.55, 0.9, legs[side].realFrom));
  const bows = bothSides((side) => bowOf(legs[side], side) / unit);
  // Two knees that both bow out are bandy rather than bent.
  const bandiness = Math.max(0, Math.min(bows.left, bows.right));
  const bend = smoothStep(...BENT_KNEE, Math.max(Math.abs(bows.left), Math.abs(bows.right)) - bandiness);
  const straightened = bothSides(
    (side) =>
      outward(side) * freedom[side] * lerp(1, 0.25, bend) * unit * (clamp(bows[side], ...KNEE_LEEWAY) - bows[side]),
  );
  const least = width * profileAt(KNEES_APART, anklesApart / unit) * lerp(1, 0.7, bend);
  const lacking = least - (kneesApart + straightened.right - straightened.left);
  return bothSides((side) =>
    moveAside(legs[side], [
      [0, 0],
      [0.5, straightened[side] + (outward(side) * freedom[side] * Math.max(0, lacking)) / 2],
      [clamp(legs[side].realFrom, 0.8, 1), 0],
    ]),
  );
};

const fillThighs = ({ unit }: Framed, legs: Sides<Limb>): Sides<Limb> => {
  const { at, reach, most } = INNER_THIGH;
  return bothSides((side) => {
    const { axis, radii, realFrom } = legs[side];
    const swell = clamp(gapBetween(legs, at) / 4, 0, most * unit) * smoothStep(0.1, 0.2, realFrom - at);
    const swells = evenly(radii.length, (t) => swell * bell(t, at, reach));
    return {
      axis: axis.map(({ x, y }, row) => ({ x: x - outward(side) * swells[row], y })),
      radii: radii.map((radius, row) => radius + swells[row]),
      realFrom,
    };
  });
};

export const standNaturally = (person: Framed, traced: Sides<Limb>): Sides<Limb> => {
  const legs = fillThighs(person, easeKnees(person, findLostLeg(person, traced)));
  return bothSides((side) => meetFoot(person, legs[side], legs[otherSide(side)]));
};
