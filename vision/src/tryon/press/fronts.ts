import type { GarmentFacts } from "@penderie/core";
import type { NeckStyle, UpperAnatomy } from "../../anatomy/anatomy";
import { march } from "../../geometry/path";
import { bothSides, outward } from "../../geometry/point";
import { bell, clamp, evenly, lerp, median, smoothStep } from "../../geometry/scalar";
import { dropSpikes, fitReadings, seriesAt, smoothSeries } from "../../geometry/series";
import { middleOf, widthOf } from "../../geometry/strip";
import type { Raster } from "../../image/raster";
import { findFastening } from "./fastening";
import { isFront, sidesAt, slideTorso, type Torso } from "./torso";

const ROWS = 48;
/** As shares of the chest's width: how far from the middle a gap is looked for, and the least and the most that counts. */
const FARTHEST_GAP = 0.16;
const [NARROWEST_GAP, WIDEST_GAP] = [0.025, 0.7];
/** As a share of the chest's width: closed fronts overlap by this, so that no thread of lining is left between them. */
const OVERLAP = 0.012;
/** The most by which a gap narrows, against the way that it goes down. */
const TAPER = 0.75;
/** Where they meet: the width of the line as such a share, and the share of the light that it loses. */
const JOIN = { width: 0.007, shade: 0.5 };
/**
 * As shares of the way from the neck to the armpits: a gap that goes on below `deepest` is no neckline, and fronts that
 * are drawn together meet at `topButton`. No outer's neckline goes below its armpits.
 */
const HIGH = { deepest: 0.62, topButton: 0.42 };
const NECKLINE: Record<NeckStyle, typeof HIGH> = {
  round: { deepest: 2.2, topButton: 0.7 },
  vee: { deepest: 1.3, topButton: 0.85 },
  standing: HIGH,
  turnDown: HIGH,
  lapels: { deepest: 1.2, topButton: 0.85 },
  hood: HIGH,
};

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
  return left + right < WIDEST_GAP * chest ? { offset: nearest + (right - left) / 2, width: left + right } : null;
};

/** The line where two fronts meet below a height, in place. Their own edges are lost in the overlap. */
const shadeJoin = ({ data, width, height }: Raster, anatomy: UpperAnatomy, from: number): void => {
  const spread = JOIN.width * widthOf(anatomy.armpit);
  for (let y = Math.max(0, Math.round(from)); y < height; y++) {
    const middle = middleOf(sidesAt(anatomy, y)).x;
    for (let x = Math.max(0, Math.round(middle - 2 * spread)); x < Math.min(width, middle + 2 * spread); x++)
      for (let channel = 0; channel < 3; channel++)
        data[4 * (y * width + x) + channel] *= 1 - JOIN.shade * bell(x + 0.5, middle, spread);
  }
};

/** Where a gap stops short on the chest, the rest of its lining was missed. This runs it on to a point. */
const tapered = (widths: number[], heights: number[], from: number): number[] =>
  widths.map((width, row) =>
    Math.max(
      width,
      ...widths
        .slice(0, row)
        .map((above, at) => (heights[at] > from ? above - TAPER * (heights[row] - heights[at]) : 0)),
    ),
  );

/** An unfastened piece hangs open off centre, and shows its lining. This closes it down the middle, where the try-on parts an outer. */
export const arrangeFronts = (torso: Torso, anatomy: UpperAnatomy, { category }: GarmentFacts): Torso => {
  const { neck, armpit, hem } = anatomy;
  const isOuter = category === "outer";
  const chest = widthOf(armpit);
  const [top, underArms, bottom] = [neck, armpit, hem].map((span) => middleOf(span).y);
  const heights = evenly(ROWS, (t) => lerp(top, bottom, t));
  const gaps = heights.map((y) => gapIn(torso, middleOf(sidesAt(anatomy, y)).x, y, chest));
  const { deepest, topButton } = NECKLINE[anatomy.neckStyle];
  const [belowNeckline, meeting] = [isOuter ? Math.min(deepest, 1) : deepest, topButton].map((share) =>
    lerp(top, underArms, share),
  );
  const steady = dropSpikes(
    gaps.map((gap) => gap?.width ?? 0),
    2,
  );
  const widths = smoothSeries(tapered(steady, heights, belowNeckline), 1.5);
  const layOpen = widths.some((width, row) => heights[row] > belowNeckline && width > NARROWEST_GAP * chest);
  if (anatomy.trousers || !(isOuter || layOpen)) return torso;

  const fastening = isOuter ? findFastening(torso.raster, anatomy) : () => 0;
  const offsets = fitReadings(
    gaps.map((gap, row) =>
      gap ? { value: gap.offset, weight: 1 } : { value: fastening(heights[row]), weight: isOuter ? 1 : 0.01 },
    ),
    1.5,
    0,
  );
  const slid = slideTorso(torso, (y) => {
    if (y < top) return null;
    const { left, right } = sidesAt(anatomy, y);
    const [offset, width] = [offsets, widths].map((series) => seriesAt(series, (y - top) / (bottom - top)));
    const arranged = smoothStep(top, meeting, y);
    const [seen, wanted] = [offset, (1 - arranged) * offset].map((each) => (left.x + right.x) / 2 + each);
    // What stays open of fastened fronts is a V with straight sides.
    const neckline = layOpen ? widthOf(neck) * clamp((meeting - y) / (meeting - top)) : Infinity;
    const closed = layOpen ? arranged : 0;
    const [seenHalf, wantedHalf] = [
      width / 2 + closed * Math.min(width, OVERLAP * chest),
      Math.min(width, neckline) / 2,
    ];
    return [
      [-1, -1],
      [left.x, left.x],
      [wanted - wantedHalf - 0.01, seen - seenHalf],
      [wanted + wantedHalf + 0.01, seen + seenHalf],
      [right.x, right.x],
      [torso.raster.width + 1, torso.raster.width + 1],
    ];
  });
  // A short gap was a slit or a misread print.
  if (median(widths) > NARROWEST_GAP * chest) shadeJoin(slid.raster, anatomy, meeting);
  return layOpen && slid.throat.y > meeting ? { ...slid, throat: { x: middleOf(armpit).x, y: meeting } } : slid;
};
