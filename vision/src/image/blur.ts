import { createMask, type Mask } from "./mask";

/** The mean of the square reaching `radius` whole pixels each way, in a time that does not grow with the radius. */
export const boxBlur = (mask: Mask, radius: number): Mask => {
  const { width, height, data } = mask;
  const blurred = createMask(mask);
  const share = 1 / (2 * radius + 1) ** 2;
  const columnSums = new Float64Array(width);
  for (let y = -radius; y <= radius; y++) {
    const row = Math.min(Math.max(y, 0), height - 1) * width;
    for (let x = 0; x < width; x++) columnSums[x] += data[row + x];
  }
  for (let y = 0; y < height; y++) {
    let sum = 0;
    for (let x = -radius; x <= radius; x++) sum += columnSums[Math.min(Math.max(x, 0), width - 1)];
    for (let x = 0; x < width; x++) {
      blurred.data[y * width + x] = sum * share;
      sum += columnSums[Math.min(x + radius + 1, width - 1)] - columnSums[Math.max(x - radius, 0)];
    }
    const entering = Math.min(y + radius + 1, height - 1) * width;
    const leaving = Math.max(y - radius, 0) * width;
    for (let x = 0; x < width; x++) columnSums[x] += data[entering + x] - data[leaving + x];
  }
  return blurred;
};

/** Close to a Gaussian blur with a deviation of `sigma` pixels. */
export const blur = (mask: Mask, sigma: number): Mask => {
  const radius = Math.max(1, Math.round((Math.sqrt(6 * sigma * sigma + 1) - 1) / 2));
  return boxBlur(boxBlur(mask, radius), radius);
};
