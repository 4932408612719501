import type { NeckStyle, UpperAnatomy } from "../../../anatomy/anatomy";
import type { Path } from "../../../geometry/path";
import {
  add,
  between,
  bothSides,
  type Covers,
  direction,
  distance,
  type Point,
  SIDES,
  step,
  subtract,
} from "../../../geometry/point";
import { clamp, evenly, median } from "../../../geometry/scalar";
import { heightAbove, middleOf, type Span, upFrom, widthOf } from "../../../geometry/strip";
import type { Clothing } from "../clothing";
import { frontOf } from "../flat";
import { type Opening, traceEdge } from "./opening";

/** How a piece ends at its top. A `band` is any plain neckline, and `straps` are too thin to be warped. */
export type Finish = "band" | "collar" | "hood" | "straps" | "strapless";

/** The top of a piece as it lies in its photo. Under straps, `neck` and `shoulder` are the corners from which they rise. */
export type Neckline = Opening & { finish: Finish; edge: Path; neck: Span; shoulder: Span };

/** As shares of the chest's width: how high cloth must stand to be a collar, where the style of the neck leaves that in doubt. */
const LOWEST_COLLAR: Partial<Record<NeckStyle, number>> = { round: 0.07, vee: 0.09, standing: 0.018 };

/** As shares of the chest's width: the steps in which a piece is searched, and the widest that a strap is. */
const STRIDE = 0.008;
const WIDEST_STRAP = 0.06;
/** The least share of the way from the neck to the armpits that straps take. */
const SHORTEST_STRAP = 0.25;
/** As a share of the chest's width: what stands this high above a strapless bodice is the rest of a strap that the cutout lost. */
const STRAP_END = 0.15;
/** As a share of the chest's width: a bodice with a narrower top would not stay up by itself. */
const NARROWEST_STRAPLESS = 0.68;
/** As shares of its width: how far a neckline may lie askew. */
const MOST_ASKEW = { collar: 0.16, plain: 0.05 };

/** Row by row up from a line across the piece, the points of its front between the middle and one end of that line. */
const rowsAbove = (line: Span, end: Point, height: number, stride: number, isFront: Covers): Point[][] => {
  const columns = evenly(2 + Math.round(distance(middleOf(line), end) / stride), (t) =>
    between(middleOf(line), end, t),
  );
  return evenly(2 + Math.round(clamp(height / stride, 0, 200)), (_, row) =>
    columns.map((point) => step(point, upFrom(line), row * stride)).filter(({ x, y }) => isFront(x, y)),
  );
};

/** How many rows there are before the first with fewer points than this. */
const rowsAsBroadAs = (rows: Point[][], points: number): number =>
  [...rows, []].findIndex((row) => row.length < points);

/** The inner corners of the top of a collar, if one stands above the neck. */
const findRim = ({ neck, neckStyle, armpit }: UpperAnatomy, isFront: Covers): Span | null => {
  const chest = widthOf(armpit);
  const standing = bothSides((side) => {
    const rows = rowsAbove(neck, neck[side], 0.3 * chest, STRIDE * chest, isFront);
    return rows.slice(0, rowsAsBroadAs(rows, 2));
  });

  const height = STRIDE * Math.min(standing.left.length, standing.right.length);
  if (height < (LOWEST_COLLAR[neckStyle] ?? 0)) return null;
  return bothSides((side) => {
    const row = Math.floor(0.85 * standing[side].length);
    const centre = step(middleOf(neck), upFrom(neck), row * STRIDE * chest);
    const [inner, outer] = [0, -1].map(
      (end) => (2 * distance(centre, standing[side][row]?.at(end) ?? centre)) / widthOf(neck),
    );
    // A roll neck has no opening this low.
    const share = outer ? clamp(Math.max(inner, 0.8 * outer), 0.4, 0.9) : 0.8;
    return step(centre, subtract(neck[side], middleOf(neck)), share);
  });
};

/** The peaks of a bodice that has thin straps, one strap or none. Null if its cloth goes on over both shoulders. */
const findPeaks = (anatomy: UpperAnatomy, chest: Span, isFront: Covers): Pick<Neckline, "neck" | "shoulder"> | null => {
  const stride = STRIDE * widthOf(chest);
  const height = Math.max(...SIDES.map((side) => heightAbove(chest, anatomy.neck[side])));
  const rows = bothSides((side) =>
    rowsAbove(chest, between(middleOf(chest), chest[side], 1.15), height, stride, isFront),
  );
  const broad = bothSides((side) => rowsAsBroadAs(rows[side], WIDEST_STRAP / STRIDE));
  const lower = Math.min(broad.left, broad.right);
  if (!anatomy.isStrapless && lower * stride > (1 - SHORTEST_STRAP) * height) return null;

  const widths = SIDES.flatMap((side) => rows[side].slice(lower).flatMap((row) => row.length || []));
  const strap = stride * (median(widths) || 1);
  const shoulder = bothSides((side) => {
    const row = Math.max(2, Math.min(broad[side], lower + 10) - 2);
    const centre = step(middleOf(chest), upFrom(chest), row * stride);
    const aside = subtract(chest[side], middleOf(chest));
    const reach = (2 * distance(centre, rows[side][row]?.at(-1) ?? add(centre, aside))) / widthOf(chest);
    return step(centre, aside, clamp(reach, 0.45, 0.95));
  });
  const share = Math.min(0.4, (2 * strap) / widthOf(shoulder));
  return { shoulder, neck: bothSides((side) => between(shoulder[side], middleOf(shoulder), share)) };
};

/** `chest` is the line of the cloth that is worn across the armpits. */
export const readNeckline = (piece: Clothing<UpperAnatomy>, chest: Span, hasHood: boolean): Neckline => {
  const { anatomy, facts } = piece;
  const isFront = frontOf(piece);
  const peaks = piece.sleeves || hasHood || facts.category === "outer" ? null : findPeaks(anatomy, chest, isFront);
  const collar = hasHood || peaks ? null : findRim(anatomy, isFront);
  const { neck, shoulder } = peaks ?? anatomy;
  const isBare =
    anatomy.isStrapless &&
    middleOf(neck).y < STRAP_END * widthOf(chest) &&
    widthOf(shoulder) > NARROWEST_STRAPLESS * widthOf(chest);
  const finish = hasHood ? "hood" : collar ? "collar" : !peaks ? "band" : isBare ? "strapless" : "straps";

  const rim = collar ?? neck;
  const [down, sideways] = [direction(middleOf(rim), middleOf(chest)), direction(rim.left, rim.right)];
  const onAxis = step(middleOf(rim), down, Math.max(-heightAbove(rim, anatomy.throat), 0.015 * widthOf(chest)));
  const askew = MOST_ASKEW[collar ? "collar" : "plain"] * widthOf(rim);
  const throat = step(onAxis, sideways, clamp(anatomy.throat.x - onAxis.x, -askew, askew));
  return { finish, neck, shoulder, rim, throat, ...traceEdge(rim, throat, isFront) };
};
