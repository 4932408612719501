import type { UpperAnatomy } from "../../anatomy/anatomy";
import { march } from "../../geometry/path";
import { bothSides, outward } from "../../geometry/point";
import { evenly, lerp, smoothStep } from "../../geometry/scalar";
import { dropSpikes, fitReadings, seriesAt, smoothSeries } from "../../geometry/series";
import { middleOf, widthOf } from "../../geometry/strip";
import { isFront, sidesAt, slideTorso, type Torso } from "./torso";

const ROWS = 48;
/** As shares of the chest's width: how far from the middle a gap is looked for, and the least that counts. */
const FARTHEST_GAP = 0.16;
const NARROWEST_GAP = 0.025;
/** As a share of the chest's width: closed fronts overlap by this, so that no thread of lining is left between them. */
const OVERLAP = 0.012;
/** The share of the way from the neck to the armpits at which fronts that are drawn together meet. */
const TOP_BUTTON = 0.75;
/** The share of the way from the armpits to the hem below which a gap is no neckline. */
const DEEPEST_NECKLINE = 0.04;

/** Where the fronts stand apart in a row: how far its middle is from the garment's, and its width. */
const gapIn = (torso: Torso, middle: number, y: number, chest: number): { offset: number; width: number } | null => {
  const isGap = (x: number): boolean => !isFront(torso, x, y);
  const [nearest] = evenly(33, (t) => lerp(-1, 1, t) * FARTHEST_GAP * chest)
    .filter((offset) => isGap(middle + offset))
    .sort((a, b) => Math.abs(a) - Math.abs(b));
  if (nearest === undefined) return null;
  const { left, right } = bothSides((side) =>
    march({ x: middle + nearest, y }, { x: outward(side), y: 0 }, chest / 2, isGap),
  );
  return left + right < chest / 2 ? { offset: nearest + (right - left) / 2, width: left + right } : null;
};

/**
 * An unfastened piece hangs open off centre, and shows its lining. This moves the gap to the middle, where the try-on
 * parts an outer, and closes it on a piece that is worn fastened.
 */
export const arrangeFronts = (torso: Torso, anatomy: UpperAnatomy, isFastened: boolean): Torso => {
  const { neck, armpit, hem } = anatomy;
  const chest = widthOf(armpit);
  const [top, underArms, bottom] = [neck, armpit, hem].map((span) => middleOf(span).y);
  const heights = evenly(ROWS, (t) => lerp(top, bottom, t));
  const gaps = heights.map((y) => gapIn(torso, middleOf(sidesAt(anatomy, y)).x, y, chest));
  const widths = smoothSeries(
    dropSpikes(
      gaps.map((gap) => gap?.width ?? 0),
      2,
    ),
    1.5,
  );
  const belowNeckline = widths.filter((_, row) => heights[row] > lerp(underArms, bottom, DEEPEST_NECKLINE));
  if (isFastened && Math.max(...belowNeckline) < NARROWEST_GAP * chest) return torso;

  const offsets = fitReadings(
    gaps.map((gap) => gap && { value: gap.offset, weight: 1 }),
    3,
    0,
  );
  return slideTorso(torso, (y) => {
    if (y < top) return null;
    const { left, right } = sidesAt(anatomy, y);
    const [offset, width] = [offsets, widths].map((series) => seriesAt(series, (y - top) / (bottom - top)));
    const arranged = smoothStep(top, lerp(top, underArms, TOP_BUTTON), y);
    const [seen, wanted] = [offset, (1 - arranged) * offset].map((each) => (left.x + right.x) / 2 + each);
    const closed = isFastened ? arranged : 0;
    const [seenHalf, wantedHalf] = [width / 2 + closed * Math.min(width, OVERLAP * chest), ((1 - closed) * width) / 2];
    return [
      [-1, -1],
      [left.x, left.x],
      [wanted - wantedHalf - 0.01, seen - seenHalf],
      [wanted + wantedHalf + 0.01, seen + seenHalf],
      [right.x, right.x],
      [torso.raster.width + 1, torso.raster.width + 1],
    ];
  });
};
