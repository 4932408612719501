import { createMask, type Mask } from "./mask";

const slideDown = (sums: Float64Array, data: Float32Array, entering: number, leaving: number): void => {
  for (let x = 0; x < sums.length; x++) sums[x] += data[entering + x] - data[leaving + x];
};

const blurRow = (sums: Float64Array, radius: number, blurred: Float32Array, row: number): void => {
  const last = sums.length - 1;
  const share = 1 / (2 * radius + 1) ** 2;
  let sum = 0;
  for (let x = -radius; x <= radius; x++) sum += sums[Math.min(Math.max(x, 0), last)];
  for (let x = 0; x <= last; x++) {
    blurred[row + x] = sum * share;
    sum += sums[Math.min(x + radius + 1, last)] - sums[Math.max(x - radius, 0)];
  }
};

/** The mean of the square reaching `radius` whole pixels each way, in a time that does not grow with the radius. */
export const boxBlur = (mask: Mask, radius: number): Mask => {
  const { width, height, data } = mask;
  const blurred = createMask(mask);
  const columnSums = new Float64Array(width);
  for (let y = -radius; y <= radius; y++) {
    const row = Math.min(Math.max(y, 0), height - 1) * width;
    for (let x = 0; x < width; x++) columnSums[x] += data[row + x];
  }
  for (let y = 0; y < height; y++) {
    blurRow(columnSums, radius | 0, blurred.data, y * width);
    slideDown(columnSums, data, Math.min(y + radius + 1, height - 1) * width, Math.max(y - radius, 0) * width);
  }
  return blurred;
};

/** Close to a Gaussian blur with a deviation of `sigma` pixels. */
export const blur = (mask: Mask, sigma: number): Mask => {
  const radius = Math.max(1, Math.round((Math.sqrt(6 * sigma * sigma + 1) - 1) / 2));
  return boxBlur(boxBlur(mask, radius), radius);
};
