import { march, type Path, pathAt } from "../../../geometry/path";
import { bothSides, otherSide, outward, type Side, SIDES, type Sides } from "../../../geometry/point";
import { bell, bestOf, clamp, evenly, extentOf, lerp, median, offCentre, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt, seriesAt, smoothSeries } from "../../../geometry/series";
import { isInside } from "../../../image/mask";
import { gapBetween, type Limb } from "../figure";
import type { Framed } from "../frame";
import { crossSection } from "../limb";
import { isSkinOrShoe } from "./ankles";

// Where the old clothes hid a leg, it is free to stand the way that looks most natural.

/** A boot's shaft against the leg in it, and the most that a leg swells to fill one. */
const SHAFT = { ease: 1.12, swell: 1.32 };
/** In units: the radius of the widest shaft. What is wider is a foot that is turned aside. */
const WIDEST_SHAFT = 0.115;
/** In units, outward of the line from hip to ankle. A painted knee that is further off looks knocked or bandy. */
const KNEE_LEEWAY = [-0.008, 0.004] as const;
/** In units: by how much two bandy knees, knees that sink together and one that is out of line start to look odd. */
const NOTICED = { bandy: 0.012, sunk: 0.018, bowed: 0.025 };
/** In units: how far a hidden knee is moved to look better. */
const EASING = { usual: 0.05, most: 0.12 };
/** How far apart knees are at least, in knee widths, by how many units apart the ankles are. From the street photos. */
const KNEES_APART: Profile = [
  [-0.3, 0.55],
  [-0.05, 0.85],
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

/** How far down a leg its shin first is bare or in its shoe. */
const comesOutAt = ({ axis }: Limb, parts: Framed["parts"]): number | undefined =>
  evenly(50, (t) => lerp(0.55, 1.04, t)).find((t) => isSkinOrShoe(parts)(pathAt(axis, t).x, pathAt(axis, t).y));

/** Leads a painted shin into the middle of its boot or bare ankle, and widens it to match. */
const meetFoot = ({ parts, unit }: Framed, leg: Limb, twin: Limb): Limb => {
  const isFoot = isSkinOrShoe(parts);
  const rim = comesOutAt(leg, parts);
  if (rim === undefined) return leg;
  const [{ x, y }, radius] = [pathAt(leg.axis, rim), seriesAt(leg.radii, rim)];
  const isBare = isInside(parts.skin)(x, y + 0.05 * unit);
  // A shin that shows was fitted already, and so was an ankle whose outline shows.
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
  const swell = clamp(shaft / (isBare ? 1.04 : SHAFT.ease) / radius, 0.92, SHAFT.swell);
  return {
    ...moveAside(leg, [
      [rim - 0.5, 0],
      [rim, shift],
      [Math.max(1, rim) + 0.1, rim > 0.85 ? shift : 0],
    ]),
    radii: evenly(
      leg.radii.length,
      (t, at) => leg.radii[at] * lerp(1, swell, clamp(t / Math.min(1, rim)) ** 4 * smoothStep(0.3, 0.08, t - rim)),
    ),
  };
};

/** How far a knee is outward of the line from its hip to its ankle. */
export const bowOf = ({ axis }: Pick<Limb, "axis">, side: Side): number => {
  const [hip, knee, ankle] = evenly(3, (t) => pathAt(axis, t));
  return outward(side) * (knee.x - lerp(hip.x, ankle.x, (knee.y - hip.y) / (ankle.y - hip.y)));
};

/** How far legs through these joints look bandy, knocked or sunk into each other. Up to about 1 goes unnoticed. */
export const awkwardness = (axes: Sides<Path>, kneeWidth: number, unit: number): number => {
  const [kneesApart, anklesApart] = [0.5, 1].map((t) => (pathAt(axes.right, t).x - pathAt(axes.left, t).x) / unit);
  const [least, most] = extentOf(SIDES.map((side) => bowOf({ axis: axes[side] }, side) / unit));
  const [inward, out] = [KNEE_LEEWAY[0] - least, most - KNEE_LEEWAY[1]].map((bow) => Math.max(0, bow));
  const sunk = (kneeWidth / unit) * profileAt(KNEES_APART, anklesApart) - kneesApart;
  return (
    (Math.max(0, least - KNEE_LEEWAY[1]) / NOTICED.bandy) ** 2 +
    (Math.max(0, sunk) / NOTICED.sunk) ** 2 +
    // A knee that is far out of line is plainly bent, and no odder for it.
    2 * Math.log(1 + (Math.hypot(inward, out) / NOTICED.bowed) ** 2)
  );
};

/** Trousers bag at the knee, and so bow more than the legs in them. */
export const easeKnees = ({ parts, unit }: Framed, legs: Sides<Limb>): Sides<Limb> => {
  const width = seriesAt(legs.left.radii, 0.5) + seriesAt(legs.right.radii, 0.5);
  const hiddenTo = bothSides((side) => comesOutAt(legs[side], parts) ?? 1);
  const moves = bothSides((side) => {
    const [hip, knee, ankle] = evenly(3, (t) => pathAt(legs[side].axis, t));
    const freedom = smoothStep(0.55, 0.9, hiddenTo[side]);
    return evenly(41, (t) => {
      const shift = freedom * offCentre(t) * EASING.most * unit;
      return { shift, axis: [hip, { x: knee.x + shift, y: knee.y }, ankle] };
    });
  });
  const pairs = moves.left.flatMap((left) => moves.right.map((right) => ({ left, right })));
  const best = bestOf(
    pairs,
    ({ left, right }) =>
      -awkwardness({ left: left.axis, right: right.axis }, width, unit) -
      (Math.hypot(left.shift, right.shift) / (EASING.usual * unit)) ** 2,
  );
  return bothSides((side) =>
    moveAside(legs[side], [
      [0, 0],
      [0.5, best[side].shift],
      [clamp(hiddenTo[side], 0.8, 1), 0],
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
  const legs = fillThighs(person, traced);
  return bothSides((side) => meetFoot(person, legs[side], legs[otherSide(side)]));
};
