import { across, centreOf, dot, DOWN, type Point, scale, step } from "../../../geometry/point";
import { evenly, extentOf, indexOfLargest, mean, offCentre } from "../../../geometry/scalar";
import { grow, shrink } from "../../../image/distance";
import { areaOf, isInside, maskFrom } from "../../../image/mask";
import { pointsIn } from "../../../image/shapes";
import type { Prop } from "../prop";
import { lengthwise, symmetryAbout } from "../silhouette";

/** In radians: the most that a hat lies askew in a photo from near its own level, and from above. */
const MOST_SLANT = { level: 0.8, above: 1.4 };
/** The symmetry that a line must gain to be preferred, were it to lie flat. */
const UPRIGHT_BIAS = 0.15;
/** In the sketch's pixels: half the width of a cord or a tag. */
const CORD = 3;
/** One pixel in so many is enough to judge its symmetry. */
const STRIDE = 13;

/** A hat whose `mask` is stood upright and has no cords. `symmetry` is the share of it that its mirror image covers. */
export type HatPhoto = Prop & { symmetry: number; toPhoto: (point: Point) => Point };

export const levelHat = (prop: Prop): HatPhoto => {
  const whole = prop.mask;
  const stout = grow(shrink(whole, CORD), CORD);
  const photo = areaOf(stout) > areaOf(whole) / 2 ? stout : whole;
  const points = pointsIn(photo);
  const some = points.filter((_, at) => at % STRIDE === 0);
  const middle = centreOf(some);
  const isFromAbove = prop.view === "above";
  const slant = MOST_SLANT[isFromAbove ? "above" : "level"];
  const headings = evenly(41, (t) => ({ x: Math.sin(slant * offCentre(t)), y: Math.cos(slant * offCentre(t)) }));
  const symmetries = headings.map((along) => symmetryAbout(photo, some, middle, along));
  // From above, a cap mirrors itself across its length nearly as well as along it.
  const likeliest = isFromAbove ? [DOWN, lengthwise(some)] : [DOWN];
  const best = indexOfLargest(
    symmetries.map(
      (symmetry, at) => symmetry + UPRIGHT_BIAS * mean(likeliest.map((way) => Math.abs(dot(headings[at], way)))),
    ),
  );
  const [rightward, down] = [across(headings[best]), headings[best]];
  const [[left, right], [top, bottom]] = [rightward, down].map((way) =>
    extentOf(points.map((point) => dot(point, way))),
  );
  const toPhoto = ({ x, y }: Point): Point => step(scale(rightward, left + x), down, top + y);
  const holds = isInside(photo);
  const mask = maskFrom({ width: Math.floor(right - left) + 1, height: Math.floor(bottom - top) + 1 }, (_, x, y) => {
    const point = toPhoto({ x, y });
    return Number(holds(point.x, point.y));
  });
  return { ...prop, mask, symmetry: symmetries[best], toPhoto };
};
