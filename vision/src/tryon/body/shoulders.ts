import { march } from "../../geometry/path";
import {
  across,
  between,
  bothSides,
  direction,
  DOWN,
  outward,
  type Point,
  scale,
  type Side,
  SIDES,
  step,
} from "../../geometry/point";
import { clamp, lerp, mean } from "../../geometry/scalar";
import { middleOf, type Span, widthOf } from "../../geometry/strip";
import { without } from "../../image/area";
import { isInside, sampleMask } from "../../image/mask";
import type { Pose } from "../../person/person";
import type { Figure, Subject } from "./figure";
import type { Framed } from "./frame";
import { belowJawOf, cheeksOf, middleOfHead } from "./head/jaw";

/** On a middling build, as the body and as the width of the face have it. */
const NECK_RADIUS = { inUnits: 0.104, inFaces: 0.39 };
/** In units. */
const NECK_TOP_BELOW_EARS = 0.05;
/** The base of the neck is about level with the chin, within these heights above the shoulders. */
const NECK_BASE = { least: 0.125, most: 0.24, belowChin: 0.006 };
const PADDING = 0.016;
/** How far shoulders at ease drop from one to the other, as a share of their width. */
const STEEPEST = 0.07;
/** The medians of people in street photos who wear no jacket, and the width under which they are turned. */
const SHOULDERS = { width: 0.6, brawny: 0.7, turned: 0.56, belowEars: 0.41, belowChin: 0.22 };

const shoulderLine = (pose: Pose): Point => direction(pose.shoulder.left, pose.shoulder.right);

/** The pose finds the shoulders of a jacket or a scarf, which are wider and higher than the ones in it. */
export const unpadShoulders = ({ pose, parts, jaw, unit, brawn }: Subject): Pose => {
  const throat = between(middleOf(pose.shoulder), jaw.chin);
  const inScarf = sampleMask(parts.neckwear, throat.x, throat.y);
  const broad = widthOf(pose.shoulder) / unit - lerp(SHOULDERS.width, SHOULDERS.brawny, brawn);
  const usual = mean([middleOf(pose.ear).y + SHOULDERS.belowEars * unit, jaw.chin.y + SHOULDERS.belowChin * unit]);
  const hunched = (usual - middleOf(pose.shoulder).y) / unit;
  const tilt = pose.shoulder.right.y - pose.shoulder.left.y;
  // An arm that was lifted hitched its shoulder up, and may not stay so.
  const hitch = Math.max(0, Math.abs(tilt) - STEEPEST * widthOf(pose.shoulder));
  // A garment is always seen from the front, and would hang off turned shoulders as off a bottle.
  const squaring = 0.25 * Math.max(0, SHOULDERS.turned * unit - widthOf(pose.shoulder));
  const shoulder = bothSides((side) => {
    const joint = pose.shoulder[side];
    const padded = unit * Math.max(inScarf, sampleMask(parts.outer, joint.x, joint.y));
    const isClothed = !isInside(parts.skin)(joint.x, joint.y);
    const isHigher = outward(side) * tilt < 0;
    const padding = {
      x: PADDING + clamp(0.25 * broad, -PADDING, 0.03),
      y: PADDING + clamp(0.6 * hunched, -0.03, 0.03),
    };
    const eased = isClothed ? { x: squaring, y: (isHigher ? 0.55 : -0.3) * hitch } : { x: 0, y: 0 };
    return {
      ...joint,
      x: joint.x + outward(side) * (eased.x - padded * padding.x),
      y: joint.y + eased.y + padded * padding.y,
    };
  });
  return { ...pose, shoulder };
};

export const measureNeck = (person: Subject, build: number): Figure["neck"] => {
  const [{ pose, parts, jaw, unit }, cheeks] = [person, cheeksOf(person)];
  const along = shoulderLine(pose);
  const toChin = (middleOf(pose.shoulder).y - jaw.chin.y) / unit;
  const height = clamp(toChin - NECK_BASE.belowChin, NECK_BASE.least, NECK_BASE.most);
  const foot = step(middleOf(pose.shoulder), across(along), height * unit);
  // However the head is turned or tilted, the neck enters it between the ears, behind the jaw.
  const ears = { ...middleOf(pose.ear), x: middleOfHead(person) };
  const head = step(ears, direction(ears, foot), NECK_TOP_BELOW_EARS * unit);
  foot.x = lerp(foot.x, head.x, 0.35);
  let radius = lerp(1, build, 0.75) * lerp(NECK_RADIUS.inUnits * unit, NECK_RADIUS.inFaces * widthOf(cheeks), 0.4);

  const underChin = { x: lerp(head.x, foot.x, 0.75), y: jaw.chin.y };
  const isNeck = isInside(without(parts.skin, parts.arms));
  const bare = bothSides((side) =>
    step(underChin, along, outward(side) * march(underChin, scale(along, outward(side)), 2 * radius, isNeck)),
  );
  // Skin that ends at a collar is only as much of the neck as shows.
  const isCollared = SIDES.some((side) => {
    const { x, y } = step(bare[side], along, outward(side) * 0.015 * unit);
    return [parts.top, parts.outer, parts.dress, parts.neckwear].some((part) => isInside(part)(x, y));
  });
  if (widthOf(bare) / 2 > (isCollared ? 0.92 : 0.75) * radius && widthOf(bare) / 2 < 1.3 * radius) {
    radius = lerp(radius, widthOf(bare) / 2, 0.8);
    foot.x += middleOf(bare).x - underChin.x;
  }
  // A long neck goes on down to where the silhouette widens into the shoulders.
  const isClear = (x: number, y: number): boolean => !isInside(parts.whole)(x, y);
  const drops = SIDES.map((side) =>
    march(step(foot, along, outward(side) * (radius + 0.03 * unit)), DOWN, 0.06 * unit, isClear),
  );
  foot.y += mean(drops);
  const belowJaw = belowJawOf(person);
  const overhang = bothSides((side) => {
    const [out, inward] = [1, -1].map((way) => scale(along, way * outward(side)));
    const [high, low] = [0.5, 0.7].map((share) => step(between(head, foot, share), out, radius));
    // The paint has to meet as much of the neck as shows under the ear, and no collar is narrower than the neck in it.
    const wider = march(high, out, 0.3 * radius, isNeck);
    return march(low, inward, 0.4 * radius, isClear) - (belowJaw(step(high, out, wider)) > 0 ? 0.7 * wider : 0);
  });
  const spanAround = (centre: Point, reach: number, yielding: number): Span =>
    bothSides((side) => step(centre, along, outward(side) * (reach - yielding * overhang[side])));
  return { top: spanAround(head, 0.94 * radius, 1.3), base: spanAround(foot, 1.1 * radius, 0.8) };
};

/** `radius` is that of the top of the arm. The silhouette is believed where it is skin rather than padding. */
export const measureShoulderTip = ({ pose, parts }: Framed, side: Side, radius: number): Point => {
  const joint = pose.shoulder[side];
  const along = shoulderLine(pose);
  const upAndOut = direction(joint, step(step(joint, across(along), 1), along, 0.42 * outward(side)));
  const toEdge = march(joint, upAndOut, 2 * radius, isInside(parts.whole));
  const isBare = isInside(parts.skin)(joint.x + outward(side) * 0.5 * radius, joint.y - 0.3 * radius);
  return step(joint, upAndOut, clamp(toEdge, 0.7 * radius, (isBare ? 1.15 : 0.94) * radius));
};
