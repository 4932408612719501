import { byRow } from "../../geometry/byRow";
import { march, type Path, smoothPath } from "../../geometry/path";
import {
  between,
  bothSides,
  distance,
  otherSide,
  outward,
  type Point,
  type Side,
  SIDES,
  type Sides,
  step,
} from "../../geometry/point";
import { bell, clamp, evenly, lerp, median, smoothStep } from "../../geometry/scalar";
import { type Profile, profileAt, seriesAt } from "../../geometry/series";
import { middleOf, type Span, spanAt, widthOf } from "../../geometry/strip";
import { type Area, rowsOf, unionOf, where, without } from "../../image/area";
import { isInside, type Mask } from "../../image/mask";
import { type Footing, freeLegOf, settleAnkles } from "./ankles";
import { kickOf, type Leg, type Limb, limbSpanAt, type Subject } from "./figure";
import type { Framed } from "./frame";
import { boneLine, crossSection, fitLimb, radiiOf, SAMPLES } from "./limb";
import { standNaturally } from "./stance";

/** Radii in units along the limb of an adult of middling build. */
const LEG_RADII: Profile = [
  [0, 0.172],
  [0.14, 0.162],
  [0.3, 0.136],
  [0.42, 0.11],
  [0.49, 0.107],
  [0.56, 0.097],
  [0.655, 0.117],
  [0.76, 0.097],
  [0.87, 0.066],
  [0.94, 0.056],
  [1, 0.063],
];
/** The same for a shin that is foreshortened, whose knee hides the swell of its calf. */
const TAPERING_SHIN: Profile = [
  [0.5, 0.107],
  [0.7, 0.097],
  [1, 0.059],
];
/** In units, outward of the straight bones: the knee sits in, and the calf swells out. */
const LEG_BOW: Profile = [
  [0, 0],
  [0.25, 0.005],
  [0.47, -0.008],
  [0.57, 0.006],
  [0.64, 0.009],
  [0.74, 0.003],
  [1, 0],
];

/** In units, from hip to ankle, as a high camera and a level one see it. */
const LENGTH = [1.25, 1.62] as const;
/** A leg's length against its girth, between which a calf turns into a lump. A middling one has 1.6. */
const STOCKY = [1.6, 1.05] as const;
/** Of a leg's length. */
export const THIGH_SHARE = 0.53;
/** In units: how far the knee of a leg that bears no weight sinks inward. */
const FREE_KNEE = 0.03;
/** In units: the furthest that a shin moves its knee from where the pose has it. The swell of a calf can point astray. */
const OFF_POSE = 0.05;
/** Against the thigh that usually goes with such a calf, from slight to brawny. */
const LEAST_THIGH = [0.96, 1.05] as const;
/** Clothes may hide any calves, and it is worse to slim someone than the reverse: bare ones average 0.9. */
const CALVES = { inWideTrousers: 1.12, unseen: 1.02, slimmest: 0.93 };

/** The middle of a bare shin or a boot's shaft, from the ankle up for as far as it shows. */
const traceShin = (shin: Mask, ankle: Point, kneeY: number, unit: number): Point[] => {
  const traced: Point[] = [];
  for (const share of evenly(18, (t) => lerp(0.1, 0.95, t))) {
    const centre = { x: (traced.at(-1) ?? ankle).x, y: lerp(ankle.y, kneeY, share) };
    const section = crossSection(shin, centre, { x: 1, y: 0 }, unit * profileAt(LEG_RADII, 1 - share / 2));
    if (section) traced.push({ x: centre.x + section.shift, y: centre.y });
    else if (traced.length) break;
  }
  return traced;
};

/** Under a skirt or a coat the pose only guesses at a knee. A bare shin points to it; else a straight leg is safest, unless the feet cross. */
const settleKnee = (person: Framed, side: Side, root: Point, { ankle, instep }: Footing, shown: Mask): Point => {
  const { pose, parts, unit } = person;
  const knee = pose.knee[side];
  const isInTrousers = crossSection(parts.whole, knee, { x: 1, y: 0 }, 0.14 * unit);
  if ((isInTrousers && instep) || isInside(parts.skin)(knee.x, knee.y)) return knee;
  // A hidden foot was moved, and takes its knee along.
  if (!instep)
    return step(
      between(root, ankle, THIGH_SHARE),
      { x: -outward(side), y: 0 },
      side === freeLegOf(pose) ? FREE_KNEE * unit : 0,
    );
  const shin = traceShin(shown, ankle, knee.y, unit);
  const [low, high] = [shin[0], shin[shin.length - 1]];
  if (shin.length > 6) {
    const { x } = between(low, high, (knee.y - low.y) / (high.y - low.y));
    return { x: clamp(x, knee.x - OFF_POSE * unit, knee.x + OFF_POSE * unit), y: knee.y };
  }
  const areCrossed = pose.ankle.right.x < pose.ankle.left.x;
  return between(knee, between(root, ankle, THIGH_SHARE), areCrossed ? 0.2 : 0.7);
};

