import { tautOver } from "../geometry/series";
import { createMask, type Mask, rowOf } from "../image/mask";
import { findRegions, type Region } from "../image/regions";

/** For each row of the region's box, its first column and the one past its last. */
export const rowsOf = (labels: Int32Array, width: number, { label, box }: Region): { start: number; end: number }[] =>
  Array.from({ length: box.height }, (_, y) => {
    const row = labels.subarray((box.top + y) * width, (box.top + y + 1) * width);
    return { start: row.indexOf(label), end: row.lastIndexOf(label) + 1 };
  });

/** The convex hull of each connected part. */
export const hullsOf = (mask: Mask): Mask => {
  const { regions, labels } = findRegions(mask);
  const hulls = createMask(mask);
  for (const region of regions) {
    const rows = rowsOf(labels, mask.width, region);
    const ends = tautOver(rows.map(({ end }) => end));
    tautOver(rows.map(({ start }) => -start)).forEach((start, y) =>
      rowOf(hulls, region.box.top + y).fill(1, Math.round(-start), Math.round(ends[y])),
    );
  }
  return hulls;
};
