import { nearestOnSegment } from "../../../geometry/path";
import { outward, type Point, type Side, SIDES } from "../../../geometry/point";
import { evenly, lerp, mean, median } from "../../../geometry/scalar";
import { middleOf } from "../../../geometry/strip";
import { type Area, emptyArea, unionOf, where, without } from "../../../image/area";
import { above, boundsOf, type Mask, resizeMask, sampleMask } from "../../../image/mask";
import { type Framed, mapParts } from "../frame";
import type { People } from "./bystanders";

/** In units: how far aside from the person's own a second head is looked for, in which steps, and the least of it that counts. */
const HEAD = { from: 0.45, to: 1.35, step: 0.02, width: 0.2 };
/** The share of a line that has to lie on someone. */
const FILLED = { head: 0.7, trunk: 0.85, feet: 0.15 };
/** In units: how far a companion's feet stand from their middle, and the person's own flesh from their bones. */
const [STANCE, FLESH] = [0.25, 0.14];
/** How likely a companion's blurred rim is to be someone. */
const RIM = 0.1;
const SAMPLES = 16;

/** The middle of someone who stands level with the person. A passer-by is told by their blur, or by feet farther back. */
const companionAt = (side: Side, main: Mask, anyone: Mask, { pose, unit, size }: Framed): number[] => {
  const [mouth, shoulder, hip, ankle] = [pose.mouth, pose.shoulder, pose.hip, pose.ankle].map(
    (pair) => middleOf(pair).y,
  );
  const zoom = { x: main.width / size.width, y: main.height / size.height };
  const filled = (mask: Mask, from: Point, to: Point): number =>
    mean(evenly(SAMPLES, (t) => sampleMask(mask, zoom.x * lerp(from.x, to.x, t), zoom.y * lerp(from.y, to.y, t))));
  const outermost = (...points: Point[]): number =>
    outward(side) * Math.max(...points.map(({ x }) => outward(side) * x));
  const columns = evenly(
    Math.round((HEAD.to - HEAD.from) / HEAD.step),
    (t) => outermost(pose.nose, middleOf(pose.shoulder)) + outward(side) * lerp(HEAD.from, HEAD.to, t) * unit,
  ).filter(
    (x) =>
      filled(main, { x, y: mouth }, { x, y: shoulder }) > FILLED.head &&
      filled(anyone, { x, y: shoulder }, { x, y: hip }) > FILLED.trunk,
  );
  // A raised arm would pass for a head.
  const isArm = (x: number): boolean =>
    pose.wrist[side].y < shoulder && Math.abs(x - pose.elbow[side].x) < STANCE * unit;
  if (columns.length * HEAD.step < HEAD.width) return [];
  const x = median(columns);
  const ownFoot = outermost(pose.ankle.left, pose.ankle.right) + outward(side) * STANCE * unit;
  const feet = filled(
    anyone,
    { x: lerp(ownFoot, x, 0.5), y: ankle },
    { x: x + outward(side) * STANCE * unit, y: ankle },
  );
  return feet > FILLED.feet && !isArm(x) ? [x] : [];
};

/** Those who pose beside the person. Where the two touch, they are parted halfway between them. */
export const findCompanions = ({ main, others }: People, person: Framed): Area => {
  const [{ pose, unit, size }, anyone] = [person, unionOf(main, others)];
  const middles = SIDES.flatMap((side) => companionAt(side, main, anyone, person));
  if (middles.length === 0) return emptyArea(size);
  const bones = SIDES.flatMap((side) => [
    [pose.shoulder[side], pose.elbow[side]],
    [pose.elbow[side], pose.knuckle[side]],
    [pose.hip[side], pose.knee[side]],
    [pose.knee[side], pose.toe[side]],
  ]);
  const own = middleOf(pose.hip).x;
  return where(above(resizeMask(anyone, size), RIM), (x, y) =>
    Number(
      middles.some((middle) => Math.abs(x - middle) < Math.abs(x - own)) &&
        bones.every(([from, to]) => nearestOnSegment({ x, y }, from, to).gap > FLESH * unit),
    ),
  );
};

/** The reading takes much of a companion for the person's own clothes, hair and shoes. */
export const withoutCompanions = (person: Framed, companions: Area): Framed => {
  if (!boundsOf(companions)) return person;
  const parts = mapParts(person.parts, (part) => without(part, companions));
  return { ...person, parts, missed: without(person.missed, companions) };
};