/** How full the calves are against middling ones, as far as the clothes let that be seen. */
export const calfFullness = ({ pose, parts, unit }: Framed): number => {
  const ratiosIn = (mask: Mask): number[] =>
    [0.2, 0.35, 0.5, 0.65].flatMap((share) => {
      const calves = spanAt([pose.knee, pose.ankle], share);
      const radius = unit * profileAt(LEG_RADII, (1 + share) / 2);
      // Calves that overlap would read as one full one.
      if (widthOf(calves) < 1.2 * radius) return [];
      return SIDES.flatMap((side) => crossSection(mask, calves[side], { x: 1, y: 0 }, radius)?.ratio ?? []);
    });
  const [bare, clothed] = [ratiosIn(parts.skin), ratiosIn(parts.whole)];
  if (bare.length > 2) return median(bare);
  return clothed.length ? Math.min(...clothed, CALVES.inWideTrousers) : CALVES.unseen;
};

/** Legs that touch are one shape, of which each has its half, or a band as wide as its `radii` if they overlap. Without those it has none. */
const ownShare = (area: Area, bones: Sides<Path>, side: Side, radii?: number[]): Area => {
  const middles = bothSides((each) => bones[each].map(({ x, y }) => [y, x] as const));
  const widths = bones[side].map(({ y }, at) => [y, 2 * (radii?.[at] ?? 0)] as const);
  const isOwn = byRow((y) => {
    const [own, twin] = [side, otherSide(side)].map((each) => profileAt(middles[each], y));
    const [middle, way] = [(own + twin) / 2, Math.sign(own - twin)];
    const toEdge = march({ x: middle, y }, { x: way, y: 0 }, area.width, isInside(area));
    const start = toEdge && radii ? Math.min(0, toEdge - profileAt(widths, y)) : toEdge;
    return (x) => Number(way * (x - middle) > start);
  });
  return where(rowsOf(area, bones[side][0].y), isOwn);
};

/** The radii that go with these hips, before the leg is traced. */
const expectedRadii = (person: Subject, side: Side, hips: Span): number[] => {
  const { pose } = person;
  // Legs that a high camera shortens are further from it, and so thinner too.
  const length = Math.max(...SIDES.map((each) => distance(pose.hip[each], pose.ankle[each]))) / person.unit;
  const unit = person.unit * Math.sqrt(clamp(length, ...LENGTH) / LENGTH[1]);
  // Hips that are turned look narrow, and the thighs then overlap rather than being thin.
  const thigh = Math.max(
    widthOf(hips) / 4 / profileAt(LEG_RADII, 0),
    lerp(...LEAST_THIGH, person.brawn) * Math.max(calfFullness(person), CALVES.slimmest) * unit,
  );
  const taper = Math.max(kickOf(pose.ankle, side, unit), smoothStep(...STOCKY, (length * person.unit) / thigh));
  // A full thigh stays full nearly to the knee.
  return radiiOf(
    LEG_RADII.map(([t, radius]) => [t, t > 0.5 ? lerp(radius, profileAt(TAPERING_SHIN, t), taper) : radius]),
    (t) => lerp(thigh, unit, 0.7 * t) + 0.55 * Math.max(0, thigh - 1.05 * unit) * bell(t, 0.38, 0.17),
  );
};

const traceLegs = (person: Subject, hips: Span, feet: Sides<Footing>): Sides<Limb> => {
  const { parts, pose, unit } = person;
  const posed = bothSides((side) => boneLine([pose.hip[side], pose.knee[side], feet[side].ankle]));
  const [bare, unladen] = [without(parts.skin, parts.arms), without(parts.whole, parts.bag)];
  return bothSides((side) => {
    const [foot, radii] = [feet[side], expectedRadii(person, side, hips)];
    const [skin, boots] = [bare, parts.shoes].map((area) => ownShare(area, posed, side, radii));
    // The edge of a skirt says nothing of the legs in it.
    const whole = ownShare(unladen, posed, side);
    const root = between(hips[side], middleOf(hips), Math.min(0.65, (2 * radii[0]) / widthOf(hips)));
    const knee = settleKnee(person, side, root, foot, unionOf(skin, boots));
    const bones = boneLine([root, knee, foot.ankle]).map(({ x, y }, at) => ({
      x: x + outward(side) * unit * profileAt(LEG_BOW, at / (SAMPLES - 1)),
      y,
    }));
    return fitLimb(smoothPath(bones, 1.5), radii, { skin, boots, whole });
  });
};

export const measureLegs = (person: Subject, hips: Span): Sides<Leg> => {
  const feet = settleAnkles(person);
  const legs = standNaturally(person, traceLegs(person, hips, feet));
  return bothSides((side) => {
    const leg = legs[side];
    const isShod = (t: number): boolean =>
      Object.values(limbSpanAt(leg, t, 0.7 * seriesAt(leg.radii, t))).every(({ x, y }) =>
        isInside(person.parts.shoes)(x, y),
      );
    return { ...leg, shodFrom: evenly(2 * SAMPLES, (t) => t).find(isShod) ?? 1, instep: feet[side].instep };
  });
};
