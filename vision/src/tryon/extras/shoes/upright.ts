import { padBox } from "../../../geometry/box";
import { across, add, dot, DOWN, type Point, scale } from "../../../geometry/point";
import { clamp, extentOf, lerp, quantile } from "../../../geometry/scalar";
import { boxPatch, type Patch, smoothStrip, type Span, spanAt } from "../../../geometry/strip";
import { within } from "../../../image/area";
import { pointsIn } from "../../../image/shapes";
import { stripAlong } from "../silhouette";
import type { Cut } from "./cut";
import type { Pictured } from "./pictured";
import { rimOf } from "./rimOf";

/** A shoe's sketch, turned so that its heel is at the top. */
export type Upright = {
  /** The box round it. */
  frame: Patch;
  /** From top to bottom, the rows where the leg goes in, where the ankle is and where the instep starts to fall. */
  levels: Record<"top" | "mouth" | "ankle" | "throat" | "toe", number>;
  rowAt: (y: number) => Span;
  toSketch: (point: Point) => Point;
};

/** In a shoe's widths along its photo: from its heel to the ankle, from a boot's toe to the ankle, and the longest throat. */
const [HEEL_LENGTH, BOOT_FOOT, THROAT] = [0.45, 1.7, 0.45];

/** Its toe ends up `turn` radians to the right of straight down. `girth` is its width in the sketch. */
export const setUpright = (
  { outline, lining, heading, slant }: Pictured,
  turn: number,
  girth: number,
  { front }: Cut,
): Upright => {
  const down = add(scale(heading, Math.cos(turn)), scale(across(heading), -Math.sin(turn)));
  const right = across(down);
  const points = rimOf(outline).map((point) => ({ x: dot(point, right), y: dot(point, down) }));
  const [[first, last], [top, toe]] = [extentOf(points.map(({ x }) => x)), extentOf(points.map(({ y }) => y))];
  const rows = smoothStrip(stripAlong(points, DOWN), 3);

  const opening = pointsIn(within(lining, outline))
    .map((point) => dot(point, down))
    .filter((y) => y < lerp(top, toe, 0.55));
  const lip = quantile([top + 1, ...opening], 0.97);
  // Seen from behind, the back of the heel lies above the opening.
  const pastHeel = Math.max(top + HEEL_LENGTH * girth, quantile([top, ...opening], 0.3));
  const ankle =
    front === "shaft" ? Math.max(lerp(lip, toe, 0.15), toe - BOOT_FOOT * girth * Math.cos(slant)) : pastHeel;
  const throat = front === "shaft" ? ankle : clamp(lip - 0.1 * girth, ankle, ankle + THROAT * girth);
  return {
    frame: boxPatch(padBox({ left: first, top, width: last - first, height: toe - top }, 2)),
    levels: { top, mouth: front === "shaft" ? lip : ankle, ankle, throat, toe },
    rowAt: (y) => spanAt(rows, clamp((y - top) / (toe - top))),
    toSketch: ({ x, y }) => add(scale(right, x), scale(down, y)),
  };
};
