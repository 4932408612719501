import { byRow } from "../../geometry/byRow";
import { bothSides, outward, subtract } from "../../geometry/point";
import { clamp, evenly, lerp, mean, offCentre, smoothStep } from "../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../geometry/series";
import { joinEdges, middleOf, type Patch, type Span, spanAt, type Strip, widthOf } from "../../geometry/strip";
import type { Figure } from "../body/figure";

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
};

const ROWS = 48;
/** Pixels sideways for each pixel down. Loose cloth falls almost straight, and flares no faster than it can stand. */
const FALL_IN = 0.1;
const FLARE_OUT = { free: 0.24, held: 0.04 };
/** How far the cloth's middle is spread and its sides squeezed by going round the body, from 0 (flat) to 1 (a tube). */
const ROUNDNESS = 0.55;
/** Pixels that a hem drops for each pixel that it stands out. */
const SCALLOP = 0.65;

/** The outline of cloth that hangs from a line round the body. */
export const hang = ({ over, from, to, ease, widthAt, heldTo }: Hanging): Strip => {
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
  const edges = bothSides((side) => {
    const way = outward(side);
    const reaches: number[] = [];
    rows.forEach(({ y, under, half }, at) => {
      const touching = way * under[side].x + ease;
      if (at === 0) return reaches.push(touching);
      const cutIn = Math.max(0, rows[at - 1].half - half);
      const free = clamp(
        way * plumb[at] + half,
        reaches[at - 1] - FALL_IN * drop - cutIn,
        reaches[at - 1] + (y < heldTo ? FLARE_OUT.held : FLARE_OUT.free) * drop,
      );
      reaches.push(Math.max(touching, free));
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

/** Where a place across the flat cloth is seen once it goes round the body. */
const seenAt = (u: number): number => lerp(u, u * u * (3 - 2 * u), ROUNDNESS);

/**
 * The place across the flat cloth to show at `u`, where there is `surplus` times as much cloth as outline. The middle
 * keeps its scale, and with it a print its shape, while the sides take up the rest.
 */
export const roundTrunk = (u: number, surplus: number): number => {
  const [seen, cubed] = [offCentre(seenAt(u)), surplus ** 3];
  return 0.5 + seen / (2 * Math.cbrt(cubed - (cubed - 1) * Math.abs(seen) ** 3));
};

export const limbTurn = (u: number): number => 0.95 * offCentre(seenAt(u));

/** A trunk is flatter in front than a limb. */
export const trunkTurn = (u: number): number => limbTurn(u) * lerp(0.7, 1, limbTurn(u) ** 2);

/** Shoulders face the sky or the ceiling, and are lighter than what hangs this many units below them. */
export const skyLight = (belowShoulders: number): number => lerp(1.13, 0.97, smoothStep(-0.2, 0.35, belowShoulders));

/** The camera is at about shoulder height, so the lower a hem is, the more it is seen from above and the rounder it looks. */
export const sagAt = ({ levels }: Figure, y: number): number =>
  lerp(0.055, 0.16, ((y - levels.shoulder) / (levels.ankle - levels.shoulder)) ** 3);

/** Fills an outline with cloth. A line round it sags in the middle, by these shares of its width at the top and the hem. */
export const wrap = (outline: Strip, [topSag, hemSag]: [number, number]): Patch =>
  byRow((v) => {
    const { left, right } = spanAt(outline, v);
    const run = subtract(right, left);
    const sag = lerp(topSag, hemSag, v * v);
    // No hem hangs quite level.
    const waver = 0.13 * v ** 3;
    return (u) => {
      const seen = seenAt(u);
      const arc = 1.4 * Math.sqrt(Math.max(0, 4 * seen * (1 - seen)) + 0.12) - 1.2;
      const dip = sag * (arc + waver * Math.sin(8 * u + outline[0].left.x));
      return { x: left.x + seen * run.x - dip * run.y, y: left.y + seen * run.y + dip * run.x };
    };
  });

/** A flute that stands out hangs lower than the furrow beside it. `fluteAt` is its height along the hem. */
export const scalloped = (smooth: Patch, fluteAt: (u: number) => number): Patch => {
  const flutes = evenly(81, fluteAt);
  const level = mean(flutes);
  return (u, v) => {
    const { x, y } = smooth(u, v);
    return { x, y: y + SCALLOP * v * v * v * (seriesAt(flutes, u) - level) };
  };
};

/** How much more cloth there is at the hem than it takes to go round the outline: 0 for a tube, 1 for a full skirt. */
export const fullnessOf = (outline: Strip, flatHem: number): number =>
  clamp(flatHem / widthOf(spanAt(outline, 1)) - 1.2);

/** How wide cloth of a flat width looks from the front. Past the width of hips, most of it goes into folds. */
export const standingWidth = (flatWidth: number, unit: number): number =>
  0.67 * Math.min(flatWidth, 1.1 * unit) + 0.48 * Math.max(0, flatWidth - 1.1 * unit);
