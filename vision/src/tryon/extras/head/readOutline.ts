import { centreOf, type Point } from "../../../geometry/point";
import { evenly, indexOfLargest, offCentre } from "../../../geometry/scalar";
import { spanAt } from "../../../geometry/strip";
import type { Mask } from "../../../image/mask";
import { pointsIn } from "../../../image/shapes";
import type { Prop } from "../prop";
import { lowerEdge, rowSpans, symmetryAbout, symmetryOf } from "../silhouette";

/** How far down a hat's photo its crown is measured, which is above any brim. */
const CROWN = 0.3;
/** As shares of the photo's width: the most room behind a side-on cap's crown, and how much more its visor takes. */
const SIDE_ON = { back: 0.11, visor: 0.14 };
/** The share of a hat that its mirror image covers, when nothing sticks out on one side: upright, and at its best slant. */
const EVEN = { upright: 0.9, askew: 0.92 };
/** In radians: the most that a hat lies askew in its photo. */
const MOST_SLANT = 0.8;
/** As shares of its width: a hem dips in the middle by an amount between these. A visor arches or hangs further. */
const HEM_DIP = { least: -0.03, most: 0.11 };
/** A hat with a brim all round is at most this high, and has this much room on each side of its crown, for its width. */
const BRIMMED = { aspect: 0.69, room: 0.13 };

/** The line that mirrors a hat best, the more upright the better. `symmetry` is the most that any line gives. */
export const findMirrorLine = (mask: Mask): { along: Point; symmetry: number } => {
  const some = pointsIn(mask).filter((_, at) => at % 13 === 0);
  const headings = evenly(17, (t) => ({
    x: Math.sin(MOST_SLANT * offCentre(t)),
    y: Math.cos(MOST_SLANT * offCentre(t)),
  }));
  const symmetries = headings.map((along) => symmetryAbout(mask, some, centreOf(some), along));
  const best = indexOfLargest(symmetries.map((symmetry, at) => symmetry + 0.15 * headings[at].y));
  return { along: headings[best], symmetry: Math.max(...symmetries) };
};

/** The room on either side of the crown as shares of the photo's width, the lesser first. */
const besideCrown = (mask: Mask): number[] => {
  const { left, right } = spanAt(rowSpans(mask), CROWN);
  return [left.x / mask.width, 1 - right.x / mask.width].sort((a, b) => a - b);
};

export const hasVisorAside = ({ mask, view }: Prop): boolean => {
  const [back, front] = besideCrown(mask);
  return (
    view === "side" && back < SIDE_ON.back && front - back > SIDE_ON.visor && findMirrorLine(mask).symmetry < EVEN.askew
  );
};

/** From above there is no telling, since a visor only rounds off the crown. */
export const showsNoVisor = ({ mask, view }: Prop): boolean => {
  const hem = lowerEdge(mask, 0.1 * mask.width, 0.9 * mask.width);
  const dip = (hem(0.5) - (hem(0) + hem(1)) / 2) / mask.width;
  return view !== "above" && dip > HEM_DIP.least && dip < HEM_DIP.most && symmetryOf(mask) > EVEN.upright;
};

export const hasBrimAllRound = (mask: Mask): boolean =>
  mask.height < BRIMMED.aspect * mask.width && besideCrown(mask)[0] > BRIMMED.room;
