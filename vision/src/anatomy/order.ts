import type { Size } from "../geometry/box";
import { bothSides, outward } from "../geometry/point";
import { clamp } from "../geometry/scalar";
import { middleOf, type Span } from "../geometry/strip";

/** As a share of the sticker's width or height. No real garment has landmarks closer than this. */
const LEAST_GAP = 0.04;

/** The span, widened if need be until its left end is plainly left of its right. */
export const heldApart = (span: Span, { width }: Size): Span => {
  const gap = LEAST_GAP * width;
  if (span.right.x - span.left.x >= gap) return span;
  const middle = clamp(middleOf(span).x, gap, width - gap);
  return bothSides((side) => ({ x: middle + (outward(side) * gap) / 2, y: span[side].y }));
};

/** The spans, moved if need be so that each lies below the one before and all lie within the sticker. */
export const stacked = (spans: Span[], size: Size): Span[] => {
  const gap = LEAST_GAP * size.height;
  const highest = { left: 0, right: 0 };
  return spans.map((span, row) =>
    bothSides((side) => {
      const y = clamp(span[side].y, highest[side], size.height - gap * (spans.length - 1 - row));
      highest[side] = y + gap;
      return { x: heldApart(span, size)[side].x, y };
    }),
  );
};
