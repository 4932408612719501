import { pathAt } from "../../geometry/path";
import { bothSides, outward, SIDES, type Sides } from "../../geometry/point";
import { clamp, evenly, lerp, mean, smoothStep } from "../../geometry/scalar";
import { type Profile, profileAt, seriesAt } from "../../geometry/series";
import { middleOf, smoothStrip, type Span, spanAt, type Strip, widthOf } from "../../geometry/strip";
import type { Pose } from "../../person/person";
import { measureArms } from "./arms/measureArm";
import { type Figure, legShareAt, type Levels, type Limb, type Subject } from "./figure";
import { heftOf, spreadShoulders } from "./heft";
import { measureLegs } from "./legs/measureLeg";
import { measureNeck, measureShoulderTip, unpadShoulders } from "./shoulders";
import { measureTrunk } from "./trunk";

const OUTLINE_ROWS = 96;
/** In units, on an adult of middling build. */
const WIDTHS = { waist: 0.54, hip: 0.67 };

/** The girth of arms for that of the trunk. A trunk that is only a little full is more often a loose top. */
const GIRTH: Profile = [
  [0.9, 0.94],
  [1.13, 1.06],
  [1.3, 1.26],
  [1.6, 1.45],
];
/** What full brawn adds to that, and full heft. */
const [MUSCLE, FLESH] = [0.16, 0.14];

const levelsOf = (pose: Pose): Levels => {
  const [shoulder, hip, knee, ankle] = [pose.shoulder, pose.hip, pose.knee, pose.ankle].map((pair) => middleOf(pair).y);
  return {
    shoulder,
    armpit: lerp(shoulder, hip, 0.22),
    waist: lerp(shoulder, hip, 0.62),
    hip,
    crotch: lerp(hip, knee, 0.23),
    knee,
    ankle,
  };
};

const slopeOf = ({ left, right }: Span): number => clamp((right.y - left.y) / (right.x - left.x), -0.2, 0.2);

const traceOutline = (pose: Pose, levels: Levels, trunkAt: (y: number) => Span, legs: Sides<Limb>): Strip => {
  const slopes = [
    [levels.shoulder, slopeOf(pose.shoulder)],
    [levels.hip, slopeOf(pose.hip)],
    [levels.ankle, 0],
  ] as const;
  const rows = evenly(OUTLINE_ROWS, (t) => {
    const y = lerp(levels.armpit, levels.ankle, t);
    const share = clamp(legShareAt(levels, y));
    const xs = bothSides((side) => {
      const way = outward(side);
      const legEdges = SIDES.map((leg) => way * pathAt(legs[leg].axis, share).x + seriesAt(legs[leg].radii, share));
      return lerp(trunkAt(y)[side].x, way * Math.max(...legEdges), smoothStep(0.03, 0.2, share));
    });
    const tilt = (profileAt(slopes, y) * (xs.right - xs.left)) / 2;
    return bothSides((side) => ({ x: xs[side], y: y + outward(side) * tilt }));
  });
  return smoothStrip(rows, 1.5);
};

/** All of a figure that follows from its legs. */
export const onLegs = (
  legs: Figure["legs"],
  pose: Pose,
  posed: Levels,
  trunkAt: (y: number) => Span,
): Pick<Figure, "legs" | "levels" | "outline"> => {
  const [knee, ankle] = [0.5, 1].map((t) => mean(SIDES.map((side) => pathAt(legs[side].axis, t).y)));
  const levels = { ...posed, knee, ankle };
  return { legs, levels, outline: traceOutline(pose, levels, trunkAt, legs) };
};

/** The girth of arms and neck against middling ones. It grows with the trunk, and with brawn. */
const buildOf = (levels: Levels, trunkAt: (y: number) => Span, { brawn, unit }: Subject): number => {
  const [waist, hip] = [levels.waist, levels.hip].map((y) => widthOf(trunkAt(y)) / unit);
  return profileAt(GIRTH, mean([waist / WIDTHS.waist, hip / WIDTHS.hip])) + MUSCLE * brawn;
};

export const measureFigure = (framed: Subject, wholeHands: Sides<number>): Figure => {
  const { unit, brawn, jaw } = framed;
  const heft = heftOf(framed);
  const pose = spreadShoulders(unpadShoulders(framed), framed, heft);
  const person = { ...framed, pose };
  const posed = levelsOf(pose);
  const trunk = measureTrunk(person, posed, heft);
  const trunkAt = (y: number): Span => spanAt(trunk, clamp((y - posed.armpit) / (posed.crotch - posed.armpit)));
  const build = buildOf(posed, trunkAt, person) + FLESH * heft;
  const arms = measureArms(person, { build, spanAt: trunkAt }, wholeHands);
  const legs = measureLegs(person, trunkAt(posed.hip));
  return {
    unit,
    brawn,
    pose,
    jaw,
    neck: measureNeck(person, build),
    shoulderTip: bothSides((side) => measureShoulderTip(person, side, arms[side].radii[0])),
    arms,
    ...onLegs(legs, pose, posed, trunkAt),
  };
};
