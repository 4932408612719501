import type { Rung, UpperAnatomy } from "../../anatomy/anatomy";
import type { Size } from "../../geometry/box";
import { march, pathLength } from "../../geometry/path";
import { between, bothSides, type Covers, direction, distance, outward, type Side, step } from "../../geometry/point";
import { arch, evenly, lerp, median } from "../../geometry/scalar";
import { dropSpikes, seriesAt, smoothSeries } from "../../geometry/series";
import {
  joinEdges,
  middleOf,
  type Patch,
  patchOf,
  smoothStrip,
  type Span,
  spanAt,
  type Strip,
  stripBetween,
  widthOf,
} from "../../geometry/strip";
import { isInside, type Mask } from "../../image/mask";

/** Part of a garment as it lies in its photo. */
export type Flat = { patch: Patch; length: number; widthAt: (v: number) => number };

const ROWS = 40;
const HEM_COLUMNS = 25;
/** Shares of the width left out on each side, where the photo shows the cloth's shadow or turned edge. */
const PANEL_MARGIN = 0.02;
const TUBE_MARGIN = { outer: 0.025, inner: 0.07 };
/** A flat tube of width 1 has about this radius when something fills it. */
export const TUBE_RADIUS = 0.34;

/** Whether a mask that stretches over a picture holds a point of that picture. */
export const coveredBy = (mask: Mask, size: Size): Covers => {
  const holds = isInside(mask);
  return (x, y) => holds((x * mask.width) / size.width, (y * mask.height) / size.height);
};

/** Whether a point of a top's sticker is on its front, rather than off it or on the inside of its back. */
export const frontOf = ({
  anatomy,
  silhouette,
  size,
}: {
  anatomy: UpperAnatomy;
  silhouette: Mask;
  size: Size;
}): Covers => {
  const [isCloth, isHidden] = [silhouette, anatomy.insideMask].map((mask) => coveredBy(mask, size));
  return (x, y) => isCloth(x, y) && !isHidden(x, y);
};

const measured = (whole: Patch, left: number, right: number): Flat => ({
  patch: (u, v) => whole(lerp(left, 1 - right, u), v),
  length: pathLength(evenly(9, (v) => whole(0.5, v))),
  widthAt: (v) => pathLength(evenly(5, (u) => whole(u, v))),
});

const traceSides = (top: Span, hem: Span, isCloth: Covers): Strip => {
  const rows = evenly(ROWS, (v) => spanAt([top, hem], v));
  const edges = bothSides((side) => {
    const reaches = rows.map((row, at) => {
      if (at === 0 || at === ROWS - 1) return 1;
      // Starting half way out steps over an open front.
      const half = widthOf(row) / 2;
      const reachFrom = (share: number): number =>
        share +
        march(between(middleOf(row), row[side], share), direction(middleOf(row), row[side]), 0.7 * half, isCloth) /
          half;
      // The waist of a full dress can be narrower than that.
      return reachFrom(reachFrom(0.5) < 0.55 ? 0 : 0.5);
    });
    const steady = smoothSeries(
      dropSpikes(
        reaches.map((reach) => (reach < 0.3 ? 1 : reach)),
        3,
      ),
      2.5,
    );
    return rows.map((row, at) => between(middleOf(row), row[side], steady[at]));
  });
  return joinEdges(edges.left, edges.right);
};

/** The cloth between a line across the garment and its hem, following the real sides and the hem's curve. */
export const flatPanel = (top: Span, hem: Span, isCloth: Covers): Flat => {
  const straight = patchOf(traceSides(top, hem, isCloth));
  const downAt = (u: number) => direction(straight(u, 0.5), straight(u, 1));
  const overhangs = evenly(HEM_COLUMNS, (share) => {
    const u = lerp(0.04, 0.96, share);
    const rest = distance(straight(u, 0.8), straight(u, 1));
    const walked = march(step(straight(u, 1), downAt(u), -rest), downAt(u), 6 * rest, isCloth);
    return walked < 0.3 * rest ? 0 : walked - rest;
  });
  const curve = smoothSeries(dropSpikes(overhangs, 2), 2);
  const downs = evenly(HEM_COLUMNS, downAt);
  const [shiftsX, shiftsY] = (["x", "y"] as const).map((axis) => downs.map((down, at) => down[axis] * curve[at]));
  const drifts = evenly(ROWS, (v) => lerp(middleOf(top).x, middleOf(hem).x, v) - straight(0.5, v).x);
  return measured(
    (u, v) => {
      const { x, y } = straight(u, v);
      // A wavy side must not bend a print or a placket in the middle.
      const toMiddle = seriesAt(drifts, v) * arch(u);
      return { x: x + toMiddle + v * seriesAt(shiftsX, u), y: y + v * seriesAt(shiftsY, u) };
    },
    PANEL_MARGIN,
    PANEL_MARGIN,
  );
};

/** A top from its armpits down, without its sleeves. */
export const flatBody = ({ neck, armpit, hem, sleeveMask }: UpperAnatomy, silhouette: Mask, size: Size): Flat => {
  const [isCloth, isSleeve] = [coveredBy(silhouette, size), coveredBy(sleeveMask, size)];
  // An armpit under a sleeve is a guess, and one that is too low would tilt every stripe.
  const slope = median([neck, armpit, hem].map(({ left, right }) => direction(left, right).y));
  const chest = bothSides((side) => ({
    x: armpit[side].x,
    y: middleOf(armpit).y + (outward(side) * slope * widthOf(armpit)) / 2,
  }));
  return flatPanel(chest, hem, (x, y) => isCloth(x, y) && !isSleeve(x, y));
};

/** A sleeve or trouser leg, to be worn on `side`. One taken from the other side comes out mirrored. */
export const flatTube = (traced: Rung[], side: Side): Flat => {
  const [first, last] = [traced[0], traced[traced.length - 1]];
  // On a stubby tube the rungs in between wander sideways more than they advance, which would smear the cloth.
  const rungs = distance(first.inner, last.inner) < 0.6 * distance(first.outer, first.inner) ? [first, last] : traced;
  const strip = stripBetween(
    side,
    rungs.map(({ outer }) => outer),
    rungs.map(({ inner }) => inner),
    ROWS,
  );
  const { left, right } = bothSides((edge) => TUBE_MARGIN[edge === side ? "outer" : "inner"]);
  return measured(patchOf(smoothStrip(strip, 2)), left, right);
};

/** The last rung is a straight line, which can cut off a hem's trim. This moves it by up to `reach`, to where the cloth ends. */
export const toItsEnd = ({ patch }: Flat, reach: number, isCloth: Covers): Patch => {
  const onward = direction(patch(0.4, 0.7), patch(0.4, 1));
  const overhangs = evenly(7, (u) => march(step(patch(u, 1), onward, -reach), onward, 2 * reach, isCloth)).map(
    (walked) => (walked > 0 && walked < 2 * reach ? walked - reach : 0),
  );
  const curve = smoothSeries(overhangs, 1);
  return (u, v) => step(patch(u, v), onward, v * seriesAt(curve, u));
};
