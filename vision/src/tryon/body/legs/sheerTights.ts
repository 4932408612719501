import { nearestOnSegment } from "../../../geometry/path";
import { between, bothSides, type Point } from "../../../geometry/point";
import { middleOf } from "../../../geometry/strip";
import { type Area, boxOf, emptyArea, where, without } from "../../../image/area";
import { grow, shrink } from "../../../image/distance";
import { areaOf, cropMask, maskFrom } from "../../../image/mask";
import { keepRegions } from "../../../image/regions";
import type { Framed } from "../frame";

/** In units: how high an ankle peeps from under a hem. */
const PEEP = 0.3;
/** In square units: less than this of a bare leg is read as both skin and cloth. */
const IN_DOUBT = 0.004;
/** In pixels: half the soft edge of a hem that is clearly read. */
const SOFT_EDGE = 4;
/** The least odds that are worth a doubt. */
const FAINT = 0.1;

/**
 * Sheer tights are read partly as skin and partly as cloth, and those patches would stain a painted leg. Gives all the
 * skin of such legs down to the ankles, and nothing of bare ones.
 */
export const findSheerTights = ({ parts, pose, unit }: Framed): Area => {
  const overAnkle = (point: Point): number => {
    const gaps = bothSides((side) => nearestOnSegment(point, pose.knee[side], pose.ankle[side]).gap);
    return pose.ankle[gaps.left < gaps.right ? "left" : "right"].y - point.y;
  };
  const hips = middleOf(pose.hip);
  // Any higher, it could be a hand.
  const midThigh = between(hips, middleOf(pose.knee), 0.5).y;
  const skin = where(without(parts.skin, parts.arms), (_x, y) => Number(y > hips.y));
  const onLegs = where(skin, (x, y) => Number(y > midThigh && overAnkle({ x, y }) > PEEP * unit));
  const [bare, clad] = [onLegs, parts.bottom].map((area) => cropMask(area, boxOf(parts.bottom)));
  const doubtful = maskFrom(bare, (at) => Number(Math.min(bare.data[at], clad.data[at]) > FAINT));
  if (areaOf(shrink(doubtful, SOFT_EDGE)) < IN_DOUBT * unit ** 2) return emptyArea(skin);

  const handsAndAnkles = keepRegions(skin, (_region, onLeg) => onLeg < 1, onLegs);
  return where(without(skin, grow(handsAndAnkles, SOFT_EDGE)), (x, y) => Number(overAnkle({ x, y }) > 0));
};
