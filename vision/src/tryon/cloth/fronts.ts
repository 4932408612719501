import type { UpperAnatomy } from "../../anatomy/anatomy";
import { byRow } from "../../geometry/byRow";
import { noise } from "../../geometry/noise";
import { bothSides, distance, outward, type Side, SIDES } from "../../geometry/point";
import { clamp, evenly, lerp, smoothStep } from "../../geometry/scalar";
import { dropSpikes, type Profile, profileAt, seriesAt, smoothSeries } from "../../geometry/series";
import { middleOf, widthOf } from "../../geometry/strip";
import type { Figure } from "../body/figure";
import type { Field, Panel } from "../draw/panel";
import type { Clothing } from "./clothing";
import type { Form } from "./draped";
import { frontOf } from "./flat";
import { foldSeed } from "./folds";
import type { Yoke } from "./yoke";

/** In units past the side of the neck: where each front of an open outer hangs, at each depth below the neck. */
const OPENING: Profile = [
  [-0.1, -0.015],
  [0.08, 0.028],
  [0.42, 0],
  [1.1, 0.07],
  [2, 0.09],
];
const ROWS = 64;
/** As a share of the flat width: how far a gap is followed. */
const WIDEST_GAP = 0.22;
/** As a share of the flat width: how far a closed front laps over the middle. */
const OVERLAP = 0.006;
/** In units: how far the fronts of a blazer curve away, and from how high above its hem. */
const CUTAWAY = { width: 0.07, height: 0.3 };
/** In units below the neck: where a collar ends. From there a gap narrows by at most `TAPER` of the flat width in a unit. */
const COLLAR_DEPTH = 0.14;
const TAPER = 0.4;
/** In units: how far the edge of a front wavers, how far its loose corner drops, and the most of its inside that shows. */
const EDGE = { waver: 0.026, drop: 0.035, facing: 0.024 };
const FACING_LIGHT = 0.5;
/** The light on the rolled edge of a front, and in the seam beside it, so many units in. */
const ROLLED: Profile = [
  [0, 0.85],
  [0.013, 1.14],
  [0.032, 0.92],
  [0.05, 1],
];

/** How far from the middle a front of an open outer hangs, so many units below the neck. */
export const openingAt = ({ neck, unit }: Figure, depth: number): number =>
  widthOf(neck.base) / 2 + profileAt(OPENING, depth) * unit;

/** For each row, the share of the flat width by which a front stands off the middle in its photo. */
const gapsOf = ({ source }: Panel, piece: Clothing<UpperAnatomy>, side: Side): number[] => {
  const isFront = frontOf(piece);
  const offsets = evenly(30, (t) => t * WIDEST_GAP);
  const gaps = evenly(
    ROWS,
    (v) =>
      offsets.find((offset) => {
        const { x, y } = source(0.5 + outward(side) * offset, Math.min(v, 0.9));
        return isFront(x, y);
      }) ?? WIDEST_GAP,
  );
  return dropSpikes(gaps, 2);
};

/** Where a gap stops short on the chest, the rest of its lining was missed. This runs it on to a point. */
const tapered = (gaps: number[], belowNeck: number[]): number[] =>
  gaps.map((gap, row) =>
    Math.max(
      gap,
      ...gaps
        .slice(0, row)
        .map((above, at) => (belowNeck[at] > COLLAR_DEPTH ? above - TAPER * (belowNeck[row] - belowNeck[at]) : 0)),
    ),
  );

