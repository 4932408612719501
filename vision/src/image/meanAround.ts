import { blur } from "./blur";
import { type Mask, maskFrom } from "./mask";

/** A share of the surroundings that says little about them. */
const FEW = 0.03;

/** The weighted mean of the values about `sigma` pixels round each pixel. It falls to 0 where nothing has weight. */
export const meanAround = (weights: Mask, valueAt: (index: number) => number, sigma: number): Float32Array => {
  const weighted = maskFrom(weights, (index) => weights.data[index] * valueAt(index));
  const [sums, totals] = [weighted, weights].map((mask) => blur(mask, sigma).data);
  return sums.map((sum, index) => sum / (totals[index] + FEW));
};
