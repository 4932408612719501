import { pathAt, smoothPath } from "../../geometry/path";
import { between, bothSides, otherSide, outward, type Point, type Side, SIDES, type Sides } from "../../geometry/point";
import { bell, evenly, lerp, median } from "../../geometry/scalar";
import { type Profile, profileAt, seriesAt } from "../../geometry/series";
import { middleOf, type Span, spanAt, widthOf } from "../../geometry/strip";
import { unionOf, without } from "../../image/area";
import { isInside, type Mask } from "../../image/mask";
import { type Footing, settleAnkles } from "./ankles";
import { type Leg, limbSpanAt, nearerLeg } from "./figure";
import type { Framed } from "./frame";
import { boneLine, crossSection, fitLimb, radiiOf, SAMPLES } from "./limb";

/** Radii in units along the limb of an adult of middling build. */
const LEG_RADII: Profile = [
  [0, 0.172],
  [0.14, 0.165],
  [0.3, 0.142],
  [0.43, 0.113],
  [0.5, 0.105],
  [0.56, 0.1],
  [0.66, 0.112],
  [0.76, 0.095],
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

/** Of a leg's length. */
const THIGH_SHARE = 0.53;
/** Clothes may hide any calves, and it is worse to slim someone than the reverse: bare ones average 0.9. */
const CALVES = { inWideTrousers: 1.12, unseen: 1.02 };

/** The middle of a bare shin or a boot's shaft, from the ankle up for as far as it shows. */
const traceShin = ({ parts, unit }: Framed, ankle: Point, kneeY: number): Point[] => {
  const shin = unionOf(parts.skin, parts.shoes);
  const traced: Point[] = [];
  for (const share of evenly(18, (t) => lerp(0.1, 0.95, t))) {
    const centre = { x: (traced.at(-1) ?? ankle).x, y: lerp(ankle.y, kneeY, share) };
    const section = crossSection(shin, centre, { x: 1, y: 0 }, unit * profileAt(LEG_RADII, 1 - share / 2));
    if (section) traced.push({ x: centre.x + section.shift, y: centre.y });
    else if (traced.length) break;
  }
  return traced;
};

/** Under a skirt or a coat the pose only guesses at a knee. A bare shin points to it; else a straight leg is safest. */
const settleKnee = (person: Framed, side: Side, root: Point, ankle: Point): Point => {
  const { pose, parts, unit } = person;
  const knee = pose.knee[side];
  const isInTrousers = crossSection(parts.whole, knee, { x: 1, y: 0 }, 0.14 * unit);
  if (isInTrousers || isInside(parts.skin)(knee.x, knee.y)) return knee;
  const shin = traceShin(person, ankle, knee.y);
  const [low, high] = [shin[0], shin[shin.length - 1]];
  if (shin.length > 6) return between(low, high, (knee.y - low.y) / (high.y - low.y));
  return between(knee, between(root, ankle, THIGH_SHARE), 0.7);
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

const measureLeg = (person: Framed, side: Side, hips: Span, { ankle, instep }: Footing): Leg => {
  const { parts, unit } = person;
  const root = between(middleOf(hips), hips[side]);
  const thigh = widthOf(hips) / 4 / profileAt(LEG_RADII, 0);

  const bones = boneLine([root, settleKnee(person, side, root, ankle), ankle]).map(({ x, y }, at) => ({
    x: x + outward(side) * unit * profileAt(LEG_BOW, at / (SAMPLES - 1)),
    y,
  }));
  // A full thigh stays full nearly to the knee.
  const radii = radiiOf(
    LEG_RADII,
    (t) => lerp(thigh, unit, 0.7 * t) + 0.55 * Math.max(0, thigh - 1.05 * unit) * bell(t, 0.38, 0.17),
  );
  const skin = without(parts.skin, parts.arms);
  const limb = fitLimb(smoothPath(bones, 1.5), radii, {
    skin,
    boots: parts.shoes,
    whole: without(parts.whole, parts.bag),
  });
  const isShod = (t: number): boolean =>
    Object.values(limbSpanAt(limb, t, 0.7 * seriesAt(limb.radii, t))).every(({ x, y }) => isInside(parts.shoes)(x, y));
  return { ...limb, shodFrom: evenly(2 * SAMPLES, (t) => t).find(isShod) ?? 1, instep };
};

/** In units. Both legs can be traced onto the one that shows, and a figure with one leg looks worse than a wrong knee. */
const KNEES_APART = 0.11;

export const measureLegs = (person: Framed, hips: Span): Sides<Leg> => {
  const ankles = settleAnkles(person);
  const legs = bothSides((side) => measureLeg(person, side, hips, ankles[side]));
  const apart = pathAt(legs.right.axis, 0.5).x - pathAt(legs.left.axis, 0.5).x;
  const further = otherSide(nearerLeg(person));
  const shift = outward(further) * (KNEES_APART * person.unit - apart);
  const moved = legs[further].axis.map(({ x, y }, at) => ({
    x: x + shift * Math.sin((Math.PI * at) / (SAMPLES - 1)),
    y,
  }));
  const { x, y } = limbSpanAt({ ...legs[further], axis: moved }, 0.5)[further];
  const couldBeThere = isInside(person.parts.whole)(x, y) && !isInside(person.parts.skin)(x, y);
  const isHidden = Math.abs(apart) < KNEES_APART * person.unit;
  return isHidden && couldBeThere ? { ...legs, [further]: { ...legs[further], axis: moved } } : legs;
};
