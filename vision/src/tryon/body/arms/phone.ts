import { SIDES } from "../../../geometry/point";
import { unionOf, where, without } from "../../../image/area";
import { grow, shrink } from "../../../image/distance";
import { keepRegions } from "../../../image/regions";
import { chinOf } from "../figure";
import { type Framed, mapParts } from "../frame";

/** In units: half the widest hole in a phone, and how far under the chin the shoulders start. */
const [HOLE, NECK] = [0.12, 0.06];
/** In units under the shoulders: whatever reaches this far is worn. */
const TRUNK = 0.4;
/** In square units: less face and hair than this is a phone's dark rim. */
const LEAST_HEAD = 0.01;
/** In pixels: what is joined to the head by less than twice this only touches it. */
const BRIDGE = 4;

/**
 * Makes one solid piece of a raised hand and the phone in it. A patterned case passes for a hat or a bag in places, and
 * a grey one for the wall.
 */
export const withWholePhone = (person: Framed): Framed => {
  const { parts, pose, unit } = person;
  const shoulders = chinOf(pose).y + NECK * unit;
  if (SIDES.every((side) => pose.knuckle[side].y > pose.shoulder[side].y)) return person;

  const own = unionOf(without(parts.skin, parts.arms), parts.hair, parts.glasses);
  const lumps = shrink(unionOf(own, parts.head), BRIDGE);
  const head = grow(
    keepRegions(lumps, (_, area) => area > LEAST_HEAD * unit ** 2, own),
    BRIDGE,
  );
  // A coat's shoulder can rise beside the hand, but it goes on far below it.
  const worn = keepRegions(
    unionOf(parts.top, parts.outer, parts.dress),
    ({ box }) => box.top + box.height > shoulders + TRUNK * unit,
  );
  const held = where(without(parts.whole, grow(unionOf(head, worn), 2)), (_x, y) => Number(y < shoulders));
  const inHand = keepRegions(held, ({ area }, onArm) => onArm > area / 2, parts.arms);
  const solid = without(shrink(grow(inHand, HOLE * unit), HOLE * unit), head);
  const rest = mapParts(parts, (part) => without(part, solid));
  const [arms, skin, whole] = [parts.arms, parts.skin, parts.whole].map((part) => unionOf(part, without(solid, part)));
  return { ...person, parts: { ...rest, arms, skin, whole } };
};