/** Parts the two fronts of an outer, or draws them together. Their edges hang in clean lines, however far apart they lay. */
export const partFronts = (
  closed: Required<Panel>,
  yoke: Yoke,
  piece: Clothing<UpperAnatomy>,
  { figure, fit }: Form,
): Panel[] => {
  const { unit } = figure;
  const middles = evenly(ROWS, (v) => closed.target(0.5, v));
  const belowNeck = middles.map(({ y }) => (y - middleOf(figure.neck.base).y) / unit);
  const rowsInUnit = ROWS / (belowNeck[ROWS - 1] - belowNeck[0]);
  // How wide the flat cloth would be at the scale of its middle. Edges, gaps and shifts are shares of this.
  const widths = evenly(ROWS, (v) => distance(closed.target(0.35, v), closed.target(0.65, v)) / 0.3);
  const neckline: Profile = yoke.edge.slice(0, (yoke.edge.length + 1) / 2).map((left, at) => {
    const span = { left, right: yoke.edge[yoke.edge.length - 1 - at] };
    return [middleOf(span).y, widthOf(span) / 2];
  });
  const waverAt = (depth: number, side: Side): number => {
    const phase = foldSeed(piece, fit) + 1.1 * outward(side);
    return smoothStep(0, 0.3, depth) * (0.6 * Math.sin(5.2 * depth + phase) + 0.5 * noise(5 * depth, phase));
  };
  const cutAwayAt = (depth: number): number =>
    piece.facts.kind === "blazer"
      ? CUTAWAY.width * clamp(1 - (belowNeck[ROWS - 1] - depth) / CUTAWAY.height) ** 2.5
      : 0;
  const edges = bothSides((side) =>
    smoothSeries(
      belowNeck.map(
        (depth) => openingAt(figure, depth) + unit * (EDGE.waver * waverAt(depth, side) + cutAwayAt(depth)),
      ),
      0.05 * rowsInUnit,
    ).map((edge, row) => (fit.isOpen ? edge / widths[row] : -OVERLAP)),
  );
  const shifts = bothSides((side) => {
    const wanted = tapered(gapsOf(closed, piece, side), belowNeck).map((gap, row) => {
      const shift = Math.max(edges[side][row], profileAt(neckline, middles[row].y) / widths[row]) - 1.1 * gap;
      // The top of a collar stays against the neck.
      return shift * (shift > 0 ? smoothStep(-0.1, 0.16, belowNeck[row]) : smoothStep(0.05, 0.35, belowNeck[row]));
    });
    return smoothSeries(wanted, 0.08 * rowsInUnit);
  });
  if (!fit.isOpen && [...shifts.left, ...shifts.right].every((shift) => shift > -0.02)) return [closed];

  return SIDES.flatMap((side) => {
    const aside = (u: number): number => (side === "left" ? 1 - u : u);
    const wornU: Field = (u, v) => 0.5 + outward(side) * lerp(seriesAt(edges[side], v), 0.5, aside(u));
    // On the shoulders the cloth bunches by the collar. Lower down it slides round to the sides, and lapels keep their width.
    const flatU = byRow((v) => {
      const [shift, sliding] = [
        outward(side) * seriesAt(shifts[side], v),
        smoothStep(-0.1, 0.5, seriesAt(belowNeck, v)),
      ];
      return (u) => wornU(u, v) - shift * (1 - aside(u)) * (1 + sliding * aside(u));
    });
    const drop = fit.isOpen ? EDGE.drop * unit : 0;
    const front: Required<Panel> = {
      source: (u, v) => closed.source(flatU(u, v), v),
      target: (u, v) => {
        const { x, y } = closed.target(wornU(u, v), v);
        return { x, y: y + drop * v * v * (1 - aside(u)) };
      },
      turn: (u, v) => closed.turn(wornU(u, v), v),
      relief: (u, v) => closed.relief(wornU(u, v), v),
      exposure: (u, v) =>
        closed.exposure(u, v) * (fit.isOpen ? profileAt(ROLLED, (0.4 * aside(u) * seriesAt(widths, v)) / unit) : 1),
      opacity: (u, v) => closed.opacity(wornU(u, v), v),
    };
    if (!fit.isOpen) return [front];

    // A front curls away from the body here and there, and shows its inside.
    const [edge, inside] = [aside(0), aside(0.3)];
    const facing: Panel = {
      source: (_u, v) => front.source(inside, 0.99 * v),
      target: (u, v) => {
        const [{ x, y }, depth] = [front.target(edge, 0.99 * v), seriesAt(belowNeck, v)];
        const shown = EDGE.facing * unit * smoothStep(0, 0.2, depth) * (0.55 + 0.6 * waverAt(depth, side));
        return { x: x - outward(side) * lerp(shown, -3, aside(u)), y };
      },
      exposure: () => FACING_LIGHT,
      opacity: (_u, v) => front.opacity(edge, v),
    };
    return [facing, front];
  });
};
