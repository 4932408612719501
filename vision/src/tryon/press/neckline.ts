import type { UpperAnatomy } from "../../anatomy/anatomy";
import { march } from "../../geometry/path";
import { between, DOWN } from "../../geometry/point";
import { evenly, smoothStep } from "../../geometry/scalar";
import { dropSpikes, seriesAt, smoothSeries, tautOver } from "../../geometry/series";
import { middleOf, widthOf } from "../../geometry/strip";
import { maskFrom } from "../../image/mask";
import { isFront, type Torso } from "./torso";

const COLUMNS = 41;
/** As a share of the chest's width: cloth that juts less far than this into a neckline is its own trim. */
const LEAST_JUT = 0.025;
/** As a share of the chest's width: what stands higher above the neck is a collar or a hood. */
const LOWEST_COLLAR = 0.035;

/** What juts into a neckline without a collar is the back seen through it, such as a racer's strap. This counts it as inside. */
export const clearNeckline = (torso: Torso, anatomy: UpperAnatomy): Torso => {
  const { neck, armpit, isStrapless } = anatomy;
  if (isStrapless || Math.min(neck.left.y, neck.right.y) > LOWEST_COLLAR * widthOf(armpit)) return torso;
  const depths = evenly(COLUMNS, (t) => between(neck.left, neck.right, t)).map(
    (top) => top.y + march(top, DOWN, middleOf(armpit).y - top.y, (x, y) => !isFront(torso, x, y)),
  );
  // Beside a thin strap, a column can fall through the armhole.
  const edge = dropSpikes(depths, 2).with(0, neck.left.y).with(-1, neck.right.y);
  const bowl = smoothSeries(tautOver(edge), 2);
  const jut = Math.max(...bowl.map((depth, at) => depth - edge[at]));
  if (jut < LEAST_JUT * widthOf(armpit) || Math.max(...edge) > middleOf(armpit).y - 1) return torso;

  const { raster, inside, throat } = torso;
  const zoom = raster.width / inside.width;
  return {
    raster,
    inside: maskFrom(inside, (index, x, y) => {
      const t = ((x + 0.5) * zoom - neck.left.x) / (neck.right.x - neck.left.x);
      return Math.max(inside.data[index], t > 0 && t < 1 ? smoothStep(-1, 1, seriesAt(bowl, t) / zoom - y) : 0);
    }),
    throat: { x: throat.x, y: Math.max(throat.y, ...bowl) },
  };
};
