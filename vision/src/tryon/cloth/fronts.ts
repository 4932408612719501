import type { UpperAnatomy } from "../../anatomy/anatomy";
import { byRow } from "../../geometry/byRow";
import { noise } from "../../geometry/noise";
import { bothSides, distance, outward, type Point, type Side, SIDES } from "../../geometry/point";
import { clamp, evenly, lerp, median, offCentre, smoothStep } from "../../geometry/scalar";
import { dropSpikes, type Profile, profileAt, seriesAt, smoothSeries } from "../../geometry/series";
import { middleOf } from "../../geometry/strip";
import type { Field, Panel } from "../draw/panel";
import type { Clothing } from "./clothing";
import type { Form } from "./draped";
import { coveredBy } from "./flat";
import { foldSeed } from "./folds";
import { EDGE_WIDTH } from "./trim";

/** In units: how far each front of an open outer hangs from the middle, at each depth below the neck. */
export const OPENING: Profile = [
  [0, 0.115],
  [0.35, 0.1],
  [1.1, 0.135],
  [2, 0.16],
];
const ROWS = 48;
/** As a share of the flat width: how far a gap is followed. */
const WIDEST_GAP = 0.3;
/** In units: the most that a front is drawn in to narrow a gap, and pushed out by the cloth below. */
const MOST_DRAWN_IN = 0.07;
const MOST_PUSHED = 0.015;
/** Pixels sideways for each pixel up: a front that is pushed aside takes the cloth above with it. */
const STIFFNESS = 0.17;
/** In units below the neck: where a collar ends. From there a gap narrows by at most `TAPER` of the flat width in a unit. */
const COLLAR_DEPTH = 0.14;
const TAPER = 0.4;
/** In units: the width of the rolled edge of a front, how far it wavers, and how far its loose corner drops. */
const EDGE = { roll: 0.016, waver: 0.009, drop: 0.035 };

/** For each row, the share of the flat width by which a front stands off the middle in its photo. */
const gapsOf = ({ source }: Panel, { anatomy, silhouette, size }: Clothing<UpperAnatomy>, side: Side): number[] => {
  const [isCloth, isLining] = [silhouette, anatomy.insideMask].map((mask) => coveredBy(mask, size));
  const isFrontAt = ({ x, y }: Point): boolean => isCloth(x, y) && !isLining(x, y);
  const offsets = evenly(40, (t) => t * WIDEST_GAP);
  const gaps = evenly(
    ROWS,
    (v) => offsets.find((offset) => isFrontAt(source(0.5 + outward(side) * offset, Math.min(v, 0.9)))) ?? WIDEST_GAP,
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

const shiftsToClose = (gaps: number[], belowNeck: number[]): number[] => {
  const usual = median(gaps.filter((_, row) => belowNeck[row] > 0.4));
  return gaps.map((gap, row) => -1.15 * Math.min(gap, 1.5 * usual) * smoothStep(0, 0.3, belowNeck[row]));
};

const shiftsToOpen = (gaps: number[], belowNeck: number[], widths: number[], seed: number): number[] => {
  const lying = gaps.map((gap, row) => gap * widths[row]);
  const edges = belowNeck.map((depth, row) =>
    Math.max(
      profileAt(OPENING, depth) + EDGE.waver * noise(2.6 * depth, seed),
      lying[row] - MOST_DRAWN_IN * smoothStep(0, 0.4, depth),
    ),
  );
  for (let row = ROWS - 2; row >= 0; row--) {
    const pushed = edges[row + 1] - lying[row + 1] - STIFFNESS * (belowNeck[row + 1] - belowNeck[row]);
    edges[row] = clamp(lying[row] + pushed, edges[row], edges[row] + MOST_PUSHED);
  }
  // The top of a collar stays against the neck.
  return smoothSeries(edges, 3.5).map(
    (edge, row) => ((edge - lying[row]) / widths[row]) * smoothStep(-0.16, 0.1, belowNeck[row]),
  );
};

/** Parts the two fronts of an outer, less whatever they already stand apart in its photo; or draws them together. */
export const partFronts = (closed: Required<Panel>, piece: Clothing<UpperAnatomy>, { figure, fit }: Form): Panel[] => {
  const { unit } = figure;
  const belowNeck = evenly(ROWS, (v) => (closed.target(0.5, v).y - middleOf(figure.neck.base).y) / unit);
  // In units: how wide the flat cloth would be at the scale of its middle.
  const widths = evenly(ROWS, (v) => distance(closed.target(0.35, v), closed.target(0.65, v)) / (0.3 * unit));
  const gaps = bothSides((side) => smoothSeries(tapered(gapsOf(closed, piece, side), belowNeck), 1.6));
  const shifts = bothSides((side) =>
    fit.isOpen
      ? shiftsToOpen(gaps[side], belowNeck, widths, foldSeed(piece, fit) + 2.4 * outward(side))
      : shiftsToClose(gaps[side], belowNeck),
  );
  if ([...shifts.left, ...shifts.right].every((shift) => Math.abs(shift) < 0.01)) return [closed];

  return SIDES.map((side) => {
    const flatU = (u: number): number => (side === "left" ? u : u + 1) / 2;
    const aside = (u: number): number => Math.abs(offCentre(flatU(u)));
    // On the shoulders the cloth bunches by the collar. Lower down it slides round to the sides, and lapels keep their width.
    const wornU = byRow((v) => {
      const [shift, sliding] = [
        outward(side) * seriesAt(shifts[side], v),
        smoothStep(-0.1, 0.5, seriesAt(belowNeck, v)),
      ];
      return (u) => flatU(u) + shift * (1 - aside(u)) * lerp(1 - aside(u), 1 + aside(u), sliding);
    });
    const unitsFromEdge = byRow((v) => {
      const [gap, width] = [seriesAt(gaps[side], v), seriesAt(widths, v)];
      const onCollar = WIDEST_GAP * smoothStep(COLLAR_DEPTH, -COLLAR_DEPTH, seriesAt(belowNeck, v));
      return (u) => (fit.isOpen ? (aside(u) / 2 - gap + onCollar) * width : 1);
    });
    const onEdge: Field = (u, v) => (fit.isOpen ? smoothStep(EDGE.roll, 0, (aside(u) / 2) * seriesAt(widths, v)) : 0);
    const drop = fit.isOpen ? EDGE.drop * unit : 0;
    return {
      source: (u, v) => closed.source(flatU(u), v),
      target: (u, v) => {
        const { x, y } = closed.target(wornU(u, v), v);
        return { x, y: y + drop * v * v * (1 - aside(u)) };
      },
      turn: (u, v) => lerp(closed.turn(wornU(u, v), v), -0.5 * outward(side), onEdge(u, v)),
      relief: (u, v) => closed.relief(wornU(u, v), v),
      exposure: (u, v) => closed.exposure(u, v) * (1 - 0.12 * onEdge(u, v)),
      opacity: (u, v) => Math.min(closed.opacity(wornU(u, v), v), 0.5 + (unitsFromEdge(u, v) * unit) / EDGE_WIDTH),
    };
  });
};
