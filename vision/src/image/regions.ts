import type { Box } from "../geometry/box";
import { type Area, areaIn, emptyArea } from "./area";
import { boundsOf, createMask, cropMask, type Mask, maskFrom, placeMask } from "./mask";

export type Region = { label: number; area: number; box: Box };

/** Labels all that is connected to the seed, a run of a row at a time. No pixel of it may lie above the seed. */
const flood = ({ width, data }: Mask, labels: Int32Array, seed: number, label: number): Region => {
  const waiting = [seed];
  const queueRuns = (start: number, end: number): void => {
    for (let index = start; index < end; index++) {
      if (!labels[index] && data[index] > 0.5 && (index === start || data[index - 1] <= 0.5)) waiting.push(index);
    }
  };
  let [area, left, right, bottom] = [0, width, 0, 0];
  for (const index of waiting) {
    if (labels[index]) continue;
    const row = index - (index % width);
    let [start, end] = [index, index + 1];
    while (start > row && data[start - 1] > 0.5) start--;
    while (end < row + width && data[end] > 0.5) end++;
    labels.fill(label, start, end);
    area += end - start;
    left = Math.min(left, start - row);
    right = Math.max(right, end - row);
    bottom = Math.max(bottom, row / width + 1);
    if (row > 0) queueRuns(start - width, end - width);
    if (row + width < data.length) queueRuns(start + width, end + width);
  }
  const top = Math.floor(seed / width);
  return { label, area, box: { left, top, width: right - left, height: bottom - top } };
};

/** The connected parts of a mask, largest first, and each pixel's label: 0 outside the mask. */
export const findRegions = (mask: Mask): { regions: Region[]; labels: Int32Array } => {
  const { data } = mask;
  const labels = new Int32Array(data.length);
  const regions: Region[] = [];
  for (let seed = 0; seed < data.length; seed++) {
    if (!labels[seed] && data[seed] > 0.5) regions.push(flood(mask, labels, seed, regions.length + 1));
  }
  return { regions: regions.sort((a, b) => b.area - a.area), labels };
};

/** The mask in its chosen regions, and 0 elsewhere. `marked` is how much of a region lies under `marks`. */
export const keepRegions = (mask: Mask, isChosen: (region: Region, marked: number) => boolean, marks = mask): Area => {
  const bounds = boundsOf(mask);
  if (!bounds) return emptyArea(mask);
  const [part, partMarks] = [cropMask(mask, bounds), cropMask(marks, bounds)];
  const { regions, labels } = findRegions(part);
  const marked = new Float64Array(regions.length + 1);
  for (let index = 0; index < labels.length; index++) if (labels[index]) marked[labels[index]] += partMarks.data[index];
  const isKept = new Uint8Array(regions.length + 1);
  for (const region of regions) {
    region.box.left += bounds.left;
    region.box.top += bounds.top;
    isKept[region.label] = Number(isChosen(region, marked[region.label]));
  }
  const kept = createMask(part);
  for (let index = 0; index < labels.length; index++) if (isKept[labels[index]]) kept.data[index] = part.data[index];
  return areaIn(placeMask(kept, bounds, mask), bounds);
};

/** Each connected part of at least that many pixels, as a mask of its own, largest first. */
export const partsOf = (mask: Mask, leastArea: number): Mask[] => {
  const { regions, labels } = findRegions(mask);
  return regions
    .filter(({ area }) => area >= leastArea)
    .map(({ label }) => maskFrom(mask, (index) => Number(labels[index] === label)));
};
