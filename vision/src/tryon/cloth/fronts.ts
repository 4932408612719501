import type { UpperAnatomy } from "../../anatomy/anatomy";
import { noise } from "../../geometry/noise";
import type { Path } from "../../geometry/path";
import { bothSides, distance, DOWN, outward, type Side, SIDES, step } from "../../geometry/point";
import { clamp, evenly, lerp, smoothStep } from "../../geometry/scalar";
import { type Profile, profileAt, seriesAt, smoothSeries } from "../../geometry/series";
import { joinEdges, middleOf, outwardShare, type Patch, type Span, widthOf } from "../../geometry/strip";
import type { Figure } from "../body/figure";
import type { Field, Panel } from "../draw/panel";
import type { Clothing } from "./clothing";
import type { Form } from "./draped";
import { foldSeed } from "./folds";

/** An outer as it would hang if it were of one piece, measured row by row. */
type Coat = {
  closed: Required<Panel>;
  piece: Clothing<UpperAnatomy>;
  form: Form;
  /** In units. */
  belowNeck: number[];
  /** How wide the flat cloth would be at the scale of its middle. Edges and shifts are shares of this. */
  widths: number[];
};

/** In units past the side of the neck: where each front of an open outer hangs, at each depth below the neck. */
const OPENING: Profile = [
  [-0.1, -0.015],
  [0.08, 0.028],
  [0.42, 0],
  [1.1, 0.07],
  [2, 0.09],
];
/** The same for fronts with lapels, which come together toward their button. */
const LAPELLED: Profile = [
  [-0.1, 0],
  [0.1, 0.02],
  [0.6, -0.025],
  [1.1, 0.02],
  [2, 0.06],
];
/** The same for a suit with legs, which is unzipped to its waist. */
const UNZIPPED: Profile = [...OPENING.slice(0, 3), [0.75, -0.13]];
/** In units below the neck: where the fold of a collar ends on an open front, and that of a lapel. */
const FOLD_END = { collar: 0.1, lapel: 0.62 };
const ROWS = 64;
/** As a share of the flat width: how far a closed front laps over the middle. */
const OVERLAP = 0.006;
/** In units: how far the fronts of a blazer curve away, and from how high above its hem. */
const CUTAWAY = { width: 0.07, height: 0.3 };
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
export const openingAt = ({ neck, unit }: Figure, depth: number, opening = OPENING): number =>
  widthOf(neck.base) / 2 + profileAt(opening, depth) * unit;

/** From about -1 to 1. No front hangs quite straight. */
const waverAt = ({ piece, form }: Coat, side: Side, depth: number): number => {
  const phase = foldSeed(piece, form.fit) + 1.1 * outward(side);
  return smoothStep(0, 0.3, depth) * (0.6 * Math.sin(5.2 * depth + phase) + 0.5 * noise(5 * depth, phase));
};

const smoothOver = (units: number, series: number[], { belowNeck }: Coat): number[] =>
  smoothSeries(series, (units * ROWS) / (belowNeck[ROWS - 1] - belowNeck[0]));

const openEdges = (coat: Coat, side: Side): number[] => {
  const {
    piece,
    form: { figure },
    belowNeck,
    widths,
  } = coat;
  const hasLapels = piece.anatomy.neckStyle === "lapels";
  const opening = piece.anatomy.trousers ? UNZIPPED : hasLapels ? LAPELLED : OPENING;
  const cutaway = piece.facts.kind === "blazer" ? CUTAWAY.width : 0;
  const edges = belowNeck.map((depth) => {
    const curve = cutaway * clamp(1 - (belowNeck[ROWS - 1] - depth) / CUTAWAY.height) ** 2.5;
    const waver = EDGE.waver * waverAt(coat, side, depth) * (hasLapels ? smoothStep(0.5, 1.5, depth) : 1);
    return openingAt(figure, depth, opening) + figure.unit * (waver + curve);
  });
  return smoothOver(0.05, edges, coat).map((edge, row) => edge / widths[row]);
};

/** Buttoned lapels leave a V, which goes lower than any neckline. */
const buttonedEdges = ({ form: { figure }, belowNeck, widths }: Coat): number[] =>
  belowNeck.map((depth, row) => (openingAt(figure, 0) * clamp(1 - depth / FOLD_END.lapel)) / widths[row] - OVERLAP);

