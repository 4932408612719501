import type { Box } from "../geometry/box";
import type { Mask } from "./mask";

export type Region = { label: number; area: number; box: Box };

/** The connected parts of a mask, largest first, and each pixel's label: 0 outside the mask. */
export const findRegions = ({ width, height, data }: Mask): { regions: Region[]; labels: Int32Array } => {
  const labels = new Int32Array(data.length);
  const queue = new Int32Array(data.length);
  const regions: Region[] = [];
  let area = 0;
  const visit = (index: number): void => {
    if (labels[index] || data[index] <= 0.5) return;
    labels[index] = regions.length + 1;
    queue[area++] = index;
  };
  for (let seed = 0; seed < data.length; seed++) {
    area = 0;
    visit(seed);
    if (area === 0) continue;
    let [left, right, bottom] = [width, 0, 0];
    for (let next = 0; next < area; next++) {
      const index = queue[next];
      const x = index % width;
      const y = (index - x) / width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      bottom = Math.max(bottom, y);
      if (x > 0) visit(index - 1);
      if (x < width - 1) visit(index + 1);
      if (y > 0) visit(index - width);
      if (y < height - 1) visit(index + width);
    }
    const top = Math.floor(seed / width);
    regions.push({
      label: regions.length + 1,
      area,
      box: { left, top, width: right - left + 1, height: bottom - top + 1 },
    });
  }
  return { regions: regions.sort((a, b) => b.area - a.area), labels };
};
