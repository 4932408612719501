import { type Path, pathLength } from "../../geometry/path";
import { between, direction, distance, outward, type Point, type Side, SIDES, step } from "../../geometry/point";
import { arch, evenly, lerp, smoothStep, toAndFro } from "../../geometry/scalar";
import { middleOf, outwardShare, patchOf, type Span, spanOf, upFrom } from "../../geometry/strip";
import type { Figure } from "../body/figure";
import type { Texture } from "../draw/panel";
import type { ClothPanel } from "./draped";
import { shadowAlong, stitch } from "./stitching";
import type { Yoke } from "./yoke";

/** Cloth that is folded back along `fold`, and lies on the chest as far as its `edge`. The two have as many points. */
type Flap = { fold: Path; edge: Path };

type Place = [aside: number, down: number];

/** In units from where a collar's fold ends: its point, on a fastened piece and on an open one. */
const POINT: Record<"fastened" | "open", Place> = { fastened: [0.105, 0.075], open: [0.115, 0.085] };
/** In units: how thick a fold is. */
const FOLD = 0.022;
/** In units: how far down the fold the collar meets the lapel, and from there the corner of each and the notch between them. */
const GORGE = { down: 0.18, collar: [0.14, -0.025], notch: [0.075, 0.025], lapel: [0.155, 0.065] } as const;
/** In units: how wide the cloth that collars are cut from would be worn. */
const CLOTH_WIDTH = 0.24;
const POINTS = 9;

/** A line that bows out to one side by a share of its length. */
const bowed = (from: Point, to: Point, side: Side, share: number): Point[] =>
  evenly(POINTS, (t) =>
    step(between(from, to, t), upFrom({ left: from, right: to }), outward(side) * share * arch(t) * distance(from, to)),
  );

const placer =
  ({ neck, unit }: Figure, side: Side) =>
  (from: Point, [aside, down]: Readonly<Place>): Point =>
    step(step(from, direction(middleOf(neck.base), neck.base[side]), aside * unit), upFrom(neck.base), -down * unit);

/** From behind the neck, over the shoulder and down to its `point`. */
const leafOf = ({ rim, neck }: Yoke, figure: Figure, side: Side, fold: Path, point: Point): Flap => {
  const at = placer(figure, side);
  const foot = at(neck[side], [0.012, 0]);
  return {
    fold,
    edge: [
      ...evenly(4, (t) => between(at(rim[side], [FOLD, 0]), foot, t)),
      ...evenly(POINTS - 3, (t) => between(foot, point, t)).slice(1),
    ],
  };
};

const sew = (
  { fold, edge }: Flap,
  side: Side,
  texture: Texture,
  unit: number,
): Record<"under" | "over", ClothPanel[]> => {
  const { width, height } = texture.raster;
  const density = width / (CLOTH_WIDTH * unit);
  const target = patchOf(edge.map((point, row) => spanOf(side, point, fold[row])));
  const grain = { left: fold[0], right: fold[fold.length - 1] };
  const [along, up] = [direction(grain.left, grain.right), upFrom(grain)];
  const end = [edge[edge.length - 1], grain.right];
  const ends = [[fold[0], edge[0]], end].filter((line) => pathLength(line) > 2 * FOLD * unit);
  return {
    under: [edge.slice(ends.includes(end) ? 3 : 0), ...ends].map((line) => shadowAlong(line, side, unit)),
    over: [
      {
        texture,
        target,
        source: (u, v) => {
          const { x, y } = target(u, v);
          const [dx, dy] = [x - grain.left.x, y - grain.left.y];
          return {
            x: width * toAndFro(0.15 + (outward(side) * density * (dx * up.x + dy * up.y)) / width),
            y: height * toAndFro((density * (dx * along.x + dy * along.y)) / height),
          };
        },
        turn: (u, v) => outward(side) * (lerp(-0.5, 0.25, smoothStep(0, 0.35, outwardShare(side, u))) + 0.3 * (1 - v)),
        exposure: (u) => lerp(1.14, 1.04, outwardShare(side, u)),
      },
      ...[edge, ...ends].map((line) => stitch("edge", line)),
    ],
  };
};

/** A collar lies in its photo as it fell. This cuts it anew, alike on both sides, down to the `ends` of its fold. */
export const foldCollar = (
  yoke: Yoke,
  ends: Span,
  hasLapels: boolean,
  texture: Texture,
  figure: Figure,
): ClothPanel[] => {
  const isOpen = distance(ends.left, ends.right) > 0.05 * figure.unit;
  const sewn = SIDES.flatMap((side) => {
    const at = placer(figure, side);
    const top = at(yoke.rim[side], [-0.008, -0.004]);
    const flaps = (): Flap[] => {
      if (!hasLapels)
        return [
          leafOf(
            yoke,
            figure,
            side,
            bowed(top, ends[side], side, isOpen ? 0.03 : 0.08),
            at(ends[side], POINT[isOpen ? "open" : "fastened"]),
          ),
        ];
      const gorge = step(
        top,
        direction(top, isOpen ? at(ends[side], [0.06, 0]) : yoke.throat),
        GORGE.down * figure.unit,
      );
      const [collar, notch, corner] = [GORGE.collar, GORGE.notch, GORGE.lapel].map((place) => at(gorge, place));
      return [
        leafOf(yoke, figure, side, bowed(top, between(collar, notch, 2.2), side, 0), collar),
        { fold: bowed(gorge, ends[side], side, isOpen ? 0.01 : -0.08), edge: bowed(corner, ends[side], side, 0.035) },
      ];
    };
    return flaps().map((flap) => sew(flap, side, texture, figure.unit));
  });
  return [...sewn.flatMap(({ under }) => under), ...sewn.flatMap(({ over }) => over)];
};