/** How far the cloth of a front moves aside, for its own edge to come to `edges`. */
const shiftsTo = (edges: number[], neckline: Path, coat: Coat): number[] => {
  const { closed, belowNeck, widths } = coat;
  const halfWidths: Profile = joinEdges(neckline, neckline.toReversed())
    .slice(0, (neckline.length + 1) / 2)
    .map((span) => [middleOf(span).y, widthOf(span) / 2]);
  const shifts = evenly(ROWS, (v, row) => {
    const shift = Math.max(0, edges[row] - profileAt(halfWidths, closed.target(0.5, v).y) / widths[row]);
    // The top of a collar stays against the neck.
    return shift * smoothStep(-0.1, 0.16, belowNeck[row]);
  });
  return smoothOver(0.08, shifts, coat);
};

const cutFront = ({ closed, belowNeck }: Coat, side: Side, edges: number[], shifts: number[]): Required<Panel> => {
  const wornU: Field = (u, v) => 0.5 + outward(side) * lerp(seriesAt(edges, v), 0.5, outwardShare(side, u));
  // On the shoulders the cloth bunches by the collar. Lower down it slides round to the sides, and lapels keep their width.
  const flatU: Field = (u, v) => {
    const [aside, sliding] = [outwardShare(side, u), smoothStep(-0.1, 0.5, seriesAt(belowNeck, v))];
    return wornU(u, v) - outward(side) * seriesAt(shifts, v) * (1 - aside) * (1 + sliding * aside);
  };
  return {
    source: (u, v) => closed.source(flatU(u, v), v),
    target: (u, v) => closed.target(wornU(u, v), v),
    turn: (u, v) => closed.turn(wornU(u, v), v),
    relief: (u, v) => closed.relief(wornU(u, v), v),
    opacity: (u, v) => closed.opacity(wornU(u, v), v),
    exposure: closed.exposure,
  };
};

/** An unfastened front drops at its corner and has a rolled edge. Here and there it curls out and shows its inside. */
const hangLoose = (front: Required<Panel>, coat: Coat, side: Side): Panel[] => {
  const { unit } = coat.form.figure;
  const aside = (u: number): number => outwardShare(side, u);
  const target: Patch = (u, v) => step(front.target(u, v), DOWN, EDGE.drop * unit * v * v * (1 - aside(u)));
  const exposure: Field = (u, v) =>
    front.exposure(u, v) * profileAt(ROLLED, (0.4 * aside(u) * seriesAt(coat.widths, v)) / unit);
  const facing: Panel = {
    source: (_u, v) => front.source(aside(0.3), 0.99 * v),
    target: (u, v) => {
      const [{ x, y }, depth] = [target(aside(0), 0.99 * v), seriesAt(coat.belowNeck, v)];
      const shown = EDGE.facing * smoothStep(0, 0.2, depth) * (0.55 + 0.6 * waverAt(coat, side, depth));
      return { x: x - outward(side) * unit * lerp(shown, -EDGE.facing / 2, aside(u)), y };
    },
    exposure: () => FACING_LIGHT,
    opacity: (_u, v) => front.opacity(aside(0), v),
  };
  return [facing, { ...front, target, exposure }];
};

/** Parts the two fronts of an outer, or draws them together. Their edges hang in clean lines, however far apart they lay. */
export const partFronts = (
  closed: Required<Panel>,
  neckline: Path,
  piece: Clothing<UpperAnatomy>,
  form: Form,
): { panels: Panel[]; foldEnds: Span } => {
  const { figure, fit } = form;
  const coat: Coat = {
    closed,
    piece,
    form,
    belowNeck: evenly(ROWS, (v) => (closed.target(0.5, v).y - middleOf(figure.neck.base).y) / figure.unit),
    widths: evenly(ROWS, (v) => distance(closed.target(0.35, v), closed.target(0.65, v)) / 0.3),
  };
  const hasLapels = piece.anatomy.neckStyle === "lapels";
  const edges = bothSides((side) => (fit.isOpen ? openEdges(coat, side) : buttonedEdges(coat)));
  const depth = FOLD_END[hasLapels ? "lapel" : "collar"];
  const row = coat.belowNeck.findLastIndex((each) => each < depth);
  const foldEnds = bothSides((side) => closed.target(0.5 + outward(side) * edges[side][row], row / (ROWS - 1)));
  if (!fit.isOpen && !hasLapels) return { panels: [closed], foldEnds };
  const panels = SIDES.flatMap((side) => {
    const front = cutFront(coat, side, edges[side], shiftsTo(edges[side], neckline, coat));
    return fit.isOpen ? hangLoose(front, coat, side) : front;
  });
  return { panels, foldEnds };
};
