import { march, marchTo, nearestOnSegment } from "../../geometry/path";
import { between, bothSides, outward, type Point, type Side, SIDES } from "../../geometry/point";
import { clamp, evenly, lerp, median } from "../../geometry/scalar";
import { fitReadings, type Profile, profileAt, type Reading, smoothSeries } from "../../geometry/series";
import { joinEdges, middleOf, type Strip, widthOf } from "../../geometry/strip";
import { isInside } from "../../image/mask";
import type { Levels, Subject } from "./figure";
import type { Framed } from "./frame";
import { calfFullness } from "./legs/measureLeg";

const ROWS = 40;
/** In units: how far the old clothes are taken to stand off the body. */
const EASE = { clothes: 0.018, outer: 0.05 };
/** In units: the radius of a clothed upper arm and forearm. */
const SLEEVE_RADII = [0.105, 0.085];
/** Times the skeleton's estimate. */
const WIDEST = { seen: 1.75, hidden: 1.45 };
/** How many times wider than that estimate a large body is expected to be. */
const HEFTY = 1.25;
/** In units: shoulders narrower than this are turned. For each unit that they lose, each side of the trunk gains `DEPTH`. */
const [FACING_SHOULDERS, DEPTH] = [0.58, 0.3];

type Row = { centre: Point; expected: number; calves: number };

const skeletonHalfWidths = ({ pose, unit, brawn }: Subject, levels: Levels): Profile => {
  // A turn brings the joints together, but a body is nearly as deep as it is wide.
  const turned = DEPTH * Math.max(0, FACING_SHOULDERS * unit - widthOf(pose.shoulder));
  const chest = 0.33 * widthOf(pose.shoulder) + lerp(0.065, 0.085, brawn) * unit + turned;
  const hips = 0.5 * widthOf(pose.hip) + 0.15 * unit + turned;
  return [
    [levels.armpit, chest],
    [levels.waist, lerp(0.41, 0.44, brawn) * (chest + hips)],
    [levels.hip, hips],
    [levels.crotch, 1.02 * hips],
  ];
};

/** The half width at one row as a multiple of `expected`, weighted by how plainly the photo shows it. */
const readEdge = ({ parts, pose, unit }: Framed, side: Side, { centre, expected, calves }: Row): Reading => {
  const joints = [pose.shoulder[side], pose.elbow[side], pose.knuckle[side]];
  // The far arm of a turned body is behind the trunk, and hides none of it.
  const isBehind = pose.elbow[side].visibility < 0.4 && widthOf(pose.shoulder) < FACING_SHOULDERS * unit;
  const sleeve = isBehind ? [] : SLEEVE_RADII;
  const isArm = (x: number, y: number): boolean =>
    isInside(parts.arms)(x, y) ||
    sleeve.some((radius, bone) => nearestOnSegment({ x, y }, joints[bone], joints[bone + 1]).gap < radius * unit);
  const isCover = (x: number, y: number): boolean => isArm(x, y) || isInside(parts.bag)(x, y);
  const xAt = (reach: number): number => centre.x + outward(side) * reach;
  const away = { x: outward(side), y: 0 };

  const toBackground = march(centre, away, unit, isInside(parts.whole));
  const toCover = marchTo(centre, away, toBackground, isCover);
  const isHidden = [0.02, 0.08].some((back) => isCover(xAt(toBackground - back * unit), centre.y));
  const seen = isHidden ? toCover : toBackground;
  const wrap = isInside(parts.outer)(xAt(seen - 0.04 * unit), centre.y) ? "outer" : "clothes";
  // A coat says little of the body in it, so the calves speak for it.
  const widest = wrap === "outer" ? clamp(1.04 * calves, 1, WIDEST.hidden) : WIDEST.seen;
  const measured = clamp((seen - EASE[wrap] * unit) / expected, 0.65, widest);
  if (!isHidden) return { value: measured, weight: wrap === "outer" ? 0.3 : 1 };
  return { value: Math.min(clamp(measured, 1, WIDEST.hidden), Math.max(0.65, toBackground / expected)), weight: 0.15 };
};

/** The body from armpits to crotch, read from the silhouette wherever no arm or bag hides it. */
export const measureTrunk = (person: Subject, levels: Levels, heft: number): Strip => {
  const { pose, unit } = person;
  const calves = calfFullness(person);
  const skeleton = skeletonHalfWidths(person, levels);
  const centres = evenly(ROWS, (t) => {
    const share = (lerp(levels.armpit, levels.crotch, t) - levels.shoulder) / (levels.hip - levels.shoulder);
    return between(middleOf(pose.shoulder), middleOf(pose.hip), share);
  });
  const expected = smoothSeries(
    centres.map(({ y }) => profileAt(skeleton, y) * lerp(1, HEFTY, heft)),
    4,
  );
  const readings = bothSides((side) =>
    centres.map((centre, row) => readEdge(person, side, { centre, expected: expected[row], calves })),
  );

  // A flared skirt is not a wide hip: below the waist, the body is at most a little fuller than at it.
  const atWaist = SIDES.flatMap((side) =>
    readings[side].filter((_, row) => Math.abs(centres[row].y - levels.waist) < 0.15 * unit),
  );
  const fullest = Math.max(1.12, 1.16 * calves, 1.05 * median(atWaist.map(({ value }) => value)));
  const edges = bothSides((side) => {
    const bounded = readings[side].map((reading) => ({ ...reading, value: Math.min(reading.value, fullest) }));
    return fitReadings(bounded, 6, 1).map((ratio, row) => ({
      x: centres[row].x + outward(side) * ratio * expected[row],
      y: centres[row].y,
    }));
  });
  return joinEdges(edges.left, edges.right);
};
