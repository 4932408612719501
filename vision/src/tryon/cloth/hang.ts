import { bothSides, outward } from "../../geometry/point";
import { clamp, evenly, indexOfLargest, lerp, smoothStep } from "../../geometry/scalar";
import { smoothSeries, tautOver } from "../../geometry/series";
import { joinEdges, middleOf, type Span, spanAt, type Strip, widthOf } from "../../geometry/strip";

/** What lies under a garment at each height: the body and whatever is already on it. */
export type Bulk = (y: number) => Span;

type Hanging = {
  over: Bulk;
  from: number;
  to: number;
  /** The least room between the cloth and what is under it. */
  ease: number;
  /** How wide the cloth would stand by itself. */
  widthAt: (v: number) => number;
  /** Down to this height a piece over it keeps it from flaring. */
  heldTo: number;
  hips: number;
};

const ROWS = 48;
/** The flat hem of a straight skirt against the width of the waist in it. */
const STRAIGHT_HEM = 1.75;
/** Pixels sideways for each pixel down. Loose cloth falls almost straight, and flares no faster than it can stand. */
const FALL_IN = 0.1;
const FLARE_OUT = { free: 0.32, held: 0.04 };
/** The same for how it comes away from a leg, which would otherwise be the very edge of its hem. */
const STANDS_OFF = 0.025;
/** In widths of the body: cloth that stands off by this much has lost most of its flare to its own weight. */
const DROOP = 0.3;
/** In widths of the body: only a longer piece can have a waist. */
const SHORTEST_DRESS = 1.9;
/** In widths of the cloth's top: how far a side that is straight, and one that has a waist, is cut in from the line to its hem. */
const CUT_IN = [0.04, 0.13] as const;

/** The row at which a close fit ends and a skirt begins, and how plainly it does, from 0 to 1. */
const waistOf = (halves: number[]): { row: number; cinch: number } => {
  const last = Math.round(0.8 * halves.length);
  const hollows = halves.slice(0, halves.length / 2).map((half, at) => lerp(halves[0], halves[last], at / last) - half);
  const row = indexOfLargest(hollows);
  return {
    row,
    cinch: smoothStep(...CUT_IN, hollows[row] / halves[0]) * smoothStep(1.25, 1.1, halves[row] / halves[0]),
  };
};

/** The outline of cloth that hangs from a line round the body. */
export const hang = ({ over, from, to, ease, widthAt, heldTo, hips }: Hanging): Strip => {
  const rows = evenly(ROWS, (v) => ({
    y: lerp(from, to, v),
    under: over(lerp(from, to, v)),
    // The corners of a hem curl in as it lies.
    half: Math.max(widthAt(v), widthAt(Math.min(v, 0.8))) / 2,
  }));
  const drop = (to - from) / (ROWS - 1);
  const plumb = smoothSeries(
    rows.map(({ under }) => middleOf(under).x),
    12,
  );
  const girth = widthOf(rows[0].under);
  const waist = to - from > SHORTEST_DRESS * girth ? waistOf(rows.map(({ half }) => half)) : { row: 0, cinch: 0 };
  const edges = bothSides((side) => {
    const way = outward(side);
    const reaches: number[] = [];
    let support = -Infinity;
    // A leg that steps aside pulls the cloth into a straight line from the hip.
    const body = rows.map(({ under }) => way * under[side].x + ease);
    const overLegs = rows.filter(({ y }) => y > hips).length;
    const supports = [...body.slice(0, ROWS - overLegs), ...tautOver(body.slice(ROWS - overLegs))];
    rows.forEach(({ y, half }, at) => {
      const touching = supports[at] + STANDS_OFF * Math.max(0, y - hips);
      support = Math.max(support, touching);
      if (at === 0) return reaches.push(touching);
      const widening = half - rows[at - 1].half;
      // A flared cut goes on flaring from hips that are wider than it was made for.
      const least =
        widening > 0
          ? lerp(-FALL_IN * drop, widening, smoothStep(0, FALL_IN * drop, widening))
          : widening - FALL_IN * drop;
      const stiffness = Math.exp(-Math.max(0, reaches[at - 1] - support) / (DROOP * girth));
      const most = (y < heldTo ? FLARE_OUT.held : FLARE_OUT.free * stiffness) * drop;
      const free = reaches[at - 1] + Math.min(most, Math.max(least, way * plumb[at] + half - reaches[at - 1]));
      reaches.push(Math.max(touching, at <= waist.row ? lerp(free, touching, 0.6 * waist.cinch) : free));
    });
    return smoothSeries(reaches, 3).map((reach, at) => {
      const { y, under } = rows[at];
      return { x: way * reach, y: y + under[side].y - middleOf(under).y };
    });
  });
  return joinEdges(edges.left, edges.right);
};

/** The bulk once a garment with this outline is on. */
export const addBulk = (under: Bulk, outline: Strip): Bulk => {
  const [from, to] = [middleOf(outline[0]).y, middleOf(outline[outline.length - 1]).y];
  return (y) => {
    const body = under(y);
    if (y < from || y > to) return body;
    const cloth = spanAt(outline, (y - from) / (to - from));
    return bothSides((side) => ({
      x: outward(side) * Math.max(outward(side) * body[side].x, outward(side) * cloth[side].x),
      y: body[side].y,
    }));
  };
};

/** How much cloth there is at the hem for the width of the waist: 0 for a straight skirt, 1 for a full one. */
export const fullnessOf = (outline: Strip, flatHem: number): number =>
  clamp(flatHem / Math.min(...outline.map(widthOf)) / STRAIGHT_HEM - 1);

/** How wide cloth of a flat width looks from the front. Past the width of hips, most of it goes into folds. */
export const standingWidth = (flatWidth: number, unit: number): number =>
  0.67 * Math.min(flatWidth, 1.1 * unit) + 0.48 * Math.max(0, flatWidth - 1.1 * unit);
