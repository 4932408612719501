import { headingAt, march, type Path, pathAt, smoothPath } from "../../geometry/path";
import {
  across,
  between,
  direction,
  distance,
  otherSide,
  outward,
  type Point,
  scale,
  type Side,
  step,
} from "../../geometry/point";
import { clamp, evenly, lerp, median, smoothStep } from "../../geometry/scalar";
import { fitReadings, type Profile, profileAt, seriesAt, smoothSeries } from "../../geometry/series";
import { middleOf, type Span, widthOf } from "../../geometry/strip";
import { isInside, type Mask } from "../../image/mask";
import { unionOf, without } from "../../image/area";
import type { Arm, Limb } from "./figure";
import type { Framed } from "./frame";

const SAMPLES = 41;

/** Radii in units along the limb of an adult of middling build. */
const ARM_RADII: Profile = [
  [0, 0.092],
  [0.13, 0.1],
  [0.3, 0.086],
  [0.48, 0.071],
  [0.6, 0.078],
  [0.75, 0.063],
  [0.92, 0.047],
  [1, 0.046],
];
const LEG_RADII: Profile = [
  [0, 0.172],
  [0.14, 0.165],
  [0.3, 0.142],
  [0.43, 0.11],
  [0.5, 0.105],
  [0.56, 0.097],
  [0.67, 0.114],
  [0.76, 0.098],
  [0.88, 0.064],
  [0.96, 0.054],
  [1, 0.06],
];
/** In units, outward of the straight bones: the knee sits in, and the calf swells out. */
const LEG_BOW: Profile = [
  [0, 0],
  [0.25, 0.004],
  [0.5, -0.008],
  [0.66, 0.012],
  [0.9, 0.002],
  [1, 0],
];

type Section = { shift: number; ratio: number; isBare: boolean };

/** Where the mask starts and ends across the limb, if it is about as wide as a limb there. */
const crossSection = (mask: Mask, centre: Point, normal: Point, radius: number): Omit<Section, "isBare"> | null => {
  const holds = isInside(mask);
  const start = [0, 0.4, -0.4, 0.8, -0.8]
    .map((share) => share * radius)
    .find((shift) => holds(centre.x + normal.x * shift, centre.y + normal.y * shift));
  if (start === undefined) return null;
  const [back, forth] = [-1, 1].map((way) => march(step(centre, normal, start), scale(normal, way), 4 * radius, holds));
  const ratio = (back + forth) / 2 / radius;
  return ratio > 0.62 && ratio < 1.55 ? { shift: start + (forth - back) / 2, ratio } : null;
};

/** Bare skin gives the true width. Clothes only give the middle, and a width that the limb stays under. */
const fitLimb = (bones: Path, expected: number[], skin: Mask, whole: Mask): Limb => {
  const normals = evenly(SAMPLES, (t) => across(headingAt(bones, t)));
  const sections = evenly(SAMPLES, (t, at): Section | null => {
    if (t < 0.18) return null;
    const bare = crossSection(skin, bones[at], normals[at], expected[at]);
    if (bare) return { ...bare, isBare: true };
    const clothed = crossSection(whole, bones[at], normals[at], expected[at]);
    return (
      clothed && {
        shift: clamp(clothed.shift, -0.5 * expected[at], 0.5 * expected[at]),
        ratio: clamp(0.96 * clothed.ratio, 0.88, 1.08),
        isBare: false,
      }
    );
  });
  const fit = (field: "shift" | "ratio", fallback: number): number[] =>
    fitReadings(
      sections.map((section) => section && { value: section[field], weight: section.isBare ? 1 : 0.03 }),
      3,
      fallback,
    );
  const bareRatios = sections.flatMap((section) => (section?.isBare ? [section.ratio] : []));
  // Bones are straight: away from bare skin only the joints move, however the old clothes billowed.
  const traced = fit("shift", 0);
  const jointShifts = [0, seriesAt(traced, 0.5), seriesAt(traced, 1)];
  const bareness = fitReadings(
    sections.map((section) => ({ value: Number(section?.isBare ?? 0), weight: section?.isBare ? 6 : 1 })),
    4,
    0,
  );
  const shifts = evenly(SAMPLES, (t, at) => lerp(seriesAt(jointShifts, t), traced[at], bareness[at]));
  const ratios = fit("ratio", bareRatios.length > 6 ? lerp(1, median(bareRatios), 0.7) : 1);
  // The root stays where the trunk expects it.
  const freedom = evenly(SAMPLES, (t) => smoothStep(0, 0.22, t));
  return {
    axis: bones.map((point, at) => step(point, normals[at], shifts[at] * freedom[at])),
    radii: expected.map((radius, at) => radius * lerp(1, ratios[at], freedom[at])),
  };
};

