import { smoothPath } from "../../../geometry/path";
import {
  between,
  bothSides,
  distance,
  outward,
  type Point,
  type Side,
  SIDES,
  type Sides,
  step,
} from "../../../geometry/point";
import { bell, clamp, evenly, lerp, median, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt, seriesAt } from "../../../geometry/series";
import { middleOf, type Span, spanAt, widthOf } from "../../../geometry/strip";
import { isInside, type Mask } from "../../../image/mask";
import { kickOf, type Leg, type Limb, limbSpanAt, type Subject } from "../figure";
import type { Framed } from "../frame";
import { boneLine, crossSection, radiiOf, SAMPLES } from "../limb";
import { type Footing, freeLegOf, settleAnkles } from "./ankles";
import { fitLegs } from "./fitLegs";
import { easeKnees, standNaturally } from "./stance";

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
  [0.87, 0.069],
  [0.94, 0.059],
  [1, 0.067],
];
/** The same for a shin that is foreshortened, whose knee hides the swell of its calf. */
const TAPERING_SHIN: Profile = [
  [0.5, 0.107],
  [0.7, 0.097],
  [1, 0.059],
];
/** In units from hip to ankle, off the straight bones. From the front, the knee sits in and the calf swells out. */
const LEG_BOW = [0, 0.002, 0.004, 0.002, -0.004, -0.005, 0.008, 0.006, 0.002, 0.001, 0];
/** From the side, the knee stands toward the toe and the calf away from it. */
const SIDE_BOW = [0, 0.003, 0.007, 0.01, 0.009, 0.007, -0.007, -0.015, -0.01, -0.005, 0];
/** A foot whose `toe` is so many units aside is seen from the side, and its `ankle` is wider by this share. */
const SIDE_ON = { toe: 0.28, ankle: 0.22 };

/** In units, from hip to ankle, as a high camera and a level one see it. */
const LENGTH = [1.25, 1.62] as const;
/** A leg's length against its girth, between which a calf turns into a lump. A middling one has 1.6. */
const STOCKY = [1.6, 1.05] as const;
/** Of a leg's length. */
const THIGH_SHARE = 0.53;
/** In units: how far the knee of a leg that bears no weight sinks inward. */
const FREE_KNEE = 0.04;
/** Against the thigh that usually goes with such a calf, from slight to brawny. */
const LEAST_THIGH = [0.96, 1.05] as const;
/** Clothes may hide any calves, and it is worse to slim someone than the reverse: bare ones average 0.9. */
const CALVES = { inWideTrousers: 1.12, unseen: 1.02, slimmest: 0.93 };

/** Where a knee is when its foot was moved. */
export const kneeAtEase = (
  { pose, unit }: Pick<Framed, "pose" | "unit">,
  side: Side,
  hip: Point,
  ankle: Point,
): Point =>
  step(between(hip, ankle, THIGH_SHARE), { x: -outward(side), y: 0 }, side === freeLegOf(pose) ? FREE_KNEE * unit : 0);

/** Under a skirt or a coat the pose only guesses how high a knee is. */
const settleKnee = (person: Framed, side: Side, root: Point, { ankle, instep }: Footing): Point => {
  if (!instep) return kneeAtEase(person, side, root, ankle);
  const [knee, straight] = [person.pose.knee[side], between(root, ankle, THIGH_SHARE)];
  return isInside(person.parts.skin)(knee.x, knee.y) ? knee : { x: knee.x, y: (knee.y + straight.y) / 2 };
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
    (t) => lerp(thigh, unit, 0.6 * t * t) + 0.55 * Math.max(0, thigh - 1.05 * unit) * bell(t, 0.38, 0.17),
  );
};

const sketchLeg = (person: Subject, side: Side, hips: Span, foot: Footing): Limb => {
  const { pose, unit } = person;
  const turn = foot.instep ? clamp((pose.toe[side].x - foot.ankle.x) / (SIDE_ON.toe * unit), -1, 1) : 0;
  const radii = expectedRadii(person, side, hips).map(
    (radius, at) => radius * (1 + SIDE_ON.ankle * turn ** 2 * smoothStep(0.7, 1, at / (SAMPLES - 1))),
  );
  const root = between(hips[side], middleOf(hips), Math.min(0.65, (2 * radii[0]) / widthOf(hips)));
  const bones = boneLine([root, settleKnee(person, side, root, foot), foot.ankle]).map(({ x, y }, at) => {
    const t = at / (SAMPLES - 1);
    return { x: x + unit * (outward(side) * seriesAt(LEG_BOW, t) + turn * seriesAt(SIDE_BOW, t)), y };
  });
  return { axis: smoothPath(bones, 1.5), radii, realFrom: 1 };
};

const traceLegs = (person: Subject, hips: Span, feet: Sides<Footing>): Sides<Limb> => {
  const sketch = bothSides((side) => sketchLeg(person, side, hips, feet[side]));
  const fitted = fitLegs(person, sketch);
  const { skin, arms } = person.parts;
  const traced = bothSides((side) => {
    const firstBare = fitted[side].axis.findIndex(({ x, y }) => isInside(skin)(x, y) && !isInside(arms)(x, y));
    return { ...fitted[side], realFrom: firstBare < 0 ? 1 : firstBare / (SAMPLES - 1) };
  });
  const eased = easeKnees(person, traced);
  return bothSides((side) => (feet[side].instep ? eased : sketch)[side]);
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