const boneLine = (joints: Path): Point[] =>
  smoothPath(
    evenly(SAMPLES, (t) => pathAt(joints, t)),
    2.2,
  );

const radiiOf = (profile: Profile, size: (t: number) => number): number[] =>
  smoothSeries(
    evenly(SAMPLES, (t) => profileAt(profile, t) * size(t)),
    1.6,
  );

const isHandSeen = ({ pose, parts }: Framed, side: Side, unit: number): boolean => {
  const palm = between(pose.wrist[side], pose.knuckle[side]);
  const offsets = evenly(15, (t) => (t - 0.5) * 0.4 * unit);
  const hits = offsets.flatMap((dy) => offsets.filter((dx) => isInside(parts.arms)(palm.x + dx, palm.y + dy)));
  return hits.length >= 11;
};

/** The pose only guesses at a wrist under a cuff. This is where the hand really starts. */
const settleWrist = ({ pose, parts }: Framed, side: Side, radius: number): Point => {
  const along = direction(pose.elbow[side], pose.knuckle[side]);
  for (const ahead of evenly(8, (t) => 2.5 * radius * t)) {
    const centre = step(pose.wrist[side], along, ahead);
    const section = crossSection(parts.arms, centre, across(along), 1.15 * radius);
    if (section) return step(centre, across(along), section.shift);
  }
  return pose.wrist[side];
};

/** `build` is the trunk's width against a middling one. */
export const measureArm = (person: Framed, side: Side, unit: number, build: number): Arm => {
  const { pose, parts } = person;
  const radii = radiiOf(ARM_RADII, (t) => unit * lerp(build, 1, 0.6 * t));
  const [shoulder, elbow, wrist] = [
    pose.shoulder[side],
    pose.elbow[side],
    settleWrist(person, side, radii[SAMPLES - 1]),
  ];
  const isCrossed = distance(wrist, pose.elbow[otherSide(side)]) < 0.35 * unit;
  if (isCrossed || isHandSeen(person, side, unit)) {
    return { ...fitLimb(boneLine([shoulder, elbow, wrist]), radii, parts.arms, parts.whole), isBehind: false };
  }
  // With no hand to show, the forearm goes behind the hip rather than ending in a stump.
  const behindHip = between(middleOf(pose.hip), pose.hip[side], 0.9);
  return { axis: boneLine([shoulder, elbow, behindHip]), radii, isBehind: true };
};

/** Under long trousers the pose puts the ankle too high. A leg has to go on until it meets its foot or shoe. */
const settleAnkle = ({ pose, parts }: Framed, side: Side, unit: number): Point => {
  const foot = unionOf(parts.shoes, parts.skin);
  for (const down of evenly(14, (t) => 0.26 * unit * t)) {
    const centre = { x: pose.ankle[side].x, y: pose.ankle[side].y + down };
    const section = crossSection(foot, centre, { x: 1, y: 0 }, 0.085 * unit);
    if (section) return { x: centre.x + section.shift, y: Math.max(pose.ankle[side].y, centre.y - 0.03 * unit) };
    if (isInside(foot)(centre.x, centre.y - 0.03 * unit))
      return { x: centre.x, y: Math.max(pose.ankle[side].y, centre.y - 0.06 * unit) };
  }
  return pose.ankle[side];
};

export const measureLeg = (person: Framed, side: Side, unit: number, hips: Span): Limb => {
  const { pose, parts } = person;
  const root = between(middleOf(hips), hips[side]);
  const thigh = widthOf(hips) / 4 / profileAt(LEG_RADII, 0);
  const bones = boneLine([root, pose.knee[side], settleAnkle(person, side, unit)]).map(({ x, y }, at) => ({
    x: x + outward(side) * unit * profileAt(LEG_BOW, at / (SAMPLES - 1)),
    y,
  }));
  const radii = radiiOf(LEG_RADII, (t) => lerp(thigh, unit, 0.7 * t));
  return fitLimb(smoothPath(bones, 1.5), radii, without(parts.skin, parts.arms), without(parts.whole, parts.bag));
};
